import type { IncomingHttpHeaders } from "node:http";

import { text } from "@store-stamp/contract/http/fields";
import type { PayMethod } from "@store-stamp/contract/orders/order";
import { z } from "zod";

export interface Charge {
  /** The same on every retry, so that the gateway charges once. */
  id: string;
  orderId: string;
  storeId: string;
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
]);
export type ChargeOutcome = z.output<typeof chargeOutcome>;

export const refundOutcome = z.object({ status: z.literal("refunded") });

/** The only way in which money moves. No call rejects, and none is made inside a transaction. */
export interface PaymentGateway {
  /** Null when the outcome is not known, so the customer may or may not have been charged. */
  pay(charge: Charge): Promise<ChargeOutcome | null>;
  /** Whether the gateway confirmed it. */
  refund(refund: Refund): Promise<boolean>;
  /** Whether a callback is the gateway's own. */
  hasSigned(bodyText: string, headers: IncomingHttpHeaders): boolean;
}
