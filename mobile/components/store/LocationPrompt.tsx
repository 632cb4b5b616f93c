import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import type { DevicePosition } from "@/hooks/store/usePosition";
import { openSystemSettings } from "@/services/permissions";

interface LocationPromptProps {
  device: DevicePosition;
  /** What turning location on would give. */
  message: string;
}

/** Offers to turn location on, and says what stood in the way if that failed. */
export default function LocationPrompt({ device, message }: LocationPromptProps) {
  const { t } = useTranslation();
  const { position, state, asked, ask } = device;
  if (position || (state === "locating" && !asked)) return null;
  // No setting of the browser's would help: it gives no position to a page on plain HTTP.
  if (globalThis.isSecureContext === false)
    return <Banner tone="neutral" icon="location-outline" message={t("location.notHere")} />;

  const refused = asked && state === "denied";
  const failed = asked && state === "unavailable";
  const toSettings = refused ? openSystemSettings : null;
  const refusal = t(toSettings ? "location.denied" : "location.deniedInBrowser");
  return (
    <Banner
      tone={refused || failed ? "warn" : "brand"}
      icon="location-outline"
      message={refused ? refusal : failed ? t("location.unavailable") : message}
      action={
        <Button
          variant="ghost"
          size="small"
          className="-mr-2"
          label={t(toSettings ? "location.openSettings" : "location.turnOn")}
          loading={state === "locating"}
          onPress={toSettings ?? ask}
        />
      }
    />
  );
}
