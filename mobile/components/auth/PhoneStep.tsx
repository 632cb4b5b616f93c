import { requestCode } from "@store-stamp/contract/auth/endpoints";
import { displayPhone } from "@store-stamp/contract/phone";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import DemoCard from "@/components/demo/DemoCard";
import FormPhoneField from "@/components/form/FormPhoneField";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import type { ApiMutation } from "@/hooks/api/useApiMutation";
import { useHasNoTexts } from "@/hooks/api/useServerInfo";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";

import StepTitle from "./StepTitle";

interface PhoneStepProps {
  /** The number to correct, when coming back from the code. */
  lastPhone: string;
  request: ApiMutation<typeof requestCode>;
  onHasCode: (phone: string) => void;
}

export default function PhoneStep({ lastPhone, request, onHasCode }: PhoneStepProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(requestCode.body, { phone: lastPhone && displayPhone(lastPhone) });
  const hasNoTexts = useHasNoTexts();
  const typeCode = form.handleSubmit(({ phone }) => onHasCode(phone));
  const sendCode = form.handleSubmit((body) => request.mutate({ body }));
  const submit = hasNoTexts ? typeCode : sendCode;

  return (
    <Screen
      header={<BackHeader title={t("common.signIn")} />}
      footer={
        <Button
          label={t(hasNoTexts ? "auth.haveCode" : "auth.sendCode")}
          loading={request.isPending}
          onPress={submit}
        />
      }
    >
      <StepTitle
        title={t("auth.phoneTitle")}
        help={t(hasNoTexts ? "auth.noTexts" : "auth.phoneHelp")}
      />
      <Card className="pb-2">
        <FormPhoneField
          control={form.control}
          name="phone"
          own
          autoFocus
          onSubmitEditing={() => submit()}
        />
        <Banner tone="danger" message={request.error?.message} />
        {!hasNoTexts && (
          <Button variant="ghost" size="small" label={t("auth.haveCode")} onPress={typeCode} />
        )}
        <Button
          variant="ghost"
          size="small"
          label={t("owner.recovery.signIn")}
          onPress={() => router.push("/recover")}
        />
      </Card>
      <Button
        variant="secondary"
        size="medium"
        icon="tablet-landscape-outline"
        label={t("devices.pair.entry")}
        onPress={() => router.push("/pair")}
      />
      <DemoCard />
    </Screen>
  );
}
