import { effectsOnCards, ruleExample } from "./ruleChange";

const stamps = { type: "stamp", stampsForReward: 10, rewardText: "커피" };
const points = { type: "point", pointRatePct: 5, minRedeemPoints: 1000, pointExpiryDays: 365 };

test("the example is computed as the ledger would", () => {
  expect(ruleExample(points)[0]).toBe("12,345원을 결제하면 617P 적립");
});

test.each([
  [stamps, {}, []],
  [stamps, { stampsForReward: 12 }, [/지금 기준\(10개\) 그대로.*12개가 필요/]],
  [stamps, { stampsForReward: 8 }, [/바로 적용.*8개 이상/]],
  [stamps, { rewardText: "차" }, [/원래 혜택/]],
  [stamps, { stampsForReward: 8, rewardText: "차" }, [/바로 적용/, /바로 새 내용/]],
  [stamps, points, [/스탬프 카드에는 더 적립되지 않고/]],
  [points, { pointRatePct: 3, pointExpiryDays: 0 }, [/다음 적립부터/, /날짜는 그대로/]],
  [points, { minRedeemPoints: 0 }, [/모든 카드에 바로/]],
  [points, stamps, [/포인트 카드에는 더 적립되지 않고/]],
])("from %j, the change %j is explained", (rule, change, sentences) => {
  expect(effectsOnCards(rule, { ...rule, ...change })).toEqual(
    sentences.map((sentence) => expect.stringMatching(sentence)),
  );
});
