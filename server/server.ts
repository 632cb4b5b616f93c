import type { FastifyInstance } from "fastify";

import { buildApp } from "./api/app";
import { loadKeyring } from "./auth/keyring";
import type { Context, Parts } from "./context";
import { migrate } from "./db/migrate";
import { type Worker, createWorker } from "./work/worker";

export interface Server {
  context: Context;
  app: FastifyInstance;
  worker: Worker;
  /** Finishes the requests and the work under way, then closes the database. */
  close(): Promise<void>;
}

/** Migrates the database and assembles a server that is not yet listening or working. */
export async function assembleServer(parts: Parts): Promise<Server> {
  await migrate(parts.database, parts.modules);
  const context = { ...parts, keyring: await loadKeyring(parts.database.db) };
  const app = await buildApp(context);
  const worker = createWorker(context);
  return {
    context,
    app,
    worker,
    async close() {
      await app.close();
      await worker.stop();
      await parts.database.close();
    },
  };
}
