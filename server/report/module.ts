import { getReport, listMarkedEarns } from "@store-stamp/contract/report/endpoints";

import { toPage } from "../http/paging";
import { route } from "../http/route";
import { currentRule } from "../loyalty/rules";
import type { Module } from "../module";
import { firstDayOf, readReport } from "./figures";
import { readMarkedEarns } from "./markedEarns";

export const reportModule: Module = {
  routes: [
    route(getReport, async (call) => {
      const { storeId } = call.caller;
      const type = call.query.type ?? (await currentRule(call, storeId)).type;
      return readReport(call, storeId, type, call.query.days);
    }),

    route(listMarkedEarns, async (call) => {
      const { days, cursor, limit } = call.query;
      const period = { from: firstDayOf(call.now, days), cursor };
      const earns = await readMarkedEarns(call, call.caller.storeId, period, limit + 1);
      return toPage(earns, limit, ({ id }) => id);
    }),
  ],
};
