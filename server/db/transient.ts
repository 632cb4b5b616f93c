import type { Database } from "./database";

/** Schemas of the embedded database with this prefix serve one process, and must not outlive it. */
export const transientPrefix = "transient_";

/** Clears what a crash left. */
export function dropTransientSchemas(database: Database): Promise<void> {
  return database.runScript(`do $$ declare name text; begin
    for name in select nspname from pg_namespace where starts_with(nspname, '${transientPrefix}') loop
      execute format('drop schema %I cascade', name);
    end loop;
  end $$`);
}
