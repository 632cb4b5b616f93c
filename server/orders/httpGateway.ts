import type { PayMethod } from "@store-stamp/contract/orders/order";
import type { z } from "zod";

import { type SignedService, hasSigned, signedPost } from "../http/signedPost";
import type { Log } from "../log";
import { type PaymentGateway, chargeOutcome, refundOutcome } from "./gateway";

/** Speaks the protocol in docs/orders.md to the operator's own gateway. */
export function httpGateway(
  service: SignedService,
  methods: readonly PayMethod[],
  log: Log,
): PaymentGateway {
  /** Only a 200 that states the outcome counts: anything else is asked again later. */
  async function ask<Outcome>(
    type: "pay" | "refund",
    call: { id: string },
    outcome: z.ZodType<Outcome>,
  ): Promise<Outcome | null> {
    try {
      const response = await signedPost(service, call.id, { type, ...call });
      if (response.status === 200) return outcome.parse(JSON.parse(response.text));
      log.warn({ call: call.id, status: response.status }, "The gateway gave no outcome");
    } catch (error) {
      // The error's name alone, since its message can quote the gateway's reply.
      log.warn({ call: call.id, fault: (error as Error).name }, "The gateway gave no outcome");
    }
    return null;
  }

  return {
    methods,
    pay: (charge) => ask("pay", charge, chargeOutcome),
    refund: (refund) => ask("refund", refund, refundOutcome),
    hasSigned: (bodyText, headers) => hasSigned(service, bodyText, headers),
  };
}
