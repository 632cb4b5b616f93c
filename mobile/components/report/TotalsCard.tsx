import { groupDigits } from "@store-stamp/contract/language";
import type { Report } from "@store-stamp/contract/report/endpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { formatBalance, formatChange } from "@/utils/format";

interface TotalsCardProps {
  report: Report;
}

export default function TotalsCard({ report: { type, total } }: TotalsCardProps) {
  const { t } = useTranslation();
  const people = (count: number) => t("report.people", { amount: groupDigits(count) });
  const tiles = [
    ["earned", formatBalance(type, total.earned)],
    ["redeemed", formatBalance(type, total.redeemed)],
    ["newCustomers", people(total.newCustomers)],
    ["returningCustomers", people(total.returningCustomers)],
    ["expired", formatBalance(type, total.expired)],
    ["adjusted", total.adjusted === 0 ? formatBalance(type, 0) : formatChange(total.adjusted)],
  ] as const;

  return (
    <Card>
      <View accessible>
        <Text variant="caption">
          {t("report.outstandingNow", { type: t(`report.types.${type}`) })}
        </Text>
        <Text variant="figure">{formatBalance(type, total.outstanding)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {tiles.map(([figure, value]) => (
          <View
            key={figure}
            accessible
            className="grow basis-2/5 rounded-2xl bg-ground px-3.5 py-2.5"
          >
            <Text variant="caption">{t(`report.figures.${figure}`)}</Text>
            <Text variant="large">{value}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption">{t("report.netted")}</Text>
    </Card>
  );
}
