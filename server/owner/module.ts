import type { ReplyOf } from "@store-stamp/contract/http/endpoint";
import * as api from "@store-stamp/contract/owner/endpoints";
import { eq, sql } from "drizzle-orm";

import { only, rows } from "../db/query";
import { route } from "../http/route";
import type { Module } from "../module";
import { setupTokenIfNeeded } from "../stores/setup";
import { recoveryRoutes } from "./recovery";
import { readStatus } from "./status";
import { recoveryKeys } from "./tables";

export const ownerModule: Module = {
  routes: [
    route(api.getStatus, (call) => readStatus(call, call.caller.storeId)),

    route(api.getSetUp, async (call) => ({ isDone: (await setupTokenIfNeeded(call)) === null })),

    route(api.getFirstSteps, async ({ db, caller: { storeId, userId } }) =>
      only(
        await rows<ReplyOf<typeof api.getFirstSteps>>(
          db,
          sql`select exists (select from recovery_keys where user_id = ${userId}) as "recoveryKey",
                     exists (select from sign_ins where store_id = s.id) as device,
                     exists (select from users where store_id = s.id and id <> ${userId}) as staff,
                     s.hours <> '{}' as hours,
                     exists (select from cards where store_id = s.id) as customers,
                     exists (select from menu_items where store_id = s.id) as menu
              from stores s where s.id = ${storeId}`,
        ),
      ),
    ),

    ...recoveryRoutes,
  ],
  async erase({ db }, userId) {
    await db.delete(recoveryKeys).where(eq(recoveryKeys.userId, userId));
  },
};
