import { getOrder } from "@store-stamp/contract/orders/endpoints";
import { useEffect } from "react";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { settleUnpaidCart, useCarts } from "@/store/carts";

function OrderWatch({ id }: { id: string }) {
  const order = useApiQuery(getOrder, { params: { id } }, { poll: true }).data;
  useEffect(() => {
    if (order) settleUnpaidCart(order);
  }, [order]);
  return null;
}

/** Follows each unpaid order from any screen, to give its cart back if the payment fails. */
export default function UnpaidCarts() {
  const unpaid = useCarts((carts) => carts.unpaid);
  return Object.keys(unpaid).map((id) => <OrderWatch key={id} id={id} />);
}
