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
  /** The last paste was not what this entry takes, and changed nothing. */
  pasteRefused: boolean;
}

/** Digits kept outside React, so that a key press redraws only what shows them. */
export interface DigitEntry extends DigitTarget {
  store: StoreApi<Typed>;
  digits: () => string;
  set: (digits: string) => void;
  clear: () => void;
}

export function createDigitEntry(format: DigitFormat): DigitEntry {
  const store = createStore<Typed>(() => ({ digits: "", pasteRefused: false }));
  const digits = () => store.getState().digits;
  const set = (next: string) => store.setState({ digits: next, pasteRefused: false });
  return {
    ...{ store, digits, set },
    clear: () => set(""),
    press(key) {
      if (key === "clear") set("");
      else if (key === "erase") set(digits().slice(0, -1));
      else set(format.append(digits(), key));
    },
    paste(text) {
      const pasted = format.read(text);
      if (pasted === null) store.setState({ pasteRefused: true });
      else set(pasted);
    },
  };
}
