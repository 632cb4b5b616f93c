import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AboveTabBarContext } from "@/components/ui/aboveTabBar";

interface TabSceneProps {
  children: ReactNode;
}

/** A tab that is out of view takes no keyboard focus. */
export default function TabScene({ children }: TabSceneProps) {
  return (
    <AboveTabBarContext value>
      <View className={`flex-1 ${useIsFocused() ? "" : "web:invisible"}`}>{children}</View>
    </AboveTabBarContext>
  );
}
