import fs from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { times, withKey } from "../testing/client";
import { scratchFolder } from "../testing/databases";
import { adminToken, people } from "../testing/people";
import { serve } from "../testing/processes";

test(
  "twenty SIGKILLs during writes lose no acknowledged earn, and repeat none",
  { timeout: 600_000 },
  async () => {
    const settings = { DATA_DIR: scratchFolder(), ADMIN_TOKEN: adminToken };
    let server = await serve(settings);
    const { owner } = await people(server.clientFor).openStore();
    const earn = (sale) =>
      server
        .clientFor(owner.token)
        .post("/earn", { phone: "010-0000-5678", amount: 1 }, withKey(`sale-${sale}`));
    const acknowledged = new Map();
    let sales = 0;

    for (let kill = 0; kill < 20; kill += 1) {
      const killAt = acknowledged.size + 3 + ((kill * 7) % 11);
      await times(4, async () => {
        for (;;) {
          const sale = (sales += 1);
          const reply = await earn(sale).catch(() => null);
          if (!reply) return;
          expect(reply.status).toBe(200);
          if (acknowledged.set(sale, reply.body).size === killAt) await server.stop("SIGKILL");
        }
      });
      server = await serve(settings);
    }

    const { cardId } = acknowledged.values().next().value;
    const balance = async () =>
      (await server.clientFor(owner.token).ok.get(`/cards/${cardId}`)).balance;
    const survived = await balance();
    for (const [sale, reply] of acknowledged) expect((await earn(sale)).body).toEqual(reply);
    expect(await balance()).toBe(survived);

    for (let sale = 1; sale <= sales; sale += 1) if (!acknowledged.has(sale)) await earn(sale);
    expect(await balance()).toBe(sales);
    expect(await server.clientFor(adminToken).ok.get("/admin/audit")).toEqual({
      problems: [],
    });
  },
);

test("an operator's first day: the link, the commands, one process, and private files", async () => {
  const DATA_DIR = join(scratchFolder(), "data");
  const server = await serve({ DATA_DIR });
  const run = server.cli;
  expect(server.output()).toContain(`${server.url}/setup#`);
  await expect(serve({ DATA_DIR })).rejects.toThrow(
    /DATA_DIR .* is in use by another store-stamp process/,
  );
  expect((await server.clientFor().get("/demo/messages")).status).toBe(404);

  expect(await run("create-store", "골목 국수", "--owner", "02-000-1002", "--rate", "3")).toBe(
    "exit 1: A mobile number is 010 followed by eight digits.",
  );
  const storeId = await run("create-store", "골목 국수", "--owner", "010-0000-1111", "--rate", "3");
  const code = await run("code", "010-0000-1111");
  const { user } = await server.clientFor().ok.post("/auth/verify", {
    phone: "010-0000-1111",
    code,
  });
  expect(user).toMatchObject({ storeId, isOwner: true });
  expect([await run("editor", "010-0000-2222"), await run("audit")]).toEqual([
    "This number is now an editor.",
    "No problems found.",
  ]);

  await server.stop();
  expect(await run("audit")).toMatch(/^exit 1: No server answers/);
  const openToOthers = ["", ...fs.readdirSync(DATA_DIR)].filter(
    (name) => fs.statSync(join(DATA_DIR, name)).mode & 0o077,
  );
  expect(openToOthers).toEqual([]);
  expect((await serve({ DATA_DIR })).output()).not.toContain("/setup#");
});

test("a wrong setting stops the start, by name", async () => {
  await expect(serve({ PORT: "eighty" })).rejects.toThrow(/^PORT must be a number/);
});
