import { repeatEarnMinutes } from "@store-stamp/contract/loyalty/counterEndpoints";
import { maskPhone } from "@store-stamp/contract/phone";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { type SQL, and, desc, eq, inArray, isNotNull, sql } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { only, rows } from "../db/query";
import { found } from "../http/found";
import { readStore } from "../stores/stores";
import { readCards } from "./cards";
import { cards, vouchers } from "./tables";
import { waitingVouchers } from "./vouchers";

/** A customer with two cards at a store is listed by the older. */
const isFirstCard = sql`not exists (
  select from cards older where older.user_id = ${cards.userId} and older.store_id = ${cards.storeId}
    and (older.created_at, older.id) < (${cards.createdAt}, ${cards.id}))`;

/** People who hold a card at the store, newest first. */
export function findCustomers(
  { db }: Scope,
  storeId: string,
  where: SQL | undefined,
  limit: number,
) {
  return db
    .select({
      id: users.id,
      phone: sql<string>`${users.phone}`,
      firstCardId: cards.id,
      createdAt: cards.createdAt,
    })
    .from(cards)
    .innerJoin(users, eq(users.id, cards.userId))
    .where(and(eq(cards.storeId, storeId), isNotNull(users.phone), isFirstCard, where))
    .orderBy(desc(cards.createdAt), desc(cards.id))
    .limit(limit);
}

export async function phoneOfCustomer(
  scope: Scope,
  storeId: string,
  customerId: string,
): Promise<string> {
  const [customer] = await findCustomers(scope, storeId, eq(cards.userId, customerId), 1);
  return found(customer).phone;
}

/** `digits` is the last four, or a whole number in E.164. */
export function hasDigits(digits: string): SQL {
  return digits.startsWith("+") ? eq(users.phone, digits) : eq(cards.lastFour, digits);
}

export async function listCustomers(
  scope: Scope,
  storeId: string,
  { digits, cursor }: { digits?: string; cursor?: string },
  limit: number,
) {
  const isOlder = sql`(${cards.createdAt}, ${cards.id}) < (select created_at, id from cards where id = ${cursor})`;
  const where = and(digits ? hasDigits(digits) : undefined, cursor ? isOlder : undefined);
  const customers = await findCustomers(scope, storeId, where, limit);
  const ids = sql.param(customers.map(({ id }) => id));
  const held = await readCards(scope, sql`c.store_id = ${storeId} and c.user_id = any (${ids})`);
  return customers.map((customer) => ({
    ...customer,
    maskedPhone: maskPhone(customer.phone),
    cards: held.filter(({ userId }) => userId === customer.id),
  }));
}

/** Two passes over the cards' entries, since a look-up for each would cost a long history more. */
async function visitsOn({ db }: Scope, cardIds: string[]) {
  const onTheCards = sql`ledger_entries where card_id = any (${sql.param(cardIds)}::uuid[])`;
  return only(
    await rows<{ visits: number; lastVisitDay: string | null; lastEarnAt: string | null }>(
      db,
      sql`select count(*) as visits, max(visit_day) as "lastVisitDay", max(earned_at) as "lastEarnAt"
          from (select visit_day, max(created_at) filter (where kind = 'earn') as earned_at
                from ${onTheCards} and visit_day is not null
                  and id not in (select undoes_id from ${onTheCards} and undoes_id is not null)
                group by visit_day) days`,
    ),
  );
}

/** What the keypad shows of a number. Only this store's data: other stores' customers look new. */
export async function describeCustomer(scope: Scope, storeId: string, phone: string) {
  const held = await readCards(
    scope,
    sql`c.store_id = ${storeId} and c.user_id = (select id from users where phone = ${phone})`,
  );
  const cardIds = held.map(({ id }) => id);
  const { visits, lastVisitDay, lastEarnAt } = await visitsOn(scope, cardIds);
  return {
    customerId: held[0]?.userId ?? null,
    maskedPhone: maskPhone(phone),
    cards: held,
    visits,
    visitedToday: lastVisitDay === businessDayAt(await readStore(scope, storeId), scope.now),
    lastEarnAt,
    justEarned:
      lastEarnAt !== null && new Date(lastEarnAt) > after(scope.now, -repeatEarnMinutes * minuteMs),
    waitingVouchers: await waitingVouchers(scope, inArray(vouchers.cardId, cardIds)),
  };
}
