import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { resolve } from "node:path";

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
  // The server warns when the folder is missing, as it is until the app is first exported.
  await mkdir("dist/web", { recursive: true });
  if (!existsSync(emptyDatabaseFile)) await saveEmptyDatabase();
  const { outputFiles } = await build({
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
    write: false,
  });
  // Unchanged files are left alone, since another suite of tests may be starting servers from them.
  for (const { path, text } of outputFiles) {
    if (!existsSync(path) || (await readFile(path, "utf8")) !== text)
      await writeFile(path, text, { mode: 0o755 });
  }
  for (const built of await glob("dist/server-*.js")) {
    if (!outputFiles.some(({ path }) => path === resolve(built))) await rm(built);
  }
}
