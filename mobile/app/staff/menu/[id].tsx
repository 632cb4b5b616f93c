import type { MenuItem } from "@store-stamp/contract/menu/item";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import FormLoader from "@/components/form/FormLoader";
import ItemForm from "@/components/menu-editor/ItemForm";
import BackHeader from "@/components/ui/BackHeader";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";
import { useFresh } from "@/hooks/form/useFresh";
import { useMenu } from "@/hooks/menu/useMenu";
import { useOwnStoreId } from "@/store/session";

/** `id` is an item's, or `new`. */
export default function MenuItemRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMenu(useOwnStoreId());
  const frame = { title: t("menu.editor.title"), fallback: "/staff/menu" } as const;
  // A form that is open stays open when its item is deleted, so that it can still leave or say so.
  const [opened, setOpened] = useState<MenuItem>();
  const current = query.data?.items.find((one) => one.id === id);
  if (useFresh(query) && current && current !== opened) setOpened(current);
  return (
    <FormLoader query={query} {...frame}>
      {({ items }) =>
        opened || id === "new" ? (
          <ItemForm
            item={opened}
            categories={[...new Set(items.map(({ category }) => category))]}
          />
        ) : (
          <Screen header={<BackHeader {...frame} />}>
            <EmptyState tone="warn" icon="trash-outline" title={t("menu.editor.gone")} />
          </Screen>
        )
      }
    </FormLoader>
  );
}
