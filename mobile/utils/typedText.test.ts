import { formatDay, formatMoment } from "./format";
import { pathWithinApp } from "./pathWithinApp";
import { parseTypedNumber } from "./typedNumber";
import { spellTypedPhone } from "./typedPhone";

test.each([
  ["12,000", 12_000],
  [" 12 000 ", 12_000],
  ["１２０００", 12_000],
  ["2.3", 2.3],
  ["-5", -5],
  ["2,5", NaN],
  ["1e3", NaN],
  ["12abc", NaN],
  ["-", NaN],
])("the typed number %j is %d", (text, value) => expect(parseTypedNumber(text)).toBe(value));

test.each([
  ["0100", "010-0"],
  ["010-0000-", "010-0000"],
  ["01000005", "010-0000-5"],
  ["+82 10-0000-5678", "010-0000-5678"],
  ["010-0000-56789", "010-0000-56789"],
])("the typed phone number %j shows as %j", (text, shown) =>
  expect(spellTypedPhone(text)).toBe(shown),
);

test.each(
  ["//example.com", "/\\example.com", "https://example.com", "", ["/a", "/b"]].map((path) => [
    path,
  ]),
)("sign-in does not lead on to %j", (path) => expect(pathWithinApp(path)).toBe("/"));

test("moments are told by Seoul's calendar", () => {
  const now = "2027-01-01T15:30:00Z";
  expect(formatMoment("2027-01-01T15:00:00Z", now)).toBe("오늘 00:00");
  expect(formatMoment("2027-01-01T14:59:00Z", now)).toBe("어제 23:59");
  expect(formatMoment("2026-12-31T14:00:00Z", now)).toBe("2026년 12월 31일 23:00");
  expect(formatDay("2027-03-31", now)).toBe("3월 31일");
});
