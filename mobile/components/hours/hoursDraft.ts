import { datesOff, type DayHours, type Hours, hours } from "@store-stamp/contract/stores/hours";
import { z } from "zod";

import { completeTypedTime } from "@/utils/typedMoments";

export function completeDay({ open, close, break: pause }: DayHours): DayHours {
  return {
    open: completeTypedTime(open),
    close: completeTypedTime(close),
    ...(pause && {
      break: { start: completeTypedTime(pause.start), end: completeTypedTime(pause.end) },
    }),
  };
}

/** The hours as typed, with short times filled out, and each problem under its path (`mon.open`). */
export function checkHours(typed: Hours): { hours: Hours; problems: Map<string, string> } {
  const complete = Object.fromEntries(
    Object.entries(typed).map(([day, today]) => [day, completeDay(today)]),
  );
  const issues = hours.safeParse(complete).error?.issues ?? [];
  return {
    hours: complete,
    problems: new Map(issues.map(({ path, message }) => [path.join("."), message])),
  };
}

export const hoursForm = z.object({
  hours: z
    .custom<Hours>()
    .transform((typed) => checkHours(typed).hours)
    .pipe(hours),
  datesOff,
});
