import { createStore, type StoreApi } from "zustand";

import type { DigitFormat } from "@/utils/digitFormats";

export type PadKey = `${number}` | "erase" | "clear";

/** Whatever a `DigitPad` types into. */
export interface DigitTarget {
  press: (key: PadKey) => void;
  paste: (text: string) => void;
}

export interface Typed {
  digits: string;
  /** A `paste` that does not fit changes nothing. After `tooLong` the digits are not what was meant. */
  problem: "paste" | "tooLong" | null;
}

export const typed = (digits: string): Typed => ({ digits, problem: null });

export function afterKey(format: DigitFormat, { digits, problem }: Typed, key: PadKey): Typed {
  if (key === "clear") return typed("");
  if (key === "erase") return typed(problem === "tooLong" ? digits : digits.slice(0, -1));
  const longer = problem === "tooLong" ? null : format.append(digits, key);
  return longer === null ? { digits, problem: "tooLong" } : typed(longer);
}

export function afterPaste(format: DigitFormat, before: Typed, text: string): Typed {
  const pasted = format.read(text);
  return pasted === null ? { ...before, problem: before.problem ?? "paste" } : typed(pasted);
}

/** The digits to act on. */
export function usableDigits({ digits, problem }: Typed): string {
  return problem === "tooLong" ? "" : digits;
}

/** Digits kept outside React, so that a key press redraws only what shows them. */
export interface DigitEntry extends DigitTarget {
  store: StoreApi<Typed>;
  digits: () => string;
  clear: () => void;
}

export function createDigitEntry(format: DigitFormat): DigitEntry {
  const store = createStore<Typed>(() => typed(""));
  return {
    store,
    digits: () => store.getState().digits,
    clear: () => store.setState(typed("")),
    press: (key) => store.setState((before) => afterKey(format, before, key)),
    paste: (text) => store.setState((before) => afterPaste(format, before, text)),
  };
}
