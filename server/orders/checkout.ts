import type { CartLine } from "@store-stamp/contract/menu/cart";
import { acceptLines, priceCart, totalOf } from "@store-stamp/contract/menu/pricing";
import type { NewOrder } from "@store-stamp/contract/orders/endpoints";
import { maxOrderWon, orderLine } from "@store-stamp/contract/orders/order";
import { orderRefusals } from "@store-stamp/contract/orders/refusals";
import { businessDayAt, openStateAt } from "@store-stamp/contract/stores/hours";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Member } from "../auth/caller";
import type { Scope } from "../context";
import { only } from "../db/query";
import { itemsNamedBy } from "../menu/menus";
import { markPicksOrdered } from "../menu/orderedPicks";
import { lockStore } from "../stores/stores";
import { orders } from "./tables";
import { picksToOrder } from "./waitPicks";

/** Food that is confirmed as paid later than this is no longer wanted. */
const confirmWithinMs = 10 * minuteMs;

async function priceOrder(scope: Scope, request: NewOrder, picks?: CartLine[]) {
  const { storeId, items, expectedTotal } = request;
  const menu = await itemsNamedBy(scope, storeId, picks ? [] : items);
  const lines = picks ?? priceCart(acceptLines(items, menu), menu).items;
  const total = totalOf(lines);

  const flagged = lines.find(({ flag }) => flag !== null);
  if (flagged?.flag === "soldOut") throw orderRefusals.sold_out(flagged.name);
  if (flagged) throw orderRefusals.line_changed(flagged.name);
  if (total !== (expectedTotal ?? total)) throw orderRefusals.total_changed(total);
  if (total === 0) throw orderRefusals.nothing_to_pay();
  if (total > maxOrderWon) throw orderRefusals.total_too_large();
  return { lines, total };
}

/** The first phase of a payment: the order, with its charge due. No money has moved yet. */
export async function createOrder(scope: Scope, caller: Member, request: NewOrder) {
  const { db, now } = scope;
  const { storeId, waitId, method } = request;
  const { userId } = caller;
  const store = await lockStore(scope, storeId);
  if (!store.services.order || !scope.gateway) throw orderRefusals.ordering_off();
  if (openStateAt(store, now) !== "open") throw orderRefusals.store_not_open();
  if (!scope.gateway.methods.includes(method)) throw orderRefusals.method_unavailable();

  const picks = waitId ? await picksToOrder(scope, caller, waitId, request) : null;
  const { lines, total } = await priceOrder(scope, request, picks?.lines);
  const businessDay = businessDayAt(store, now);
  const { id } = only(
    await db
      .insert(orders)
      .values({
        ...{ storeId, userId, waitId, businessDay, total, method },
        orderNo: sql`(select coalesce(max(order_no), 0) + 1 from ${orders}
                      where store_id = ${storeId} and business_day = ${businessDay})`,
        items: orderLine.array().parse(lines),
        note: picks?.note || request.note,
        state: "pending_payment",
        payBy: after(now, confirmWithinMs),
        chargeDueAt: now,
        createdAt: now,
      })
      .returning({ id: orders.id }),
  );
  if (waitId) await markPicksOrdered(scope, waitId, id, lines);
  return id;
}
