import { changesInWords, effectsInNumbers, ruleExample } from "./ruleChange";

const stamps = { type: "stamp", stampsForReward: 10, rewardText: "커피", smallerRewards: [] };
const points = { type: "point", pointRatePct: 5, minRedeemPoints: 1000, pointExpiryDays: 365 };

test("the example is computed as the ledger would", () => {
  expect(ruleExample(points)).toBe("12,345원을 결제하면 617P 적립");
});

test.each([
  [stamps, {}, []],
  [stamps, { stampsForReward: 12 }, [/모으던 혜택은 그때 기준 그대로.*12개가 필요/]],
  [stamps, { stampsForReward: 8 }, [/8개.*바로 적용/]],
  [stamps, { rewardText: "차" }, [/원래 혜택/]],
  [stamps, { stampsForReward: 8, rewardText: "차" }, [/바로 적용/, /고를 수/]],
  [stamps, { smallerRewards: [{ stamps: 5, rewardText: "쿠키" }] }, [/중간 혜택.*바로/]],
  [stamps, points, [/다 채운 혜택은 계속/]],
  [points, { pointRatePct: 3, pointExpiryDays: 0 }, [/다음 적립부터/, /날짜는 그대로/]],
  [points, { minRedeemPoints: 0 }, [/모든 카드에 바로/]],
  [points, stamps, [/1P까지/]],
])("from %j, the change %j is explained", (rule, change, sentences) => {
  expect(changesInWords(rule, { ...rule, ...change })).toEqual(
    sentences.map((sentence) => expect.stringMatching(sentence)),
  );
});

test("a conversion is put in the store's own figures", () => {
  const effects = { kept: [], loose: { cards: 1_200, stamps: 5_400 }, leftPoints: { cards: 0 } };
  expect(effectsInNumbers(effects, 300)).toEqual([
    expect.stringMatching(/카드 1,200장.*5,400개.*1,620,000P/),
  ]);
});
