import { defineConfig } from "vitest/config";

const apiTests = "server/**/*.api.test.ts";
const raceTests = "server/**/*.race.test.ts";

export default defineConfig({
  test: {
    globalSetup: "server/testing/globalSetup.ts",
    maxWorkers: "100%",
    projects: [
      { name: "once", include: ["{contract,server}/**/*.test.ts"], exclude: [apiTests, raceTests] },
      { name: "pglite", include: [apiTests] },
      { name: "postgres", include: [apiTests, raceTests] },
    ].map((project) => ({
      test: {
        ...project,
        // Each file has its own database. Sharing a process saves compiling PGlite and the server again.
        isolate: false,
        execArgv: ["--max-semi-space-size=64"],
        setupFiles: "server/testing/beforeEachFile.ts",
        testTimeout: 120_000,
        hookTimeout: 120_000,
        // Far from Seoul and with daylight saving, so that any use of the machine's zone shows.
        env: { TZ: "America/Los_Angeles", TEST_DATABASE: project.name },
      },
    })),
  },
});
