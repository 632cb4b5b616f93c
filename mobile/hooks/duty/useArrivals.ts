import { getArrivals } from "@store-stamp/contract/duty/endpoints";
import { useEffect, useRef } from "react";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { chime } from "@/services/chime";
import { useOwnStoreId } from "@/store/session";

/** The parties in line and the orders that wait to be accepted. */
export function useArrivals() {
  const storeId = useOwnStoreId();
  return useApiQuery(getArrivals, storeId ? { params: { storeId } } : null, {
    poll: true,
    staleMs: 1_000,
  }).data;
}

/** Chimes for any arrival that the reply before did not hold. */
export function useArrivalChime(): void {
  const arrivals = useArrivals();
  const known = useRef<string[] | undefined>(undefined);
  useEffect(() => {
    const before = known.current;
    known.current = arrivals && [...arrivals.waitlist, ...arrivals.orders];
    if (before && known.current?.some((id) => !before.includes(id))) chime();
  }, [arrivals]);
}
