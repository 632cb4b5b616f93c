import { minuteMs } from "@store-stamp/contract/time/seoul";
import { seenOf } from "@store-stamp/contract/waitlist/seen";
import { expect, test } from "vitest";

import { refused, tally, times } from "../testing/client";
import { holderOf, openLine } from "../testing/lines";
import { useServer } from "../testing/useServer";

const server = useServer();

const actOn = (client, action, wait) =>
  client.post(`/waitlist/${wait.id}/${action}`, { seen: seenOf(wait) });
const resize = (client, wait, partySize) =>
  client.patch(`/waitlist/${wait.id}`, { partySize, seen: seenOf(wait) });

function expectChanged(reply, news) {
  expect(reply).toMatchObject(refused(409, "party_changed"));
  expect(reply.body.message).toContain(news);
}

test.each([
  ["postpone", { queueNo: 4, postponesLeft: 1 }],
  ["call", { calls: 1 }],
])("two hosts %s one party at once: once", async (action, outcome) => {
  const line = await openLine(server);
  const [wait] = await line.addMany(3);
  expect(tally(await times(2, () => actOn(line.owner, action, wait)))).toEqual({ 200: 1, 409: 1 });
  expect(await line.status(wait)).toMatchObject(outcome);
});

test("no stale action reaches a party that has just postponed", async () => {
  const line = await openLine(server);
  const [wait] = await line.addMany(2);
  const party = holderOf(server, wait.link);
  expect((await actOn(party, "postpone", wait)).status).toBe(200);
  for (const action of ["call", "seat", "cancel", "postpone"])
    expectChanged(await actOn(line.owner, action, wait), "No. 3");
  expectChanged(await actOn(party, "postpone", wait), "No. 3");
  expect(await line.status(wait)).toMatchObject({ state: "waiting", queueNo: 3 });
});

test("a party that leaves or postpones hears first that it has just been called", async () => {
  const line = await openLine(server);
  const [wait] = await line.addMany(2);
  await line.act("call", wait);
  for (const action of ["cancel", "postpone"])
    expectChanged(await actOn(holderOf(server, wait.link), action, wait), "just been called");
  expect((await actOn(line.owner, "seat", wait)).status).toBe(200);
  expect(await actOn(line.owner, "call", wait)).toMatchObject(refused(409, "wait_ended"));
});

test("a stepper does not overwrite another host's size, nor a call go to a party that has grown", async () => {
  const line = await openLine(server);
  const wait = await line.add(undefined, 3);
  expect((await resize(line.owner, wait, 8)).status).toBe(200);
  expectChanged(await resize(line.owner, wait, 4), "changed to 8");
  expectChanged(await actOn(line.owner, "call", wait), "changed to 8");
  expect((await line.status(wait)).partySize).toBe(8);
});

test("new picks and a move up the line bear on nothing", async () => {
  const line = await openLine(server);
  const [ahead, wait] = await line.addMany(2);
  const dish = { category: "고기", name: "생삼겹살", price: 17_000 };
  const { id: menuItemId } = await line.owner.ok.post(`/stores/${line.id}/menu`, dish);
  const cart = { version: 0, items: [{ menuItemId, qty: 2 }] };
  await holderOf(server, wait.link).ok.put(`/waitlist/${wait.id}/cart`, cart);
  await line.act("seat", ahead);
  expect((await actOn(line.owner, "call", wait)).status).toBe(200);
});

test("a no-show waits for an answer to be seen, and a restore does not undo a later seating", async () => {
  const line = await openLine(server);
  const wait = await line.add();
  const called = await line.act("call", wait);
  server.advance(10 * minuteMs);
  await holderOf(server, wait.link).ok.post(`/waitlist/${wait.id}/on-my-way`);
  expectChanged(await actOn(line.owner, "noshow", called), "on its way");

  const removed = await line.act("cancel", wait);
  await line.act("restore", wait);
  await line.act("seat", wait);
  expect(await actOn(line.owner, "restore", removed)).toMatchObject(refused(409, "party_changed"));
});

test("of two hosts who pause at once, one is told of the other", async () => {
  const line = await openLine(server);
  const pause = () =>
    line.owner.put(`/stores/${line.id}/waitlist/pause`, { paused: true, seen: { paused: false } });
  expect(tally(await times(2, pause))).toEqual({ 204: 1, 409: 1 });
});
