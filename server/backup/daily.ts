import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";

import type { BackupStatus } from "@store-stamp/contract/owner/status";
import { after, hourMs, minuteMs, seoulDay } from "@store-stamp/contract/time/seoul";

import type { Scope } from "../context";
import { requireRoomFor } from "../db/room";
import type { Module } from "../module";
import { stores } from "../stores/tables";
import { reportFailure } from "../work/reportFailure";
import { streamBackup } from "./dump";
import { readHeader } from "./format";
import { saveBackup } from "./save";

const keptCount = 7;
/** A day's backup falls due at 04:00, or when the server next runs. */
const dueAfterMidnightMs = 4 * hourMs;
const retryAfterMs = hourMs;
const name = "daily backup";

const fileDueAt = (now: Date) => `${seoulDay(after(now, -dueAfterMidnightMs))}.backup`;

/** Newest first. One dated after today was made under a wrong clock, so it counts as oldest. */
async function dailyFiles(folder: string, now: Date): Promise<string[]> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const files = (await readdir(folder)).filter((file) => /^\d{4}-\d\d-\d\d\.backup$/.test(file));
  const isAhead = (file: string) => Number(file > fileDueAt(now));
  return files.sort((a, b) => isAhead(a) - isAhead(b) || b.localeCompare(a));
}

/** The backup shares the database's disk, and must not take the room that keeps the engine alive. */
async function* whileThereIsRoom(scope: Scope) {
  for await (const chunk of streamBackup(scope)) {
    requireRoomFor(scope);
    yield chunk as Buffer;
  }
}

async function backUpIfDue(scope: Scope, folder: string): Promise<void> {
  const due = fileDueAt(scope.now);
  const earlier = await dailyFiles(folder, scope.now);
  const [newest] = earlier;
  if (newest === due || (await scope.db.$count(stores)) === 0) return;

  for (const file of await readdir(folder)) {
    if (/^\d{4}-\d\d-\d\d\.backup\.partial$/.test(file)) await rm(join(folder, file));
  }
  requireRoomFor(scope, newest ? (await stat(join(folder, newest))).size : 0);
  await saveBackup(whileThereIsRoom(scope), join(folder, due));
  for (const file of earlier.slice(keptCount - 1)) await rm(join(folder, file));
}

/** For the embedded database, whose owner has nobody to set backups up. */
export function dailyBackups(dataDir: string): Module {
  const folder = join(dataDir, "backups");
  let failedAt: Date | null = null;

  async function run(scope: Scope) {
    if (failedAt && Math.abs(scope.now.getTime() - failedAt.getTime()) < retryAfterMs)
      return "done";
    try {
      await backUpIfDue(scope, folder);
      failedAt = null;
    } catch (err) {
      failedAt = scope.now;
      reportFailure(scope, name, err);
    }
    return "done" as const;
  }

  async function backupStatus({ now }: Scope): Promise<BackupStatus> {
    // A folder or a file that cannot be read holds no backup to count on.
    const lastAt = await dailyFiles(folder, now)
      .then(async ([newest]) =>
        newest ? (await readHeader(join(folder, newest))).createdAt : null,
      )
      .catch(() => null);
    return { lastAt, isFailing: failedAt !== null };
  }

  return { routes: [], chores: [{ name, everyMs: 5 * minuteMs, run }], backupStatus };
}
