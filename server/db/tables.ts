import { boolean, pgTable } from "drizzle-orm/pg-core";

import { moment } from "./columns";

/** One row: the latest time at which a server worked on this database. No backup holds it. */
export const clockMark = pgTable("clock_mark", {
  id: boolean().primaryKey().default(true),
  seenAt: moment().notNull(),
});
