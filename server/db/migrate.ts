import { hash } from "node:crypto";
import { readFileSync } from "node:fs";

import { sql } from "drizzle-orm";

import type { Module } from "../module";
import { packagePath } from "../paths";
import type { Database } from "./database";
import { firstRow } from "./query";

/** Routines hold no data, so they are replaced as a whole whenever their text has changed. */
async function installRoutines(database: Database, files: string[]): Promise<void> {
  const script = files
    .map((file) => readFileSync(packagePath(`server/${file}`), "utf8"))
    .join("\n");
  const fingerprint = hash("sha256", script);
  const installed = await firstRow<{ fingerprint: string | null }>(
    database.db,
    sql`select obj_description(to_regnamespace('app'), 'pg_namespace') as fingerprint`,
  );
  if (installed?.fingerprint === fingerprint) return;
  await database.runScript(`
    drop schema if exists app cascade;
    create schema app;
    comment on schema app is '${fingerprint}';
    ${script}`);
}

export async function migrate(database: Database, modules: Module[]): Promise<void> {
  await database.exclusively(async () => {
    await database.applyMigrations(packagePath("server/db/migrations"));
    await installRoutines(
      database,
      modules.flatMap((module) => module.routines ?? []),
    );
  });
}
