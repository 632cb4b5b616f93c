import type { TrayWrite } from "@/hooks/api/useTrayWrites";
import { i18n } from "@/services/i18n";

const looks = {
  unsettled: { tone: "warn", icon: "sync-outline" },
  unknown: { tone: "danger", icon: "help-circle-outline" },
  settled: { tone: "brand", icon: "checkmark-circle-outline" },
  refused: { tone: "danger", icon: "alert-circle-outline" },
} as const;

export function writeLook({ state, label, error }: TrayWrite) {
  const reason = state !== "unsettled" || error?.status ? error?.message : "";
  return { ...looks[state], message: i18n.t(`writes.${state}`, { label, reason }).trim() };
}
