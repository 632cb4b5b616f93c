import type { IncomingHttpHeaders } from "node:http";

import { text } from "@store-stamp/contract/http/fields";
import type { PayMethod, RefundAccount } from "@store-stamp/contract/orders/order";
import { z } from "zod";

export interface Charge {
  /** The same on every retry, so that the gateway charges once. */
  id: string;
  orderId: string;
  storeId: string;
  /** For the payer's statement: `라테 외 2건`. */
  orderName: string;
  /** Order status. Null on a server with no address for links. */
  returnUrl: string | null;
  method: PayMethod;
  amount: number;
  /** Whom to bill. Null once the customer has deleted their account. */
  phone: string | null;
  /** True once the order has ended: the gateway should report an earlier outcome, or decline. */
  abandoned: boolean;
}

export interface Refund {
  /** The same on every retry, so that the gateway refunds once. */
  id: string;
  orderId: string;
  /** The charge's `paymentRef`, or the deposit's `depositRef`. */
  paymentRef: string;
  amount: number;
  /** Null once the customer has deleted their account, and can give no account for it. */
  phone: string | null;
  /** Null until the gateway has asked for one and the customer has given it. */
  refundAccount: RefundAccount | null;
}

const label = text({ ko: "결제 정보", en: "A payment detail" }, 200);

export const chargeOutcome = z.discriminatedUnion("status", [
  z.object({ status: z.literal("paid"), paymentRef: label }),
  z.object({
    status: z.literal("awaiting_deposit"),
    paymentRef: label,
    bank: label,
    account: label,
    deadline: z.iso.datetime({ offset: true }),
  }),
  z.object({ status: z.literal("declined") }),
  z.object({
    status: z.literal("awaiting_payer"),
    url: z.url({ protocol: /^https?$/, normalize: true }).max(2_000),
  }),
]);
export type ChargeOutcome = z.output<typeof chargeOutcome>;

export const refundOutcome = z.object({ status: z.enum(["refunded", "needs_account"]) });
export type RefundOutcome = z.output<typeof refundOutcome>;

/** The only way in which money moves. No call rejects, and none is made inside a transaction. */
export interface PaymentGateway {
  methods: readonly PayMethod[];
  /** Null when the outcome is not known, so the customer may or may not have been charged. */
  pay(charge: Charge): Promise<ChargeOutcome | null>;
  refund(refund: Refund): Promise<RefundOutcome | null>;
  /** Whether a callback is the gateway's own. */
  hasSigned(bodyText: string, headers: IncomingHttpHeaders): boolean;
}
