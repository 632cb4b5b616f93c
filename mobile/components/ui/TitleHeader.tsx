import type { ReactNode } from "react";
import { View } from "react-native";

import Text from "./Text";

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The large title of a tab. */
export default function TitleHeader({ title, subtitle, action }: TitleHeaderProps) {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {action}
    </View>
  );
}
