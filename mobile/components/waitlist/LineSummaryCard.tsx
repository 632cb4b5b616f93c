import type { Line } from "@store-stamp/contract/waitlist/line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";

import { spellEstimate } from "./waitText";

interface LineSummaryCardProps {
  line: Line;
}

/** The current wait, shown before anyone gives a number, and why the line is shut if it is. */
export default function LineSummaryCard({ line }: LineSummaryCardProps) {
  const { t } = useTranslation();
  const { state, partiesWaiting, estimatedMinutes } = line;
  return (
    <>
      <Card>
        <View>
          <Text variant="caption">{t("wait.line.now")}</Text>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="figure">
              {partiesWaiting > 0
                ? t("wait.parties", { count: partiesWaiting })
                : t("wait.line.empty")}
            </Text>
            {partiesWaiting > 0 && <Text variant="section">{spellEstimate(estimatedMinutes)}</Text>}
          </View>
        </View>
      </Card>
      {state !== "open" && (
        <Banner tone="warn" icon="alert-circle-outline" message={t(`wait.line.${state}`)} />
      )}
    </>
  );
}
