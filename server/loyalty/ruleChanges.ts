import { isDeepStrictEqual } from "node:util";

import type { RuleChange } from "@store-stamp/contract/loyalty/rule";
import { ruleUndoHours } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { ruleRefusals } from "@store-stamp/contract/loyalty/ruleRefusals";
import { maskPhone } from "@store-stamp/contract/phone";
import { after, hourMs } from "@store-stamp/contract/time/seoul";
import { and, desc, eq, lt } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { type Staff, creditOf } from "../auth/caller";
import { users } from "../auth/tables";
import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { lockStore } from "../stores/stores";
import { advanceConversion, isVersion } from "./conversion";
import { countLooseStamps } from "./ruleEffects";
import { addRule, ruleInForce, toColumns, toRule } from "./rules";
import { type RuleRow, loyaltyRules } from "./tables";

/** Takes the store's turn to change its rule. `last` is the last change, undone or not. */
async function beginChange(scope: Scope, storeId: string, seenVersion: number | undefined) {
  await lockStore(scope, storeId);
  const current = found(await ruleInForce(scope, storeId));
  if (seenVersion !== undefined && seenVersion !== current.version)
    throw ruleRefusals.rule_edited();
  const last = only(
    await scope.db
      .select()
      .from(loyaltyRules)
      .where(eq(loyaltyRules.storeId, storeId))
      .orderBy(desc(loyaltyRules.version))
      .limit(1)
      .for("no key update"),
  );
  return { current, last };
}

/** What the change converts a stamp at, or null if it converts none. */
async function conversionRate(scope: Scope, storeId: string, isSwitch: boolean, next: RuleChange) {
  if (next.type !== "point" || !(isSwitch || next.pointsPerStamp)) return null;
  const { cards } = await countLooseStamps(scope, storeId);
  if (cards === 0) return null;
  if (!next.pointsPerStamp) throw ruleRefusals.stamps_to_convert(cards);
  return next.pointsPerStamp;
}

export async function changeRule(scope: Scope, staff: Staff, next: RuleChange): Promise<void> {
  const { storeId } = staff;
  const { current, last } = await beginChange(scope, storeId, next.seenVersion);
  if (last.converting) throw ruleRefusals.still_converting();
  const pointsPerStamp = await conversionRate(scope, storeId, current.type !== next.type, next);
  // Saving the same rule again must not bury the change that can still be undone.
  const isSame = isDeepStrictEqual(current, { ...toColumns(next), version: current.version });
  if (isSame && !pointsPerStamp) return;

  const rule = await addRule(scope, storeId, next, { createdBy: creditOf(staff), pointsPerStamp });
  if (pointsPerStamp) await advanceConversion(scope, rule);
}

/** Why this person cannot undo the store's last change, if they cannot. */
function undoRefusal(last: RuleRow, staff: Staff, now: Date) {
  if (last.version === 1 || last.undoneAt) return ruleRefusals.no_change_to_undo();
  if (!staff.isOwner && last.createdBy !== creditOf(staff))
    return ruleRefusals.rule_undo_forbidden();
  if (now >= after(last.createdAt, ruleUndoHours * hourMs))
    return ruleRefusals.rule_undo_too_late();
  return null;
}

/** No card needs a change: stamps earned under an undone rule count by the one before it. */
export async function undoRuleChange(scope: Scope, staff: Staff, seenVersion: number | undefined) {
  const { last } = await beginChange(scope, staff.storeId, seenVersion);
  const refusal = undoRefusal(last, staff, scope.now);
  if (refusal) throw refusal;
  const undone = only(
    await scope.db
      .update(loyaltyRules)
      .set({ undoneAt: scope.now, undoneBy: creditOf(staff), convertedThrough: null })
      .where(isVersion(last))
      .returning(),
  );
  if (undone.pointsPerStamp) await advanceConversion(scope, undone);
}

const [authors, undoers] = [alias(users, "authors"), alias(users, "undoers")];

function toColleague(user: { name: string | null; phone: string | null } | null) {
  return user && { name: user.name, maskedPhone: maskPhone(user.phone) };
}

export async function readRuleHistory(
  { db, now }: Scope,
  staff: Staff,
  before: string | undefined,
  limit: number,
) {
  const records = await db
    .select({ row: loyaltyRules, author: authors, undoer: undoers })
    .from(loyaltyRules)
    .leftJoin(authors, eq(authors.id, loyaltyRules.createdBy))
    .leftJoin(undoers, eq(undoers.id, loyaltyRules.undoneBy))
    .where(
      and(
        eq(loyaltyRules.storeId, staff.storeId),
        before ? lt(loyaltyRules.version, Number(before)) : undefined,
      ),
    )
    .orderBy(desc(loyaltyRules.version))
    .limit(limit);
  return records.map(({ row, author, undoer }, place) => ({
    ...row,
    id: String(row.version),
    rule: toRule(row),
    author: toColleague(author),
    undoneBy: toColleague(undoer),
    undoable: !before && place === 0 && !undoRefusal(row, staff, now),
  }));
}
