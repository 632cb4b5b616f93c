import { getCameraPermissionsAsync, getMediaLibraryPermissionsAsync } from "expo-image-picker";
import { getForegroundPermissionsAsync } from "expo-location";
import { Linking } from "react-native";

export interface Permission {
  name: "location" | "camera" | "photos";
  state: "granted" | "denied" | "undetermined";
}

/** Reads each permission's state without asking for it. */
export async function readPermissions(): Promise<Permission[]> {
  return [
    { name: "location", state: (await getForegroundPermissionsAsync()).status },
    { name: "camera", state: (await getCameraPermissionsAsync()).status },
    { name: "photos", state: (await getMediaLibraryPermissionsAsync()).status },
  ];
}

/** Null in a browser, which lets no page open its settings. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
