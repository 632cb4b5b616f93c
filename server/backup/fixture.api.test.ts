import { expect, onTestFinished, test } from "vitest";

import { SettableClock } from "../clock";
import { createLog } from "../log";
import { modules } from "../modules";
import { assembleServer } from "../server";
import { injectingClient } from "../testing/client";
import { emptyDatabase } from "../testing/databases";
import { adminToken, people } from "../testing/people";
import { checkBackup } from "./format";
import { restoreBackup } from "./restore";

// A backup of the demo. It is never made again: every later release has to open it as it is.
const file = "server/backup/fixtures/format-1.backup";

test("a backup in the first format restores whole", async () => {
  const [log, clock, header] = [createLog(), new SettableClock(), await checkBackup(file)];
  const database = await emptyDatabase(log);
  await restoreBackup(database, file, header);
  clock.set(new Date(header.createdAt));
  const server = await assembleServer({
    database,
    clock,
    log,
    modules,
    adminToken,
    relay: null,
    gateway: null,
    publicUrl: null,
    trustProxy: false,
    demo: false,
  });
  onTestFinished(() => server.close());

  const clientFor = (token) => injectingClient(server.app, token);
  const { signIn } = people(clientFor);
  const [customer, owner] = [await signIn("+821000009001"), await signIn("+821000009011")];
  const { items: cards } = await customer.ok.get("/cards");
  expect(Object.fromEntries(cards.map(({ storeName, balance }) => [storeName, balance]))).toEqual({
    "느린오후 커피": 9,
    연탄마당: 3_200,
    "골목 국수": 640,
  });

  const grill = cards.find(({ storeName }) => storeName === "연탄마당");
  const { items: menu } = await customer.ok.get(`/stores/${grill.storeId}/menu`);
  expect((await customer.get(`/photos/${menu[0].photo}/full`)).status).toBe(200);
  expect((await owner.ok.post("/earn", { phone: customer.phone, amount: 1 })).balance).toBe(10);
  expect(await clientFor(adminToken).ok.get("/admin/audit")).toEqual({ problems: [] });
});
