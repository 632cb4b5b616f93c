import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment } from "../db/columns";
import { stores } from "../stores/tables";

/** An owner has one open invitation at most. */
export const invitations = pgTable(
  "invitations",
  {
    ownerId: uuid()
      .primaryKey()
      .references(() => users.id),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    codeHash: text().notNull().unique(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
