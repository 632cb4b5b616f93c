import { expect, onTestFinished, test } from "vitest";

import { createLog } from "../log";
import { startRelay } from "../testing/standInRelay";
import { httpRelay } from "./relay";

const message = {
  id: "code_1",
  channel: "sms",
  to: "+821000005678",
  kind: "code",
  template: "t",
  language: "ko",
  variables: { code: "123456" },
  body: "인증번호 123456",
};

async function relayAnswering(answer) {
  const [receiver, logged] = [await startRelay(() => answer), []];
  onTestFinished(receiver.stop);
  const relay = httpRelay(receiver, createLog({ write: (line) => logged.push(line) }));
  return { relay, receiver, received: receiver.received, logged };
}

const notBefore = (status, when) => ({ status, headers: { "retry-after": when } });

test.each([
  [200, { outcome: "sent" }],
  [204, { outcome: "sent" }],
  [307, { outcome: "failed" }],
  [500, { outcome: "failed" }],
  [429, { outcome: "later", retryAfterMs: undefined }],
  [notBefore(429, "7"), { outcome: "later", retryAfterMs: 7_000 }],
  [notBefore(503, "0"), { outcome: "later", retryAfterMs: 1_000 }],
  [notBefore(503, "soon"), { outcome: "later", retryAfterMs: 1_000 }],
  [notBefore(503, "Fri, 01 Jan 2100 00:00:00 GMT"), { outcome: "later", retryAfterMs: 3_600_000 }],
])("a signed post answered with %j gives %j", async (answer, result) => {
  const { relay, received } = await relayAnswering(answer);
  expect(await relay.send(message)).toMatchObject(result);
  expect(received).toEqual([{ id: "code_1", message }]);
});

test("a relay that is down is a failed send, logged without the number or the code", async () => {
  const { relay, receiver, logged } = await relayAnswering(200);
  receiver.stop();
  expect((await relay.send(message)).outcome).toBe("failed");
  expect(logged).toEqual([expect.stringContaining("ECONNREFUSED")]);
  expect(logged[0]).not.toMatch(/00005678|123456/);
});
