import type { ReactNode } from "react";
import { View } from "react-native";

import type { BoardRow } from "./boardRows";

interface CardSliceProps {
  row: BoardRow<unknown>;
  children: ReactNode;
}

/** One row's part of its section's card, so that a long list can recycle rows and look like cards. */
export default function CardSlice({ row, children }: CardSliceProps) {
  // Contained, so that a browser repaints only the row that changed.
  const sides = "border-x border-line bg-surface px-4 web:[contain:content]";
  if (row.type === "heading") {
    return <View className={`rounded-t-3xl border-t pb-3 pt-4 ${sides}`}>{children}</View>;
  }
  return (
    <View className={row.isLast ? `mb-3 rounded-b-3xl border-b pb-1 ${sides}` : sides}>
      <View className="border-t border-fill">{children}</View>
    </View>
  );
}
