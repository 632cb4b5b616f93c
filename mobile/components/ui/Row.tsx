import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/tones";

import Icon, { type IconName } from "./Icon";
import IconDisc from "./IconDisc";
import Text from "./Text";
import Touchable from "./Touchable";

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: a photo or a number. */
  leading?: ReactNode;
  /** A badge or a figure. A button belongs here only on a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

const layout = "flex-row items-center gap-3 py-3";

export default function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  disabled,
}: RowProps) {
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      {/* What trails drops below the words rather than squeezing them. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <View className="shrink grow basis-28">
          <Text variant="strong" color={tone === "danger" ? "danger" : "ink"}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Touchable meaning={title} onPress={onPress} disabled={disabled} className={layout}>
      {content}
      <Icon name="chevron-forward" size={18} color={disabled ? "outline" : "faint"} />
    </Touchable>
  );
}
