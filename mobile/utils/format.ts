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

/** `450m`, `1.2km` or `325km`. */
export function formatDistance(meters: number): string {
  const roughly = Math.round(meters / 10) * 10;
  if (roughly < 1_000) return `${roughly}m`;
  const kilometers = meters / 1_000;
  return `${kilometers < 9.95 ? kilometers.toFixed(1) : groupDigits(Math.round(kilometers))}km`;
}
