import { getPairingCode, type PairingCode } from "@store-stamp/contract/devices/pairing";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import QrCode from "@/components/ui/QrCode";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { refresh } from "@/services/api/queryClient";
import { formatTime } from "@/utils/format";

import { inFours } from "./deviceText";

interface PairingCodeSheetProps {
  title: string;
  pairing: PairingCode;
  /** What the holder of the code gets. */
  warning?: string;
  onClose: () => void;
}

/** Shows a code for as long as it works. */
export default function PairingCodeSheet({
  title,
  pairing: { id, code, url, expiresAt },
  warning,
  onClose,
}: PairingCodeSheetProps) {
  const { t } = useTranslation();
  const { state = "open" } =
    useApiQuery(getPairingCode, { params: { id } }, { poll: 1_500 }).data ?? {};
  useEffect(() => {
    if (state === "used") void refresh(["devices"]);
  }, [state]);
  const close = (
    <Button
      variant={state === "open" ? "secondary" : "primary"}
      label={t("devices.done")}
      onPress={onClose}
    />
  );

  return (
    <Sheet open title={title} footer={close} onClose={onClose}>
      {state === "used" && <Banner icon="checkmark-circle" message={t("devices.paired")} />}
      {state === "expired" && <Banner tone="warn" message={t("devices.expired")} />}
      {state === "open" && (
        <>
          {url && <QrCode value={url} label={t("devices.qr")} size={180} />}
          <View
            role="status"
            className="items-center rounded-2xl border border-brand-line bg-brand-soft p-3"
          >
            <Text variant="caption">{t("devices.code")}</Text>
            <Text variant="title" selectable className="text-center">
              {inFours(code)}
            </Text>
            <Text variant="caption">{t("devices.codeLasts", { time: formatTime(expiresAt) })}</Text>
          </View>
          <Text color="muted">
            {url ? t("devices.howTo", { address: url.split("#")[0] }) : t("devices.howToHere")}
          </Text>
          <Banner tone="warn" message={warning} />
        </>
      )}
    </Sheet>
  );
}
