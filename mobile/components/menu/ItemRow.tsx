import type { MenuItem } from "@store-stamp/contract/menu/item";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { shownName } from "@/utils/menuNames";

import ItemFacts from "./ItemFacts";

interface ItemRowProps {
  item: MenuItem;
  /** How many are in the cart. */
  count: number;
  onOpen: (itemId: string) => void;
  /** Left out once the cart can no longer change. */
  onAdd?: (item: MenuItem) => void;
}

function ItemRow({ item, count, onOpen, onAdd }: ItemRowProps) {
  const { t } = useTranslation();
  const name = shownName(item);
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <Touchable
        onPress={() => onOpen(item.id)}
        className="flex-1 flex-row items-center gap-3 py-2.5"
      >
        <ItemFacts item={item} />
        {item.soldOut && <Badge tone="neutral" label={t("menu.soldOut")} />}
      </Touchable>
      {onAdd && !item.soldOut && (
        <Touchable
          repeats
          aria-label={count > 0 ? t("menu.addAnother", { name, count }) : t("menu.add", { name })}
          onPress={() => onAdd(item)}
          className={`items-center justify-center rounded-full ${count > 0 ? "bg-brand" : "bg-brand-soft"}`}
        >
          {count > 0 ? (
            <Text variant="strong" color="surface">
              {count}
            </Text>
          ) : (
            <Icon name="add" size={24} color="brand" />
          )}
        </Touchable>
      )}
    </View>
  );
}

export default memo(ItemRow);
