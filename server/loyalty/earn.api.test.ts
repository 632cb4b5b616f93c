import { randomUUID } from "node:crypto";

import { dayMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { rows } from "../db/query";
import { refused, times, withKey } from "../testing/client";
import { newPhone, pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";
import { postEarn } from "./earnBatch";

const server = useServer();

const ledgerOf = async (client, cardId) => (await client.ok.get(`/cards/${cardId}/ledger`)).items;

test("a stamp for an unknown number is on the card when the number signs in", async () => {
  const store = await server.openStore();
  const phone = newPhone();
  const { cardId, entryId, ...reply } = await store.earn(phone);
  expect(reply).toMatchObject({ delta: 1, balance: 1 });
  expect(await server.messagesTo(phone)).toMatchObject([{ kind: "earn", channel: "messenger" }]);

  const customer = await server.signIn(phone);
  expect(await customer.ok.get("/cards")).toMatchObject({
    items: [
      {
        id: cardId,
        storeId: store.id,
        type: "stamp",
        balance: 1,
        threshold: 10,
        redeemable: false,
        rewardsEarned: 0,
      },
    ],
    nextCursor: null,
  });
  expect(await ledgerOf(customer, cardId)).toMatchObject([
    {
      id: entryId,
      delta: 1,
      reason: "earn",
      balanceAfter: 1,
      createdAt: "2027-01-08T03:00:00.000Z",
    },
  ]);
});

test("every spelling of a number is one customer", async () => {
  const store = await server.openStore();
  const spellings = ["010-0000-5678", "010 0000 5678", "+82 10-0000-5678", "+82 010-0000-5678"];
  for (const [index, spelling] of spellings.entries())
    expect((await store.earn(spelling)).balance).toBe(index + 1);
  expect(await server.messagesTo("+821000005678")).toHaveLength(4);
});

test.each([
  [12_345, 5, 617],
  [3_000, 2.3, 69],
  [11_000, 0.7, 77],
  [10_000_000, 100, 10_000_000],
])("%i won at %f%% earns %i points", async (won, pointRatePct, points) => {
  const store = await server.openStore({ rule: { ...pointRule, pointRatePct } });
  expect(await store.earn(newPhone(), won)).toMatchObject({ delta: points, balance: points });
});

describe("a refused earn says why and changes nothing", () => {
  test.each([
    [stampRule, { phone: "02-000-1002", amount: 1 }, 400, "010 followed by eight digits"],
    [stampRule, { phone: "010-0000-567", amount: 1 }, 400, "010 followed by eight digits"],
    [stampRule, { phone: undefined, amount: 1 }, 400, "phone number"],
    [stampRule, { amount: 0 }, 400, "from 1 to 10."],
    [stampRule, { amount: 11 }, 400, "from 1 to 10."],
    [stampRule, { amount: 1.5 }, 400, "whole number"],
    [stampRule, { amount: "1" }, 400, "must be a number"],
    [stampRule, { amount: 1, ruleVersion: 2 }, 409, "rule has just changed"],
    [stampRule, '{"phone": "010-0000-5678", ', 400, "not valid JSON"],
    [pointRule, { amount: 19 }, 409, "too small"],
    [pointRule, { amount: 10_000_001 }, 400, "from 1 to 10,000,000"],
  ])("%#: %j %j", async (rule, body, status, reason) => {
    const { id, owner } = await server.openStore({ rule });
    const phone = newPhone();
    const reply = await owner.post("/earn", typeof body === "string" ? body : { phone, ...body });
    expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(reason) } });
    expect((await owner.ok.post(`/stores/${id}/customers/search`)).items).toEqual([]);
    expect(await server.messagesTo(phone)).toEqual([]);
  });
});

test("an earn scans no table, even one that was empty when it was last analysed", async () => {
  const store = await server.openStore({ rule: pointRule });
  await server.query(sql`analyze`);
  const scans = sql`select sum(seq_scan) as scans from pg_stat_xact_user_tables`;
  await server.scope().db.transaction(async (db) => {
    const earn = {
      storeId: store.id,
      staffId: store.owner.id,
      phone: newPhone(),
      type: "point",
      delta: 5,
      relayChannels: [],
    };
    const when = { businessDay: "2027-01-08", today: "2027-01-08", now: server.clock.now() };
    const before = await rows(db, scans);
    await postEarn(db, { ...earn, ...when, keyHash: randomUUID(), requestHash: randomUUID() });
    expect(await rows(db, scans)).toEqual(before);
  });
});

describe("retries", () => {
  test("fifty copies at once give one entry, one notice and one reply", async () => {
    const { owner } = await server.openStore();
    const phone = newPhone();
    const replies = await times(50, () =>
      owner.ok.post("/earn", { phone, amount: 2 }, withKey("sale-1")),
    );
    expect(replies).toEqual(Array(50).fill(replies[0]));
    expect(await ledgerOf(owner, replies[0].cardId)).toHaveLength(1);
    expect(await server.messagesTo(phone)).toHaveLength(1);
  });

  test("Monday's retry of Saturday's earn gets the first reply, whatever changed since", async () => {
    const store = await server.openStore({ rule: pointRule });
    const sale = { phone: newPhone(), amount: 12_345 };
    const first = await store.owner.ok.post("/earn", sale, withKey("sale-1"));
    await store.earn(sale.phone, 1_000);
    server.advance(2 * dayMs);
    await server.work();
    expect(await store.owner.ok.post("/earn", sale, withKey("sale-1"))).toEqual(first);
    await store.owner.ok.put(`/stores/${store.id}/rule`, stampRule);
    expect(await store.owner.ok.post("/earn", sale, withKey("sale-1"))).toEqual(first);
    expect(await ledgerOf(store.owner, first.cardId)).toHaveLength(2);
  });

  test("a key belongs to one request of one caller", async () => {
    const [cafe, other] = [await server.openStore(), await server.openStore()];
    const sale = { phone: newPhone(), amount: 1 };
    const first = await cafe.owner.ok.post("/earn", sale, withKey("sale-1"));
    expect(await cafe.owner.post("/earn", { ...sale, amount: 2 }, withKey("sale-1"))).toMatchObject(
      refused(422, "key_reused"),
    );
    expect(
      await cafe.owner.post(`/ledger/${first.entryId}/undo`, {}, withKey("sale-1")),
    ).toMatchObject(refused(422, "key_reused"));
    expect((await other.owner.ok.post("/earn", sale, withKey("sale-1"))).cardId).not.toBe(
      first.cardId,
    );
  });

  test("earns sent at once each get their own reply, and a refused one spoils no other", async () => {
    const { owner } = await server.openStore();
    await owner.ok.post("/earn", { phone: newPhone(), amount: 1 }, withKey("sale-4"));
    const phones = Array.from({ length: 10 }, newPhone).reverse();
    const earnAll = (prefix) =>
      times(10, (index) =>
        owner.post(
          "/earn",
          { phone: phones[index], amount: index + 1 },
          withKey(`${prefix}-${index}`),
        ),
      );
    const outcomes = async (prefix) =>
      (await earnAll(prefix)).map(({ body }) => body.balance ?? body.code);
    expect(await outcomes("sale")).toEqual([1, 2, 3, 4, "key_reused", 6, 7, 8, 9, 10]);
    expect(await outcomes("next")).toEqual([2, 4, 6, 8, 5, 12, 14, 16, 18, 20]);
  });

  test("a key of another write lasts a day", async () => {
    const { id, owner } = await server.openStore();
    const save = () => owner.ok.put(`/stores/${id}/rule`, stampRule, withKey("rule-1"));
    expect([(await save()).version, (await save()).version]).toEqual([1, 1]);
    await owner.ok.put(`/stores/${id}/rule`, pointRule);
    expect((await save()).version).toBe(1);
    server.advance(dayMs);
    await server.work();
    expect((await save()).version).toBe(3);
  });
});

test("an earn that would overfill a card is refused, and spoils none sent with it", async () => {
  const store = await server.openStore({ rule: { ...pointRule, pointRatePct: 100 } });
  const [full, other] = [newPhone(), newPhone()];
  const [{ cardId }] = await times(100, () => store.earn(full, 10_000_000));

  const earn = (phone) => store.owner.post("/earn", { phone, amount: 1 });
  expect(await Promise.all([earn(full), earn(other)])).toMatchObject([
    refused(409, "card_full"),
    { status: 200, body: { balance: 1 } },
  ]);
  const gift = { delta: 1, reason: "선물" };
  expect(await store.owner.post(`/cards/${cardId}/adjust`, gift)).toMatchObject(
    refused(409, "card_full"),
  );
  expect((await store.owner.ok.get(`/cards/${cardId}`)).balance).toBe(1_000_000_000);
});

test("each change to a store's terms holds from the very next earn", async () => {
  const store = await server.openStore({ rule: { ...pointRule, pointRatePct: 5 } });
  const { owner } = store;
  const at = `/stores/${store.id}`;
  const earned = async () => {
    const { body } = await owner.post("/earn", { phone: newPhone(), amount: 1_000 });
    return body.delta ?? body.code;
  };
  expect(await earned()).toBe(50);
  await owner.ok.put(`${at}/rule`, { ...pointRule, pointRatePct: 7 });
  expect(await earned()).toBe(70);
  await owner.ok.post(`${at}/rule/undo`, {});
  expect(await earned()).toBe(50);

  const promote = (multiplier, day) =>
    owner.ok.post(`${at}/promotions`, { title: "비", multiplier, from: day, to: day });
  const { id } = await promote(2, "2027-01-08");
  expect(await earned()).toBe(100);
  await owner.ok.delete(`/promotions/${id}`);
  expect(await earned()).toBe(50);

  for (const stamps of [false, true]) {
    await owner.ok.patch(at, { services: { stamps } });
    expect(await earned()).toBe(stamps ? 50 : "earning_off");
  }
  await promote(3, "2027-01-09");
  expect(await earned()).toBe(50);
  server.setTime("2027-01-09 12:00");
  expect(await earned()).toBe(150);
});
