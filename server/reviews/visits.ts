import { type SQL, sql } from "drizzle-orm";

import { isUndone } from "../loyalty/standing";

/** Those who held an earn before it was moved, by itself or with their card, to `c`. */
const formerHolders = sql`array(
  select user_id from cards where id = any (array(
    select from_card_id from number_changes where to_card_id = c.id and ledger_entries.card_id <> c.id
    union all
    select unnest(holder_id || array(select from_card_id from number_changes where to_card_id = holder_id))
    from ledger_entries earlier, app.holder_of(earlier.card_id, earlier.id) holder_id
    where earlier.id = ledger_entries.origin_id or earlier.origin_id = ledger_entries.origin_id)))`;

/**
 * A user's standing earns, seatings and pickups, as rows of `store_id`, `day` (the business day),
 * `at`, `sequence` and `former_holders`. All those of one store and day are one visit. An earn that
 * was moved from another number counts from the start of its own day, not from the move.
 */
export function visitsOf(userId: string): SQL {
  return sql`(
    select c.store_id, visit_day as day, ledger_entries.id as sequence,
           case kind when 'earn' then ledger_entries.created_at
             else visit_day::timestamp at time zone interval '9 hours' end as at,
           case when kind <> 'earn' or card_id <> c.id then ${formerHolders} end as former_holders
    from cards c, app.entries_of(c.id) ledger_entries
    where c.user_id = ${userId} and visit_day is not null and not ${isUndone}
    union all
    select store_id, ended_day, 0, seated_at, null from waits
    where user_id = ${userId} and seated_at is not null
    union all
    select store_id, pickup_day, serial, picked_up_at, null from orders
    where user_id = ${userId} and pickup_day is not null)`;
}
