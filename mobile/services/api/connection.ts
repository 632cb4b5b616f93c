import NetInfo from "@react-native-community/netinfo";
import { checkHealth } from "@store-stamp/contract/http/health";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { serverAddress } from "./serverAddress";

// Online means that our server answers, which it may do on a network with no internet.
NetInfo.configure({
  reachabilityUrl: `${serverAddress}/api${checkHealth.path}`,
  reachabilityMethod: "GET",
  reachabilityTest: async (response) => response.ok,
  reachabilityShortTimeout: 2_000,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null) setOnline(isInternetReachable);
  }),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  );
  return () => subscription.remove();
});

/** Probes at once when a call's outcome contradicts what the app believes. */
export function noteReachable(reached: boolean): void {
  if (reached !== onlineManager.isOnline()) void NetInfo.refresh();
}
