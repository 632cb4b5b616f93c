import type { Deposit } from "@store-stamp/contract/orders/endpoints";
import { and, eq, isNull } from "drizzle-orm";

import type { Scope } from "../context";
import type { ChargeOutcome } from "./gateway";
import { cancelOrder, lockOrder, updateOrder } from "./lifecycle";
import { accountIssued, moneyReturned, stepReached, tellCustomer } from "./notices";
import { type OrderRow, type PaymentRow, payments } from "./tables";

/** Money pays an order that awaits exactly that sum. Any other money goes back. */
async function receive(scope: Scope, order: OrderRow, ref: string, amount: number): Promise<void> {
  const { db, now } = scope;
  const paysOrder = order.state === "pending_payment" && amount === order.total;
  const refund = !paysOrder && { refundOwedAt: now, refundDueAt: now };
  const [isNew] = await db
    .insert(payments)
    .values({ orderId: order.id, ref, amount, receivedAt: now, ...refund })
    .onConflictDoNothing()
    .returning({ id: payments.id });
  if (!isNew || !paysOrder) return;
  await updateOrder(scope, order.id, { state: "paid", paidAt: now });
  await tellCustomer(scope, order, stepReached.paid, { total: amount });
}

export async function recordDeposit(scope: Scope, deposit: Deposit): Promise<void> {
  await receive(scope, await lockOrder(scope, deposit.orderId), deposit.depositRef, deposit.amount);
}

export async function recordCharge(scope: Scope, orderId: string, outcome: ChargeOutcome) {
  const order = await lockOrder(scope, orderId);
  if (!order.chargeDueAt) return;
  const paymentRef = outcome.status === "declined" ? null : outcome.paymentRef;
  await updateOrder(scope, orderId, { chargeDueAt: null, paymentRef });

  if (outcome.status === "paid") return receive(scope, order, outcome.paymentRef, order.total);
  if (order.state !== "pending_payment") return;
  if (outcome.status === "declined") {
    await cancelOrder(scope, order, "declined");
    return;
  }
  const { bank, account, deadline } = outcome;
  await updateOrder(scope, orderId, {
    vaccountBank: bank,
    vaccountNumber: account,
    payBy: new Date(deadline),
  });
  await tellCustomer(scope, order, accountIssued, { bank, account, deadline, total: order.total });
}

export async function recordRefund(scope: Scope, payment: PaymentRow): Promise<void> {
  const { db, now } = scope;
  const order = await lockOrder(scope, payment.orderId);
  const [isNew] = await db
    .update(payments)
    .set({ refundDueAt: null, refundedAt: now })
    .where(and(eq(payments.id, payment.id), isNull(payments.refundedAt)))
    .returning({ id: payments.id });
  if (!isNew) return;
  await tellCustomer(scope, order, moneyReturned, { amount: payment.amount });

  // An order that was never paid stays `cancelled`, whatever late money came and went.
  if (order.state !== "cancelled" || !order.paidAt) return;
  const stillHeld = and(eq(payments.orderId, order.id), isNull(payments.refundedAt));
  if ((await db.$count(payments, stillHeld)) === 0) {
    await updateOrder(scope, order.id, { state: "refunded" });
  }
}
