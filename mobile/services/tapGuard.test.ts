import { noteChange, noteOtherKey, takeTap } from "./tapGuard";

const here = { x: 100, y: 100 };
const pass = (ms) => jest.advanceTimersByTime(ms);

beforeEach(() => {
  jest.useFakeTimers();
  takeTap(null);
});
afterEach(() => jest.useRealTimers());

test.each([
  [120, here, false],
  [699, { x: 110, y: 112 }, false],
  [700, here, true],
  [0, { x: 100, y: 144 }, true],
])("a second tap after %i ms at %j counts: %s", (gapMs, place, counts) => {
  expect(takeTap(here)).toBe(true);
  pass(gapMs);
  expect(takeTap(place)).toBe(counts);
});

test("a digit takes every tap, but not the second half of another control's", () => {
  const digit = () => takeTap(here, { repeats: true });
  expect([digit(), digit(), takeTap(here), digit()]).toEqual([true, true, true, false]);
});

test("the wait starts again when the tapped control goes, and not when another does", () => {
  const control = {};
  takeTap(here, { control, repeats: true });
  noteChange({});
  expect(takeTap(here, { control, repeats: true })).toBe(true);
  pass(600);
  noteChange(control);
  pass(699);
  expect(takeTap(here)).toBe(false);
  pass(1);
  expect(takeTap(here)).toBe(true);
});

test("a sheet that opens long after a tap does not guard that tap's place", () => {
  takeTap(here);
  pass(3_001);
  noteChange();
  expect(takeTap(here)).toBe(true);
});

test("a repeated Enter is ignored, unless a key came between", () => {
  expect([takeTap("enter"), takeTap("enter")]).toEqual([true, false]);
  noteOtherKey();
  expect(takeTap("enter")).toBe(true);
});
