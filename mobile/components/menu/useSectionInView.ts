import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { createStore } from "zustand";

import type { BoardRow } from "./boardRows";

/** This near the top or the end counts as there. */
const slack = 24;
const mostJumps = 4;

/** Ties the category tabs to the list: they follow its scroll, and a tap jumps. */
export function useSectionInView(rows: BoardRow[]) {
  const list = useRef<FlashListRef<BoardRow>>(null);
  // Outside React, so that passing a heading redraws only the tabs.
  const [inView] = useState(() => createStore(() => 0));
  const tapped = useRef<{ section: number; isJumping: boolean }>(null);
  const headings = useMemo(
    () => rows.flatMap(({ type }, index) => (type === "heading" ? index : [])),
    [rows],
  );

  function toTop() {
    inView.setState(0);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  async function jumpTo(target: number) {
    const tap = { section: target, isJumping: true };
    tapped.current = tap;
    inView.setState(target);
    // A jump goes by estimated heights, and measuring the rows that it reveals moves the heading.
    const index = headings[target] ?? 0;
    for (let jump = 0; jump < mostJumps && tapped.current === tap; jump += 1) {
      const aimedAt = list.current?.getLayout(index)?.y;
      await list.current?.scrollToIndex({ index });
      if (jump > 0 && list.current?.getLayout(index)?.y === aimedAt) break;
    }
    tap.isJumping = false;
  }

  const onScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const tap = tapped.current;
      if (tap?.isJumping) return;
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const top = contentOffset.y + slack;
      const placeOf = (index = 0) => list.current?.getLayout(index)?.y ?? 0;
      // Rows can settle after a jump, so a tapped section stands while its heading is near the top.
      const drift = tap ? Math.abs(placeOf(headings[tap.section]) - contentOffset.y) : Infinity;
      if (drift < layoutMeasurement.height / 3) return;
      // The last sections cannot reach the top, so at the end the tapped one, or the last, stands.
      const atEnd = contentOffset.y > 0 && top + layoutMeasurement.height > contentSize.height;
      if (!atEnd) tapped.current = null;
      const passed = headings.filter((index) => placeOf(index) <= top);
      const last = tapped.current?.section ?? headings.length - 1;
      inView.setState(Math.max(passed.length - 1, atEnd ? last : 0));
    },
    [headings, inView],
  );

  return { list, inView, jumpTo, toTop, onScroll };
}
