import { View } from "react-native";

import CardMark from "@/components/cards/CardMark";
import type { CardStyle } from "@/components/cards/cardStyle";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

interface SwatchSelectorProps<Value> {
  label: string;
  options: { value: Value; label: string; look: CardStyle }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Each choice drawn as the stamp that it would make. */
export default function SwatchSelector<Value>({
  label,
  options,
  value,
  onChange,
}: SwatchSelectorProps<Value>) {
  return (
    <Card title={label}>
      <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <View key={option.label} className="w-1/4 p-1">
              <Touchable
                role="radio"
                aria-checked={selected}
                onPress={() => onChange(option.value)}
                className={`grow items-center gap-1 rounded-2xl border-2 py-2 ${selected ? "border-ink" : "border-surface"}`}
              >
                <CardMark look={option.look} />
                <Text variant="tag" className="text-center">
                  {option.label}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
