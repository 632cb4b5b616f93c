import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import Screen from "@/components/ui/Screen";
import type { Tone } from "@/constants/tones";

interface DeadEndProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** A whole screen that says why there is nothing here, and leads Home. */
export default function DeadEnd(props: DeadEndProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="grow justify-center">
        <EmptyState tone="warn" {...props}>
          <Button label={t("common.goHome")} onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </View>
    </Screen>
  );
}
