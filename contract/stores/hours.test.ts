import { expect, test } from "vitest";

import { seoulMoment } from "../time/seoul";
import { businessDayAt, hours, openStateAt } from "./hours";

const lateFriday = { hours: { fri: { open: "18:00", close: "02:00" } }, datesOff: ["2027-01-09"] };
const allDay = { hours: { fri: { open: "05:00", close: "05:00" } }, datesOff: [] };
const withBreak = {
  hours: { fri: { open: "11:00", close: "03:00", break: { start: "23:30", end: "00:30" } } },
  datesOff: [],
};
const fridayOff = { ...lateFriday, datesOff: ["2027-01-08"] };

// 2027-01-08 is a Friday.
test.each([
  [lateFriday, "2027-01-08 17:59", "closed", "2027-01-08"],
  [lateFriday, "2027-01-08 18:00", "open", "2027-01-08"],
  [lateFriday, "2027-01-09 01:00", "open", "2027-01-08"],
  [lateFriday, "2027-01-09 02:00", "closed", "2027-01-08"],
  [lateFriday, "2027-01-09 04:59", "closed", "2027-01-08"],
  [lateFriday, "2027-01-09 05:00", "closed", "2027-01-09"],
  [allDay, "2027-01-09 04:59", "open", "2027-01-08"],
  [allDay, "2027-01-09 05:00", "closed", "2027-01-08"],
  [withBreak, "2027-01-09 00:29", "break", "2027-01-08"],
  [withBreak, "2027-01-09 00:30", "open", "2027-01-08"],
  [fridayOff, "2027-01-09 01:00", "closed", "2027-01-09"],
])("%#: %j at %s is %s, on the business day %s", (schedule, time, state, businessDay) => {
  const now = seoulMoment(...time.split(" "));
  expect([openStateAt(schedule, now), businessDayAt(schedule, now)]).toEqual([state, businessDay]);
});

test.each([
  [{ open: "9:00", close: "18:00" }, /17:00/],
  [{ open: "09:00", close: "25:00" }, /17:00/],
  [
    { open: "09:00", close: "18:00", break: { start: "17:00", end: "19:00" } },
    /within the opening hours/,
  ],
  [
    { open: "09:00", close: "18:00", break: { start: "08:00", end: "10:00" } },
    /within the opening hours/,
  ],
])("%j is refused", (mon, reason) => {
  expect(hours.safeParse({ mon }).error.issues[0].message).toMatch(reason);
});
