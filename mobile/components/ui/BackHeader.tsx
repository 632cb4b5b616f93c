import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { goBack } from "@/utils/goBack";

import IconButton from "./IconButton";
import Text from "./Text";

interface BackHeaderProps {
  title?: string;
  action?: ReactNode;
  /** Where Back leads when the screen was opened by its address. Home by default. */
  fallback?: Href;
  /** Replaces going back, to ask about unsaved changes or to step back within the screen. */
  onBack?: () => void;
}

export default function BackHeader({ title, action, fallback, onBack }: BackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="arrow-back"
        label={t("common.back")}
        onPress={onBack ?? (() => goBack(fallback))}
      />
      <View className="flex-1">
        {title ? (
          <Text variant="section" role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
