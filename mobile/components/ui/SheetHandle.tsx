import { View } from "react-native";

export default function SheetHandle() {
  return (
    <View className="items-center rounded-t-3xl bg-surface pb-2 pt-3">
      <View className="h-1.5 w-14 rounded-full bg-outline" />
    </View>
  );
}
