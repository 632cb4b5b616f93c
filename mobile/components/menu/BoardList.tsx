import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import type { Article } from "@store-stamp/contract/menu/content";
import type { MenuItem } from "@store-stamp/contract/menu/item";
import { countOf, lineKey, pickLine, priceLine, withQty } from "@store-stamp/contract/menu/pricing";
import { memo, type Ref, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type ScrollViewProps } from "react-native";

import ListCell from "@/components/ui/ListCell";
import SectionHeader from "@/components/ui/SectionHeader";
import type { Cart } from "@/hooks/menu/useCart";
import { announce } from "@/utils/announce";
import { shownName } from "@/utils/menuNames";

import ArticleRow from "./ArticleRow";
import ArticleSheet from "./ArticleSheet";
import BatchingScrollView, { batchDrawDistance } from "./BatchingScrollView";
import type { BoardRow } from "./boardRows";
import CardSlice from "./CardSlice";
import ItemRow from "./ItemRow";
import ItemSheet from "./ItemSheet";
import SaveArticleButton from "./SaveArticleButton";

/** FlashList would fill the first screen two rows at a time, with a layout after each. */
const firstDraw = { initialDrawBatchSize: 12 };
/** As on phones. In a browser it would draw twice as far ahead before it took a tap. */
const firstDrawDistance = 250;

const keyOf = (row: BoardRow) => row.key;
function typeOf(row: BoardRow): string {
  if (row.type === "heading") return row.type;
  if ("kind" in row.entry) return "article";
  return row.entry.photo ? "pictured" : "compact";
}
const fromTheTop = { disabled: true };

interface BoardListProps {
  cart: Cart;
  items: MenuItem[];
  rows: BoardRow[];
  listRef: Ref<FlashListRef<BoardRow>>;
  onScroll: ScrollViewProps["onScroll"];
}

/** The menu's rows, and the sheets that they open. */
function BoardList({ cart, items, rows, listRef, onScroll }: BoardListProps) {
  const { t } = useTranslation();
  const [openItemId, setOpenItemId] = useState<string>();
  const [article, setArticle] = useState<Article>();
  const openItem = items.find(({ id }) => id === openItemId);

  const add = useCallback(
    (item: MenuItem) => {
      if (item.options.length > 0) return setOpenItemId(item.id);
      const line = priceLine(pickLine(item, { qty: item.minQty, options: [] }), item);
      const isPicked = cart.items.some((one) => lineKey(one) === lineKey(line));
      if (cart.change({ kind: "add", line: isPicked ? withQty(line, 1) : line })) {
        announce(t("menu.added", { name: shownName(item) }));
      }
    },
    [cart, t],
  );

  const renderRow = useCallback<ListRenderItem<BoardRow>>(
    ({ item: row }) => {
      function contentOf() {
        if (row.type === "heading") return <SectionHeader title={row.title} />;
        const { entry } = row;
        if ("kind" in entry) {
          return (
            <ArticleRow
              article={entry}
              label={t(`menu.kinds.${entry.kind}`)}
              onOpen={() => setArticle(entry)}
              action={<SaveArticleButton cart={cart} article={entry} />}
            />
          );
        }
        return (
          <ItemRow
            item={entry}
            count={countOf(cart.items.filter(({ menuItemId }) => menuItemId === entry.id))}
            onOpen={setOpenItemId}
            onAdd={cart.editable ? add : undefined}
          />
        );
      }
      return <CardSlice row={row}>{contentOf()}</CardSlice>;
    },
    [cart, add, t],
  );

  // A batch is drawn ahead only once the list has moved, so that the menu opens with few rows.
  const [hasMoved, setMoved] = useState(false);
  const onMove: typeof onScroll = (event) => {
    setMoved(true);
    onScroll?.(event);
  };
  const inBatches = {
    renderScrollComponent: BatchingScrollView,
    drawDistance: hasMoved ? batchDrawDistance : firstDrawDistance,
    overrideProps: { ...firstDraw, onMove },
  };

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        data={rows}
        overrideProps={firstDraw}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        {...(Platform.OS === "web" ? inBatches : { onScroll })}
        maintainVisibleContentPosition={fromTheTop}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        tabIndex={0}
      />
      {openItem && (
        <ItemSheet cart={cart} item={openItem} onClose={() => setOpenItemId(undefined)} />
      )}
      {article && (
        <ArticleSheet
          storeId={cart.storeId}
          cart={cart}
          article={article}
          onClose={() => setArticle(undefined)}
        />
      )}
    </>
  );
}

export default memo(BoardList);
