import { listEditorPicks } from "@store-stamp/contract/editor-picks/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import EditorPickRow from "@/components/editor-picks/EditorPickRow";
import BackHeader from "@/components/ui/BackHeader";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import Screen from "@/components/ui/Screen";
import { useApiPages } from "@/hooks/api/useApiPages";

export default function EditorPicksRoute() {
  const { t } = useTranslation();
  const picks = useApiPages(listEditorPicks, {});
  return (
    <Screen scroll={false} header={<BackHeader title={t("editorPicks.title")} />}>
      <PagedList
        inCard
        query={picks}
        renderItem={(pick) => (
          <EditorPickRow pick={pick} onPress={() => router.push(`/picks/${pick.id}`)} />
        )}
        empty={
          <EmptyState
            icon="newspaper-outline"
            title={t("editorPicks.empty")}
            message={t("editorPicks.emptyHelp")}
          />
        }
      />
    </Screen>
  );
}
