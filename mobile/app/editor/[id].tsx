import { getEditorPick } from "@store-stamp/contract/editor-picks/endpoints";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import EditorPickForm from "@/components/editor-picks/EditorPickForm";
import FormLoader from "@/components/form/FormLoader";
import { useApiQuery } from "@/hooks/api/useApiQuery";

export default function EditEditorPickRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getEditorPick, { params: { id } });
  return (
    <FormLoader query={query} title={t("editorPicks.edit")} fallback="/editor">
      {(pick) => <EditorPickForm pick={pick} />}
    </FormLoader>
  );
}
