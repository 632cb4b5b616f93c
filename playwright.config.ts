import { defineConfig } from "@playwright/test";

import { findBrowser, lanHost } from "./e2e/support/browser";

// Workers load this file too, and inherit the answer.
const executablePath = (process.env.CHROME_PATH = findBrowser({ light: true }));

export default defineConfig({
  testDir: "e2e",
  // The longest goes first, so that it does not run on alone at the end.
  projects: [{ name: "rush", testMatch: "rush/*.spec.ts" }, { testIgnore: "rush/*" }],
  fullyParallel: true,
  forbidOnly: true,
  workers: "75%",
  timeout: 90_000,
  // Longer than two polls, so that a live update has time on a busy machine.
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      executablePath,
      // A test's page closes before optimizing its code would pay.
      args: [
        `--host-resolver-rules=MAP ${lanHost} 127.0.0.1`,
        "--js-flags=--max-lazy --no-opt --no-maglev",
      ],
    },
    screenshot: "only-on-failure",
  },
});
