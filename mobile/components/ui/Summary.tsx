import { View } from "react-native";

import Text from "@/components/ui/Text";

export type SummaryLine = [label: string, value: string];

interface SummaryProps {
  lines: SummaryLine[];
}

export default function Summary({ lines }: SummaryProps) {
  return (
    <View className="gap-2 rounded-2xl bg-ground p-4">
      {lines.map(([label, value]) => (
        <View key={label} className="flex-row flex-wrap gap-x-4">
          <Text color="muted">{label}</Text>
          <Text selectable variant="strong" className="shrink grow text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
