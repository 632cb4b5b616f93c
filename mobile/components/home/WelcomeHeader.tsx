import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import InboxButton from "@/components/notices/InboxButton";
import IconButton from "@/components/ui/IconButton";
import TitleHeader from "@/components/ui/TitleHeader";

export default function WelcomeHeader() {
  const { t } = useTranslation();
  const actions = (
    <>
      <InboxButton />
      <IconButton
        icon="settings-outline"
        label={t("settings.title")}
        onPress={() => router.push("/settings")}
      />
    </>
  );
  return <TitleHeader title={t("common.appName")} subtitle={t("home.subtitle")} action={actions} />;
}
