import { getLine, getWait, listWaits } from "@store-stamp/contract/waitlist/endpoints";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useUser } from "@/store/session";

/** A wait's live status. Every screen reads it here, so a socket could replace the polling. */
export function useWait(waitId: string) {
  return useApiQuery(getWait, { params: { id: waitId } }, { poll: true });
}

/** The signed-in user's active waits. A guest has none. */
export function useMyWaits({ poll = false } = {}) {
  return useApiQuery(listWaits, useUser() && {}, { poll });
}

export function useMyWaitAt(storeId: string, options?: { poll: boolean }) {
  return useMyWaits(options).data?.items.find((wait) => wait.storeId === storeId);
}

/** A store's line as anyone may see it. One part of a screen polls, and the others follow. */
export function useLine(storeId: string, { poll = false } = {}) {
  return useApiQuery(getLine, { params: { storeId } }, { poll });
}
