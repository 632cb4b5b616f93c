import { phoneFormat, wonFormat } from "@/utils/digitFormats";

import { createEarnDraft } from "./earnDraft";

function typed(type, ...keys) {
  const draft = createEarnDraft(type);
  keys.flatMap((key) => (/^\d+$/.test(key) ? [...key] : key)).forEach(draft.press);
  return draft;
}

test.each([
  [["00005678"], "00005678"],
  [["000056789"], "00005678"],
  [["01000005678"], "00005678"],
  [["00005679", "erase", "8"], "00005678"],
  [["0000", "clear", "erase", "5"], "5"],
])("the keys %j give the digits %s", (keys, digits) => {
  expect(typed("stamp", ...keys).phone.digits()).toBe(digits);
});

test.each([
  ["+82 10-0000-5678", "00005678"],
  ["010 0000 5678\n", "00005678"],
  ["0000-5678", "00005678"],
  [" 5678", "5678"],
  ["02-123-4567", null],
  ["011-0000-5678", null],
  ["010-0000-56789", null],
  ["", null],
])("the pasted number %j is read as %j", (text, digits) => {
  expect(phoneFormat.read(text)).toBe(digits);
});

test.each([
  ["12,345원", "12345"],
  ["₩12345", "12345"],
  ["12.5", null],
  ["-500", null],
  ["10,000,001", null],
])("the pasted amount %j is read as %j", (text, digits) => {
  expect(wonFormat.read(text)).toBe(digits);
});

test("a paste that is no number keeps what was typed", () => {
  const draft = typed("stamp", "000");
  draft.paste("02-123-4567");
  expect(draft.phone.store.getState()).toEqual({ digits: "000", pasteRefused: true });
});

test.each(["00005678", "01000005678"])("for points, the amount follows the number %s", (number) => {
  const draft = typed("point", number, "012");
  draft.press("000");
  expect([draft.phone.digits(), draft.amount()]).toEqual(["00005678", 12_000]);
  draft.press("000");
  expect(draft.amount()).toBe(12_000);
});

test("erasing past the amount goes back into the number", () => {
  const draft = typed("point", "00005679", "5", "erase", "erase", "8", "70");
  expect([draft.phone.digits(), draft.amount()]).toEqual(["00005678", 70]);
});

test("any change to the digits drops the chosen regular", () => {
  const draft = typed("stamp", "5678");
  draft.choose("regular");
  draft.press("erase");
  draft.press("8");
  expect(draft.store.getState().chosenId).toBeNull();
});

test("a refused earn comes back, but never over the next customer's digits", () => {
  const draft = typed("stamp", "00005678");
  draft.store.setState({ stamps: 3 });
  const putBack = draft.handOff();
  expect([draft.phone.digits(), draft.amount()]).toEqual(["", 1]);
  putBack();
  expect([draft.phone.digits(), draft.amount()]).toEqual(["00005678", 3]);

  const tooLate = draft.handOff();
  draft.press("1");
  tooLate();
  expect([draft.phone.digits(), draft.amount()]).toEqual(["1", 1]);
});
