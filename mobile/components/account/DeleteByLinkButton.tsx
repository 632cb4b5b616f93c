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

interface DeleteByLinkButtonProps {
  cardId: string;
  maskedPhone: string;
}

/** The card link's offer of deletion. A link can be forwarded, so it takes a code too. */
export default function DeleteByLinkButton({ cardId, maskedPhone }: DeleteByLinkButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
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
    <>
      <Button
        variant="ghost"
        size="small"
        className="-my-2"
        label={t("account.fromLink")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        destructive={hasCode}
        title={t("account.fromLinkTitle")}
        message={t(request.isSuccess ? "auth.codeSentTo" : help, {
          phone: maskedPhone,
        })}
        confirmLabel={t(
          hasCode ? "account.confirm" : hasNoTexts ? "auth.haveCode" : "auth.sendCode",
        )}
        loading={hasCode ? deletion.isPending : request.isPending}
        error={(deletion.error ?? request.error)?.message}
        onConfirm={hasCode ? submit : sendCode}
        onClose={() => setAsking(false)}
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
    </>
  );
}
