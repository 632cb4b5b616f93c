import { groupDigits } from "@store-stamp/contract/language";
import type { Report } from "@store-stamp/contract/report/endpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { formatBalance, formatChange, formatDay } from "@/utils/format";

import FigureTiles from "./FigureTiles";

interface TotalsCardProps {
  report: Report;
}

export default function TotalsCard({ report: { type, total, days, today } }: TotalsCardProps) {
  const { t } = useTranslation();
  const lastDay = days[days.length - 1]?.day ?? today;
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
          {t(lastDay === today ? "report.outstandingNow" : "report.outstandingThen", {
            type: t(`report.types.${type}`),
            day: formatDay(lastDay),
          })}
        </Text>
        <Text variant="figure">{formatBalance(type, total.outstanding)}</Text>
      </View>
      <FigureTiles tiles={tiles.map(([figure, value]) => [t(`report.figures.${figure}`), value])} />
      <Text variant="caption">{t("report.netted")}</Text>
    </Card>
  );
}
