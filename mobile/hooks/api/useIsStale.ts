import { pollMs } from "@store-stamp/contract/notices/endpoints";

import { useNow } from "@/hooks/ui/useNow";

import { useOnline } from "./useOnline";

const missedPollsMs = 3 * pollMs;

/** Whether a polled reply can no longer be taken for the present state. */
export function useIsStale(query: { dataUpdatedAt: number; isError: boolean }): boolean {
  const now = useNow(pollMs);
  return !useOnline() || query.isError || now - query.dataUpdatedAt > missedPollsMs;
}
