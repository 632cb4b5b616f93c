import type { Language } from "@store-stamp/contract/language";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { secureStorage } from "@/services/secureStorage";

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
}

// No secret, but this storage reads at once, so the first frame is in the right language.
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null }), {
    name: "preferences",
    storage: createJSONStorage(() => secureStorage),
  }),
);
