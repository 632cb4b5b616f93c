import type { Store } from "@store-stamp/contract/stores/store";

import { useServerInfo } from "@/hooks/api/useServerInfo";

/** A store's switch stays on when its server loses the payment gateway. */
export function useTakesOrders(store: Pick<Store, "services"> | undefined): boolean {
  const canTakePayments = useServerInfo()?.canTakePayments;
  return Boolean(store?.services.order) && canTakePayments !== false;
}
