import { checkHealth } from "@store-stamp/contract/http/health";
import { lte } from "drizzle-orm";

import type { Module } from "../module";
import { sweep } from "../work/chore";
import { route } from "./route";
import { idempotencyKeys } from "./tables";

export const httpModule: Module = {
  routes: [route(checkHealth, async () => {})],
  routines: ["http/idempotency.sql"],
  chores: [sweep("old keys", idempotencyKeys, (now) => lte(idempotencyKeys.expiresAt, now))],
};
