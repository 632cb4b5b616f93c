import type { ReactNode } from "react";
import { View } from "react-native";

interface PadSurfaceProps {
  compact: boolean;
  children: ReactNode;
}

/** The card around a `DigitPad`: it grows, and is tighter on a phone than other cards are. */
export default function PadSurface({ compact, children }: PadSurfaceProps) {
  return (
    <View
      className={`grow rounded-3xl border border-line bg-surface ${compact ? "gap-2 p-3" : "gap-4 p-6"}`}
    >
      {children}
    </View>
  );
}
