import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { Webhook } from "standardwebhooks";
import { expect, onTestFinished, test } from "vitest";

import { createLog } from "../log";
import { httpRelay } from "./relay";

const secret = `whsec_${Buffer.alloc(32, 7).toString("base64")}`;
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
  const [received, logged] = [[], []];
  const receiver = createServer(async (request, response) => {
    received.push({
      id: request.headers["webhook-id"],
      message: new Webhook(secret).verify(await text(request), request.headers),
    });
    response.writeHead(status, { location: "/elsewhere" }).end();
  }).listen(0, "127.0.0.1");
  await once(receiver, "listening");
  onTestFinished(() => receiver.close());
  const url = `http://127.0.0.1:${receiver.address().port}`;
  const relay = httpRelay(
    { url, secret },
    ["sms"],
    createLog({ write: (line) => logged.push(line) }),
  );
  return { relay, receiver, received, logged };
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
  await once(receiver.close(), "close");
  expect(await relay.send(message)).toBe(false);
  expect(logged).toEqual([expect.stringContaining("ECONNREFUSED")]);
  expect(logged[0]).not.toMatch(/00005678|123456/);
});
