import { maxPartySize } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";

import PillSelector from "@/components/ui/PillSelector";
import Stepper from "@/components/ui/Stepper";

export const usualPartySize = 2;
const oneTapSizes = [1, 2, 3, 4, 5];

interface PartySizeSelectorProps {
  value: number;
  onChange: (size: number) => void;
}

export default function PartySizeSelector(size: PartySizeSelectorProps) {
  const { t } = useTranslation();
  return (
    <>
      <Stepper label={t("wait.partySize")} min={1} max={maxPartySize} {...size} />
      <PillSelector
        role="radio"
        layout="fill"
        label={t("wait.partySize")}
        options={oneTapSizes.map((value) => ({ value, label: t("wait.sizeShort", { value }) }))}
        {...size}
      />
    </>
  );
}
