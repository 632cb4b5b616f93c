import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

import { glob } from "tinyglobby";

import { buildBoot } from "./buildBoot";

async function hashSources(): Promise<string> {
  const paths = await glob(
    ["mobile/**", "contract/**", "scripts/{buildBoot,splitEntry}.ts", "package-lock.json"],
    {
      ignore: [
        "**/node_modules/**",
        "**/*.test.*",
        "**/testing/**",
        "**/*.md",
        "**/*.tsbuildinfo",
        "**/expo-env.d.ts",
        "mobile/assets/icons.*",
      ],
    },
  );
  const hash = createHash("sha256");
  for (const path of paths.sort()) hash.update(path).update(await readFile(path));
  return hash.digest("hex");
}

// Browsers offer brotli only over HTTPS, so a shop's own network needs gzip too.
async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Exports the app for the browser, unless that was done from these sources. */
export async function buildWebApp(): Promise<void> {
  const stamp = "dist/web-sources.sha256";
  const sources = await hashSources();
  if (existsSync(stamp) && (await readFile(stamp, "utf8")) === sources) return;

  execSync("npx expo export --platform web --output-dir ../dist/web", {
    cwd: "mobile",
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  await buildBoot("dist/web");
  await Promise.all((await glob("dist/web/**/*.{js,css}")).map(precompress));
  await writeFile(stamp, sources);
}
