import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

const seoulOffsetHours = 9;
const dayFormat = "YYYY-MM-DD";

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

function wallClock(moment: Date | string | number): Date {
  return new Date(new Date(moment).getTime() + seoulOffsetHours * hourMs);
}

/**
 * Seoul's wall clock at a moment, for reading and formatting only. Korea has no daylight saving,
 * and dayjs's timezone plugin is unreliable under Hermes.
 */
export function inSeoul(moment: Date | string | number): Dayjs {
  return dayjs.utc(wallClock(moment));
}

export function seoulDay(moment: Date | string | number): string {
  return wallClock(moment).toISOString().slice(0, dayFormat.length);
}

/** A date such as `2027-01-31`, for reading and formatting. */
export function calendarDay(day: string): Dayjs {
  return dayjs.utc(day);
}

export function addDays(day: string, days: number): string {
  return seoulDay(seoulMoment(day).getTime() + days * dayMs);
}

/** The moment at which Seoul's clocks show `time` (`17:00`) on `day`. */
export function seoulMoment(day: string, time = "00:00"): Date {
  return new Date(`${day}T${time}:00+0${seoulOffsetHours}:00`);
}

export function after(moment: Date, ms: number): Date {
  return new Date(moment.getTime() + ms);
}
