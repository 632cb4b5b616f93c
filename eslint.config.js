import { readdirSync } from "node:fs";

import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];

function neverImports(...rules) {
  const patterns = rules.map(([group, message]) => ({ group, message }));
  return { "no-restricted-imports": ["error", { patterns }] };
}

const theServer = [["**/server/**"], "Only the server imports the server."];
const theApp = [["**/mobile/**", "@store-stamp/mobile"], "Only the app imports the app."];

/** Lowest first. A folder may import those before it, and calls upward through `Module`'s hooks. */
const serverFolders = [
  "db",
  "work",
  "http",
  "auth",
  "photos",
  "stores",
  "notices",
  "loyalty",
  "waitlist",
  "menu",
  "orders",
  "reviews",
  "coupons",
  "team",
  "devices",
  "imports",
  "report",
  "editor-picks",
  "directory",
  "duty",
  "owner",
  "account",
  "backup",
  "operator",
  "api",
  // These three files put the folders above together.
  "modules",
  "server",
  "openServer",
  "demo",
  "cli",
  "testing",
];

for (const entry of readdirSync(new URL("server", import.meta.url), { withFileTypes: true })) {
  if (entry.isDirectory() && !serverFolders.includes(entry.name))
    throw new Error(`Give server/${entry.name} its place in serverFolders, in eslint.config.js`);
}

function importsOnlyDownward(files, toServer, above) {
  const pattern = {
    // A foreign key may point at the stores from below.
    regex: `^${toServer}(?!stores/tables$)(${above.join("|")})(/|$)`,
    allowTypeImports: true,
    message: "That folder is above this one. Offer it a hook in server/module.ts.",
  };
  const rule = ["error", { patterns: [pattern] }];
  return { files, ignores: tests, rules: { "@typescript-eslint/no-restricted-imports": rule } };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "data/", "test-results/", "playwright-report/"]),
  { files: ["mobile/**"], extends: [expo] },
  { files: ["**/*.{ts,tsx}"], ignores: ["mobile/**"], extends: [typescript.configs.recommended] },
  {
    files: ["server/**/*.ts"],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { "@typescript-eslint/no-floating-promises": "error" },
  },
  {
    files: ["mobile/**"],
    // The type checker resolves imports, with the app's aliases and platform twins.
    rules: { "import/no-unresolved": "off", "import/namespace": "off" },
  },
  {
    files: ["mobile/**/*.{ts,tsx}"],
    ignores: tests,
    rules: { "@typescript-eslint/no-explicit-any": "error", ...neverImports(theServer) },
  },
  {
    files: ["mobile/{app,components,hooks,store}/**/*.{ts,tsx}"],
    ignores: tests,
    rules: neverImports(theServer, [["axios"], "Call the API through services/api."]),
  },
  { files: ["server/**"], rules: neverImports(theApp) },
  importsOnlyDownward(
    ["server/{clock,context,log,metrics,module,paths,settings}.ts"],
    "\\./",
    serverFolders.slice(serverFolders.indexOf("work")),
  ),
  serverFolders
    .slice(0, -1)
    .map((name, place) =>
      importsOnlyDownward([`server/${name}/**/*.ts`], "(\\.\\./)+", serverFolders.slice(place + 1)),
    ),
  {
    files: ["contract/**"],
    rules: neverImports(theServer, theApp, [["node:*", "react*"], "The contract does no I/O."]),
  },
);
