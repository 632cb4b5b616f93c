import { expect, test } from "vitest";

import { perPerson, unitPrice } from "./pricing";

test("a discount never takes a price below nothing", () => {
  const choices = [{ id: "cup", name: "개인 컵", priceDelta: -300 }];
  const options = [{ name: "할인", min: 0, max: 1, choices }];
  expect(unitPrice({ price: 4_500, options }, ["cup"])).toBe(4_200);
  expect(unitPrice({ price: 100, options }, ["cup"])).toBe(0);
});

test("the shares of a party cover the bill in whole won", () => {
  expect(perPerson(58_000, 4)).toBe(14_500);
  expect(perPerson(10_000, 3)).toBe(3_334);
});
