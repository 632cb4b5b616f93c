import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/constants/colors";
import { useFocusReturn } from "@/hooks/ui/useFocusReturn";
import { handOpenWritesToTray } from "@/services/writes/queue";

import IconButton from "./IconButton";
import SheetSlide, { SlideArea } from "./SheetSlide";
import TapShield from "./TapShield";
import Text from "./Text";
import WriteTray from "./WriteTray";

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Must close it: the user has already dismissed it. */
  onClose: () => void;
  /** Stays in view below the content, which scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The handle, and a strip of the screen behind that shows this is a sheet. */
const headroom = 56;

/** A longer title is a name that someone typed, and at full size would push the content out. */
const longestLargeTitle = 32;

/** An open sheet. The modal around it holds the focus and takes Escape and Android's Back. */
export default function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState<number>();
  const [openedAt] = useState(Date.now);
  useFocusReturn();
  useEffect(() => handOpenWritesToTray, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <SlideArea style={{ flex: 1 }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View
            pointerEvents="box-none"
            className="w-full max-w-xl flex-1 self-center"
            onLayout={({ nativeEvent }) =>
              setRoom(nativeEvent.layout.height - insets.top - headroom)
            }
          >
            <SheetSlide onClose={onClose}>
              <View
                className="-mt-px bg-surface"
                style={{ maxHeight: room, paddingBottom: insets.bottom }}
              >
                <View className={`flex-row items-start gap-2 pl-5 pr-3 ${subtitle ? "" : "pb-2"}`}>
                  <View className="flex-1 pt-1.5">
                    <Text
                      variant={title.length > longestLargeTitle ? "large" : "heading"}
                      role="heading"
                      aria-level={2}
                    >
                      {title}
                    </Text>
                  </View>
                  <IconButton
                    icon="close"
                    variant="ghost"
                    label={t("common.close")}
                    onPress={onClose}
                  />
                </View>
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  className="shrink grow-0"
                >
                  {subtitle ? (
                    <Text variant="caption" className="px-5 pb-2">
                      {subtitle}
                    </Text>
                  ) : null}
                  <View className="gap-3 px-5 pb-4 pt-1">{children}</View>
                </ScrollView>
                <WriteTray since={openedAt} className="px-5 pb-2" />
                {footer ? <View className="gap-2 px-5 pb-5 pt-1">{footer}</View> : null}
              </View>
            </SheetSlide>
          </View>
        </SlideArea>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
