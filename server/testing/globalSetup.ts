import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";

import { buildServer } from "../../scripts/buildServer";
import { startPostgres } from "../../scripts/postgres";

/** Creating a PGlite takes seconds, and loading a copy of one much less. */
async function saveEmptyPglite(file) {
  const pglite = await PGlite.create();
  writeFileSync(file, Buffer.from(await (await pglite.dumpDataDir("none")).arrayBuffer()));
  await pglite.close();
}

export default async function setUp(project) {
  const scratch = mkdtempSync(join(tmpdir(), "store-stamp-test-"));
  const [postgres] = await Promise.all([
    startPostgres({ fsync: "off", max_connections: "300" }),
    saveEmptyPglite(join(scratch, "empty.tar")),
    buildServer(),
  ]);
  project.provide("postgresUrl", postgres.url);
  project.provide("scratch", scratch);
  return async () => {
    await postgres.stop();
    rmSync(scratch, { recursive: true });
  };
}
