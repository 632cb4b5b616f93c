import type { Article } from "@store-stamp/contract/menu/content";
import type { ReactNode } from "react";
import { View } from "react-native";

import Photo from "@/components/photos/Photo";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

interface ArticleRowProps {
  article: Omit<Article, "kind">;
  /** Above the title: its kind or its date. */
  label: string;
  onOpen: () => void;
  action?: ReactNode;
}

export default function ArticleRow({ article, label, onOpen, action }: ArticleRowProps) {
  return (
    <View className="flex-row items-center gap-2">
      <Touchable onPress={onOpen} className="flex-1 flex-row items-center gap-3 py-3.5">
        <Photo
          id={article.photo}
          icon="newspaper-outline"
          className="h-[84px] w-[84px] rounded-2xl"
        />
        <View className="flex-1">
          <Text variant="tag" color="brand">
            {label}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {article.title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {article.body}
          </Text>
        </View>
      </Touchable>
      {action}
    </View>
  );
}
