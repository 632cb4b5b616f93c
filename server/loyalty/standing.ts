import { sql } from "drizzle-orm";

/**
 * For a query on `ledger_entries` that gives the table no other name. `offset 0` keeps it a look-up
 * per entry: the planner would otherwise hash the whole table for a card with a long history.
 */
export const isUndone = sql<boolean>`exists (
  select from ledger_entries undoing where undoing.undoes_id = ledger_entries.id offset 0)`;

/** Or it went with its card in a change of number. It still counts, but cannot be corrected here. */
export const isUndoneOrMoved = sql<boolean>`(${isUndone} or exists (
  select from number_changes n where n.from_card_id = ledger_entries.card_id and n.through_id >= ledger_entries.id))`;
