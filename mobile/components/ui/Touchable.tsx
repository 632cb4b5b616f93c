import type { AriaAttributes, ReactNode } from "react";
import { type GestureResponderEvent, Pressable } from "react-native";

import { type TapProps, useTap } from "@/hooks/ui/useTap";
import type { Point } from "@/services/tapGuard";

export interface TouchableProps extends TapProps {
  role?: "button" | "link" | "tab" | "radio" | "checkbox" | "switch";
  disabled?: boolean;
  /** A pad's key, which two thumbs may overlap on, and which has a pressed look of its own. */
  isKey?: boolean;
  className?: string;
  children?: ReactNode;
  "aria-label"?: string;
  "aria-checked"?: boolean;
  "aria-selected"?: boolean;
  "aria-expanded"?: boolean;
  "aria-busy"?: boolean;
  "aria-current"?: AriaAttributes["aria-current"];
}

/** A screen reader's tap has no place. */
function placeOf(event?: GestureResponderEvent): Point | null {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y } : null;
}

/** The base of everything that can be tapped: a role, a 44-point target and the double-tap guard. */
export default function Touchable({
  role = "button",
  className = "",
  onPress,
  repeats,
  meaning,
  isKey,
  ...rest
}: TouchableProps) {
  const tap = useTap({ onPress, repeats, meaning: rest["aria-label"] ?? meaning });
  return (
    <Pressable
      role={role}
      onPress={(event) => tap(placeOf(event))}
      className={`min-h-11 min-w-11 ${isKey ? "" : "active:opacity-70"} ${className}`}
      {...rest}
    />
  );
}
