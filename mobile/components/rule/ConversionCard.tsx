import { groupDigits } from "@store-stamp/contract/language";
import type { RuleEffects } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useTranslation } from "react-i18next";

import FormNumberField from "@/components/form/FormNumberField";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import type { RuleFormControl } from "@/hooks/rule/useRuleForm";

import { cardCount } from "./ruleChange";

interface ConversionCardProps {
  control: RuleFormControl;
  loose: RuleEffects["loose"];
}

/** Under a points rule, asks what the stamps beyond whole rewards are worth. */
export default function ConversionCard({ control, loose }: ConversionCardProps) {
  const { t } = useTranslation("translation", { keyPrefix: "ruleEditor.convert" });
  return (
    <Card title={t("title")}>
      <Text>
        {t("found", { cards: cardCount(loose.cards), stamps: groupDigits(loose.stamps) })}
      </Text>
      <FormNumberField
        control={control}
        name="pointsPerStamp"
        label={t("value")}
        hint={t("valueHelp")}
        unit="P"
        emptyValue={null}
      />
    </Card>
  );
}
