import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { firstRow } from "../db/query";
import { visitsOf } from "../reviews/visits";

/** "This store". It is worked out when asked for, so that an earn has nothing more to write. */
export async function lastStoreOf({ db }: Scope, userId: string) {
  const store = await firstRow<{ id: string; name: string; couponsOn: boolean }>(
    db,
    sql`select id, name, services -> 'coupons' as "couponsOn" from stores where id = (
          select store_id from (
            select store_id, at, sequence from ${visitsOf(userId)} v
            union all
            select store_id, scanned_at, null from store_scans where user_id = ${userId}
          ) seen order by at desc, sequence desc nulls first limit 1)`,
  );
  return store ?? null;
}
