import { useState } from "react";
import { useStore } from "zustand";

import { createDigitEntry, type DigitEntry, usableDigits } from "@/store/digitEntry";
import { type DigitFormat, phoneFormat, wholePhone } from "@/utils/digitFormats";

/** An entry that lasts as long as the component, and never redraws it. */
export function useDigitEntry(format: DigitFormat): DigitEntry {
  return useState(() => createDigitEntry(format))[0];
}

/**
 * For `<PhoneDigits entry>` and `<DigitPad entry>`. `phone` is the E.164 number once it is whole,
 * and only a change in that redraws the caller.
 */
export function usePhoneEntry(): { entry: DigitEntry; phone: string | null } {
  const entry = useDigitEntry(phoneFormat);
  return { entry, phone: useStore(entry.store, (typed) => wholePhone(usableDigits(typed))) };
}
