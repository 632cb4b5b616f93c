import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import IconButton from "@/components/ui/IconButton";
import Screen, { type ScreenProps } from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import WriteTrayBar from "@/components/ui/WriteTrayBar";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { useIsWide } from "@/hooks/ui/useIsWide";
import { useDevice } from "@/store/session";

import UnlockSheet from "./UnlockSheet";

interface LockedScreenProps extends Omit<ScreenProps, "header"> {
  refusal?: string;
}

/**
 * The frame of a screen that faces customers: the store's name, and any way out by PIN. The keys fill
 * the rest, so a failure covers the name and takes no room from them.
 */
export default function LockedScreen({ children, refusal, ...screen }: LockedScreenProps) {
  const { t } = useTranslation();
  const [unlocking, setUnlocking] = useState(false);
  const hasPin = (useDevice()?.kind ?? "staff") === "staff";
  const header = (
    <View className="flex-row items-center gap-2">
      <View className="min-h-11 flex-1 justify-center">
        <Text variant={useIsWide() ? "title" : "heading"} role="heading" numberOfLines={1}>
          {useOwnStore().data?.name ?? t("common.appName")}
        </Text>
        <View className="absolute inset-x-0 top-0">
          {refusal ? <Banner tone="danger" message={refusal} /> : <WriteTrayBar />}
        </View>
      </View>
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
    <Screen wide ownTray header={header} {...screen}>
      {children}
      {unlocking && <UnlockSheet onClose={() => setUnlocking(false)} />}
    </Screen>
  );
}
