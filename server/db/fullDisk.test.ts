import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { refused } from "../testing/client";
import { scratchFolder } from "../testing/databases";
import { adminToken, people } from "../testing/people";
import { serve } from "../testing/processes";

test("a full disk gives a clear error and loses nothing acknowledged", async () => {
  const FULL_DISK = join(scratchFolder(), "disk");
  const diskIs = (state) => writeFileSync(FULL_DISK, state);
  const settings = {
    FULL_DISK,
    DATA_DIR: scratchFolder(),
    ADMIN_TOKEN: adminToken,
    NODE_OPTIONS: "--import ./server/testing/fullDisk.js",
  };
  diskIs("roomy");
  let server = await serve(settings);
  const { owner } = await people(server.clientFor).openStore();
  const earn = () =>
    server.clientFor(owner.token).post("/earn", { phone: "010-0000-5678", amount: 1 });
  const { cardId } = (await earn()).body;

  diskIs("nearly");
  expect(await earn()).toMatchObject(refused(503, "disk_full"));
  expect(await owner.get("/ready")).toMatchObject(refused(503, "disk_full"));
  expect((await owner.ok.get(`/cards/${cardId}`)).balance).toBe(1);
  await owner.ok.post("/counter/look-up", { phone: "010-0000-5678" });
  diskIs("roomy");
  expect((await earn()).body.balance).toBe(2);

  diskIs("suddenly");
  await expect
    .poll(
      () =>
        earn().then(
          () => "answers",
          () => "ended",
        ),
      { timeout: 30_000 },
    )
    .toBe("ended");
  await server.stop();
  expect(server.output()).toMatch(/The embedded database has stopped[^]*No space left on device/);
  diskIs("roomy");
  server = await serve(settings);
  expect((await earn()).body.balance).toBe(3);
});
