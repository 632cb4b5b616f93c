import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ruleSummary } from "@/components/keypad/keypadText";
import Row from "@/components/ui/Row";
import { useOwnRule } from "@/hooks/useOwnRule";

export default function RuleRow() {
  const { t } = useTranslation();
  const rule = useOwnRule().data;
  return (
    <Row
      icon="ribbon-outline"
      title={t("ruleEditor.title")}
      subtitle={rule && ruleSummary(rule)}
      onPress={() => router.push("/staff/rule")}
    />
  );
}
