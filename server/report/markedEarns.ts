import { repeatEarnMinutes } from "@store-stamp/contract/loyalty/counterEndpoints";
import { maskPhone } from "@store-stamp/contract/phone";
import type { MarkedEarn } from "@store-stamp/contract/report/endpoints";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { rows } from "../db/query";
import { isUndone } from "../loyalty/standing";
import { readEmployees } from "./figures";
import type { Period } from "./period";

type Row = Omit<MarkedEarn, "maskedPhone" | "isErased" | "employee"> & {
  phone: string | null;
  staffId: string;
};

/** Who has the earn since any change of number, and so where it can be undone. */
const holder = sql`(select user_id from cards where id = app.holder_of(e.card_id, e.id))`;

/** Newest first. A slip that was undone and entered again is not a repeat. */
export async function readMarkedEarns(
  scope: Scope,
  { storeId, from, to }: Period,
  cursor: string | undefined,
  limit: number,
) {
  const isOlder = sql`and (business_day, id) < (
    select business_day, id from ledger_entries where id = ${cursor} and store_id = ${storeId})`;
  const earns = await rows<Row>(
    scope.db,
    sql`select e.id, e.delta, e.created_at as "createdAt", e.staff_id as "staffId", c.type,
               ${holder} as "customerId", (select phone from users where id = ${holder}),
               previous.is_recent is true as "isRepeat", (c.user_id = e.staff_id) is true as "isOwnNumber"
        from (select * from ledger_entries
              where store_id = ${storeId} and business_day between ${from} and ${to} and kind = 'earn' and not ${isUndone}
                ${cursor ? isOlder : undefined}) e
        cross join lateral (select type, user_id from cards where id = e.card_id limit 1) c
        left join lateral (
          select created_at > e.created_at - make_interval(mins => ${repeatEarnMinutes}) as is_recent
          from ledger_entries where card_id = e.card_id and id < e.id and kind = 'earn' and not ${isUndone}
          order by card_id desc, id desc limit 1) previous on true
        where previous.is_recent or c.user_id = e.staff_id
        order by e.business_day desc, e.id desc limit ${limit}`,
  );
  const employees = await readEmployees(
    scope,
    earns.map(({ staffId }) => staffId),
  );
  return earns.map((earn) => ({
    ...earn,
    maskedPhone: maskPhone(earn.phone),
    isErased: earn.phone === null,
    employee: employees.get(earn.staffId) ?? null,
  }));
}
