import { type Goal, looseStamps } from "@store-stamp/contract/loyalty/terms";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { noteChange } from "../db/changes";
import { inTransaction, only, rows } from "../db/query";
import { readStore } from "../stores/stores";
import type { Chore } from "../work/chore";
import { type Posting, postEntry } from "./posting";
import { validThrough } from "./rules";
import { type CardRow, type RuleRow, loyaltyRules } from "./tables";

/** Few enough that the counter does not notice a step on the embedded database. */
export const cardsPerStep = 100;

export function isVersion({ storeId, version }: Pick<RuleRow, "storeId" | "version">) {
  return and(eq(loyaltyRules.storeId, storeId), eq(loyaltyRules.version, version));
}

interface StampCard {
  id: string;
  balance: number;
  goals: Goal[];
}

function lockNextCards({ db }: Scope, { storeId, convertedThrough }: RuleRow) {
  const isLater = sql`and (created_at, id) > (select created_at, id from cards where id = ${convertedThrough})`;
  return rows<StampCard>(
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
  const eachCard = sql`json_to_recordset(${JSON.stringify(loose)}::text::json) card (id uuid, stamps int)`;
  await db.execute(
    rule.undoneAt
      ? sql`select app.unconvert_stamps(debit, ${when}) from ${eachCard},
            lateral (select debit from ledger_entries debit
                     where card_id = card.id and kind = 'convert_out' and rule_version = ${rule.version} offset 0) debits`
      : sql`select app.convert_stamps(loyalty_rules, card.id, card.stamps, ${validThrough(rule.expiryDays, today)}, ${when})
            from loyalty_rules, ${eachCard} where ${isVersion(rule)} and card.stamps > 0`,
  );
  await db
    .update(loyaltyRules)
    .set({ converting: step.length === cardsPerStep, convertedThrough: step.at(-1)?.id ?? null })
    .where(isVersion(rule));
}

/** A card to convert again by this version. It got back `spare` more stamps than a correction took. */
export interface Unconverted {
  id: string;
  version: number;
  spare: number;
}

/** Ends a correction. A store that has gone back to stamps converts no more than came back. */
export async function convertAgain(scope: Scope, storeId: string, unconverted: Unconverted[]) {
  if (unconverted.length === 0) return;
  const held = await rows<
    Unconverted & StampCard & { stillEarning: boolean; expiryDays: number; changedAtMs: number }
  >(
    scope.db,
    sql`select card.*, c.balance, terms.goals, terms.is_store_type as "stillEarning", r.expiry_days as "expiryDays",
               (extract(epoch from r.created_at) * 1000)::int8 as "changedAtMs"
        from json_to_recordset(${JSON.stringify(unconverted)}::text::json) card (id uuid, version int, spare int)
        join loyalty_rules r on r.store_id = ${storeId} and r.version = card.version,
        lateral (select * from cards where id = card.id offset 0) c, app.card_terms(c.store_id, c.type, c.held_terms) terms`,
  );
  const loose = held.map((card) => ({
    ...{ id: card.id, version: card.version },
    stamps: card.stillEarning ? card.spare : looseStamps(card),
    lastDay: validThrough(card.expiryDays, seoulDay(new Date(card.changedAtMs))),
  }));
  await scope.db.execute(
    sql`select app.convert_stamps(r, card.id, card.stamps, card."lastDay", ${await momentAt(scope, storeId)})
        from json_to_recordset(${JSON.stringify(loose)}::text::json) card (id uuid, version int, stamps int, "lastDay" date)
        join loyalty_rules r on r.store_id = ${storeId} and r.version = card.version
        where card.stamps > 0 and (card."lastDay" < ${seoulDay(scope.now)}) is not true`,
  );
}

/** Posts a debit that takes back an earn from a locked card, even one whose stamps became points. */
export async function takeBackEarn(scope: Scope, card: CardRow, earnId: number, debit: Posting) {
  if (card.type === "point") return postEntry(scope, card.id, debit);
  const when = await momentAt(scope, card.storeId);
  const { unconverted } = only(
    await rows<{ unconverted: Unconverted | null }>(
      scope.db,
      sql`select app.unconvert_for(${card.id}, ${earnId}, ${-debit.delta}, ${when}) as unconverted`,
    ),
  );
  const entryId = await postEntry(scope, card.id, debit);
  if (unconverted) await convertAgain(scope, card.storeId, [unconverted]);
  return entryId;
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
