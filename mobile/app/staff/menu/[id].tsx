import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import ItemForm from "@/components/menu-editor/ItemForm";
import { useFirstFresh } from "@/components/menu-editor/useFirstFresh";
import BackHeader from "@/components/ui/BackHeader";
import EmptyState from "@/components/ui/EmptyState";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useMenu } from "@/hooks/menu/useMenu";
import { useOwnStoreId } from "@/store/session";

/** `id` is an item's, or `new`. */
export default function MenuItemRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMenu(useOwnStoreId());
  const items = useFirstFresh(query)?.items;
  const item = items?.find((one) => one.id === id);
  if (items && (item || id === "new")) {
    return (
      <ItemForm item={item} categories={[...new Set(items.map(({ category }) => category))]} />
    );
  }
  return (
    <Screen header={<BackHeader title={t("menu.editor.title")} fallback="/staff/menu" />}>
      {items ? (
        <EmptyState tone="warn" icon="trash-outline" title={t("menu.editor.gone")} />
      ) : (
        <QueryState query={{ ...query, data: undefined }} />
      )}
    </Screen>
  );
}
