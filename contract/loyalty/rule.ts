import { z } from "zod";

import { text, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";

export const cardTypes = ["stamp", "point"] as const;
export type CardType = (typeof cardTypes)[number];

export const maxStampsPerEarn = 10;
export const maxPurchaseWon = 10_000_000;

const rewardLabel = { ko: "혜택 내용", en: "The reward" };

const rateProblem = problem({
  ko: "적립률은 0.01~100% 사이로, 소수 둘째 자리까지 적어 주세요.",
  en: "The rate must be from 0.01 to 100%, with at most two decimals.",
});

export function toBasisPoints(ratePct: number): number {
  return Math.round(ratePct * 100);
}

export const maxSmallerRewards = 5;
export const maxStampsForReward = 100;

const smallerReward = z.object({
  stamps: wholeNumber(
    { ko: "중간 혜택에 필요한 스탬프", en: "Stamps for a smaller reward" },
    1,
    maxStampsForReward - 1,
  ),
  rewardText: text(rewardLabel, 60),
});

const notBelowGoal = problem({
  ko: "중간 혜택에 필요한 스탬프는 마지막 혜택보다 적어야 해요.",
  en: "A smaller reward must take fewer stamps than the goal.",
});
const sameStampsTwice = problem({
  ko: "같은 스탬프 수에 중간 혜택을 두 개 만들 수 없어요.",
  en: "Two smaller rewards cannot take the same number of stamps.",
});

const stampRule = z
  .object({
    type: z.literal("stamp"),
    rewardText: text(rewardLabel, 60),
    stampsForReward: wholeNumber(
      { ko: "혜택까지 필요한 스탬프", en: "Stamps for a reward" },
      2,
      maxStampsForReward,
    ),
    smallerRewards: z
      .array(smallerReward)
      .max(
        maxSmallerRewards,
        problem({
          ko: `중간 혜택은 ${maxSmallerRewards}개까지 둘 수 있어요.`,
          en: `A rule has at most ${maxSmallerRewards} smaller rewards.`,
        }),
      )
      .default([]),
  })
  .superRefine(({ stampsForReward, smallerRewards }, context) => {
    smallerRewards.forEach(({ stamps }, place) => {
      const isRepeat = smallerRewards.findIndex((other) => other.stamps === stamps) < place;
      const message = stamps >= stampsForReward ? notBelowGoal : isRepeat && sameStampsTwice;
      if (message)
        context.addIssue({ code: "custom", path: ["smallerRewards", place, "stamps"], message });
    });
  });

const pointRule = z.object({
  type: z.literal("point"),
  rewardText: text(rewardLabel, 60, 0).default(""),
  pointRatePct: z
    .number(rateProblem)
    .min(0.01, rateProblem)
    .max(100, rateProblem)
    .refine((rate) => toBasisPoints(rate) / 100 === rate, rateProblem),
  /** 0 means never. */
  pointExpiryDays: wholeNumber({ ko: "유효기간(일)", en: "Days until expiry" }, 0, 3650).default(0),
  minRedeemPoints: wholeNumber(
    { ko: "최소 사용 포인트", en: "The least points to use" },
    0,
    maxPurchaseWon,
  ).default(1),
});

const typeProblem = problem({
  ko: "적립 방식은 stamp 또는 point예요.",
  en: "The rule's type is stamp or point.",
});

export const ruleInput = z.discriminatedUnion("type", [stampRule, pointRule], typeProblem);
export type Rule = z.output<typeof ruleInput>;

export const versionedRule = z.intersection(ruleInput, z.object({ version: z.int() }));
export type VersionedRule = z.output<typeof versionedRule>;

/** The version that the writer saw. If the rule has changed since, the write is refused. */
export const seenVersion = z.int32().optional();

export const pointsPerStamp = wholeNumber(
  { ko: "스탬프 1개당 포인트", en: "Points for a stamp" },
  1,
  100_000,
);

export const ruleChange = z.discriminatedUnion(
  "type",
  [
    stampRule.safeExtend({ seenVersion }),
    /** `pointsPerStamp` converts the stamps beyond whole rewards. */
    pointRule.extend({ seenVersion, pointsPerStamp: pointsPerStamp.optional() }),
  ],
  typeProblem,
);
export type RuleChange = z.output<typeof ruleChange>;

export const earnAmount = {
  stamp: wholeNumber({ ko: "스탬프 수", en: "Stamps" }, 1, maxStampsPerEarn),
  point: wholeNumber({ ko: "결제 금액", en: "The purchase amount" }, 1, maxPurchaseWon),
};
