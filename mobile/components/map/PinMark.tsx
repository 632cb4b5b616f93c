import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";

interface PinMarkProps {
  /** How many stores it stands for. */
  count: number;
  selected?: boolean;
}

export default function PinMark({ count, selected }: PinMarkProps) {
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-full border-2 border-surface ${selected ? "bg-ink" : "bg-brand"}`}
    >
      {count === 1 ? (
        <Icon name="storefront" size={16} color="surface" />
      ) : (
        <Text variant="label" color="surface" maxFontSizeMultiplier={1}>
          {count}
        </Text>
      )}
    </View>
  );
}
