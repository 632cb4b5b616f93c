import { languages } from "@store-stamp/contract/language";
import { channels, noticeKinds } from "@store-stamp/contract/notices/notice";
import { paymentMethods, refundAccount } from "@store-stamp/contract/orders/order";
import { z } from "zod";

import type { RelayMessage } from "../notices/relay";
import { type Charge, type Refund, chargeOutcome, refundOutcome } from "../orders/gateway";

const callId = z.string().describe("The same on every retry");

const message = z.object({
  id: callId,
  channel: z.enum(channels),
  to: z.string().describe("An E.164 number or a push token"),
  kind: z.enum([...noticeKinds, "code"]),
  template: z.string(),
  language: z.enum(languages),
  variables: z.record(z.string(), z.union([z.string(), z.number()])),
  body: z.string(),
}) satisfies z.ZodType<RelayMessage>;

const charge = z.object({
  type: z.literal("pay"),
  id: callId,
  orderId: z.string(),
  storeId: z.string(),
  orderName: z.string(),
  returnUrl: z.string().nullable().describe("Where to send the payer afterwards"),
  method: z.enum(paymentMethods),
  amount: z.int(),
  phone: z.string().nullable(),
  abandoned: z.boolean().describe("The order has ended: report an earlier outcome, or decline"),
}) satisfies z.ZodType<Charge>;

const refund = z.object({
  type: z.literal("refund"),
  id: callId,
  orderId: z.string(),
  paymentRef: z.string(),
  amount: z.int(),
  phone: z.string().nullable(),
  refundAccount: refundAccount.nullable().describe("Given after a reply of `needs_account`"),
}) satisfies z.ZodType<Refund>;

/** What the server posts to the operator's own services, for the API document. */
export const outgoingCalls: Record<
  string,
  { summary: string; body: z.ZodType; reply?: z.ZodType }
> = {
  sendMessage: { summary: "To RELAY_URL: send a message. Any 2xx means sent", body: message },
  charge: { summary: "To PAYMENT_URL: charge for an order", body: charge, reply: chargeOutcome },
  refund: { summary: "To PAYMENT_URL: return a payment", body: refund, reply: refundOutcome },
};
