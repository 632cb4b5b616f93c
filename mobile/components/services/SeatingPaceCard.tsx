import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { type Store, storeDetails } from "@store-stamp/contract/stores/store";
import { getSeatingPace } from "@store-stamp/contract/waitlist/endpoints";
import { useTranslation } from "react-i18next";

import EditNotices from "@/components/form/EditNotices";
import FormNumberField from "@/components/form/FormNumberField";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import QueryState from "@/components/ui/QueryState";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useEditForm } from "@/hooks/form/useEditForm";

const paceForm = storeDetails.pick({ avgSeatMinutes: true });

interface SeatingPaceCardProps {
  store: Store;
}

/** The minutes between seatings that estimates use, beside what was measured. */
export default function SeatingPaceCard({ store }: SeatingPaceCardProps) {
  const { t } = useTranslation();
  const params = { storeId: store.id };
  const pace = useApiQuery(getSeatingPace, { params });
  const edit = useEditForm({
    ...{ schema: paceForm, labels: { avgSeatMinutes: t("running.pace.title") }, saved: store },
    change: { endpoint: updateStore, input: (body) => ({ params, body }) },
  });
  const { form } = edit;

  return (
    <Card>
      <FormNumberField
        control={form.control}
        name="avgSeatMinutes"
        label={t("running.pace.title")}
        unit={t("running.pace.unit")}
        hint={t("running.pace.hint")}
        onSubmitEditing={edit.save}
      />
      <QueryState compact query={pace}>
        {({ measuredMinutes, seatings }) => {
          if (measuredMinutes === null)
            return <Banner tone="neutral" message={t("running.pace.unmeasured")} />;
          const minutes = Math.max(1, measuredMinutes);
          return (
            <Banner
              message={t("running.pace.measured", { minutes, count: seatings })}
              action={
                <Button
                  variant="ghost"
                  size="small"
                  label={t("running.pace.adopt", { minutes })}
                  onPress={() =>
                    form.setValue("avgSeatMinutes", minutes, {
                      shouldDirty: true,
                      shouldValidate: true,
                    })
                  }
                />
              }
            />
          );
        }}
      </QueryState>
      <EditNotices edit={edit} />
      <Button
        size="medium"
        label={t("common.save")}
        disabled={!edit.isDirty}
        loading={edit.isPending}
        onPress={edit.save}
      />
    </Card>
  );
}
