import { randomUUID } from "node:crypto";

import { minuteMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { refused, tally, times, withKey } from "../testing/client";
import { pairDevice } from "../testing/devices";
import { newPhone, pointRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();
const notApproved = refused(409, "not_approved");

async function twoScreens(fields) {
  const store = await server.openStore(fields);
  const counter = await pairDevice(server, store, "counter");
  const asks = `/devices/${counter.id}/asks`;
  return {
    ...{ ...store, counter, asks },
    ask: (amount, staff = store.owner) => staff.ok.post(asks, { amount }),
    type: ({ id, amount }, phone = newPhone(), headers) =>
      counter.post("/earn", { phone, amount, approvalId: id }, headers),
    shown: async () => (await counter.ok.get("/tablet/ask")).ask,
    seen: async () => (await store.owner.ok.get("/counter/tablets")).items[0].ask,
    cardLink: async ({ id }) => (await counter.ok.get(`/tablet/card-link?approvalId=${id}`)).url,
  };
}

test("an ask gives one earn of its amount, credited to whoever asked", async () => {
  const store = await twoScreens({ rule: pointRule });
  const employee = await server.hire(store);
  expect(await store.shown()).toBeNull();
  const ask = await store.ask(12_345, employee);
  expect(await store.shown()).toEqual({ id: ask.id, type: "point", amount: 12_345 });

  expect(await store.type({ ...ask, amount: 123_450 })).toMatchObject(notApproved);
  expect(await store.type({ amount: 12_345 })).toMatchObject(notApproved);
  expect(tally(await times(4, () => store.type(ask, "010-0000-5678")))).toEqual({ 200: 1, 409: 3 });
  expect(await store.shown()).toBeNull();
  expect(await store.seen()).toMatchObject({
    state: "earned",
    earned: { maskedPhone: "010-****-5678", delta: 617, balance: 617 },
  });
  const { staff } = await store.owner.ok.get(`/stores/${store.id}/report`);
  expect(staff).toMatchObject([{ employee: { id: employee.id }, earned: 617 }]);
});

test("a number that arrives ten minutes late earns, and leaves the next ask alone", async () => {
  const { ask, type, shown, seen } = await twoScreens();
  const first = await ask(1);
  server.advance(10 * minuteMs);
  expect(await seen()).toMatchObject({ state: "lapsed" });
  const next = await ask(1);
  const phone = newPhone();
  for (let tries = 0; tries < 2; tries += 1)
    expect((await type(first, phone, withKey("late"))).body).toMatchObject({ balance: 1 });
  expect(await type(first)).toMatchObject(notApproved);
  expect(await shown()).toEqual(next);
  expect(await type(next)).toMatchObject({ status: 200 });
});

test("so does one typed on a locked tablet, and never under the next approval", async () => {
  const { owner } = await server.openStore();
  const pin = "2580";
  const tablet = server.clientFor((await owner.ok.post("/tablet/lock", { pin })).token);
  const [first, next] = [randomUUID(), randomUUID()];
  const earn = (approvalId) => tablet.post("/earn", { phone: newPhone(), amount: 1, approvalId });
  await tablet.ok.put("/tablet/approval", { pin, amount: 1, approvalId: first });
  server.advance(10 * minuteMs);
  await tablet.ok.put("/tablet/approval", { pin, amount: 1, approvalId: next });

  expect(await earn(first)).toMatchObject({ status: 200 });
  for (const other of [first, undefined]) expect(await earn(other)).toMatchObject(notApproved);
  expect(await earn(next)).toMatchObject({ status: 200 });
});

test("a second ask waits for the first to be declined or cancelled", async () => {
  const { owner, counter, asks, ask, type, seen } = await twoScreens();
  expect(tally(await times(3, () => owner.post(asks, { amount: 1 })))).toEqual({ 200: 1, 409: 2 });
  const declined = await seen();
  await counter.ok.delete(`/tablet/approval?approvalId=${declined.id}`);
  expect(await seen()).toMatchObject({ state: "declined" });

  const cancelled = await ask(2);
  await owner.ok.delete(`${asks}/${cancelled.id}`);
  expect(await seen()).toMatchObject({ state: "cancelled" });
  for (const over of [declined, cancelled]) expect(await type(over)).toMatchObject(notApproved);

  const earned = await ask(3);
  await type(earned);
  expect(await owner.delete(`${asks}/${earned.id}`)).toMatchObject(refused(409, "ask_earned"));
});

test("an ask is for its own tablet, which must be a counter's", async () => {
  const store = await twoScreens();
  const other = await pairDevice(server, store, "counter");
  const { id } = await store.ask(1);
  const body = { phone: newPhone(), amount: 1, approvalId: id };
  expect(await other.post("/earn", body)).toMatchObject(notApproved);
  const door = await pairDevice(server, store, "door");
  expect(await store.owner.post(`/devices/${door.id}/asks`, { amount: 1 })).toMatchObject({
    status: 404,
  });
});

test("staff hear at once of an amount that could not earn, and stamps never become won", async () => {
  const { id, owner, asks, ask, type, seen } = await twoScreens();
  const stamps = await ask(2);
  await owner.ok.put(`/stores/${id}/rule`, { ...pointRule, pointRatePct: 50 });
  expect(await type(stamps)).toMatchObject(refused(409, "rule_changed"));
  expect(await seen()).toMatchObject({ state: "refused" });

  expect(await owner.post(asks, { amount: 2, type: "stamp" })).toMatchObject(
    refused(409, "rule_changed"),
  );
  expect(await owner.post(asks, { amount: 1 })).toMatchObject(refused(409, "nothing_to_earn"));
  await owner.ok.patch(`/stores/${id}`, { services: { stamps: false } });
  expect(await owner.post(asks, { amount: 9_000 })).toMatchObject(refused(409, "earning_off"));
});

test("the counter tablet gets a card's link only with its first earn, and staff on request", async () => {
  const { owner, ask, type, cardLink } = await twoScreens();
  const phone = newPhone();
  const balanceAt = async (url, cardId) =>
    (await server.clientFor(url.split("#")[1]).ok.get(`/cards/${cardId}`)).balance;

  const first = await ask(1);
  expect(await cardLink(first)).toBeNull();
  const { cardId } = (await type(first, phone)).body;
  expect(await balanceAt(await cardLink(first), cardId)).toBe(1);

  const second = await ask(1);
  await type(second, phone);
  expect(await cardLink(second)).toBeNull();
  server.advance(2 * minuteMs);
  expect(await cardLink(first)).toBeNull();

  const sentBefore = await server.messagesTo(phone);
  expect(await balanceAt((await owner.ok.get(`/cards/${cardId}/link`)).url, cardId)).toBe(2);
  expect(await server.messagesTo(phone)).toEqual(sentBefore);
});
