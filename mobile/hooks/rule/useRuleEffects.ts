import type { Rule } from "@store-stamp/contract/loyalty/rule";
import { previewRule } from "@store-stamp/contract/loyalty/ruleEndpoints";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSettled } from "@/hooks/form/useSettled";
import { useOwnStoreId } from "@/store/session";

/** What the typed rule would do to the store's cards. `isCurrent` once the count is of that rule. */
export function useRuleEffects(rule: Rule | undefined) {
  const params = { storeId: useOwnStoreId() };
  const typed = rule ? JSON.stringify(rule) : "";
  const settled = useSettled(typed);
  const input = settled ? { params, body: JSON.parse(settled) as Rule } : null;
  const { data, error, isFetching, refetch } = useApiQuery(previewRule, input, {
    keepPrevious: true,
  });
  return { effects: data, error, isCurrent: settled === typed && !isFetching, recount: refetch };
}
