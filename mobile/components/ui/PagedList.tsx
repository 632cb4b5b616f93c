import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import type { PagesQuery } from "@/hooks/api/useApiPages";

import ListCell from "./ListCell";
import QueryState, { usableData } from "./QueryState";
import SectionHeader from "./SectionHeader";
import Spinner from "./Spinner";

interface PagedListProps<Item> {
  query: PagesQuery<Item>;
  /** Rows are recycled, so keep their state in the screen and not in the row. */
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Draws the items as the rows of one card, with this title if it is text. */
  inCard?: boolean | string;
  /** As `QueryState`'s, for a list under a header that already labels an old copy. */
  compact?: boolean;
}

/** A list that loads more as it scrolls, in every state. It goes in a `Screen` with no `scroll`. */
export default function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  inCard,
  compact,
}: PagedListProps<Item>) {
  const [pulled, setPulled] = useState(false);
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query.inputHash]);
  const items = usableData(query) ?? [];
  const title = typeof inCard === "string" ? inCard : null;

  function frameOf(index: number): string {
    if (!inCard) return "pb-3";
    const top = index === 0 ? "rounded-t-3xl border-t pt-1" : "";
    const bottom = index === items.length - 1 ? "rounded-b-3xl border-b pb-1" : "";
    return `border-x border-line bg-surface px-4 ${top} ${bottom}`;
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View className={frameOf(index)}>
          {title && index === 0 ? (
            <View className="py-3">
              <SectionHeader title={title} />
            </View>
          ) : null}
          <View className={inCard && (title || index > 0) ? "border-t border-fill" : ""}>
            {renderItem(item, index)}
          </View>
        </View>
      )}
      ListHeaderComponent={
        <View className={`gap-3 ${header ? "pb-3" : ""}`}>
          {header}
          <QueryState query={query} compact={compact}>
            {/* The stack's gap after this spacer keeps a banner off the first item. */}
            {(loaded) => (loaded.length === 0 ? empty : !header && <View />)}
          </QueryState>
        </View>
      }
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : <View className="h-5" />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
      // New items arrive at the top, where they should be seen and not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      tabIndex={0}
    />
  );
}
