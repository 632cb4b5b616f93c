import * as SecureStore from "expo-secure-store";
import { Platform, Settings } from "react-native";
import type { StateStorage } from "zustand/middleware";

// An iPhone's backup would otherwise carry the sign-in to another device.
const onThisDevice = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * iOS keeps the keychain when the app is deleted, but not the user defaults. So an item is marked
 * in both, and one with the keychain's mark alone is from an earlier install.
 */
function blankIfLeftOver(name: string): void {
  const mark = `installed.${name}`;
  if (Settings.get(mark)) return;
  // Blanked and not deleted: a deletion ends later, and could take a new value with it.
  if (SecureStore.getItem(mark)) SecureStore.setItem(name, "", onThisDevice);
  Settings.set({ [mark]: true });
  SecureStore.setItem(mark, "yes", onThisDevice);
}

/** The keychain or keystore. It reads synchronously, so no screen waits to learn who is here. */
export const secureStorage: StateStorage = {
  getItem(name) {
    if (Platform.OS === "ios") blankIfLeftOver(name);
    return SecureStore.getItem(name) || null;
  },
  setItem: (name, value) => SecureStore.setItem(name, value, onThisDevice),
  removeItem: (name) => SecureStore.deleteItemAsync(name),
};

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function onChangedElsewhere(_name: string, _listener: () => void): void {}
