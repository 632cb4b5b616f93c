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
 * A full join is never a nested loop, even while statistics take the store for an empty one.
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
          select card_id, day, staff_id, earned, c.last_four is null as is_erased,
                 (c.is_imported or c.first_visit_day < day or other.is_imported or other.first_visit_day < day) is true as is_back
          from (select * from visits full join (
                  select id, user_id, last_four, is_imported, first_visit_day from cards
                  where store_id = ${storeId} and type = ${type} and last_visit_day >= ${from}) recent on id = card_id
                offset 0) c
          left join lateral (
            select * from cards where user_id = c.user_id and store_id = ${storeId} and type <> ${type}
              and exists (select from loyalty_rules where store_id = ${storeId} and type <> ${type}) offset 0) other on true
          where c.card_id = c.id),
        top as (
          select (select user_id from cards where id = card_id), * from (
            select card_id, count(*) as visits, sum(earned) as earned
            from (select card_id, day, sum(earned) as earned from judged where not is_erased group by card_id, day) days
            group by card_id order by visits desc, earned desc, card_id limit ${topCount}) ranked)
        select ${countedBy(sql`day`)} as days, ${countedBy(sql`staff_id`)} as staff, ${countedBy(sql`null::text`)} as period,
               (select coalesce(json_agg(json_build_object(
                  'customerId', user_id, 'visits', visits, 'earned', earned,
                  'phone', (select phone from users where id = top.user_id),
                  'name', coalesce((select name from regulars where user_id = top.user_id and store_id = ${storeId}), '')
                ) order by visits desc, earned desc, card_id), '[]') from top) as top`,
  );
  const { top, ...counted } = only(found);
  const topCustomers = top.map((one) => ({ ...one, maskedPhone: maskPhone(one.phone) }));
  return { ...counted, topCustomers };
}
