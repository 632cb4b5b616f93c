import { after, dayMs } from "@store-stamp/contract/time/seoul";
import { eq, lte, sql } from "drizzle-orm";

import { maskQuotes } from "../db/quotes";
import type { Module } from "../module";
import { sweep } from "../work/chore";
import { authRoutes } from "./routes";
import { unusedSince } from "./signIns";
import { approvals, counters, signInCodes, signIns, users } from "./tables";

export const authModule: Module = {
  routes: authRoutes,
  routines: ["auth/users.sql"],
  chores: [
    sweep("unused sign-ins", signIns, (now) => lte(signIns.lastUsedAt, unusedSince(now))),
    // A day outlasts both a code and the longest lock.
    sweep("old codes", signInCodes, (now) => lte(signInCodes.touchedAt, after(now, -dayMs))),
    sweep("lapsed approvals", approvals, (now) => lte(approvals.expiresAt, now)),
    sweep("lapsed counters", counters, (now) => lte(counters.resetsAt, now)),
  ],
  invariants: {
    "an erased user has no sign-in": sql`
      select u.id from sign_ins s join users u on u.id = s.user_id
      where u.phone is null and s.device_kind is null`,
  },
  async erase({ db }, userId, phone) {
    await db.delete(signIns).where(eq(signIns.userId, userId));
    await maskQuotes(db, users.name, phone);
  },
};
