import type { Order } from "@store-stamp/contract/orders/order";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { formatMoment, formatWon } from "@/utils/format";

import { phaseOf, spellItems, toneOf } from "./orderText";

interface OrderRowProps {
  order: Order;
}

export default function OrderRow({ order }: OrderRowProps) {
  const { t } = useTranslation();
  const when = formatMoment(order.createdAt, order.serverTime);
  return (
    <Touchable
      onPress={() => router.push(`/orders/${order.id}`)}
      className="flex-row items-center gap-3 py-3"
    >
      <View className="flex-1 items-start gap-1">
        <Badge label={t(`orders.states.${phaseOf(order)}`)} tone={toneOf(order)} />
        <Text variant="strong">{`${order.storeName} · ${t("orders.number", { orderNo: order.orderNo })}`}</Text>
        <Text variant="caption">{`${spellItems(order.items)} · ${formatWon(order.total)} · ${when}`}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="faint" />
    </Touchable>
  );
}
