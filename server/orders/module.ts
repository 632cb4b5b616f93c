import type { Module } from "../module";
import { finishPayments } from "./gatewayCalls";
import { orderInvariants } from "./invariants";
import { cancelLapsedOrders } from "./lifecycle";
import { orderNotices } from "./notices";
import { releaseOrders } from "./release";
import { orderRoutes } from "./routes";

/** Orders and payments are the store's records, so nothing sweeps them. */
export const ordersModule: Module = {
  routes: orderRoutes,
  chores: [cancelLapsedOrders, finishPayments],
  notices: orderNotices,
  invariants: orderInvariants,
  erase: releaseOrders,
};
