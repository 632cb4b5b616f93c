import { groupDigits } from "@store-stamp/contract/language";
import type { Report } from "@store-stamp/contract/report/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import { Line, Rect, Svg } from "@/components/ui/shapes";
import Text from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { formatBalance, formatDay } from "@/utils/format";

const height = 150;
const series = [
  { figure: "earned", color: colors["brand-bright"] },
  { figure: "redeemed", color: colors.ink },
] as const;

/** The least round figure that is as high, and whose half is whole too. */
function scaleFor(highest: number): number {
  const step = Math.max(2, 10 ** Math.floor(Math.log10(highest)));
  return Math.ceil(highest / step) * step;
}

interface ChartCardProps {
  report: Report;
}

export default function ChartCard({ report: { type, days, total } }: ChartCardProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const highest = Math.max(...days.flatMap(({ earned, redeemed }) => [earned, redeemed]));
  if (highest <= 0) {
    return (
      <Card title={t("report.chart")}>
        <Text color="muted">{t("report.quiet")}</Text>
      </Card>
    );
  }

  const top = scaleFor(highest);
  const slot = width / days.length;
  const barWidth = Math.min(slot * 0.38, 18);
  const best = days.reduce((most, day) => (day.earned > most.earned ? day : most));
  const summary = t("report.chartSummary", {
    earned: formatBalance(type, total.earned),
    redeemed: formatBalance(type, total.redeemed),
    day: formatDay(best.day),
    most: formatBalance(type, best.earned),
  });
  const bars = days.flatMap((day, index) =>
    series.map(({ figure, color }, side) => {
      const barHeight = (Math.max(day[figure], 0) / top) * height;
      const x = slot * (index + 0.5) + (side - 1) * barWidth;
      return (
        <Rect
          key={day.day + figure}
          x={x}
          y={height - barHeight}
          width={barWidth * 0.9}
          height={barHeight}
          rx={Math.min(barWidth / 4, 3)}
          fill={color}
        />
      );
    }),
  );

  return (
    <Card title={t("report.chart")}>
      <View accessible role="img" aria-label={summary} className="flex-row gap-2 pt-2">
        <View className="-mt-2.5 items-end justify-between" style={{ height: height + 20 }}>
          {[top, top / 2, 0].map((mark) => (
            <Text key={mark} variant="caption">
              {groupDigits(mark)}
            </Text>
          ))}
        </View>
        <View
          className="flex-1 gap-1"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width="100%" height={height}>
            {[0.5, height / 2, height - 0.5].map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.line} />
            ))}
            {bars}
          </Svg>
          <View className="flex-row justify-between gap-2">
            {[days[0], days[days.length - 1]].map(
              (end) =>
                end && (
                  <Text key={end.day} variant="caption" className="shrink">
                    {formatDay(end.day)}
                  </Text>
                ),
            )}
          </View>
        </View>
      </View>
      <View aria-hidden className="flex-row justify-center gap-5">
        {series.map(({ figure, color }) => (
          <View key={figure} className="flex-row items-center gap-1.5">
            <View className="h-3 w-3 rounded" style={{ backgroundColor: color }} />
            <Text variant="caption">{t(`report.figures.${figure}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
