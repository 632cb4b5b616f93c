import { randomUUID } from "node:crypto";

import { type NodePgDatabase, drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

import type { Log } from "../log";
import { OperatorError } from "../operatorError";
import { type Database, drizzleOptions, numberTypeIds } from "./database";

for (const typeId of Object.values(numberTypeIds)) pg.types.setTypeParser(typeId, Number);

const oldestVersion = 15;
const startUpLock = "hashtext('store-stamp start-up')";

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    // A restore looks for this name to see whether a server is running.
    application_name: `store-stamp ${randomUUID()}`,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // Compiling a plan takes longer than any of our queries runs.
    options: "-c TimeZone=UTC -c jit=off",
  });
  // Without listeners, a dropped connection would end the process. Queries report it themselves.
  pool.on("error", (err) => log.warn({ err }, "Lost an idle database connection"));
  pool.on("connect", (client) => client.on("error", () => {}));

  const { rows } = await pool
    .query<{ server_version_num: string }>("show server_version_num")
    .catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`DATABASE_URL cannot be opened: ${error.message || error.code}`);
    });
  if (Number(rows[0]?.server_version_num) < oldestVersion * 10_000) {
    await pool.end();
    throw new OperatorError(`DATABASE_URL must be PostgreSQL ${oldestVersion} or later`);
  }

  const db = drizzle(pool, drizzleOptions);
  // drizzle's own never returns a connection whose BEGIN failed, so restarts would drain the pool.
  const onClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const single = onClient.get(client) ?? drizzle(client, drizzleOptions);
    onClient.set(client, single);
    return single.transaction(work, config).finally(() => client.release());
  };

  return {
    kind: "postgres",
    db,
    runScript: async (script) => void (await pool.query(script)),
    applyMigrations: (migrationsFolder) => migrate(db, { migrationsFolder }),
    async exclusively(work) {
      const holder = await pool.connect();
      try {
        await holder.query(`select pg_advisory_lock(${startUpLock})`);
        await work();
      } finally {
        // Ending the connection gives the lock up.
        holder.release(true);
      }
    },
    async connect() {
      const client = await pool.connect();
      return {
        run: async (script) => [await client.query(script)].flat().at(-1)?.rows ?? [],
        release: () => client.release(true),
      };
    },
    hasRoom: () => true,
    close: () => pool.end(),
  };
}
