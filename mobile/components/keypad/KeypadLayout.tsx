import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import type { useCounterLayout } from "@/hooks/keypad/useCounterLayout";

const tallestOnPhone = 620;

function Column({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      showsVerticalScrollIndicator={false}
      className="flex-1"
      contentContainerClassName="grow"
    >
      <View className="grow gap-3">{children}</View>
    </ScrollView>
  );
}

interface KeypadLayoutProps extends Record<
  "alerts" | "tray" | "pad" | "customer" | "amount" | "activity",
  ReactNode
> {
  layout: ReturnType<typeof useCounterLayout>;
}

/**
 * On a tablet nothing that appears ever moves the keys or the amount. On a phone they fill the
 * first screen, and the tray is in the header.
 */
export default function KeypadLayout({
  layout,
  alerts,
  tray,
  pad,
  customer,
  amount,
  activity,
}: KeypadLayoutProps) {
  const [room, setRoom] = useState(0);

  if (layout === "sideways") {
    return (
      <View className="flex-1 flex-row gap-4 pb-6">
        <View className="w-[57%]">
          <Column>{pad}</Column>
        </View>
        <Column>
          {amount}
          {alerts}
          {tray}
          {customer}
          {activity}
        </Column>
      </View>
    );
  }
  if (layout === "upright") {
    return (
      <View className="flex-1 gap-3 pb-6">
        <View className="flex-1 flex-row gap-3">
          <Column>{customer}</Column>
          <Column>
            {amount}
            {alerts}
            {tray}
            {activity}
          </Column>
        </View>
        <View className="min-h-[60%]">{pad}</View>
      </View>
    );
  }
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <Column>
        <View className="gap-2" style={{ minHeight: Math.min(room - 8, tallestOnPhone) }}>
          {alerts}
          {customer}
          {pad}
        </View>
        <View className="gap-3 pb-5">{activity}</View>
      </Column>
    </View>
  );
}
