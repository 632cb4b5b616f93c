import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { onTestFinished } from "vitest";

import { shortLivedFlags, startServerProcess } from "../../scripts/serverProcess";
import { httpClient } from "./client";

/** The built server as its own process, stopped when the test ends. */
export async function serve(settings, command = "serve") {
  const server = await startServerProcess(command, settings, { nodeFlags: shortLivedFlags });
  onTestFinished(() => server.stop());
  return {
    ...server,
    clientFor: (token) => httpClient(server.url, token),
    cli: (...words) => cli({ ...settings, PORT: new URL(server.url).port }, ...words),
  };
}

/** What a command prints, or `exit 1: …` with its complaint. */
export function cli(settings, ...words) {
  const command = [...shortLivedFlags, "dist/store-stamp.js", ...words];
  return promisify(execFile)(process.execPath, command, { env: settings }).then(
    ({ stdout }) => stdout.trim(),
    ({ code, stderr }) => `exit ${code}: ${stderr.trim()}`,
  );
}
