import { View } from "react-native";

import type { IconName } from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target with one label. */
export default function ToggleRow({ value, onChange, disabled, ...row }: ToggleRowProps) {
  const track = `${value ? "items-end bg-brand-bright" : "bg-faint"} ${disabled ? "opacity-40" : "opacity-100"}`;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row
        {...row}
        trailing={
          <View className={`w-12 rounded-full p-0.5 ${track}`}>
            <View className="h-6 w-6 rounded-full bg-surface" />
          </View>
        }
      />
    </Touchable>
  );
}
