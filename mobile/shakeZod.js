/* global __dirname */
const { readFileSync } = require("node:fs");
const { join } = require("node:path");

const { buildSync } = require("esbuild");
const { globSync } = require("tinyglobby");
const zod = require("zod");

/** Every `z.name` in the app and the contract. The other languages' messages stay out. */
function namesInUse() {
  const sources = globSync(["mobile/**/*.{ts,tsx}", "contract/**/*.ts"], {
    cwd: join(__dirname, ".."),
    ignore: ["**/node_modules/**", "**/*.test.*"],
    absolute: true,
  });
  const names = sources.flatMap((path) =>
    Array.from(readFileSync(path, "utf8").matchAll(/\bz\s*\.(\w+)/g), ([, name]) => name),
  );
  return [...new Set(names)].filter((name) => name in zod && name !== "locales").sort();
}

/**
 * Metro bundles all that a package exports, and for zod that is 70 KB more than we use. esbuild
 * drops the rest. Gives the path of a module that stands for `zod`.
 */
module.exports = function shakeZod() {
  const members = namesInUse().map((name) => `${name}: zod.${name}`);
  const contents = `
    import * as zod from "zod";
    import en from "zod/v4/locales/en.js";
    import ko from "zod/v4/locales/ko.js";
    export const z = { ${members.join(", ")}, locales: { en, ko } };`;
  const outfile = join(__dirname, ".expo/zod.js");
  buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, format: "esm", outfile });
  return outfile;
};
