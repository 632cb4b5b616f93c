import { View } from "react-native";

import Text from "@/components/ui/Text";

interface SummaryProps {
  lines: [label: string, value: string][];
}

export default function Summary({ lines }: SummaryProps) {
  return (
    <View className="gap-2 rounded-2xl bg-ground p-4">
      {lines.map(([label, value]) => (
        <View key={label} className="flex-row gap-4">
          <Text color="muted">{label}</Text>
          <Text selectable variant="strong" className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
