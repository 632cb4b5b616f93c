import { expect, test } from "vitest";

import { tally, times, withKey } from "../testing/client";
import { holderOf, openLine } from "../testing/lines";
import { newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

test("100 joins at once get the numbers 1 to 100, each with the right parties ahead", async () => {
  const line = await openLine(server);
  const joined = await times(100, () => line.add());
  const places = joined.map(({ queueNo, partiesAhead }) => [queueNo, partiesAhead]);
  expect(places.sort(([a], [b]) => a - b)).toEqual(await times(100, (index) => [index + 1, index]));
});

test("one number joining ten times at once waits once", async () => {
  const line = await openLine(server);
  const phone = newPhone();
  expect(tally(await times(10, () => line.tryToAdd(phone)))).toEqual({ 200: 1, 409: 9 });
});

test("one key sent ten times at once makes one wait", async () => {
  const line = await openLine(server);
  const body = { storeId: line.id, partySize: 2, phone: newPhone() };
  const replies = await times(10, () => line.owner.ok.post("/waitlist", body, withKey("twin")));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
});

test("one number joining eight stores at once gets five places", async () => {
  const lines = await times(8, () => openLine(server));
  const phone = newPhone();
  expect(tally(await times(8, (index) => lines[index].tryToAdd(phone)))).toEqual({
    200: 5,
    409: 3,
  });
});

test("of a cancel and a seat at once, one wins and is the only ending announced", async () => {
  const line = await openLine(server);
  for (const wait of await line.addMany(10)) {
    const replies = await Promise.all([
      holderOf(server, wait.link).post(`/waitlist/${wait.id}/cancel`),
      line.attempt("seat", wait),
    ]);
    expect(tally(replies)).toEqual({ 200: 1, 409: 1 });
    const { state } = replies.find(({ status }) => status === 200).body;
    expect((await line.status(wait)).state).toBe(state);
    const told = (await server.messagesTo(wait.phone)).map(({ template }) => template);
    expect(told.filter((name) => /seated|cancelled/.test(name))).toEqual([
      expect.stringContaining(state),
    ]);
  }
});

test("five postpones at once move a party once, to last place", async () => {
  const line = await openLine(server);
  const [wait] = await line.addMany(2);
  expect(tally(await times(5, () => line.attempt("postpone", wait)))).toEqual({ 200: 1, 409: 4 });
});

test("of a restore and a new join at once, one wins", async () => {
  const line = await openLine(server);
  for (const wait of await line.addMany(5)) {
    await line.act("cancel", wait);
    const replies = await Promise.all([line.attempt("restore", wait), line.tryToAdd(wait.phone)]);
    expect(tally(replies)).toEqual({ 200: 1, 409: 1 });
  }
});

test("an account deleted while its wait is called leaves no active wait", async () => {
  const line = await openLine(server);
  for (const wait of await line.addMany(2)) {
    const customer = await server.signIn(wait.phone);
    await Promise.all([customer.ok.delete("/me"), line.attempt("call", wait)]);
  }
  expect((await line.board()).active).toEqual([]);
});
