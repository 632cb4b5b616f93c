import { listCards } from "@store-stamp/contract/loyalty/cardEndpoints";

import { useUser } from "@/store/session";

import { useApiPages } from "./useApiPages";

/** The signed-in user's cards, which are kept on the device. */
export function useMyCards({ poll = false } = {}) {
  return useApiPages(listCards, useUser() && {}, { offlineCopy: true, poll });
}
