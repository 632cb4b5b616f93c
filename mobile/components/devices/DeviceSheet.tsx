import { endDevice, type ListedDevice, resetPin } from "@store-stamp/contract/devices/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import NewPinPad from "@/components/locked/NewPinPad";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Sheet from "@/components/ui/Sheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";

import { lastUsed } from "./deviceText";

interface DeviceSheetProps {
  device: ListedDevice;
  onClose: () => void;
}

export default function DeviceSheet({ device, onClose }: DeviceSheetProps) {
  const { t } = useTranslation();
  const { id, name } = device;
  const [isChoosingPin, setChoosingPin] = useState(false);
  const label = t("devices.ending", { name });
  const end = useApiMutation(endDevice, { label, onSuccess: onClose });
  const reset = useApiMutation(resetPin, { label: name, onSuccess: () => setChoosingPin(false) });

  if (isChoosingPin) {
    return (
      <Sheet open title={t("devices.resetPin")} subtitle={name} onClose={onClose}>
        <NewPinPad
          error={reset.error?.message}
          isSending={reset.isPending}
          onTyped={reset.reset}
          onChosen={(pin) => reset.mutate({ params: { id }, body: { pin } })}
        />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      open
      destructive
      title={name}
      subtitle={lastUsed(device.lastUsedAt)}
      message={t("devices.endHelp")}
      confirmLabel={t("devices.end")}
      loading={end.isPending}
      error={end.error?.message}
      onConfirm={() => end.mutate({ params: { id } })}
      onClose={onClose}
    >
      {reset.isSuccess && <Banner icon="checkmark-circle" message={t("devices.pinWasReset")} />}
      {device.isLocked && (
        <Button
          variant="secondary"
          icon="key-outline"
          label={t("devices.resetPin")}
          onPress={() => setChoosingPin(true)}
        />
      )}
    </ConfirmSheet>
  );
}
