import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import type { BoardRow } from "./boardRows";

/** Less of a scroll than this is the list settling, not the customer moving on. */
const slack = 24;

/** Ties the category tabs to the list: they follow its scroll, and a tap jumps. */
export function useSectionInView(rows: BoardRow[]) {
  const list = useRef<FlashListRef<BoardRow>>(null);
  const [section, setSection] = useState(0);
  // A section near the end cannot reach the top, so a tapped tab holds until the list is moved.
  const heldAt = useRef<number | "jumping">(null);
  const tapped = useRef(0);
  const offset = useRef(0);

  function toTop() {
    setSection(0);
    heldAt.current = null;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  async function jumpTo(target: number) {
    setSection(target);
    tapped.current = target;
    heldAt.current = "jumping";
    const index = rows.findIndex((row) => row.section === target);
    // The first jump goes by estimated heights, and has the rows there measured for the second.
    for (let jump = 0; jump < 2; jump += 1) {
      if (tapped.current === target) await list.current?.scrollToIndex({ index });
    }
    if (tapped.current === target) heldAt.current = offset.current;
  }

  const onScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      offset.current = contentOffset.y;
      const held = heldAt.current;
      if (held === "jumping" || (held !== null && Math.abs(contentOffset.y - held) < slack)) return;
      heldAt.current = null;
      const left = contentSize.height - layoutMeasurement.height - contentOffset.y;
      const atEnd = contentOffset.y > slack && left < slack;
      setSection(rows.at(atEnd ? -1 : (list.current?.getFirstVisibleIndex() ?? 0))?.section ?? 0);
    },
    [rows],
  );

  return { list, section, jumpTo, toTop, onScroll };
}
