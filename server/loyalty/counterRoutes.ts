import * as api from "@store-stamp/contract/loyalty/counterEndpoints";
import * as regularApi from "@store-stamp/contract/loyalty/regular";
import { eq } from "drizzle-orm";

import { found } from "../http/found";
import { toPage } from "../http/paging";
import { route, routeInOneStatement } from "../http/route";
import { recentAtCounter } from "./counter";
import { listCustomers } from "./customerList";
import { describeCustomer, phoneOfCustomer, phonesEndingIn } from "./customers";
import { earn } from "./earn";
import { changeRegular } from "./regulars";
import { vouchers } from "./tables";
import { undoEntry } from "./undo";
import { handOverVoucher, waitingVouchers } from "./vouchers";

const customersPerPage = 30;

export const counterRoutes = [
  routeInOneStatement(api.earn, (call, key) => earn(call, call.caller, call.body, key)),

  route(api.lookUpCustomer, async (call) => {
    const { storeId } = call.caller;
    const phone =
      call.body.phone ?? (await phoneOfCustomer(call, storeId, found(call.body.customerId)));
    return describeCustomer(call, storeId, phone, { withVoidCards: !call.body.phone });
  }),

  route(api.matchLastFour, async (call) => {
    const { storeId } = call.caller;
    const matches = await phonesEndingIn(call, storeId, call.body.lastFour);
    const sole = matches.length === 1 ? matches[0] : undefined;
    return {
      matches: matches.length,
      customer: sole ? await describeCustomer(call, storeId, sole) : null,
    };
  }),

  route(regularApi.searchCustomers, async (call) => {
    const customers = await listCustomers(
      call,
      call.caller.storeId,
      call.body,
      customersPerPage + 1,
    );
    return toPage(customers, customersPerPage, ({ cursor }) => cursor);
  }),

  route(regularApi.changeRegular, async (call) => {
    const [{ storeId }, customerId] = [call.caller, call.params.id];
    await phoneOfCustomer(call, storeId, customerId);
    return changeRegular(call, storeId, customerId, call.body);
  }),

  route(api.getCounter, async (call) => ({
    now: call.now,
    recent: await recentAtCounter(call, call.caller.storeId),
    waitingVouchers: await waitingVouchers(call, eq(vouchers.storeId, call.caller.storeId)),
  })),

  route(api.handOverVoucher, (call) => handOverVoucher(call, call.caller, Number(call.params.id))),

  route(api.undoEntry, (call) => undoEntry(call, call.caller, Number(call.params.id), call.body)),
];
