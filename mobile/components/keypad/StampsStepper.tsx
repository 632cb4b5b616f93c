import { maxStampsPerEarn } from "@store-stamp/contract/loyalty/rule";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import Stepper from "@/components/ui/Stepper";
import { type Till, useSale } from "@/hooks/keypad/useSale";
import { amountOf } from "@/store/sale";

interface StampsStepperProps {
  till: Till;
}

export default memo(function StampsStepper({ till }: StampsStepperProps) {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t("keypad.stampsToEarn")}
      value={useSale(till, amountOf)}
      min={1}
      max={maxStampsPerEarn}
      onChange={(stamps) => till.dispatch({ type: "counted", stamps })}
    />
  );
});
