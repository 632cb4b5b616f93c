import { updateStore } from "@store-stamp/contract/stores/endpoints";
import type { Store } from "@store-stamp/contract/stores/store";
import { getSeatingPace } from "@store-stamp/contract/waitlist/endpoints";
import { maxSeatMinutes } from "@store-stamp/contract/waitlist/groups";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import QueryState from "@/components/ui/QueryState";
import Text from "@/components/ui/Text";
import { spellSizes } from "@/components/waitlist/waitText";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";

interface MeasuredPaceProps {
  store: Store;
}

/** Each seating group's minutes beside what was measured, which one tap adopts. */
export default function MeasuredPace({ store }: MeasuredPaceProps) {
  const { t } = useTranslation();
  const { seatingGroups, avgSeatMinutes } = store;
  const params = { storeId: store.id };
  const pace = useApiQuery(getSeatingPace, { params }, { poll: 60_000 });
  const save = useApiMutation(updateStore, { label: t("running.pace.title") });

  function adopt(index: number, minutes: number) {
    const adopted = seatingGroups.map((group, at) =>
      at === index ? { ...group, avgSeatMinutes: minutes } : group,
    );
    const body =
      adopted.length > 0
        ? { seatingGroups: adopted, saw: { seatingGroups } }
        : { avgSeatMinutes: minutes, saw: { avgSeatMinutes } };
    save.mutate({ params, body });
  }

  return (
    <QueryState compact query={pace}>
      {({ groups, ...whole }) =>
        (groups.length > 0 ? groups : [whole]).map((line, index) => {
          const { measuredMinutes, seatings: count } = line;
          const set = (seatingGroups[index] ?? store).avgSeatMinutes;
          const minutes = Math.min(maxSeatMinutes, Math.max(1, measuredMinutes ?? set));
          const sizes = groups[index] ? `${spellSizes(groups[index])} · ` : "";
          return (
            <View key={index} className="flex-row items-center gap-2">
              <View className="flex-1">
                <Text variant="strong">{sizes + t("running.pace.set", { minutes: set })}</Text>
                <Text variant="caption">
                  {measuredMinutes === null
                    ? t("running.pace.unmeasured")
                    : t("running.pace.measured", { minutes, count })}
                </Text>
              </View>
              {minutes !== set && (
                <Button
                  variant="soft"
                  size="small"
                  label={t("running.pace.adopt", { minutes })}
                  aria-label={sizes + t("running.pace.adopt", { minutes })}
                  disabled={save.isPending}
                  onPress={() => adopt(index, minutes)}
                />
              )}
            </View>
          );
        })
      }
    </QueryState>
  );
}
