import { readFile, rm, writeFile } from "node:fs/promises";
import { relative } from "node:path";

import { build } from "esbuild";
import { glob } from "tinyglobby";

import { splitEntry } from "./splitEntry";

/** The oldest that the app supports. Samsung Internet 14 is Chrome 87. */
export const oldestBrowsers = ["chrome87", "safari15"];

function exportedScript(html: string, name: string) {
  const [tag, address] =
    new RegExp(`<script src="([^"]*/${name}-\\w+\\.js)" defer></script>`).exec(html) ?? [];
  if (!tag || !address) throw new Error(`The exported page has no ${name} script`);
  return { tag, address };
}

/** No browser loads a script of this type. The page still names it, which tells releases apart. */
const named = (mark: string, address: string) =>
  `<script ${mark} type="text/plain" src="${address}"></script>`;

/** It carries Metro's runtime, so that one script has to arrive and can retry the others. */
async function bundleBoot(folder: string, runtime: string): Promise<string> {
  const { metafile } = await build({
    entryPoints: { boot: "mobile/boot/main.ts" },
    outdir: `${folder}/_expo/static/js/web`,
    entryNames: "[name]-[hash]",
    bundle: true,
    minify: true,
    charset: "utf8",
    target: oldestBrowsers,
    banner: { js: await readFile(folder + runtime, "utf8") },
    metafile: true,
  });
  await rm(folder + runtime);
  const [script = ""] = Object.keys(metafile.outputs);
  return `/${relative(folder, script).replaceAll("\\", "/")}`;
}

/** Adds the script that runs ahead of the app to an exported folder, and leaves the loading to it. */
export async function buildBoot(folder: string): Promise<void> {
  const page = `${folder}/index.html`;
  const html = await readFile(page, "utf8");
  const runtime = exportedScript(html, "__expo-metro-runtime");
  const shared = exportedScript(html, "__common");
  const entry = exportedScript(html, "index");
  const stages = await splitEntry(folder, entry.address);
  const texts = await glob("**/allTexts-*.js", { cwd: folder });
  const tags = [
    `<link rel="preload" as="script" href="${stages[0]}">`,
    ...stages.map((address) => named("data-stage", address)),
    named("data-shared", shared.address),
    ...texts.map((path) => named("data-shared", `/${path}`)),
    `<script src="${await bundleBoot(folder, runtime.address)}"></script>`,
  ];
  await writeFile(
    page,
    html.replace(runtime.tag, "").replace(shared.tag, "").replace(entry.tag, tags.join("")),
  );
}
