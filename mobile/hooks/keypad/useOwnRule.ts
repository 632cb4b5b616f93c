import { getRule } from "@store-stamp/contract/loyalty/ruleEndpoints";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

/** Promotions begin and end with the clock. Between polls, an earn says which terms it saw. */
const checkEveryMs = 30_000;

/** The loyalty rule of the store that the staff, or the locked tablet, belong to. */
export function useOwnRule() {
  const storeId = useOwnStoreId();
  return useApiQuery(getRule, storeId ? { params: { storeId } } : null, { poll: checkEveryMs });
}
