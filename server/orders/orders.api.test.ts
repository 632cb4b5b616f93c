import { dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { refused, withKey } from "../testing/client";
import { openCafe } from "../testing/ordering";
import { everyDay } from "../testing/people";
import { tracesOf } from "../testing/traces";
import { useServer } from "../testing/useServer";

const server = useServer();
const ordersOf = async (customer, query = "") => (await customer.ok.get(`/orders${query}`)).items;

describe("checkout", () => {
  test.each(["card", "mobile"])("the server prices an order paid by %s", async (method) => {
    const cafe = await openCafe(server);
    const options = [
      { name: "굽기", choices: [{ id: "thick", name: "두껍게", priceDelta: 2_000 }] },
    ];
    const pork = await cafe.addItem({ name: "목살", price: 17_000, options });
    const items = [{ menuItemId: pork.id, qty: 2, options: ["thick"], price: 1 }];

    const order = await cafe.order({ items, method });

    expect(order).toMatchObject({ state: "paid", total: 38_000, method, orderNo: 1 });
    expect(order.paymentRef).toMatch(/\w/);
    expect(order).not.toHaveProperty("vaccountDeadline");
    await cafe.owner.ok.patch(`/menu/${pork.id}`, { name: "삼겹살", price: 20_000 });
    expect((await cafe.read(order)).items).toMatchObject([
      { name: "목살", optionNames: ["두껍게"], qty: 2, price: 19_000 },
    ]);
  });

  test("what cannot be sold as it was shown is refused, and leaves no order", async () => {
    const [cafe, other] = [await openCafe(server), await openCafe(server)];
    const line = (item, more) => ({ items: [{ menuItemId: item.id, qty: 2, ...more }] });
    const soldOut = await cafe.addItem({ name: "스콘", price: 3_000, soldOut: true });
    const free = await cafe.addItem({ name: "물", price: 0 });
    const costly = await cafe.addItem({ name: "원두 한 자루", price: 5_000_001 });
    const cases = [
      [line(soldOut), refused(409, "sold_out")],
      [line(cafe.latte, { seenPrice: 4_000 }), refused(409, "line_changed")],
      [{ expectedTotal: 8_000 }, refused(409, "total_changed")],
      [{ expectedTotal: 0 }, refused(409, "total_changed")],
      [line(free), refused(409, "nothing_to_pay")],
      [line(costly), refused(409, "total_too_large")],
      [line(other.latte), refused(400, "unknown_item")],
      [line(cafe.latte, { options: ["none"] }), refused(400, "unknown_option")],
      [line(cafe.latte, { qty: 0 }), refused(400, "bad_input")],
      [{ items: [] }, refused(400, "bad_input")],
      [{ method: "cash" }, refused(400, "bad_input")],
    ];
    for (const [change, refusal] of cases) {
      expect(await cafe.customer.post("/orders", cafe.request(change))).toMatchObject(refusal);
    }
    expect((await server.guest.post("/orders", cafe.request())).status).toBe(401);
    expect(await ordersOf(cafe.customer)).toEqual([]);
    expect(await cafe.order({ expectedTotal: 9_000 })).toMatchObject({ total: 9_000 });
  });

  test("with ordering off it is refused", async () => {
    const cafe = await openCafe(server, { services: { order: false } });
    expect(await cafe.customer.post("/orders", cafe.request())).toMatchObject(
      refused(409, "ordering_off"),
    );
  });

  test("a store takes no order while closed, on its break, on a day off or with no hours", async () => {
    const fri = { open: "11:00", close: "22:00", break: { start: "15:00", end: "17:00" } };
    const cafe = await openCafe(server, { hours: { fri }, datesOff: ["2027-01-15"] });
    const notOpen = refused(409, "store_not_open");
    const orderAt = (time) => (server.setTime(time), cafe.customer.post("/orders", cafe.request()));
    expect(await orderAt("2027-01-08 15:00")).toMatchObject(notOpen);
    expect((await orderAt("2027-01-08 21:59")).body.state).toBe("paid");
    expect(await orderAt("2027-01-08 22:00")).toMatchObject(notOpen);
    expect(await orderAt("2027-01-15 12:00")).toMatchObject(notOpen);
    expect(await ordersOf(cafe.customer)).toHaveLength(1);
    const unset = await openCafe(server, { hours: {} });
    expect(await unset.customer.post("/orders", unset.request())).toMatchObject(notOpen);
  });

  test("a key is kept for good", async () => {
    const cafe = await openCafe(server);
    const place = (more) => cafe.customer.post("/orders", cafe.request(more), withKey("k"));
    const first = await place();
    expect((await place()).body).toEqual(first.body);
    server.advance(3 * dayMs);
    await server.work();
    expect((await place()).body.id).toBe(first.body.id);
    expect(await place({ method: "mobile" })).toMatchObject(refused(422, "key_reused"));
    expect(await ordersOf(cafe.customer)).toHaveLength(1);
  });

  test("numbers restart, and pickups count, by the business day", async () => {
    const cafe = await openCafe(server, { hours: everyDay("17:00", "02:00") });
    const orderAt = (time) => (server.setTime(time), cafe.order());
    expect((await orderAt("2027-01-08 23:58")).orderNo).toBe(1);
    const late = await orderAt("2027-01-09 00:03");
    expect(late.orderNo).toBe(2);
    await cafe.move(late, "picked_up");
    expect(await server.query(sql`select pickup_day from orders where id = ${late.id}`)).toEqual([
      { pickup_day: "2027-01-08" },
    ]);
    expect((await orderAt("2027-01-09 17:00")).orderNo).toBe(1);
  });
});

test("the cart's note reaches the queue, and is erased once the order ends", async () => {
  const cafe = await openCafe(server);
  const note = "땅콩 알레르기";
  const wait = await cafe.customer.ok.post("/waitlist", { storeId: cafe.id, partySize: 2 });
  await cafe.customer.ok.put(`/waitlist/${wait.id}/cart`, { version: 0, ...cafe.request(), note });
  const [direct, picked] = [await cafe.order({ note }), await cafe.order({ waitId: wait.id })];
  const queue = await cafe.owner.ok.get(`/stores/${cafe.id}/orders`);
  expect(queue.items).toMatchObject([{ note }, { note }]);
  expect((await cafe.move(direct, "picked_up")).body.note).toBe("");
  expect((await cafe.move(picked, "cancelled")).body.note).toBe("");
});

describe("steps", () => {
  test("each step sends a notice", async () => {
    const cafe = await openCafe(server);
    const order = await cafe.order();
    for (const state of ["accepted", "preparing", "ready", "picked_up"]) {
      await server.work();
      expect((await cafe.move(order, state)).body).toMatchObject({ state });
    }
    const messages = await server.messagesTo(cafe.customer.phone);
    expect(messages.map(({ kind, body }) => `${kind} ${body}`)).toEqual(
      [
        "You paid 9,000 won.",
        "The store has accepted it.",
        "It is being prepared.",
        "It is ready to pick up.",
        "It has been picked up.",
      ].map((news) => `order [느린오후 커피] Order 1: ${news}`),
    );
    expect(await cafe.move(order, "cancelled")).toMatchObject(refused(409, "order_picked_up"));
  });

  test("staff may skip forward but not go back, and an outdated notice is dropped", async () => {
    const cafe = await openCafe(server);
    const order = await cafe.order();
    expect((await cafe.move(order, "ready")).body.state).toBe("ready");
    for (const state of ["pending_payment", "paid", "preparing", "ready"]) {
      expect(await cafe.move(order, state)).toMatchObject(refused(409, "step_passed"));
    }
    await cafe.move(order, "picked_up");
    expect((await server.messagesTo(cafe.customer.phone)).map(({ template }) => template)).toEqual([
      "order_paid",
      "order_picked_up",
    ]);
  });

  test("an action on an order that has since moved on is refused, and names its state", async () => {
    const cafe = await openCafe(server);
    const order = await cafe.order();
    const ask = (state, seen) =>
      cafe.owner.post(`/orders/${order.id}/state`, { state, saw: { state: seen } });
    expect((await ask("preparing", "paid")).status).toBe(200);
    for (const state of ["cancelled", "ready"]) {
      const reply = await ask(state, "paid");
      expect(reply).toMatchObject(refused(409, "order_changed"));
      expect(reply.body.message).toContain("Preparing");
    }
    expect((await cafe.read(order)).state).toBe("preparing");
  });

  test("a customer cancels only before it is accepted, and staff until it is picked up", async () => {
    const cafe = await openCafe(server);
    const [early, late] = [await cafe.order(), await cafe.order()];
    const refund = { state: "refunded", refunded: 9_000, refundPending: 0 };
    const cancel = () =>
      cafe.customer.ok.post(`/orders/${early.id}/state`, { state: "cancelled" }, withKey("c"));

    expect(await cancel()).toMatchObject({ ...refund, cancelReason: "customer" });
    expect(await cancel()).toMatchObject(refund);
    expect(await cafe.move(early, "accepted")).toMatchObject(refused(409, "order_cancelled"));

    await cafe.move(late, "accepted");
    expect(await cafe.move(late, "cancelled", cafe.customer)).toMatchObject(
      refused(409, "order_accepted"),
    );
    expect((await cafe.move(late, "refunded")).body).toMatchObject({
      ...refund,
      cancelReason: "store",
    });
  });

  test("an order is its customer's and its store's alone", async () => {
    const [cafe, other] = [await openCafe(server), await openCafe(server)];
    const order = await cafe.order();
    for (const stranger of [other.owner, other.customer]) {
      expect((await stranger.get(`/orders/${order.id}`)).status).toBe(404);
      expect((await cafe.move(order, "cancelled", stranger)).status).toBe(404);
    }
    expect((await other.owner.get(`/stores/${cafe.id}/orders`)).status).toBe(404);
    expect((await cafe.customer.get(`/stores/${cafe.id}/orders`)).status).toBe(403);
    expect((await cafe.move(order, "ready", cafe.customer)).status).toBe(403);
    expect((await server.guest.post(`/demo/orders/${order.id}/deposit`)).status).toBe(404);
    expect((await cafe.move(order, "accepted", await server.hire(cafe))).status).toBe(200);
  });
});

test("an unpaid account is cancelled at its deadline, even if the chore is late", async () => {
  const cafe = await openCafe(server);
  const order = await cafe.order({ method: "vaccount" });
  expect(order).toMatchObject({
    state: "pending_payment",
    vaccountBank: "테스트은행",
    vaccountDeadline: "2027-01-08T03:30:00.000Z",
  });
  expect((await server.messagesTo(cafe.customer.phone))[0].body).toContain(
    "Send 9,000 won to 테스트은행 000-000000-00-000 by 12:30 on 8 January.",
  );
  server.advance(30 * minuteMs - 1);
  await server.work();
  expect(await cafe.move(order, "accepted")).toMatchObject(refused(409, "order_unpaid"));
  expect(await ordersOf(cafe.customer, "?active=true")).toHaveLength(1);

  server.advance(1);
  expect(await cafe.read(order)).toMatchObject({ state: "cancelled", cancelReason: "unpaid" });
  expect(await ordersOf(cafe.customer, "?active=true")).toEqual([]);
  expect((await server.messagesTo(cafe.customer.phone)).map(({ template }) => template)).toEqual([
    "order_account",
    "order_cancelled_unpaid",
  ]);
});

test("an order not accepted within 30 minutes of payment is refunded, even if the chore is late", async () => {
  const cafe = await openCafe(server);
  const [ignored, accepted, older] = [await cafe.order(), await cafe.order(), await cafe.order()];
  // As 0.1.0 stored it.
  await server.query(sql`update orders set accept_by = null where id = ${older.id}`);
  server.advance(30 * minuteMs - 1);
  await server.work();
  expect((await cafe.read(ignored)).state).toBe("paid");
  await cafe.move(accepted, "accepted");

  server.advance(1);
  expect(await cafe.move(ignored, "accepted")).toMatchObject(refused(409, "order_cancelled"));
  const queue = await cafe.owner.ok.get(`/stores/${cafe.id}/orders`);
  expect(queue.items).toMatchObject([{ id: accepted.id }, { id: older.id }]);
  expect(await ordersOf(cafe.customer, "?active=true")).toHaveLength(2);
  const messages = await server.messagesTo(cafe.customer.phone);
  expect(messages.map(({ template }) => template)).toContain("order_cancelled_unaccepted");
  expect(await cafe.read(ignored)).toMatchObject({
    state: "refunded",
    cancelReason: "unaccepted",
    refunded: 9_000,
  });
  expect((await cafe.read(older)).state).toBe("paid");
});

test("the queue holds paid orders oldest first, and a customer's list all, newest first", async () => {
  const cafe = await openCafe(server);
  const placed = [];
  for (const method of ["card", "vaccount", "card", "card", "card"]) {
    placed.push(await cafe.order({ method }));
  }
  await cafe.move(placed[2], "picked_up");
  async function numbers(client, path, cursor) {
    const page = await client.ok.get(`${path}limit=2${cursor ? `&cursor=${cursor}` : ""}`);
    const rest = page.nextCursor ? await numbers(client, path, page.nextCursor) : [];
    return [...page.items.map(({ orderNo }) => orderNo), ...rest];
  }

  expect(await numbers(cafe.owner, `/stores/${cafe.id}/orders?`)).toEqual([1, 4, 5]);
  expect(await numbers(cafe.customer, "/orders?")).toEqual([5, 4, 3, 2, 1]);
  expect(await numbers(cafe.customer, "/orders?active=true&")).toEqual([5, 4, 2, 1]);
  const queue = await cafe.owner.ok.get(`/stores/${cafe.id}/orders`);
  expect(queue.items[0].maskedPhone).toBe(`010-****-${cafe.customer.phone.slice(-4)}`);
  expect(JSON.stringify(queue)).not.toContain(cafe.customer.phone.slice(-10));
});

test("deleting an account refunds what is unaccepted, and leaves amounts tied to nobody", async () => {
  const cafe = await openCafe(server);
  const paid = await cafe.customer.ok.post("/orders", cafe.request(), withKey("k"));
  const [unpaid, accepted] = [
    await cafe.order({ method: "vaccount" }),
    await cafe.order({ note: "당뇨" }),
  ];
  await cafe.move(accepted, "accepted");
  const friends = await openCafe(server);
  await friends.order({ note: `${cafe.customer.phone}로 연락 주세요` });

  await cafe.customer.ok.delete("/me");

  expect(await server.messagesTo(cafe.customer.phone)).toEqual([]);
  expect(await cafe.read(paid)).toMatchObject({ state: "refunded", refunded: 9_000 });
  expect(await cafe.read(unpaid)).toMatchObject({ state: "cancelled", refunded: 0 });
  expect((await cafe.move(accepted, "ready")).body).toMatchObject({
    state: "ready",
    total: 9_000,
    note: "",
  });
  expect(
    await server.query(sql`select distinct user_id from orders where store_id = ${cafe.id}`),
  ).toEqual([{ user_id: null }]);
  expect(await tracesOf(server, cafe.customer.phone)).toEqual([]);
  expect(await ordersOf(await server.signIn(cafe.customer.phone))).toEqual([]);
});

describe("a wait's picks", () => {
  async function waitWithPicks() {
    const cafe = await openCafe(server);
    const wait = await cafe.customer.ok.post("/waitlist", { storeId: cafe.id, partySize: 2 });
    const cartPath = `/waitlist/${wait.id}/cart`;
    const readCart = () => cafe.customer.ok.get(cartPath);
    const pick = async (qty, more) =>
      cafe.customer.put(cartPath, {
        version: (await readCart()).version,
        items: qty ? [{ menuItemId: cafe.latte.id, qty, ...more }] : [],
      });
    await pick(2);
    const checkOut = (more, by = cafe.customer) =>
      by.post("/orders", cafe.request({ waitId: wait.id, ...more }));
    return { cafe, wait, readCart, pick, checkOut };
  }

  test("become an order once, which outlives the wait", async () => {
    const { cafe, wait, readCart, pick, checkOut } = await waitWithPicks();
    const { body: order } = await checkOut({ items: undefined });
    expect(order).toMatchObject({ state: "paid", total: 9_000 });
    expect(await readCart()).toMatchObject({ state: "ordered", orderId: order.id });
    expect(await checkOut()).toMatchObject(refused(409, "cart_ordered"));
    expect(await pick(3)).toMatchObject(refused(409, "cart_ordered"));

    await cafe.customer.ok.post(`/waitlist/${wait.id}/cancel`);
    await server.work();
    expect((await cafe.read(order)).state).toBe("paid");
    await cafe.move(order, "cancelled");
    expect(await checkOut()).toMatchObject(refused(409, "cart_closed"));
  });

  test("can be ordered again after a cancelled or lapsed order", async () => {
    const { cafe, readCart, checkOut } = await waitWithPicks();
    await cafe.move((await checkOut()).body, "cancelled", cafe.customer);
    expect(await readCart()).toMatchObject({ state: "open", total: 9_000 });
    await checkOut({ method: "vaccount" });
    server.advance(30 * minuteMs);
    expect((await checkOut()).body.state).toBe("paid");
  });

  test("block checkout while they are flagged, or differ from what was shown", async () => {
    const { cafe, pick, checkOut } = await waitWithPicks();
    const change = (fields) => cafe.owner.ok.patch(`/menu/${cafe.latte.id}`, fields);
    await pick(3);
    const differing = await checkOut();
    expect(differing).toMatchObject(refused(409, "picks_differ"));
    expect(differing.body.message).toContain("has just changed the picks, so nothing was charged");
    await pick(2);
    await change({ soldOut: true });
    expect(await checkOut()).toMatchObject(refused(409, "sold_out"));
    await change({ soldOut: false, price: 5_000 });
    expect(await checkOut()).toMatchObject(refused(409, "line_changed"));
    await pick(2, { seenPrice: 5_000 });
    const { body: order } = await checkOut();
    expect(order.total).toBe(10_000);

    await cafe.move(order, "cancelled");
    await cafe.owner.ok.delete(`/menu/${cafe.latte.id}`);
    expect(await checkOut()).toMatchObject(refused(409, "line_changed"));
  });

  test("are the order's items if there were none, and nobody else's to order", async () => {
    const { readCart, pick, checkOut } = await waitWithPicks();
    const other = await openCafe(server);
    expect((await checkOut({}, other.customer)).status).toBe(404);
    expect((await checkOut({ storeId: other.id })).status).toBe(404);
    await pick(0);
    expect(await checkOut({ items: [] })).toMatchObject(refused(409, "nothing_to_pay"));
    await checkOut();
    expect(await readCart()).toMatchObject({ state: "ordered", total: 9_000 });
  });
});
