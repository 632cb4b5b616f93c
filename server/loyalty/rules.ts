import { type Rule, type VersionedRule, toBasisPoints } from "@store-stamp/contract/loyalty/rule";
import { addDays } from "@store-stamp/contract/time/seoul";
import { desc, eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { loyaltyRules } from "./tables";

export type RuleColumns = Omit<typeof loyaltyRules.$inferSelect, "storeId" | "createdAt">;

export function toRule({ type, version, rewardText, ...columns }: RuleColumns): VersionedRule {
  if (type === "stamp") return { type, version, rewardText, stampsForReward: columns.threshold };
  return {
    type,
    version,
    rewardText,
    minRedeemPoints: columns.threshold,
    pointRatePct: columns.rateBasisPoints / 100,
    pointExpiryDays: columns.expiryDays,
  };
}

function toColumns(rule: Rule) {
  if (rule.type === "stamp")
    return { threshold: rule.stampsForReward, rateBasisPoints: 0, expiryDays: 0 };
  return {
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
): Promise<VersionedRule> {
  const version = sql`(select coalesce(max(version), 0) + 1 from ${loyaltyRules} where store_id = ${storeId})`;
  const { type, rewardText } = rule;
  return toRule(
    only(
      await db
        .insert(loyaltyRules)
        .values({ storeId, version, type, rewardText, ...toColumns(rule), createdAt: now })
        .returning(),
    ),
  );
}

export async function currentRule({ db }: Scope, storeId: string): Promise<VersionedRule> {
  const [latest] = await db
    .select()
    .from(loyaltyRules)
    .where(eq(loyaltyRules.storeId, storeId))
    .orderBy(desc(loyaltyRules.version))
    .limit(1);
  return toRule(found(latest));
}

/** The last day of points given today. Null means never. */
export function validThrough(expiryDays: number, today: string): string | null {
  return expiryDays === 0 ? null : addDays(today, expiryDays);
}
