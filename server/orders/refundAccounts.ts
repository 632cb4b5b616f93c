import { isDeepStrictEqual } from "node:util";

import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { RefundAccount } from "@store-stamp/contract/orders/order";
import { orderRefusals } from "@store-stamp/contract/orders/refusals";
import { and, eq, isNotNull } from "drizzle-orm";

import type { Member } from "../auth/caller";
import type { Scope } from "../context";
import { lockOrder, updateOrder } from "./lifecycle";
import { accountWanted, tellCustomer } from "./notices";
import { type PaymentRow, payments } from "./tables";

export const noRefundAccount = { needsRefundAccount: false, refundAccount: null };

export async function owesRefund({ db }: Scope, orderId: string): Promise<boolean> {
  const isOwed = and(eq(payments.orderId, orderId), isNotNull(payments.refundDueAt));
  return (await db.$count(payments, isOwed)) > 0;
}

/** The gateway cannot refund to the account that it was `sent`, or without one. */
export async function askForRefundAccount(
  scope: Scope,
  { orderId, amount }: PaymentRow,
  sent: RefundAccount | null,
): Promise<void> {
  const order = await lockOrder(scope, orderId);
  const isNews = !order.needsRefundAccount && isDeepStrictEqual(order.refundAccount, sent);
  if (!isNews || !(await owesRefund(scope, orderId))) return;
  await updateOrder(scope, orderId, { needsRefundAccount: true, refundAccount: null });
  await tellCustomer(scope, order, accountWanted, { amount });
}

export async function saveRefundAccount(
  scope: Scope,
  caller: Member,
  orderId: string,
  refundAccount: RefundAccount,
): Promise<void> {
  const order = await lockOrder(scope, orderId);
  if (order.userId !== caller.userId) throw commonRefusals.not_found();
  if (!order.needsRefundAccount) throw orderRefusals.no_account_needed();
  await updateOrder(scope, orderId, { needsRefundAccount: false, refundAccount });
}
