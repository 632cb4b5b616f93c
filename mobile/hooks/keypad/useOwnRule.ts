import { getRule } from "@store-stamp/contract/loyalty/counterEndpoints";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

/** A counter stays open all day. Between polls, the rule's version guards each earn. */
const checkEveryMs = 30_000;

/** The loyalty rule of the store that the staff, or the locked tablet, belong to. */
export function useOwnRule() {
  const storeId = useOwnStoreId();
  return useApiQuery(getRule, storeId ? { params: { storeId } } : null, { poll: checkEveryMs });
}
