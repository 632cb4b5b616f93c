import { expect, test } from "vitest";

import { refused } from "../testing/client";
import { newPhone, pointRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

/** A point for every won, valid for 30 days. Sign-ins are renewed, since the tests span months. */
async function pointsCard() {
  const rule = { ...pointRule, pointRatePct: 100, pointExpiryDays: 30 };
  const [store, phone] = [await server.openStore({ rule }), newPhone()];
  const card = { phone, owner: store.owner };
  return Object.assign(card, {
    async at(time) {
      server.setTime(time);
      card.owner = await server.signIn(store.owner.phone);
    },
    async earn(amount) {
      const reply = await card.owner.ok.post("/earn", { phone, amount });
      card.id = reply.cardId;
      return reply;
    },
    spend: (points) => card.owner.post(`/cards/${card.id}/redeem`, { points }),
    undo: ({ entryId }) => card.owner.ok.post(`/ledger/${entryId}/undo`, { reason: "환불" }),
    read: () => card.owner.ok.get(`/cards/${card.id}`),
    ledger: async () => (await card.owner.ok.get(`/cards/${card.id}/ledger`)).items,
    changeRule: (change) => card.owner.ok.put(`/stores/${store.id}/rule`, { ...rule, ...change }),
    reminders: async () =>
      (await server.messagesTo(phone)).filter(({ template }) => template === "expiry_reminder"),
  });
}

async function twoLots() {
  const card = await pointsCard();
  await card.at("2027-03-01 23:59");
  const first = await card.earn(500);
  await card.at("2027-03-31 00:00");
  await card.earn(300);
  return { card, first };
}

test("of 500 through March and 300 through April, spending 600 leaves 200 to expire on 1 May", async () => {
  const { card } = await twoLots();
  expect((await card.read()).nextExpiry).toEqual({ points: 500, validThrough: "2027-03-31" });
  await card.spend(600);
  for (const [time, balance] of [
    ["2027-04-01 00:00", 200],
    ["2027-04-30 23:59", 200],
    ["2027-05-01 00:00", 0],
  ]) {
    await card.at(time);
    await server.work();
    expect((await card.read()).balance).toBe(balance);
  }
  expect((await card.ledger()).filter(({ reason }) => reason === "expire")).toMatchObject([
    { delta: -200, balanceAfter: 0 },
  ]);
});

test("points that were spent do not expire again", async () => {
  const card = await pointsCard();
  await card.earn(100);
  await card.spend(100);
  await card.at("2027-01-20 12:00");
  await card.earn(50);
  await card.at("2027-02-08 00:00");
  await server.work();
  expect((await card.read()).balance).toBe(50);
});

test.each([
  [
    "shown",
    async (card) =>
      expect(await card.read()).toMatchObject({ balance: 300, nextExpiry: { points: 300 } }),
  ],
  [
    "listed",
    async (card) =>
      expect((await card.ledger())[0]).toMatchObject({ reason: "expire", balanceAfter: 300 }),
  ],
  [
    "spent",
    async (card) => expect(await card.spend(301)).toMatchObject(refused(409, "balance_too_low")),
  ],
  ["added to", async (card) => expect((await card.earn(1)).balance).toBe(301)],
])("lapsed points are not %s, even before the background work has run", async (_, check) => {
  const { card } = await twoLots();
  await card.at("2027-04-01 00:00");
  await check(card);
});

test("a change of rule touches new lots only, and 0 days means never", async () => {
  const card = await pointsCard();
  await card.earn(100);
  await card.changeRule({ pointExpiryDays: 0 });
  await card.earn(20);
  await card.changeRule({ pointExpiryDays: 5 });
  await card.earn(3);
  expect((await card.read()).nextExpiry).toEqual({ points: 3, validThrough: "2027-01-13" });
  await card.spend(4);
  await card.at("2037-01-01 12:00");
  expect(await card.read()).toMatchObject({ balance: 20, nextExpiry: null });
});

test("undoing an earn takes back what it gave, less what of it has expired", async () => {
  const { card, first } = await twoLots();
  await card.spend(200);
  await card.at("2027-04-01 12:00");
  expect(await card.undo(first)).toMatchObject({ delta: -200, balance: 100 });
});

test("undoing a redemption restores its lots, and those whose date has passed expire", async () => {
  const { card } = await twoLots();
  const spent = (await card.spend(600)).body;
  await card.at("2027-04-01 12:00");
  expect((await card.undo(spent)).balance).toBe(300);
  expect((await card.read()).nextExpiry).toEqual({ points: 300, validThrough: "2027-04-30" });
});

test("one reminder goes out seven days before, between 08:00 and 21:00", async () => {
  const card = await pointsCard();
  await card.earn(600);
  await card.earn(17);
  for (const time of ["2027-01-30 20:59", "2027-01-31 07:59"]) {
    await card.at(time);
    expect(await card.reminders()).toEqual([]);
  }
  for (const time of ["2027-01-31 08:00", "2027-02-01 12:00"]) {
    await card.at(time);
    expect(await card.reminders()).toMatchObject([
      { body: expect.stringContaining("617P, 2월 7일 이후 소멸") },
    ]);
  }
});

test("a reminder that is late waits for the morning", async () => {
  const card = await pointsCard();
  await card.earn(600);
  await card.at("2027-02-02 21:00");
  expect(await card.reminders()).toEqual([]);
  await card.at("2027-02-03 08:00");
  expect(await card.reminders()).toHaveLength(1);
});

test("points that arrive with under seven days left get one reminder, the next morning", async () => {
  const card = await pointsCard();
  await card.changeRule({ pointExpiryDays: 3 });
  await card.earn(600);
  for (const [time, count] of [
    ["2027-01-08 20:59", 0],
    ["2027-01-09 07:59", 0],
    ["2027-01-09 08:00", 1],
    ["2027-01-10 12:00", 1],
  ]) {
    await card.at(time);
    expect(await card.reminders()).toHaveLength(count);
  }
});

test("a reminder that failed on every channel is tried again the next day, from the first", async () => {
  const card = await pointsCard();
  await card.earn(600);
  await card.at("2027-01-31 07:00");
  await server.work();
  server.relay.accepts = ({ to }) => to !== card.phone;
  for (const time of ["2027-01-31 08:00", "2027-01-31 08:01", "2027-01-31 08:02"]) {
    await card.at(time);
    await server.work();
  }
  server.relay.accepts = () => true;
  await card.at("2027-02-01 07:59");
  expect(await card.reminders()).toEqual([]);
  await card.at("2027-02-01 08:00");
  expect(await card.reminders()).toMatchObject([{ channel: "messenger" }]);
});
