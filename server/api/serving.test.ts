import { Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";

import { endpoint } from "@store-stamp/contract/http/endpoint";
import { describe, expect, test } from "vitest";

import { route } from "../http/route";
import { modules } from "../modules";
import { httpClient, refused, tally, times } from "../testing/client";
import { newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";
import { mostRequestsUnderWay } from "./capacity";

/** A route that answers only when told to. */
function slowRoute() {
  const waiting = [];
  const slow = endpoint({ method: "GET", path: "/slow", summary: "Waits", access: ["guest"] });
  const routes = [route(slow, () => new Promise((resolve) => waiting.push(resolve)))];
  return {
    waiting,
    modules: [...modules, { routes }],
    release: () => waiting.splice(0).forEach((resolve) => resolve()),
  };
}

describe("a server", () => {
  const slow = slowRoute();
  const server = useServer({ modules: slow.modules });

  test("refuses in Korean unless English is asked for", async () => {
    const messageIn = async (language) =>
      (await server.guest.get("/cards", undefined, { "accept-language": language })).body.message;
    expect(
      await Promise.all(["", "fr", "en-US,en;q=0.9", "en;q=0.5,ko-KR"].map(messageIn)),
    ).toEqual([
      "로그인이 필요해요.",
      "로그인이 필요해요.",
      "Please sign in.",
      "로그인이 필요해요.",
    ]);
  });

  test("has one shape for every refusal", async () => {
    expect(await server.guest.get("/nowhere")).toMatchObject(refused(404, "not_found"));
    expect(await server.guest.get("/stores/%E0%A4%A")).toMatchObject(refused(400, "bad_request"));
    expect(
      await server.guest.post("/auth/code", "phone=1", { "content-type": "text/plain" }),
    ).toMatchObject(refused(400, "bad_content_type"));
    expect(await server.guest.post("/auth/code", { phone: "0".repeat(256 * 1024) })).toMatchObject({
      status: 413,
      body: { code: "too_large", message: "Too large. The limit is 256 KB." },
    });
  });

  test("refuses an upload whose excess comes in a packet of its own, and does not cut it short", async () => {
    async function* packets() {
      yield '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
      for (let megabyte = 0; megabyte < 15; megabyte += 1)
        yield await nextTurn(Buffer.alloc(2 ** 20));
      yield await nextTurn("!\r\n--edge--\r\n");
    }
    const { token } = await server.signIn();
    const reply = await server.app.inject({
      method: "POST",
      url: "/api/photos",
      headers: {
        authorization: `Bearer ${token}`,
        "content-type": "multipart/form-data; boundary=edge",
      },
      body: Readable.from(packets()),
    });
    expect(reply.json()).toMatchObject({ code: "too_large" });
  });

  test("documents every route, on a page of its own", async () => {
    const { paths } = await server.guest.ok.get("/docs/json");
    for (const { method, path } of modules.flatMap(({ routes }) =>
      routes.map((each) => each.endpoint),
    )) {
      expect(paths[`/api${path.replace(/:(\w+)/g, "{$1}")}`], path).toHaveProperty(
        method.toLowerCase(),
      );
    }
    const page = await server.guest.get("/docs");
    expect(page.headers["content-security-policy"]).toContain("default-src 'self'");
    expect(page.body.toString()).not.toMatch(/(src|href)="(https?:)?\/\//);
  });

  test("reports latency by route, the notice backlog and failed sends", async () => {
    const { cardId } = await (await server.openStore()).earn(newPhone());
    await server.guest.get(`/cards/${cardId}`);
    server.relay.accepts = () => false;
    await server.work();
    server.advance(7_000);
    const metrics = (await server.operator.ok.get("/admin/metrics")).toString();
    expect(metrics.split("\n")).toEqual(
      expect.arrayContaining([
        'store_stamp_request_seconds_count{method="POST",route="/api/earn",status="200"} 1',
        'store_stamp_relay_sends_total{channel="messenger",outcome="failed"} 1',
        "store_stamp_notices_queued 1",
        "store_stamp_oldest_queued_notice_seconds 7",
      ]),
    );
    expect(metrics).not.toContain(cardId);
  });

  test("under overload refuses at once what it has no room for, and then recovers", async () => {
    const replies = times(mostRequestsUnderWay, () => server.guest.get("/slow"));
    await expect.poll(() => slow.waiting.length, { timeout: 30_000 }).toBe(mostRequestsUnderWay);
    expect(await server.guest.get("/ready")).toMatchObject({
      ...refused(503, "overloaded"),
      headers: { "retry-after": "1" },
    });
    expect((await server.guest.get("/health")).status).toBe(204);
    slow.release();
    expect(tally(await replies)).toEqual({ 204: mostRequestsUnderWay });
    expect((await server.guest.get("/ready")).status).toBe(204);
  });

  test("takes a blank reason as none, but a null never for a field left out", async () => {
    const store = await server.openStore();
    const { cardId, entryId } = await store.earn(newPhone());
    const move = { phone: newPhone(), entryIds: null };
    expect(await store.owner.post(`/cards/${cardId}/move`, move)).toMatchObject(
      refused(400, "bad_input"),
    );
    expect(await store.owner.ok.post(`/ledger/${entryId}/undo`, { reason: " " })).toMatchObject({
      balance: 0,
    });
  });
});

describe("a server that is closing", () => {
  const slow = slowRoute();
  const server = useServer({ modules: slow.modules });

  test("finishes the requests under way and takes no new connection", async () => {
    const guest = httpClient(await server.app.listen({ host: "127.0.0.1", port: 0 }));
    const underWay = guest.get("/slow");
    await expect.poll(() => slow.waiting.length, { timeout: 30_000 }).toBe(1);
    const closed = server.app.close();
    await expect.poll(() => server.app.server.listening, { timeout: 30_000 }).toBe(false);
    await expect(guest.get("/health")).rejects.toThrow();
    slow.release();
    expect((await underWay).status).toBe(204);
    await closed;
  });
});
