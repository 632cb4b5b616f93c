import { z } from "zod";

import { problem } from "../http/inputProblems";
import { defineRefusals } from "../http/refusal";

/** Crockford's base 32, which leaves out the letters that handwriting confuses with digits. */
export const recoveryKeyAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
/** 100 bits, so guesses need no limit, and nobody can lock an owner out by guessing. */
export const recoveryKeyLength = 20;

const malformed = problem({
  ko: `복구 키는 영문과 숫자 ${recoveryKeyLength}자예요.`,
  en: `A recovery key is ${recoveryKeyLength} letters and digits.`,
});

/** As it is copied from paper: in any case, with any dashes and spaces. */
export const recoveryKey = z
  .string(malformed)
  .max(100, malformed)
  .transform((typed) =>
    typed
      .normalize("NFKC")
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, "")
      .replace(/O/g, "0")
      .replace(/[IL]/g, "1"),
  )
  .pipe(z.string().length(recoveryKeyLength, malformed));

export const recoveryRefusals = defineRefusals({
  wrong_recovery_key: {
    status: 400,
    ko: "복구 키가 맞지 않아요. 가장 최근에 만든 키인지 확인해 주세요.",
    en: "That recovery key does not work. Check that it is the one you made last.",
  },
});
