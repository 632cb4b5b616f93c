import { type SQL, sql } from "drizzle-orm";

/**
 * The average time between two columns, in whole minutes. A row that ends before it begins was
 * timed across a change of the clock, and is left out.
 */
export function averageMinutes(fromColumn: string, toColumn: string): SQL {
  const [from, to] = [sql.identifier(fromColumn), sql.identifier(toColumn)];
  return sql`round(extract(epoch from avg(${to} - ${from}) filter (where ${to} >= ${from})) / 60)::int`;
}
