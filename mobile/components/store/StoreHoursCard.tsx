import type { Store } from "@store-stamp/contract/stores/store";
import { describeWeek, nextDatesOff } from "@store-stamp/contract/stores/wording";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useNow } from "@/hooks/ui/useNow";
import { formatDay } from "@/utils/format";

interface StoreHoursCardProps {
  store: Store;
}

export default function StoreHoursCard({ store }: StoreHoursCardProps) {
  const { t } = useTranslation();
  const now = new Date(useNow(minuteMs));
  const week = describeWeek(store, now, useLanguage());
  const datesOff = nextDatesOff(store, now).map((date) => formatDay(date));
  return (
    <Card title={t("store.hours")}>
      {week.length === 0 && <Text color="muted">{t("store.noHours")}</Text>}
      <View className="gap-1.5">
        {week.map(({ name, isToday, opening, pause }) => {
          const look = isToday ? ({ variant: "strong", color: "brand" } as const) : {};
          return (
            <View key={name} accessible className="flex-row justify-between gap-3">
              <Text {...look}>{isToday ? t("store.today", { weekday: name }) : name}</Text>
              <View className="shrink items-end">
                <Text {...look}>{opening}</Text>
                {pause ? <Text variant="caption">{pause}</Text> : null}
              </View>
            </View>
          );
        })}
      </View>
      {datesOff.length > 0 && (
        <Text variant="label" color="warn">
          {t("store.datesOff", { dates: datesOff.join(" · ") })}
        </Text>
      )}
    </Card>
  );
}
