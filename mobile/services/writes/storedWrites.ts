import { isWrite, type WriteEndpoint } from "@store-stamp/contract/http/endpoint";
import { z } from "zod";

import { ApiError } from "@/services/api/apiError";
import { userStorage } from "@/services/userStorage";

import { isStored, type Write } from "./write";

// One item each, so that two browser tabs never overwrite each other's writes.
const prefix = "write:";

type Target = Pick<WriteEndpoint, "method" | "path" | "access">;

/** Release 0.1.0 stored only ledger entries and orders, and none of the optional fields. */
type StoredWrite = Pick<Write, "key" | "caller" | "input" | "label" | "linkToken"> & {
  endpoint: Target & Partial<Pick<WriteEndpoint, "changes" | "keyLastsForGood">>;
  madeAt?: number;
  refusal?: { status: number | null; code: string; message: string };
};

// A device that cannot store still works: the write and its key last while the app runs.
const ignoreFailure = () => {};

export async function storeWrite(write: Write): Promise<void> {
  const { key, caller, endpoint, input, label, linkToken, madeAt, state, error } = write;
  if (!isWrite(endpoint) || !isStored(write)) return;
  const { method, path, access, changes, keyLastsForGood } = endpoint;
  const stored: StoredWrite = {
    ...{ key, caller, input, label, linkToken, madeAt },
    endpoint: { method, path, access, changes, keyLastsForGood },
    ...(state === "refused" &&
      error && { refusal: { status: error.status, code: error.code, message: error.message } }),
  };
  await userStorage.setItem(prefix + key, JSON.stringify(stored)).catch(ignoreFailure);
}

export async function unstoreWrite(key: string): Promise<void> {
  await userStorage.removeItem(prefix + key).catch(ignoreFailure);
}

function revive({ endpoint, madeAt, refusal, ...write }: StoredWrite): Write {
  return {
    ...write,
    endpoint: {
      ...{ summary: write.label, changes: ["cards", "cart", "orders"], ...endpoint },
      // Whoever reads the reply checks it.
      reply: z.unknown(),
      ...(madeAt === undefined && { keyLastsForGood: true }),
    },
    madeAt: madeAt ?? Date.now(),
    shownBy: "tray",
    state: refusal ? "refused" : "unsettled",
    error: refusal && ApiError.refusal(refusal.status, refusal),
  };
}

/** What an earlier run of the app left unanswered, or refused and not yet dealt with. */
export async function readStoredWrites(): Promise<Write[]> {
  const names = await userStorage.namesStartingWith(prefix).catch(() => []);
  const items = await Promise.all(names.map(userStorage.getItem));
  return items
    .flatMap((json) => (json ? [revive(JSON.parse(json) as StoredWrite)] : []))
    .sort((one, other) => one.madeAt - other.madeAt);
}
