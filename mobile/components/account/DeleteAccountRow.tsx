import { deleteMe } from "@store-stamp/contract/account/endpoints";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import OfflineBanner from "@/components/ui/OfflineBanner";
import Row from "@/components/ui/Row";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import { endSession, useSession } from "@/store/session";

import DeletionEffects from "./DeletionEffects";
import { leaveAfterDeletion } from "./leaveAfterDeletion";

export default function DeleteAccountRow() {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const deletion = useApiMutation(deleteMe, {
    onSuccess() {
      leaveAfterDeletion();
      endSession();
    },
  });

  // Even if the reply is lost, the end of its sign-in shows that the account is gone.
  const mayBeGone = asking && !deletion.isIdle && !deletion.error?.isFinal;
  useEffect(() => {
    if (!mayBeGone) return;
    return useSession.subscribe(({ token }) => token === null && leaveAfterDeletion());
  }, [mayBeGone]);

  return (
    <>
      <Row
        icon="trash-outline"
        tone="danger"
        title={t("account.delete")}
        onPress={() => {
          deletion.reset();
          setAsking(true);
        }}
      />
      <ConfirmSheet
        destructive
        open={asking}
        title={t("account.deleteTitle")}
        message={t("account.deleteHelp")}
        confirmLabel={t("account.confirm")}
        loading={deletion.isPending}
        disabled={!online}
        error={deletion.error?.message}
        onConfirm={() => deletion.mutate({})}
        onClose={() => setAsking(false)}
      >
        <DeletionEffects />
        <OfflineBanner />
      </ConfirmSheet>
    </>
  );
}
