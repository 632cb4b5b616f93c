import fc from "fast-check";
import { expect, test } from "vitest";

import { looseStamps, reachedBy, rewardsOf, wholeRewards } from "./terms";

const goal = (stamps, rewardText, heldStamps = null) => ({ stamps, rewardText, heldStamps });
const cardOf = (balance, ...goals) => ({
  ...{ type: "stamp", balance, goals },
  ...{ threshold: goals[0].stamps, smallerRewards: [] },
});

test("a dearer way to the same reward is not offered", () => {
  const card = cardOf(9, goal(8, "커피"), goal(10, "커피", 9), goal(12, "케이크", 3));
  expect(rewardsOf(card).map(({ stamps }) => stamps)).toEqual([8, 12]);
});

test("whole rewards, loose stamps and what an earn reaches agree with redeeming one at a time", () => {
  const stamps = fc.integer({ min: 2, max: 15 });
  const count = fc.integer({ min: 1, max: 60 });
  fc.assert(
    fc.property(stamps, stamps, count, count, (old, current, held, earned) => {
      const goals = [goal(old, "커피", held), goal(current, "커피")].sort(
        (a, b) => a.stamps - b.stamps,
      );
      function oneAtATime(balance, spent = 0, rewards = 0) {
        const next = spent < held ? Math.min(old, current) : current;
        return spent + next > balance
          ? { rewards, left: balance - spent }
          : oneAtATime(balance, spent + next, rewards + 1);
      }
      const card = cardOf(held + earned, ...goals);
      const { rewards, left } = oneAtATime(card.balance);
      expect([wholeRewards(card), looseStamps(card)]).toEqual([rewards, left]);
      expect(reachedBy(card, earned) !== null).toBe(rewards > oneAtATime(held).rewards);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
