import { signOut } from "@store-stamp/contract/auth/endpoints";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Row from "@/components/ui/Row";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useHasOpenWrites } from "@/hooks/api/useWritesUnderWay";
import { endSession } from "@/store/session";
import { dropAllWaitLinks } from "@/store/waitLinks";

function leave(): void {
  router.dismissTo("/");
  endSession();
  dropAllWaitLinks();
}

export default function SignOutRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const hasUnsettled = useHasOpenWrites();
  // The device forgets the user even if the server cannot be told.
  const request = useApiMutation(signOut, { onSuccess: leave, onError: leave });

  return (
    <>
      <Row
        icon="log-out-outline"
        tone="neutral"
        title={t("settings.signOut")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={t("settings.signOutTitle")}
        message={t("settings.signOutHelp")}
        confirmLabel={t("settings.signOut")}
        loading={request.isPending}
        onConfirm={() => request.mutate({})}
        onClose={() => setAsking(false)}
      >
        {hasUnsettled && <Banner tone="warn" message={t("settings.signOutUnsettled")} />}
      </ConfirmSheet>
    </>
  );
}
