import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { type Store, storeDetails } from "@store-stamp/contract/stores/store";
import {
  type SeatingGroup,
  groupsOf,
  maxSeatingGroups,
} from "@store-stamp/contract/waitlist/groups";
import { maxPartySize } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EditNotices from "@/components/form/EditNotices";
import FormNumberField from "@/components/form/FormNumberField";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Stepper from "@/components/ui/Stepper";
import Text from "@/components/ui/Text";
import ToggleRow from "@/components/ui/ToggleRow";
import { spellSizes } from "@/components/waitlist/waitText";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useFormField } from "@/hooks/form/useFormField";

import MeasuredPace from "./MeasuredPace";

const paceForm = storeDetails.pick({ avgSeatMinutes: true, seatingGroups: true });

/** Groups by twos, the last of which takes every larger party. Each keeps the minutes that it had. */
function splitInto(count: number, had: SeatingGroup[], usualMinutes: number): SeatingGroup[] {
  let below = 0;
  return Array.from({ length: count }, (_, index) => {
    const kept = index < had.length - 1 ? had[index]?.maxSize : undefined;
    below = Math.min(kept ?? below + 2, maxPartySize - (count - 1 - index));
    const { avgSeatMinutes = usualMinutes } = had[index] ?? had[had.length - 1] ?? {};
    return { maxSize: index === count - 1 ? maxPartySize : below, avgSeatMinutes };
  });
}

interface SeatingPaceCardProps {
  store: Store;
}

/** The minutes between seatings that estimates use, for the whole line or for each seating group. */
export default function SeatingPaceCard({ store }: SeatingPaceCardProps) {
  const { t } = useTranslation();
  const withSizes = (seatingGroups: SeatingGroup[]) =>
    seatingGroups.length > 0 ? groupsOf({ ...store, seatingGroups }) : [];
  const edit = useEditForm({
    ...{ schema: paceForm, saved: store },
    labels: { avgSeatMinutes: t("running.pace.title"), seatingGroups: t("running.pace.split") },
    words: {
      seatingGroups: (groups) =>
        withSizes(groups)
          .map(
            (group) => `${spellSizes(group)} ${t("wait.minutes", { count: group.avgSeatMinutes })}`,
          )
          .join("\n"),
    },
    change: { endpoint: updateStore, input: (body) => ({ params: { storeId: store.id }, body }) },
  });
  const { control } = edit;
  const { value: groups, onChange: setGroups } = useFormField({ control, name: "seatingGroups" });
  const split = (count: number) => setGroups(splitInto(count, groups, store.avgSeatMinutes));
  const minutes = { control, unit: t("running.pace.unit"), onSubmitEditing: edit.save };

  return (
    <>
      <Card>
        <ToggleRow
          title={t("running.pace.split")}
          subtitle={t("running.pace.splitHelp")}
          value={groups.length > 0}
          onChange={(isOn) => split(isOn ? 3 : 0)}
        />
        {groups.length === 0 ? (
          <FormNumberField {...minutes} name="avgSeatMinutes" label={t("running.pace.title")} />
        ) : (
          <Stepper
            label={t("running.pace.groups")}
            min={2}
            max={maxSeatingGroups}
            value={groups.length}
            onChange={split}
          />
        )}
        {withSizes(groups).map((group, index, all) => (
          <View key={index} className="gap-2 rounded-2xl bg-ground p-3">
            <FormNumberField
              {...minutes}
              name={`seatingGroups.${index}.avgSeatMinutes`}
              label={`${spellSizes(group)} · ${t("running.pace.title")}`}
            />
            {all[index + 1] && (
              <Stepper
                label={t("running.pace.largest")}
                min={group.minSize}
                max={(all[index + 1]?.maxSize ?? maxPartySize) - 1}
                value={group.maxSize}
                onChange={(maxSize) =>
                  setGroups(groups.map((each, at) => (at === index ? { ...each, maxSize } : each)))
                }
              />
            )}
          </View>
        ))}
        <Text variant="caption">{t("running.pace.hint")}</Text>
        <EditNotices edit={edit} />
        <Button
          size="medium"
          label={t("common.save")}
          disabled={!edit.isDirty}
          loading={edit.isPending}
          onPress={edit.save}
        />
      </Card>
      <Card title={t("running.pace.measuredTitle")}>
        <MeasuredPace store={store} />
      </Card>
    </>
  );
}
