import type { IncomingHttpHeaders } from "node:http";

import { commonRefusals } from "@store-stamp/contract/http/refusal";
import * as api from "@store-stamp/contract/orders/endpoints";
import { callsOff } from "@store-stamp/contract/orders/order";
import { orderRefusals } from "@store-stamp/contract/orders/refusals";

import type { Scope } from "../context";
import { route, routeInSteps } from "../http/route";
import { createOrder } from "./checkout";
import {
  askAgainAfterCommit,
  chargeAfterCommit,
  finishCharge,
  refundAfterCommit,
} from "./gatewayCalls";
import { changeState, requireOwnOrder } from "./lifecycle";
import { recordDeposit, recordReversal } from "./money";
import { ordersOf, queueOf, readOrder } from "./reading";
import { saveRefundAccount } from "./refundAccounts";

function requireGateway({
  gateway,
  request,
}: Scope & { request: { bodyText: string; headers: IncomingHttpHeaders } }) {
  if (!gateway?.hasSigned(request.bodyText, request.headers)) throw commonRefusals.bad_signature();
}

/** A key stores no more than the order's id: a retry resumes the payment and tells how it stands. */
export const orderRoutes = [
  routeInSteps(api.placeOrder, {
    async commit(call) {
      const orderId = await createOrder(call, call.caller, call.body);
      await chargeAfterCommit(call, orderId);
      return orderId;
    },
    async after(call, orderId) {
      await finishCharge(call, orderId);
      const order = await readOrder(call, orderId);
      if (order.cancelReason === "declined") throw orderRefusals.payment_declined();
      return order;
    },
  }),

  route(api.getOrder, async (call) => {
    const order = await readOrder(call, call.params.id);
    requireOwnOrder(call.caller, order);
    return order;
  }),

  routeInSteps(api.setOrderState, {
    async commit(call) {
      const { caller, params, body } = call;
      await changeState(call, caller, params.id, body.state, body.saw?.state);
      if (callsOff(body.state)) await refundAfterCommit(call, params.id);
    },
    after: (call) => readOrder(call, call.params.id),
  }),

  routeInSteps(api.giveRefundAccount, {
    async commit(call) {
      await saveRefundAccount(call, call.caller, call.params.id, call.body);
      await askAgainAfterCommit(call, call.params.id);
    },
    after: (call) => readOrder(call, call.params.id),
  }),

  route(api.listMyOrders, (call) => ordersOf(call, call.caller.userId, call.query)),

  route(api.listOrderQueue, (call) => queueOf(call, call.caller.storeId, call.query)),

  route(api.reportDeposit, async (call) => {
    requireGateway(call);
    await recordDeposit(call, call.body);
  }),

  route(api.reportReversal, async (call) => {
    requireGateway(call);
    await recordReversal(call, call.body);
  }),

  route(api.reportPaymentChange, async (call) => {
    requireGateway(call);
    await askAgainAfterCommit(call, call.body.orderId);
  }),
];

/** Listed by the demo alone. */
export const demoDepositRoute = route(api.makeDemoDeposit, async (call) => {
  const { id: orderId, total: amount } = await readOrder(call, call.params.id);
  await recordDeposit(call, { orderId, amount, depositRef: "test_deposit" });
  await refundAfterCommit(call, orderId);
});
