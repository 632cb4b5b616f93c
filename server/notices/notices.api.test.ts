import { dayMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test, vi } from "vitest";

import { refused } from "../testing/client";
import { newPhone } from "../testing/people";
import { linkIn, useServer } from "../testing/useServer";
import { sendDueNotices } from "./outbox";

const server = useServer();

const deliveryAt = async ({ owner }) => (await owner.ok.get("/counter")).recent[0].delivery;
const collect = async (customer) =>
  (await customer.ok.post("/notices/collect", { token: `local:${customer.id}` })).items;

async function attemptsAfter(ms, phone) {
  server.advance(ms);
  await server.work();
  return server.relay.attempts.filter(({ to }) => to === phone);
}

describe("the fallback order", () => {
  test.each([
    [{}, "push"],
    [{ notifyPush: false }, "messenger"],
    [{ notifyPush: false, notifyMessenger: false }, "sms"],
  ])("with %j it goes by %s", async (settings, channel) => {
    server.relay.channels = ["push", "messenger", "sms"];
    const [store, customer] = [await server.openStore(), await server.signIn()];
    await customer.ok.put("/me/push-token", { token: "device-1" });
    await customer.ok.patch("/me", settings);
    await store.earn(customer.phone);
    expect(await server.messagesTo(channel === "push" ? "device-1" : customer.phone)).toMatchObject(
      [{ channel }],
    );
    expect(await deliveryAt(store)).toEqual({ state: "sent", channel });
  });

  test("with no channel the earn stands, staff see it undelivered, and the inbox has it", async () => {
    const [store, customer] = [await server.openStore(), await server.signIn()];
    await customer.ok.patch("/me", { notifyMessenger: false, notifySms: false });
    const { cardId } = await store.earn(customer.phone);
    expect(await attemptsAfter(0, customer.phone)).toEqual([]);
    expect(await deliveryAt(store)).toEqual({ state: "failed", channel: null });

    const inbox = await customer.ok.get("/notices");
    expect(inbox).toMatchObject({
      unread: 1,
      items: [{ subjectId: cardId, body: "[느린오후 커피] Stamps earned: 1 (1/10)" }],
    });
    await customer.ok.post("/notices/read", { throughId: inbox.items[0].id });
    expect((await customer.ok.get("/notices")).unread).toBe(0);
  });

  test("a failed send is retried once after 30 s under the same id, then the next channel is tried", async () => {
    const [store, phone] = [await server.openStore(), newPhone()];
    server.relay.accepts = () => false;
    await store.earn(phone);
    expect(await attemptsAfter(0, phone)).toHaveLength(1);
    expect(await attemptsAfter(29_999, phone)).toHaveLength(1);
    expect(await attemptsAfter(1, phone)).toHaveLength(3);
    expect((await deliveryAt(store)).state).toBe("queued");
    await attemptsAfter(30_000, phone);

    const attempts = await attemptsAfter(dayMs, phone);
    expect(attempts.map(({ channel }) => channel)).toEqual([
      "messenger",
      "messenger",
      "sms",
      "sms",
    ]);
    const [first, retry, bySms] = attempts.map(({ id }) => id);
    expect([retry === first, bySms === first]).toEqual([true, false]);
    expect(await deliveryAt(store)).toEqual({ state: "failed", channel: "sms" });
  });

  test("a send that hangs holds up neither earns nor other notices", async () => {
    const [store, stuck, other] = [await server.openStore(), newPhone(), newPhone()];
    let release;
    server.relay.accepts = ({ to }) =>
      to !== stuck || new Promise((resolve) => (release = resolve));
    for (const phone of [stuck, other]) {
      await store.earn(phone);
      await sendDueNotices.run(server.scope());
    }
    await vi.waitFor(() => expect(server.relay.sent.map(({ to }) => to)).toContain(other), 20_000);
    release(true);
    expect(await server.messagesTo(stuck)).toHaveLength(1);
  });

  test("a notice that has gone out of date is dropped", async () => {
    const [store, phone] = [await server.openStore(), newPhone()];
    await store.owner.ok.post(`/ledger/${(await store.earn(phone)).entryId}/undo`);
    expect(await server.messagesTo(phone)).toMatchObject([{ template: "undo_earn" }]);
    expect((await deliveryAt(store)).state).toBe("dropped");
  });
});

describe("the local Notifier", () => {
  test("a push counts as sent only once the app has collected it", async () => {
    const [store, customer] = [await server.openStore(), await server.signIn()];
    await collect(customer);
    await store.earn(customer.phone);
    expect(await attemptsAfter(5_000, customer.phone)).toEqual([]);
    expect(await deliveryAt(store)).toEqual({ state: "queued", channel: "push" });
    expect(await collect(customer)).toMatchObject([{ kind: "earn" }]);
    expect(await collect(customer)).toEqual([]);
    expect(await attemptsAfter(60_000, customer.phone)).toEqual([]);
    expect(await deliveryAt(store)).toEqual({ state: "sent", channel: "push" });
  });

  test("a customer who closed the app is reached by messenger", async () => {
    const [store, customer] = [await server.openStore(), await server.signIn()];
    await collect(customer);
    await store.earn(customer.phone);
    expect(await attemptsAfter(12_000, customer.phone)).toMatchObject([{ channel: "messenger" }]);
    server.advance(60_000);
    await store.earn(customer.phone);
    expect(await attemptsAfter(0, customer.phone)).toHaveLength(2);
  });

  test("a device that passes to another user gets no more of the first one's pushes", async () => {
    server.relay.channels = ["push", "sms"];
    const [store, first, second] = [
      await server.openStore(),
      await server.signIn(),
      await server.signIn(),
    ];
    for (const user of [first, second]) await user.ok.put("/me/push-token", { token: "device-2" });
    await store.earn(first.phone);
    expect(await server.messagesTo(first.phone)).toMatchObject([{ channel: "sms" }]);
  });
});

describe("texts and links", () => {
  test("a text is in the customer's language, says when a reward is ready, and fits SMS", async () => {
    const [store, customer, stranger] = [
      await server.openStore({ name: "Café ☕" }),
      await server.signIn(),
      newPhone(),
    ];
    await customer.ok.patch("/me", { language: "en", notifyMessenger: false });
    await store.earn(customer.phone, 10);
    await store.earn(stranger, 2);
    expect(await server.messagesTo(customer.phone)).toMatchObject([
      {
        template: "reward_ready",
        body: expect.stringContaining(
          "[Cafe ] Stamps earned: 10 (10/10). Your reward is ready: 아메리카노 1잔.",
        ),
      },
    ]);
    expect((await server.messagesTo(stranger))[0].body).toMatch(
      /^\[Café ☕\] 스탬프 2개 적립 \(2\/10\)\nhttps:\/\/shop.example\/c#/,
    );
  });

  test("a message keeps every field that the first release's manual gave a relay", async () => {
    const [store, phone] = [await server.openStore(), newPhone()];
    await store.earn(phone, 10);
    const [message] = await server.messagesTo(phone);
    expect(message).toMatchObject({
      id: expect.stringMatching(/^notice_\d+_\d+_messenger$/),
      ...{ channel: "messenger", to: phone, kind: "earn", template: "reward_ready" },
      variables: {
        store: "느린오후 커피",
        delta: 10,
        balance: 10,
        link: message.body.split("\n")[1],
      },
    });
    expect(Object.values(message.variables).filter((value) => typeof value === "object")).toEqual(
      [],
    );
  });

  test("the card link reads that one card, shows no full number, and expires", async () => {
    const [store, phone] = [await server.openStore(), newPhone()];
    const { cardId } = await store.earn(phone, 10);
    const otherCard = (await store.earn(newPhone())).cardId;
    const link = linkIn(server, (await server.messagesTo(phone))[0]);

    const card = await link.ok.get(`/cards/${cardId}`);
    expect(card).toMatchObject({ balance: 10, maskedPhone: `010-****-${phone.slice(-4)}` });
    expect(JSON.stringify([card, await link.ok.get(`/cards/${cardId}/ledger`)])).not.toContain(
      phone.slice(-8),
    );
    expect((await link.get(`/cards/${otherCard}`)).status).toBe(404);
    expect([
      (await link.get("/cards")).status,
      (await link.post(`/cards/${cardId}/redeem`)).status,
    ]).toEqual([403, 403]);

    const altered = server.clientFor(
      (await link.ok.get("/link")).token.replace(
        cardId.replaceAll("-", ""),
        otherCard.replaceAll("-", ""),
      ),
    );
    expect(await altered.get(`/cards/${otherCard}`)).toMatchObject(refused(401, "link_expired"));
    server.advance(30 * dayMs);
    expect(await link.get(`/cards/${cardId}`)).toMatchObject(refused(401, "link_expired"));
  });
});

test("the inbox keeps 30 days", async () => {
  const [store, customer] = [await server.openStore(), await server.signIn()];
  server.advance(400 * dayMs);
  const [owner, holder] = [
    await server.signIn(store.owner.phone),
    await server.signIn(customer.phone),
  ];
  for (const amount of [1, 2]) {
    await owner.ok.post("/earn", { phone: holder.phone, amount });
    await server.work();
    server.advance(20 * dayMs);
  }
  await server.work();
  expect((await holder.ok.get("/notices")).items).toMatchObject([
    { body: expect.stringContaining("earned: 2") },
  ]);
});
