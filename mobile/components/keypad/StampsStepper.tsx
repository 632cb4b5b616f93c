import { maxStampsPerEarn } from "@store-stamp/contract/loyalty/rule";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import Stepper from "@/components/ui/Stepper";
import { useDraftAmount } from "@/hooks/keypad/useDraftAmount";
import type { EarnDraft } from "@/store/earnDraft";

interface StampsStepperProps {
  draft: EarnDraft;
}

export default memo(function StampsStepper({ draft }: StampsStepperProps) {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t("keypad.stampsToEarn")}
      value={useDraftAmount(draft)}
      min={1}
      max={maxStampsPerEarn}
      onChange={(stamps) => draft.store.setState({ stamps })}
    />
  );
});
