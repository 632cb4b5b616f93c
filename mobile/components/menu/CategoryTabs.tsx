import { memo, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { type StoreApi, useStore } from "zustand";

import Pill from "@/components/ui/Pill";

/** How much of the tab before stays in view, to show that there is one. */
const peek = 64;

interface TabProps {
  title: string;
  index: number;
  selected: boolean;
  onSelect: (index: number) => void;
  onPlaced: (index: number, left: number) => void;
}

const Tab = memo(function Tab({ title, index, selected, onSelect, onPlaced }: TabProps) {
  return (
    <View onLayout={({ nativeEvent }) => onPlaced(index, nativeEvent.layout.x)}>
      <Pill role="tab" label={title} selected={selected} onPress={() => onSelect(index)} />
    </View>
  );
});

interface CategoryTabsProps {
  titles: string[];
  inView: StoreApi<number>;
  onSelect: (index: number) => void;
}

/** A line of tabs that keeps the selected one in view. */
export default function CategoryTabs({ titles, inView, onSelect }: CategoryTabsProps) {
  const { t } = useTranslation();
  const selected = Math.min(useStore(inView), titles.length - 1);
  const scroller = useRef<ScrollView>(null);
  const lefts = useRef<number[]>([]);
  const onPlaced = useCallback((index: number, left: number) => (lefts.current[index] = left), []);
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, (lefts.current[selected] ?? 0) - peek) });
  }, [selected]);

  return (
    <View className="-mx-5">
      <ScrollView
        ref={scroller}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View role="tablist" aria-label={t("menu.categories")} className="flex-row gap-2 px-5">
          {titles.map((title, index) => (
            <Tab
              key={`${index} ${title}`}
              selected={index === selected}
              {...{ title, index, onSelect, onPlaced }}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
