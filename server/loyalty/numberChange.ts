import { eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { type Author, postEntry } from "./posting";
import { type CardRow, cards, lots, numberChanges, vouchers } from "./tables";

async function passEntriesOn({ db }: Scope, fromCardId: string, toCardId: string): Promise<void> {
  await db.update(numberChanges).set({ toCardId }).where(eq(numberChanges.toCardId, fromCardId));
  await db.execute(
    sql`insert into number_changes (from_card_id, to_card_id, after_id, through_id)
        select ${fromCardId}, ${toCardId}, *
        from (select coalesce(max(through_id), 0) as id from number_changes where from_card_id = ${fromCardId}) before,
             (select max(id) as id from ledger_entries where card_id = ${fromCardId}) last
        where last.id > before.id`,
  );
  await db.execute(
    sql`update imported_cards set holder_id = ${toCardId}
        where (import_id, position) in (select import_id, position from app.imports_of(${fromCardId}))`,
  );
  await db.execute(sql`select app.recount_visits(${fromCardId}), app.recount_visits(${toCardId})`);
}

/**
 * Gives all that one settled card has to another. The lots themselves go, spent ones too, so that
 * an earlier entry is corrected at the new number just as it would have been at the old.
 */
export async function passCardOn(scope: Scope, from: CardRow, to: CardRow, by: Author) {
  const { db } = scope;
  const moved = from.balance;
  const outId =
    moved > 0 ? await postEntry(scope, from.id, { ...by, kind: "move_out", delta: -moved }) : null;
  await db.update(lots).set({ cardId: to.id, reminded: false }).where(eq(lots.cardId, from.id));
  const arrival = { ...by, kind: "move_in", delta: moved } as const;
  const inId =
    outId && (await postEntry(scope, to.id, { ...arrival, termsFrom: outId, lotsFrom: outId }));

  await passEntriesOn(scope, from.id, to.id);
  const rewardsEarned = from.rewardsEarned + to.rewardsEarned;
  await db.update(cards).set({ rewardsEarned: 0 }).where(eq(cards.id, from.id));
  await db.update(cards).set({ rewardsEarned, updatedAt: scope.now }).where(eq(cards.id, to.id));
  const passed = await db
    .update(vouchers)
    .set({ cardId: to.id })
    .where(eq(vouchers.cardId, from.id))
    .returning({ state: vouchers.state });
  const waiting = passed.filter(({ state }) => state === "waiting");
  return { moved, outId, inId, vouchers: waiting.length };
}
