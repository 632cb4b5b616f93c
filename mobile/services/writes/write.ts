import { type Endpoint, isWrite } from "@store-stamp/contract/http/endpoint";
import { create } from "zustand";

import type { ApiError } from "@/services/api/apiError";
import type { RawInput } from "@/services/api/client";

/** A write, from the tap until the server has answered it and someone has seen the answer. */
export interface Write {
  /** Its `Idempotency-Key`. */
  key: string;
  caller: string | null;
  endpoint: Endpoint;
  input: RawInput;
  linkToken?: string | null;
  timeoutMs?: number;
  /** Names it on screen, by its customer or party: "010-****-5678 +1". */
  label: string;
  madeAt: number;
  /** With no answer it is `unsettled` while the queue keeps trying, and otherwise `unknown`. */
  state: "sending" | "unsettled" | "unknown" | "settled" | "refused";
  /** Where a failure shows: on the screen that made it, in the tray of every screen, or nowhere. */
  shownBy: "screen" | "tray" | "nobody";
  /** When it went through after a wait that the tray showed. */
  settledLateAt?: number;
  reply?: unknown;
  error?: ApiError;
}

/** Oldest first. */
export const useWrites = create<{ writes: Write[] }>(() => ({ writes: [] }));

export const allWrites = () => useWrites.getState().writes;

export const findWrite = (key: string) => allWrites().find((write) => write.key === key);

export function awaitsAnswer({ state }: Write): boolean {
  return state === "sending" || state === "unsettled";
}

/** A code or a file is sent again only by another tap. Nor does the device store one. */
export function isRetried(endpoint: Endpoint): boolean {
  return !endpoint.upload && !(isWrite(endpoint) && endpoint.credentials);
}

export function isStored({ endpoint, shownBy }: Write): boolean {
  return isRetried(endpoint) && shownBy !== "nobody";
}

export function isForGood({ endpoint }: Write): boolean {
  return isWrite(endpoint) && endpoint.keyLastsForGood === true;
}
