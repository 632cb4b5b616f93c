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

test("what came before a change of number in 0.2.0 can be corrected at the new number", async () => {
  const clientFor = await restoreFixture("changed-numbers-migration-0015");
  const { signIn } = people(clientFor);
  const customer = await signIn("+821000005603");
  const cardsAt = async (name) =>
    (await customer.ok.get("/cards")).items.filter(({ storeName }) => storeName === name);

  // Earns of 200 and 100, of which 50 were spent and the rest expired, an import of 70, and 500.
  const [[{ id, storeId }], grill] = [await cardsAt("연탄마당"), await signIn("+821000009012")];
  const balances = [];
  for (const entry of (await grill.ok.get(`/cards/${id}/ledger`)).items.filter((one) => one.isEarn))
    balances.push((await grill.ok.post(`/ledger/${entry.id}/undo`, { reason: "정정" })).balance);
  expect(balances).toEqual([70, 70, 20]);
  expect(
    await grill.ok.post(`/stores/${storeId}/imports/1/undo`, { evenIfSpent: true }),
  ).toMatchObject({ shortfall: 50 });
  expect(await cardsAt("연탄마당")).toMatchObject([{ balance: 0, rewardsEarned: 1 }]);

  // An import of 12 stamps and an earn of 5, converted at 300 points.
  const [[card], cafe] = [await cardsAt("느린오후 커피"), await signIn("+821000009011")];
  await cafe.ok.post(`/stores/${card.storeId}/imports/2/undo`);
  expect((await cardsAt("느린오후 커피")).map(({ balance }) => balance).sort()).toEqual([0, 1_500]);
  expect(await clientFor(adminToken).ok.get("/admin/audit")).toEqual({ problems: [] });
});
