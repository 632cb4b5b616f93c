import { getEditorPick } from "@store-stamp/contract/editor-picks/endpoints";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Photo from "@/components/photos/Photo";
import StoreRow from "@/components/store/StoreRow";
import BackHeader from "@/components/ui/BackHeader";
import Card from "@/components/ui/Card";
import QueryState from "@/components/ui/QueryState";
import RowsCard from "@/components/ui/RowsCard";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";

export default function EditorPickRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getEditorPick, { params: { id } });
  return (
    <Screen header={<BackHeader title={t("editorPicks.title")} fallback="/picks" />}>
      <QueryState query={query}>
        {({ cover, title, body, stores }) => (
          <>
            {cover ? <Photo id={cover} size="full" className="h-52 rounded-3xl" /> : null}
            <Card>
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              <Text className="leading-7">{body}</Text>
            </Card>
            {stores.length > 0 && (
              <RowsCard title={t("editorPicks.stores")}>
                {stores.map((store) => (
                  <StoreRow key={store.id} store={store} />
                ))}
              </RowsCard>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
