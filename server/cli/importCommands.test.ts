import { execFile } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";

import { expect, test } from "vitest";

import { scratchFolder } from "../testing/databases";
import { listOf, listsOf } from "../testing/lists";
import { adminToken, people, pointRule } from "../testing/people";
import { serve } from "../testing/processes";

test("the commands import, export and undo, and an import outlives a SIGKILL", async () => {
  const folder = scratchFolder();
  const settings = { DATA_DIR: join(folder, "data"), ADMIN_TOKEN: adminToken };
  let server = await serve(settings);
  const clientFor = (token) => server.clientFor(token);
  const store = await people(clientFor).openStore({ rule: pointRule });
  const lists = () => listsOf(store, clientFor(adminToken));
  const run = (...words) =>
    promisify(execFile)(process.execPath, ["dist/store-stamp.js", ...words, "--store", store.id], {
      env: { ...settings, PORT: new URL(server.url).port },
    }).catch((failure) => failure);

  expect(await run("import", "server/imports/samples/problems.csv")).toMatchObject({
    code: 1,
    stdout: expect.stringContaining("Row 4: The balance is negative. [-5]"),
  });
  const { stdout } = await run("import", "server/imports/samples/workbook.xlsx", "--commit");
  expect(stdout).toContain("5 customers, 16,467 points.\nImported.");

  const file = join(folder, "customers.csv");
  await run("export", "customers", file);
  expect(readFileSync(file, "utf8")).toContain("010-0000-1002,3200,2031-04-30,,,0,\r\n");
  writeFileSync(file, "kept");
  expect((await run("export", "ledger", file)).stderr).toContain("already exists");
  expect(readFileSync(file, "utf8")).toBe("kept");
  expect((await run("undo-import", "1")).stdout).toBe("Undone.\n");

  const rows = Array.from({ length: 2_000 }, (_, index) => [`010-0000-${5000 + index}`, 10]);
  await lists().commit(listOf(...rows), { background: true });
  const latest = async () => (await lists().history())[0];
  const patiently = { timeout: 90_000, interval: 20 };
  await expect.poll(async () => (await latest()).progress, patiently).toBeGreaterThan(0);
  await server.stop("SIGKILL");
  server = await serve(settings);
  await expect.poll(async () => (await latest()).state, patiently).toBe("applied");
  expect((await lists().lots()).filter((lot) => lot.endsWith(",10,"))).toHaveLength(2_000);
  expect(await clientFor(adminToken).ok.get("/admin/audit")).toEqual({ problems: [] });
});
