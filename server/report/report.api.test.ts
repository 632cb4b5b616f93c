import { maskPhone } from "@store-stamp/contract/phone";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { listOf, listsOf } from "../testing/lists";
import { everyDay, newPhone, pointRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

const reportOf = (store, query = "days=3") =>
  store.owner.ok.get(`/stores/${store.id}/report?${query}`);
const undo = (store, { entryId }) =>
  store.owner.ok.post(`/ledger/${entryId}/undo`, { reason: "환불" });

test("days and staff show what was earned, redeemed, expired and is outstanding", async () => {
  const store = await server.openStore({ rule: { ...pointRule, pointExpiryDays: 1 } });
  const employee = await server.hire(store);
  const [regular, passerBy] = [await server.signIn(), newPhone()];
  const { cardId } = await store.earn(regular.phone, 10_000);
  await store.earn(passerBy, 2_000);
  server.setTime("2027-01-09 12:00");
  await employee.ok.post("/earn", { phone: regular.phone, amount: 4_000 });
  await regular.ok.post(`/cards/${cardId}/redeem`, { points: 150 });
  await store.owner.ok.post(`/cards/${cardId}/adjust`, { delta: 7, reason: "사과" });
  server.setTime("2027-01-10 12:00");

  const report = await reportOf(store);
  expect(report.days).toMatchObject([
    { day: "2027-01-08", earned: 600, outstanding: 600, newCustomers: 2, returningCustomers: 0 },
    {
      day: "2027-01-09",
      earned: 200,
      redeemed: 150,
      adjusted: 7,
      outstanding: 657,
      newCustomers: 0,
      returningCustomers: 1,
    },
    { day: "2027-01-10", earned: 0, expired: 450, outstanding: 207 },
  ]);
  expect(report.total).toEqual({
    earned: 800,
    redeemed: 150,
    expired: 450,
    adjusted: 7,
    outstanding: 207,
    newCustomers: 2,
    returningCustomers: 1,
  });
  expect(report.staff).toMatchObject([
    { employee: { id: store.owner.id }, earned: 600, newCustomers: 2 },
    { employee: { maskedPhone: maskPhone(employee.phone) }, earned: 200, returningCustomers: 1 },
    { employee: null, redeemed: 150, expired: 450 },
  ]);
  // Writing the lapsed points off changes no figure.
  await server.work();
  expect(await reportOf(store)).toEqual(report);
});

test("an undone entry leaves the day and the employee that it was made under", async () => {
  const store = await server.openStore();
  const employee = await server.hire(store);
  const { cardId } = await store.earn(newPhone(), 10);
  const redemption = await employee.ok.post(`/cards/${cardId}/redeem`);
  const slip = await employee.ok.post("/earn", { phone: newPhone(), amount: 3 });
  server.setTime("2027-01-09 12:00");
  await undo(store, slip);
  await undo(store, redemption);

  const { days, staff } = await reportOf(store, "days=2");
  expect(days).toMatchObject([
    { earned: 10, redeemed: 0, outstanding: 10, newCustomers: 1 },
    { earned: 0, redeemed: 0, outstanding: 10 },
  ]);
  expect(staff).toMatchObject([{ earned: 10 }, { earned: 0, redeemed: 0, newCustomers: 0 }]);
  expect((await reportOf(store, "days=1")).total).toMatchObject({
    earned: 0,
    redeemed: 0,
    outstanding: 10,
  });
});

test("stamps and points are never added together, and an imported regular is not new", async () => {
  const store = await server.openStore();
  const [stamped, imported] = [newPhone(), newPhone()];
  await store.earn(stamped, 10);
  await store.owner.ok.put(`/stores/${store.id}/rule`, pointRule);
  await listsOf(store).commit(listOf([imported, 900], [newPhone(), 100]));
  server.setTime("2027-01-09 12:00");
  for (const phone of [stamped, imported]) await store.earn(phone, 1_000);

  expect(await reportOf(store)).toMatchObject({
    type: "point",
    total: {
      earned: 100,
      adjusted: 1_000,
      outstanding: 1_100,
      newCustomers: 0,
      returningCustomers: 2,
    },
  });
  expect((await reportOf(store, "type=stamp")).total).toMatchObject({
    earned: 10,
    outstanding: 10,
    newCustomers: 1,
  });
});

test("an earn after midnight counts on the day that the opening began, and a move is no second earn", async () => {
  const store = await server.openStore({ hours: everyDay("17:00", "02:00") });
  server.setTime("2027-01-09 01:00");
  const { cardId, entryId } = await store.earn(newPhone(), 2);
  await store.owner.ok.post(`/cards/${cardId}/move`, { phone: newPhone(), entryIds: [entryId] });
  expect((await reportOf(store, "days=2")).days).toMatchObject([
    { day: "2027-01-08", earned: 2, adjusted: 0, newCustomers: 1 },
    { day: "2027-01-09", earned: 0, outstanding: 2 },
  ]);
});

test("a second earn within two minutes, and one on the employee's own number, are marked", async () => {
  const store = await server.openStore();
  const employee = await server.hire(store);
  const [twice, corrected] = [newPhone(), newPhone()];
  await store.earn(twice);
  server.advance(2 * minuteMs - 1);
  const repeat = await store.earn(twice);
  server.advance(2 * minuteMs);
  await store.earn(twice);
  await undo(store, await store.earn(corrected, 5));
  await store.earn(corrected);
  const own = await employee.ok.post("/earn", { phone: employee.phone, amount: 1 });

  const path = `/stores/${store.id}/report/marked?limit=1`;
  const first = await store.owner.ok.get(path);
  expect(first.items).toMatchObject([
    { id: own.entryId, isOwnNumber: true, isRepeat: false, employee: { id: employee.id } },
  ]);
  expect(await store.owner.ok.get(`${path}&cursor=${first.nextCursor}`)).toMatchObject({
    items: [
      { id: repeat.entryId, isRepeat: true, isOwnNumber: false, maskedPhone: maskPhone(twice) },
    ],
    nextCursor: null,
  });
});

test("only the store's owner sees its report", async () => {
  const [store, other] = [await server.openStore(), await server.openStore()];
  const employee = await server.hire(store);
  for (const path of [`/stores/${store.id}/report`, `/stores/${store.id}/report/marked`]) {
    expect((await employee.get(path)).status).toBe(403);
    expect((await other.owner.get(path)).status).toBe(404);
    expect((await store.owner.get(`${path}?days=93`)).status).toBe(400);
  }
});
