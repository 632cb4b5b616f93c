import type { DishTotal } from "@store-stamp/contract/menu/kitchenEndpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "@/components/ui/Text";
import { shownName } from "@/utils/menuNames";

interface DishTotalsProps {
  totals: DishTotal[];
}

/** How many of each dish the kitchen has yet to start. It goes in a card. */
export default function DishTotals({ totals }: DishTotalsProps) {
  const { t } = useTranslation();
  if (totals.length === 0) return <Text color="muted">{t("kitchen.noTotals")}</Text>;
  return (
    <View role="list" aria-label={t("kitchen.totals")} className="-mb-2">
      {totals.map((dish) => (
        <View
          key={dish.menuItemId}
          role="listitem"
          className="flex-row items-center gap-3 border-t border-fill py-2"
        >
          <Text className="flex-1">{shownName(dish)}</Text>
          <Text variant="section">{dish.qty}</Text>
        </View>
      ))}
    </View>
  );
}
