/* global __dirname */
// Metro bundles all that a package exports. esbuild keeps only what the sources name.
const { join } = require("node:path");

const { buildSync } = require("esbuild");
const zod = require("zod");

const sources = require("./sources");

function found(pattern) {
  return sources.flatMap((text) => Array.from(text.matchAll(pattern), ([, part]) => part));
}

const distinct = (names) => [...new Set(names)].sort();

function bundle(name, contents) {
  const outfile = join(__dirname, `../.expo/${name}.js`);
  const stdin = { contents, resolveDir: __dirname };
  const define = { "process.env.NODE_ENV": '"production"' };
  const external = ["react", "use-sync-external-store"];
  buildSync({ external, stdin, bundle: true, format: "esm", outfile, define });
  return outfile;
}

/** Gives the path of a module that stands for `zod`, with each `z.name` in use and two languages. */
exports.shakeZod = function shakeZod() {
  const members = distinct(found(/\bz\s*\.(\w+)/g))
    .filter((name) => name in zod && name !== "locales")
    .map((name) => `${name}: zod.${name}`);
  return bundle(
    "zod",
    `import * as zod from "zod";
    import en from "zod/v4/locales/en.js";
    import ko from "zod/v4/locales/ko.js";
    export const z = { ${members.join(", ")}, locales: { en, ko } };`,
  );
};

/** Gives the path of one module that stands for all these packages, with each named import in use. */
exports.shakePackages = function shakePackages(packages) {
  const lines = packages.map((name) => {
    if (found(new RegExp(`[^}] from "${name}"`, "g")).length > 0)
      throw new Error(`Import from ${name} by name, in braces`);
    const imports = found(new RegExp(`port {([^}]*)} from "${name}"`, "g"))
      .flatMap((list) => list.split(","))
      .map((item) => item.trim().split(" ")[0])
      .filter((first) => first && first !== "type");
    return `export { ${distinct(imports).join(", ")} } from "${name}";`;
  });
  return bundle("packages", lines.join("\n"));
};
