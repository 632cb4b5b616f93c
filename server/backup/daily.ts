import { existsSync } from "node:fs";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { addDays, after, hourMs, seoulDay } from "@store-stamp/contract/time/seoul";

import type { Scope } from "../context";
import type { Module } from "../module";
import { stores } from "../stores/tables";
import { reportFailure } from "../work/reportFailure";
import { streamBackup } from "./dump";
import { saveBackup } from "./save";

const keptDays = 7;
/** A day's backup falls due at 04:00, or when the server next runs. */
const dueAfterMidnightMs = 4 * hourMs;
const name = "daily backup";

/** The backup shares the database's disk, and must not take the room that keeps the engine alive. */
async function* whileThereIsRoom(scope: Scope) {
  for await (const chunk of streamBackup(scope)) {
    if (!scope.database.hasRoom()) throw new Error("The disk has no room for the daily backup");
    yield chunk as Buffer;
  }
}

async function backUpIfDue(scope: Scope, folder: string): Promise<void> {
  const day = seoulDay(after(scope.now, -dueAfterMidnightMs));
  const file = join(folder, `${day}.backup`);
  if (existsSync(file) || (await scope.db.$count(stores)) === 0) return;

  await mkdir(folder, { recursive: true, mode: 0o700 });
  await saveBackup(whileThereIsRoom(scope), file);
  for (const kept of await readdir(folder)) {
    const madeOn = /^(\d{4}-\d\d-\d\d)\.backup(\.partial)?$/.exec(kept)?.[1];
    if (madeOn && madeOn <= addDays(day, -keptDays)) await rm(join(folder, kept));
  }
}

/** For the embedded database, whose owner has nobody to set backups up. */
export function dailyBackups(dataDir: string): Module {
  const run = async (scope: Scope) => {
    // Caught here, so that a failure waits for the next hour and not for a few seconds.
    await backUpIfDue(scope, join(dataDir, "backups")).catch((err: unknown) =>
      reportFailure(scope, name, err),
    );
    return "done" as const;
  };
  return { routes: [], chores: [{ name, everyMs: hourMs, run }] };
}
