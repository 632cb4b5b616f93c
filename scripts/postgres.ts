import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";

import getPort from "get-port";
import pg from "pg";
import { globSync } from "tinyglobby";
import which from "which";

import { installDebianPackages } from "./debian";

const isRoot = process.getuid?.() === 0;
// PostgreSQL refuses to run as root.
const account = isRoot ? { uid: 65_534, gid: 65_534 } : {};

function findPrograms(): string | undefined {
  // Debian keeps them off the PATH, and keeps old versions beside the newest.
  const [newest] = globSync("/usr/lib/postgresql/*/bin/initdb", { absolute: true }).sort((a, b) =>
    b.localeCompare(a, "en", { numeric: true }),
  );
  const initdb = newest ?? which.sync("initdb", { nothrow: true });
  return initdb ? dirname(fs.realpathSync(initdb)) : undefined;
}

/** The path of one of PostgreSQL's programs. As root on Debian it installs them if need be. */
export function postgresProgram(name: string): string {
  if (!findPrograms()) installDebianPackages("postgresql");
  const folder = findPrograms();
  if (!folder) throw new Error("Install PostgreSQL 15 or later, and put its initdb on the PATH.");
  return join(folder, name);
}

export interface ScratchPostgres {
  url: string;
  /** Stops it as a crash would, and starts it again on the same data and port. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

export async function runSql(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** A PostgreSQL of our own on loopback, for tests and benchmarks. */
export async function startPostgres(
  settings: Record<string, string> = {},
): Promise<ScratchPostgres> {
  const folder = fs.mkdtempSync(join(tmpdir(), "store-stamp-postgres-"));
  if (account.uid) fs.chownSync(folder, account.uid, account.gid);
  // A locale that the machine lacks would stop it.
  const options = { ...account, cwd: folder, env: { ...process.env, LC_ALL: "C" } };
  execFileSync(
    postgresProgram("initdb"),
    ["-D", folder, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C", "--no-sync"],
    options,
  );

  const port = await getPort({ host: "127.0.0.1" });
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const flags = Object.entries({
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "",
    ...settings,
  });

  async function start() {
    const child = spawn(
      postgresProgram("postgres"),
      ["-D", folder, ...flags.flatMap(([name, value]) => ["-c", `${name}=${value}`])],
      { ...options, stdio: "ignore" },
    );
    const ended = once(child, "exit");
    while (!(await runSql(url, "select").catch(() => null))) {
      if (child.exitCode !== null) throw new Error("PostgreSQL did not start");
      await pause(50);
    }
    return async () => {
      child.kill("SIGQUIT");
      await ended;
    };
  }

  let halt = await start();
  return {
    url,
    async crashAndRestart() {
      await halt();
      halt = await start();
    },
    async stop() {
      await halt();
      fs.rmSync(folder, { recursive: true });
    },
  };
}
