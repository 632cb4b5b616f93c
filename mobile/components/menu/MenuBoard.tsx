import { listContent } from "@store-stamp/contract/menu/menuEndpoints";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import CartButton from "@/components/cart/CartButton";
import CartNotices from "@/components/cart/CartNotices";
import { placeOf } from "@/components/cart/cartPlaces";
import BackHeader from "@/components/ui/BackHeader";
import IconButton from "@/components/ui/IconButton";
import QueryState, { usableData } from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import LanguageButton from "@/components/waitlist/LanguageButton";
import PlaceBar from "@/components/waitlist/PlaceBar";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { type CartSource, useCart } from "@/hooks/menu/useCart";
import { useMenu } from "@/hooks/menu/useMenu";
import { matcherFor } from "@/utils/hangulSearch";
import { shownName } from "@/utils/menuNames";

import BoardList from "./BoardList";
import { rowsOf, type Section, sectionsOf } from "./boardRows";
import CategoryTabs from "./CategoryTabs";
import MenuSearchField from "./MenuSearchField";
import NoItems from "./NoItems";
import { useSectionInView } from "./useSectionInView";

/** With less, as above a small phone's keyboard, the pinned bars would leave no room for results. */
const leastHeightForBars = 440;

export default function MenuBoard(source: CartSource) {
  const { t } = useTranslation();
  const cartQuery = useCart(source);
  const cart = usableData(cartQuery);
  const storeId = source.storeId ?? cart?.storeId;
  const menuQuery = useMenu(storeId);
  const items = menuQuery.data?.items;
  const content = useApiQuery(listContent, storeId ? { params: { storeId } } : null).data?.items;
  /** Null while the search field is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const { height } = useWindowDimensions();
  const showsBars = typed === null || height >= leastHeightForBars;

  const sections = useMemo<Section[]>(() => {
    const matches = matcherFor(typed ?? "");
    const entries = content?.filter(({ title }) => matches(title)) ?? [];
    const toRead = entries.length > 0 ? [{ title: t("menu.content"), entries }] : [];
    const categories = sectionsOf(items ?? [], typed ?? "").map((section) => ({
      ...section,
      title: shownName({ name: section.title, nameEn: section.entries[0]?.categoryEn }),
    }));
    return items ? [...categories, ...toRead] : [];
  }, [items, content, typed, t]);
  const rows = useMemo(() => rowsOf(sections), [sections]);
  const { list, inView, jumpTo, toTop, onScroll } = useSectionInView(rows);

  function search(next: string | null) {
    setTyped(next);
    toTop();
  }

  const searchButton = (
    <IconButton
      icon={typed === null ? "search" : "close"}
      label={t(typed === null ? "menu.search" : "menu.closeSearch")}
      onPress={() => search(typed === null ? "" : null)}
    />
  );
  const header = (
    <>
      <BackHeader
        title={t("menu.title")}
        fallback={placeOf(source)}
        action={
          <View className="flex-row gap-2">
            {source.waitId && <LanguageButton />}
            {items?.length ? searchButton : null}
          </View>
        }
      />
      {source.waitId && showsBars && <PlaceBar waitId={source.waitId} />}
      {typed !== null && <MenuSearchField autoFocus value={typed} onChange={search} />}
      {typed === null && sections.length > 1 && (
        <CategoryTabs
          titles={sections.map(({ title }) => title)}
          inView={inView}
          onSelect={(index) => void jumpTo(index)}
        />
      )}
    </>
  );
  const footer = cart && showsBars && (
    <>
      <CartNotices cart={cart} />
      <CartButton source={source} cart={cart} />
    </>
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      {!cart && <QueryState query={cartQuery} />}
      {cart && !items && <QueryState query={menuQuery} />}
      {cart && items && rows.length === 0 && <NoItems searching={Boolean(typed)} />}
      {cart && items && (
        <BoardList cart={cart} items={items} rows={rows} listRef={list} onScroll={onScroll} />
      )}
    </Screen>
  );
}
