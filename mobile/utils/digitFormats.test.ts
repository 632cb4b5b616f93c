import { phoneFormat, wonFormat } from "./digitFormats";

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
