import { readFileSync } from "node:fs";

import { afterAll, afterEach, beforeAll, expect, test } from "vitest";

import { createLog } from "../log";
import { httpClient, refused } from "../testing/client";
import { adminToken, everyDay, newPhone, people, pointRule } from "../testing/people";
import { assembleDemo } from "./assembleDemo";

// An outside program's view: HTTP alone, the fixed routes and fields, and the chores running.
let demo, origin;
const clientFor = (token) => httpClient(origin, token);
const { signIn, openStore } = people(clientFor);

const setClock = (now) => clientFor().ok.post("/demo/clock", { now });
const messagesTo = async (phone) =>
  (await clientFor().ok.get(`/demo/messages?phone=${encodeURIComponent(phone)}`)).items;

beforeAll(async () => {
  demo = await assembleDemo({
    ...{ log: createLog(), adminToken, publicUrl: "https://shop.example", trustProxy: false },
  });
  origin = await demo.app.listen({ host: "127.0.0.1", port: 0 });
  demo.worker.start();
  await setClock("2131-03-01T12:00:00+09:00");
});
afterEach(async () =>
  expect(await clientFor(adminToken).ok.get("/admin/audit")).toEqual({ problems: [] }),
);
afterAll(() => demo.close());

test("the test phone has a code, and each quick write's notice in the order of the writes", async () => {
  const [store, phone] = [await openStore(), newPhone()];
  await clientFor().ok.post("/auth/code", { phone });
  const code = /\d{6}/.exec((await messagesTo(phone))[0].body)[0];
  const customer = clientFor((await clientFor().ok.post("/auth/verify", { phone, code })).token);

  const { cardId } = await store.earn(phone, 10);
  expect(await customer.ok.post(`/cards/${cardId}/redeem`)).toMatchObject({ rewardsEarned: 1 });
  const slip = await store.earn(phone, 2);
  expect(await store.owner.ok.post(`/ledger/${slip.entryId}/undo`)).toMatchObject({ balance: 0 });

  const bodies = (await messagesTo(phone)).map(({ body }) => body);
  expect(bodies).toEqual(
    ["was cancelled", "earned: 2", "used: 10", "earned: 10", code].map((words) =>
      expect.stringContaining(words),
    ),
  );
});

test("a wait's picks are ordered, a deletion refunds at once, and a deadline cancels", async () => {
  const { id: storeId, owner } = await openStore({
    hours: everyDay("11:00", "02:00"),
    services: { stamps: true, waitlist: true, order: true, coupons: true },
  });
  const dish = { category: "고기", name: "삼겹살", price: 17_000 };
  const { id: menuItemId } = await owner.ok.post(`/stores/${storeId}/menu`, dish);
  const items = [{ menuItemId, qty: 2 }];
  const customer = await signIn();
  const wait = await customer.ok.post("/waitlist", { storeId, partySize: 2 });
  await customer.ok.put(`/waitlist/${wait.id}/cart`, { version: 0, items });
  await owner.ok.post(`/waitlist/${wait.id}/call`);
  await owner.ok.post(`/waitlist/${wait.id}/seat`);
  expect((await messagesTo(customer.phone)).map(({ kind }) => kind)).toEqual(Array(3).fill("wait"));
  await customer.ok.post("/reviews", { storeId, rating: 5, text: "고기가 아주 맛있었어요." });

  const unpaid = await customer.ok.post("/orders", { storeId, items, method: "vaccount" });
  await setClock(unpaid.vaccountDeadline);
  expect((await customer.ok.get(`/orders/${unpaid.id}`)).state).toBe("cancelled");

  const order = await customer.ok.post("/orders", {
    storeId,
    items,
    method: "card",
    waitId: wait.id,
  });
  expect(order).toMatchObject({ state: "paid", total: 34_000 });
  await customer.ok.delete("/me");
  expect((await owner.ok.get(`/orders/${order.id}`)).state).toBe("refunded");
});

test("imported points are reminded of and expire as the clock moves, which it does only forward", async () => {
  const { id, owner } = await openStore({ rule: pointRule });
  const list = readFileSync(new URL("../imports/samples/clean.csv", import.meta.url), "utf8");
  const form = new FormData();
  form.append("file", new Blob([list.replaceAll(",20", ",21")]), "list.csv");
  const expected = { customers: 5, total: 16_467, problems: [] };
  expect(await owner.ok.post(`/stores/${id}/imports`, form)).toMatchObject(expected);
  expect(await owner.ok.post(`/stores/${id}/imports?commit=true`, form)).toMatchObject(expected);

  const customer = await signIn("010-0000-1001");
  await setClock("2131-03-25T09:00:00+09:00");
  expect(await messagesTo(customer.phone)).toMatchObject([{ channel: "messenger", kind: "earn" }]);
  await setClock("2131-04-01T00:00:00+09:00");
  const [card] = (await customer.ok.get("/cards")).items;
  expect((await customer.ok.get(`/cards/${card.id}/ledger`)).items).toMatchObject([
    { reason: "expire", delta: -617, balanceAfter: 0 },
    { reason: "adjust", delta: 617 },
  ]);
  expect(await clientFor().post("/demo/clock", { now: "2131-03-31T00:00:00Z" })).toMatchObject(
    refused(400, "bad_input"),
  );
});
