import fs from "node:fs";
import { join } from "node:path";

import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { scratchFolder } from "../testing/databases";
import { useServer } from "../testing/useServer";
import { dailyBackups } from "./daily";
import { checkBackup } from "./format";

const server = useServer();

test("once there is a store, a backup falls due daily at 04:00, and a week of them is kept", async () => {
  const dataDir = scratchFolder();
  const folder = join(dataDir, "backups");
  const runAt = (time) => {
    server.setTime(time);
    return dailyBackups(dataDir).chores[0].run(server.scope());
  };
  await runAt("2027-01-08 12:00");
  expect(fs.existsSync(folder)).toBe(false);

  await server.openStore();
  await runAt("2027-01-10 04:00");
  fs.writeFileSync(join(folder, "before-upgrade.backup"), "");
  for (let day = 11; day <= 18; day += 1) await runAt(`2027-01-${day} 04:00`);
  await runAt("2027-01-19 03:59");

  const week = [12, 13, 14, 15, 16, 17, 18].map((day) => `2027-01-${day}.backup`);
  expect(fs.readdirSync(folder)).toEqual([...week, "before-upgrade.backup"]);
  expect((await checkBackup(join(folder, week.at(-1)))).createdAt).toBe("2027-01-17T19:00:00.000Z");
});

test("a backup that would fill the disk is given up, and the earlier ones stay", async () => {
  const dataDir = scratchFolder();
  const [chore] = dailyBackups(dataDir).chores;
  await server.openStore();
  await chore.run(server.scope());

  server.setTime("2027-01-20 04:00");
  const scope = server.scope();
  await chore.run({ ...scope, database: { ...scope.database, hasRoom: () => false } });
  expect(server.logged.splice(0)).toMatchObject([{ chore: "daily backup" }]);
  expect(fs.readdirSync(join(dataDir, "backups"))).toEqual(["2027-01-08.backup"]);
  await expect
    .poll(() => server.query(sql`select name from pg_cursors where is_holdable`))
    .toEqual([]);
});
