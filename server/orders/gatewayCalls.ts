import type { OrderLine } from "@store-stamp/contract/orders/order";
import { type SQL, and, eq, isNotNull, lte, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { type Scope, openScope, perServer } from "../context";
import type { Committing } from "../db/commit";
import { inTransaction } from "../db/query";
import { backgroundChore } from "../work/backgroundChore";
import { lapseOf, lockOrder } from "./lifecycle";
import { recordCharge, recordRefund } from "./money";
import { askForRefundAccount } from "./refundAccounts";
import { orders, payments } from "./tables";

/** A call that this server has claimed. Until the claim runs out, no other makes the same call. */
type Call = () => Promise<void>;

/** Longer than a call can last, and longer still the longer the gateway has been failing. */
function nextTry(now: Date, firstTry: PgColumn): SQL {
  return sql`${now}::timestamptz
    + least(greatest((${now}::timestamptz - ${firstTry}) / 4, interval '15 seconds'), interval '1 hour')`;
}

function nameOf([first, ...others]: OrderLine[]): string {
  return `${first?.name}${others.length > 0 ? ` 외 ${others.length}건` : ""}`;
}

async function claimCharges(scope: Scope, limit: number, only?: SQL): Promise<Call[]> {
  const { db, now, gateway, publicUrl } = scope;
  if (!gateway) return [];
  const due = db
    .select({ id: orders.id })
    .from(orders)
    .where(and(lte(orders.chargeDueAt, now), only))
    .orderBy(orders.chargeDueAt)
    .limit(limit)
    .for("no key update", { skipLocked: true });
  const claimed = await db
    .update(orders)
    .set({ chargeDueAt: nextTry(now, orders.createdAt) })
    .where(sql`${orders.id} = any (array(${due}))`)
    .returning({
      order: orders,
      phone: sql<string | null>`(select u.phone from ${users} u where u.id = orders.user_id)`,
    });
  return claimed.map(({ order, phone }) => async () => {
    const { id: orderId, storeId, method, total: amount } = order;
    const abandoned = order.state !== "pending_payment" || lapseOf(order, now) !== null;
    const outcome = await gateway.pay({
      ...{ id: `pay_${orderId}`, orderId, storeId, method, amount, phone, abandoned },
      orderName: nameOf(order.items),
      returnUrl: publicUrl && `${publicUrl}/orders/${orderId}`,
    });
    if (!outcome) return;
    await inTransaction(openScope(scope), (later) => recordCharge(later, orderId, outcome));
  });
}

async function claimRefunds(scope: Scope, limit: number, only?: SQL): Promise<Call[]> {
  const { db, now, gateway } = scope;
  if (!gateway) return [];
  const due = db
    .select({ id: payments.id })
    .from(payments)
    .where(and(lte(payments.refundDueAt, now), only))
    .orderBy(payments.refundDueAt)
    .limit(limit)
    .for("no key update", { skipLocked: true });
  const claimed = await db
    .update(payments)
    .set({ refundDueAt: nextTry(now, payments.refundOwedAt) })
    .where(sql`${payments.id} = any (array(${due}))`)
    .returning({
      payment: payments,
      phone: sql<string | null>`(select u.phone from ${orders} o join ${users} u on u.id = o.user_id
                                 where o.id = payments.order_id)`,
      refundAccount:
        sql`(select o.refund_account from ${orders} o where o.id = payments.order_id)`.mapWith(
          orders.refundAccount,
        ),
    });
  return claimed.map(({ payment, ...payee }) => async () => {
    const { id, orderId, ref: paymentRef, amount } = payment;
    const outcome = await gateway.refund({
      id: `refund_${id}`,
      orderId,
      paymentRef,
      amount,
      ...payee,
    });
    if (!outcome) return;
    await inTransaction(openScope(scope), (later) =>
      outcome.status === "refunded"
        ? recordRefund(later, payment)
        : askForRefundAccount(later, payment, payee.refundAccount),
    );
  });
}

const chargesByOrder = perServer(() => new Map<string, Promise<void>>());

async function awaitCharge(scope: Scope, orderId: string, claimed?: Call): Promise<void> {
  const underWay = chargesByOrder(scope);
  if (claimed)
    underWay.set(
      orderId,
      claimed().finally(() => underWay.delete(orderId)),
    );
  // A twin request waits for the same call.
  await underWay.get(orderId);
}

/**
 * Makes a new order's charge once the write has committed, so that the reply can tell of it. The
 * call is claimed before the commit, or the chore could take it first.
 */
export async function chargeAfterCommit(scope: Committing, orderId: string): Promise<void> {
  const [claimed] = await claimCharges(scope, 1, eq(orders.id, orderId));
  scope.afterCommit((outside) => awaitCharge(outside, orderId, claimed));
}

/** Outside any transaction: makes an order's charge if it is due, or waits for one under way. */
export async function finishCharge(scope: Scope, orderId: string): Promise<void> {
  const [claimed] = await claimCharges(scope, 1, eq(orders.id, orderId));
  await awaitCharge(scope, orderId, claimed);
}

const refundsAtOnce = 10;

/** The same for the refunds that the write has made due on an order. */
export async function refundAfterCommit(scope: Committing, orderId: string): Promise<void> {
  const refunds = await claimRefunds(scope, refundsAtOnce, eq(payments.orderId, orderId));
  for (const refund of refunds) scope.afterCommit(refund);
}

/** Repeats an order's unanswered calls once the write has committed, ahead of their turn. */
export async function askAgainAfterCommit(scope: Committing, orderId: string): Promise<void> {
  const { db, now } = scope;
  const { chargeDueAt } = await lockOrder(scope, orderId);
  if (chargeDueAt) await db.update(orders).set({ chargeDueAt: now }).where(eq(orders.id, orderId));
  await db
    .update(payments)
    .set({ refundDueAt: now })
    .where(and(eq(payments.orderId, orderId), isNotNull(payments.refundDueAt)));
  await chargeAfterCommit(scope, orderId);
  await refundAfterCommit(scope, orderId);
}

/** Finishes whatever a failure, a timeout or a crash left. It never gives up. */
export const finishPayments = backgroundChore({
  name: "finish payments",
  everyMs: 1_000,
  mostUnderWay: 128,
  async claim(scope, limit) {
    const charges = await claimCharges(scope, limit);
    return [...charges, ...(await claimRefunds(scope, limit - charges.length))];
  },
  handle: (_, call) => call(),
});
