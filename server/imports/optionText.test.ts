import fc from "fast-check";
import { expect, test } from "vitest";

import { readOptions, writeOptions } from "./optionText";

const brief = (cell) =>
  readOptions(cell).map(({ name, min, max, choices }) =>
    [name, min, max, ...choices.map((one) => `${one.name}=${one.priceDelta}`)].join(),
  );

test.each([
  ["사이즈 (1): 보통, 곱빼기 +1,000", ["사이즈,1,1,보통=0,곱빼기=1000"]],
  [
    "사이즈(필수): 보통,곱빼기(+1,000원)\n토핑 (0-2)：치즈+500,빼기 -500;",
    ["사이즈,1,1,보통=0,곱빼기=1000", "토핑,0,2,치즈=500,빼기=-500"],
  ],
  ["양: 1-2인분, 소(200g) +500,300g +900", ["양,0,1,1-2인분=0,소(200g)=500,300g=900"]],
  ["", []],
])("%j", (cell, groups) => expect(brief(cell)).toEqual(groups));

test.each(["곱빼기", "사이즈:", "사이즈: 라지 5,000", "사이즈: 보통 토핑: 치즈"])(
  "%j is unreadable",
  (cell) => {
    expect(() => readOptions(cell)).toThrow();
  },
);

test("any options are read back as they were written", () => {
  const word = fc
    .string({
      unit: fc.constantFrom(...'가a 100,;:[]()"+-~원\n，필수'),
      minLength: 1,
      maxLength: 8,
    })
    .filter((text) => text === text.trim());
  const names = { name: word, nameEn: fc.oneof(word, fc.constant("")) };
  const choice = fc.record({ ...names, priceDelta: fc.integer({ min: -2_000, max: 2_000 }) });
  const group = fc.record({
    ...{ ...names, min: fc.nat(3), max: fc.nat(3) },
    choices: fc.array(choice, { minLength: 1, maxLength: 3 }),
  });
  fc.assert(
    fc.property(fc.array(group, { maxLength: 3 }), (groups) => {
      expect(readOptions(writeOptions(groups))).toEqual(groups);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
