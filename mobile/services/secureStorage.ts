import * as SecureStore from "expo-secure-store";
import type { StateStorage } from "zustand/middleware";

// An iPhone's backup would otherwise carry the sign-in to another device.
const onThisDevice = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain or keystore. It reads synchronously, so no screen waits to learn who is here. */
export const secureStorage: StateStorage = {
  getItem: (name) => SecureStore.getItem(name),
  setItem: (name, value) => SecureStore.setItem(name, value, onThisDevice),
  removeItem: (name) => SecureStore.deleteItemAsync(name),
};

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function onChangedElsewhere(_name: string, _listener: () => void): void {}
