import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import type { BoardRow } from "./boardRows";

/** This near the top or the end counts as there. */
const slack = 24;

/** Ties the category tabs to the list: they follow its scroll, and a tap jumps. */
export function useSectionInView(rows: BoardRow[]) {
  const list = useRef<FlashListRef<BoardRow>>(null);
  const [section, setSection] = useState(0);
  const tapped = useRef<{ section: number; isJumping: boolean }>(null);
  const headings = useMemo(
    () => rows.flatMap(({ type }, index) => (type === "heading" ? index : [])),
    [rows],
  );

  function toTop() {
    setSection(0);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  async function jumpTo(target: number) {
    const tap = { section: target, isJumping: true };
    tapped.current = tap;
    setSection(target);
    // The first jump goes by estimated heights, and has the rows there measured for the second.
    for (let jump = 0; jump < 2 && tapped.current === tap; jump += 1) {
      await list.current?.scrollToIndex({ index: headings[target] ?? 0 });
    }
    tap.isJumping = false;
  }

  const onScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      if (tapped.current?.isJumping) return;
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const top = contentOffset.y + slack;
      // The last sections cannot reach the top, so at the end the tapped one, or the last, stands.
      const atEnd = contentOffset.y > 0 && top + layoutMeasurement.height > contentSize.height;
      if (!atEnd) tapped.current = null;
      const passed = headings.filter((index) => (list.current?.getLayout(index)?.y ?? 0) <= top);
      const last = tapped.current?.section ?? headings.length - 1;
      setSection(Math.max(passed.length - 1, atEnd ? last : 0));
    },
    [headings],
  );

  return { list, section, jumpTo, toTop, onScroll };
}
