import { minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { tally, times, withKey } from "../testing/client";
import { openCafe, useServerWithGateway } from "../testing/ordering";

const { server, standIn, deposit, callsFor } = useServerWithGateway();

test("one key at the same moment makes one order and one charge", async () => {
  const cafe = await openCafe(server);
  const replies = await times(10, () =>
    cafe.customer.ok.post("/orders", cafe.request(), withKey("k")),
  );
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(callsFor(replies[0])).toHaveLength(1);
  expect((await cafe.customer.ok.get("/orders")).items).toMatchObject([{ state: "paid" }]);
});

test("orders at the same moment get a number each", async () => {
  const cafe = await openCafe(server);
  const orders = await times(8, () => cafe.order());
  expect(orders.map(({ orderNo }) => orderNo).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test("of a cancel and an accept, one wins", async () => {
  const cafe = await openCafe(server);
  await times(15, async (round) => {
    const order = await cafe.order();
    const moves = [
      () => cafe.move(order, "cancelled", cafe.customer),
      () => cafe.move(order, "accepted"),
    ];
    const replies = await Promise.all((round % 2 ? moves : moves.reverse()).map((move) => move()));
    expect(tally(replies)).toEqual({ 200: 1, 409: 1 });
    expect([(await cafe.read(order)).state, standIn.held(order.id)]).toBeOneOf([
      ["accepted", 9_000],
      ["refunded", 0],
    ]);
  });
});

test("several cancels and chores refund once", async () => {
  const cafe = await openCafe(server);
  const order = await cafe.order();
  const [replies] = await Promise.all([
    times(8, (index) => cafe.move(order, "cancelled", index % 2 ? cafe.owner : cafe.customer)),
    times(4, server.work),
  ]);
  await server.work();
  expect(tally(replies)).toEqual({ 200: 1, 409: 7 });
  expect(callsFor(order).map(({ type }) => type)).toEqual(["pay", "refund"]);
});

test("a wait's picks become one order", async () => {
  const cafe = await openCafe(server);
  const wait = await cafe.customer.ok.post("/waitlist", { storeId: cafe.id, partySize: 2 });
  const request = cafe.request({ waitId: wait.id });
  await cafe.customer.ok.put(`/waitlist/${wait.id}/cart`, { version: 0, items: request.items });
  const replies = await times(6, () => cafe.customer.post("/orders", request));
  expect(tally(replies)).toEqual({ 200: 1, 409: 5 });
});

test("a deposit that races a cancel or the deadline goes back", async () => {
  const cafe = await openCafe(server);
  const orders = await times(12, () => cafe.order({ method: "vaccount" }));
  const [cancelled, lapsed] = [orders.slice(0, 6), orders.slice(6)];
  await Promise.all(
    cancelled.flatMap((order) => [deposit(order), cafe.move(order, "cancelled", cafe.customer)]),
  );
  server.advance(30 * minuteMs);
  await Promise.all([server.work(), ...lapsed.map((order) => deposit(order))]);
  await server.work();
  expect(orders.map(({ id }) => standIn.held(id))).toEqual(orders.map(() => 0));
});

test("a checkout that races the account's deletion leaves no order and no money behind", async () => {
  const cafe = await openCafe(server);
  await times(8, async () => {
    const customer = await server.signIn();
    await Promise.all([customer.post("/orders", cafe.request()), customer.ok.delete("/me")]);
  });
  await server.work();
  const orders = await server.query(
    sql`select id, user_id from orders where store_id = ${cafe.id}`,
  );
  expect(orders.filter(({ id, user_id }) => user_id || standIn.held(id) !== 0)).toEqual([]);
});
