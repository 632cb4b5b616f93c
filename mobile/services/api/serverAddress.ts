import Constants from "expo-constants";

function readAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
  // Expo's development server passes /api on to ours.
  if (__DEV__) return configured ?? `http://${Constants.expoConfig?.hostUri}`;
  if (!configured?.startsWith("https://")) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL, starting with https://.");
  }
  return configured;
}

/** The server's origin, with no trailing slash. */
export const serverAddress = readAddress();
