import * as api from "@store-stamp/contract/orders/endpoints";
import { callsOff } from "@store-stamp/contract/orders/order";
import { orderRefusals } from "@store-stamp/contract/orders/refusals";

import type { Scope } from "../context";
import { inTransaction } from "../db/query";
import { once } from "../http/idempotency";
import { route } from "../http/route";
import { createOrder } from "./checkout";
import { commitThenCharge, commitThenRefund } from "./gatewayCalls";
import { changeState, requireOwnOrder } from "./lifecycle";
import { recordDeposit } from "./money";
import { ordersOf, queueOf, readOrder } from "./reading";

const ownTransactions = true;

/** A key stores no more than the order's id: a retry resumes the payment and tells how it stands. */
export const orderRoutes = [
  route(
    api.placeOrder,
    async (call) => {
      const orderId = await commitThenCharge(call, (scope) =>
        once(scope, call.requestKey, { keepKeyForGood: true }, () =>
          createOrder(scope, call.caller, call.body),
        ),
      );
      const order = await readOrder(call, orderId);
      if (order.cancelReason === "declined") throw orderRefusals.payment_declined();
      return order;
    },
    { ownTransactions },
  ),

  route(api.getOrder, async (call) => {
    const order = await readOrder(call, call.params.id);
    requireOwnOrder(call.caller, order);
    return order;
  }),

  route(
    api.setOrderState,
    async (call) => {
      const { id } = call.params;
      const { state } = call.body;
      const change = (scope: Scope) =>
        once(scope, call.requestKey, {}, () => changeState(scope, call.caller, id, state));
      await (callsOff(state) ? commitThenRefund(call, id, change) : inTransaction(call, change));
      return readOrder(call, id);
    },
    { ownTransactions },
  ),

  route(api.listMyOrders, (call) => ordersOf(call, call.caller.userId, call.query)),

  route(api.listOrderQueue, (call) => queueOf(call, call.caller.storeId, call.query)),

  route(
    api.reportDeposit,
    async (call) => {
      const { bodyText, headers } = call.request;
      if (!call.gateway?.hasSigned(bodyText, headers)) throw orderRefusals.bad_signature();
      await inTransaction(call, (scope) => recordDeposit(scope, call.body));
    },
    { ownTransactions },
  ),
];

/** Listed by the demo alone. */
export const demoDepositRoute = route(
  api.makeDemoDeposit,
  async (call) => {
    const { id: orderId, total: amount } = await readOrder(call, call.params.id);
    const deposit = { orderId, amount, depositRef: "test_deposit" };
    await commitThenRefund(call, orderId, (scope) => recordDeposit(scope, deposit));
  },
  { ownTransactions },
);
