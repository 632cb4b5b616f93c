import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { buildServer } from "../../scripts/buildServer";
import { startPostgres } from "../../scripts/postgres";

export default async function setUp(project) {
  const scratch = mkdtempSync(join(tmpdir(), "store-stamp-test-"));
  const [postgres] = await Promise.all([
    startPostgres({ fsync: "off", max_connections: "300" }),
    buildServer(),
  ]);
  project.provide("postgresUrl", postgres.url);
  project.provide("scratch", scratch);
  return async () => {
    await postgres.stop();
    rmSync(scratch, { recursive: true });
  };
}
