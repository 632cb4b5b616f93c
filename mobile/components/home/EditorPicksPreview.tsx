import { listEditorPicks } from "@store-stamp/contract/editor-picks/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import EditorPickRow from "@/components/editor-picks/EditorPickRow";
import QueryState from "@/components/ui/QueryState";
import RowsCard from "@/components/ui/RowsCard";
import SeeAllButton from "@/components/ui/SeeAllButton";
import { useApiQuery } from "@/hooks/api/useApiQuery";

const picksShown = 3;

/** Draws nothing until an editor has published, which on many servers is never. */
export default function EditorPicksPreview() {
  const { t } = useTranslation();
  const picks = useApiQuery(listEditorPicks, { query: { limit: picksShown } });
  if (picks.isPending || picks.data?.items.length === 0) return null;

  const title = t("editorPicks.title");
  return (
    <QueryState query={picks} compact>
      {({ items }) => (
        <RowsCard
          title={title}
          action={<SeeAllButton of={title} onPress={() => router.push("/picks")} />}
        >
          {items.map((pick) => (
            <EditorPickRow
              key={pick.id}
              pick={pick}
              onPress={() => router.push(`/picks/${pick.id}`)}
            />
          ))}
        </RowsCard>
      )}
    </QueryState>
  );
}
