import { useTranslation } from "react-i18next";

import RuleEditor from "@/components/rule/RuleEditor";
import BackHeader from "@/components/ui/BackHeader";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useOwnRule } from "@/hooks/keypad/useOwnRule";

export default function StaffRuleRoute() {
  const { t } = useTranslation();
  const rule = useOwnRule();
  const header = <BackHeader title={t("ruleEditor.title")} fallback="/staff/store" />;
  if (rule.data) return <RuleEditor header={header} current={rule.data} />;
  return (
    <Screen header={header}>
      <QueryState query={rule} />
    </Screen>
  );
}
