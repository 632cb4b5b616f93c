import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import Pill from "@/components/ui/Pill";

/** How much of the tab before stays in view, to show that there is one. */
const peek = 64;

interface CategoryTabsProps {
  titles: string[];
  selected: number;
  onSelect: (index: number) => void;
}

/** A line of tabs that keeps the selected one in view. */
export default function CategoryTabs({ titles, selected, onSelect }: CategoryTabsProps) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const lefts = useRef<number[]>([]);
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
            <View
              key={`${index} ${title}`}
              onLayout={({ nativeEvent }) => (lefts.current[index] = nativeEvent.layout.x)}
            >
              <Pill
                role="tab"
                label={title}
                selected={index === selected}
                onPress={() => onSelect(index)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
