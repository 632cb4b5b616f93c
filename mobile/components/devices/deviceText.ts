import type { DeviceKind } from "@store-stamp/contract/devices/device";
import { seoulDay } from "@store-stamp/contract/time/seoul";

import type { IconName } from "@/components/ui/Icon";
import { i18n } from "@/services/i18n";
import { formatDay, formatTime } from "@/utils/format";

export const deviceIcons: Record<DeviceKind, IconName> = {
  staff: "keypad-outline",
  counter: "tablet-landscape-outline",
  door: "people-outline",
  display: "tv-outline",
};

/** `1234 5678 9012`, to read out. */
export function inFours(code: string): string {
  return code.replace(/\d{4}(?=\d)/g, "$& ");
}

export function lastUsed(moment: string): string {
  const when = `${formatDay(seoulDay(moment))} ${formatTime(moment)}`;
  return i18n.t("devices.lastUsed", { when });
}
