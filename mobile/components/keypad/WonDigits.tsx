import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import Text from "@/components/ui/Text";
import type { DigitEntry } from "@/store/digitEntry";
import { formatWon } from "@/utils/format";

interface WonDigitsProps {
  entry: DigitEntry;
  compact: boolean;
}

export default function WonDigits({ entry, compact }: WonDigitsProps) {
  const { t } = useTranslation();
  const { digits, pasteRefused } = useStore(entry.store);
  return (
    <View aria-live="polite" className="flex-row items-center gap-3">
      <Text
        variant="caption"
        color={pasteRefused ? "danger" : "muted"}
        className={`flex-1 ${pasteRefused ? "" : "line-clamp-1"}`}
      >
        {t(pasteRefused ? "pad.notAnAmount" : "keypad.purchase")}
      </Text>
      <Text variant={compact ? "heading" : "figure"} color={digits ? "ink" : "faint"}>
        {formatWon(Number(digits))}
      </Text>
    </View>
  );
}
