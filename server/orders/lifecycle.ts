import { commonRefusals } from "@store-stamp/contract/http/refusal";
import {
  type CancelReason,
  type OrderState,
  callsOff,
  isActive,
  stepsAfter,
  unacceptedStates,
} from "@store-stamp/contract/orders/order";
import { orderRefusals } from "@store-stamp/contract/orders/refusals";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { and, eq, isNull, sql } from "drizzle-orm";

import { type Member, worksAt } from "../auth/caller";
import type { Scope } from "../context";
import { noteChange } from "../db/changes";
import { inTransaction, only } from "../db/query";
import { found } from "../http/found";
import { reopenPicks } from "../menu/orderedPicks";
import { readStore } from "../stores/stores";
import type { Chore } from "../work/chore";
import { calledOff, stepReached, tellCustomer } from "./notices";
import { type OrderRow, orders, payments } from "./tables";

/** Past its deadline an unpaid order is cancelled, whether or not its row says so yet. */
export function hasLapsed({ state, payBy }: OrderRow, now: Date): boolean {
  return state === "pending_payment" && payBy <= now;
}

export function requireOwnOrder(
  caller: Member,
  { userId, storeId }: Pick<OrderRow, "userId" | "storeId">,
): void {
  if (userId !== caller.userId && !worksAt(caller, storeId)) throw commonRefusals.not_found();
}

export async function updateOrder(scope: Scope, orderId: string, change: Partial<OrderRow>) {
  noteChange(scope, { topics: ["orders"], owners: [], things: [orderId] });
  return only(await scope.db.update(orders).set(change).where(eq(orders.id, orderId)).returning());
}

/** Ends a locked order. Whatever was paid for it becomes due for refund, and its picks reopen. */
export async function cancelOrder(scope: Scope, order: OrderRow, reason: CancelReason) {
  const { db, now } = scope;
  await db
    .update(payments)
    .set({ refundOwedAt: now, refundDueAt: now })
    .where(and(eq(payments.orderId, order.id), isNull(payments.refundOwedAt)));
  if (order.waitId) await reopenPicks(scope, order.waitId, order.id);
  await tellCustomer(scope, order, calledOff, { reason });
  return updateOrder(scope, order.id, { state: "cancelled", cancelReason: reason, note: "" });
}

/** Every change to an order or its payments starts here, so none acts on a lapsed order. */
export async function lockOrder(scope: Scope, orderId: string): Promise<OrderRow> {
  const order = found(
    (await scope.db.select().from(orders).where(eq(orders.id, orderId)).for("no key update"))[0],
  );
  return hasLapsed(order, scope.now) ? cancelOrder(scope, order, "unpaid") : order;
}

async function moveForward(scope: Scope, order: OrderRow, wanted: OrderState): Promise<void> {
  if (order.state === "pending_payment") throw orderRefusals.order_unpaid();
  const step = stepsAfter(order.state).find((later) => later === wanted);
  if (!step) throw orderRefusals.step_passed();
  const pickup = step === "picked_up" && {
    note: "",
    pickedUpAt: scope.now,
    pickupDay: businessDayAt(await readStore(scope, order.storeId), scope.now),
  };
  await updateOrder(scope, order.id, { state: step, ...pickup });
  await tellCustomer(scope, order, stepReached[step], {});
}

/** What staff or the customer ask of an order. */
export async function changeState(
  scope: Scope,
  caller: Member,
  orderId: string,
  wanted: OrderState,
  seen?: OrderState,
): Promise<void> {
  const order = await lockOrder(scope, orderId);
  requireOwnOrder(caller, order);
  const isStaff = worksAt(caller, order.storeId);
  if (!isStaff && !callsOff(wanted)) throw commonRefusals.forbidden();
  if (!isActive(order.state)) {
    throw order.cancelReason ? orderRefusals.order_cancelled() : orderRefusals.order_picked_up();
  }
  if (seen && seen !== order.state) throw orderRefusals.order_changed(order.state);
  if (!callsOff(wanted)) return moveForward(scope, order, wanted);

  const asCustomer = order.userId === caller.userId && unacceptedStates.includes(order.state);
  if (!asCustomer && !isStaff) throw orderRefusals.order_accepted();
  await cancelOrder(scope, order, asCustomer ? "customer" : "store");
}

const lapsesPerStep = 50;

export const cancelUnpaidOrders: Chore = {
  name: "cancel unpaid orders",
  everyMs: 1_000,
  run: (outside) =>
    inTransaction(outside, async (scope) => {
      const lapsed = await scope.db
        .select()
        .from(orders)
        .where(sql`${orders.state} = 'pending_payment' and ${orders.payBy} <= ${scope.now}`)
        .limit(lapsesPerStep)
        .for("no key update", { skipLocked: true });
      for (const order of lapsed) await cancelOrder(scope, order, "unpaid");
      return lapsed.length === lapsesPerStep ? "more" : "done";
    }),
};
