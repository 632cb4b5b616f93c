import fs from "node:fs";
import { join } from "node:path";

import { sql } from "drizzle-orm";
import { beforeAll, expect, test, vi } from "vitest";

import { scratchFolder } from "../testing/databases";
import { openEmbedded } from "./embedded";
import { engineVersion } from "./engine";
import { firstRow } from "./query";
import { checkpoint, vacuum } from "./upkeep";

const dataDir = scratchFolder();

async function withDatabase(use) {
  const database = await openEmbedded(dataDir);
  try {
    await use(database);
  } finally {
    await database.close();
  }
}

beforeAll(() =>
  withDatabase(({ db }) =>
    db.execute(sql`create table tallies (id int primary key, total int, note text)`),
  ),
);

test("every commit reaches the disk", () =>
  withDatabase(async ({ db }) => {
    const fsync = vi.spyOn(fs, "fsyncSync");
    for (let id = 1; id <= 200; id += 1) {
      const before = fsync.mock.calls.length;
      await db.execute(sql`insert into tallies values (${id}, 0, repeat('x', 500))`);
      expect(fsync.mock.calls.length).toBeGreaterThan(before);
    }
    fsync.mockRestore();
  }));

test("a directory that is open cannot be opened again", () =>
  withDatabase(() => expect(openEmbedded(dataDir)).rejects.toThrow(/in use by another/)));

test("the engine is pinned, and another version's directory is left unopened", async () => {
  const installed = JSON.parse(
    fs.readFileSync("node_modules/@electric-sql/pglite/package.json", "utf8"),
  );
  expect(engineVersion).toBe(installed.version);

  const versionFile = join(dataDir, "database", "ENGINE_VERSION");
  fs.writeFileSync(versionFile, "0.5.0");
  await expect(openEmbedded(dataDir)).rejects.toThrow(/written by the embedded engine 0\.5\.0/);
  fs.writeFileSync(versionFile, engineVersion);
});

test("with upkeep, 200,000 writes leave a directory in proportion to its data", () =>
  withDatabase(async (database) => {
    const { db } = database;
    await db.execute(
      sql`insert into tallies select id, 0, repeat('x', 500) from generate_series(1, 1000) id on conflict do nothing`,
    );
    for (let round = 1; round <= 200; round += 1) {
      await db.execute(
        sql`update tallies set total = total + 1, note = repeat(${round % 10}::text, 500)`,
      );
      if (round % 10 === 0)
        for (const chore of [vacuum, checkpoint]) await chore.run({ database, db });
    }
    // Left alone, the table grows past 100 MB, and so does the log.
    const megabytes = await firstRow(
      db,
      sql`select pg_total_relation_size('tallies') / 1e6 as rows, (select sum(size) from pg_ls_waldir()) / 1e6 as log`,
    );
    expect(megabytes.rows).toBeLessThan(10);
    expect(megabytes.log).toBeLessThan(90);
  }));

test("upkeep keeps the engine's own catalogs from growing", () =>
  withDatabase(async (database) => {
    const { db } = database;
    const catalogBytes = async (rounds) => {
      for (let round = 1; round <= rounds; round += 1) {
        await database.runScript(
          `create table brief as select n as a, n as b, n as c, md5(n::text) from generate_series(1, 200) n;
           analyze brief; drop table brief`
            .concat(";")
            .repeat(20),
        );
        await vacuum.run({ database, db });
      }
      const { bytes } = await firstRow(
        db,
        sql`select sum(pg_table_size(relid)) as bytes from pg_stat_sys_tables where schemaname = 'pg_catalog'`,
      );
      return bytes;
    };
    const settled = await catalogBytes(8);
    // Left alone, these rounds add a megabyte.
    expect((await catalogBytes(24)) - settled).toBeLessThan(200_000);
  }));
