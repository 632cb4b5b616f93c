import { ActivityIndicator, View } from "react-native";

import { colors } from "@/constants/colors";

import Icon, { type IconName } from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const variants = {
  primary: { box: "bg-brand", color: "surface" },
  dark: { box: "bg-ink", color: "surface" },
  destructive: { box: "bg-danger", color: "surface" },
  secondary: { box: "border border-outline bg-surface", color: "ink" },
  danger: { box: "border border-outline bg-surface", color: "danger" },
  soft: { box: "bg-brand-soft", color: "brand" },
  ghost: { box: "", color: "brand" },
} as const;

const disabledLook = { box: "bg-line", color: "muted" } as const;

const sizes = {
  large: { box: "min-h-14 px-5 py-3", text: "large", icon: 22 },
  medium: { box: "px-4 py-2", text: "strong", icon: 20 },
  small: { box: "px-3 py-2", text: "label", icon: 16 },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  /** Puts the label at the left, and this with an arrow at the right. */
  total?: string;
  loading?: boolean;
  disabled?: boolean;
  /** Takes every tap, as "add one more" does. */
  repeats?: boolean;
  /** For a label that needs its row to make sense, such as "Undo". */
  "aria-label"?: string;
  className?: string;
}

export default function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  total,
  loading = false,
  disabled = false,
  className = "",
  ...rest
}: ButtonProps) {
  const look = disabled ? disabledLook : variants[variant];
  const box = variant === "ghost" ? "" : look.box;
  const scale = sizes[size];
  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      meaning={label}
      className={`flex-row items-center justify-center gap-2 rounded-2xl ${box} ${scale.box} ${className}`}
      {...rest}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[look.color]} />}
      {!loading && icon && <Icon name={icon} size={scale.icon} color={look.color} />}
      <Text
        variant={scale.text}
        color={look.color}
        className={total ? "flex-1" : "shrink text-center"}
      >
        {label}
      </Text>
      {total ? (
        <View className="flex-row items-center gap-2">
          <Text variant={scale.text} color={look.color}>
            {total}
          </Text>
          <Icon name="arrow-forward" size={scale.icon} color={look.color} />
        </View>
      ) : null}
    </Touchable>
  );
}
