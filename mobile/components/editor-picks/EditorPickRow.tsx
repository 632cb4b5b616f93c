import type { EditorPickSummary } from "@store-stamp/contract/editor-picks/endpoints";
import type { ReactNode } from "react";
import { View } from "react-native";

import Photo from "@/components/photos/Photo";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

interface EditorPickRowProps {
  pick: EditorPickSummary;
  onPress: () => void;
  badge?: ReactNode;
}

export default function EditorPickRow({ pick, onPress, badge }: EditorPickRowProps) {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-3">
      <Photo id={pick.cover} icon="newspaper-outline" className="h-[72px] w-[72px] rounded-2xl" />
      <View className="flex-1 gap-0.5">
        {badge && <View className="items-start">{badge}</View>}
        <Text variant="strong" numberOfLines={2}>
          {pick.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {pick.excerpt.replace(/\s+/g, " ")}
        </Text>
      </View>
    </Touchable>
  );
}
