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

/** Set after connecting: pg lets the URL replace start-up options, and PgBouncer refuses them. */
function sessionSetUp(): string {
  return Object.entries({
    // A restore looks for this name to see whether a server is running.
    application_name: `store-stamp ${randomUUID()}`,
    timezone: "UTC",
    datestyle: "ISO",
    // Compiling a plan takes longer than any of our queries runs.
    jit: "off",
    // Or a machine that lost power would keep its row locks for two hours.
    tcp_keepalives_idle: "10s",
    tcp_keepalives_interval: "2s",
  })
    .map(([name, value]) => `set ${name} = '${value}';`)
    .join("");
}

async function checkServer(pool: pg.Pool): Promise<void> {
  const { rows } = await pool
    .query<{ version: number; encoding: string }>(
      "select current_setting('server_version_num')::int as version, getdatabaseencoding() as encoding",
    )
    .catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`DATABASE_URL cannot be opened: ${error.message || error.code}`);
    });
  if (!rows[0] || rows[0].version < oldestVersion * 10_000)
    throw new OperatorError(`DATABASE_URL must be PostgreSQL ${oldestVersion} or later`);
  // SQL_ASCII stores whatever it is given. Any other encoding refuses some names.
  if (!["UTF8", "SQL_ASCII"].includes(rows[0].encoding))
    throw new OperatorError(`DATABASE_URL must be a database in UTF-8, not ${rows[0].encoding}`);
}

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const setUp = sessionSetUp();
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    keepAlive: true,
    // The system's own delay would leave a query waiting two hours on a database that has vanished.
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    onConnect: (client) => client.query(setUp),
  });
  // Without listeners, a dropped connection would end the process. Queries report it themselves.
  pool.on("error", (err) => log.warn({ err }, "Lost an idle database connection"));
  pool.on("connect", (client) => client.on("error", () => {}));

  await checkServer(pool).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });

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
    async listen(channel, onPayload, onLost) {
      const client = await pool.connect();
      let isOpen = true;
      const stop = () => {
        if (isOpen) client.release(true);
        isOpen = false;
      };
      client.on("notification", ({ payload = "" }) => onPayload(payload));
      await client.query(`listen ${channel}`).catch((error: unknown) => {
        stop();
        throw error;
      });
      client.once("error", (error) => {
        stop();
        onLost(error);
      });
      return stop;
    },
    hasRoom: () => true,
    close: () => pool.end(),
  };
}
