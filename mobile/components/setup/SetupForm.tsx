import { setUpFirstStore } from "@store-stamp/contract/stores/endpoints";
import { serviceWords } from "@store-stamp/contract/stores/wording";
import { router } from "expo-router";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import FormPhoneField from "@/components/form/FormPhoneField";
import FormTextField from "@/components/form/FormTextField";
import RuleFields, { startingRule } from "@/components/rule/RuleFields";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ChoiceTile from "@/components/ui/ChoiceTile";
import Screen from "@/components/ui/Screen";
import Sections from "@/components/ui/Sections";
import Text from "@/components/ui/Text";
import TitleHeader from "@/components/ui/TitleHeader";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useServerInfo } from "@/hooks/api/useServerInfo";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { startSession } from "@/store/session";

const offered = ["stamps", "waitlist"] as const;

type Body = z.input<typeof setUpFirstStore.body>;
type Values = Omit<Body, "services" | "rule"> & {
  services: Record<(typeof offered)[number], boolean>;
  rule: NonNullable<Body["rule"]>;
};

/** The rule's fields count only while they show. */
const setupForm = z
  .custom<Values>()
  .transform(({ rule, ...store }): Body => (store.services.stamps ? { ...store, rule } : store))
  .pipe(setUpFirstStore.body);

interface SetupFormProps {
  setupToken: string;
}

export default function SetupForm({ setupToken }: SetupFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const canSendMessages = useServerInfo()?.canSendMessages;
  const { control, handleSubmit } = useSchemaForm(setupForm, {
    // The link's token is added on sending: a fault in it has no field to show beside.
    setupToken: "",
    name: "",
    category: "",
    ownerPhone: "",
    ownerPhoneAgain: "",
    services: { stamps: true, waitlist: false },
    rule: startingRule,
  });
  const { field: services } = useController({ control, name: "services" });
  const wantsAny = offered.some((service) => services.value[service]);
  const setUp = useApiMutation(setUpFirstStore, {
    onSuccess(signedIn) {
      startSession(signedIn);
      // With no texts, the key is the only way back in, so it comes before all else.
      router.replace(canSendMessages ? "/staff/start" : "/staff/recovery");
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
          disabled={!wantsAny}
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
        <Card title={t("setup.wants")}>
          {offered.map((service) => (
            <ChoiceTile
              key={service}
              role="checkbox"
              label={serviceWords[service][language]}
              subtitle={t(`setup.offers.${service}`)}
              selected={services.value[service]}
              onPress={() =>
                services.onChange({ ...services.value, [service]: !services.value[service] })
              }
            />
          ))}
          <Text variant="caption" color={wantsAny ? "muted" : "danger"}>
            {t(wantsAny ? "setup.ruleHelp" : "setup.wantsOne")}
          </Text>
        </Card>
        {services.value.stamps && (
          <Card title={t("setup.rule")}>
            <RuleFields control={control} />
          </Card>
        )}
      </Sections>
    </Screen>
  );
}
