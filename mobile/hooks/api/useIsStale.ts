import { pollMs } from "@store-stamp/contract/notices/endpoints";

import { useNow } from "@/hooks/ui/useNow";
import { livePollMs, useLive } from "@/services/live/status";

import { useOnline } from "./useOnline";

const missedPollsMs = 3 * pollMs;

/** Whether a polled reply can no longer be taken for the present state. */
export function useIsStale(query: { dataUpdatedAt: number; isError: boolean }): boolean {
  const now = useNow(pollMs);
  const freshMs = missedPollsMs + (useLive() ? livePollMs : 0);
  return !useOnline() || query.isError || now - query.dataUpdatedAt > freshMs;
}
