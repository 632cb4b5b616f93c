import { recordScan } from "@store-stamp/contract/stores/directoryEndpoints";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { enqueue } from "@/services/writes/queue";
import { useSession } from "@/store/session";

let unsentStoreId: string | null = null;

function sendScan(): void {
  if (!unsentStoreId || !useSession.getState().user) return;
  const params = { storeId: unsentStoreId };
  unsentStoreId = null;
  // Nothing on screen depends on it, and a visit to the store has the same effect.
  enqueue(recordScan, { params }, { shownBy: "nobody", evenOffline: true });
}

// Whoever scans as a guest usually signs in next.
useSession.subscribe(sendScan);

/**
 * Tells the server when a store's screen was opened by its QR code. Pass the id of the loaded store:
 * on a cold start the router cannot change the address during the first render.
 */
export function useStoreScan(storeId: string | undefined): void {
  const { from } = useLocalSearchParams<{ from?: string }>();
  useEffect(() => {
    if (from !== "qr" || !storeId) return;
    unsentStoreId = storeId;
    sendScan();
    // Reloading the page next week, or sharing its address, is no scan.
    router.setParams({ from: undefined });
  }, [from, storeId]);
}
