import { Pressable, type PressableProps } from "react-native";

import { pressOnSpace } from "@/utils/pressOnSpace";

interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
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
      {...(role !== "button" && !rest.disabled && pressOnSpace(onPress))}
      {...rest}
    />
  );
}
