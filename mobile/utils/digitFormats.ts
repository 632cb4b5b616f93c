import { pinLength } from "@store-stamp/contract/auth/lockedTablet";
import { earnAmount, maxPurchaseWon } from "@store-stamp/contract/loyalty/rule";
import { toE164 } from "@store-stamp/contract/phone";
import { plainText } from "@store-stamp/contract/typedText";

import { parseTypedNumber } from "./typedNumber";

export interface DigitFormat {
  /** The digits after one more key. Null for a key that does not fit. */
  append: (digits: string, key: string) => string | null;
  /** The digits in a pasted text, or null. Never a part of it, which would be another number. */
  read: (text: string) => string | null;
}

export const phonePrefix = "010";
export const phoneDigitCount = 8;

/** The E.164 number, once all eight digits are there. */
export function wholePhone(digits: string): string | null {
  return toE164(phonePrefix + digits);
}

/** The eight digits after 010. */
export const phoneFormat: DigitFormat = {
  append(digits, key) {
    const longer = digits + key;
    if (longer.length <= phoneDigitCount) return longer;
    // Many type the 010 from habit. A ninth digit shows that they did.
    return digits.startsWith(phonePrefix) ? longer.slice(phonePrefix.length) : null;
  },
  read(text) {
    if (/^\d{4}$/.test(plainText(text))) return plainText(text);
    return (toE164(text) ?? wholePhone(text))?.slice(-phoneDigitCount) ?? null;
  },
};

export const wonFormat: DigitFormat = {
  append(digits, key) {
    const won = Number(digits + key);
    if (won > maxPurchaseWon) return null;
    return won > 0 ? String(won) : "";
  },
  read(text) {
    const won = parseTypedNumber(plainText(text).replace(/^₩|원$/g, ""));
    return earnAmount.point.safeParse(won).success ? String(won) : null;
  },
};

export const pinFormat: DigitFormat = {
  append: (digits, key) => (digits + key).slice(0, pinLength),
  read: () => null,
};
