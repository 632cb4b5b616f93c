import { repeatEarnMinutes } from "@store-stamp/contract/loyalty/counterEndpoints";
import { maskPhone } from "@store-stamp/contract/phone";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, desc, eq, inArray, not, sql } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { firstRow, rows } from "../db/query";
import { found } from "../http/found";
import { readStore } from "../stores/stores";
import { readCards } from "./cards";
import { customersOf, hasDigits, isListed } from "./customerList";
import { readRegular } from "./regulars";
import { isUndone } from "./standing";
import { cards, ledgerEntries, vouchers } from "./tables";
import { waitingVouchers } from "./vouchers";

/** Also of someone whose only entry was just undone, since staff may have their screen open. */
export async function phoneOfCustomer(
  { db }: Scope,
  storeId: string,
  customerId: string,
): Promise<string> {
  const [customer] = await db
    .select({ phone: users.phone })
    .from(cards)
    .innerJoin(users, eq(users.id, cards.userId))
    .where(and(eq(cards.storeId, storeId), eq(cards.userId, customerId)));
  return found(customer?.phone);
}

export async function phonesEndingIn({ db }: Scope, storeId: string, lastFour: string) {
  const matches = await rows<{ phone: string }>(
    db,
    sql`select (select phone from users where id = user_id) from ${customersOf(storeId)} customer
        where ${hasDigits(lastFour)}`,
  );
  return matches.map(({ phone }) => phone);
}

async function lastEarnOn({ db }: Scope, cardId: string): Promise<number> {
  const [earn] = await db
    .select({ at: ledgerEntries.createdAt })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.cardId, cardId), eq(ledgerEntries.kind, "earn"), not(isUndone)))
    .orderBy(desc(ledgerEntries.cardId), desc(ledgerEntries.id))
    .limit(1);
  return earn?.at.getTime() ?? 0;
}

/** What the keypad shows of a number. Only this store's data: other stores' customers look new. */
export async function describeCustomer(
  scope: Scope,
  storeId: string,
  phone: string,
  { withVoidCards = false } = {},
) {
  const held = await readCards(
    scope,
    sql`c.store_id = ${storeId} and c.${hasDigits(phone)} and ${withVoidCards ? sql`true` : isListed}`,
  );
  const cardIds = held.map(({ id }) => id);
  const known = await firstRow<{ visits: number; lastVisitDay: string | null; imported: boolean }>(
    scope.db,
    sql`select visits, last_visit_day as "lastVisitDay", is_imported as imported
        from ${customersOf(storeId)} customer where ${hasDigits(phone)}`,
  );
  const { visits = 0, lastVisitDay = null, imported = false } = known ?? {};
  let lastEarnMs = 0;
  for (const id of cardIds) lastEarnMs = Math.max(lastEarnMs, await lastEarnOn(scope, id));
  return {
    customerId: held[0]?.userId ?? null,
    maskedPhone: maskPhone(phone),
    ...(await readRegular(scope, storeId, held[0]?.userId)),
    ...{ cards: held, visits, lastVisitDay, imported },
    visitedToday: lastVisitDay === businessDayAt(await readStore(scope, storeId), scope.now),
    lastEarnAt: lastEarnMs ? new Date(lastEarnMs) : null,
    justEarned: lastEarnMs > after(scope.now, -repeatEarnMinutes * minuteMs).getTime(),
    waitingVouchers: await waitingVouchers(scope, inArray(vouchers.cardId, cardIds)),
  };
}
