import { isUnderWay } from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { type SQL, and, eq, gt, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { sqlState } from "../db/errors";
import { only, rows } from "../db/query";
import { found } from "../http/found";
import { type ImportRow, imports } from "./tables";

const cardsPerCheck = 200;
const uniqueViolation = "23505";

export async function readImport({ db }: Scope, storeId: string, importId: number) {
  const [row] = await db
    .select()
    .from(imports)
    .where(and(eq(imports.id, importId), eq(imports.storeId, storeId)));
  return found(row);
}

/** Counts in short statements: `among` gives the rows to count between two places of the import. */
async function countCards(
  { db }: Scope,
  { customers }: ImportRow,
  among: (from: number, until: number) => SQL,
) {
  let total = 0;
  for (let from = 0; from < customers; from += cardsPerCheck) {
    const counted = await rows<{ count: number }>(
      db,
      sql`select count(*) as count from ${among(from, from + cardsPerCheck)}`,
    );
    total += only(counted).count;
  }
  return total;
}

/** Call it outside any transaction, before `beginUndo`. */
export async function refuseUnsoundUndo(scope: Scope, row: ImportRow, evenIfSpent: boolean) {
  if (row.state === "undone") throw importRefusals.import_already_undone();
  if (isUnderWay(row)) throw importRefusals.import_under_way();

  // What it gave is gone from those cards, so only the later import's undo can bring it back.
  const isLater = and(
    eq(imports.storeId, row.storeId),
    gt(imports.id, row.id),
    eq(imports.replaces, true),
  );
  const replaced = (from: number, until: number) => sql`
    imported_cards r where import_id = ${row.id} and position >= ${from} and position < ${until}
      and exists (select from app.imports_of(coalesce(r.holder_id, r.card_id)) later
                  where later.import_id > r.import_id and later.clearing_id is not null offset 0)`;
  if ((await scope.db.$count(imports, isLater)) > 0 && (await countCards(scope, row, replaced)) > 0)
    throw importRefusals.import_replaced_since();

  if (evenIfSpent) return;
  const today = seoulDay(scope.now);
  const spent = (from: number, until: number) =>
    sql`app.used_imports(${row.id}, ${from}, ${until}, ${today}) r where app.import_spent(r, ${today}) > 0`;
  const spenders = await countCards(scope, row, spent);
  if (spenders > 0) throw importRefusals.import_spent(spenders);
}

/** The moment from which the undo is certain to finish. */
export async function beginUndo({ db }: Scope, importId: number, staffId: string | null) {
  const begun = await db
    .update(imports)
    .set({ state: "undoing", progress: 0, staffId })
    .where(and(eq(imports.id, importId), eq(imports.state, "applied")))
    .returning({ id: imports.id })
    .catch((error: unknown) => {
      throw sqlState(error) === uniqueViolation ? importRefusals.import_under_way() : error;
    });
  if (begun.length === 0) throw importRefusals.import_already_undone();
}
