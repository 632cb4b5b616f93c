import { useTranslation } from "react-i18next";

import RequireRole from "@/components/navigation/RequireRole";
import NoticeList from "@/components/notices/NoticeList";
import BackHeader from "@/components/ui/BackHeader";
import Screen from "@/components/ui/Screen";

export default function InboxRoute() {
  const { t } = useTranslation();
  return (
    <RequireRole of="customer">
      <Screen scroll={false} header={<BackHeader title={t("notices.title")} />}>
        <NoticeList />
      </Screen>
    </RequireRole>
  );
}
