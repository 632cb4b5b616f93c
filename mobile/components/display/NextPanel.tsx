import type { Display } from "@store-stamp/contract/waitlist/line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { spellEstimate, spellSizes } from "@/components/waitlist/waitText";

import DisplayText from "./DisplayText";

const nextInAGroup = 3;

interface NextPanelProps {
  display: Display;
  /** A hundredth of the screen's short side. */
  unit: number;
}

/** Each seating group's next numbers, and how long a party that joins now would wait. */
export default function NextPanel({ display: { groups, state }, unit }: NextPanelProps) {
  const { t } = useTranslation();
  const isSplit = groups.length > 1;
  const size = (isSplit ? Math.min(13, 33 / groups.length) : 15) * unit;
  return (
    <View
      role="region"
      aria-label={t("board.display.next")}
      className="flex-1 overflow-hidden rounded-3xl border border-line bg-surface"
      style={{ paddingHorizontal: 3 * unit, paddingTop: 2 * unit }}
    >
      <DisplayText size={4.5 * unit}>{t("board.display.next")}</DisplayText>
      {groups.map(({ next, partiesWaiting: count, estimatedMinutes, ...sizes }, index) => {
        const length = [t("wait.line.summary", { count })];
        if (state === "open") length.push(spellEstimate(estimatedMinutes));
        return (
          <View
            key={sizes.maxSize}
            className={`flex-1 justify-center ${index > 0 ? "border-t border-line" : ""}`}
          >
            <View className="flex-row items-baseline justify-between gap-2">
              {isSplit && (
                <DisplayText size={3.6 * unit}>
                  {t("board.display.group", { sizes: spellSizes(sizes) })}
                </DisplayText>
              )}
              <DisplayText size={3 * unit} color="muted">
                {count > 0 ? length.join(" · ") : t("wait.line.empty")}
              </DisplayText>
            </View>
            <View className="flex-row flex-wrap" style={{ columnGap: size / 2.5 }}>
              {next.slice(0, isSplit ? nextInAGroup : undefined).map((queueNo, place) => (
                <DisplayText key={queueNo} size={size} color={place === 0 ? "brand" : "muted"}>
                  {queueNo}
                </DisplayText>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
