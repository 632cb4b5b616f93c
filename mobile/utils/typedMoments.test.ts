import { completeTypedDay, completeTypedTime, spellTypedTime } from "./typedMoments";

test.each([
  ["9", "09:00"],
  ["17", "17:00"],
  ["930", "09:30"],
  ["130", "01:30"],
  ["9:30", "09:30"],
  ["1730", "17:30"],
  ["17:3", "17:3"],
  ["5pm", "5pm"],
])("the time %s is read as %s", (typed, time) => {
  expect(completeTypedTime(typed)).toBe(time);
});

test("the colon appears with the fourth digit, and can be erased past", () => {
  expect(["173", "1730", "17:3", "17:"].map(spellTypedTime)).toEqual([
    "173",
    "17:30",
    "17:3",
    "17:",
  ]);
});

test.each([
  ["20270131", "2027-01-31"],
  ["2027. 1. 5.", "2027-01-05"],
  ["2027111", "2027111"],
])("the date %s is read as %s", (typed, day) => {
  expect(completeTypedDay(typed)).toBe(day);
});
