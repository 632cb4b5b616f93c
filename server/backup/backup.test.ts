import fs from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";

import { expect, onTestFinished, test } from "vitest";

import { runSql } from "../../scripts/postgres";
import { times } from "../testing/client";
import { emptyPostgresUrl, scratchFolder } from "../testing/databases";
import { openCafe } from "../testing/ordering";
import { adminToken, newPhone, people } from "../testing/people";
import { uploadPhoto } from "../testing/pictures";
import { cli, serve } from "../testing/processes";
import { StandInGateway } from "../testing/standInGateway";
import { startRelay } from "../testing/standInRelay";

const newEmbedded = () => ({ DATA_DIR: join(scratchFolder(), "data"), ADMIN_TOKEN: adminToken });
const newPostgres = async () => ({
  DATABASE_URL: await emptyPostgresUrl(),
  ADMIN_TOKEN: adminToken,
});
const linesIn = (file) => gunzipSync(fs.readFileSync(file)).toString().trim().split("\n");

function rowsIn(file) {
  const tables = {};
  for (const [table, rows] of linesIn(file)
    .slice(1, -1)
    .map((line) => JSON.parse(line))) {
    tables[table] = [...(tables[table] ?? []), ...rows.map((row) => JSON.stringify(row))].sort();
  }
  return tables;
}

test("a shop moves from the embedded database to PostgreSQL and back, with all that it had", async () => {
  const [relay, gateway] = [await startRelay(), await new StandInGateway().start()];
  onTestFinished(() => Promise.all([relay.stop(), gateway.stop()]));
  const services = { ...relay.settings, ...gateway.settings };
  const files = ["first", "second", "third"].map((name) => join(scratchFolder(), name));

  let server = await serve({ ...newEmbedded(), ...services });
  const cafe = await openCafe(people(server.clientFor), { name: '가게 "하나"\\' });
  const { customer } = cafe;
  const photo = await uploadPhoto(customer);
  const picture = (await customer.get(`/photos/${photo}/full`)).body;
  const { cardId } = await cafe.earn(customer.phone, 3);
  const order = await cafe.order();
  await expect.poll(() => relay.taken.length, { timeout: 30_000 }).toBe(2);
  const linkToken = relay.taken.find(({ kind }) => kind === "earn").variables.link.split("#")[1];

  // From here on notices pile up unsent, and earns go on while the backup is taken.
  relay.answer = () => 500;
  let isSaved = false;
  const [saved] = await Promise.all([
    server.cli("backup", files[0]).finally(() => (isSaved = true)),
    times(3, async () => {
      for (const phone = newPhone(); !isSaved;) await cafe.earn(phone);
    }),
  ]);
  expect([saved, fs.statSync(files[0]).mode & 0o777]).toEqual([`Saved ${files[0]}`, 0o600]);
  await server.stop();
  relay.answer = () => 200;

  for (const [index, settings] of [await newPostgres(), newEmbedded()].entries()) {
    expect(await cli(settings, "restore", files[index])).toMatch(/^Restored/);
    server = await serve({ ...settings, ...services });
    await server.cli("backup", files[index + 1]);
    const [before, now] = [rowsIn(files[index]), rowsIn(files[index + 1])];
    expect({ ...now, notices: now.notices.length }).toEqual({
      ...before,
      notices: before.notices.length,
    });
    expect(now.notices.join()).not.toContain('"queued"');

    const [owner, holder] = [cafe.owner, customer].map(({ token }) => server.clientFor(token));
    expect((await server.clientFor(linkToken).ok.get(`/cards/${cardId}`)).balance).toBe(3);
    expect((await holder.ok.get(`/orders/${order.id}`)).state).toBe("paid");
    expect((await holder.ok.get(`/photos/${photo}/full`)).equals(picture)).toBe(true);
    expect((await owner.ok.post("/earn", { phone: customer.phone, amount: 1 })).balance).toBe(4);
    await holder.ok.post("/orders", cafe.request());
    expect(await server.cli("audit")).toBe("No problems found.");
    await server.stop();
  }
});

const firstFormat = "server/backup/fixtures/format-1.backup";

test("a restore refuses a running server, data, damage and a later release, and changes nothing", async () => {
  const settings = await newPostgres();
  const whole = fs.readFileSync(firstFormat);
  const [header, ...rest] = linesIn(firstFormat);
  const restoreFrom = (bytes) => {
    const file = join(scratchFolder(), "backup");
    fs.writeFileSync(file, bytes);
    return cli(settings, "restore", file);
  };

  const flipped = Buffer.from(whole);
  flipped[whole.length >> 1] ^= 1;
  for (const damaged of [
    whole.subarray(0, -20),
    flipped,
    gzipSync([header, ...rest.slice(0, -1)].join("\n")),
    "phone,balance",
    "",
  ]) {
    expect(await restoreFrom(damaged)).toMatch(
      /^exit 1: .* is damaged, or is not a Store Stamp backup/,
    );
  }
  const later = header.replace('"]', '","a later migration"]');
  expect(await restoreFrom(gzipSync([later, ...rest].join("\n")))).toMatch(
    /made by a later release/,
  );
  expect(
    (await runSql(settings.DATABASE_URL, "select from pg_tables where schemaname = 'public'"))
      .rowCount,
  ).toBe(0);

  const server = await serve(settings);
  expect(await restoreFrom(whole)).toMatch(/A server is running/);
  const notes = join(scratchFolder(), "notes.txt");
  fs.writeFileSync(notes, "keep me");
  expect(await server.cli("backup", notes)).toMatch(/exists and is not a backup/);
  await server.stop();
  expect(await restoreFrom(whole)).toMatch(/^Restored/);
  expect(await restoreFrom(whole)).toMatch(/already holds data/);
});
