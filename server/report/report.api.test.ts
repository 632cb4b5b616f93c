import { maskPhone } from "@store-stamp/contract/phone";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { listOf, listsOf } from "../testing/lists";
import { everyDay, newPhone, pointRule } from "../testing/people";
import { counterOf } from "../testing/regulars";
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
  expect(await reportOf(store)).toEqual({ ...report, messages: expect.anything() });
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
  for (const time of ["01:00", "03:01"]) {
    server.setTime(`2027-01-09 ${time}`);
    expect((await reportOf(store, "days=1")).days).toMatchObject([
      { day: "2027-01-08", earned: 2, adjusted: 0, newCustomers: 1 },
    ]);
  }
  server.setTime("2027-01-09 05:00");
  expect((await reportOf(store, "days=1")).days).toMatchObject([
    { day: "2027-01-09", earned: 0, outstanding: 2 },
  ]);
});

test("a moved earn, and its undo, count under the employee who gave it", async () => {
  const store = await server.openStore();
  const employee = await server.hire(store);
  let { cardId, entryId } = await employee.ok.post("/earn", { phone: newPhone(), amount: 3 });
  server.setTime("2027-01-09 12:00");
  for (const phone of [newPhone(), newPhone()]) {
    ({ cardId } = (
      await store.owner.ok.post(`/cards/${cardId}/move`, { phone, entryIds: [entryId] })
    ).target);
    entryId = (await store.owner.ok.get(`/cards/${cardId}/ledger`)).items[0].id;
  }
  const byStaff = async () =>
    Object.fromEntries(
      (await reportOf(store)).staff.map((one) => [
        one.employee.id,
        [one.earned, one.adjusted, one.newCustomers],
      ]),
    );
  expect(await byStaff()).toEqual({ [employee.id]: [3, 0, 1], [store.owner.id]: [0, 0, 0] });
  await undo(store, { entryId });
  expect(await byStaff()).toEqual({ [employee.id]: [0, 0, 0], [store.owner.id]: [0, 0, 0] });
});

test("a customer who changed number is new once, and one of the top customers", async () => {
  const store = counterOf(await server.openStore({ rule: pointRule }));
  const [before, after, passerBy, leaver] = [
    newPhone(),
    newPhone(),
    newPhone(),
    await server.signIn(),
  ];
  const { cardId } = await store.earn(before, 2_000);
  await store.note(before, { name: "김가온" });
  const { entryId } = await store.earn(passerBy, 50_000);
  await store.owner.ok.post(`/ledger/${entryId}/undo`, { amount: 10_000 });
  await store.earn(leaver.phone, 90_000);
  await leaver.ok.delete("/me");
  server.setTime("2027-01-09 12:00");
  await store.earn(after, 1_000);
  await store.owner.ok.post(`/cards/${cardId}/move`, { phone: after });

  expect(await reportOf(store, "days=2")).toMatchObject({
    total: { earned: 6_650, newCustomers: 3, returningCustomers: 1 },
    days: [{ newCustomers: 3 }, { newCustomers: 0, returningCustomers: 1 }],
    topCustomers: [
      { name: "김가온", maskedPhone: maskPhone(after), visits: 2, earned: 150 },
      { name: "", maskedPhone: maskPhone(passerBy), visits: 1, earned: 2_000 },
    ],
  });
});

test("a calendar month holds its own days, and what customers held at its end", async () => {
  const store = await server.openStore({ hours: everyDay("17:00", "02:00") });
  const phone = newPhone();
  for (const [time, stamps] of [
    ["2027-02-01 01:00", 1],
    ["2027-02-01 01:01", 2],
    ["2027-02-01 18:00", 4],
  ]) {
    server.setTime(time);
    await store.earn(phone, stamps);
  }
  const january = await reportOf(store, "month=2027-01");
  expect(january.days).toHaveLength(31);
  expect(january).toMatchObject({ total: { earned: 3, outstanding: 3 }, staff: [{ earned: 3 }] });
  expect(await reportOf(store, "month=2027-02")).toMatchObject({
    days: [{ day: "2027-02-01", earned: 4, outstanding: 7, returningCustomers: 1 }],
  });
  for (const [month, count] of [
    ["2027-01", 1],
    ["2026-12", 0],
    ["2027-02", 0],
  ])
    expect(
      (await store.owner.ok.get(`/stores/${store.id}/report/marked?month=${month}`)).items,
    ).toHaveLength(count);
  for (const month of ["2027-03", "2027-13", "1월"])
    expect(
      (await store.owner.get(`/stores/${store.id}/report?month=${encodeURI(month)}`)).status,
    ).toBe(400);
});

test("a promotion's figure is what it gave beyond the rule, less undos and returns", async () => {
  const store = await server.openStore({ rule: pointRule });
  await store.earn(newPhone(), 10_000);
  const promotion = { title: "비 오는 날", multiplier: 3, from: "2027-01-08", to: "2027-01-08" };
  await store.owner.ok.post(`/stores/${store.id}/promotions`, promotion);
  await store.earn(newPhone(), 2_000);
  const [returned, slip] = [
    await store.earn(newPhone(), 10_000),
    await store.earn(newPhone(), 8_000),
  ];
  server.setTime("2027-01-09 12:00");
  await store.owner.ok.post(`/ledger/${returned.entryId}/undo`, { reason: "반품", amount: 4_000 });
  await undo(store, slip);
  expect(await reportOf(store)).toMatchObject({
    total: { earned: 500 + 300 + 900, adjusted: 0 },
    promotions: [{ title: promotion.title, multiplier: 3, earns: 2, bonus: 800 }],
  });
  expect((await reportOf(store, "days=1")).promotions).toEqual([]);
});

test("the line's figures count the waits that ended, for as long as all of them are kept", async () => {
  const store = await server.openStore({ services: { waitlist: true } });
  expect((await reportOf(store)).line).toBeNull();
  const parties = [];
  for (const partySize of [2, 6, 3, 4, 5])
    parties.push(
      await store.owner.ok.post("/waitlist", { storeId: store.id, partySize, phone: newPhone() }),
    );
  for (const [index, action] of [
    [0, "seat"],
    [1, "seat"],
    [2, "cancel"],
    [3, "call"],
    [3, "noshow"],
  ]) {
    server.advance(10 * minuteMs);
    await store.owner.ok.post(`/waitlist/${parties[index].id}/${action}`);
  }
  expect((await reportOf(store)).line).toEqual({
    ...{ parties: 4, seated: 2, cancelled: 1, noShows: 1 },
    ...{ guestsSeated: 8, averageWaitMinutes: 15 },
  });
  server.setTime("2027-04-02 12:00");
  expect((await reportOf(store, "month=2027-01")).line).toBeNull();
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
