import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useUser } from "@/store/session";

export default function EditorModeCard() {
  const { t } = useTranslation();
  if (useUser()?.role !== "editor") return null;
  return (
    <RowsCard>
      <Row
        icon="create-outline"
        title={t("editorPicks.console")}
        subtitle={t("editorPicks.consoleHelp")}
        onPress={() => router.push("/editor")}
      />
    </RowsCard>
  );
}
