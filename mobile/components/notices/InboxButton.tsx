import { listNotices } from "@store-stamp/contract/notices/endpoints";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/ui/IconButton";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useUser } from "@/store/session";

export default function InboxButton() {
  const { t } = useTranslation();
  const user = useUser();
  const inbox = useApiQuery(listNotices, user && { query: { limit: 1 } }, { poll: minuteMs });
  if (!user) return null;
  const count = inbox.data?.unread ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t("notices.withUnread", { count }) : t("notices.title")}
      marked={count > 0}
      onPress={() => router.push("/inbox")}
    />
  );
}
