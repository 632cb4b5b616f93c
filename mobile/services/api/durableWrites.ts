import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { hashKey, onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

import { userStorage } from "@/services/userStorage";
import { callerOf, onSessionEnd } from "@/store/session";
import { randomId } from "@/utils/randomId";

import { ApiError, toApiError } from "./apiError";
import { endpointName, type InputOf, type RawInput, send } from "./client";
import { queryClient } from "./queryClient";

/** A write that is on the device from before it is sent until the server has answered it. */
export interface DurableWrite {
  key: string;
  caller: string | null;
  endpoint: Pick<Endpoint, "method" | "path" | "access">;
  input: RawInput;
  /** What to call it on screen, such as "010-****-5678 +1". */
  label: string;
  /** `sending` has a screen waiting on it. `settled` and `refused` were answered later. */
  state: "sending" | "unsettled" | "settled" | "refused";
  settledAt?: number;
  reply?: unknown;
  error?: ApiError;
}

const storagePrefix = "write:";

/** For this long after a write settled unseen, the same tap again is taken as its retry. */
const retryWindowMs = 2 * minuteMs;

export const useDurableWrites = create<{ writes: DurableWrite[] }>(() => ({ writes: [] }));

const allWrites = () => useDurableWrites.getState().writes;
const inFlight = new Map<string, Promise<unknown>>();

onSessionEnd(() => useDurableWrites.setState({ writes: [] }));

function update(key: string, change: Partial<DurableWrite>): void {
  const writes = allWrites().map((write) => (write.key === key ? { ...write, ...change } : write));
  useDurableWrites.setState({ writes });
}

// The answer stands even if this fails. What stays behind is sent again under the same key.
function unstore(key: string): Promise<void> {
  return userStorage.removeItem(storagePrefix + key).catch(() => {});
}

export async function forgetWrite(key: string): Promise<void> {
  useDurableWrites.setState({ writes: allWrites().filter((write) => write.key !== key) });
  await unstore(key);
}

/** A screen has moved on from a write that settled late, so the same tap again is a new one. */
export function acknowledgeWrite(key: string): void {
  update(key, { settledAt: 0 });
}

export function acknowledgeWrites(): void {
  for (const { key } of allWrites()) acknowledgeWrite(key);
}

export function isSameWrite(write: DurableWrite, endpoint: Endpoint, input: unknown): boolean {
  return (
    hashKey([endpointName(write.endpoint), write.input]) ===
    hashKey([endpointName(endpoint), input])
  );
}

function awaitsRetry({ state, settledAt = 0 }: DurableWrite): boolean {
  return state === "settled" ? Date.now() - settledAt < retryWindowMs : state !== "refused";
}

/** The inputs of the writes to an endpoint that someone might still enter again by mistake. */
export function openInputsTo<E extends Endpoint>(endpoint: E): InputOf<E>[] {
  return allWrites()
    .filter(
      (write) => endpointName(write.endpoint) === endpointName(endpoint) && awaitsRetry(write),
    )
    .map(({ input }) => input as InputOf<E>);
}

/** Stores the write, then sends it. Callers that overlap share one request. */
function attempt({ key, caller, endpoint, input, label }: DurableWrite): Promise<unknown> {
  const run = async () => {
    // One item each, so that two browser tabs never overwrite each other's writes.
    const json = JSON.stringify({ key, caller, endpoint, input, label });
    await userStorage.setItem(storagePrefix + key, json);
    // The sign-in may have changed meanwhile, and the write is not the next user's.
    if (!allWrites().some((write) => write.key === key)) throw ApiError.failure("unexpected");
    return send({ ...endpoint, summary: label }, input, { idempotencyKey: key });
  };
  const running = inFlight.get(key) ?? run().finally(() => inFlight.delete(key));
  inFlight.set(key, running);
  return running;
}

let restoring: Promise<void> | undefined;

/** Reads, once, the writes that an earlier run of the app left unanswered. */
function restore(): Promise<void> {
  return (restoring ??= (async () => {
    const names = await userStorage.namesStartingWith(storagePrefix);
    const stored = await Promise.all(names.map(userStorage.getItem));
    const writes = stored.flatMap((json) =>
      json ? [{ ...(JSON.parse(json) as DurableWrite), state: "unsettled" as const }] : [],
    );
    // The app may have been closed between the end of a sign-in and the emptying of its storage.
    const isOwn = ({ caller }: DurableWrite) => caller === callerOf();
    useDurableWrites.setState({ writes: writes.filter(isOwn) });
    await Promise.all(writes.filter((write) => !isOwn(write)).map(({ key }) => unstore(key)));
  })());
}

/**
 * Sends a write that must happen exactly once. It fails with `unsettled` if no answer comes.
 * One that is the same as an open write is its retry, unless the user has said that it `isAnother`.
 */
export async function sendDurably(
  endpoint: Endpoint,
  input: RawInput,
  label: string,
  { isAnother = false } = {},
): Promise<unknown> {
  await restore();
  let write = allWrites().find(
    (one) => !isAnother && isSameWrite(one, endpoint, input) && awaitsRetry(one),
  );
  const isNew = !write;
  if (!write) {
    if (!onlineManager.isOnline()) throw ApiError.failure("unreachable");
    const { method, path, access } = endpoint;
    write = {
      key: randomId(),
      caller: callerOf(),
      endpoint: { method, path, access },
      input,
      label,
      state: "sending",
    };
    useDurableWrites.setState({ writes: [...allWrites(), write] });
  }
  update(write.key, { state: "sending" });
  try {
    const reply = await attempt(write);
    await forgetWrite(write.key);
    return reply;
  } catch (cause) {
    const error = toApiError(cause);
    // A failure that is not the API's is the storage's, and then a new write was never sent.
    if (error.isFinal || (error !== cause && isNew)) {
      await forgetWrite(write.key);
      throw error;
    }
    update(write.key, { state: "unsettled", error });
    throw ApiError.failure("unsettled");
  }
}

async function settle(write: DurableWrite): Promise<void> {
  const outcome = await attempt(write).then(
    (reply): Partial<DurableWrite> => ({ state: "settled", reply, settledAt: Date.now() }),
    (cause): Partial<DurableWrite> => {
      const error = toApiError(cause);
      return { state: error.isFinal ? "refused" : "unsettled", error };
    },
  );
  // A screen that sent it again meanwhile shows the outcome itself.
  if (allWrites().find(({ key }) => key === write.key)?.state !== "unsettled") return;
  update(write.key, outcome);
  if (outcome.state === "unsettled") return;
  await unstore(write.key);
  void queryClient.invalidateQueries();
}

/** Asks the server again about every write that it has not answered. */
export async function settleWrites(): Promise<void> {
  await restore();
  if (!onlineManager.isOnline()) return;
  const waiting = allWrites().filter(
    ({ state, key }) => state === "unsettled" && !inFlight.has(key),
  );
  await Promise.all(waiting.map(settle));
}
