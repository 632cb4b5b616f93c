import { setUpFirstStore } from "@store-stamp/contract/stores/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import FormPhoneField from "@/components/form/FormPhoneField";
import FormTextField from "@/components/form/FormTextField";
import RuleFields, { startingRule } from "@/components/rule/RuleFields";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import Sections from "@/components/ui/Sections";
import Text from "@/components/ui/Text";
import TitleHeader from "@/components/ui/TitleHeader";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { startSession } from "@/store/session";

interface SetupFormProps {
  setupToken: string;
}

export default function SetupForm({ setupToken }: SetupFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(setUpFirstStore.body, {
    // The link's token is added on sending: a fault in it has no field to show beside.
    setupToken: "",
    name: "",
    category: "",
    ownerPhone: "",
    ownerPhoneAgain: "",
    rule: startingRule,
  });
  const setUp = useApiMutation(setUpFirstStore, {
    onSuccess(signedIn) {
      startSession(signedIn);
      router.replace("/staff");
    },
  });

  const footer = (
    <>
      <Banner tone="danger" message={setUp.error?.message} />
      {setUp.error?.code === "already_set_up" ? (
        <Button label={t("common.signIn")} onPress={() => router.replace("/staff")} />
      ) : (
        <Button
          label={t("setup.create")}
          loading={setUp.isPending}
          onPress={handleSubmit((form) => setUp.mutate({ body: { ...form, setupToken } }))}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<TitleHeader title={t("setup.title")} subtitle={t("setup.subtitle")} />}
      footer={footer}
    >
      <Sections>
        <Card title={t("setup.store")}>
          <FormTextField control={control} name="name" label={t("setup.name")} />
          <FormTextField
            control={control}
            name="category"
            label={t("setup.category")}
            placeholder={t("setup.categoryExample")}
          />
        </Card>
        <Card title={t("setup.owner")}>
          <FormPhoneField control={control} name="ownerPhone" own hint={t("setup.ownerHelp")} />
          <FormPhoneField control={control} name="ownerPhoneAgain" label={t("setup.phoneAgain")} />
        </Card>
        <Card title={t("setup.rule")}>
          <RuleFields control={control} />
          <Text variant="caption">{t("setup.ruleHelp")}</Text>
        </Card>
      </Sections>
    </Screen>
  );
}
