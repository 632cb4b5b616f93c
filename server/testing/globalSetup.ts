import { mkdtempSync, rmSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";
import { drizzle as onPostgres } from "drizzle-orm/node-postgres";
import { migrate as migratePostgres } from "drizzle-orm/node-postgres/migrator";
import { drizzle as onPglite } from "drizzle-orm/pglite";
import { migrate as migratePglite } from "drizzle-orm/pglite/migrator";

import { buildServer } from "../../scripts/buildServer";
import { runSql, startPostgres } from "../../scripts/postgres";
import { emptyDatabaseFiles } from "../db/engine";
import { migrationsFolder } from "../db/migrate";

/** Each test file starts from a copy of one of these, and not by running every migration again. */
async function migrateTemplates(postgresUrl, pgliteFile) {
  await runSql(postgresUrl, "create database migrated");
  const db = onPostgres(postgresUrl.replace(/postgres$/, "migrated"));
  await migratePostgres(db, { migrationsFolder });
  await db.$client.end();

  const pglite = await PGlite.create({ loadDataDir: await emptyDatabaseFiles() });
  await migratePglite(onPglite(pglite), { migrationsFolder });
  await pglite.exec("checkpoint");
  await writeFile(pgliteFile, (await pglite.dumpDataDir("none")).stream());
  await pglite.close();
}

export default async function setUp(project) {
  const scratch = mkdtempSync(join(tmpdir(), "store-stamp-test-"));
  const [postgres] = await Promise.all([
    startPostgres({ fsync: "off", max_connections: "300" }),
    buildServer(),
  ]);
  await migrateTemplates(postgres.url, join(scratch, "migrated.tar"));
  project.provide("postgresUrl", postgres.url);
  project.provide("scratch", scratch);
  return async () => {
    await postgres.stop();
    rmSync(scratch, { recursive: true });
  };
}
