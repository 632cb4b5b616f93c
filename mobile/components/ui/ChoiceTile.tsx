import { View } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const marks = {
  radio: { on: "radio-button-on", off: "radio-button-off" },
  checkbox: { on: "checkbox", off: "square-outline" },
} as const;

interface ChoiceTileProps {
  label: string;
  subtitle?: string;
  /** At the right, such as a price. */
  detail?: string;
  role?: keyof typeof marks;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export default function ChoiceTile({
  label,
  subtitle,
  detail,
  role = "radio",
  selected,
  ...rest
}: ChoiceTileProps) {
  // The thicker border takes its point from the padding, so that choosing moves nothing.
  const look = selected
    ? "border-2 border-brand-bright bg-brand-soft px-[13px] py-3"
    : "border border-line bg-surface px-3.5 py-[13px]";
  const color = rest.disabled ? "faint" : "ink";
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      className={`flex-row items-center gap-3 rounded-2xl ${look}`}
      {...rest}
    >
      <Icon
        name={marks[role][selected ? "on" : "off"]}
        size={24}
        color={selected ? "brand-bright" : rest.disabled ? "outline" : "faint"}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="shrink grow basis-32">
          <Text color={color}>{label}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {detail ? <Text color={color}>{detail}</Text> : null}
      </View>
    </Touchable>
  );
}
