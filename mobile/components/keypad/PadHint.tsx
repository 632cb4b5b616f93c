import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import IconDisc from "@/components/ui/IconDisc";
import Text from "@/components/ui/Text";
import type { Tone } from "@/constants/tones";

interface PadHintProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** In a line of steady height, since a phone's keys are right below it. */
  compact: boolean;
  children?: ReactNode;
}

export default function PadHint({ icon, tone, title, message, compact, children }: PadHintProps) {
  const align = compact ? "" : "text-center";
  return (
    <View className={`items-center gap-3 ${compact ? "flex-row" : ""}`}>
      {!(compact && children) && <IconDisc icon={icon} tone={tone} large={!compact} />}
      <View className={compact ? "flex-1" : "max-w-full gap-1"}>
        <Text
          variant={compact ? "strong" : "section"}
          numberOfLines={compact ? 2 : undefined}
          className={compact ? "leading-tight" : align}
        >
          {title}
        </Text>
        {message ? (
          <Text variant="caption" numberOfLines={compact ? 1 : undefined} className={align}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
