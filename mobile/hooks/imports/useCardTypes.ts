import { listCardTypes } from "@store-stamp/contract/imports/endpoints";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

/** Stamps, points or both: what the owner's store has ever given, the current type first. */
export function useCardTypes() {
  return useApiQuery(listCardTypes, { params: { storeId: useOwnStoreId() } });
}
