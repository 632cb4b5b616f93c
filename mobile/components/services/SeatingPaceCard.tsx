import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { type Store, storeDetails } from "@store-stamp/contract/stores/store";
import { getSeatingPace } from "@store-stamp/contract/waitlist/endpoints";
import { useTranslation } from "react-i18next";

import DiscardGuard from "@/components/form/DiscardGuard";
import FormNumberField from "@/components/form/FormNumberField";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import QueryState from "@/components/ui/QueryState";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";

const paceForm = storeDetails.pick({ avgSeatMinutes: true });

interface SeatingPaceCardProps {
  store: Store;
}

/** The minutes between seatings that estimates use, beside what was measured. */
export default function SeatingPaceCard({ store }: SeatingPaceCardProps) {
  const { t } = useTranslation();
  const params = { storeId: store.id };
  const pace = useApiQuery(getSeatingPace, { params });
  const form = useSchemaForm(paceForm, { avgSeatMinutes: store.avgSeatMinutes });
  const { isDirty } = form.formState;
  const save = useApiMutation(updateStore, {
    onSuccess: ({ avgSeatMinutes }) => form.reset({ avgSeatMinutes }),
  });
  const submit = form.handleSubmit((body) => save.mutate({ params, body }));

  return (
    <Card>
      <FormNumberField
        control={form.control}
        name="avgSeatMinutes"
        label={t("running.pace.title")}
        unit={t("running.pace.unit")}
        hint={t("running.pace.hint")}
        onSubmitEditing={submit}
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
      <Banner tone="danger" message={save.error?.message} />
      {save.isSuccess && !isDirty && <Banner message={t("common.saved")} />}
      <Button
        size="medium"
        label={t("common.save")}
        disabled={!isDirty}
        loading={save.isPending}
        onPress={submit}
      />
      <DiscardGuard when={isDirty} />
    </Card>
  );
}
