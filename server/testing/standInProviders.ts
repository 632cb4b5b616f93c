import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import iconv from "iconv-lite";

export const providerKey = "k3y+/&=of-the-provider";

const sender = "0200000000";
const fitsOneSms = (body) => iconv.encode(body, "euc-kr").length <= 90;
const formOf = (request, body) =>
  Object.fromEntries(
    request.headers["content-type"].startsWith("application/x-www-form-urlencoded")
      ? new URLSearchParams(body)
      : [],
  );

/**
 * Three shapes that real providers publish. `describe` gives the sender file's `sms`, and `take`
 * gives `[status, reply, message]`. A refusal quotes the key that it was given, as some do.
 */
export const providerShapes = {
  "JSON with a key in a header": {
    describe: (origin, key) => ({
      url: `${origin}/apps/application-key/sms`,
      headers: { "X-Secret-Key": key },
      json: { body: "{{body}}", sendNo: sender, recipientList: [{ recipientNo: "{{toLocal}}" }] },
      sentWhen: { path: "header.isSuccessful", equals: true },
      long: { url: `${origin}/apps/application-key/mms`, json: { title: "{{variables.store}}" } },
    }),
    take(request, body) {
      const { title, sendNo, recipientList, ...message } = JSON.parse(body);
      const key = request.headers["x-secret-key"];
      const isLong = request.url.endsWith("/mms");
      const fits = isLong ? title !== undefined : fitsOneSms(message.body);
      if (key !== providerKey || sendNo !== sender || !fits)
        return [
          200,
          { header: { isSuccessful: false, resultMessage: `${key} at ${request.url}` } },
        ];
      const to = recipientList[0].recipientNo;
      return [200, { header: { isSuccessful: true } }, { to, body: message.body, isLong }];
    },
  },

  "a form that refuses with a 200": {
    describe: (origin, key) => ({
      url: `${origin}/send/`,
      form: { key, sender, receiver: "{{toLocal}}", msg: "{{body}}", msg_type: "{{size}}" },
      sentWhen: { path: "result_code", equals: "1" },
    }),
    take(request, body) {
      const { key, receiver: to, msg, msg_type: type } = formOf(request, body);
      if (key !== providerKey || (type === "SMS" && !fitsOneSms(msg)))
        return [200, { result_code: -101, message: `Unknown key ${key} in ${body}` }];
      return [200, { result_code: 1 }, { to, body: msg, isLong: type === "LMS" }];
    },
  },

  "basic authentication": {
    describe: (origin, key) => ({
      url: `${origin.replace("//", `//account:${encodeURIComponent(key)}@`)}/Messages.json`,
      form: { To: "{{to}}", From: "+82200000000", Body: "{{body}}" },
    }),
    take(request, body) {
      const { authorization } = request.headers;
      const login = Buffer.from(authorization.slice("Basic ".length), "base64").toString();
      if (login !== `account:${providerKey}`)
        return [401, { message: `${authorization} is ${login}` }];
      const { To, Body } = formOf(request, body);
      const message = { to: To.replace("+82", "0"), body: Body, isLong: !fitsOneSms(Body) };
      return [201, { status: "queued" }, message];
    },
  },
};

/** A provider on loopback. `taken` holds what it accepted. */
export async function startProvider(take) {
  const taken = [];
  const server = createServer(async (request, response) => {
    const [status, reply, message] = take(request, await text(request));
    if (message) taken.push(message);
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(reply));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    taken,
    origin: `http://127.0.0.1:${server.address().port}`,
    stop: () => void server.close().closeAllConnections(),
  };
}
