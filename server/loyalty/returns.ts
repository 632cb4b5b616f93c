import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import type { Purchase } from "@store-stamp/contract/loyalty/terms";
import { eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
import { type EntryRow, ledgerEntries } from "./tables";

/** For a query on `ledger_entries` that gives the table no other name. Null unless it earned points. */
export const purchaseLeft = sql<Purchase | null>`(
  select json_build_object(
    'won', ledger_entries.purchase_amount - (
      select coalesce(sum(part.purchase_amount), 0) from ledger_entries part where part.returns_id = ledger_entries.id),
    'pointRatePct', rate_basis_points::float8 / 100, 'multiplier', coalesce(ledger_entries.multiplier, 1))
  from loyalty_rules
  where ledger_entries.visit_day is not null and ledger_entries.purchase_amount is not null
    and loyalty_rules.store_id = ledger_entries.store_id and version = ledger_entries.rule_version)`;

export async function purchaseOf({ db }: Scope, earn: EntryRow): Promise<Purchase> {
  const { purchase } = only(
    await db
      .select({ purchase: purchaseLeft })
      .from(ledgerEntries)
      .where(eq(ledgerEntries.id, earn.id)),
  );
  if (!purchase) throw loyaltyRefusals.not_a_purchase();
  return purchase;
}

/** What the returns so far took from an earn. */
export async function returnedFrom({ db }: Scope, earn: EntryRow) {
  return only(
    await rows<{ won: number; points: number }>(
      db,
      sql`select coalesce(sum(purchase_amount), 0) as won, coalesce(-sum(delta), 0) as points
          from ledger_entries where returns_id = ${earn.id}`,
    ),
  );
}
