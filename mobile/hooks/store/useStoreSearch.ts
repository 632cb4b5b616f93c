import { listStores } from "@store-stamp/contract/stores/directoryEndpoints";
import type { ServiceName } from "@store-stamp/contract/stores/store";
import { useState } from "react";

import { useApiPages } from "@/hooks/api/useApiPages";
import { useSettled } from "@/hooks/form/useSettled";

import { usePosition } from "./usePosition";

export interface StoreFilters {
  region: string;
  services: ServiceName[];
}

export const noFilters: StoreFilters = { region: "", services: [] };

/** The state of Find stores. Without a position, "Near me" falls back to the whole country. */
export function useStoreSearch() {
  const device = usePosition();
  const [typed, setTyped] = useState("");
  const [wantsNear, setWantsNear] = useState(true);
  const [filters, setFilters] = useState(noFilters);
  const origin = wantsNear ? device.position : null;
  const q = useSettled(typed).trim();
  const query = { q, ...origin, region: filters.region, services: filters.services.join() };

  return {
    ...{ device, typed, setTyped, filters },
    results: useApiPages(listStores, { query }, { keepPrevious: true }),
    scope: origin ? ("near" as const) : ("nationwide" as const),
    isNarrowed: q !== "" || filters.region !== "" || filters.services.length > 0,
    setScope(scope: "near" | "nationwide") {
      setWantsNear(scope === "near");
      if (scope === "nationwide") return;
      setFilters({ ...filters, region: "" });
      if (!device.position) device.ask();
    },
    /** A region is somewhere other than here. */
    setFilters(next: StoreFilters) {
      setFilters(next);
      if (next.region) setWantsNear(false);
    },
    clear() {
      setTyped("");
      setFilters(noFilters);
    },
  };
}

export type StoreSearch = ReturnType<typeof useStoreSearch>;
