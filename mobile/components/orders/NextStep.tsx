import type { Order } from "@store-stamp/contract/orders/order";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { placeOf } from "@/components/cart/cartPlaces";
import Button from "@/components/ui/Button";
import { useCarts } from "@/store/carts";

interface NextStepProps {
  order: Order;
}

/** For an unpaid order: on to the gateway's page, or back to the cart that it has given back. */
export default function NextStep({ order }: NextStepProps) {
  const { t } = useTranslation();
  const { storeId, waitId, payUrl, paidAt, cancelReason } = order;
  const hasDraft = useCarts((carts) => Boolean(carts.drafts[storeId]?.items.length));
  if (payUrl) {
    return (
      <Button label={t("orders.status.openWindow")} onPress={() => void Linking.openURL(payUrl)} />
    );
  }
  if (paidAt || !cancelReason || !(waitId || hasDraft)) return null;
  const cart = placeOf({ storeId, waitId: waitId ?? undefined }, "cart");
  return <Button label={t("orders.status.backToCart")} onPress={() => router.dismissTo(cart)} />;
}
