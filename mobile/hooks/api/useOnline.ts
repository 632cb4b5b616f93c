import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** False while the device has no network or the server does not answer. */
export function useOnline(): boolean {
  return useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
}
