import { build } from "esbuild";

import manifest from "../package.json";

/** One file that holds the server and the contract. Dependencies are installed beside it. */
export async function buildServer(): Promise<void> {
  await build({
    entryPoints: { "store-stamp": "server/cli/main.ts" },
    outdir: "dist",
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(manifest.dependencies),
    banner: { js: "#!/usr/bin/env node" },
    logLevel: "warning",
  });
}
