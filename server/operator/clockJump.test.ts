import fs from "node:fs";
import { join } from "node:path";

import { addDays, after, dayMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { GuardedClock, SettableClock } from "../clock";
import { refused } from "../testing/client";
import { emptyPostgresUrl, scratchFolder } from "../testing/databases";
import { movableClock } from "../testing/movableClock";
import { adminToken, people, pointRule } from "../testing/people";
import { cli, serve } from "../testing/processes";

test.each([
  [90 * dayMs, false],
  [90 * dayMs + 1, true],
  [-dayMs, false],
  [-dayMs - 1, true],
])("a move of %d ms is a jump: %s", (moveMs, isJump) => {
  const [source, seen] = [new SettableClock(), new Date("2027-01-08T03:00:00Z")];
  const shown = after(seen, moveMs);
  source.set(seen);
  const clock = new GuardedClock(source);
  source.set(shown);
  expect([clock.now(), clock.jump()]).toEqual(isJump ? [seen, { seen, shown }] : [shown, null]);
});

function shiftableClock() {
  const { shift, settings } = movableClock(scratchFolder());
  return { shift, clockSettings: { ...settings, ADMIN_TOKEN: adminToken } };
}

const earn = (server, { token }) =>
  server.clientFor(token).post("/earn", { phone: "010-0000-5678", amount: 10_000 });
const held = refused(503, "clock_jumped");
const patiently = { timeout: 30_000 };

test("a start 400 days ahead changes nothing, shows both dates, and can be accepted", async () => {
  const { shift, clockSettings } = shiftableClock();
  const settings = { ...clockSettings, DATA_DIR: scratchFolder() };
  const backups = () => fs.readdirSync(join(settings.DATA_DIR, "backups"));
  let server = await serve(settings);
  const { owner } = await people(server.clientFor).openStore({
    rule: { ...pointRule, pointExpiryDays: 365 },
  });
  const { cardId } = (await earn(server, owner)).body;
  const balance = async () =>
    (await server.clientFor(owner.token).ok.get(`/cards/${cardId}`)).balance;
  await server.stop();
  const [today, backupsBefore] = [seoulDay(new Date()), backups()];

  shift(400);
  server = await serve(settings);
  await expect
    .poll(server.output, patiently)
    .toMatch(
      new RegExp(`shows ${addDays(today, 400)} .* last saw ${today} .* store-stamp accept-clock`),
    );
  expect(await earn(server, owner)).toMatchObject(held);
  expect(await server.clientFor().get("/ready")).toMatchObject(held);
  expect([await balance(), backups()]).toEqual([500, backupsBefore]);

  shift(0);
  expect((await earn(server, owner)).body.balance).toBe(1_000);
  await server.stop();

  shift(400);
  expect(await server.cli("accept-clock")).toContain(`Accepted: it is ${addDays(today, 400)}`);
  server = await serve(settings);
  const later = await people(server.clientFor).signIn(owner.phone);
  expect((await earn(server, later)).body.balance).toBe(500);
});

test("running servers stop writing on a jump, until one accepts it; a restore accepts it too", async () => {
  const { shift, clockSettings } = shiftableClock();
  const settings = { ...clockSettings, DATABASE_URL: await emptyPostgresUrl() };
  const [first, second] = [await serve(settings), await serve(settings)];
  const { owner } = await people(first.clientFor).openStore();
  const stamp = (server) =>
    server.clientFor(owner.token).post("/earn", { phone: owner.phone, amount: 1 });
  const file = join(scratchFolder(), "backup");
  await first.cli("backup", file);

  shift(-2);
  expect([await stamp(first), await stamp(second)]).toMatchObject([held, held]);
  await owner.ok.post("/server/accept-clock");
  expect((await stamp(first)).body.balance).toBe(1);
  await expect.poll(async () => (await stamp(second)).body.balance, patiently).toBe(2);

  await people(first.clientFor).openStore();
  shift(-4);
  expect(await owner.post("/server/accept-clock")).toMatchObject(refused(409, "operator_decides"));
  expect(await first.cli("accept-clock")).toMatch(/^Accepted/);
  expect((await stamp(first)).body.balance).toBe(3);

  const restored = { ...clockSettings, DATABASE_URL: await emptyPostgresUrl() };
  await cli(restored, "restore", file);
  expect((await stamp(await serve(restored))).body.balance).toBe(1);
});
