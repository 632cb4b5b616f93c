import { readFile, writeFile } from "node:fs/promises";
import { relative } from "node:path";

import { build } from "esbuild";

/** The oldest that the app supports. Samsung Internet 14 is Chrome 87. */
export const oldestBrowsers = ["chrome87", "safari15"];

/** Adds the script that runs ahead of the app to an exported folder. */
export async function buildBoot(folder: string): Promise<void> {
  const { metafile } = await build({
    entryPoints: { boot: "mobile/boot/main.ts" },
    outdir: `${folder}/_expo/static/js/web`,
    entryNames: "[name]-[hash]",
    bundle: true,
    minify: true,
    charset: "utf8",
    target: oldestBrowsers,
    metafile: true,
  });
  const [script = ""] = Object.keys(metafile.outputs);
  const page = `${folder}/index.html`;
  const tag = `<script src="/${relative(folder, script).replaceAll("\\", "/")}"></script>`;
  await writeFile(page, (await readFile(page, "utf8")).replace("<script", `${tag}<script`));
}
