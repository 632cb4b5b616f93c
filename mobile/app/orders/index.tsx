import { useTranslation } from "react-i18next";

import RequireRole from "@/components/navigation/RequireRole";
import OrderList from "@/components/orders/OrderList";
import BackHeader from "@/components/ui/BackHeader";
import Screen from "@/components/ui/Screen";

export default function OrdersRoute() {
  const { t } = useTranslation();
  return (
    <RequireRole of="customer">
      <Screen scroll={false} header={<BackHeader title={t("orders.list.title")} />}>
        <OrderList />
      </Screen>
    </RequireRole>
  );
}
