import { type NewOrder, placeOrder } from "@store-stamp/contract/orders/endpoints";
import { useEffect } from "react";

import { endpointName } from "@/services/api/client";
import { acknowledgeWrites } from "@/services/writes/queue";
import { useWrites } from "@/services/writes/write";
import { clearDraft } from "@/store/carts";

/** Empties the cart of an order that went through unseen, so that it is not paid for again. */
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
    const { storeId, waitId } = unseen.input.body as NewOrder;
    if (!waitId) clearDraft(storeId);
    acknowledgeWrites();
  }, [unseen]);
}
