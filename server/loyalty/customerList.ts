import type { CustomerOrder, CustomerSearch } from "@store-stamp/contract/loyalty/regular";
import { maskPhone } from "@store-stamp/contract/phone";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { addDays, seoulMoment } from "@store-stamp/contract/time/seoul";
import { type SQL, and, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { rows } from "../db/query";
import { readStore } from "../stores/stores";
import { readCards } from "./cards";

/** A card (`c`) that is anybody's: not a deleted account's, nor one of which all was taken back. */
export const isListed = sql`c.last_four is not null and not c.is_void`;

/**
 * A store's customers, each by their older card. Only a store that has given both stamps and points
 * looks for a second card. The day of its switch may be on both cards, and is one visit.
 */
export function customersOf(storeId: string, among = sql`cards`): SQL {
  return sql`(
    select c.id as card_id, c.user_id, c.last_four, c.created_at,
           c.visits + coalesce(other.visits, 0)
             - ((c.last_visit_day = other.first_visit_day or other.last_visit_day = c.first_visit_day) is true)::int as visits,
           greatest(c.last_visit_day, other.last_visit_day) as last_visit_day,
           c.is_imported or other.is_imported is true as is_imported,
           case when c.type = (select type from app.rule_in_force(${storeId})) then c.balance
                else coalesce(other.balance, 0) end as balance
    from ${among} c
    left join lateral (
      select * from cards where user_id = c.user_id and store_id = c.store_id and type <> c.type and not is_void
        and (select count(distinct type) > 1 from loyalty_rules where store_id = ${storeId})
      offset 0) other on true
    where c.store_id = ${storeId} and ${isListed} and ((other.created_at, other.id) < (c.created_at, c.id)) is not true)`;
}

/** `digits` is the last four, or a whole number in E.164. */
export function hasDigits(digits: string): SQL {
  return digits.startsWith("+")
    ? sql`user_id = (select id from users where phone = ${digits})`
    : sql`last_four = ${digits}`;
}

/** Whole numbers, so that a cursor can hold its place while the cards change. */
const ranks: Record<Exclude<CustomerOrder, "newest">, SQL> = {
  lastVisit: sql`coalesce(last_visit_day - date '1970-01-01', 0)`,
  visits: sql`visits`,
  balance: sql`balance`,
};

function placeIn(sort: CustomerOrder, cursor: string | undefined) {
  const [cardId, rankSeen = 0] = cursor?.split("_") ?? [];
  if (sort === "newest") {
    const isAfter = sql`(created_at, card_id) < (select created_at, id from cards where id = ${cardId})`;
    return { rank: sql`created_at`, cursor: sql`card_id::text`, isAfter };
  }
  const rank = ranks[sort];
  const isAfter = sql`(${rank}, card_id) < (${rankSeen}::bigint, ${cardId}::uuid)`;
  return { rank, cursor: sql`card_id || '_' || ${rank}`, isAfter };
}

/** Someone who has never visited counts from the day that they were imported. */
async function isAwayFor(scope: Scope, storeId: string, days: number): Promise<SQL> {
  const lastDay = addDays(businessDayAt(await readStore(scope, storeId), scope.now), -days);
  return sql`coalesce(last_visit_day <= ${lastDay}, created_at < ${seoulMoment(addDays(lastDay, 1))})`;
}

/** `offset 0` has the names read once. The planner would walk the cards in order and look up each. */
const cardsWithWords = (storeId: string, words: string) => sql`(
  select * from cards where user_id = any (array(
    select user_id from regulars
    where store_id = ${storeId} and strpos(lower(concat(name, e'\\n', memo)), lower(${words})) > 0))
  offset 0)`;

interface CustomerRow {
  id: string;
  phone: string;
  name: string;
  visits: number;
  lastVisitDay: string | null;
  createdAt: string;
  cursor: string;
}

export async function listCustomers(
  scope: Scope,
  storeId: string,
  { digits, words, sort, awayDays, cursor }: CustomerSearch,
  limit: number,
) {
  const place = placeIn(sort, cursor);
  const among = words ? cardsWithWords(storeId, words) : undefined;
  const where = and(
    digits ? hasDigits(digits) : undefined,
    awayDays ? await isAwayFor(scope, storeId, awayDays) : undefined,
    cursor ? place.isAfter : undefined,
  );
  const order = sql`order by ${place.rank} desc, card_id desc`;
  const customers = await rows<CustomerRow>(
    scope.db,
    sql`select user_id as id, visits, last_visit_day as "lastVisitDay", created_at as "createdAt",
               ${place.cursor} as cursor, (select phone from users where id = page.user_id),
               coalesce((select name from regulars where user_id = page.user_id and store_id = ${storeId}), '') as name
        from (select * from ${customersOf(storeId, among)} customer where ${where ?? sql`true`} ${order} limit ${limit}) page
        ${order}`,
  );
  const ids = sql.param(customers.map(({ id }) => id));
  const held = await readCards(
    scope,
    sql`c.store_id = ${storeId} and c.user_id = any (${ids}) and ${isListed}`,
  );
  return customers.map((customer) => ({
    ...customer,
    maskedPhone: maskPhone(customer.phone),
    cards: held.filter(({ userId }) => userId === customer.id),
  }));
}
