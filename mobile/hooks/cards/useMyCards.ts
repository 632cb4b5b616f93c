import { listCards } from "@store-stamp/contract/loyalty/cardEndpoints";

import { useApiPages } from "@/hooks/api/useApiPages";
import { useUser } from "@/store/session";

/** The signed-in user's cards, which are kept on the device. */
export function useMyCards({ poll = false } = {}) {
  return useApiPages(listCards, useUser() && {}, { offlineCopy: true, poll });
}
