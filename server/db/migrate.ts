import { hash } from "node:crypto";
import { readFileSync } from "node:fs";

import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";

import type { Module } from "../module";
import { OperatorError } from "../operatorError";
import { packagePath } from "../paths";
import type { Database, Db } from "./database";
import { firstRow, rows } from "./query";

export const migrationsFolder = packagePath("server/db/migrations");

/** The hashes of the migrations that shaped this database, oldest first. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const applied = await rows<{ hash: string }>(
    db,
    sql`select hash from drizzle.__drizzle_migrations order by created_at`,
  );
  return applied.map((migration) => migration.hash);
}

/** Routines hold no data, so they are replaced as a whole whenever their text has changed. */
async function installRoutines(database: Database, files: string[]): Promise<void> {
  const script = [...files, "db/useIndexes.sql"]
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
    await database.applyMigrations(migrationsFolder);
    const applied = await appliedMigrations(database.db);
    if (applied.length > readMigrationFiles({ migrationsFolder }).length) {
      throw new OperatorError("This database was written by a later release of Store Stamp.");
    }
    await installRoutines(
      database,
      modules.flatMap((module) => module.routines ?? []),
    );
  });
}
