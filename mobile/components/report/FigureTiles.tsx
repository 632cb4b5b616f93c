import { View } from "react-native";

import Text from "@/components/ui/Text";

interface FigureTilesProps {
  tiles: [label: string, value: string][];
}

export default function FigureTiles({ tiles }: FigureTilesProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(([label, value]) => (
        <View key={label} accessible className="grow basis-2/5 rounded-2xl bg-ground px-3.5 py-2.5">
          <Text variant="caption">{label}</Text>
          <Text variant="large">{value}</Text>
        </View>
      ))}
    </View>
  );
}
