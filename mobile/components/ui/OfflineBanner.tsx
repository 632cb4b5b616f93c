import { useTranslation } from "react-i18next";

import { useOnline } from "@/hooks/api/useOnline";

import Banner from "./Banner";

interface OfflineBannerProps {
  message?: string;
}

/** Says why a button is disabled while offline. Online it draws nothing. */
export default function OfflineBanner({ message }: OfflineBannerProps) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Banner
      tone="warn"
      icon="cloud-offline-outline"
      message={message ?? t("common.offlineAction")}
    />
  );
}
