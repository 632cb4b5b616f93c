import type { Order } from "@store-stamp/contract/orders/order";
import { useTranslation } from "react-i18next";

import Card from "@/components/ui/Card";
import Summary from "@/components/ui/Summary";
import { formatMoment } from "@/utils/format";

import OrderLines from "./OrderLines";

interface ReceiptCardProps {
  order: Order;
}

export default function ReceiptCard({ order }: ReceiptCardProps) {
  const { t } = useTranslation();
  const { paidAt, serverTime } = order;
  const facts: [string, string][] = [
    [t("orders.store"), order.storeName],
    [t("orders.method"), t(`orders.methods.${order.method}`)],
    [t("orders.receipt.orderedAt"), formatMoment(order.createdAt, serverTime)],
    [t("orders.receipt.paidAt"), paidAt ? formatMoment(paidAt, serverTime) : ""],
    [t("orders.receipt.ref"), order.paymentRef ?? ""],
  ];
  return (
    <Card title={t(paidAt ? "orders.receipt.title" : "orders.checkout.items")}>
      <OrderLines items={order.items} note={order.note} total={order.total} />
      <Summary lines={facts.filter(([, value]) => value !== "")} />
    </Card>
  );
}
