import type { Wait } from "@store-stamp/contract/waitlist/wait";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import IconDisc from "@/components/ui/IconDisc";
import Text from "@/components/ui/Text";
import { tones } from "@/constants/tones";
import { useIsStale } from "@/hooks/api/useIsStale";
import { formatTime } from "@/utils/format";

import { stateTones } from "./stateTones";
import { spellEstimate, spellPlace } from "./waitText";

interface ActiveWaitCardProps {
  wait: Wait;
  /** The query that brought it, which knows its age. */
  query: Parameters<typeof useIsStale>[0];
}

export default function ActiveWaitCard({ wait, query }: ActiveWaitCardProps) {
  const { t } = useTranslation();
  const asOf = useIsStale(query) && t("wait.stale", { time: formatTime(query.dataUpdatedAt) });
  const tone = stateTones[wait.state];
  const aside = asOf || (wait.estimatedMinutes > 0 && spellEstimate(wait.estimatedMinutes));
  return (
    <Card onPress={() => router.push(`/wait/${wait.id}`)}>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={wait.state === "called" ? "notifications" : "time-outline"} tone={tone} />
        <View className="flex-1">
          <Text variant="section" color={tones[tone].text}>
            {spellPlace(wait)}
          </Text>
          <Text variant="caption">{[wait.storeName, aside].filter(Boolean).join(" · ")}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="faint" />
      </View>
    </Card>
  );
}
