import { maxPurchaseWon } from "@store-stamp/contract/loyalty/rule";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "@/components/ui/Text";
import { type Till, useSale } from "@/hooks/keypad/useSale";
import { formatWon } from "@/utils/format";

interface WonDigitsProps {
  till: Till;
  compact: boolean;
}

export default function WonDigits({ till, compact }: WonDigitsProps) {
  const { t } = useTranslation();
  const { digits, problem } = useSale(till, (sale) => sale.won);
  return (
    <View aria-live="polite" className="flex-row items-center gap-3">
      <Text
        variant="caption"
        color={problem ? "danger" : "muted"}
        className={`flex-1 ${problem ? "" : "line-clamp-1"}`}
      >
        {problem
          ? t(`pad.won.${problem}`, { most: formatWon(maxPurchaseWon) })
          : t("keypad.purchase")}
      </Text>
      <Text variant={compact ? "heading" : "figure"} color={digits ? "ink" : "faint"}>
        {formatWon(Number(digits))}
      </Text>
    </View>
  );
}
