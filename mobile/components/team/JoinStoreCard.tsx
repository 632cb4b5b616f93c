import { getMe } from "@store-stamp/contract/auth/endpoints";
import type { User } from "@store-stamp/contract/auth/user";
import { joinStore } from "@store-stamp/contract/team/endpoints";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSetApiData } from "@/hooks/api/useApiQuery";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { refreshSessionUser } from "@/store/session";

interface JoinStoreCardProps {
  user: User;
}

export default function JoinStoreCard({ user }: JoinStoreCardProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useSchemaForm(joinStore.body, {
    code: "",
    name: user.name ?? "",
  });
  const setMe = useSetApiData(getMe, {});
  const join = useApiMutation(joinStore, {
    onSuccess(employee) {
      setMe(employee);
      refreshSessionUser(employee);
      router.replace("/staff");
    },
  });
  const submit = handleSubmit((body) => join.mutate({ body }));

  return (
    <>
      <RowsCard>
        <Row
          icon="storefront-outline"
          title={t("team.join")}
          subtitle={t("team.joinHelp")}
          onPress={() => setOpen(true)}
        />
      </RowsCard>
      <ConfirmSheet
        open={open}
        title={t("team.join")}
        confirmLabel={t("team.joinNow")}
        loading={join.isPending}
        error={join.error?.message}
        onConfirm={() => void submit()}
        onClose={() => setOpen(false)}
      >
        <FormTextField
          control={control}
          name="code"
          label={t("team.code")}
          hint={t("team.joinHelp")}
          inputMode="numeric"
          autoComplete="off"
          placeholder="0000 0000"
        />
        <FormTextField
          control={control}
          name="name"
          label={t("team.yourName")}
          hint={t("team.yourNameHelp")}
          autoComplete="name"
          onSubmitEditing={() => void submit()}
        />
      </ConfirmSheet>
    </>
  );
}
