import { deleteCardHolder, requestDeletionCode } from "@store-stamp/contract/account/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useHasNoTexts } from "@/hooks/api/useServerInfo";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";

import DeletionEffects from "./DeletionEffects";
import { leaveAfterDeletion } from "./leaveAfterDeletion";

interface DeleteByLinkSheetProps {
  cardId: string;
  maskedPhone: string;
  open: boolean;
  onClose: () => void;
}

/** A link can be forwarded, so deleting by one takes a code too. */
export default function DeleteByLinkSheet({
  cardId,
  maskedPhone,
  ...sheet
}: DeleteByLinkSheetProps) {
  const { t } = useTranslation();
  const hasNoTexts = useHasNoTexts();
  const [hasCode, setHasCode] = useState(false);
  const form = useSchemaForm(deleteCardHolder.body, { code: "" });
  const params = { id: cardId };
  const deletion = useApiMutation(deleteCardHolder, {
    // If this device is signed in with that number, the 401 clears it.
    onSuccess: leaveAfterDeletion,
  });
  const request = useApiMutation(requestDeletionCode, {
    onSuccess: () => setHasCode(true),
    // After these a code may have been sent already, or may come from the operator.
    onError: ({ status }) => (status === 429 || status === 503) && setHasCode(true),
  });

  function sendCode() {
    if (hasNoTexts) return setHasCode(true);
    deletion.reset();
    request.mutate({ params });
  }
  const submit = form.handleSubmit((body) => deletion.mutate({ params, body }));
  const help = hasNoTexts ? "account.fromLinkNoTexts" : "account.fromLinkHelp";

  return (
    <ConfirmSheet
      {...sheet}
      destructive={hasCode}
      title={t("account.fromLinkTitle")}
      message={t(request.isSuccess ? "auth.codeSentTo" : help, {
        phone: maskedPhone,
      })}
      confirmLabel={t(hasCode ? "account.confirm" : hasNoTexts ? "auth.haveCode" : "auth.sendCode")}
      loading={hasCode ? deletion.isPending : request.isPending}
      error={(deletion.error ?? request.error)?.message}
      onConfirm={hasCode ? submit : sendCode}
    >
      {hasCode ? (
        <>
          <FormTextField
            control={form.control}
            name="code"
            label={t("auth.code")}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          {!hasNoTexts && (
            <Button
              variant="ghost"
              size="small"
              label={t("auth.resend")}
              loading={request.isPending}
              onPress={sendCode}
            />
          )}
        </>
      ) : (
        <DeletionEffects />
      )}
    </ConfirmSheet>
  );
}
