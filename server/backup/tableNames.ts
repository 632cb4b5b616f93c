import { sql } from "drizzle-orm";

import type { Db } from "../db/database";
import { rows } from "../db/query";

/** From the catalogue, so that no new table can be left out of a backup. */
export async function tableNames(db: Db): Promise<string[]> {
  const tables = await rows<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return tables.map(({ name }) => name);
}
