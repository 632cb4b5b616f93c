import { z } from "zod";

import { day } from "../http/fields";
import { problem } from "../http/inputProblems";
import { addDays, after, dayMs, hourMs, seoulDay, seoulMoment } from "../time/seoul";

export const weekdays = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"] as const;
export type Weekday = (typeof weekdays)[number];

const timeProblem = problem({
  ko: "시각은 17:00처럼 적어 주세요.",
  en: "Write the time as 17:00.",
});
export const clockTime = z
  .string(timeProblem)
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, timeProblem);

const dayHoursFields = z.object({
  open: clockTime,
  close: clockTime,
  break: z.object({ start: clockTime, end: clockTime }).optional(),
});
export type DayHours = z.infer<typeof dayHoursFields>;

export interface Opening {
  /** The date on which this opening began. */
  businessDay: string;
  opensAt: Date;
  closesAt: Date;
  break?: { startsAt: Date; endsAt: Date };
}

function openingFrom(businessDay: string, today: DayHours): Opening {
  const firstAfter = (earlier: Date, time: string) => {
    const sameDay = seoulMoment(seoulDay(earlier), time);
    return sameDay > earlier ? sameDay : after(sameDay, dayMs);
  };
  const opensAt = seoulMoment(businessDay, today.open);
  const opening = { businessDay, opensAt, closesAt: firstAfter(opensAt, today.close) };
  if (!today.break) return opening;
  const startsAt = firstAfter(opensAt, today.break.start);
  return { ...opening, break: { startsAt, endsAt: firstAfter(startsAt, today.break.end) } };
}

const dayHours = dayHoursFields.refine(
  (today) => {
    if (!today.break) return true;
    const opening = openingFrom("2001-01-01", today);
    return !opening.break || opening.break.endsAt < opening.closesAt;
  },
  {
    when: ({ issues }) => issues.length === 0,
    error: problem({
      ko: "브레이크 타임은 영업시간 안에 있어야 해요.",
      en: "A break must lie within the opening hours.",
    }),
  },
);

/** A missing day is closed. A close at or before the open is on the next day. */
export const hours = z.partialRecord(z.enum(weekdays), dayHours);
export type Hours = z.infer<typeof hours>;

export const datesOff = z.array(day).max(366);

export interface Schedule {
  hours: Hours;
  datesOff: string[];
}

export function weekdayOf(date: string): Weekday {
  return weekdays[(new Date(date).getUTCDay() + 6) % 7] as Weekday;
}

function openingOn(schedule: Schedule, date: string): Opening | null {
  const today = schedule.hours[weekdayOf(date)];
  return today && !schedule.datesOff.includes(date) ? openingFrom(date, today) : null;
}

/** The opening that `now` falls in, its break included. */
export function currentOpening(schedule: Schedule, now: Date): Opening | null {
  const today = seoulDay(now);
  const openingNow = (date: string) => {
    const opening = openingOn(schedule, date);
    return opening && opening.opensAt <= now && now < opening.closesAt ? opening : null;
  };
  return openingNow(today) ?? openingNow(addDays(today, -1));
}

export type OpenState = "open" | "break" | "closed";

export function openStateAt(schedule: Schedule, now: Date): OpenState {
  const opening = currentOpening(schedule, now);
  if (!opening) return "closed";
  const pause = opening.break;
  return pause && pause.startsAt <= now && now < pause.endsAt ? "break" : "open";
}

/** Clearing up and cashing up belong to the day that has just closed. */
const afterClosingMs = 3 * hourMs;

/** The date on which the opening began, until three hours after it. Otherwise the calendar's. */
export function businessDayAt(schedule: Schedule, now: Date): string {
  const opening = currentOpening(schedule, now);
  if (opening) return opening.businessDay;
  const today = seoulDay(now);
  const closedLately = (date: string) => {
    const closesAt = openingOn(schedule, date)?.closesAt;
    return closesAt && closesAt <= now && now < after(closesAt, afterClosingMs);
  };
  return [today, addDays(today, -1), addDays(today, -2)].find(closedLately) ?? today;
}
