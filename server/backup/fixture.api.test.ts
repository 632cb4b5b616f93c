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

/** Fixtures are never made again: every later release has to open them as they are. */
async function restoreFixture(name) {
  const file = `server/backup/fixtures/${name}.backup`;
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

  return (token?) => injectingClient(server.app, token);
}

test("a backup of the demo in the first format restores whole", async () => {
  const clientFor = await restoreFixture("format-1");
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

test("a sign-in, a locked tablet and its open approval from 0.1.0 keep working", async () => {
  const clientFor = await restoreFixture("locked-tablet");
  const owner = clientFor("nXlw9F0mOietW-l9cHFIB3NvAN002jwk_6gUiVN35vk");
  const tablet = clientFor("NoNPSmxn_Xjkbi6eQFc19lw8RB9bn3ih6q4yfNTpB-A");
  expect((await owner.ok.get("/me/sign-ins")).items).toMatchObject([
    { isCurrent: true, isLocked: false },
    { isCurrent: false, isLocked: true },
  ]);
  expect((await tablet.get("/counter")).status).toBe(403);
  expect((await tablet.ok.post("/earn", { phone: "010-0000-5678", amount: 2 })).balance).toBe(2);
  expect((await tablet.ok.post("/tablet/unlock", { pin: "2580" })).user.isOwner).toBe(true);
});

test("a backup with a paired device and a recovery key restores whole", async () => {
  const clientFor = await restoreFixture("format-1-migration-0014");
  const { token, user } = await clientFor().ok.post("/auth/recover", {
    key: "NVRH-MNF9-8V5R-XXWR-NCQB",
  });
  const devices = await clientFor(token).ok.get(`/stores/${user.storeId}/devices`);
  expect(devices.items).toMatchObject([{ name: "계산대", kind: "staff" }]);

  const customer = await people(clientFor).signIn("+821000009001");
  const { items: cards } = await customer.ok.get("/cards");
  expect(Object.fromEntries(cards.map(({ storeName, balance }) => [storeName, balance]))).toEqual({
    "느린오후 커피": 9,
    연탄마당: 3_200,
    "골목 국수": 640,
    "돌담 제과": 5,
  });
  const tablet = clientFor("eq_laevo0kdCXjM7BlVj-62tLP9NcUwmkM_oiUKdAn0");
  expect((await tablet.ok.post("/earn", { phone: customer.phone, amount: 1 })).balance).toBe(10);
  expect(await clientFor(adminToken).ok.get("/admin/audit")).toEqual({ problems: [] });
});
