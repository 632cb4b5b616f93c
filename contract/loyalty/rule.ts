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

export const ruleInput = z.discriminatedUnion(
  "type",
  [
    z.object({
      type: z.literal("stamp"),
      rewardText: text(rewardLabel, 60),
      stampsForReward: wholeNumber(
        { ko: "혜택까지 필요한 스탬프", en: "Stamps for a reward" },
        2,
        100,
      ),
    }),
    z.object({
      type: z.literal("point"),
      rewardText: text(rewardLabel, 60, 0).default(""),
      pointRatePct: z
        .number(rateProblem)
        .min(0.01, rateProblem)
        .max(100, rateProblem)
        .refine((rate) => toBasisPoints(rate) / 100 === rate, rateProblem),
      /** 0 means never. */
      pointExpiryDays: wholeNumber(
        { ko: "유효기간(일)", en: "Days until expiry" },
        0,
        3650,
      ).default(0),
      minRedeemPoints: wholeNumber(
        { ko: "최소 사용 포인트", en: "The least points to use" },
        0,
        maxPurchaseWon,
      ).default(1),
    }),
  ],
  problem({ ko: "적립 방식은 stamp 또는 point예요.", en: "The rule's type is stamp or point." }),
);
export type Rule = z.output<typeof ruleInput>;

export const versionedRule = z.intersection(ruleInput, z.object({ version: z.int() }));
export type VersionedRule = z.output<typeof versionedRule>;

/** In integers, because 3,000 × 2.3 / 100 is 68.99… in floating point. */
export function pointsFor(purchaseWon: number, ratePct: number): number {
  return Math.floor((purchaseWon * toBasisPoints(ratePct)) / 10_000);
}

/** What an earn of `amount` (stamps, or won paid) adds. The preview and the ledger both use it. */
export function earnedBy(rule: Rule, amount: number): number {
  return rule.type === "stamp" ? amount : pointsFor(amount, rule.pointRatePct);
}

export const earnAmount = {
  stamp: wholeNumber({ ko: "스탬프 수", en: "Stamps" }, 1, maxStampsPerEarn),
  point: wholeNumber({ ko: "결제 금액", en: "The purchase amount" }, 1, maxPurchaseWon),
};

/** Whether this change of balance brings a reward within reach. */
export function reachesReward(type: CardType, threshold: number, before: number, after: number) {
  return type === "stamp"
    ? Math.floor(after / threshold) > Math.floor(before / threshold)
    : before < threshold && after >= threshold;
}
