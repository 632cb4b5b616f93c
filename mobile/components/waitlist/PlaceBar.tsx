import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import { usableData } from "@/components/ui/QueryState";
import Text from "@/components/ui/Text";
import { tones } from "@/constants/tones";
import { useIsStale } from "@/hooks/api/useIsStale";
import { useWait } from "@/hooks/waitlist/useWait";
import { formatTime } from "@/utils/format";

import { stateTones } from "./stateTones";
import { spellEstimate, spellPlace } from "./waitText";

interface PlaceBarProps {
  waitId: string;
}

/** The place in line, to pin in the header of the menu board and the cart. */
export default function PlaceBar({ waitId }: PlaceBarProps) {
  const { t } = useTranslation();
  const query = useWait(waitId);
  const isStale = useIsStale(query);
  const wait = usableData(query);
  if (!wait) return null;

  const { soft, line, text, icon } = tones[isStale ? "neutral" : stateTones[wait.state]];
  const estimate = wait.estimatedMinutes > 0 && spellEstimate(wait.estimatedMinutes);
  const aside = isStale ? t("wait.stale", { time: formatTime(query.dataUpdatedAt) }) : estimate;
  return (
    <View
      role="status"
      className={`min-h-11 flex-row items-center gap-2.5 rounded-2xl border px-3.5 py-2 ${soft} ${line}`}
    >
      <Icon name={isStale ? "cloud-offline-outline" : "time-outline"} size={18} color={icon} />
      <Text variant="label" color={text} className="flex-1">
        {spellPlace(wait)}
      </Text>
      {aside ? (
        <Text variant="caption" color={text}>
          {aside}
        </Text>
      ) : null}
    </View>
  );
}
