import { groupDigits } from "@store-stamp/contract/language";
import { plainText } from "@store-stamp/contract/typedText";

// A comma must group thousands. "2,5" may mean 2.5, and must never be read as 25.
const spelling = /^-?(\d+|\d{1,3}(,\d{3})+)?(\.\d*)?$/;

/** Reads "12,000" or "2.5". Anything else is NaN, which every schema refuses. */
export function parseTypedNumber(text: string): number {
  const compact = plainText(text).replace(/\s/g, "").replace("−", "-");
  return spelling.test(compact) ? parseFloat(compact.replace(/,/g, "")) : NaN;
}

export function spellNumber(value: number | null | undefined): string {
  if (typeof value !== "number" || Number.isNaN(value)) return "";
  return Number.isInteger(value) ? groupDigits(value) : String(value);
}
