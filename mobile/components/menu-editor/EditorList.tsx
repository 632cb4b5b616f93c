import { FlashList } from "@shopify/flash-list";
import type { MenuItem } from "@store-stamp/contract/menu/item";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type BoardRow, rowsOf, sectionsOf } from "@/components/menu/boardRows";
import CardSlice from "@/components/menu/CardSlice";
import ItemFacts from "@/components/menu/ItemFacts";
import NoItems from "@/components/menu/NoItems";
import IconButton from "@/components/ui/IconButton";
import ListCell from "@/components/ui/ListCell";
import Pill from "@/components/ui/Pill";
import SectionHeader from "@/components/ui/SectionHeader";
import Touchable from "@/components/ui/Touchable";

import MoveButtons from "./MoveButtons";
import RenameCategorySheet from "./RenameCategorySheet";
import { useArranging } from "./useArranging";
import { useSoldOut } from "./useSoldOut";

interface EditorListProps {
  items: MenuItem[];
  typed: string;
  /** Rows offer to move instead of to change. */
  arranging: boolean;
}

export default function EditorList({ items, typed, arranging }: EditorListProps) {
  const { t } = useTranslation();
  const { shown, wanted, move } = useArranging(items);
  const switchFor = useSoldOut();
  const [renaming, setRenaming] = useState<MenuItem>();
  const sections = sectionsOf(shown, typed);
  const nextSections = sectionsOf(wanted, typed);

  function categoryAction(name: string, section: number) {
    if (!arranging) {
      return (
        <IconButton
          icon="pencil"
          variant="ghost"
          label={t("menu.editor.renameNamed", { name })}
          onPress={() => setRenaming(sections[section]?.entries[0])}
        />
      );
    }
    return (
      <MoveButtons
        name={name}
        value={name}
        among={nextSections.map(({ title }) => title)}
        shownAt={section}
        onSwap={(categories) => move({ categories }, name)}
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
        among={wanted.filter(({ category }) => category === item.category).map(({ id }) => id)}
        shownAt={sections[section]?.entries.indexOf(item) ?? 0}
        onSwap={(itemIds) => move({ itemIds }, item.name)}
      />
    );
  }

  function contentOf(row: BoardRow<MenuItem>) {
    if (row.type === "heading")
      return <SectionHeader title={row.title} action={categoryAction(row.title, row.section)} />;
    return (
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <Touchable
          onPress={() => router.push(`/staff/menu/${row.entry.id}`)}
          className="shrink grow basis-[188px] flex-row items-center gap-3 py-2.5"
        >
          <ItemFacts small item={row.entry} />
        </Touchable>
        <View className="py-1.5">{itemAction(row.entry, row.section)}</View>
      </View>
    );
  }

  return (
    <>
      {sections.length === 0 && <NoItems searching />}
      <FlashList
        CellRendererComponent={ListCell}
        // A new search starts at the top.
        key={typed}
        data={rowsOf(sections)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item: row }) => <CardSlice row={row}>{contentOf(row)}</CardSlice>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {renaming && <RenameCategorySheet item={renaming} onClose={() => setRenaming(undefined)} />}
    </>
  );
}
