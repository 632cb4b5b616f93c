import { hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { outgoingCalls } from "../api/outgoingCalls";
import { refused } from "../testing/client";
import { openCafe, useServerWithGateway } from "../testing/ordering";

const { server, standIn, deposit, callsFor } = useServerWithGateway(["card", "vaccount"]);

function report(kind, callback) {
  const { body, headers } = standIn.sign(callback);
  return server.guest.ok.post(`/payments/${kind}`, body, headers);
}

async function depositedOrder() {
  const cafe = await openCafe(server);
  const order = await cafe.order({ method: "vaccount" });
  await deposit(order, 9_000, "first");
  return { cafe, order };
}

test("only the operator's methods are offered and taken", async () => {
  const cafe = await openCafe(server);
  expect((await server.guest.ok.get("/server")).paymentMethods).toEqual(["card", "vaccount"]);
  expect(await cafe.customer.post("/orders", cafe.request({ method: "mobile" }))).toMatchObject(
    refused(409, "method_unavailable"),
  );
});

test.each(["changes", "reversals"])("an unsigned report of %s is refused", async (kind) => {
  const { order } = await depositedOrder();
  const body = { orderId: order.id, depositRef: "first", amount: 9_000 };
  expect(await server.guest.post(`/payments/${kind}`, body)).toMatchObject(
    refused(401, "bad_signature"),
  );
});

describe("a payment window", () => {
  const url = "https://pay.example/window?id=1";

  test("is offered until the gateway calls back, and then charges once", async () => {
    const cafe = await openCafe(server);
    const scone = await cafe.addItem({ name: "스콘", price: 3_000 });
    standIn.behave = () => ({ status: "awaiting_payer", url });
    const order = await cafe.order({
      items: [cafe.latte, scone].map(({ id }) => ({ menuItemId: id, qty: 1 })),
    });
    expect(order).toMatchObject({ state: "pending_payment", payUrl: url });
    const [call] = callsFor(order);
    expect(call.orderName).toBe("라테 외 1건");
    expect(outgoingCalls.charge.body.parse(call)).toEqual(call);

    standIn.recover();
    await report("changes", { orderId: order.id });
    expect(await cafe.read(order)).toMatchObject({ state: "paid", payUrl: null });
    await report("changes", { orderId: order.id });
    expect(callsFor(order)).toHaveLength(2);
    expect(standIn.held(order.id)).toBe(7_500);
  });

  test("is withdrawn when the order lapses", async () => {
    const cafe = await openCafe(server);
    standIn.behave = () => ({ status: "awaiting_payer", url });
    const order = await cafe.order();
    server.advance(10 * minuteMs);
    expect((await cafe.read(order)).payUrl).toBeNull();
    await server.work();
    expect(await cafe.read(order)).toMatchObject({ cancelReason: "unpaid", payUrl: null });
    expect(callsFor(order).at(-1).abandoned).toBe(true);
  });

  test.each(["javascript:alert(1)", "intent://pay", "/pay"])("at %s is no outcome", async (url) => {
    const cafe = await openCafe(server);
    standIn.behave = () => ({ status: "awaiting_payer", url });
    expect(await cafe.order()).toMatchObject({ state: "pending_payment", payUrl: null });
  });
});

describe("a refund that needs an account", () => {
  const account = { bank: "국민은행", accountNumber: "123-45 6789", holder: "김하나" };
  const give = (by, { id }, more) =>
    by.post(`/orders/${id}/refund-account`, { ...account, ...more });
  const storedFor = async ({ id }) =>
    (await server.query(sql`select refund_account from orders where id = ${id}`))[0].refund_account;

  test("asks once, again after a wrong one, and forgets it afterwards", async () => {
    const { cafe, order } = await depositedOrder();
    const { customer } = cafe;
    expect(await give(customer, order)).toMatchObject(refused(409, "no_account_needed"));
    standIn.behave = ({ refundAccount }) =>
      refundAccount?.holder === "김하나" ? "answer" : { status: "needs_account" };
    const waiting = { state: "cancelled", needsRefundAccount: true, refundPending: 9_000 };
    expect((await cafe.move(order, "cancelled")).body).toMatchObject(waiting);
    server.advance(hourMs);
    const messages = await server.messagesTo(customer.phone);
    expect(messages.filter(({ template }) => template === "order_refund_account")).toHaveLength(1);

    expect((await give(cafe.owner, order)).status).toBe(404);
    expect((await give(customer, order, { accountNumber: "12ab" })).status).toBe(400);
    await give(customer, order, { holder: "김두나" });
    expect(await cafe.read(order)).toMatchObject(waiting);
    await give(customer, order);
    expect(await cafe.read(order)).toMatchObject({ state: "refunded", needsRefundAccount: false });
    const call = callsFor(order).at(-1);
    expect(call).toMatchObject({
      phone: customer.phone,
      refundAccount: { ...account, accountNumber: "123456789" },
    });
    expect(outgoingCalls.refund.body.parse(call)).toEqual(call);
    expect(await storedFor(order)).toBeNull();
  });

  test("shows it to nobody, and erases it with the customer", async () => {
    const { cafe, order } = await depositedOrder();
    standIn.behave = ({ refundAccount }) => (refundAccount ? "fail" : { status: "needs_account" });
    await cafe.move(order, "cancelled");
    await give(cafe.customer, order);
    expect(await storedFor(order)).toMatchObject({ holder: "김하나" });
    expect(JSON.stringify(await cafe.read(order))).not.toContain("김하나");
    await cafe.customer.ok.delete("/me");
    expect(await storedFor(order)).toBeNull();
  });
});

describe("a reversed deposit", () => {
  const reverse = ({ id }, depositRef = "first") =>
    report("reversals", { orderId: id, depositRef, amount: 9_000 });

  test("ends the order that it paid for, and is not refunded", async () => {
    const { cafe, order } = await depositedOrder();
    await cafe.move(order, "preparing");
    await reverse(order);
    await reverse(order);
    await deposit(order, 9_000, "first");
    await server.work();
    expect(await cafe.read(order)).toMatchObject({
      state: "cancelled",
      cancelReason: "reversed",
      refundPending: 0,
      refunded: 0,
    });
  });

  test("stops a refund that is still owed", async () => {
    const { cafe, order } = await depositedOrder();
    standIn.behave = () => ({ status: "needs_account" });
    await cafe.move(order, "cancelled");
    await reverse(order);
    expect(await cafe.read(order)).toMatchObject({
      state: "cancelled",
      refundPending: 0,
      needsRefundAccount: false,
    });
  });

  test("leaves alone an order that another paid for, or that was picked up", async () => {
    const { cafe, order } = await depositedOrder();
    await deposit(order, 9_000, "second");
    await reverse(order, "second");
    expect(await cafe.read(order)).toMatchObject({ state: "paid", refundPending: 0 });
    await cafe.move(order, "picked_up");
    await reverse(order);
    expect((await cafe.read(order)).state).toBe("picked_up");
    expect(server.logged.at(-1)).toMatchObject({ level: 40, orderId: order.id });
  });

  test("pays nothing when its own report comes afterwards", async () => {
    const cafe = await openCafe(server);
    const order = await cafe.order({ method: "vaccount" });
    await reverse(order);
    await deposit(order, 9_000, "first");
    expect((await cafe.read(order)).state).toBe("pending_payment");
  });
});
