import { holds } from "@store-stamp/contract/waitlist/groups";
import type { Line } from "@store-stamp/contract/waitlist/line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";

import { spellEstimate, spellSizes } from "./waitText";

interface LineSummaryCardProps {
  line: Line;
  partySize: number;
  action?: ReactNode;
}

/** The wait for a party of this size, shown before it gives a number, and why the line is shut. */
export default function LineSummaryCard({ line, partySize, action }: LineSummaryCardProps) {
  const { t } = useTranslation();
  const { state, groups } = line;
  const group = groups.length > 1 ? groups.find((each) => holds(each, partySize)) : undefined;
  const { partiesWaiting, partiesCalled, estimatedMinutes } = group ?? line;
  const aside =
    partiesWaiting > 0
      ? spellEstimate(estimatedMinutes)
      : partiesCalled > 0 && t("wait.called", { count: partiesCalled });
  return (
    <>
      <Card className="flex-row items-center">
        <View role="status" className="flex-1">
          <Text variant="caption">
            {group ? t("wait.line.nowFor", { sizes: spellSizes(group) }) : t("wait.line.now")}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-3">
            <Text variant="figure">
              {aside ? t("wait.parties", { count: partiesWaiting }) : t("wait.line.empty")}
            </Text>
            {aside && <Text variant="section">{aside}</Text>}
          </View>
        </View>
        {action}
      </Card>
      {state !== "open" && (
        <Banner tone="warn" icon="alert-circle-outline" message={t(`wait.line.${state}`)} />
      )}
    </>
  );
}
