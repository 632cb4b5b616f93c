import Constants from "expo-constants";

function readAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
  // `npm run dev` serves the API at the app's own address.
  if (__DEV__) return configured ?? `http://${Constants.expoConfig?.hostUri}`;
  if (!configured?.startsWith("https://")) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL, starting with https://.");
  }
  return configured;
}

/** The server's origin, with no trailing slash. */
export const serverAddress = readAddress();
