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
  {
    files: ["contract/**"],
    rules: neverImports(theServer, theApp, [["node:*", "react*"], "The contract does no I/O."]),
  },
);
