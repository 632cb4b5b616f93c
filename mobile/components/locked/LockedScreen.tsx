import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/ui/IconButton";
import Screen, { type ScreenProps } from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { useIsWide } from "@/hooks/ui/useIsWide";
import { useDevice } from "@/store/session";

import UnlockSheet from "./UnlockSheet";

/** The frame of a screen that faces customers: the store's name, and any way out by PIN. */
export default function LockedScreen({ children, ...screen }: Omit<ScreenProps, "header">) {
  const { t } = useTranslation();
  const [unlocking, setUnlocking] = useState(false);
  const hasPin = (useDevice()?.kind ?? "staff") === "staff";
  const header = (
    <View className="flex-row items-center gap-2">
      <Text
        variant={useIsWide() ? "title" : "heading"}
        role="heading"
        numberOfLines={1}
        className="flex-1"
      >
        {useOwnStore().data?.name ?? t("common.appName")}
      </Text>
      {hasPin && (
        <IconButton
          icon="lock-closed-outline"
          label={t("locked.unlock")}
          onPress={() => setUnlocking(true)}
        />
      )}
    </View>
  );
  return (
    <Screen wide header={header} {...screen}>
      {children}
      {unlocking && <UnlockSheet onClose={() => setUnlocking(false)} />}
    </Screen>
  );
}
