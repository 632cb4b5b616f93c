import { type ReactNode, use, useLayoutEffect } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { noteChange } from "@/services/tapGuard";

import { AboveTabBarContext } from "./aboveTabBar";
import WriteTray from "./WriteTray";

export interface ScreenProps {
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls by itself, such as a `PagedList`. */
  scroll?: boolean;
  /** Uses a tablet's whole width instead of one column. */
  wide?: boolean;
  /** For a screen that places the `WriteTray` itself, where it moves no keys. */
  ownTray?: boolean;
  children?: ReactNode;
}

/** The frame of every route. It stacks its children 12 points apart, inside the safe area. */
export default function Screen({
  header,
  footer,
  scroll = true,
  wide,
  ownTray,
  children,
}: ScreenProps) {
  useLayoutEffect(() => noteChange(), []);
  const insets = useSafeAreaInsets();
  const column = `w-full gap-3 self-center ${wide ? "max-w-7xl px-5 md:px-6" : "max-w-xl px-5"}`;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = use(AboveTabBarContext) ? 0 : insets.bottom;
  const bottomInset = footer ? 0 : bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View role="main" className="flex-1 bg-ground" style={{ paddingTop: insets.top, ...sides }}>
        <View className={`${column} z-10 pt-5 ${header ? "pb-3" : ""}`}>{header}</View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
          >
            <View className={`${column} grow pb-5`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`${column} flex-1`} style={{ paddingBottom: bottomInset }}>
            {children}
          </View>
        )}
        {/* Below the content, so that no row moves under a finger when it appears. */}
        {!ownTray && <WriteTray className={`${column} py-2`} marginBottom={bottomInset} />}
        {footer ? (
          <View className="border-t border-line bg-surface" style={{ paddingBottom: bottom }}>
            <View className={`${column} py-3.5`}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
