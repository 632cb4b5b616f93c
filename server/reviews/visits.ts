import { type SQL, sql } from "drizzle-orm";

import { isUndone } from "../loyalty/history";

/**
 * A user's standing earns, seatings and pickups, as rows of `store_id`, `day` (the business day),
 * `at` and `sequence`. All those of one store and day are one visit. An earn that was moved from
 * another number counts from the start of its own day, not from the move.
 */
export function visitsOf(userId: string): SQL {
  return sql`(
    select c.store_id, visit_day as day, ledger_entries.id as sequence,
           case kind when 'earn' then ledger_entries.created_at
             else visit_day::timestamp at time zone interval '9 hours' end as at
    from cards c join ledger_entries on card_id = c.id
    where c.user_id = ${userId} and visit_day is not null and not ${isUndone}
    union all
    select store_id, ended_day, 0, seated_at from waits
    where user_id = ${userId} and seated_at is not null
    union all
    select store_id, pickup_day, serial, picked_up_at from orders
    where user_id = ${userId} and pickup_day is not null)`;
}
