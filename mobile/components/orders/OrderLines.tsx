import { lineKey } from "@store-stamp/contract/menu/pricing";
import type { OrderLine } from "@store-stamp/contract/orders/order";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Text from "@/components/ui/Text";
import { formatWon } from "@/utils/format";
import { shownName, shownOptions } from "@/utils/menuNames";

interface OrderLinesProps {
  items: OrderLine[];
  note: string;
  total: number;
}

export default function OrderLines({ items, note, total }: OrderLinesProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      {items.map((line) => (
        <View key={lineKey(line)} className="flex-row flex-wrap justify-end gap-x-4">
          <View className="shrink grow basis-40">
            <Text variant="strong">{`${shownName(line)}\u00a0×\u00a0${line.qty}`}</Text>
            {line.optionNames.length > 0 && (
              <Text variant="caption">{shownOptions(line).join(" · ")}</Text>
            )}
          </View>
          <Text>{formatWon(line.price * line.qty)}</Text>
        </View>
      ))}
      <Banner tone="warn" message={note && t("cart.noteIs", { note })} />
      <View className="flex-row items-center gap-4 border-t border-fill pt-2.5">
        <Text color="muted" className="flex-1">
          {t("orders.total")}
        </Text>
        <Text variant="section">{formatWon(total)}</Text>
      </View>
    </View>
  );
}
