import type { Rule } from "@store-stamp/contract/loyalty/rule";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import DigitPad from "@/components/pad/DigitPad";
import PadSurface from "@/components/pad/PadSurface";
import PhoneDigits from "@/components/pad/PhoneDigits";
import type { EarnDraft } from "@/store/earnDraft";

import EarnButton from "./EarnButton";
import FieldTile from "./FieldTile";
import StampsStepper from "./StampsStepper";
import WonDigits from "./WonDigits";

interface PadCardProps {
  draft: EarnDraft;
  rule: Rule;
  compact: boolean;
  /** The masked number of a regular who was chosen by the last four digits. */
  standIn?: string;
  canEarn: boolean;
  disabled: boolean;
  onSubmit: () => void;
}

export default function PadCard({
  draft,
  rule,
  compact,
  standIn,
  canEarn,
  disabled,
  onSubmit,
}: PadCardProps) {
  const { t } = useTranslation();
  const field = useStore(draft.store, (choices) => choices.field);
  const isPoints = rule.type === "point";
  const number = (
    <PhoneDigits
      entry={draft.phone}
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
            <FieldTile draft={draft} field="phone">
              {number}
            </FieldTile>
            <FieldTile draft={draft} field="won">
              <WonDigits entry={draft.won} compact={compact} />
            </FieldTile>
          </>
        ) : (
          number
        )}
        {compact && !isPoints && <StampsStepper draft={draft} />}
      </View>
      <DigitPad
        entry={draft}
        thousands={field === "won"}
        large={!compact}
        disabled={disabled}
        onSubmit={onSubmit}
      />
      <EarnButton draft={draft} rule={rule} disabled={disabled || !canEarn} onPress={onSubmit} />
    </PadSurface>
  );
}
