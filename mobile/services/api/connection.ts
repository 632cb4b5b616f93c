import NetInfo from "@react-native-community/netinfo";
import { checkHealth } from "@store-stamp/contract/http/health";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState, Platform } from "react-native";

import { serverAddress } from "./serverAddress";

const probeEveryMs = 2_000;

// Online means that our server answers, which it may do on a network with no internet.
NetInfo.configure({
  reachabilityUrl: `${serverAddress}/api${checkHealth.path}`,
  reachabilityMethod: "GET",
  reachabilityTest: async (response) => response.ok,
  reachabilityShortTimeout: probeEveryMs,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

let watchingForNetwork: ReturnType<typeof setInterval> | undefined;

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isInternetReachable !== null) setOnline(isInternetReachable);
    // With no network NetInfo stops probing, and waits for an event that some browsers never send.
    clearInterval(watchingForNetwork);
    if (isConnected === false) watchingForNetwork = setInterval(NetInfo.refresh, probeEveryMs);
  }),
);

// In Chrome, NetInfo listens only for a change of the connection's kind.
if (Platform.OS === "web") addEventListener("offline", () => void NetInfo.refresh());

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
