import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";

/** The store editor's ways to the menu and the posts. */
export default function MenuEditorRows() {
  const { t } = useTranslation();
  return (
    <RowsCard>
      <Row
        icon="restaurant-outline"
        title={t("menu.editor.title")}
        subtitle={t("menu.editor.help")}
        onPress={() => router.push("/staff/menu")}
      />
      <Row
        icon="newspaper-outline"
        title={t("menu.kinds.post")}
        subtitle={t("menu.posts.help")}
        onPress={() => router.push("/staff/posts")}
      />
    </RowsCard>
  );
}
