import { existsSync } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";

import { PGlite } from "@electric-sql/pglite";
import { build } from "esbuild";
import { glob } from "tinyglobby";

import manifest from "../package.json";
import { emptyDatabaseFile } from "../server/db/engine";

async function saveEmptyDatabase(): Promise<void> {
  const pglite = await PGlite.create();
  await pglite.exec("checkpoint");
  const files = await pglite.dumpDataDir("gzip");
  await pglite.close();
  await writeFile(`${emptyDatabaseFile}.new`, Buffer.from(await files.arrayBuffer()));
  await rename(`${emptyDatabaseFile}.new`, emptyDatabaseFile);
}

/** Bundles the server with the contract. Its dependencies are installed beside it. */
export async function buildServer(): Promise<void> {
  for (const stale of await glob("dist/server-*.js")) await rm(stale);
  // The server warns when the folder is missing, as it is until the app is first exported.
  await mkdir("dist/web", { recursive: true });
  if (!existsSync(emptyDatabaseFile)) await saveEmptyDatabase();
  await build({
    entryPoints: {
      "store-stamp": "server/cli/main.ts",
      "import-reader": "server/imports/reading/thread.ts",
    },
    outdir: "dist",
    bundle: true,
    splitting: true,
    chunkNames: "server-[name]-[hash]",
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(manifest.dependencies),
    banner: { js: "#!/usr/bin/env node" },
    logLevel: "warning",
  });
}
