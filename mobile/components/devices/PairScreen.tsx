import { signOut } from "@store-stamp/contract/auth/endpoints";
import { pair } from "@store-stamp/contract/devices/pairing";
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
import { useHasOpenWrites } from "@/hooks/api/useWritesUnderWay";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import type { OutputOf } from "@/services/api/client";
import { homeOf, startPairedSession, useSession } from "@/store/session";
import { dropAllWaitLinks } from "@/store/waitLinks";

import { inFours } from "./deviceText";

function begin(paired: OutputOf<typeof pair> | undefined): void {
  if (!paired) return;
  dropAllWaitLinks();
  startPairedSession(paired);
  router.replace(homeOf(useSession.getState()));
}

interface PairScreenProps {
  /** The code in a QR code's link. It waits for a tap, since anyone can send a link. */
  scanned: string | null;
}

export default function PairScreen({ scanned }: PairScreenProps) {
  const { t } = useTranslation();
  const { user, wasPaired } = useSession();
  const hasOpenWrites = useHasOpenWrites();
  const form = useSchemaForm(pair.body, { code: inFours(scanned ?? "") });
  // Whoever was signed in here must not stay so, unseen, on a device that is now the store's.
  const leave = useApiMutation(signOut, {
    onSuccess: () => begin(request.data),
    onError: () => begin(request.data),
  });
  const request = useApiMutation(pair, {
    onSuccess: (paired) => (user ? leave.mutate({}) : begin(paired)),
  });
  const submit = form.handleSubmit((body) => request.mutate({ body }));

  return (
    <Screen
      header={<BackHeader title={t("devices.pair.title")} />}
      footer={
        <Button
          label={t("devices.pair.submit")}
          loading={request.isPending || leave.isPending}
          onPress={submit}
        />
      }
    >
      {wasPaired && !scanned && <Banner tone="warn" message={t("devices.pair.ended")} />}
      <StepTitle
        title={t(scanned ? "devices.pair.scanned" : "devices.pair.prompt")}
        help={t(scanned ? "devices.pair.scannedHelp" : "devices.pair.promptHelp")}
      />
      <Card>
        <FormTextField
          control={form.control}
          name="code"
          label={t("devices.code")}
          inputMode="numeric"
          autoComplete="off"
          autoFocus={!scanned}
          placeholder="0000 0000 0000"
          onSubmitEditing={() => void submit()}
        />
        <Banner tone="danger" message={request.error?.message} />
      </Card>
      {user && <Banner tone="neutral" message={t("devices.pair.replaces")} />}
      {hasOpenWrites && <Banner tone="warn" message={t("settings.signOutUnsettled")} />}
    </Screen>
  );
}
