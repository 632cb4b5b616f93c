import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { type Till, useSale } from "@/hooks/keypad/useSale";
import { amountOf } from "@/store/sale";

import { namedAmount } from "./keypadText";

export interface EarnButtonProps {
  till: Till;
  rule: RuleNow;
  disabled: boolean;
  onPress: () => void;
}

export default function EarnButton({ till, rule, disabled, onPress }: EarnButtonProps) {
  const { t } = useTranslation();
  const amount = useSale(till, amountOf);
  const delta = earnedBy(rule, amount);
  const whyNot = t(amount === 0 ? "keypad.earnPoints" : "keypad.tooSmall");
  return (
    <Button
      label={delta > 0 ? t("keypad.earn", { amount: namedAmount(rule.type, delta) }) : whyNot}
      disabled={disabled || delta === 0}
      onPress={onPress}
    />
  );
}
