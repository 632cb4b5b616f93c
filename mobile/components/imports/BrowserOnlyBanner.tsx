import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import { serverAddress } from "@/services/api/serverAddress";

export default function BrowserOnlyBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warn"
      icon="desktop-outline"
      title={t("imports.browserOnly")}
      message={t("imports.browserOnlyHelp", { address: serverAddress })}
    />
  );
}
