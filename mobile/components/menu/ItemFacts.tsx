import type { MenuItem } from "@store-stamp/contract/menu/item";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Photo from "@/components/photos/Photo";
import Text from "@/components/ui/Text";
import { formatWon } from "@/utils/format";

interface ItemFactsProps {
  item: MenuItem;
  small?: boolean;
}

/** An item's photo, name, description and price, for a row that lays them side by side. */
export default function ItemFacts({ item, small }: ItemFactsProps) {
  const { t } = useTranslation();
  const minimum = item.minQty > 1 && t("menu.minQty", { count: item.minQty });
  const details = [item.description, minimum].filter(Boolean).join(" · ");
  const color = item.soldOut ? "faint" : "ink";
  return (
    <>
      <Photo
        id={item.photo}
        icon="restaurant-outline"
        className={`rounded-2xl ${small ? "h-16 w-16" : "h-[84px] w-[84px]"} ${item.soldOut ? "opacity-50" : "opacity-100"}`}
      />
      <View className="flex-1">
        <Text variant="strong" color={color} numberOfLines={4}>
          {item.name}
        </Text>
        {details ? (
          <Text variant="caption" numberOfLines={small ? 1 : 2}>
            {details}
          </Text>
        ) : null}
        <Text variant="strong" color={color}>
          {formatWon(item.price)}
        </Text>
      </View>
    </>
  );
}
