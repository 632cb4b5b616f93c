import type { AriaAttributes, ReactNode } from "react";
import { Pressable } from "react-native";

export interface TouchableProps {
  onPress: () => void;
  role?: "button" | "link" | "tab" | "radio" | "checkbox" | "switch";
  disabled?: boolean;
  className?: string;
  children?: ReactNode;
  "aria-label"?: string;
  "aria-checked"?: boolean;
  "aria-selected"?: boolean;
  "aria-expanded"?: boolean;
  "aria-busy"?: boolean;
  "aria-current"?: AriaAttributes["aria-current"];
}

/** The base of everything that can be tapped: a role, a 44-point target and a pressed look. */
export default function Touchable({
  role = "button",
  className = "",
  onPress,
  ...rest
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
      {...rest}
    />
  );
}
