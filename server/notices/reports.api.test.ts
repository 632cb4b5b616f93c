import { Webhook } from "standardwebhooks";
import { beforeEach, expect, test } from "vitest";

import { hasSigned } from "../http/signedPost";
import { useSendingServer } from "../testing/backlog";
import { refused } from "../testing/client";
import { newPhone } from "../testing/people";

const server = useSendingServer();
const secret = `whsec_${"A".repeat(32)}`;

beforeEach(() => {
  server.relay.hasSigned = (...request) => hasSigned({ secret }, ...request);
});

function report({ id }, delivered, key = secret) {
  const [body, now] = [JSON.stringify({ id, delivered }), new Date()];
  return server.guest.post("/messages/reports", body, {
    "webhook-id": "report_1",
    "webhook-timestamp": String(Math.floor(now.getTime() / 1000)),
    "webhook-signature": new Webhook(key).sign("report_1", now, body),
  });
}

async function earnOnce() {
  const [store, phone] = [await server.openStore(), newPhone()];
  await store.earn(phone);
  return {
    messages: () => server.messagesTo(phone),
    delivery: async () => (await store.owner.ok.get("/counter")).recent[0].delivery,
  };
}

test("a message reported as lost is followed by one SMS, however often it is reported", async () => {
  const { messages, delivery } = await earnOnce();
  const [first] = await messages();
  for (let reports = 0; reports < 2; reports += 1) {
    expect((await report(first, false)).status).toBe(204);
    expect(await messages()).toMatchObject([{ channel: "messenger" }, { channel: "sms" }]);
  }
  expect(await delivery()).toEqual({ state: "sent", channel: "sms" });

  await report((await messages())[1], false);
  expect(await messages()).toHaveLength(2);
  expect(await delivery()).toEqual({ state: "failed", channel: "sms" });
});

test("a report that overtakes the provider's own answer counts", async () => {
  server.relay.accepts = async (message) =>
    message.channel === "sms" || (await report(message, false)).status === 204;
  const { messages, delivery } = await earnOnce();
  expect(await messages()).toHaveLength(2);
  expect(await delivery()).toEqual({ state: "sent", channel: "sms" });
});

test("a send that seemed to fail, and is reported as delivered, is not made again", async () => {
  server.relay.accepts = () => false;
  const { messages, delivery } = await earnOnce();
  await messages();
  await report(server.relay.attempts[0], true);
  server.advance(60_000);
  await messages();
  expect(server.relay.attempts).toHaveLength(1);
  expect(await delivery()).toEqual({ state: "sent", channel: "messenger" });
});

test("a report that is unsigned, or about no notice, changes nothing", async () => {
  const { messages } = await earnOnce();
  const [first] = await messages();
  const badSignature = refused(401, "bad_signature");
  expect(await report(first, false, `whsec_${"B".repeat(32)}`)).toMatchObject(badSignature);
  expect(
    await server.guest.post("/messages/reports", { id: first.id, delivered: false }),
  ).toMatchObject(badSignature);
  for (const id of [
    "code_1",
    first.id.replace("notice_1", "notice_2"),
    first.id.replace("messenger", "sms"),
  ])
    expect((await report({ id }, false)).status).toBe(204);
  expect((await report(first, true)).status).toBe(204);
  expect(await messages()).toHaveLength(1);
});

test("a reminder reported as lost on every channel goes again the next morning, under a new id", async () => {
  const { sent } = server.relay;
  await server.backlog(await server.openStore(), "reminder", 1);
  for (const place of [0, 1]) {
    await server.pass(0);
    await report(sent[place], false);
  }
  server.setTime("2027-01-09 08:00");
  await server.pass(0);
  await report(sent[0], false);
  await server.pass(0);
  expect(sent.map(({ channel }) => channel)).toEqual(["messenger", "sms", "messenger"]);
  expect(sent[2].id).not.toBe(sent[0].id);

  await report(sent[2], false);
  await server.pass(0);
  expect(sent).toHaveLength(4);
});
