import { expect, test } from "vitest";

import { displayPhone, maskPhone, maskPhonesIn, toE164 } from "./phone";

test.each([
  "010-0000-5678",
  "010 0000 5678",
  "01000005678",
  "010ㅡ0000ㅡ5678",
  "+82 10-0000-5678",
  "+82 010-0000-5678",
  "+82 (0)10 0000 5678",
  "821000005678",
  " 010.0000.5678\n",
  "０１０－００００－５６７８",
  "\u202d010\u20110000\u20115678\u202c",
])("%j is +821000005678", (spelling) => {
  expect(toE164(spelling)).toBe("+821000005678");
  expect(maskPhonesIn(`${spelling}로 잘못 입력`)).toContain("010-****-5678");
});

test.each([
  "",
  "010-000-5678",
  "010-0000-56789",
  "011-0000-5678",
  "02-000-1002",
  "+1 010 0000 5678",
  "1000005678",
  "010-0000-567a",
])("%j is no mobile number", (spelling) => {
  expect(toE164(spelling)).toBeNull();
});

test.each(["010\u2060-0000-5678", "010\u3164 0000\ufe0f5678\u034f"])(
  "%j is that number too",
  (spelling) => {
    expect(toE164(spelling)).toBe("+821000005678");
  },
);

test("only whole numbers are masked, with nothing around them lost", () => {
  expect(maskPhonesIn("+82 10-0000-5678, 1+01000001111/01000002222 901000003333")).toBe(
    "010-****-5678, 1+010-****-1111/010-****-2222 901000003333",
  );
});

test("staff see the last four digits only", () => {
  expect([displayPhone("+821000005678"), maskPhone("+821000005678"), maskPhone(null)]).toEqual([
    "010-0000-5678",
    "010-****-5678",
    "010-****-****",
  ]);
});
