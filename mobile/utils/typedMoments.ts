import { plainText } from "@store-stamp/contract/typedText";

/** Puts the colon into `1700`, since a number pad has none. */
export function spellTypedTime(text: string): string {
  const digits = plainText(text).replace(/\D/g, "");
  return digits.length === 4 ? `${digits.slice(0, 2)}:${digits.slice(2)}` : text;
}

/** `9`, `930` and `9:30` as `09:00` and `09:30`. Anything else is left for the schema to refuse. */
export function completeTypedTime(text: string): string {
  const [, hour, minute = "00"] =
    /^(\d{1,2}):?(\d\d)?$/.exec(plainText(text).replace(/^(\d)(\d\d)$/, "0$1$2")) ?? [];
  return hour ? `${hour.padStart(2, "0")}:${minute}` : text;
}

/** `20270131` and `2027.1.31` as `2027-01-31`. */
export function completeTypedDay(text: string): string {
  const trimmed = plainText(text);
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(trimmed) ??
    /^(\d{4})[-./ ]+(\d\d?)[-./ ]+(\d\d?)\.?$/.exec(trimmed);
  return parts
    ? parts
        .slice(1)
        .map((part) => part.padStart(2, "0"))
        .join("-")
    : text;
}
