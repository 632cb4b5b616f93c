import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";

import type { Database, Db } from "../db/database";
import { migrationsFolder } from "../db/migrate";
import { firstRow, only, rows } from "../db/query";
import { OperatorError } from "../operatorError";
import { type BackupHeader, linesOf, readBatch } from "./format";
import { tableNames } from "./tableNames";

/** All that a server writes before it has a store or a user. */
const bookkeeping = ["secrets", "counters", "sign_in_codes", "clock_mark"];

async function refuseUnlessEmpty({ db }: Database): Promise<void> {
  const server = await firstRow(
    db,
    sql`select from pg_stat_activity where datname = current_database()
        and application_name like 'store-stamp %' and application_name <> current_setting('application_name')`,
  );
  if (server) throw new OperatorError("A server is running on this database. Stop it first.");

  for (const table of await tableNames(db)) {
    if (
      !bookkeeping.includes(table) &&
      (await firstRow(db, sql`select from ${sql.identifier(table)} limit 1`))
    ) {
      throw new OperatorError(
        "This database already holds data, so nothing was restored. Use an empty one, or a new DATA_DIR.",
      );
    }
  }
}

/** Gives the tables the shape that they had in the backup. The next start migrates them onward. */
async function recreateTables(database: Database, migrationCount: number): Promise<void> {
  const tables = await tableNames(database.db);
  await database.runScript(`
    drop schema if exists app, drizzle cascade;
    ${tables.map((table) => `drop table if exists "${table}" cascade;`).join("")}`);

  const folder = fs.mkdtempSync(join(tmpdir(), "store-stamp-migrations-"));
  fs.cpSync(migrationsFolder, folder, { recursive: true });
  const journalFile = join(folder, "meta", "_journal.json");
  const { entries } = JSON.parse(fs.readFileSync(journalFile, "utf8")) as { entries: unknown[] };
  fs.writeFileSync(journalFile, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
  await database.applyMigrations(folder).finally(() => fs.rmSync(folder, { recursive: true }));
}

/** Tables come in any order, so their foreign keys are checked once, when all rows are in. */
async function withoutForeignKeys(db: Db, work: () => Promise<void>): Promise<void> {
  const keys = await rows<{ drop: string; add: string }>(
    db,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
               format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { drop } of keys) await db.execute(sql.raw(drop));
  await work();
  for (const { add } of keys) await db.execute(sql.raw(add));
}

async function insertRows(db: Db, table: string, jsonRows: string): Promise<void> {
  const { columns } = only(
    await rows<{ columns: string }>(
      db,
      sql`select string_agg(quote_ident(attname), ', ') as columns from pg_attribute
          where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
    ),
  );
  const name = sql.identifier(table);
  await db.execute(
    sql`insert into ${name} (${sql.raw(columns)}) overriding system value
        select ${sql.raw(columns)} from json_populate_recordset(null::${name}, ${jsonRows}::text::json)`,
  );
}

async function resumeSequences(db: Db): Promise<void> {
  const statements = await rows<{ resume: string }>(
    db,
    sql`select format('select setval(pg_get_serial_sequence(%L, %L), max(%I)) from %I',
                      table_name, column_name, column_name, table_name) as resume
        from information_schema.columns where table_schema = 'public' and is_identity = 'YES'`,
  );
  for (const { resume } of statements) await db.execute(sql.raw(resume));
}

/** `header` is what `checkBackup` found, so the file is known to be whole. */
export async function restoreBackup(
  database: Database,
  file: string,
  header: BackupHeader,
): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder });
  if (header.migrations.some((hash, index) => hash !== known[index]?.hash)) {
    throw new OperatorError(`${file} was made by a later release of Store Stamp. Upgrade first.`);
  }

  await database.exclusively(async () => {
    await refuseUnlessEmpty(database);
    await recreateTables(database, header.migrations.length);
    await database.db.transaction(async (db) => {
      await withoutForeignKeys(db, async () => {
        for await (const line of linesOf(file)) {
          if (!line.startsWith("[")) continue;
          const { table, jsonRows } = readBatch(line);
          await insertRows(db, table, jsonRows);
        }
      });
      await resumeSequences(db);
      // Whatever was waiting then is old news now, and may have gone out since. A reminder is not.
      await db.execute(
        sql`update notices set state = 'dropped', due_at = null 
            where due_at is not null and template <> 'expiry_reminder'`,
      );
    });
    await database.db.execute(sql`analyze`);
  });
}
