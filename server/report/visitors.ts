import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { maskPhone } from "@store-stamp/contract/phone";
import type { Report } from "@store-stamp/contract/report/endpoints";
import { addDays } from "@store-stamp/contract/time/seoul";
import { type SQL, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
import type { Period } from "./period";

export interface Visitors {
  /** The day or the employee that they are counted under, or null for the whole period. */
  key: string | null;
  newCustomers: number;
  returningCustomers: number;
}

type TopCustomer = Omit<Report["topCustomers"][number], "maskedPhone"> & { phone: string };

const topCount = 10;

const countedBy = (key: SQL) => sql`(
  select coalesce(json_agg(counted), '[]') from (
    select key, count(*) filter (where not is_back) as "newCustomers", count(*) filter (where is_back) as "returningCustomers"
    from (select distinct ${key} as key, card_id, is_back from judged) people group by key) counted)`;

/**
 * A visit is an earn that stands, under the employee who gave it and the number that has it now.
 * `offset 0` keeps to look-ups by key, even while statistics take the store for an empty one.
 */
export async function readVisitors({ db }: Scope, { storeId, from, to }: Period, type: CardType) {
  const since = sql`ledger_entries where store_id = ${storeId} and business_day >= ${addDays(from, -1)}`;
  const found = await rows<
    Record<"days" | "staff" | "period", Visitors[]> & { top: TopCustomer[] }
  >(
    db,
    sql`with entries as materialized (
          select id, card_id, visit_day, staff_id, origin_id, undoes_id, returns_id, delta from ${since}
            and (visit_day between ${from} and ${to} or kind in ('undo_earn', 'move_out', 'return'))),
        visits as (
          select coalesce((select to_card_id from number_changes
                           where from_card_id = e.card_id and after_id < e.id and through_id >= e.id), card_id) as card_id,
                 visit_day as day,
                 case when origin_id is null then staff_id
                      else (select staff_id from ledger_entries where id = e.origin_id) end as staff_id,
                 delta + case when id in (select returns_id from entries where returns_id is not null)
                              then (select sum(delta) from ledger_entries where returns_id = e.id) else 0 end as earned
          from entries e
          where visit_day is not null and id not in (select undoes_id from entries where undoes_id is not null)),
        judged as materialized (
          select v.*, c.user_id, c.last_four,
                 (c.is_imported or c.first_visit_day < v.day or other.is_imported or other.first_visit_day < v.day) is true as is_back
          from (select * from visits offset 0) v
          cross join lateral (select * from cards where id = v.card_id offset 0) c
          left join lateral (
            select * from cards where user_id = c.user_id and store_id = c.store_id and type <> ${type}
              and exists (select from loyalty_rules where store_id = ${storeId} and type <> ${type}) offset 0) other on true
          where c.type = ${type}),
        top as (
          select user_id, count(*) as visits, sum(earned) as earned
          from (select user_id, sum(earned) as earned from judged where last_four is not null group by user_id, day) days
          group by user_id order by visits desc, earned desc, user_id limit ${topCount})
        select ${countedBy(sql`day`)} as days, ${countedBy(sql`staff_id`)} as staff, ${countedBy(sql`null::text`)} as period,
               (select coalesce(json_agg(json_build_object(
                  'customerId', user_id, 'visits', visits, 'earned', earned,
                  'phone', (select phone from users where id = top.user_id),
                  'name', coalesce((select name from regulars where user_id = top.user_id and store_id = ${storeId}), '')
                ) order by visits desc, earned desc, user_id), '[]') from top) as top`,
  );
  const { top, ...counted } = only(found);
  const topCustomers = top.map((one) => ({ ...one, maskedPhone: maskPhone(one.phone) }));
  return { ...counted, topCustomers };
}
