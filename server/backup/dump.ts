import { randomBytes } from "node:crypto";
import { Readable, pipeline } from "node:stream";
import { createGzip } from "node:zlib";

import type { Scope } from "../context";
import type { Connection } from "../db/database";
import { appliedMigrations } from "../db/migrate";
import { type BackupHeader, batchLine, trailer } from "./format";
import { tableNames } from "./tableNames";

const batchBytes = 500_000;

/** A row is a few bytes or a whole photo, so each batch is sized by the one before it. */
async function* batchesOf(connection: Connection, cursor: string, table: string) {
  for (let count = 1; ;) {
    const fetched = await connection.run<{ json: string }>(`fetch ${count} from ${cursor}`);
    if (fetched.length === 0) return;
    const line = batchLine(
      table,
      fetched.map(({ json }) => json),
    );
    yield line;
    count = Math.min(2 * count, Math.ceil((count * batchBytes) / line.length));
  }
}

async function* backupLines({ database, db, now }: Scope) {
  const header: BackupHeader = {
    storeStampBackup: 1,
    createdAt: now.toISOString(),
    migrations: await appliedMigrations(db),
  };
  const cursors = (await tableNames(db)).map((table) => ({
    table,
    name: `backup_${randomBytes(8).toString("hex")}`,
  }));
  // The embedded database has one connection. Held cursors copy their rows at once and free it.
  const isHeld = database.kind !== "postgres";
  const declarations = cursors.map(
    ({ table, name }) =>
      `declare ${name} no scroll cursor ${isHeld ? "with hold" : ""} for select row_to_json(t.*)::text as json from "${table}" t;`,
  );

  const connection = await database.connect();
  try {
    await connection.run(
      `${isHeld ? "" : "begin isolation level repeatable read;"}${declarations.join("")}`,
    );
    try {
      yield `${JSON.stringify(header)}\n`;
      for (const { table, name } of cursors) yield* batchesOf(connection, name, table);
      yield `${trailer}\n`;
    } finally {
      if (isHeld) await connection.run(cursors.map(({ name }) => `close ${name};`).join(""));
    }
  } finally {
    connection.release();
  }
}

/** Every table as it stands at one moment, read as fast as the stream's reader takes it. */
export function streamBackup(scope: Scope): Readable {
  return pipeline(Readable.from(backupLines(scope), { objectMode: false }), createGzip(), () => {});
}
