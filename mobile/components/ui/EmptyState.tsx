import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/tones";

import type { IconName } from "./Icon";
import IconDisc from "./IconDisc";
import Text from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The button for what to do next. */
  children?: ReactNode;
}

/** For an empty list, a failure or a success. */
export default function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-4 px-4 py-10">
      <IconDisc icon={icon} tone={tone} large />
      <View className="max-w-full gap-1">
        <Text variant="section" role="heading" aria-level={2} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="w-full max-w-xs gap-2 pt-1">{children}</View> : null}
    </View>
  );
}
