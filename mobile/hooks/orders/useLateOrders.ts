import { placeOrder } from "@store-stamp/contract/orders/endpoints";
import { useEffect } from "react";

import { endpointName } from "@/services/api/client";
import { acknowledgeWrites } from "@/services/writes/queue";
import { useWrites } from "@/services/writes/write";
import { setDraftAside } from "@/store/carts";

/** Sets aside the cart of an order that went through unseen, so that it is not paid for again. */
export function useLateOrders(): void {
  const unseen = useWrites(({ writes }) =>
    writes.find(
      ({ endpoint, state, shownBy, settledLateAt }) =>
        endpointName(endpoint) === endpointName(placeOrder) &&
        state === "settled" &&
        shownBy === "tray" &&
        settledLateAt !== 0,
    ),
  );
  useEffect(() => {
    if (!unseen) return;
    const order = placeOrder.reply.safeParse(unseen.reply).data;
    if (order) setDraftAside(order);
    acknowledgeWrites();
  }, [unseen]);
}
