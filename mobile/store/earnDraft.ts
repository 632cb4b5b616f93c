import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { createStore } from "zustand";

import { phoneDigitCount, phoneFormat, phonePrefix, wonFormat } from "@/utils/digitFormats";

import { createDigitEntry, type PadKey } from "./digitEntry";

interface Choices {
  /** What the pad types into. Stamps have a stepper, so there it is always the number. */
  field: "phone" | "won";
  stamps: number;
  /** The regular whom staff chose from a match of the last four digits. */
  chosenId: string | null;
}

const untouched: Choices = { field: "phone", stamps: 1, chosenId: null };

/** The earn that staff are typing. It is a `DigitTarget` that sends each key to the right field. */
export function createEarnDraft(type: CardType) {
  const phone = createDigitEntry(phoneFormat);
  const won = createDigitEntry(wonFormat);
  const store = createStore<Choices>(() => untouched);
  const afterCustomer = type === "point" ? "won" : "phone";

  function editPhone(edit: () => void) {
    const before = phone.digits();
    edit();
    const digits = phone.digits();
    // Eight digits that begin with 010 are most likely a number typed in full, with three to come.
    const isWhole = digits.length === phoneDigitCount && !digits.startsWith(phonePrefix);
    if (digits === before) return;
    store.setState({ chosenId: null, field: isWhole ? afterCustomer : "phone" });
  }

  return {
    ...{ type, phone, won, store },

    press(key: PadKey) {
      const backsOutOfAmount = key === "erase" && won.digits() === "";
      if (store.getState().field === "won" && !backsOutOfAmount) won.press(key);
      else editPhone(() => phone.press(key));
    },

    paste(text: string) {
      if (store.getState().field === "won") won.paste(text);
      else editPhone(() => phone.paste(text));
    },

    choose: (chosenId: string) => store.setState({ chosenId, field: afterCustomer }),

    /** Stamps, or won paid. */
    amount: () => (type === "stamp" ? store.getState().stamps : Number(won.digits())),

    /** Empties it for the next customer. Gives a way to put it back, unless they have begun. */
    handOff(): () => void {
      const [digits, paid, choices] = [phone.digits(), won.digits(), store.getState()];
      phone.clear();
      won.clear();
      store.setState(untouched);
      return () => {
        if (phone.digits() || won.digits()) return;
        phone.set(digits);
        won.set(paid);
        store.setState(choices);
      };
    },
  };
}

export type EarnDraft = ReturnType<typeof createEarnDraft>;
