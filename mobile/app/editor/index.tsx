import { listAllEditorPicks } from "@store-stamp/contract/editor-picks/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import EditorPickRow from "@/components/editor-picks/EditorPickRow";
import PublishedBadge from "@/components/editor-picks/PublishedBadge";
import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import Screen from "@/components/ui/Screen";
import { useApiPages } from "@/hooks/api/useApiPages";

export default function EditorConsoleRoute() {
  const { t } = useTranslation();
  const picks = useApiPages(listAllEditorPicks, {});
  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t("editorPicks.console")} />}
      footer={
        <Button
          icon="add"
          label={t("editorPicks.write")}
          onPress={() => router.push("/editor/new")}
        />
      }
    >
      <PagedList
        inCard
        query={picks}
        renderItem={(pick) => (
          <EditorPickRow
            pick={pick}
            badge={<PublishedBadge published={pick.published} />}
            onPress={() => router.push(`/editor/${pick.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon="create-outline"
            title={t("editorPicks.noneWritten")}
            message={t("editorPicks.noneWrittenHelp")}
          />
        }
      />
    </Screen>
  );
}
