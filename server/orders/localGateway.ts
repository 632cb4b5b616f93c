import { paymentMethods } from "@store-stamp/contract/orders/order";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";

import type { Clock } from "../clock";
import type { PaymentGateway } from "./gateway";

const depositWithinMs = 30 * minuteMs;

/** Approves at once, or gives a test account. It moves no money: for the demo and tests only. */
export function localGateway(clock: Clock): PaymentGateway {
  return {
    methods: paymentMethods,
    async pay({ orderId, method }) {
      const paymentRef = `test_${orderId.slice(-12)}`;
      if (method !== "vaccount") return { status: "paid", paymentRef };
      return {
        status: "awaiting_deposit",
        paymentRef,
        bank: "테스트은행",
        account: "000-000000-00-000",
        deadline: after(clock.now(), depositWithinMs).toISOString(),
      };
    },
    refund: async () => ({ status: "refunded" }),
    hasSigned: () => false,
  };
}
