import { signInWithRecoveryKey } from "@store-stamp/contract/owner/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import StepTitle from "@/components/auth/StepTitle";
import FormTextField from "@/components/form/FormTextField";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { startSession } from "@/store/session";

export default function RecoverRoute() {
  const { t } = useTranslation();
  const form = useSchemaForm(signInWithRecoveryKey.body, { key: "" });
  const recover = useApiMutation(signInWithRecoveryKey, {
    onSuccess(signedIn) {
      startSession(signedIn);
      router.dismissTo("/");
    },
  });
  const submit = form.handleSubmit((body) => recover.mutate({ body }));

  return (
    <Screen
      header={<BackHeader title={t("common.signIn")} fallback="/sign-in" />}
      footer={<Button label={t("common.signIn")} loading={recover.isPending} onPress={submit} />}
    >
      <StepTitle title={t("owner.recovery.signIn")} help={t("owner.recovery.signInHelp")} />
      <Card>
        <FormTextField
          control={form.control}
          name="key"
          label={t("owner.recovery.title")}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={() => submit()}
        />
        <Banner tone="danger" message={recover.error?.message} />
      </Card>
    </Screen>
  );
}
