import { getLastRules } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useTranslation } from "react-i18next";

import FormLoader from "@/components/form/FormLoader";
import RuleEditor from "@/components/rule/RuleEditor";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

export default function StaffRuleRoute() {
  const { t } = useTranslation();
  const query = useApiQuery(getLastRules, { params: { storeId: useOwnStoreId() } }, { poll: true });
  return (
    <FormLoader query={query} title={t("ruleEditor.title")} fallback="/staff/store">
      {(last) => <RuleEditor last={last} />}
    </FormLoader>
  );
}
