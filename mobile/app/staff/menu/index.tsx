import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EditorList from "@/components/menu-editor/EditorList";
import MenuSearchField from "@/components/menu/MenuSearchField";
import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useMenu } from "@/hooks/menu/useMenu";
import { useOwnStoreId } from "@/store/session";

export default function MenuEditorRoute() {
  const { t } = useTranslation();
  const query = useMenu(useOwnStoreId());
  const [typed, setTyped] = useState("");
  const [arranging, setArranging] = useState(false);
  const hasItems = Boolean(query.data?.items.length);
  const toggle = (
    <Button
      variant={arranging ? "dark" : "secondary"}
      size="small"
      label={t(arranging ? "menu.editor.arranged" : "menu.editor.arrange")}
      onPress={() => setArranging(!arranging)}
    />
  );
  return (
    <Screen
      scroll={false}
      header={
        <>
          <BackHeader
            title={t("menu.editor.title")}
            fallback="/staff/store"
            action={hasItems && toggle}
          />
          {hasItems && !arranging && <MenuSearchField value={typed} onChange={setTyped} />}
        </>
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            className="grow"
            label={t("imports.menu.open")}
            onPress={() => router.push("/staff/menu/import")}
          />
          <Button
            icon="add"
            className="grow"
            label={t("menu.editor.add")}
            onPress={() => router.push("/staff/menu/new")}
          />
        </View>
      }
    >
      <QueryState query={query}>
        {({ items }) =>
          hasItems ? (
            <EditorList items={items} typed={arranging ? "" : typed} arranging={arranging} />
          ) : (
            <EmptyState
              icon="restaurant-outline"
              title={t("menu.empty")}
              message={t("menu.editor.emptyHelp")}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
