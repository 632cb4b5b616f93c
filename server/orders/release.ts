import { unacceptedStates } from "@store-stamp/contract/orders/order";
import { and, eq, inArray } from "drizzle-orm";

import type { Scope } from "../context";
import { maskQuotes } from "../db/quotes";
import { cancelOrder } from "./lifecycle";
import { orders } from "./tables";

/**
 * For account deletion. Unaccepted orders are cancelled, and the chore
 * refunds them. Every order keeps its amounts, tied to nobody.
 */
export async function releaseOrders(scope: Scope, userId: string, phone: string): Promise<void> {
  const { db } = scope;
  const isTheirs = eq(orders.userId, userId);
  const unaccepted = await db
    .select()
    .from(orders)
    .where(and(isTheirs, inArray(orders.state, unacceptedStates)))
    .for("no key update");
  for (const order of unaccepted) await cancelOrder(scope, { ...order, userId: null }, "customer");
  await db
    .update(orders)
    .set({ userId: null, waitId: null, note: "", refundAccount: null })
    .where(isTheirs);
  await maskQuotes(db, orders.note, phone);
}
