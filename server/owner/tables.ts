import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment } from "../db/columns";

export const recoveryKeys = pgTable("recovery_keys", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  keyHash: text().notNull().unique(),
  createdAt: moment().notNull(),
});
