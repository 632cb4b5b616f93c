import { getReport, listMarkedEarns } from "@store-stamp/contract/report/endpoints";

import { toPage } from "../http/paging";
import { route } from "../http/route";
import { currentRule } from "../loyalty/rules";
import type { Module } from "../module";
import { readReport } from "./figures";
import { readMarkedEarns } from "./markedEarns";
import { periodOf } from "./period";

export const reportModule: Module = {
  routes: [
    route(getReport, async (call) => {
      const { storeId } = call.caller;
      const type = call.query.type ?? (await currentRule(call, storeId)).type;
      return readReport(call, await periodOf(call, storeId, call.query), type);
    }),

    route(listMarkedEarns, async (call) => {
      const { cursor, limit } = call.query;
      const period = await periodOf(call, call.caller.storeId, call.query);
      const earns = await readMarkedEarns(call, period, cursor, limit + 1);
      return toPage(earns, limit, ({ id }) => id);
    }),
  ],
};
