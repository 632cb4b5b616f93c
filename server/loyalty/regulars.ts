import { type Edit, acceptEdit } from "@store-stamp/contract/http/edits";
import type { RegularDetails } from "@store-stamp/contract/loyalty/regular";
import { and, eq, inArray, sql } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { only } from "../db/query";
import { maskQuotes } from "../db/quotes";
import { found } from "../http/found";
import { forgetRepliesWith } from "../http/idempotency";
import { cards, regulars } from "./tables";

const regularAt = (storeId: string, userId: string) =>
  and(eq(regulars.userId, userId), eq(regulars.storeId, storeId));

const detailsOf = (row?: { name: string | null; memo: string | null }): RegularDetails => ({
  name: row?.name ?? "",
  memo: row?.memo ?? "",
});

export async function readRegular({ db }: Scope, storeId: string, userId: string | undefined) {
  const [row] = userId ? await db.select().from(regulars).where(regularAt(storeId, userId)) : [];
  return detailsOf(row);
}

/** What staff write is theirs, so the undo of the import that it came from leaves it. */
export async function changeRegular(
  { db }: Scope,
  storeId: string,
  userId: string,
  edit: Edit<RegularDetails>,
) {
  // Held, so that a deletion cannot slip in and leave the name behind.
  const [customer] = await db.select().from(users).where(eq(users.id, userId)).for("key share");
  found(customer?.phone);
  const locked = await db
    .insert(regulars)
    .values({ storeId, userId })
    .onConflictDoUpdate({ target: [regulars.userId, regulars.storeId], set: { storeId } })
    .returning();
  const current = detailsOf(only(locked));
  const change = acceptEdit(current, edit);
  for (const field of ["name", "memo"] as const) {
    const typed = change[field];
    if (typed === undefined || typed === current[field]) continue;
    await db
      .update(regulars)
      .set({ [field]: typed || null, [`${field}ImportId`]: null })
      .where(regularAt(storeId, userId));
    current[field] = typed;
  }
  return { ...current, customerId: userId };
}

/** For a change of number. A name that the new number has stays, and two memos are joined. */
export async function passRegularOn({ db }: Scope, storeId: string, fromId: string, toId: string) {
  await db.execute(
    sql`with old as (delete from regulars where user_id = ${fromId} and store_id = ${storeId} returning *)
        insert into regulars as r (user_id, store_id, name, memo, name_import_id, memo_import_id)
        select ${toId}, store_id, name, memo, name_import_id, memo_import_id from old
        on conflict (user_id, store_id) do update set
          name = coalesce(r.name, excluded.name),
          memo = nullif(concat_ws(e'\\n', r.memo, nullif(excluded.memo, r.memo)), ''),
          name_import_id = case when r.name is null then excluded.name_import_id end,
          memo_import_id = case when r.memo is null then excluded.memo_import_id end`,
  );
}

export async function eraseRegular(scope: Scope, userId: string, phone: string): Promise<void> {
  const { db } = scope;
  const theirStores = db.select({ id: cards.storeId }).from(cards).where(eq(cards.userId, userId));
  await db
    .delete(regulars)
    .where(and(inArray(regulars.storeId, theirStores), eq(regulars.userId, userId)));
  await forgetRepliesWith(scope, "memo", userId);
  for (const column of [regulars.name, regulars.memo]) await maskQuotes(db, column, phone);
}
