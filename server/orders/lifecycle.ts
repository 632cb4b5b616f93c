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
import { type SQL, and, eq, isNull, sql } from "drizzle-orm";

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

/** Past its deadline an order is cancelled, whether or not its row says so yet. This says why. */
export function lapseOf({ state, payBy, acceptBy }: OrderRow, now: Date): CancelReason | null {
  if (state === "pending_payment" && payBy <= now) return "unpaid";
  return state === "paid" && acceptBy && acceptBy <= now ? "unaccepted" : null;
}

/** The same in SQL. It is null, not false, for a paid order with no deadline. */
export function hasLapsed(now: Date): SQL {
  return sql`(${orders.state} = 'pending_payment' and ${orders.payBy} <= ${now}
           or ${orders.state} = 'paid' and ${orders.acceptBy} <= ${now})`;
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
    .where(
      and(
        eq(payments.orderId, order.id),
        isNull(payments.refundOwedAt),
        isNull(payments.reversedAt),
      ),
    );
  if (order.waitId) {
    await reopenPicks(scope, order.waitId, order.id);
    noteChange(scope, { topics: ["cart"], owners: [], things: [order.waitId] });
  }
  await tellCustomer(scope, order, calledOff, { reason });
  return updateOrder(scope, order.id, {
    state: "cancelled",
    cancelReason: reason,
    note: "",
    payUrl: null,
  });
}

/** Every change to an order or its payments starts here, so none acts on a lapsed order. */
export async function lockOrder(scope: Scope, orderId: string): Promise<OrderRow> {
  const order = found(
    (await scope.db.select().from(orders).where(eq(orders.id, orderId)).for("no key update"))[0],
  );
  const lapse = lapseOf(order, scope.now);
  return lapse ? cancelOrder(scope, order, lapse) : order;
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

export const cancelLapsedOrders: Chore = {
  name: "cancel lapsed orders",
  everyMs: 1_000,
  run: (outside) =>
    inTransaction(outside, async (scope) => {
      const lapsed = await scope.db
        .select({ id: orders.id })
        .from(orders)
        .where(hasLapsed(scope.now))
        .limit(lapsesPerStep)
        .for("no key update", { skipLocked: true });
      for (const { id } of lapsed) await lockOrder(scope, id);
      return lapsed.length === lapsesPerStep ? "more" : "done";
    }),
};
