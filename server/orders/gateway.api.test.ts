import { hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test, vi } from "vitest";

import { refused, withKey } from "../testing/client";
import { openCafe, useServerWithGateway } from "../testing/ordering";
import { finishPayments } from "./gatewayCalls";

const { server, standIn, deposit, callsFor } = useServerWithGateway();

function workAfter(ms) {
  server.advance(ms);
  return server.work();
}

describe("a charge", () => {
  test("tells the gateway whom to bill for what", async () => {
    const cafe = await openCafe(server);
    const order = await cafe.order({ method: "mobile" });
    expect(callsFor(order)).toEqual([
      {
        ...{ type: "pay", id: `pay_${order.id}`, orderId: order.id, storeId: cafe.id },
        ...{ method: "mobile", amount: 9_000, phone: cafe.customer.phone, abandoned: false },
        ...{ orderName: "라테", returnUrl: `https://shop.example/orders/${order.id}` },
      },
    ]);
    expect(order.paymentRef).toBe(standIn.charges.get(`pay_${order.id}`).outcome.paymentRef);
  });

  test("that is declined is refused, on a retry too", async () => {
    const cafe = await openCafe(server);
    const place = () => cafe.customer.post("/orders", cafe.request(), withKey("k"));
    standIn.behave = () => "decline";
    expect(await place()).toMatchObject(refused(409, "payment_declined"));
    standIn.recover();
    expect(await place()).toMatchObject(refused(409, "payment_declined"));
    const { items } = await cafe.customer.ok.get("/orders");
    expect(items).toMatchObject([{ state: "cancelled", cancelReason: "declined" }]);
    expect(standIn.held(items[0].id)).toBe(0);
  });

  test.each(["fail", "drop"])("is finished, once, after the gateway's %s", async (behaviour) => {
    const cafe = await openCafe(server);
    const place = () => cafe.customer.ok.post("/orders", cafe.request(), withKey("k"));
    standIn.behave = () => behaviour;
    const order = await place();
    expect(order).toMatchObject({ state: "pending_payment", paymentRef: null });
    expect(await place()).toEqual(order);
    await workAfter(15_000);
    standIn.recover();
    await workAfter(15_000);

    expect(server.relay.sent.at(-1).template).toBe("order_paid");
    expect(await place()).toMatchObject({ id: order.id, state: "paid" });
    expect(callsFor(order).map(({ id }) => id)).toEqual(Array(3).fill(`pay_${order.id}`));
    expect(standIn.held(order.id)).toBe(9_000);
  });

  test.each([
    ["fail", 0],
    ["drop", 9_000],
  ])("unconfirmed for ten minutes (%s) ends with nothing kept", async (behaviour, refunded) => {
    const cafe = await openCafe(server);
    standIn.behave = () => behaviour;
    const order = await cafe.order();
    await workAfter(10 * minuteMs);
    standIn.recover();
    await workAfter(hourMs);
    expect(await cafe.read(order)).toMatchObject({ state: "cancelled", refunded });
    expect(standIn.held(order.id)).toBe(0);
  });

  test("that lands after a cancel or a deletion goes back", async () => {
    const cafe = await openCafe(server);
    standIn.behave = () => "drop";
    const orders = [await cafe.order(), await cafe.order()];
    await cafe.move(orders[0], "cancelled", cafe.customer);
    await cafe.customer.ok.delete("/me");
    standIn.recover();
    await workAfter(15_000);
    for (const order of orders) {
      expect(await cafe.read(order)).toMatchObject({ state: "cancelled", refunded: 9_000 });
      expect(callsFor(order)[1]).toMatchObject({ type: "pay", phone: null, abandoned: true });
      expect(standIn.held(order.id)).toBe(0);
    }
  });

  test("that hangs holds up no other, in a request or in the chore", async () => {
    const cafe = await openCafe(server);
    standIn.behave = () => "fail";
    const [stuck, retried] = [await cafe.order(), await cafe.order()];
    standIn.behave = ({ orderId, method }) =>
      orderId === stuck.id || method === "mobile" ? "hang" : "answer";
    const slow = cafe.order({ method: "mobile" });
    await expect.poll(() => standIn.calls.at(-1).method, { timeout: 8_000 }).toBe("mobile");
    expect((await cafe.order()).state).toBe("paid");

    server.advance(15_000);
    await finishPayments.run(server.scope());
    await expect
      .poll(() => cafe.read(retried), { timeout: 8_000 })
      .toMatchObject({ state: "paid" });
    expect((await cafe.read(stuck)).state).toBe("pending_payment");

    standIn.recover();
    expect(standIn.held((await slow).id)).toBe(9_000);
    await server.work();
  });
});

test.each(["fail", "drop"])(
  "a refund is retried after a %s until it succeeds",
  async (behaviour) => {
    const cafe = await openCafe(server);
    const order = await cafe.order();
    standIn.behave = () => behaviour;
    expect((await cafe.move(order, "cancelled", cafe.customer)).body).toMatchObject({
      state: "cancelled",
      refundPending: 9_000,
      refunded: 0,
    });
    await workAfter(100 * hourMs);
    expect(server.relay.sent.map(({ template }) => template)).not.toContain("order_refunded");
    standIn.recover();
    await workAfter(hourMs);

    expect(await cafe.read(order)).toMatchObject({ state: "refunded", refundPending: 0 });
    expect(server.relay.sent.at(-1).body).toContain("9,000 won has been refunded.");
    const [first, ...retries] = callsFor(order).slice(1);
    expect(first).toMatchObject({ type: "refund", paymentRef: order.paymentRef, amount: 9_000 });
    expect(retries).toEqual([first, first]);
    expect(standIn.held(order.id)).toBe(0);
  },
);

describe("a deposit", () => {
  async function unpaidOrder() {
    const cafe = await openCafe(server);
    return { cafe, order: await cafe.order({ method: "vaccount" }) };
  }

  test("pays the order once, however often it is reported", async () => {
    const { cafe, order } = await unpaidOrder();
    server.advance(30 * minuteMs - 1);
    expect((await deposit(order, 9_000, "once")).status).toBe(204);
    expect((await deposit(order, 9_000, "once")).status).toBe(204);
    await workAfter(29 * minuteMs);
    expect(await cafe.read(order)).toMatchObject({ state: "paid", refunded: 0 });

    await cafe.move(order, "cancelled");
    expect(callsFor(order).at(-1)).toMatchObject({ type: "refund", paymentRef: "once" });
  });

  test("after the deadline is refunded, and the order stays cancelled", async () => {
    const { cafe, order } = await unpaidOrder();
    server.advance(30 * minuteMs);
    await deposit(order);
    await server.work();
    expect(await cafe.read(order)).toMatchObject({ state: "cancelled", refunded: 9_000 });
    expect(standIn.held(order.id)).toBe(0);
  });

  test("of the wrong sum, or a second one, is refunded", async () => {
    const { cafe, order } = await unpaidOrder();
    await deposit(order, 8_999);
    await deposit(order, 9_001);
    expect((await cafe.read(order)).state).toBe("pending_payment");
    await deposit(order);
    await deposit(order);
    await server.work();
    expect(await cafe.read(order)).toMatchObject({ state: "paid", refunded: 27_000 });
    expect(standIn.held(order.id)).toBe(9_000);
  });

  test("counts only with the gateway's signature over that very body", async () => {
    const { cafe, order } = await unpaidOrder();
    const { body, headers } = standIn.deposit(order.id, 1);
    for (const sent of [{}, headers]) {
      expect(
        await server.guest.post("/payments/deposits", body.replace(":1}", ":9000}"), sent),
      ).toMatchObject(refused(401, "bad_signature"));
    }
    expect((await deposit({ id: cafe.id, total: 1 })).status).toBe(404);
    expect((await cafe.read(order)).state).toBe("pending_payment");
  });
});

test("a reply tells of its own charge or refund, even if the chore runs just after the commit", async ({
  onTestFinished,
}) => {
  const cafe = await openCafe(server);
  const { db } = server.scope();
  const transaction = db.transaction.bind(db);
  const spy = vi.spyOn(db, "transaction").mockImplementation(async (work) => {
    const result = await transaction(work);
    await finishPayments.run(server.scope());
    return result;
  });
  onTestFinished(() => spy.mockRestore());

  const order = await cafe.order();
  expect(order).toMatchObject({ state: "paid", paymentRef: expect.any(String) });
  expect((await cafe.move(order, "cancelled")).body.state).toBe("refunded");
  expect(callsFor(order).map(({ type }) => type)).toEqual(["pay", "refund"]);
});
