import { useTranslation } from "react-i18next";

import DemoCard from "@/components/demo/DemoCard";
import ChannelsCard from "@/components/settings/ChannelsCard";
import HistoryCard from "@/components/settings/HistoryCard";
import LanguageCard from "@/components/settings/LanguageCard";
import PermissionsCard from "@/components/settings/PermissionsCard";
import SessionCard from "@/components/settings/SessionCard";
import JoinStoreCard from "@/components/team/JoinStoreCard";
import LeaveStoreCard from "@/components/team/LeaveStoreCard";
import BackHeader from "@/components/ui/BackHeader";
import Screen from "@/components/ui/Screen";
import Sections from "@/components/ui/Sections";
import { useUser } from "@/store/session";

export default function SettingsRoute() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen header={<BackHeader title={t("settings.title")} />}>
      <Sections>
        {user && <HistoryCard />}
        {user && <ChannelsCard user={user} />}
        <LanguageCard />
        <PermissionsCard />
        {user?.role === "customer" && <JoinStoreCard user={user} />}
        {user?.role === "staff" && <LeaveStoreCard />}
        {user && <SessionCard user={user} />}
      </Sections>
      <DemoCard />
    </Screen>
  );
}
