import { useTranslation } from "react-i18next";

import { useOnline } from "@/hooks/api/useOnline";
import { useHasOpenWrites } from "@/hooks/api/useWritesUnderWay";

/** Why the tablet cannot be locked or unlocked now. Either would drop a write with no answer. */
export function useSwapObstacle(): string | undefined {
  const { t } = useTranslation();
  const online = useOnline();
  const awaitsAnswer = useHasOpenWrites();
  if (!online) return t("common.offlineAction");
  return awaitsAnswer ? t("locked.awaitsAnswer") : undefined;
}
