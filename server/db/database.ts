import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** The database or a transaction on it. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  kind: "memory" | "embedded" | "postgres";
  db: Db;
  /** Runs several statements as one transaction. */
  runScript(script: string): Promise<void>;
  applyMigrations(migrationsFolder: string): Promise<void>;
  /** Runs `work` while no other process that shares the database does the same. */
  exclusively(work: () => Promise<void>): Promise<void>;
  /** A connection of the caller's own, for cursors. The embedded database has only the one. */
  connect(): Promise<Connection>;
  /** Whether the embedded database's disk has its reserve free, and this much beyond it. */
  hasRoom(bytes?: number): boolean;
  /** Hears NOTIFY on a connection of its own, until stopped. Only PostgreSQL has other servers. */
  listen?(
    channel: string,
    onPayload: (payload: string) => void,
    onLost: (error: Error) => void,
  ): Promise<() => void>;
  close(): Promise<void>;
}

export interface Connection {
  /** Runs statements with nothing in between, and gives the rows of the last. */
  run<Row>(script: string): Promise<Row[]>;
  release(): void;
}

export const drizzleOptions = { casing: "snake_case" } as const;

/** `count` and `sum` give int8 or numeric, which the two drivers would read differently. */
export const numberTypeIds = { int8: 20, numeric: 1700 };
