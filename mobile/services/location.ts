import type { Position } from "@store-stamp/contract/stores/store";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Platform } from "react-native";

export type Whereabouts =
  | { state: "found"; position: Position }
  | { state: "unasked" | "denied" | "unavailable"; position: null };

const fixWithinMs = 15_000;
let hasBeenFound = false;

/** To about a metre. */
const rounded = (degrees: number) => Number(degrees.toFixed(5));

async function takeFix(accuracy: Accuracy, ask: boolean): Promise<Whereabouts> {
  const options = {
    accuracy,
    // A browser otherwise answers with its last fix, however old.
    maximumAge: 0,
    // Android otherwise asks to turn location on, and again each time that dialog closes.
    mayShowUserSettingsDialog: ask,
  };
  const { coords } = await new Promise<Awaited<ReturnType<typeof getCurrentPositionAsync>>>(
    (resolve, reject) => {
      const timer = setTimeout(reject, fixWithinMs);
      void getCurrentPositionAsync(options)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    },
  );
  const position = { lat: rounded(coords.latitude), lng: rounded(coords.longitude) };
  hasBeenFound = true;
  return { state: "found", position };
}

/** An Android WebView has no Permissions API. There only a fix that works shows the answer. */
async function permission(ask: boolean): Promise<string> {
  if (Platform.OS === "web" && !navigator.permissions)
    return ask || hasBeenFound ? "granted" : "undetermined";
  return (await (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync()))
    .status;
}

/** Where the device is. The system's dialogs show only with `ask`. */
export async function locate({ ask = false, precise = false } = {}): Promise<Whereabouts> {
  try {
    const status = await permission(ask);
    if (status === "granted")
      return await takeFix(precise ? Accuracy.High : Accuracy.Balanced, ask);
    return { state: status === "denied" ? "denied" : "unasked", position: null };
  } catch {
    return { state: "unavailable", position: null };
  }
}
