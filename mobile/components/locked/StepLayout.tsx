import type { ReactNode } from "react";
import { View } from "react-native";

import PadSurface from "@/components/pad/PadSurface";
import Card from "@/components/ui/Card";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";

interface StepLayoutProps {
  /** What the step is about: beside the keys, or above them. */
  about: ReactNode;
  /** Saves the room that a card around `about` takes. */
  bare?: boolean;
  children: ReactNode;
}

export default function StepLayout({ about, bare, children }: StepLayoutProps) {
  const layout = useCounterLayout();
  const isBeside = layout === "sideways";
  return (
    <View className={`grow gap-3 ${isBeside ? "flex-row" : ""}`}>
      {bare ? (
        <View className="gap-1">{about}</View>
      ) : (
        <Card className={isBeside ? "flex-1 justify-center px-8" : ""}>{about}</Card>
      )}
      <View className={isBeside ? "w-[57%]" : "grow"}>
        <PadSurface compact={layout === "phone"}>{children}</PadSurface>
      </View>
    </View>
  );
}
