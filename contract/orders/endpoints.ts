import { z } from "zod";

import { endpoint } from "../http/endpoint";
import {
  flag,
  id,
  idParams,
  pageOf,
  pageQuery,
  serialId,
  storeParams,
  text,
  wholeNumber,
} from "../http/fields";
import { problem } from "../http/inputProblems";
import { cartNote, lineInputs } from "../menu/cart";
import { order, orderStates, paymentMethods, queuedOrder, refundAccount } from "./order";

const newOrder = z
  .object({
    storeId: id,
    /** With `waitId` they must be that wait's picks, and may be left out. */
    items: lineInputs.default([]),
    method: z.enum(
      paymentMethods,
      problem({
        ko: "결제 수단은 card, vaccount, mobile 중 하나여야 해요.",
        en: "The method must be card, vaccount or mobile.",
      }),
    ),
    waitId: id.nullish(),
    /** A wait's own note takes its place. */
    note: cartNote.optional(),
    /** The total that the customer was shown. It sets no price: any other total is refused. */
    expectedTotal: z.int().optional(),
  })
  .refine(({ items, waitId }) => items.length > 0 || waitId, {
    path: ["items"],
    error: problem({ ko: "메뉴를 하나 이상 담아 주세요.", en: "Pick at least one item." }),
  });
export type NewOrder = z.output<typeof newOrder>;

export const placeOrder = endpoint({
  method: "POST",
  path: "/orders",
  summary: "Order and pay. The state is `pending_payment` until the gateway has the money",
  access: ["customer"],
  changes: ["cart", "orders"],
  keyLastsForGood: true,
  body: newOrder,
  reply: order,
});

export const getOrder = endpoint({
  method: "GET",
  path: "/orders/:id",
  summary: "An order's status and receipt, for its customer and its store's staff",
  access: ["customer", "staff"],
  reads: ["orders"],
  params: idParams,
  reply: order,
});

export const setOrderState = endpoint({
  method: "POST",
  path: "/orders/:id/state",
  summary: "Staff move an order forward. `cancelled` calls it off and refunds what was paid",
  access: ["customer", "staff"],
  changes: ["orders"],
  params: idParams,
  body: z.object({
    state: z.enum(orderStates),
    /** As last read. If the order has moved on since, nothing happens: 409. */
    saw: z.object({ state: z.enum(orderStates) }).optional(),
  }),
  reply: order,
});

export const giveRefundAccount = endpoint({
  method: "POST",
  path: "/orders/:id/refund-account",
  summary: "The customer says where a refund goes, once the order has `needsRefundAccount`",
  access: ["customer"],
  changes: ["orders"],
  params: idParams,
  body: refundAccount,
  reply: order,
});

export const listMyOrders = endpoint({
  method: "GET",
  path: "/orders",
  summary: "The caller's orders, newest first, or with `active` only those under way",
  access: ["customer"],
  reads: ["orders"],
  query: pageQuery(serialId).extend({ active: flag }),
  reply: pageOf(order),
});

export const listOrderQueue = endpoint({
  method: "GET",
  path: "/stores/:storeId/orders",
  summary: "The paid orders that a store has yet to hand over, oldest first",
  access: ["staff"],
  reads: ["orders"],
  params: storeParams,
  query: pageQuery(serialId),
  reply: pageOf(queuedOrder),
});

const deposit = z.object({
  orderId: id,
  /** The gateway's name for this one deposit. A second report of it changes nothing. */
  depositRef: text({ ko: "depositRef", en: "depositRef" }, 200),
  amount: wholeNumber({ ko: "입금액", en: "The amount" }, 1, 2_000_000_000),
});
export type Deposit = z.output<typeof deposit>;

export const reportDeposit = endpoint({
  method: "POST",
  path: "/payments/deposits",
  summary: "For the gateway, signed as Standard Webhooks: money reached a virtual account",
  access: ["guest"],
  changes: ["orders"],
  signed: true,
  body: deposit,
});

export const reportReversal = endpoint({
  method: "POST",
  path: "/payments/reversals",
  summary: "For the gateway, signed as Standard Webhooks: the bank has taken a deposit back",
  access: ["guest"],
  changes: ["orders"],
  signed: true,
  body: deposit,
});

export const reportPaymentChange = endpoint({
  method: "POST",
  path: "/payments/changes",
  summary: "For the gateway, signed as Standard Webhooks: repeat an order's open calls now",
  access: ["guest"],
  changes: ["orders"],
  signed: true,
  body: z.object({ orderId: id }),
});

export const makeDemoDeposit = endpoint({
  method: "POST",
  path: "/demo/orders/:id/deposit",
  summary: "Demo only: pay an order's total into its test account",
  access: ["guest"],
  changes: ["orders"],
  params: idParams,
});
