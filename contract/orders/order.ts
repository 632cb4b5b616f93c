import { z } from "zod";

import { id, instant } from "../http/fields";
import { englishNames } from "../menu/cart";

export const maxOrderWon = 10_000_000;

export const paymentMethods = ["card", "vaccount", "mobile"] as const;
export type PayMethod = (typeof paymentMethods)[number];

const staffSteps = ["accepted", "preparing", "ready", "picked_up"] as const;
export type StaffStep = (typeof staffSteps)[number];

/** A paid order only moves forward through these, and may skip some. */
export const orderSteps = ["paid", ...staffSteps] as const;
export type OrderStep = (typeof orderSteps)[number];

/** A paid order that is called off is `cancelled` until the gateway confirms its refund. */
export const orderStates = ["pending_payment", ...orderSteps, "cancelled", "refunded"] as const;
export type OrderState = (typeof orderStates)[number];

export const cancelReasons = ["customer", "store", "declined", "unpaid"] as const;
export type CancelReason = (typeof cancelReasons)[number];

/** What the store has been paid for and has yet to hand over. */
const queuedStates: OrderState[] = ["paid", "accepted", "preparing", "ready"];
/** The customer may cancel in these states alone. */
export const unacceptedStates: OrderState[] = ["pending_payment", "paid"];

export function isActive(state: OrderState): boolean {
  return state === "pending_payment" || queuedStates.includes(state);
}

export function callsOff(state: OrderState): boolean {
  return state === "cancelled" || state === "refunded";
}

/** The steps that staff may move an order to. */
export function stepsAfter(state: OrderState): StaffStep[] {
  const place = orderSteps.findIndex((step) => step === state);
  return place < 0 ? [] : staffSteps.slice(place);
}

export const orderLine = z.object({
  menuItemId: id,
  name: z.string(),
  qty: z.int(),
  options: z.array(z.string()),
  optionNames: z.array(z.string()),
  ...englishNames,
  /** The price of one, with its options. */
  price: z.int(),
});
export type OrderLine = z.infer<typeof orderLine>;

export const order = z.object({
  id,
  storeId: id,
  storeName: z.string(),
  /** Restarts each business day. */
  orderNo: z.int(),
  state: z.enum(orderStates),
  cancelReason: z.enum(cancelReasons).nullable(),
  items: z.array(orderLine),
  /** The cart's note to the store. It is erased once the order has ended. */
  note: z.string(),
  total: z.int(),
  method: z.enum(paymentMethods),
  /** Null until the gateway has answered. */
  paymentRef: z.string().nullable(),
  /** These three are there once a virtual account has been issued. */
  vaccountBank: z.string().optional(),
  vaccountNumber: z.string().optional(),
  vaccountDeadline: instant.optional(),
  /** Won on their way back to the customer, and won that the gateway has given back. */
  refundPending: z.number(),
  refunded: z.number(),
  createdAt: instant,
  paidAt: instant.nullable(),
  serverTime: instant,
});
export type Order = z.infer<typeof order>;

export const queuedOrder = order.extend({
  maskedPhone: z.string(),
  /** The waiting party whose picks it was made from. */
  party: z.object({ queueNo: z.int(), table: z.string().nullable() }).nullable(),
});
export type QueuedOrder = z.infer<typeof queuedOrder>;
