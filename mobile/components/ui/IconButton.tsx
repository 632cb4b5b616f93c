import { View } from "react-native";

import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const variants = {
  outline: { box: "border border-line bg-surface", color: "ink" },
  primary: { box: "bg-brand", color: "surface" },
  destructive: { box: "bg-danger", color: "surface" },
  soft: { box: "bg-brand-soft", color: "brand" },
  ghost: { box: "", color: "muted" },
  danger: { box: "", color: "danger" },
  onDark: { box: "", color: "surface" },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  disabled?: boolean;
  /** Takes every tap, as a stepper does. */
  repeats?: boolean;
  /** A dot for something new. The label should say so too. */
  marked?: boolean;
}

export default function IconButton({
  icon,
  label,
  variant = "outline",
  marked,
  ...rest
}: IconButtonProps) {
  const { box, color } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${box}`}
      {...rest}
    >
      <Icon name={icon} size={22} color={rest.disabled ? "outline" : color} />
      {marked && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-surface bg-danger" />
      )}
    </Touchable>
  );
}
