import * as api from "@store-stamp/contract/stores/directoryEndpoints";
import { eq } from "drizzle-orm";

import { route } from "../http/route";
import type { Module } from "../module";
import { readStore } from "../stores/stores";
import { directoryPages } from "./pages";
import { findRegions, findStores } from "./search";
import { storeScans } from "./tables";

export const directoryModule: Module = {
  routes: [
    route(api.listStores, (call) => findStores(call, call.query)),

    route(api.listRegions, (call) => findRegions(call, call.query.cursor ?? "", call.query.limit)),

    route(api.recordScan, async (call) => {
      const { userId } = call.caller;
      const scan = {
        storeId: (await readStore(call, call.params.storeId)).id,
        scannedAt: call.now,
      };
      await call.db
        .insert(storeScans)
        .values({ userId, ...scan })
        .onConflictDoUpdate({ target: storeScans.userId, set: scan });
    }),
  ],
  pages: directoryPages,
  async erase({ db }, userId) {
    await db.delete(storeScans).where(eq(storeScans.userId, userId));
  },
};
