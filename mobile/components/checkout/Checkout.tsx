import { isAvailable } from "@store-stamp/contract/menu/pricing";
import { type PayMethod, paymentMethods } from "@store-stamp/contract/orders/order";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { type Href, router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import OrderLines from "@/components/orders/OrderLines";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import QueryState, { usableData } from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import Sections from "@/components/ui/Sections";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useServerInfo } from "@/hooks/api/useServerInfo";
import { type Cart, useCart } from "@/hooks/menu/useCart";
import { useTakesOrders } from "@/hooks/orders/useTakesOrders";
import { goBack } from "@/utils/goBack";
import { shownName } from "@/utils/menuNames";

import MethodSelector from "./MethodSelector";
import PayFooter from "./PayFooter";

interface CheckoutProps {
  storeId: string;
  waitId?: string;
}

function obstacleTo(cart: Cart, takesOrders: boolean) {
  if (cart.saved?.orderId) return cart.saved.state === "ordered" ? "ordered" : "unpaid";
  if (!takesOrders) return "off";
  return cart.items.length === 0 ? "empty" : null;
}

export default function Checkout({ storeId, waitId }: CheckoutProps) {
  const { t } = useTranslation();
  const methods = useServerInfo()?.paymentMethods ?? paymentMethods;
  const [chosen, setChosen] = useState<PayMethod>();
  const method = methods.find((one) => one === chosen) ?? methods[0] ?? "card";
  const cartQuery = useCart({ storeId, waitId });
  const cart = usableData(cartQuery);
  const storeQuery = useApiQuery(
    getStore,
    { params: { storeId: cart?.storeId ?? storeId } },
    { poll: true },
  );
  const store = usableData(storeQuery);
  const takesOrders = useTakesOrders(store);
  const menuHref: Href = waitId ? `/wait/${waitId}/menu` : `/store/${storeId}/menu`;
  const header = <BackHeader title={t("orders.checkout.title")} fallback={menuHref} />;

  if (!cart || !store) {
    const isAnothersWait = waitId && cartQuery.error?.code === "not_found";
    return (
      <Screen header={header}>
        {isAnothersWait ? (
          <EmptyState icon="people-outline" title={t("orders.checkout.obstacles.notYours")} />
        ) : (
          <QueryState<unknown> query={cart ? storeQuery : cartQuery} />
        )}
      </Screen>
    );
  }

  const obstacle = obstacleTo(cart, takesOrders);
  if (obstacle) {
    const orderId = cart.saved?.orderId;
    return (
      <Screen header={header}>
        <EmptyState icon="bag-handle-outline" title={t(`orders.checkout.obstacles.${obstacle}`)}>
          <Button
            label={t(orderId ? "orders.checkout.seeOrder" : "orders.checkout.seeMenu")}
            onPress={() => router.dismissTo(orderId ? `/orders/${orderId}` : menuHref)}
          />
        </EmptyState>
      </Screen>
    );
  }

  const flagged = cart.flagged.map(shownName);
  return (
    <Screen header={header} footer={<PayFooter store={store} cart={cart} method={method} />}>
      {flagged.length > 0 && (
        <Banner
          tone="danger"
          message={t("orders.checkout.flagged", { names: flagged.join(", ") })}
          action={
            <Button
              variant="ghost"
              size="small"
              label={t("orders.checkout.review")}
              onPress={() => goBack(menuHref)}
            />
          }
        />
      )}
      {store.openState !== "open" && (
        <Banner tone="warn" icon="moon-outline" message={t("orders.checkout.closed")} />
      )}
      <Sections>
        <Card title={store.name}>
          <OrderLines items={cart.items.filter(isAvailable)} note={cart.note} total={cart.total} />
        </Card>
        <MethodSelector methods={methods} value={method} onChange={setChosen} />
      </Sections>
    </Screen>
  );
}
