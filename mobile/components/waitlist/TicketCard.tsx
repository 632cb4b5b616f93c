import type { Wait } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { formatTime } from "@/utils/format";

import Figures from "./Figures";
import { stateTones } from "./stateTones";
import { spellEstimate, spellSizes } from "./waitText";

interface TicketCardProps {
  wait: Wait;
}

/** The queue number, with the parties ahead and the minutes while they matter. */
export default function TicketCard({ wait }: TicketCardProps) {
  const { t } = useTranslation();
  const { state, partiesAhead, partiesCalled, estimatedMinutes, calledAt, group, table } = wait;
  const tone = stateTones[state];

  const place = [
    { label: t("wait.figures.ahead"), value: t("wait.figures.parties", { count: partiesAhead }) },
    {
      label: t("wait.figures.estimate"),
      value: partiesAhead === 0 ? t("wait.figures.soon") : spellEstimate(estimatedMinutes),
    },
  ];
  const times = [
    { label: t("wait.figures.joinedAt"), value: formatTime(wait.createdAt) },
    ...(calledAt ? [{ label: t("wait.figures.calledAt"), value: formatTime(calledAt) }] : []),
  ];
  const remarks = [
    state === "waiting" && group && t("wait.inGroup", { sizes: spellSizes(group) }),
    partiesCalled > 0 && t("wait.called", { count: partiesCalled }),
    table && t("wait.table", { table }),
  ].filter(Boolean);
  const size = {
    label: t("wait.figures.size"),
    value: t("wait.figures.people", { count: wait.partySize }),
  };

  return (
    <Card>
      <View className="items-center pt-1">
        <Badge label={t(`wait.states.${state}`)} tone={tone} />
        <Text variant="caption" className="pt-3">
          {t(wait.viewer === "companion" ? "wait.ourNumber" : "wait.myNumber")}
        </Text>
        <Text
          variant="plain"
          color={tone === "neutral" ? "faint" : "brand"}
          aria-label={t("wait.number", { number: wait.queueNo })}
          role="heading"
          aria-level={2}
          className="text-7xl font-bold leading-tight"
        >
          {wait.queueNo}
        </Text>
      </View>
      <View className="h-0 rounded-sm border-[0.5px] border-dashed border-outline" />
      <View role="status" className="py-1">
        <Figures figures={[...(state === "waiting" ? place : times), size]} />
        {remarks.length > 0 && (
          <Text variant="caption" className="pt-2 text-center">
            {remarks.join(" · ")}
          </Text>
        )}
      </View>
    </Card>
  );
}
