import { importStates } from "@store-stamp/contract/imports/endpoints";
import { cardTypes } from "@store-stamp/contract/loyalty/rule";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { moment, serialKey, serialRef } from "../db/columns";
import { hasEightDigits } from "../db/quotes";
import { stores } from "../stores/tables";
import type { Problem } from "./problems";

/** The change from `staging` to `applying` is the commit. From then on it is certain to finish. */
export const imports = pgTable(
  "imports",
  {
    id: serialKey(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** Who made it or, once an undo begins, who undid it. Null for the operator. */
    staffId: uuid(),
    fileName: text().notNull(),
    type: text({ enum: cardTypes }).notNull(),
    replaces: boolean().notNull(),
    /** For a list with no column of dates. */
    defaultValidThrough: date(),
    state: text({ enum: importStates }).notNull(),
    customers: integer().notNull().default(0),
    total: bigint({ mode: "number" }).notNull().default(0),
    progress: integer().notNull().default(0),
    shortfall: bigint({ mode: "number" }).notNull().default(0),
    skippedCount: integer().notNull().default(0),
    /** The first of those rows, without their cells. */
    skipped: jsonb().$type<Problem[]>().notNull().default([]),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.storeId, table.id),
    index("import_names_with_digits").on(table.id).where(hasEightDigits(table.fileName)),
    uniqueIndex("imports_one_under_way")
      .on(table.storeId)
      .where(sql`${table.state} in ('staging', 'applying', 'undoing')`),
  ],
);

/** Customers waiting to be applied. A batch holds numbers, and is deleted as it is applied. */
export const importBatches = pgTable(
  "import_batches",
  {
    importId: serialRef()
      .notNull()
      .references(() => imports.id, { onDelete: "cascade" }),
    /** How many customers come before it. */
    position: integer().notNull(),
    customers: jsonb().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.position] })],
);

export type ImportRow = typeof imports.$inferSelect;
