import { addEmployee } from "@store-stamp/contract/team/endpoints";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";

export default function AddEmployeeCard() {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const form = useSchemaForm(addEmployee.body, { name: "" });
  const add = useApiMutation(addEmployee, {
    label: ({ body }) => body.name,
    // The next name may already be in the field.
    onSuccess: (_, { body }) => form.getValues("name").trim() === body.name && form.reset(),
  });
  const submit = form.handleSubmit((body) => add.mutate({ params: { storeId }, body }));

  return (
    <Card title={t("team.add")}>
      <FormTextField
        control={form.control}
        name="name"
        label={t("team.name")}
        hint={t("team.addHelp")}
        autoComplete="off"
        onSubmitEditing={() => void submit()}
      />
      <Banner tone="danger" message={add.error?.message} />
      <Button label={t("team.addNow")} loading={add.isPending} onPress={submit} />
    </Card>
  );
}
