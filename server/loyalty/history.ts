import { entryReasons } from "@store-stamp/contract/loyalty/card";
import { maskPhonesIn } from "@store-stamp/contract/phone";
import { and, desc, eq, getTableColumns, lt, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { ledgerEntries } from "./tables";

/** For a query on `ledger_entries` that gives the table no other name. */
export const isUndone = sql<boolean>`exists (
  select from ledger_entries undoing where undoing.undoes_id = ledger_entries.id)`;

export async function readLedger(
  { db }: Scope,
  cardId: string,
  before: string | undefined,
  limit: number,
) {
  const entries = await db
    .select({ ...getTableColumns(ledgerEntries), undone: isUndone })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.cardId, cardId),
        before ? lt(ledgerEntries.id, Number(before)) : undefined,
      ),
    )
    .orderBy(desc(ledgerEntries.id))
    .limit(limit);
  return entries.map((entry) => ({
    ...entry,
    // The customer, a link's holder and all staff read it, and it may name someone else.
    note: entry.note && maskPhonesIn(entry.note),
    isEarn: entry.visitDay !== null,
    reason: entryReasons.find((reason) => reason === entry.kind) ?? ("adjust" as const),
  }));
}
