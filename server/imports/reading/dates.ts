import { addDays, calendarDay, seoulDay } from "@store-stamp/contract/time/seoul";

import { BadCell } from "../problems";
import { excelDayZero } from "./sheet";

export type DayOrder = "dayFirst" | "monthFirst";

const never =
  /^(?:|-|없음|해당 ?없음|무기한|무제한|영구|never|none|null|n\/?a|no expiry|unlimited)$/i;
const zonedMoment = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(?:Z|[+-]\d\d:?\d\d)$/;
const timeOfDay = /[T ,] ?(?:오[전후] ?)?\d{1,2}:\d\d.*$/;
const decoration =
  /\(?[월화수목금토일]요일\)?|\([월화수목금토일]\)|까지|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/gi;
const yearFirst =
  /^(\d{4}) ?[-/.년 ] ?(\d{1,2}) ?[-/.월 ] ?(\d{1,2}) ?[.일]?$|^(\d{4})(\d\d)(\d\d)$/;
const shortKoreanYear = /^(?=\d\d ?년)/;
const yearLast = /^(\d{1,2}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?(\d{4}|\d\d)\.?$/;
const monthNames = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const dayThenName =
  /^(?<day>\d{1,2})(?:st|nd|rd|th|\.)?[- ]?(?<name>[a-z]{3})[a-z]*[-., ]*(?<year>\d{4}|\d\d)$/;
const nameThenDay =
  /^(?<name>[a-z]{3})[a-z]*[-. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?[-, ]+(?<year>\d{4})$/;
/** Days since Excel's day zero, which is what a date shows in a cell formatted as a number. */
const excelSerial = /^([3-7]\d{4})(?:\.\d+)?$/;
/** Other services write "never" as 9999-12-31. */
const lastYear = 2999;

function withoutTime(cell: string): string {
  return cell
    .replace(timeOfDay, "")
    .replace(decoration, "")
    .replace(/^[ ,]+|[ ,]+$/g, "");
}

function toDay(...parts: (string | number | undefined)[]): string | null {
  const [year = 0, month = 0, date = 0] = parts.map(Number);
  const day = [year, month, date].map((part) => String(part).padStart(2, "0")).join("-");
  // dayjs rolls 31 February over into March.
  if (calendarDay(day).format("YYYY-MM-DD") !== day) throw new BadCell("date_unreadable");
  return year > lastYear ? null : day;
}

function orderShownBy(text: string): DayOrder | null {
  const [, first, second, year] = yearLast.exec(text) ?? [];
  if (year?.length !== 4) return null;
  if (Number(first) > 12) return "dayFirst";
  return Number(second) > 12 ? "monthFirst" : null;
}

/** A column that holds 31/03/2031 settles its 03/04/2031, unless it also holds 03/31/2031. */
export function orderOfColumn(cells: string[]): DayOrder | null {
  const shown = new Set(cells.flatMap((cell) => orderShownBy(withoutTime(cell)) ?? []));
  return shown.size === 1 ? ([...shown][0] ?? null) : null;
}

/** The last day that a cell gives, or null for never. */
export function readLastDay(
  cell: string,
  columnOrder: DayOrder | null,
  dayZero = excelDayZero,
): string | null {
  if (never.test(cell)) return null;
  if (zonedMoment.test(cell) && Date.parse(cell))
    return toDay(...seoulDay(Date.parse(cell)).split("-"));
  const text = withoutTime(cell).toLowerCase().replace(shortKoreanYear, "20");

  const inOrder = yearFirst.exec(text);
  if (inOrder) return toDay(...inOrder.slice(1).filter(Boolean));

  const serial = excelSerial.exec(text)?.[1];
  if (serial) return addDays(dayZero, Number(serial));

  const { day, name, year } = (dayThenName.exec(text) ?? nameThenDay.exec(text))?.groups ?? {};
  if (name) return toDay(year?.padStart(4, "20"), monthNames.indexOf(name) + 1, day);

  const [, first, second, last] = yearLast.exec(text) ?? [];
  if (!last) throw new BadCell("date_unreadable");
  const order = Number(first) === Number(second) ? "dayFirst" : (orderShownBy(text) ?? columnOrder);
  if (!order || last.length < 4) throw new BadCell("date_ambiguous");
  return order === "dayFirst" ? toDay(last, second, first) : toDay(last, first, second);
}
