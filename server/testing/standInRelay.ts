import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { Webhook } from "standardwebhooks";

/** A relay on loopback that checks signatures. `answer` gives a status, `{status, headers}`, or null to hang. */
export async function startRelay(answer = () => 200) {
  const secret = `whsec_${randomBytes(24).toString("base64")}`;
  const relay = { secret, answer, received: [], taken: [] };
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (body === null) return;
    const message = new Webhook(secret).verify(body, request.headers);
    relay.received.push({ id: request.headers["webhook-id"], message });
    const answer = await relay.answer(message);
    if (answer === null) return;
    const { status = answer, headers = { location: "/elsewhere" } } = answer;
    if (status < 300) relay.taken.push(message);
    response.writeHead(status, headers).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(relay, {
    url,
    settings: { RELAY_URL: url, RELAY_SECRET: secret, PUBLIC_URL: "https://shop.example" },
    stop: () => void server.close().closeAllConnections(),
  });
}
