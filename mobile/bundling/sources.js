/* global __dirname */
const { readFileSync } = require("node:fs");
const { join } = require("node:path");

const { globSync } = require("tinyglobby");

/** The text of each file of the app and the contract. */
module.exports = globSync(["mobile/**/*.{ts,tsx}", "contract/**/*.ts"], {
  cwd: join(__dirname, "../.."),
  ignore: ["**/node_modules/**", "**/*.test.*", "**/testing/**"],
  absolute: true,
}).map((path) => readFileSync(path, "utf8"));
