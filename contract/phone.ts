import { z } from "zod";

import { problem } from "./http/inputProblems";
import { plainText } from "./typedText";

// Spaces, dots, brackets, every kind of dash, and the invisible marks that contact apps paste.
// A Korean keyboard's ㅡ passes for a dash, and NFKC gives it another code.
const punctuation =
  /[\s.()\-\u00ad\u1173\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3161]/g;
const mobileNumber = /^(?:0|(?:\+|00)?820?)10(\d{8})$/;

/** The E.164 form of a Korean mobile number however it is spelled, or null for anything else. */
export function toE164(spelling: string): string | null {
  const subscriber = mobileNumber.exec(plainText(spelling).replace(punctuation, ""))?.[1];
  return subscriber ? `+8210${subscriber}` : null;
}

export const notAMobileNumber = {
  ko: "휴대폰 번호는 010으로 시작하는 11자리 숫자여야 해요.",
  en: "A mobile number is 010 followed by eight digits.",
};
const phoneProblem = problem(notAMobileNumber);

export const phone = z
  .string(phoneProblem)
  .max(40, phoneProblem)
  .transform(toE164)
  .pipe(z.string(phoneProblem));

export function displayPhone(e164: string): string {
  return `010-${e164.slice(5, 9)}-${e164.slice(9)}`;
}

/** What staff see of a number. An erased number shows no digits. */
export function maskPhone(e164: string | null): string {
  return `010-****-${e164?.slice(-4) ?? "****"}`;
}

const gap = `${punctuation.source}{0,3}`;
// No lookbehind: Safari before 16.4 cannot parse one.
const quotedNumber = new RegExp(
  String.raw`(^|[^\d+]|\+(?!82))((?:(?:\+|00)?82${gap}(?:0${gap})?|0)10${gap}\d{4}${gap}\d{4})(?!\d)`,
  "g",
);

/** Masks every mobile number that a typed text quotes. */
export function maskPhonesIn(text: string): string {
  return text
    .replace(/[\uff08-\uff19]/g, (wide) => wide.normalize("NFKC"))
    .replace(quotedNumber, (_, before, quote) => before + maskPhone(toE164(quote)));
}
