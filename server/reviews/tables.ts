import {
  date,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment, randomId, serialRef } from "../db/columns";
import { hasEightDigits } from "../db/quotes";
import { stores } from "../stores/tables";

/** Every change is made under its store's lock, together with the store's rating. */
export const reviews = pgTable(
  "reviews",
  {
    id: randomId(),
    serial: serialRef().notNull().generatedByDefaultAsIdentity(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** Null once the writer has deleted their account. */
    userId: uuid().references(() => users.id),
    /** With the user and the store, it names the visit. */
    visitDay: date().notNull(),
    rating: smallint().notNull(),
    text: text().notNull(),
    photos: jsonb().$type<string[]>().notNull(),
    createdAt: moment().notNull(),
    editedAt: moment(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.storeId, table.visitDay),
    index().on(table.storeId, table.serial),
    index("reviews_with_digits").on(table.id).where(hasEightDigits(table.text)),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;
