import { type NewOrder, placeOrder } from "@store-stamp/contract/orders/endpoints";
import type { Order, PayMethod } from "@store-stamp/contract/orders/order";
import type { Store } from "@store-stamp/contract/stores/store";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { spellItems } from "@/components/orders/orderText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import OfflineBanner from "@/components/ui/OfflineBanner";
import Summary from "@/components/ui/Summary";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import type { Cart } from "@/hooks/menu/useCart";
import { endpointName } from "@/services/api/client";
import { forgetWrite } from "@/services/writes/queue";
import { allWrites } from "@/services/writes/write";
import { setDraftAside } from "@/store/carts";
import { formatWon } from "@/utils/format";

interface PayFooterProps {
  store: Store;
  cart: Cart;
  method: PayMethod;
}

function orderFor({ id, storeId, saved, items, note, total }: Cart, method: PayMethod): NewOrder {
  return {
    ...{ storeId, method, expectedTotal: total, waitId: saved && id },
    note: saved ? undefined : note,
    items: items.map(({ menuItemId, qty, options, price }) => ({
      ...{ menuItemId, qty, options },
      seenPrice: price,
    })),
  };
}

/** A refusal that outlasted a reload would say "pay again" beside the order that was then paid. */
function forgetRefusedOrders(): void {
  for (const { key, endpoint, state } of allWrites()) {
    if (state === "refused" && endpointName(endpoint) === endpointName(placeOrder))
      forgetWrite(key);
  }
}

export default function PayFooter({ store, cart, method }: PayFooterProps) {
  const { t } = useTranslation();
  const online = useOnline();
  // The sheet shows, and sends, the cart as it was when it opened.
  const [confirming, setConfirming] = useState<Cart>();
  const awaitsAnswer = useWritesUnderWay(placeOrder).some(
    ({ input }) => input.body.storeId === store.id,
  );

  function showOrder(order: Order) {
    setConfirming(undefined);
    setDraftAside(order);
    router.replace(`/orders/${order.id}`);
  }
  const pay = useApiMutation(placeOrder, {
    onSuccess: showOrder,
    onError: () => setConfirming(undefined),
    label: t("orders.checkout.write", { store: store.name }),
  });
  const canPay = store.openState === "open" && !cart.saving && cart.flagged.length === 0;

  return (
    <>
      <Banner tone="danger" message={pay.error?.message} />
      {!awaitsAnswer && <OfflineBanner message={t("orders.checkout.offline")} />}
      <Button
        label={t("orders.checkout.pay")}
        total={formatWon(cart.total)}
        disabled={!pay.isPending && (!online || awaitsAnswer || !canPay)}
        loading={pay.isPending}
        onPress={() => {
          pay.reset();
          forgetRefusedOrders();
          setConfirming(cart);
        }}
      />
      {confirming && (
        <ConfirmSheet
          open
          title={t("orders.checkout.confirmTitle")}
          message={t("orders.checkout.cancelPolicy")}
          confirmLabel={t(`orders.checkout.${method === "vaccount" ? "getAccount" : "payAmount"}`, {
            amount: formatWon(confirming.total),
          })}
          loading={pay.isPending}
          onConfirm={() => pay.mutate({ body: orderFor(confirming, method) })}
          onClose={() => setConfirming(undefined)}
        >
          <Summary
            lines={[
              [t("orders.store"), store.name],
              [t("orders.checkout.items"), spellItems(confirming.items)],
              [t("orders.method"), t(`orders.methods.${method}`)],
              [t("orders.total"), formatWon(confirming.total)],
            ]}
          />
          <Text variant="caption">{t("orders.checkout.numberShared")}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
