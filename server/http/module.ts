import { checkHealth, checkReadiness } from "@store-stamp/contract/http/health";
import { isNotNull, lte, sql } from "drizzle-orm";

import { maskQuotes } from "../db/quotes";
import { whyReadOnly } from "../db/readOnly";
import type { Module } from "../module";
import { sweep } from "../work/chore";
import { forgetRepliesTo } from "./idempotency";
import { route } from "./route";
import { idempotencyKeys } from "./tables";

export const httpModule: Module = {
  routes: [
    route(checkHealth, async () => {}),

    route(checkReadiness, async (call) => {
      await call.db.execute(sql`select`);
      const refusal = whyReadOnly(call);
      if (refusal) throw refusal;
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
