import { checkHealth, checkReadiness } from "@store-stamp/contract/http/health";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { and, eq, isNotNull, lte, sql } from "drizzle-orm";

import { maskQuotes } from "../account/quotes";
import type { Module } from "../module";
import { sweep } from "../work/chore";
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
  async erase({ db }, userId, phone) {
    const isTemporary = isNotNull(idempotencyKeys.expiresAt);
    await db.delete(idempotencyKeys).where(and(eq(idempotencyKeys.actorId, userId), isTemporary));
    // Others' replies stay, since their retries depend on them.
    await maskQuotes(db, idempotencyKeys.reply, phone, isTemporary);
  },
};
