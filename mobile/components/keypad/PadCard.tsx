import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AskButton from "@/components/devices/AskButton";
import DigitPad from "@/components/pad/DigitPad";
import PadSurface from "@/components/pad/PadSurface";
import { type Till, useFound, useSale } from "@/hooks/keypad/useSale";

import EarnButton, { type EarnButtonProps } from "./EarnButton";
import FieldTile from "./FieldTile";
import SaleNumber from "./SaleNumber";
import StampsStepper from "./StampsStepper";
import WonDigits from "./WonDigits";

function EarnForFound({ disabled, ...button }: EarnButtonProps) {
  return <EarnButton {...button} disabled={!useFound(button.till) || disabled} />;
}

interface PadCardProps {
  till: Till;
  rule: RuleNow;
  compact: boolean;
  isEarning: boolean;
  disabled: boolean;
  onSubmit: () => void;
}

export default function PadCard({
  till,
  rule,
  compact,
  isEarning,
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
        <EarnForFound
          till={till}
          rule={rule}
          disabled={disabled || !isEarning}
          onPress={onSubmit}
        />
      </AskButton>
    </PadSurface>
  );
}
