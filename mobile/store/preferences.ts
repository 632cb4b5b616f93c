import type { Language } from "@store-stamp/contract/language";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { secureStorage } from "@/services/secureStorage";

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  /** Chosen by the guest who is at a shop's tablet now. It is not stored. */
  guestLanguage: Language | null;
  /** The counter tablet beside this keypad, in a store that has several. */
  counterTabletId?: string;
  /** These two are for the owner's checklist. */
  hasOpenedPoster: boolean;
  hidesFirstSteps: boolean;
}

// No secret, but this storage reads at once, so the first frame is in the right language.
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: null,
      guestLanguage: null,
      hasOpenedPoster: false,
      hidesFirstSteps: false,
    }),
    {
      name: "preferences",
      partialize: ({ guestLanguage: _unstored, ...kept }) => kept,
      storage: createJSONStorage(() => secureStorage),
    },
  ),
);
