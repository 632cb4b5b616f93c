import { expect } from "vitest";

const methods = ["get", "post", "put", "patch", "delete"];

/**
 * `client.post(path, body, headers)` gives `{status, body, headers}`.
 * `client.ok.post(…)` expects success and gives the body alone.
 */
function clientOver(send, token) {
  const client = { token, ok: {} };
  for (const method of methods) {
    client[method] = async (path, body, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const reply = await send({
        method: method.toUpperCase(),
        url: `/api${path}`,
        body: isJson && typeof body !== "string" ? JSON.stringify(body) : body,
        headers: {
          "accept-language": "en",
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { "content-type": "application/json" }),
          ...headers,
        },
      });
      const isJsonReply = reply.headers["content-type"]?.startsWith("application/json");
      return { ...reply, body: isJsonReply ? JSON.parse(reply.body.toString()) : reply.body };
    };
    client.ok[method] = async (...request) => {
      const { status, body } = await client[method](...request);
      expect(status, `${method} ${request[0]}: ${JSON.stringify(body)}`).toBeLessThan(300);
      return body;
    };
  }
  return client;
}

export function injectingClient(app, token) {
  return clientOver(async (request) => {
    const reply = await app.inject(request);
    return { status: reply.statusCode, headers: reply.headers, body: reply.rawPayload };
  }, token);
}

export function httpClient(origin, token) {
  return clientOver(async ({ url, ...request }) => {
    const reply = await fetch(origin + url, request);
    return {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      body: Buffer.from(await reply.arrayBuffer()),
    };
  }, token);
}

/** For `toMatchObject` on a reply. */
export function refused(status, code) {
  return { status, body: { code } };
}

export function withKey(key) {
  return { "idempotency-key": key };
}

/** How many replies had each status, as `{200: 1, 409: 9}`. */
export function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function times(count, make) {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}
