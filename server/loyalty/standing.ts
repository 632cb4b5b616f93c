import { sql } from "drizzle-orm";

/**
 * For a query on `ledger_entries` that gives the table no other name. `offset 0` keeps it a look-up
 * per entry: the planner would otherwise hash the whole table for a card with a long history.
 */
export const isUndone = sql<boolean>`exists (
  select from ledger_entries undoing where undoing.undoes_id = ledger_entries.id offset 0)`;
