import { randomBytes } from "node:crypto";
import fs from "node:fs";
import { join } from "node:path";

import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { checkBackup } from "../backup/format";
import { refused } from "../testing/client";
import { scratchFolder } from "../testing/databases";
import { adminToken, people } from "../testing/people";
import { blankPicture, fileForm } from "../testing/pictures";
import { serve } from "../testing/processes";
import { canMountDisk, smallDisk } from "../testing/smallDisk";
import { openEmbedded } from "./embedded";

const patiently = { timeout: 60_000 };
const phone = "010-0000-5678";

async function addPhotos(dataDir, count) {
  const database = await openEmbedded(dataDir);
  for (let added = 0; added < count; added += 1) {
    await database.db.execute(
      sql`insert into photos ("full", thumbnail, unused_since) values (${randomBytes(300_000)}, '', now())`,
    );
  }
  await database.close();
}

test.runIf(canMountDisk)(
  "on a disk that really fills, large work stops first, then writes, and nothing is lost",
  async () => {
    const disk = smallDisk();
    const settings = { DATA_DIR: join(disk.folder, "data"), ADMIN_TOKEN: adminToken };
    const backups = join(settings.DATA_DIR, "backups");
    let server = await serve(settings);
    const store = await people(server.clientFor).openStore();
    const owner = () => server.clientFor(store.owner.token);
    const earn = () => owner().post("/earn", { phone, amount: 1 });
    const { cardId } = (await earn()).body;
    await server.stop();
    await addPhotos(settings.DATA_DIR, 100);

    // At 110 MB the daily backup begins and runs short on the way. At 90 it does not begin.
    for (const megabytes of [110, 90]) {
      disk.leaveFree(megabytes);
      let least = megabytes;
      const watch = setInterval(() => (least = Math.min(least, disk.freeMegabytes())), 5);
      server = await serve(settings);
      await expect.poll(server.output, patiently).toMatch(/short of disk space.*daily backup/);
      clearInterval(watch);
      expect(least).toBeGreaterThan(64);
      expect(fs.readdirSync(backups)).toEqual([]);
      expect((await earn()).status).toBe(200);
      if (megabytes === 110) await server.stop();
    }

    disk.leaveFree(70);
    const rows = Array.from({ length: 20_000 }, (_, index) => `010${20_000_000 + index},3`);
    const list = fileForm(["phone,balance", ...rows].join("\n"));
    const photo = fileForm(await blankPicture().jpeg().toBuffer());
    expect([
      await owner().post(`/stores/${store.id}/imports?commit=true`, list),
      await owner().post("/photos", photo),
    ]).toMatchObject([refused(409, "disk_low"), refused(409, "disk_low")]);
    expect(disk.freeMegabytes()).toBeGreaterThan(64);
    expect((await earn()).body.balance).toBe(4);

    disk.leaveFree(0);
    expect(await earn()).toMatchObject(refused(503, "disk_full"));
    await owner().ok.post("/counter/look-up", { phone });
    expect((await owner().ok.get(`/cards/${cardId}`)).balance).toBe(4);

    disk.leaveFree(30);
    const elsewhere = join(scratchFolder(), "backup");
    expect(await server.cli("backup", elsewhere)).toMatch(/^Saved/);
    await checkBackup(elsewhere);

    disk.leaveFree(0);
    await server.stop("SIGKILL");
    // Whether recovery needs any room depends on where the log stands.
    const restarted = await serve(settings).then(
      async (again) => (await again.clientFor().get("/ready").finally(again.stop)).body.code,
      ({ message }) => message,
    );
    expect(restarted).toMatch(/^disk_full$|No space left on device/);
    disk.leaveFree(5);
    await expect(serve({ DATA_DIR: join(disk.folder, "new") })).rejects.toThrow(
      /No space left on device/,
    );

    disk.empty();
    server = await serve(settings);
    expect((await earn()).body.balance).toBe(5);
    await expect
      .poll(() => fs.readdirSync(backups), patiently)
      .toEqual([expect.stringMatching(/\.backup$/)]);
    expect(await server.cli("audit")).toBe("No problems found.");
  },
);
