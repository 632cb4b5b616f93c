import { dayMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { countBy, useSendingServer } from "../testing/backlog";
import { refused } from "../testing/client";
import { openLine } from "../testing/lines";
import { newPhone } from "../testing/people";
import { messageStatus } from "./status";

const server = useSendingServer();
const { relay } = server;

const templatesTo = async (phone) => countBy(await server.messagesTo(phone), "template");

test("a call repeated within 20 s sends nothing new", async () => {
  const line = await openLine(server);
  const wait = await line.add();
  for (const gapMs of [0, 0, 19_999, 1, 10_000]) {
    server.advance(gapMs);
    await line.act("call", wait);
    await server.work();
  }
  expect(await templatesTo(wait.phone)).toMatchObject({ wait_called: 1, wait_called_again: 1 });
});

test("a store sends one number 30 messages a day, and then only a wait's first call", async () => {
  const [line, other] = [await openLine(server), await server.openStore()];
  const wait = await line.add();
  for (let earns = 0; earns < 35; earns += 1) {
    await line.earn(wait.phone);
    if (earns === 20) await server.work();
  }
  expect(await server.messagesTo(wait.phone)).toHaveLength(30);
  expect((await line.owner.ok.get("/counter")).recent[0].delivery.state).toBe("failed");

  for (const action of ["call", "call", "seat", "restore", "call"]) {
    server.advance(20_000);
    await line.act(action, wait);
    await server.work();
  }
  await other.earn(wait.phone);
  expect((await server.messagesTo(wait.phone)).slice(30)).toMatchObject([
    { template: "wait_called" },
    { template: "earn" },
  ]);
  server.advance(dayMs);
  await line.earn(wait.phone);
  expect((await server.messagesTo(wait.phone)).map(({ body }) => body).join()).toContain("(36/10)");
});

test("a customer who joins and cancels in a loop is stopped at five a day", async () => {
  const [line, other, customer] = [
    await openLine(server),
    await openLine(server),
    await server.signIn(),
  ];
  const join = (store = line) => customer.post("/waitlist", { storeId: store.id, partySize: 2 });
  for (let joins = 0; joins < 5; joins += 1) {
    const { id } = (await join()).body;
    await server.work();
    await customer.ok.post(`/waitlist/${id}/cancel`);
    await server.work();
  }
  expect(await join()).toMatchObject(refused(409, "too_many_joins"));
  expect(await server.messagesTo(customer.phone)).toHaveLength(10);
  expect((await line.add()).queueNo).toBe(6);
  expect((await join(other)).status).toBe(200);
  server.advance(dayMs);
  expect((await join()).status).toBe(200);
});

test("past a store's daily limit only calls go out, earns stand, and reminders wait a day", async () => {
  const [line, other, phone] = [await openLine(server), await server.openStore(), newPhone()];
  const status = () => messageStatus(server.scope(), line.id);
  relay.dailyLimit = 25;
  const wait = await line.add();
  await server.work();
  expect(await status()).toMatchObject({ sentToday: 1, limitReached: false });
  await server.backlog(line, "reminder", 40);
  await server.work();
  expect(await status()).toMatchObject({
    state: "ok",
    sentToday: 25,
    dailyLimit: 25,
    limitReached: true,
  });

  expect((await line.earn(phone)).balance).toBe(1);
  await other.earn(phone);
  await line.act("call", wait);
  expect(await templatesTo(phone)).toEqual({ earn: 1 });
  expect(await templatesTo(wait.phone)).toMatchObject({ wait_called: 1 });

  server.setTime("2027-01-09 08:00");
  await server.work();
  expect(countBy(relay.sent, "template").bulk).toBe(40);
  expect((await status()).limitReached).toBe(false);
});

test("sends that failed use up no limit", async () => {
  const [store, phone] = [await server.openStore(), newPhone()];
  relay.dailyLimit = 1;
  relay.accepts = ({ channel }) => channel === "sms";
  await store.earn(phone);
  await server.pass(30_000, 30_000);
  expect(relay.sent).toMatchObject([{ to: phone, channel: "sms" }]);
});
