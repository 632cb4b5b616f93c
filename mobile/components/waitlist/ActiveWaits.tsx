import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import IconDisc from "@/components/ui/IconDisc";
import Text from "@/components/ui/Text";
import { tones } from "@/constants/tones";
import { useIsStale } from "@/hooks/useIsStale";
import { useMyWaits } from "@/hooks/useWait";
import { formatTime } from "@/utils/format";

import { spellEstimate, spellPlace, stateTones } from "./waitText";

/** Home's cards for the lines that the user stands in. */
export default function ActiveWaits() {
  const { t } = useTranslation();
  const query = useMyWaits({ poll: true });
  const asOf = useIsStale(query) && t("wait.stale", { time: formatTime(query.dataUpdatedAt) });

  return query.data?.items.map((wait) => {
    const tone = stateTones[wait.state];
    const aside = asOf || (wait.estimatedMinutes > 0 && spellEstimate(wait.estimatedMinutes));
    return (
      <Card key={wait.id} onPress={() => router.push(`/wait/${wait.id}`)}>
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
  });
}
