import { z } from "zod";

import { type Bilingual, groupDigits } from "../language";
import { tidyText } from "../typedText";
import { problem } from "./inputProblems";

export const id = z.uuid().toLowerCase();

/** The id of a row that is numbered in order, such as a ledger entry. Text on the wire. */
export const serialId = z
  .union([z.string(), z.number()])
  .transform(String)
  .pipe(z.string().regex(/^[1-9]\d{0,14}$/));

/** A moment in a reply. Handlers give a Date or the database's text; clients get ISO 8601. */
export const instant = z
  .union([z.date(), z.string()])
  .transform((moment) => new Date(moment).toISOString())
  .pipe(z.string().meta({ format: "date-time" }));

/** A date in Korea, as `2027-01-31`. The range keeps it within what the database can store. */
export const day = z.iso
  .date(problem({ ko: "날짜는 2027-01-31처럼 적어 주세요.", en: "Write the date as 2027-01-31." }))
  .regex(
    /^2/,
    problem({ ko: "연도는 2000~2999년이어야 해요.", en: "The year must be from 2000 to 2999." }),
  );

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\p{Surrogate}]/u;

/** Text that a person typed: tidied, bounded, and named in its error. */
export function text(label: Bilingual, maxLength: number, minLength = 1) {
  const range = problem({
    ko: `${label.ko}: ${minLength > 0 ? `${minLength}~${groupDigits(maxLength)}자로` : `${groupDigits(maxLength)}자 이내로`} 적어 주세요.`,
    en: `${label.en} must be ${minLength > 0 ? `${minLength} to` : "at most"} ${groupDigits(maxLength)} characters.`,
  });
  return z
    .string(range)
    .overwrite(tidyText)
    .min(minLength, range)
    .max(maxLength, range)
    .refine(
      (value) => !unstorable.test(value),
      problem({
        ko: `${label.ko}: 저장할 수 없는 문자가 들어 있어요.`,
        en: `${label.en} holds a character that cannot be stored.`,
      }),
    );
}

/** A whole number in a range, named in its error. */
export function wholeNumber(label: Bilingual, least: number, most: number) {
  const range = problem({
    ko: `${label.ko}: ${groupDigits(least)}~${groupDigits(most)} 사이의 정수여야 해요.`,
    en: `${label.en} must be a whole number from ${groupDigits(least)} to ${groupDigits(most)}.`,
  });
  return z.int(range).min(least, range).max(most, range);
}

export const idParams = z.object({ id });
export const storeParams = z.object({ storeId: id });

export const maxPageSize = 100;

export const pageSize = z.coerce
  .number<number | string>()
  .pipe(wholeNumber({ ko: "limit", en: "limit" }, 1, maxPageSize))
  .default(30);

/** The query of a list whose `nextCursor` has this form. */
export function pageQuery<Cursor extends z.ZodType>(cursor: Cursor) {
  return z.object({ cursor: cursor.optional(), limit: pageSize });
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const flag = z.stringbool().default(false);
