import { type Endpoint, pathOf } from "@store-stamp/contract/http/endpoint";
import { pollMs } from "@store-stamp/contract/notices/endpoints";
import { dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { hashKey, onlineManager } from "@tanstack/react-query";

import { ApiError, toApiError } from "@/services/api/apiError";
import { callApi, endpointName, type InputOf, type RawInput } from "@/services/api/client";
import { recheckRole, refresh } from "@/services/api/queryClient";
import { i18n } from "@/services/i18n";
import { callerOf, onSessionEnd } from "@/store/session";
import { randomId } from "@/utils/randomId";

import { readStoredWrites, storeWrite, unstoreWrite } from "./storedWrites";
import {
  allWrites,
  awaitsAnswer,
  findWrite,
  isForGood,
  isRetried,
  useWrites,
  type Write,
} from "./write";

export interface WriteOptions extends Partial<
  Pick<Write, "label" | "linkToken" | "timeoutMs" | "shownBy">
> {
  /** The person has said that this is no retry of an open write with the same input. */
  isAnother?: boolean;
  /** Waits for the network. Otherwise a write made offline is turned down at once. */
  evenOffline?: boolean;
  /** Hears of each change of state after `sending`, until the write is settled or refused. */
  onOutcome?: (write: Write) => void;
}

/** Most lost replies are a moment's gap in the Wi-Fi. */
const firstRetryMs = 1_000;
/** The server forgets most keys after a day, and would then do the write a second time. */
const keyIsSafeForMs = dayMs - 60 * minuteMs;
/** How long the tray shows a late success, and the same entry again is taken as its retry. */
const lateSuccessMs = 2 * minuteMs;

const listeners = new Map<string, WriteOptions["onOutcome"]>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const inFlight = new Map<string, Promise<void>>();

function update(key: string, change: Partial<Write>): Write | undefined {
  const writes = allWrites().map((write) => (write.key === key ? { ...write, ...change } : write));
  useWrites.setState({ writes });
  return findWrite(key);
}

function schedule(key: string, afterMs: number, step: (key: string) => unknown): void {
  clearTimeout(timers.get(key));
  timers.set(
    key,
    setTimeout(() => step(key), afterMs),
  );
}

/** Someone has dealt with it. One that awaits an answer is given up. */
export function forgetWrite(key: string): void {
  clearTimeout(timers.get(key));
  timers.delete(key);
  listeners.delete(key);
  useWrites.setState({ writes: allWrites().filter((write) => write.key !== key) });
  void unstoreWrite(key);
}

onSessionEnd(() => allWrites().forEach(({ key }) => forgetWrite(key)));

/** Its screen can no longer show how it ends, so the tray will. */
export function handToTray(key: string): void {
  if (findWrite(key)?.shownBy === "screen") update(key, { shownBy: "tray" });
}

/** A sheet has closed, and any of the writes under way may have been its own. */
export function handOpenWritesToTray(): void {
  for (const write of allWrites()) if (awaitsAnswer(write)) handToTray(write.key);
}

/** The person has moved on from what went through late, so the same entry again is a new one. */
export function acknowledgeWrites(): void {
  for (const { key, settledLateAt } of allWrites())
    if (settledLateAt) update(key, { settledLateAt: 0 });
}

/** Writes to one thing go out in the order in which they were made. All others go side by side. */
function laneOf({ endpoint, input }: Pick<Write, "endpoint" | "input">): unknown {
  return input.params?.id ?? (endpoint.method === "POST" ? null : pathOf(endpoint, input.params));
}

function mayBeEnteredAgain(write: Write): boolean {
  if (write.state === "settled") return isForGood(write) && Boolean(write.settledLateAt);
  return write.state !== "refused" && !isPastItsKey(write);
}

function isPastItsKey(write: Write): boolean {
  return !isForGood(write) && Date.now() - write.madeAt > keyIsSafeForMs;
}

/** The inputs of the writes to an endpoint that someone might still enter again by mistake. */
export function openInputsTo<E extends Endpoint>(endpoint: E): InputOf<E>[] {
  return allWrites()
    .filter((write) => endpointName(write.endpoint) === endpointName(endpoint))
    .filter(mayBeEnteredAgain)
    .map(({ input }) => input as InputOf<E>);
}

function openTwinOf(made: Write): Write | undefined {
  const hashOf = ({ endpoint, input: { file: _file, ...parts } }: Write) =>
    hashKey([endpointName(endpoint), parts]);
  const lane = laneOf(made);
  const open = allWrites().filter((write) => laneOf(write) === lane && mayBeEnteredAgain(write));
  // Off, on and off again are three writes: only the last of a lane can be repeated.
  return (lane === null ? open : open.slice(-1)).find(
    (write) => hashOf(write) === hashOf(made) && write.input.file === made.input.file,
  );
}

async function exchange(write: Write): Promise<Partial<Write>> {
  if (isPastItsKey(write)) return { state: "unknown", error: ApiError.failure("tooLate") };
  const lane = laneOf(write);
  const ahead = allWrites().slice(0, allWrites().indexOf(write));
  await storeWrite(write);
  for (const earlier of lane === null ? [] : ahead.filter((one) => laneOf(one) === lane)) {
    await attempt(earlier.key);
    const { state, error } = findWrite(earlier.key) ?? {};
    if (state === "unsettled" && !error?.status && isRetried(write.endpoint))
      return { state, error };
  }
  // The sign-in may have changed meanwhile, and the write is not the next user's.
  if (!findWrite(write.key)) return {};
  const { key: idempotencyKey, endpoint, input, linkToken, timeoutMs } = write;
  try {
    const reply = await callApi(endpoint, input, { idempotencyKey, linkToken, timeoutMs });
    return { state: "settled", reply, error: undefined };
  } catch (cause) {
    const error = toApiError(cause);
    recheckRole(error);
    if (error.status !== null && error.status < 500) return { state: "refused", error };
    return { state: isRetried(endpoint) ? "unsettled" : "unknown", error };
  }
}

async function conclude(key: string, outcome: Partial<Write>): Promise<void> {
  const before = findWrite(key);
  if (!before) return unstoreWrite(key);
  const wasWaiting = before.state === "unsettled";
  const isLate = outcome.state === "settled" && wasWaiting && before.shownBy === "tray";
  const write = { ...before, ...outcome, settledLateAt: isLate ? Date.now() : undefined };
  update(key, write);

  if (write.state === "unsettled") schedule(key, wasWaiting ? pollMs : firstRetryMs, attempt);
  else void (write.state === "refused" ? storeWrite(write) : unstoreWrite(key));
  if (write.state !== before.state) listeners.get(key)?.(write);
  if (write.state === "unsettled") return;

  // A refusal reloads too: the screen was probably stale.
  await refresh(write.endpoint.changes ?? []);
  // It may have been entered again meanwhile.
  if (findWrite(key)?.state !== write.state) return;
  if (isLate) schedule(key, lateSuccessMs, forgetWrite);
  else if (write.state === "settled" || write.shownBy === "nobody") forgetWrite(key);
}

/** Sends a write that awaits its answer. Callers that overlap share one request. */
export function attempt(key: string): Promise<void> {
  const write = findWrite(key);
  if (!write || !awaitsAnswer(write)) return Promise.resolve();
  const running =
    inFlight.get(key) ??
    exchange(write).then((outcome) => {
      inFlight.delete(key);
      void conclude(key, outcome);
    });
  inFlight.set(key, running);
  return running;
}

/**
 * The one way in which the app writes. The write is stored, sent, and sent again under the same
 * key until the server answers. Then whatever it changes loads again. A failure stays on view until
 * someone deals with it. The same input as an open write is that write's retry. Gives its key.
 */
export function enqueue<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { isAnother, evenOffline, onOutcome, label, ...options }: WriteOptions = {},
): string {
  const made: Write = {
    ...{ key: randomId(), caller: callerOf(), madeAt: Date.now(), state: "sending" },
    ...{ endpoint, input: input as RawInput, shownBy: "tray", ...options },
    label: label ?? i18n.t(`writes.topics.${endpoint.changes?.[0] ?? "other"}`),
  };
  const twin = isAnother ? undefined : openTwinOf(made);
  const { key, madeAt } = twin ?? made;
  listeners.set(key, onOutcome);
  clearTimeout(timers.get(key));
  if (twin) update(key, { ...made, key, madeAt, error: undefined, settledLateAt: undefined });
  else useWrites.setState({ writes: [...allWrites(), made] });

  if (twin || evenOffline || onlineManager.isOnline() || !isRetried(endpoint)) void attempt(key);
  else {
    const error = ApiError.failure("unreachable");
    void Promise.resolve().then(() => conclude(key, { state: "refused", error }));
  }
  return key;
}

/** A correction of an open write could not be sent. The tray says so, once for that write. */
export function turnDownCorrection(open: Write): void {
  const correction: Write = {
    ...{ ...open, key: `${open.key}-correction`, madeAt: Date.now() },
    ...{ state: "refused", shownBy: "tray", error: ApiError.failure("sentAsBefore") },
    label: i18n.t("writes.correction", { label: open.label }),
  };
  const others = allWrites().filter(({ key }) => key !== correction.key);
  useWrites.setState({ writes: [...others, correction] });
  void storeWrite(correction);
}

async function retryAll(): Promise<void> {
  await Promise.all(allWrites().map(({ key }) => attempt(key)));
}

onlineManager.subscribe((online) => online && void retryAll());

/** Takes up what an earlier run of the app left. Call it once, at the start. */
export async function resumeWrites(): Promise<void> {
  const stored = (await readStoredWrites()).filter(({ key }) => !findWrite(key));
  // The app may have been closed between the end of a sign-in and the emptying of its storage.
  const isOwn = ({ caller }: Write) => caller === null || caller === callerOf();
  useWrites.setState({ writes: [...stored.filter(isOwn), ...allWrites()] });
  await Promise.all(stored.filter((write) => !isOwn(write)).map(({ key }) => unstoreWrite(key)));
  await retryAll();
}
