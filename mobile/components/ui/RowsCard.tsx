import { Children, type ReactNode } from "react";
import { View } from "react-native";

import SectionHeader from "./SectionHeader";

interface RowsCardProps {
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export default function RowsCard({ title, action, children }: RowsCardProps) {
  return (
    <View className="rounded-3xl border border-line bg-surface px-4 py-1">
      {title ? (
        <View className="py-3">
          <SectionHeader title={title} action={action} />
        </View>
      ) : null}
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={title || index > 0 ? "border-t border-fill web:empty:hidden" : ""}>
          {row}
        </View>
      ))}
    </View>
  );
}
