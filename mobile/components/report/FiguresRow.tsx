import { groupDigits } from "@store-stamp/contract/language";
import type { Figures } from "@store-stamp/contract/report/endpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "@/components/ui/Text";

type Amount = "earned" | "redeemed" | "expired" | "adjusted" | "outstanding";

interface FiguresRowProps {
  title: string;
  figures: Figures & { outstanding?: number };
  amounts: Amount[];
}

export default function FiguresRow({ title, figures, amounts }: FiguresRowProps) {
  const { t } = useTranslation();
  const { newCustomers, returningCustomers } = figures;
  return (
    <View accessible className="gap-1 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        {newCustomers + returningCustomers > 0 && (
          <Text variant="caption">
            {t("report.visitors", {
              fresh: groupDigits(newCustomers),
              back: groupDigits(returningCustomers),
            })}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-y-1">
        {amounts.map((amount) => (
          <View key={amount} className="min-w-[25%] pr-3">
            <Text variant="plain" color="muted" className="text-xs">
              {t(`report.figures.${amount}`)}
            </Text>
            <Text color={figures[amount] ? "ink" : "faint"}>
              {groupDigits(figures[amount] ?? 0)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
