import type { CounterEntry } from "@store-stamp/contract/loyalty/counterEndpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { offerName } from "@/components/promotions/promotionText";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { useOnline } from "@/hooks/api/useOnline";
import { formatChange, formatTime } from "@/utils/format";

function statusOf({ undone, delivery }: CounterEntry) {
  if (undone) return { key: "undone", tone: "neutral" } as const;
  if (delivery?.state === "queued") return { key: "queued", tone: "neutral" } as const;
  if (delivery?.state === "sent" && delivery.channel) {
    return { key: delivery.channel, tone: "brand" } as const;
  }
  return { key: "notDelivered", tone: "warn" } as const;
}

interface RecentRowProps {
  entry: CounterEntry;
  /** Left out once the entry can no longer be undone from here. */
  onUndo?: () => void;
}

export default function RecentRow({ entry, onUndo }: RecentRowProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { maskedPhone, delta, undone, kind, type } = entry;
  const change = formatChange(delta) + (type === "point" ? "P" : "");
  const status = statusOf(entry);

  return (
    <View className="flex-row items-center gap-2 py-2">
      <Touchable
        role="link"
        disabled={entry.erased}
        onPress={() => router.push(`/staff/customer/${entry.customerId}`)}
        className="flex-1 justify-center gap-0.5"
      >
        <Text variant="strong">
          {`${maskedPhone} `}
          <Text
            variant="plain"
            color={undone ? "faint" : delta > 0 ? "brand" : "ink"}
            className={undone ? "line-through" : ""}
          >
            {change}
          </Text>
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption">
            {formatTime(entry.createdAt)}
            {kind === "redeem" && ` · ${t(`keypad.redeem.${type}`)}`}
            {entry.promotion && ` · ${offerName(entry.promotion)}`}
          </Text>
          <Badge tone={status.tone} label={t(`keypad.status.${status.key}`)} />
        </View>
      </Touchable>
      {onUndo && (
        <Button
          variant="secondary"
          size="medium"
          label={t("keypad.undo")}
          aria-label={t("keypad.undoOne", { label: `${maskedPhone} ${change}` })}
          disabled={!online}
          onPress={onUndo}
        />
      )}
    </View>
  );
}
