import { seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { rows } from "../db/query";
import { type CardRow, numberChanges, vouchers } from "./tables";

interface CreditLeft {
  id: number;
  originId: number;
  remaining: number;
}

/** What is left on a settled card of each import's credit. It moves apart, so that an undo finds it. */
export function importedPartsOf({ db, now }: Scope, cardId: string) {
  return rows<CreditLeft>(
    db,
    sql`select credit.id, credit.origin_id as "originId", credit.remaining
        from app.imports_of(${cardId}) r, app.imported_credits(r, ${seoulDay(now)}) credit
        where credit.remaining > 0 order by credit.id`,
  );
}

/** The same for the points that stamps were converted to, for the undo of that change of rule. */
export function convertedPartsOf({ db }: Scope, { id, storeId }: CardRow) {
  return rows<CreditLeft>(
    db,
    sql`select e.id, origin.id as "originId", lots.remaining
        from lots join ledger_entries e on e.id = lots.entry_id
        join ledger_entries origin on origin.id = coalesce(e.origin_id, e.id)
        where lots.card_id = ${id} and lots.remaining > 0 and origin.kind = 'convert_in'
          and not exists (select from ledger_entries where undoes_id = e.id offset 0)
          and exists (select from loyalty_rules where store_id = ${storeId} and points_per_stamp is not null)
        order by e.id`,
  );
}

/**
 * Once a card's balance has gone to the new number, its visits, imports and waiting vouchers
 * follow. Both cards must be locked. It gives how many vouchers moved.
 */
export async function passCardOn(
  { db }: Scope,
  fromCardId: string,
  toCardId: string,
): Promise<number> {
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
  const waiting = await db
    .update(vouchers)
    .set({ cardId: toCardId })
    .where(and(eq(vouchers.cardId, fromCardId), eq(vouchers.state, "waiting")))
    .returning({ id: vouchers.entryId });
  return waiting.length;
}
