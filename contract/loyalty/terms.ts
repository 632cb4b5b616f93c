import { z } from "zod";

import { type CardType, type Rule, toBasisPoints } from "./rule";

// What an earn gives and what may be redeemed. The server, the notices and every screen ask here.

/** In integers, because 3,000 × 2.3 / 100 is 68.99… in floating point. */
export function pointsFor(purchaseWon: number, ratePct: number): number {
  return Math.floor((purchaseWon * toBasisPoints(ratePct)) / 10_000);
}

/** A rule, with the promotion that runs on top of it. */
export type EarningTerms = Rule & { promotion?: { multiplier: number } | null };

/** What an earn of `amount` (stamps, or won paid) adds. A promotion multiplies the rounded earn. */
export function earnedBy(terms: EarningTerms, amount: number): number {
  const plain = terms.type === "stamp" ? amount : pointsFor(amount, terms.pointRatePct);
  return plain * (terms.promotion?.multiplier ?? 1);
}

/** What is left of a purchase after any returns, and how it earned. */
export const purchase = z.object({ won: z.int(), pointRatePct: z.number(), multiplier: z.int() });
export type Purchase = z.infer<typeof purchase>;

/** After a return, an earn stands at what the rest would have earned. */
export function pointsKeptAfter({ won, pointRatePct, multiplier }: Purchase, returnedWon: number) {
  return pointsFor(won - returnedWon, pointRatePct) * multiplier;
}

export const reward = z.object({ stamps: z.int(), rewardText: z.string() });
export type Reward = z.infer<typeof reward>;

/**
 * A goal that a stamp card may redeem by. A reward takes the card's oldest stamps, and must begin
 * within the first `heldStamps` of them. The rule in force has no such limit.
 */
export const goal = reward.extend({ heldStamps: z.int().nullable() });
export type Goal = z.infer<typeof goal>;

export interface CardTerms {
  type: CardType;
  balance: number;
  /** Stamps for the first of `goals`, or the least points that can be used. */
  threshold: number;
  /** Cheapest first, then oldest. A points card has none. */
  goals: Goal[];
  smallerRewards: Reward[];
}

export type RewardChoice = Reward & { isGoal: boolean };

/** Every reward that the card is working toward, goals first. A dearer way to one is left out. */
export function rewardsOf({ goals, smallerRewards }: CardTerms): RewardChoice[] {
  return [
    ...goals
      .filter((one) => goals.find(({ rewardText }) => rewardText === one.rewardText) === one)
      .map(({ stamps, rewardText }) => ({ stamps, rewardText, isGoal: true })),
    ...smallerRewards.map((smaller) => ({ ...smaller, isGoal: false })),
  ];
}

export function rewardsInReach(card: CardTerms): RewardChoice[] {
  return rewardsOf(card).filter(({ stamps }) => stamps <= card.balance);
}

/** Whether a redemption that names no reward would go through. */
export function reachesThreshold({ balance, threshold }: CardTerms): boolean {
  return balance >= Math.max(threshold, 1);
}

export function canRedeem(card: CardTerms): boolean {
  return reachesThreshold(card) || rewardsInReach(card).length > 0;
}

/** What redeeming by each of these goals in turn, as often as it allows, would come to. */
function redeemAll(balance: number, goals: Goal[]) {
  let [rewards, spent] = [0, 0];
  for (const { stamps, heldStamps } of goals) {
    const allowed = heldStamps === null ? Infinity : Math.ceil((heldStamps - spent) / stamps);
    const count = Math.max(Math.min(allowed, Math.floor((balance - spent) / stamps)), 0);
    rewards += count;
    spent += count * stamps;
  }
  return { rewards, spent };
}

function cheapestFirst(goals: Goal[]): Goal[] {
  return [...goals].sort((a, b) => a.stamps - b.stamps);
}

/** How many times the card could redeem a goal right now. */
export function wholeRewards({ balance, goals }: Pick<CardTerms, "balance" | "goals">): number {
  return redeemAll(balance, cheapestFirst(goals)).rewards;
}

/** The stamps beyond whole rewards, whichever of its rewards the holder prefers. */
export function looseStamps({ balance, goals }: Pick<CardTerms, "balance" | "goals">): number {
  const ordered = cheapestFirst(goals);
  const spends = ordered.map(({ rewardText }) => {
    const preferred = ordered.filter((one) => one.rewardText === rewardText);
    return redeemAll(balance, [...preferred, ...ordered]).spent;
  });
  return balance - Math.max(0, ...spends);
}

/** What the last `delta` of the card's balance brought within reach: the best reward, or its points. */
export function reachedBy(card: CardTerms, delta: number): Reward | "points" | null {
  const before = { ...card, balance: card.balance - delta };
  if (card.type === "point")
    return before.balance < card.threshold && reachesThreshold(card) ? "points" : null;
  const fresh = rewardsInReach(card).filter(({ stamps }) => stamps > before.balance);
  const freshGoal = fresh.find(({ isGoal }) => isGoal);
  if (freshGoal) return freshGoal;
  if (wholeRewards(card) > wholeRewards(before)) {
    const { spent } = redeemAll(before.balance, card.goals);
    return card.goals.find(({ heldStamps }) => heldStamps === null || heldStamps > spent) ?? null;
  }
  return fresh[fresh.length - 1] ?? null;
}

/** The terms of a card that holds nothing yet. */
export function blankCard(rule: Rule): CardTerms {
  const empty = { type: rule.type, balance: 0 };
  if (rule.type === "point")
    return { ...empty, threshold: rule.minRedeemPoints, goals: [], smallerRewards: [] };
  const { stampsForReward: stamps, rewardText, smallerRewards } = rule;
  return {
    ...empty,
    threshold: stamps,
    goals: [{ stamps, rewardText, heldStamps: null }],
    smallerRewards,
  };
}
