import {
  type CardType,
  type Rule,
  type VersionedRule,
  toBasisPoints,
} from "@store-stamp/contract/loyalty/rule";
import { addDays } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { firstRow, only } from "../db/query";
import { found } from "../http/found";
import { type RuleRow, loyaltyRules } from "./tables";

export type RuleColumns = Pick<
  RuleRow,
  | "version"
  | "type"
  | "threshold"
  | "rewardText"
  | "rateBasisPoints"
  | "expiryDays"
  | "smallerRewards"
>;

/** `RuleColumns`, for a query that calls a rule `r`. */
export const ruleColumns = sql`r.version, r.type, r.threshold, r.reward_text as "rewardText",
  r.rate_basis_points as "rateBasisPoints", r.expiry_days as "expiryDays", r.smaller_rewards as "smallerRewards"`;

export function toRule(columns: RuleColumns): VersionedRule {
  const { type, version, rewardText, threshold, smallerRewards } = columns;
  if (type === "stamp")
    return { type, version, rewardText, stampsForReward: threshold, smallerRewards };
  return {
    type,
    version,
    rewardText,
    minRedeemPoints: threshold,
    pointRatePct: columns.rateBasisPoints / 100,
    pointExpiryDays: columns.expiryDays,
  };
}

export function toColumns(rule: Rule): Omit<RuleColumns, "version"> {
  const { type, rewardText } = rule;
  if (rule.type === "stamp") {
    return {
      ...{ type, rewardText, rateBasisPoints: 0, expiryDays: 0 },
      threshold: rule.stampsForReward,
      smallerRewards: rule.smallerRewards.toSorted((a, b) => a.stamps - b.stamps),
    };
  }
  return {
    ...{ type, rewardText, smallerRewards: [] },
    threshold: rule.minRedeemPoints,
    rateBasisPoints: toBasisPoints(rule.pointRatePct),
    expiryDays: rule.pointExpiryDays,
  };
}

/** The caller holds the store's lock, or has just made the store. */
export async function addRule(
  { db, now }: Scope,
  storeId: string,
  rule: Rule,
  change: Partial<Pick<RuleRow, "createdBy" | "pointsPerStamp" | "converting">> = {},
): Promise<RuleRow> {
  const version = sql`(select coalesce(max(version), 0) + 1 from ${loyaltyRules} where store_id = ${storeId})`;
  return only(
    await db
      .insert(loyaltyRules)
      .values({ storeId, version, ...toColumns(rule), ...change, createdAt: now })
      .returning(),
  );
}

/** The store's rule, or its last of one type. */
export function ruleInForce({ db }: Scope, storeId: string, type: CardType | null = null) {
  return firstRow<RuleColumns>(
    db,
    sql`select ${ruleColumns} from app.rule_in_force(${storeId}, ${type}) r`,
  );
}

export async function currentRule(scope: Scope, storeId: string): Promise<VersionedRule> {
  return toRule(found(await ruleInForce(scope, storeId)));
}

/** The last day of points given today. Null means never. */
export function validThrough(expiryDays: number, today: string): string | null {
  return expiryDays === 0 ? null : addDays(today, expiryDays);
}
