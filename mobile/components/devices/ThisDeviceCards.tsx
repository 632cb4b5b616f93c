import { signOut } from "@store-stamp/contract/auth/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import LanguageCard from "@/components/settings/LanguageCard";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSwapObstacle } from "@/hooks/locked/useSwapObstacle";
import { endSession, useDevice } from "@/store/session";

/** A staff device has no Settings, so the little that it needs of them is here. */
export default function ThisDeviceCards() {
  const { t } = useTranslation();
  const device = useDevice();
  const [isAsking, setAsking] = useState(false);
  const obstacle = useSwapObstacle();
  const leave = useApiMutation(signOut, { onSuccess: endSession });
  if (!device) return null;

  return (
    <>
      <LanguageCard />
      <RowsCard title={t("devices.thisOne")}>
        <Row
          icon="log-out-outline"
          tone="neutral"
          title={t("devices.end")}
          subtitle={device.name}
          onPress={() => setAsking(true)}
        />
      </RowsCard>
      <ConfirmSheet
        open={isAsking}
        destructive
        title={device.name}
        message={obstacle ?? t("devices.endHelp")}
        confirmLabel={t("devices.end")}
        loading={leave.isPending}
        disabled={obstacle !== undefined}
        error={leave.error?.message}
        onConfirm={() => leave.mutate({})}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
