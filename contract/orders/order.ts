import { z } from "zod";

import { id, instant, text } from "../http/fields";
import { problem } from "../http/inputProblems";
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

export const cancelReasons = [
  "customer",
  "store",
  "declined",
  "unpaid",
  "unaccepted",
  "reversed",
] as const;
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

const accountProblem = problem({
  ko: "계좌번호는 숫자 6~20자리로 적어 주세요.",
  en: "An account number has 6 to 20 digits.",
});

/** Where a refund goes when it cannot go back the way that the money came. */
export const refundAccount = z.object({
  bank: text({ ko: "은행", en: "The bank" }, 30),
  accountNumber: z
    .string(accountProblem)
    .overwrite((typed) => typed.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}.]/gu, ""))
    .regex(/^\d{6,20}$/, accountProblem),
  holder: text({ ko: "예금주", en: "The holder's name" }, 60),
});
export type RefundAccount = z.output<typeof refundAccount>;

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
  /** The wait whose picks it was made from. */
  waitId: id.nullable(),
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
  /** The page on which the payer has yet to approve the payment. */
  payUrl: z.string().nullable(),
  /** These three are there once a virtual account has been issued. */
  vaccountBank: z.string().optional(),
  vaccountNumber: z.string().optional(),
  vaccountDeadline: instant.optional(),
  /** Won on their way back to the customer, and won that the gateway has given back. */
  refundPending: z.number(),
  refunded: z.number(),
  /** The refund waits for the customer to say which account it goes to. */
  needsRefundAccount: z.boolean(),
  createdAt: instant,
  paidAt: instant.nullable(),
  /** When it is cancelled and refunded if it is still `paid`. */
  acceptBy: instant.nullable(),
  serverTime: instant,
});
export type Order = z.infer<typeof order>;

export const queuedOrder = order.extend({
  maskedPhone: z.string(),
  /** The waiting party whose picks it was made from. */
  party: z.object({ queueNo: z.int(), table: z.string().nullable() }).nullable(),
});
export type QueuedOrder = z.infer<typeof queuedOrder>;
