import type { Deposit } from "@store-stamp/contract/orders/endpoints";
import { isActive } from "@store-stamp/contract/orders/order";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq, isNotNull, isNull } from "drizzle-orm";

import type { Scope } from "../context";
import type { ChargeOutcome } from "./gateway";
import { cancelOrder, lockOrder, updateOrder } from "./lifecycle";
import { accountIssued, moneyReturned, stepReached, tellCustomer } from "./notices";
import { noRefundAccount, owesRefund } from "./refundAccounts";
import { type OrderRow, type PaymentRow, payments } from "./tables";

const acceptWithinMs = 30 * minuteMs;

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
  await updateOrder(scope, order.id, {
    state: "paid",
    paidAt: now,
    acceptBy: after(now, acceptWithinMs),
  });
  await tellCustomer(scope, order, stepReached.paid, { total: amount });
}

export async function recordDeposit(scope: Scope, deposit: Deposit): Promise<void> {
  await receive(scope, await lockOrder(scope, deposit.orderId), deposit.depositRef, deposit.amount);
}

/** The bank has taken a deposit back. An order that it paid for ends, with nothing to refund. */
export async function recordReversal(scope: Scope, { orderId, depositRef: ref, amount }: Deposit) {
  const { db, now } = scope;
  const order = await lockOrder(scope, orderId);
  const isIt = and(eq(payments.orderId, orderId), eq(payments.ref, ref));
  const [known] = await db.select().from(payments).where(isIt);
  if (known?.reversedAt) return;
  const reversal = { reversedAt: now, refundOwedAt: null, refundDueAt: null };
  // One that overtakes its deposit's report is kept, so that the report then changes nothing.
  if (known) await db.update(payments).set(reversal).where(isIt);
  else await db.insert(payments).values({ orderId, ref, amount, receivedAt: now, ...reversal });

  const paidForOrder = known?.refundOwedAt === null;
  if (paidForOrder && isActive(order.state)) await cancelOrder(scope, order, "reversed");
  else if (paidForOrder || known?.refundedAt)
    scope.log.warn({ orderId, amount }, "A deposit was reversed after its pickup or its refund");
  await closeRefunds(scope, order);
}

export async function recordCharge(scope: Scope, orderId: string, outcome: ChargeOutcome) {
  const order = await lockOrder(scope, orderId);
  if (!order.chargeDueAt) return;
  if (outcome.status === "awaiting_payer") {
    if (order.state === "pending_payment")
      await updateOrder(scope, orderId, { payUrl: outcome.url });
    return;
  }
  const paymentRef = outcome.status === "declined" ? null : outcome.paymentRef;
  await updateOrder(scope, orderId, { chargeDueAt: null, paymentRef, payUrl: null });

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
  await closeRefunds(scope, order);
}

/** Once nothing more is owed, the customer's account is forgotten. */
async function closeRefunds(scope: Scope, { id, state, paidAt, total }: OrderRow): Promise<void> {
  if (await owesRefund(scope, id)) return;
  const totalWentBack = and(
    eq(payments.orderId, id),
    eq(payments.amount, total),
    isNotNull(payments.refundedAt),
  );
  // An order that was never paid stays `cancelled`, whatever late money came and went.
  const isRefunded =
    state === "cancelled" && paidAt && (await scope.db.$count(payments, totalWentBack)) > 0;
  await updateOrder(scope, id, { ...noRefundAccount, ...(isRefunded && { state: "refunded" }) });
}
