import { listMyOrders } from "@store-stamp/contract/orders/endpoints";
import { useTranslation } from "react-i18next";

import RowsCard from "@/components/ui/RowsCard";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useUser } from "@/store/session";

import OrderRow from "./OrderRow";

/** Home's section for the orders under way. */
export default function ActiveOrders() {
  const { t } = useTranslation();
  const input = useUser() && { query: { active: "true" } };
  const orders = useApiQuery(listMyOrders, input, { poll: true }).data?.items ?? [];
  if (orders.length === 0) return null;
  return (
    <RowsCard title={t("orders.list.active")}>
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </RowsCard>
  );
}
