import { getStore } from "@store-stamp/contract/stores/endpoints";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId, useSession } from "@/store/session";

/** The store that the signed-in staff, or the locked tablet, belongs to. */
export function useOwnStore({ staysOpen = false } = {}) {
  const storeId = useOwnStoreId();
  // Nobody ever leaves such a screen and comes back, which is what reloads the others.
  const poll = useSession((session) => session.lockedStoreId !== null) || staysOpen;
  return useApiQuery(getStore, storeId ? { params: { storeId } } : null, { poll });
}
