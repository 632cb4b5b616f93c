import { getStore } from "@store-stamp/contract/stores/endpoints";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

/** The store that the signed-in staff, or the locked tablet, belongs to. */
export function useOwnStore() {
  const storeId = useOwnStoreId();
  return useApiQuery(getStore, storeId ? { params: { storeId } } : null);
}
