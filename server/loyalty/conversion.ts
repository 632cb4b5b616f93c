import { type Goal, looseStamps } from "@store-stamp/contract/loyalty/terms";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { noteChange } from "../db/changes";
import { firstRow, inTransaction, rows } from "../db/query";
import { readStore } from "../stores/stores";
import type { Chore } from "../work/chore";
import { readCard } from "./cards";
import { validThrough } from "./rules";
import { type EntryRow, type RuleRow, loyaltyRules } from "./tables";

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

/** The last arguments of the two routines in conversion.sql. */
async function momentAt(scope: Scope, storeId: string) {
  const { now } = scope;
  return sql`${businessDayAt(await readStore(scope, storeId), now)}, ${seoulDay(now)}, ${now}`;
}

/** Converts the next few cards or, if the rule was undone, converts them back. Hold the rule's row. */
export async function advanceConversion(scope: Scope, rule: RuleRow): Promise<void> {
  const { db, now } = scope;
  const step = await lockNextCards(scope, rule);
  const today = seoulDay(now);
  const when = await momentAt(scope, rule.storeId);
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

/**
 * Takes back earns that a locked card had before its stamps became points. The stamps return for
 * `takeBack`, and what is then loose converts again, so that no whole reward pays for the earns.
 */
export async function beforeConversion<Result>(
  scope: Scope,
  { storeId, cardId, id: earnId }: Pick<EntryRow, "storeId" | "cardId" | "id">,
  takeBack: () => Promise<Result>,
): Promise<Result> {
  const { db } = scope;
  const conversion = await firstRow<{ version: number; expiryDays: number; createdAtMs: number }>(
    db,
    sql`select r.version, r.expiry_days as "expiryDays", (extract(epoch from r.created_at) * 1000)::int8 as "createdAtMs"
        from ledger_entries e join loyalty_rules r on r.store_id = e.store_id and r.version = e.rule_version
        where e.card_id = ${cardId} and e.id > ${earnId} and e.kind = 'convert_out' and r.undone_at is null
          and (select type from app.rule_in_force(${storeId})) = 'point'
        order by e.id desc limit 1`,
  );
  if (!conversion) return takeBack();

  const when = await momentAt(scope, storeId);
  const ofRule = sql`from loyalty_rules where ${isVersion({ storeId, version: conversion.version })}`;
  const { balance } = await readCard(scope, cardId);
  await db.execute(sql`select app.unconvert_stamps(loyalty_rules, ${cardId}, ${when}) ${ofRule}`);
  // The points may have been spent, or have expired.
  if ((await readCard(scope, cardId)).balance === balance) return takeBack();

  const result = await takeBack();
  const loose = looseStamps(await readCard(scope, cardId));
  const lastDay = validThrough(conversion.expiryDays, seoulDay(new Date(conversion.createdAtMs)));
  if (loose > 0) {
    await db.execute(
      sql`select app.convert_stamps(loyalty_rules, ${cardId}, ${loose}, ${lastDay}, ${when}) ${ofRule}`,
    );
  }
  return result;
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
