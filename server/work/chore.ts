import { hourMs } from "@store-stamp/contract/time/seoul";
import { type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Context, Scope } from "../context";
import { rows } from "../db/query";

/** Timed work. Several processes may run one chore at once, so it claims rows with SKIP LOCKED. */
export interface Chore {
  name: string;
  everyMs: number;
  /** Other chores wait while the disk is full or the clock has jumped. */
  runsWhileReadOnly?: true;
  /** One bounded step. */
  run(scope: Scope): Promise<"more" | "done">;
  /** Resolves once what earlier steps left running has ended, and says whether there was any. */
  drain?(context: Context): Promise<boolean>;
}

const sweepSize = 1_000;

/** A chore that deletes a table's finished rows. `finished` should be served by an index. */
export function sweep(name: string, table: PgTable, finished: (now: Date) => SQL): Chore {
  return {
    name,
    everyMs: hourMs,
    async run({ db, now }) {
      const deleted = await rows(
        db,
        sql`delete from ${table} where ctid = any (array(
              select ctid from ${table} where ${finished(now)}
              limit ${sweepSize} for update skip locked))
            returning 1`,
      );
      return deleted.length === sweepSize ? "more" : "done";
    },
  };
}
