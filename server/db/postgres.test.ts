import { sql } from "drizzle-orm";
import pg from "pg";
import { expect, inject, onTestFinished, test } from "vitest";

import { runSql } from "../../scripts/postgres";
import { createLog } from "../log";
import { emptyPostgresUrl, scratchFolder } from "../testing/databases";
import { isUnreachable } from "./errors";
import { openPostgres } from "./postgres";
import { firstRow } from "./query";

async function open(url) {
  const database = await openPostgres(url, createLog({ write() {} }));
  onTestFinished(() => database.close());
  return database.db;
}

test("the URL's own options change neither how time is read nor the name that a restore looks for", async () => {
  const options = encodeURIComponent("-c timezone=Asia/Seoul -c datestyle=German");
  const db = await open(`${await emptyPostgresUrl()}?application_name=shop&options=${options}`);
  const seen = sql`select '2027-03-04T20:00Z'::timestamptz as at, current_setting('application_name') as name`;
  expect(await firstRow(db, seen)).toEqual({
    at: "2027-03-04 20:00:00+00",
    name: expect.stringMatching(/^store-stamp /),
  });
});

test("a database that cannot hold Korean stops the start", async () => {
  await runSql(inject("postgresUrl"), "create database latin encoding LATIN1 template template0");
  await expect(open(inject("postgresUrl").replace(/postgres$/, "latin"))).rejects.toThrow(
    "DATABASE_URL must be a database in UTF-8, not LATIN1",
  );
});

test("connections that break in a transaction count as unreachable, and do not drain the pool", async () => {
  const db = await open(inject("postgresUrl"));
  for (let broken = 0; broken < 20; broken += 1) {
    await expect(
      db.transaction((within) =>
        within.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
      ),
    ).rejects.toSatisfy(isUnreachable);
  }
  expect(await firstRow(db, sql`select count(*) as count`)).toEqual({ count: 1 });
});

test("a Unix socket that is gone counts as unreachable", () =>
  expect(new pg.Client({ host: scratchFolder() }).connect()).rejects.toSatisfy(isUnreachable));
