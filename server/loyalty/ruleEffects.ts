import type { Rule } from "@store-stamp/contract/loyalty/rule";
import type { RuleEffects } from "@store-stamp/contract/loyalty/ruleEndpoints";
import {
  type CardTerms,
  blankCard,
  looseStamps,
  rewardsInReach,
  rewardsOf,
  wholeRewards,
} from "@store-stamp/contract/loyalty/terms";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";

/** Stamp cards that stand alike, counted once. */
type Alike = CardTerms & { cards: number };

function readStampCards({ db }: Scope, storeId: string) {
  return rows<Alike>(
    db,
    sql`select 'stamp' as type, balance, cards, threshold, goals, smaller_rewards as "smallerRewards"
        from (select held_terms, balance, count(*) as cards from cards
              where store_id = ${storeId} and type = 'stamp' and balance > 0 group by 1, 2) alike,
             app.card_terms(${storeId}, 'stamp', held_terms)`,
  );
}

/** The points that cards hold, and how many of those cards a minimum of `least` would free. */
async function readPointCards({ db, now }: Scope, storeId: string, least: number) {
  return only(
    await rows<{ cards: number; points: number; freed: number }>(
      db,
      sql`with lapsed as (
            select card_id, sum(remaining) as points from lots
            where reminded in (true, false) and remaining > 0 and valid_through < ${seoulDay(now)} group by 1),
          live as (
            select balance - coalesce(lapsed.points, 0) as balance from cards left join lapsed on card_id = id
            where store_id = ${storeId} and type = 'point')
          select count(*) as cards, coalesce(sum(balance), 0)::bigint as points,
                 count(*) filter (where balance >= ${least} and balance < (
                   select threshold from app.card_terms(${storeId}, 'point', '{}'))) as freed
          from live where balance > 0`,
    ),
  );
}

function count(groups: Alike[], each: (card: Alike) => number = () => 1): number {
  return groups.reduce((sum, group) => sum + group.cards * each(group), 0);
}

function under(rule: Rule, card: Alike): Alike {
  const { goals, smallerRewards } = blankCard(rule);
  const held = card.goals.filter(({ heldStamps }) => heldStamps !== null);
  return {
    ...card,
    smallerRewards,
    goals: [...held, ...goals].sort((a, b) => a.stamps - b.stamps),
  };
}

function gains(before: CardTerms, after: CardTerms): boolean {
  const smallerInReach = (card: CardTerms) => rewardsInReach(card).filter(({ isGoal }) => !isGoal);
  return (
    wholeRewards(after) > wholeRewards(before) ||
    smallerInReach(after).length > smallerInReach(before).length
  );
}

function keptGoals(rule: Rule, groups: Alike[]): RuleEffects["kept"] {
  const [fresh] = blankCard(rule).goals;
  const kept = new Map<string, RuleEffects["kept"][number]>();
  for (const group of groups) {
    for (const { stamps, rewardText, isGoal } of rewardsOf(group)) {
      if (!isGoal || (stamps === fresh?.stamps && rewardText === fresh.rewardText)) continue;
      const key = `${stamps} ${rewardText}`;
      kept.set(key, { stamps, rewardText, cards: group.cards + (kept.get(key)?.cards ?? 0) });
    }
  }
  return [...kept.values()].sort((a, b) => b.cards - a.cards);
}

export async function countLooseStamps(scope: Scope, storeId: string) {
  const groups = (await readStampCards(scope, storeId)).filter((card) => looseStamps(card) > 0);
  return { cards: count(groups), stamps: count(groups, looseStamps) };
}

/** What saving this rule would do to the store's cards. */
export async function effectsOf(scope: Scope, storeId: string, rule: Rule): Promise<RuleEffects> {
  const least = rule.type === "point" ? rule.minRedeemPoints : 1;
  const { freed, ...points } = await readPointCards(scope, storeId, least);
  if (rule.type === "point") {
    const loose = await countLooseStamps(scope, storeId);
    return { cardsGaining: freed, kept: [], loose, leftPoints: { cards: 0, points: 0 } };
  }
  const groups = await readStampCards(scope, storeId);
  return {
    cardsGaining: count(groups.filter((card) => gains(card, under(rule, card)))),
    kept: keptGoals(
      rule,
      groups.map((card) => under(rule, card)),
    ),
    loose: { cards: 0, stamps: 0 },
    leftPoints: points,
  };
}
