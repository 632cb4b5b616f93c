import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

interface TabSceneProps {
  children: ReactNode;
}

/** The tab bar covers the bottom inset, and a tab that is out of view takes no keyboard focus. */
export default function TabScene({ children }: TabSceneProps) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <View className={`flex-1 ${useIsFocused() ? "" : "web:invisible"}`}>{children}</View>
    </SafeAreaInsetsContext>
  );
}
