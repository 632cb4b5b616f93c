import { View } from "react-native";

import Icon, { type IconName } from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

interface PillProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A lone pill is a filter chip that turns on and off. */
  role?: "checkbox" | "radio" | "tab";
  /** For a label that needs its row to make sense. */
  "aria-label"?: string;
  icon?: IconName;
  /** A number on its corner, which moves nothing as it comes and goes. Say it in the label too. */
  count?: number;
  className?: string;
}

export default function Pill({
  label,
  selected,
  role = "checkbox",
  icon,
  count,
  className = "px-4",
  ...rest
}: PillProps) {
  const color = selected ? "surface" : "ink";
  return (
    <Touchable
      role={role}
      {...(role === "tab" ? { "aria-selected": selected } : { "aria-checked": selected })}
      {...rest}
      className={`flex-row items-center justify-center gap-1.5 rounded-full border ${selected ? "border-ink bg-ink" : "border-line bg-surface"} ${className}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} className="max-w-60">
        {label}
      </Text>
      {count ? (
        <View className="absolute -right-1 top-0 min-w-5 items-center rounded-full bg-danger px-1">
          <Text variant="tag" color="surface" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}
