import { View } from "react-native";

import Text from "@/components/ui/Text";

interface FiguresProps {
  figures: { label: string; value: string }[];
}

/** A few labelled figures side by side. Only one of several words gives way, by wrapping. */
export default function Figures({ figures }: FiguresProps) {
  return (
    <View className="flex-row">
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={`grow items-center px-1.5 ${value.includes(" ") ? "shrink" : ""} ${index > 0 ? "border-l border-line" : ""}`}
        >
          <Text variant="caption" className="text-center">
            {label}
          </Text>
          <Text variant="section" className="text-center">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
