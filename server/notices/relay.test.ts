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
  variables: { code: "123456" },
  body: "인증번호 123456",
};

async function relayAnswering(status) {
  const [receiver, logged] = [await startRelay(() => status), []];
  onTestFinished(receiver.stop);
  const relay = httpRelay(receiver, ["sms"], createLog({ write: (line) => logged.push(line) }));
  return { relay, receiver, received: receiver.received, logged };
}

test.each([
  [200, true],
  [204, true],
  [307, false],
  [500, false],
])("a signed post answered with %i counts as sent: %s", async (status, sent) => {
  const { relay, received } = await relayAnswering(status);
  expect(await relay.send(message)).toBe(sent);
  expect(received).toEqual([{ id: "code_1", message }]);
});

test("a relay that is down is a failed send, logged without the number or the code", async () => {
  const { relay, receiver, logged } = await relayAnswering(200);
  receiver.stop();
  expect(await relay.send(message)).toBe(false);
  expect(logged).toEqual([expect.stringContaining("ECONNREFUSED")]);
  expect(logged[0]).not.toMatch(/00005678|123456/);
});
