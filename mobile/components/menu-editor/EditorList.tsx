import { FlashList } from "@shopify/flash-list";
import type { MenuItem } from "@store-stamp/contract/menu/item";
import { arrangeMenu } from "@store-stamp/contract/menu/menuEndpoints";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type BoardRow, rowsOf, sectionsOf } from "@/components/menu/boardRows";
import CardSlice from "@/components/menu/CardSlice";
import ItemFacts from "@/components/menu/ItemFacts";
import NoItems from "@/components/menu/NoItems";
import Banner from "@/components/ui/Banner";
import IconButton from "@/components/ui/IconButton";
import Pill from "@/components/ui/Pill";
import SectionHeader from "@/components/ui/SectionHeader";
import Touchable from "@/components/ui/Touchable";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOwnStoreId } from "@/store/session";

import MoveButtons from "./MoveButtons";
import RenameCategorySheet from "./RenameCategorySheet";
import { useSoldOut } from "./useSoldOut";

interface EditorListProps {
  items: MenuItem[];
  typed: string;
  /** Rows offer to move instead of to change. */
  arranging: boolean;
}

export default function EditorList({ items, typed, arranging }: EditorListProps) {
  const { t } = useTranslation();
  const params = { storeId: useOwnStoreId() };
  const arrange = useApiMutation(arrangeMenu);
  const switchFor = useSoldOut();
  const [renaming, setRenaming] = useState<string>();
  const sections = sectionsOf(items, typed);

  function categoryAction(name: string) {
    if (!arranging) {
      return (
        <IconButton
          icon="pencil"
          variant="ghost"
          label={t("menu.editor.renameNamed", { name })}
          onPress={() => setRenaming(name)}
        />
      );
    }
    return (
      <MoveButtons
        name={name}
        value={name}
        among={sections.map(({ title }) => title)}
        onSwap={(categories) => arrange.mutate({ params, body: { categories } })}
      />
    );
  }

  function itemAction(item: MenuItem, section: number) {
    if (!arranging) {
      const { value, onChange } = switchFor(item);
      const label = t("menu.soldOut");
      return (
        <Pill
          label={label}
          aria-label={`${item.name} ${label}`}
          icon={value ? "checkbox" : "square-outline"}
          className="px-3"
          selected={value}
          onPress={() => onChange(!value)}
        />
      );
    }
    return (
      <MoveButtons
        name={item.name}
        value={item.id}
        among={sections[section]?.entries.map(({ id }) => id) ?? []}
        onSwap={(itemIds) => arrange.mutate({ params, body: { itemIds } })}
      />
    );
  }

  function contentOf(row: BoardRow<MenuItem>) {
    if (row.type === "heading")
      return <SectionHeader title={row.title} action={categoryAction(row.title)} />;
    return (
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <Touchable
          onPress={() => router.push(`/staff/menu/${row.entry.id}`)}
          className="shrink grow basis-[188px] flex-row items-center gap-3 py-3"
        >
          <ItemFacts small item={row.entry} />
        </Touchable>
        <View className="pb-2 pt-1">{itemAction(row.entry, row.section)}</View>
      </View>
    );
  }

  return (
    <>
      <Banner tone="danger" message={arrange.error?.message} />
      {sections.length === 0 && <NoItems searching />}
      <FlashList
        data={rowsOf(sections)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item: row }) => <CardSlice row={row}>{contentOf(row)}</CardSlice>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {renaming && (
        <RenameCategorySheet category={renaming} onClose={() => setRenaming(undefined)} />
      )}
    </>
  );
}
