import { isNotNull } from "drizzle-orm";
import { index, json, pgTable, uuid } from "drizzle-orm/pg-core";

import { moment } from "../db/columns";

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    keyHash: uuid().primaryKey(),
    requestHash: uuid().notNull(),
    /** The user, or what the link opens. */
    actorId: uuid(),
    reply: json(),
    /** Null for a key that is kept for good. Such a reply must hold nothing personal. */
    expiresAt: moment(),
  },
  (table) => [
    index().on(table.expiresAt).where(isNotNull(table.expiresAt)),
    index().on(table.actorId).where(isNotNull(table.expiresAt)),
  ],
);
