import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { randomId, serialRef } from "../db/columns";
import { stores } from "../stores/tables";

export const editorPicks = pgTable(
  "editor_picks",
  {
    id: randomId(),
    /** Lists show the highest first. Publishing takes a new one. */
    sequence: serialRef().notNull().generatedByDefaultAsIdentity(),
    editorId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    body: text().notNull(),
    /** A photo's id. */
    cover: uuid(),
    published: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.sequence),
    index("editor_picks_published")
      .on(table.sequence)
      .where(sql`published`),
  ],
);

export const editorPickStores = pgTable(
  "editor_pick_stores",
  {
    editorPickId: uuid()
      .notNull()
      .references(() => editorPicks.id),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.editorPickId, table.storeId] }),
    index().on(table.storeId),
  ],
);
