import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AskButton from "@/components/devices/AskButton";
import DigitPad from "@/components/pad/DigitPad";
import PadSurface from "@/components/pad/PadSurface";
import { type Till, useSale } from "@/hooks/keypad/useSale";

import EarnButton from "./EarnButton";
import FieldTile from "./FieldTile";
import SaleNumber from "./SaleNumber";
import StampsStepper from "./StampsStepper";
import WonDigits from "./WonDigits";

interface PadCardProps {
  till: Till;
  rule: RuleNow;
  compact: boolean;
  /** The masked number of a regular who was chosen by the last four digits. */
  standIn?: string;
  canEarn: boolean;
  disabled: boolean;
  onSubmit: () => void;
}

export default function PadCard({
  till,
  rule,
  compact,
  standIn,
  canEarn,
  disabled,
  onSubmit,
}: PadCardProps) {
  const { t } = useTranslation();
  const isTypingWon = useSale(till, (sale) => sale.step.name === "amount");
  const isPoints = rule.type === "point";
  const number = (
    <SaleNumber
      till={till}
      label={t("keypad.customerPhone")}
      standIn={standIn}
      hideLabel={compact}
      size={compact ? (isPoints ? "small" : "regular") : "large"}
    />
  );

  return (
    <PadSurface compact={compact}>
      <View className={compact ? "gap-1.5" : "gap-2"}>
        {isPoints ? (
          <>
            <FieldTile till={till} step="number">
              {number}
            </FieldTile>
            <FieldTile till={till} step="amount">
              <WonDigits till={till} compact={compact} />
            </FieldTile>
          </>
        ) : (
          number
        )}
        {compact && !isPoints && <StampsStepper till={till} />}
      </View>
      <DigitPad
        entry={till}
        thousands={isTypingWon}
        large={!compact}
        disabled={disabled}
        onSubmit={onSubmit}
      />
      <AskButton till={till} rule={rule} disabled={disabled}>
        <EarnButton till={till} rule={rule} disabled={disabled || !canEarn} onPress={onSubmit} />
      </AskButton>
    </PadSurface>
  );
}
