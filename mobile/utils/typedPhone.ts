import { displayPhone, toE164 } from "@store-stamp/contract/phone";

/** Adds the dashes as a number is typed, and turns a pasted or auto-filled one into 010-…. */
export function spellTypedPhone(text: string): string {
  const whole = toE164(text);
  if (whole) return displayPhone(whole);
  const parts = /^(010)(\d{1,4})?(\d{1,4})?$/.exec(text.replace(/-/g, ""));
  return parts ? parts.slice(1).filter(Boolean).join("-") : text;
}
