import { type Goal, looseStamps } from "@store-stamp/contract/loyalty/terms";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { noteChange } from "../db/changes";
import { inTransaction, rows } from "../db/query";
import { readStore } from "../stores/stores";
import type { Chore } from "../work/chore";
import { validThrough } from "./rules";
import { type RuleRow, loyaltyRules } from "./tables";

/** Few enough that the counter does not notice a step on the embedded database. */
export const cardsPerStep = 100;

export function isVersion({ storeId, version }: Pick<RuleRow, "storeId" | "version">) {
  return and(eq(loyaltyRules.storeId, storeId), eq(loyaltyRules.version, version));
}

function lockNextCards({ db }: Scope, { storeId, convertedThrough }: RuleRow) {
  const isLater = sql`and (created_at, id) > (select created_at, id from cards where id = ${convertedThrough})`;
  return rows<{ id: string; balance: number; goals: Goal[] }>(
    db,
    sql`with step as materialized (
          select * from cards where store_id = ${storeId} and type = 'stamp' ${convertedThrough ? isLater : undefined}
          order by created_at, id limit ${cardsPerStep} for no key update)
        select id, balance, goals from step, app.card_terms(store_id, type, held_terms) order by created_at, id`,
  );
}

/** Converts the next few cards or, if the rule was undone, converts them back. Hold the rule's row. */
export async function advanceConversion(scope: Scope, rule: RuleRow): Promise<void> {
  const { db, now } = scope;
  const step = await lockNextCards(scope, rule);
  const today = seoulDay(now);
  const when = sql`${businessDayAt(await readStore(scope, rule.storeId), now)}, ${today}, ${now}`;
  const loose = step.map((card) => ({ id: card.id, stamps: looseStamps(card) }));
  const eachCard = sql`loyalty_rules, json_to_recordset(${JSON.stringify(loose)}::text::json) card (id uuid, stamps int)
                       where ${isVersion(rule)}`;
  await db.execute(
    rule.undoneAt
      ? sql`select app.unconvert_stamps(loyalty_rules, card.id, ${when}) from ${eachCard}`
      : sql`select app.convert_stamps(loyalty_rules, card.id, card.stamps, ${validThrough(rule.expiryDays, today)}, ${when})
            from ${eachCard} and card.stamps > 0`,
  );
  await db
    .update(loyaltyRules)
    .set({ converting: step.length === cardsPerStep, convertedThrough: step.at(-1)?.id ?? null })
    .where(isVersion(rule));
}

/** The request that changes the rule takes the first step, which is all of it for a small store. */
export const convertStamps: Chore = {
  name: "convert stamps",
  everyMs: 2_000,
  run: (scope) =>
    inTransaction(scope, async (within) => {
      const [rule] = await within.db
        .select()
        .from(loyaltyRules)
        .where(sql`${loyaltyRules.converting}`)
        .limit(1)
        .for("no key update", { skipLocked: true });
      if (!rule) return "done";
      await advanceConversion(within, rule);
      noteChange(within, { topics: ["cards", "rule"], owners: [rule.storeId], things: [] });
      return "more";
    }),
};
