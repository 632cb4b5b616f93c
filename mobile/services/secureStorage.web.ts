import type { StateStorage } from "zustand/middleware";

/** Browsers have no keychain. The content security policy keeps other scripts away from this. */
export const secureStorage: StateStorage = localStorage;

/** Calls back when another tab writes the item. */
export function onChangedElsewhere(name: string, listener: () => void): void {
  window.addEventListener("storage", ({ key }) => {
    if (key === name || key === null) listener();
  });
}
