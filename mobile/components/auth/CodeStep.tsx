import {
  codeIn,
  type requestCode,
  resendAfterSeconds,
  signInCode,
  verifyCode,
} from "@store-stamp/contract/auth/endpoints";
import { displayPhone } from "@store-stamp/contract/phone";
import { useTranslation } from "react-i18next";

import LatestMessageCard from "@/components/demo/LatestMessageCard";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import TextField from "@/components/ui/TextField";
import { type ApiMutation, useApiMutation } from "@/hooks/api/useApiMutation";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useNow } from "@/hooks/ui/useNow";
import { startSession } from "@/store/session";

import StepTitle from "./StepTitle";

interface CodeStepProps {
  phone: string;
  request: ApiMutation<typeof requestCode>;
  onBack: () => void;
}

export default function CodeStep({ phone, request, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(verifyCode.body, { phone, code: "" });
  const { onChange, error, ...codeField } = useFormField({ control: form.control, name: "code" });
  const verify = useApiMutation(verifyCode, { onSuccess: startSession });
  const submit = form.handleSubmit((body) => verify.isPending || verify.mutate({ body }));
  const isWrongCode = verify.error?.code === "wrong_code";
  const canResend = request.error?.code !== "no_relay";

  const secondsSinceSent = Math.floor(Math.max(useNow() - request.submittedAt, 0) / 1000);
  const secondsLeft = request.isSuccess ? resendAfterSeconds - secondsSinceSent : 0;

  function typeCode(text: string) {
    const code = codeIn(text).replace(/\D/g, "");
    onChange(code);
    if (verify.isError) verify.reset();
    if (code !== codeField.value && signInCode.safeParse(code).success) void submit();
  }

  return (
    <Screen
      header={<BackHeader title={t("common.signIn")} onBack={onBack} />}
      footer={<Button label={t("common.signIn")} loading={verify.isPending} onPress={submit} />}
    >
      <StepTitle
        title={t("auth.codeTitle")}
        help={t(request.isSuccess ? "auth.codeSentTo" : "auth.codeFor", {
          phone: displayPhone(phone),
        })}
      />
      <Banner tone="warn" icon="information-circle-outline" message={request.error?.message} />
      <Card className={canResend ? "pb-2" : ""}>
        <TextField
          {...codeField}
          label={t("auth.code")}
          error={isWrongCode ? verify.error?.message : error}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={typeCode}
          onSubmitEditing={() => submit()}
        />
        {!isWrongCode && <Banner tone="danger" message={verify.error?.message} />}
        {canResend && (
          <Button
            variant="ghost"
            size="small"
            label={
              secondsLeft > 0 ? t("auth.resendIn", { seconds: secondsLeft }) : t("auth.resend")
            }
            disabled={secondsLeft > 0}
            loading={request.isPending}
            onPress={() => request.mutate({ body: { phone } })}
          />
        )}
      </Card>
      <LatestMessageCard phone={phone} />
    </Screen>
  );
}
