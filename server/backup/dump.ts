import { Readable, pipeline } from "node:stream";
import { createGzip } from "node:zlib";

import { getTableName } from "drizzle-orm";

import type { Scope } from "../context";
import { appliedMigrations } from "../db/migrate";
import { clockMark } from "../db/tables";
import { type BackupHeader, batchLine, chunkSize, trailer } from "./format";
import { type Snapshot, transactionSnapshot } from "./snapshot";
import { tableNames } from "./tableNames";
import { triggerSnapshot } from "./triggerSnapshot";

const batchBytes = 500_000;

/** A row is a few bytes or a whole photo, so each batch is sized by the one before it. */
async function* linesOfTable(snapshot: Snapshot, table: string) {
  for (let most = 1, batch; (batch = await snapshot.read(table, most));) {
    if (batch.count === 0) continue;
    yield batchLine(table, batch.jsonRows);
    most = Math.min(2 * most, Math.ceil((batch.count * batchBytes) / batch.jsonRows.length));
  }
}

async function* backupLines({ database, db, now }: Scope) {
  const header: BackupHeader = {
    storeStampBackup: 1,
    createdAt: now.toISOString(),
    migrations: await appliedMigrations(db),
  };
  // Without the mark, a restored server accepts whatever date it starts at.
  const tables = (await tableNames(db)).filter((table) => table !== getTableName(clockMark));
  const takeSnapshot = database.kind === "postgres" ? transactionSnapshot : triggerSnapshot;

  const connection = await database.connect();
  try {
    const snapshot = await takeSnapshot(connection, tables);
    try {
      yield `${JSON.stringify(header)}\n`;
      for (const table of tables) yield* linesOfTable(snapshot, table);
      yield `${trailer}\n`;
    } finally {
      await snapshot.close();
    }
  } finally {
    connection.release();
  }
}

/** Every table as it stands at one moment, read as fast as the stream's reader takes it. */
export function streamBackup(scope: Scope): Readable {
  return pipeline(
    Readable.from(backupLines(scope), { objectMode: false }),
    createGzip({ chunkSize }),
    () => {},
  );
}
