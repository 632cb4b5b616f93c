import { groupDigits } from "@store-stamp/contract/language";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { addDays, calendarDay, inSeoul, seoulDay } from "@store-stamp/contract/time/seoul";

import { i18n } from "@/services/i18n";

type Moment = Date | string | number;

export function formatWon(won: number): string {
  return i18n.t("common.won", { amount: groupDigits(won) });
}

export function formatPoints(points: number): string {
  return i18n.t("common.points", { amount: groupDigits(points) });
}

/** `3개` or `1,200P`. */
export function formatBalance(type: CardType, amount: number): string {
  if (type === "point") return formatPoints(amount);
  return i18n.t("common.stamps", { count: amount, amount: groupDigits(amount) });
}

/** `+2` or `−1,200`. */
export function formatChange(delta: number): string {
  return `${delta < 0 ? "−" : "+"}${groupDigits(Math.abs(delta))}`;
}

/** A date such as `2027-03-31` as `3월 31일`, with its year unless that is this year. */
export function formatDay(day: string, now: Moment = Date.now()): string {
  const date = calendarDay(day);
  const thisYear = date.year() === inSeoul(now).year();
  return date.format(i18n.t(thisYear ? "common.dayFormat" : "common.dayWithYearFormat"));
}

/** Seoul's clock, as `14:02`. */
export function formatTime(moment: Moment): string {
  return inSeoul(moment).format("HH:mm");
}

/** `오늘 14:02`, `어제 09:12` or `1월 4일 09:12`. */
export function formatMoment(moment: Moment, now: Moment = Date.now()): string {
  const [day, today, time] = [seoulDay(moment), seoulDay(now), formatTime(moment)];
  if (day === today) return i18n.t("common.today", { time });
  if (day === addDays(today, -1)) return i18n.t("common.yesterday", { time });
  return `${formatDay(day, now)} ${time}`;
}
