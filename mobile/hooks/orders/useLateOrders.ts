import { type NewOrder, placeOrder } from "@store-stamp/contract/orders/endpoints";
import { useEffect } from "react";

import { useUnsettledWrites } from "@/hooks/api/useUnsettledWrites";
import { acknowledgeWrite } from "@/services/api/durableWrites";
import { clearDraft } from "@/store/carts";

/** Empties the cart of an order that went through unseen, so that it is not paid for again. */
export function useLateOrders(): void {
  const late = useUnsettledWrites(placeOrder).find(({ settledAt }) => settledAt);
  useEffect(() => {
    if (!late) return;
    const { storeId, waitId } = late.input.body as NewOrder;
    if (!waitId) clearDraft(storeId);
    acknowledgeWrite(late.key);
  }, [late]);
}
