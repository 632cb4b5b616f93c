import fc from "fast-check";
import { expect, test } from "vitest";

import { ruleInput } from "./rule";
import { pointsFor } from "./terms";

test("every rate with two decimals is accepted, and points are the exact floor", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10_000_000 }),
      fc.integer({ min: 1, max: 10_000 }),
      (won, hundredths) => {
        const typed = Number((hundredths / 100).toFixed(2));
        const { pointRatePct } = ruleInput.parse({ type: "point", pointRatePct: typed });
        expect(BigInt(pointsFor(won, pointRatePct))).toBe(
          (BigInt(won) * BigInt(hundredths)) / 10_000n,
        );
      },
    ),
    { seed: 1, numRuns: 5_000 },
  );
});

test.each([0, 0.001, 2.345, 100.01, -1, "5"])("a rate of %j is refused", (pointRatePct) => {
  expect(ruleInput.safeParse({ type: "point", pointRatePct }).error.issues[0].message).toMatch(
    /two decimals/,
  );
});

test.each([1, 101, 2.5])("a goal of %j stamps is refused", (stampsForReward) => {
  const { error } = ruleInput.safeParse({ type: "stamp", rewardText: "커피", stampsForReward });
  expect(error.issues[0].message).toMatch(/from 2 to 100/);
});
