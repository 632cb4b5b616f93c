import { randomUUID } from "node:crypto";
import { mkdtempSync, openAsBlob } from "node:fs";
import { join } from "node:path";

import { inject } from "vitest";

import { runSql } from "../../scripts/postgres";
import { emptyDatabaseFiles } from "../db/engine";
import { openPglite } from "../db/pglite";
import { openPostgres } from "../db/postgres";

/** A folder that is removed when the run ends. */
export function scratchFolder() {
  return mkdtempSync(join(inject("scratch"), "case-"));
}

async function newPostgresUrl(template) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runSql(inject("postgresUrl"), `create database ${name} template ${template}`);
  return inject("postgresUrl").replace(/postgres$/, name);
}

export const emptyPostgresUrl = () => newPostgresUrl("template1");

export async function emptyDatabase(log, kind = process.env.TEST_DATABASE) {
  if (kind === "postgres") return openPostgres(await emptyPostgresUrl(), log);
  return openPglite({ loadDataDir: await emptyDatabaseFiles() });
}

export async function migratedDatabase(log, kind = process.env.TEST_DATABASE) {
  if (kind === "postgres") return openPostgres(await newPostgresUrl("migrated"), log);
  return openPglite({ loadDataDir: await openAsBlob(join(inject("scratch"), "migrated.tar")) });
}
