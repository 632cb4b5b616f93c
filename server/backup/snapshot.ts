import type { Connection } from "../db/database";

/** Some rows of one table, each as JSON, separated by commas. */
export interface Batch {
  count: number;
  jsonRows: string;
}

/** Every table as it stood at one moment, while writes go on. */
export interface Snapshot {
  /** The table's next rows, at most `most` and perhaps none, or null after its last. */
  read(table: string, most: number): Promise<Batch | null>;
  close(): Promise<void>;
}

/** On PostgreSQL, a transaction on a connection of its own is all that it takes. */
export async function transactionSnapshot(
  connection: Connection,
  tables: string[],
): Promise<Snapshot> {
  const cursors = tables.map(
    (table) =>
      `declare "${table}" no scroll cursor for select row_to_json(t.*)::text as json from "${table}" t;`,
  );
  await connection.run(`begin isolation level repeatable read;${cursors.join("")}`);
  return {
    async read(table, most) {
      const fetched = await connection.run<{ json: string }>(`fetch ${most} from "${table}"`);
      if (fetched.length === 0) return null;
      return { count: fetched.length, jsonRows: fetched.map(({ json }) => json).join(",") };
    },
    // Releasing the connection ends the transaction.
    async close() {},
  };
}
