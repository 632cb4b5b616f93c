import type { ReactNode } from "react";
import { View } from "react-native";

import Text from "./Text";

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export default function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="section" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      {action}
    </View>
  );
}
