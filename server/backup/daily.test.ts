import fs from "node:fs";
import { join } from "node:path";

import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { scratchFolder } from "../testing/databases";
import { useServer } from "../testing/useServer";
import { dailyBackups } from "./daily";
import { checkBackup } from "./format";

const server = useServer();

test("once there is a store, a backup falls due daily at 04:00, and the newest seven are kept", async () => {
  const dataDir = scratchFolder();
  const folder = join(dataDir, "backups");
  const runAt = (time) => {
    server.setTime(time);
    return dailyBackups(dataDir).chores[0].run(server.scope());
  };
  await runAt("2027-01-08 12:00");
  expect(fs.readdirSync(folder)).toEqual([]);

  await server.openStore();
  await runAt("2027-01-10 04:00");
  fs.writeFileSync(join(folder, "before-upgrade.backup"), "");
  for (let day = 11; day <= 18; day += 1) await runAt(`2027-01-${day} 04:00`);
  await runAt("2027-01-19 03:59");

  const week = [12, 13, 14, 15, 16, 17, 18].map((day) => `2027-01-${day}.backup`);
  expect(fs.readdirSync(folder)).toEqual([...week, "before-upgrade.backup"]);
  expect((await checkBackup(join(folder, week.at(-1)))).createdAt).toBe("2027-01-17T19:00:00.000Z");

  await runAt("2028-02-23 12:00");
  expect(fs.readdirSync(folder)).toEqual([
    ...week.slice(1),
    "2028-02-23.backup",
    "before-upgrade.backup",
  ]);
  await runAt("2027-01-20 12:00");
  expect(fs.readdirSync(folder)).toEqual([
    ...week.slice(1),
    "2027-01-20.backup",
    "before-upgrade.backup",
  ]);
});

test("a backup that runs out of room is given up, shown as failing, and tried again in an hour", async () => {
  const dataDir = scratchFolder();
  const {
    chores: [chore],
    backupStatus,
  } = dailyBackups(dataDir);
  await server.openStore();
  await chore.run(server.scope());
  const first = { lastAt: server.clock.now().toISOString(), isFailing: false };
  expect(await backupStatus(server.scope())).toEqual(first);

  server.setTime("2027-01-20 04:00");
  const scope = server.scope();
  let checks = 0;
  await chore.run({
    ...scope,
    database: { ...scope.database, hasRoom: () => (checks += 1) === 1 },
  });
  expect(server.logged.splice(0)).toMatchObject([
    { chore: "daily backup", err: { code: "disk_low" } },
  ]);
  expect(fs.readdirSync(join(dataDir, "backups"))).toEqual(["2027-01-08.backup"]);
  await expect
    .poll(() => server.query(sql`select tgname from pg_trigger where tgname like 'transient%'`))
    .toEqual([]);

  server.setTime("2027-01-20 04:59");
  await chore.run(server.scope());
  expect(await backupStatus(server.scope())).toEqual({ ...first, isFailing: true });
  server.setTime("2027-01-20 05:00");
  await chore.run(server.scope());
  expect(await backupStatus(server.scope())).toEqual({
    lastAt: "2027-01-19T20:00:00.000Z",
    isFailing: false,
  });
});
