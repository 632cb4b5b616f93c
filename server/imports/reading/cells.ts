import { explainInput } from "@store-stamp/contract/http/inputProblems";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { toE164 } from "@store-stamp/contract/phone";
import { tidyText } from "@store-stamp/contract/typedText";
import type { z } from "zod";

import { BadCell } from "../problems";

const longestCell = 100;
/** Most cells of a long list, and they need nothing done. */
const plainFigures = /^[\d-]{0,20}$/;

/** A cell without its spacing, and without the `="…"` or `'` that keep Excel from changing it. */
export function tidy(cell: string): string {
  if (plainFigures.test(cell)) return cell;
  return tidyText(cell.trim().slice(0, longestCell))
    .normalize("NFKC")
    .replace(/\p{Surrogate}/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replace(/^=?"(.*)"$|^'/, "$1")
    .trim();
}

const failedFormula = /^#(?:N\/A|REF!|NAME\?|VALUE!|DIV\/0!|NULL!|NUM!)$/;

/** Words without the `'` that an export puts before what would run as a formula. */
export function asTyped(cell: string): string {
  if (failedFormula.test(cell)) throw new BadCell("formula_failed");
  return cell.replace(/^'(?=[=+\-@＝＋－＠])/, "").replace(/\r\n?/g, "\n");
}

export function asName(cell: string): string {
  return asTyped(cell).replace(/\s*\p{Cc}+\s*/gu, " ");
}

/** Holds a value to the rules of the form that it would otherwise be typed into. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const { success, data } = schema.safeParse(value);
  if (!success) throw new BadCell("not_accepted", explainInput(schema, value));
  return data;
}

const scientific = /^(\d)(?:[.,](\d+))?e\+?(\d{1,2})$/i;

/** Writes `1.2E+01` as `12`. One that is short of digits gives null: Excel has dropped them. */
function inFull(text: string): string | null {
  const [, first, rest = "", exponent] = scientific.exec(text) ?? [];
  if (!first) return text;
  const places = Number(exponent);
  if (rest.length < places) return null;
  return `${first}${rest.slice(0, places)}.${rest.slice(places)}`.replace(/\.0*$/, "");
}

/** Excel takes a number for a quantity: it drops the first 0 and may add commas or decimals. */
export function phoneIn(text: string): string | null {
  const digits = (inFull(text) ?? "").replace(/[.,]0{1,2}$/, "").replace(/[,']/g, "");
  return toE164(digits) ?? toE164(`0${digits}`);
}

export function readPhone(text: string): string {
  const phone = phoneIn(text);
  if (phone) return phone;
  if (!text) throw new BadCell("phone_missing");
  throw new BadCell(inFull(text) === null ? "rounded_by_excel" : "phone_not_mobile");
}

const units: Record<CardType, RegExp> = {
  point: /^(?:[₩\\]|krw) ?| ?(?:p|pts?|points?|포인트|점|원|won|krw|₩)$/gi,
  stamp: / ?(?:개|회|장|stamps?|스탬프|도장)$/gi,
};
export const otherType = { point: "stamp", stamp: "point" } as const;

/** `12.000` is left out: a point before three digits may mean twelve or twelve thousand. */
const wholeNumber = /^\+?(\d+|\d{1,3}(?:[, '’]\d{3})+|\d{1,3}(?:\.\d{3}){2,})(?:[.,]0{1,2})?$/;

function wholeNumberIn(text: string): number | null {
  // Excel's accounting format writes zero as a dash.
  if (text === "-") return 0;
  const digits = wholeNumber.exec(text)?.[1];
  return digits ? Number(digits.replace(/\D/g, "")) : null;
}

/** Whole won. Null for anything else, and for the `4.0` by which a café means 4,000. */
export function priceIn(cell: string): number | null {
  if (/^(?:무료|free)$/i.test(cell)) return 0;
  const figure = inFull(cell.replace(/^(?:[₩\\]|krw) ?| ?(?:원|won|krw|₩)$/gi, ""));
  const price = figure && figure !== "-" ? wholeNumberIn(figure) : null;
  return price && price < leastPrice && figure === cell ? null : price;
}

/** Less than this, with no unit, is a row's number, a quantity or a price in thousands. */
export const leastPrice = 100;

const mostVisits = 99_999;

export function readCount(cell: string): number {
  const count = cell ? wholeNumberIn(cell.replace(/ ?(?:회|번|건|visits?|times?)$/i, "")) : 0;
  if (count === null || count > mostVisits) throw new BadCell("visits_unreadable");
  return count;
}

export function readAmount(cell: string, type: CardType): number {
  if (!cell) throw new BadCell("balance_missing");
  const text = inFull(cell.replace(units[type], ""));
  if (text === null) throw new BadCell("rounded_by_excel");
  const amount = wholeNumberIn(text);
  if (amount !== null) return amount;

  if (/^[-−–△▲(].*\d|\d-$/.test(text)) throw new BadCell("balance_negative");
  if (/^[\d, ]*[.,]\d+$/.test(text)) throw new BadCell("balance_fraction");
  const inOtherUnit = wholeNumber.test(text.replace(units[otherType[type]], ""));
  throw new BadCell(inOtherUnit ? "balance_other_unit" : "balance_unreadable");
}
