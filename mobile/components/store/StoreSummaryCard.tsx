import { openStateAt } from "@store-stamp/contract/stores/hours";
import type { Store } from "@store-stamp/contract/stores/store";
import {
  describeWeek,
  hasHours,
  openStateWords,
  servicesOffered,
} from "@store-stamp/contract/stores/wording";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useNow } from "@/hooks/ui/useNow";

import RatingLabel from "./RatingLabel";

/** The header may cut a longer name. */
const longestInHeader = 16;

const openStateColors = { open: "brand", break: "warn", closed: "muted" } as const;

interface StoreSummaryCardProps {
  store: Store;
}

export default function StoreSummaryCard({ store }: StoreSummaryCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = new Date(useNow(minuteMs));
  const today = describeWeek(store, now, language).find(({ isToday }) => isToday);
  // From the same moment as today's hours, so that a screen left open never contradicts itself.
  const openState = openStateAt(store, now);
  const about = [store.category, store.region].filter(Boolean).join(" · ");
  return (
    <Card>
      {store.name.length > longestInHeader && <Text variant="large">{store.name}</Text>}
      <View className="flex-row flex-wrap items-center gap-x-2">
        {hasHours(store) && (
          <Text variant="strong" color={openStateColors[openState]}>
            {openStateWords[openState][language]}
          </Text>
        )}
        <Text color="muted" className="shrink grow">
          {about}
        </Text>
        <RatingLabel store={store} />
      </View>
      {today && (
        <Text variant="caption" className="-mt-2">
          {t("store.hoursToday", {
            hours: [today.opening, today.pause].filter(Boolean).join(" · "),
          })}
        </Text>
      )}
      <View role="group" aria-label={t("store.services")} className="flex-row flex-wrap gap-1.5">
        {servicesOffered(store.services, language).map((service) => (
          <Badge key={service} label={service} />
        ))}
      </View>
    </Card>
  );
}
