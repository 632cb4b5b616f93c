import { listMyOrders } from "@store-stamp/contract/orders/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import { useApiPages } from "@/hooks/api/useApiPages";

import OrderRow from "./OrderRow";

export default function OrderList() {
  const { t } = useTranslation();
  return (
    <PagedList
      inCard
      query={useApiPages(listMyOrders, { query: {} })}
      renderItem={(order) => <OrderRow order={order} />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t("orders.list.empty")}
          message={t("orders.list.emptyHelp")}
        >
          <Button label={t("orders.list.findStores")} onPress={() => router.dismissTo("/stores")} />
        </EmptyState>
      }
    />
  );
}
