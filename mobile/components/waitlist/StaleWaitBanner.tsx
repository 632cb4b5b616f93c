import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import { useIsStale } from "@/hooks/api/useIsStale";
import { useWait } from "@/hooks/waitlist/useWait";
import { formatTime } from "@/utils/format";

interface StaleWaitBannerProps {
  waitId: string;
}

export default function StaleWaitBanner({ waitId }: StaleWaitBannerProps) {
  const { t } = useTranslation();
  const query = useWait(waitId);
  if (!useIsStale(query)) return null;
  return (
    <Banner
      tone="warn"
      icon="cloud-offline-outline"
      title={query.error?.message}
      message={t("wait.staleHelp", { time: formatTime(query.dataUpdatedAt) })}
    />
  );
}
