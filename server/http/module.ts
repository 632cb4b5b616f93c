import { checkHealth, checkReadiness } from "@store-stamp/contract/http/health";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { isNotNull, lte, sql } from "drizzle-orm";

import { maskQuotes } from "../db/quotes";
import type { Module } from "../module";
import { sweep } from "../work/chore";
import { forgetRepliesTo } from "./idempotency";
import { route } from "./route";
import { idempotencyKeys } from "./tables";

export const httpModule: Module = {
  routes: [
    route(checkHealth, async () => {}),

    route(checkReadiness, async ({ db, database }) => {
      await db.execute(sql`select`);
      if (!database.hasRoom()) throw commonRefusals.disk_full();
    }),
  ],
  routines: ["http/idempotency.sql"],
  chores: [sweep("old keys", idempotencyKeys, (now) => lte(idempotencyKeys.expiresAt, now))],
  async erase(scope, userId, phone) {
    await forgetRepliesTo(scope, [userId]);
    // Others' replies stay, since their retries depend on them.
    await maskQuotes(scope.db, idempotencyKeys.reply, phone, isNotNull(idempotencyKeys.expiresAt));
  },
};
