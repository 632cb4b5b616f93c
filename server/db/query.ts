import DataLoader from "dataloader";
import { type SQL, sql } from "drizzle-orm";

import { type Context, type Scope, openScope, perServer } from "../context";
import { type Change, noteChange } from "./changes";
import type { Db } from "./database";
import { deadlockState, sqlState } from "./errors";

/** Rows of plain SQL. Timestamps and dates come as text, and counts and sums as numbers. */
export async function rows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

export async function firstRow<Row>(db: Db, query: SQL): Promise<Row | undefined> {
  return (await rows<Row>(db, query))[0];
}

/** The row of a statement that always gives one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("Expected a row");
  return row;
}

/**
 * A `select` for a hot path, planned once per connection. Use `sql.placeholder`. Each row travels
 * as one JSON value, because drizzle prepares only statements whose columns it knows.
 */
export function prepared<Values extends object, Row>(name: string, query: SQL) {
  const prepareOn = (db: Db) =>
    db
      .select({ row: sql<Row>`to_json(selected)` })
      .from(sql`(${query}) selected`)
      .prepare(name);
  const statements = new WeakMap<Db, ReturnType<typeof prepareOn>>();
  return async (db: Db, values: Values): Promise<Row[]> => {
    const statement = statements.get(db) ?? prepareOn(db);
    statements.set(db, statement);
    return (await statement.execute(values as Record<string, unknown>)).map(({ row }) => row);
  };
}

/** `= any (…)` of a list parameter. Hiding the list's length lets one plan serve every call. */
export function anyIn(placeholder: string, type: "text" | "uuid"): SQL {
  return sql`any (array(select unnest(${sql.placeholder(placeholder)}::${sql.raw(type)}[])))`;
}

/**
 * Gathers the calls of one turn of the event loop into one `run`. While an earlier batch is still
 * with the database it gathers for a millisecond, so that a busy server makes fewer round trips.
 */
export function batcher<Input, Output>(
  maxBatchSize: number,
  run: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  let underWay = 0;
  const loader = new DataLoader<Input, Output>(
    (inputs) => {
      underWay += 1;
      return run(inputs).finally(() => (underWay -= 1));
    },
    {
      cache: false,
      maxBatchSize,
      batchScheduleFn: (dispatch) =>
        underWay > 0 ? setTimeout(dispatch, 1) : setImmediate(dispatch),
    },
  );
  return (input) => loader.load(input);
}

/**
 * Look-ups by key that arrive together share one query. Nothing is cached.
 * Never call one inside a transaction: it reads outside it.
 */
export function batched<Row extends { key: string }>(
  load: (scope: Scope, keys: string[]) => Promise<Row[]>,
): (context: Context, key: string) => Promise<Row | undefined> {
  const loaderOf = perServer((context) =>
    batcher(200, async (keys: readonly string[]) => {
      const found = await load(openScope(context), [...new Set(keys)]);
      const byKey = new Map(found.map((row) => [row.key, row]));
      return keys.map((key) => byKey.get(key));
    }),
  );
  return (context, key) => loaderOf(context)(key);
}

const attemptsOnDeadlock = 3;

/** Runs `work` in one transaction, and again if the database chose it as a deadlock's victim. */
export async function inTransaction<Within extends Scope, Result>(
  scope: Within,
  work: (scope: Within) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      const uncommitted: Change[] = [];
      const result = await scope.db.transaction((db) => work({ ...scope, db, uncommitted }));
      for (const change of uncommitted) noteChange(scope, change);
      return result;
    } catch (error) {
      if (sqlState(error) !== deadlockState || attempt === attemptsOnDeadlock) throw error;
    }
  }
}
