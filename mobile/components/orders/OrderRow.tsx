import type { Order } from "@store-stamp/contract/orders/order";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import Row from "@/components/ui/Row";
import { formatMoment, formatWon } from "@/utils/format";

import { phaseOf, spellItems, toneOf } from "./orderText";

interface OrderRowProps {
  order: Order;
}

export default function OrderRow({ order }: OrderRowProps) {
  const { t } = useTranslation();
  const when = formatMoment(order.createdAt, order.serverTime);
  return (
    <Row
      title={`${order.storeName} · ${t("orders.number", { orderNo: order.orderNo })}`}
      subtitle={`${spellItems(order.items)}\n${formatWon(order.total)} · ${when}`}
      trailing={<Badge label={t(`orders.states.${phaseOf(order)}`)} tone={toneOf(order)} />}
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}
