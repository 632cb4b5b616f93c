import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import { useServerInfo } from "@/hooks/api/useServerInfo";

/** Tells the owner why notices, or the links in them, cannot go out from this server. */
export default function NoticeLimits() {
  const { t } = useTranslation();
  const server = useServerInfo();
  if (!server) return null;
  const reasons = [
    !server.canSendMessages && t("keypad.noRelay"),
    server.publicUrl === null && t("keypad.noPublicUrl"),
  ];
  return (
    <Banner
      tone="warn"
      icon="information-circle-outline"
      message={reasons.filter(Boolean).join("\n")}
    />
  );
}
