import { cardTypes, type ruleInput } from "@store-stamp/contract/loyalty/rule";
import type { Reward } from "@store-stamp/contract/loyalty/terms";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import PillSelector from "@/components/ui/PillSelector";

type RuleValues = { rule: z.input<typeof ruleInput> };

/** Starting values for both types, so that switching finds the other's fields filled in. */
export const startingRule = {
  type: "stamp",
  rewardText: "",
  stampsForReward: 10,
  smallerRewards: [] as Reward[],
  pointRatePct: 5,
  minRedeemPoints: 1_000,
  pointExpiryDays: 365,
} as const;

interface RuleFieldsProps<Values extends RuleValues, Output> {
  /** Of a form that holds the rule under `rule`, such as `z.object({ rule: ruleInput })`. */
  control: Control<Values, unknown, Output>;
}

export default function RuleFields<Values extends RuleValues, Output>(
  props: RuleFieldsProps<Values, Output>,
) {
  const { t } = useTranslation();
  // react-hook-form cannot see a known path inside a generic form.
  const control = props.control as unknown as Control<RuleValues>;
  const { field: type } = useController({ control, name: "rule.type" });

  return (
    <>
      <PillSelector
        role="radio"
        layout="fill"
        label={t("rule.type")}
        options={cardTypes.map((value) => ({ value, label: t(`rule.${value}`) }))}
        value={type.value}
        onChange={type.onChange}
      />
      {type.value === "stamp" && (
        <>
          <FormNumberField
            control={control}
            name="rule.stampsForReward"
            label={t("rule.stampsForReward")}
            unit={t("rule.stampUnit")}
          />
          <FormTextField
            control={control}
            name="rule.rewardText"
            label={t("rule.rewardText")}
            placeholder={t("rule.rewardExample")}
          />
        </>
      )}
      {type.value === "point" && (
        <>
          <FormNumberField
            control={control}
            name="rule.pointRatePct"
            label={t("rule.rate")}
            hint={t("rule.rateHelp")}
            unit="%"
            decimal
          />
          <FormNumberField
            control={control}
            name="rule.minRedeemPoints"
            label={t("rule.minRedeem")}
            unit="P"
          />
          <FormNumberField
            control={control}
            name="rule.pointExpiryDays"
            label={t("rule.expiry")}
            hint={t("rule.expiryHelp")}
            unit={t("rule.dayUnit")}
          />
        </>
      )}
    </>
  );
}
