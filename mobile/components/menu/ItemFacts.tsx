import type { MenuItem } from "@store-stamp/contract/menu/item";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Photo from "@/components/photos/Photo";
import Text from "@/components/ui/Text";
import { formatWon } from "@/utils/format";
import { secondName, shownName } from "@/utils/menuNames";

interface ItemFactsProps {
  item: MenuItem;
  small?: boolean;
}

/** An item's photo, names and price, for a row. With no photo it is as short as its text. */
export default function ItemFacts({ item, small }: ItemFactsProps) {
  const { t } = useTranslation();
  const minimum = item.minQty > 1 && t("menu.minQty", { count: item.minQty });
  const details = [secondName(item), item.description, minimum].filter(Boolean).join(" · ");
  const color = item.soldOut ? "faint" : "ink";
  const price = (
    <Text variant={item.photo ? "strong" : "body"} color={color}>
      {formatWon(item.price)}
    </Text>
  );
  return (
    <>
      {item.photo && (
        <Photo
          id={item.photo}
          className={`my-1 rounded-2xl ${small ? "h-16 w-16" : "h-[84px] w-[84px]"} ${item.soldOut ? "opacity-50" : "opacity-100"}`}
        />
      )}
      <View className="flex-1">
        <Text variant="strong" color={color} numberOfLines={4}>
          {shownName(item)}
        </Text>
        {details ? (
          <Text variant="caption" numberOfLines={small ? 1 : 2}>
            {details}
          </Text>
        ) : null}
        {item.photo && price}
      </View>
      {!item.photo && price}
    </>
  );
}
