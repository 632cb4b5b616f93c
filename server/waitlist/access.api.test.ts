import { dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { linkToken } from "../auth/links";
import { modules } from "../modules";
import { holderOf, openLine } from "../testing/lines";
import { startOfTest, useServer } from "../testing/useServer";

const server = useServer();

const callers = [
  ...["customer", "host", "waitLink", "companionLink", "otherCustomer", "otherStaff"],
  ...["otherWaitsLink", "cardLink", "expiredLink", "doorTablet", "guest"],
];

const hostOnly = [403, 200, 403, 403, 403, 404, 403, 403, 401, 403, 401];
const partyOrHost = [200, 200, 200, 403, 404, 404, 404, 403, 401, 403, 401];
const anyoneInvolved = [200, 200, 200, 200, 404, 404, 404, 403, 401, 403, 401];

/** For each route its body, and the status that each of `callers` gets. 200 stands for 204 too. */
const table = {
  "GET /waitlist/:id": [undefined, anyoneInvolved],
  "GET /waitlist/:id/cart": [undefined, anyoneInvolved],
  "PUT /waitlist/:id/cart": [{ version: 0, items: [], note: "창가" }, anyoneInvolved.with(1, 403)],
  "POST /waitlist/:id/cart/seen": [{ version: 0 }, hostOnly],
  "POST /waitlist/:id/cart/start": [{}, hostOnly],
  "DELETE /waitlist/:id/cart/start": [undefined, hostOnly],
  "GET /waitlist/:id/companion-link": [undefined, partyOrHost.with(1, 403)],
  "POST /waitlist/:id/cancel": [undefined, partyOrHost],
  "POST /waitlist/:id/postpone": [undefined, partyOrHost],
  "POST /waitlist/:id/on-my-way": [undefined, partyOrHost],
  "POST /waitlist/:id/call": [undefined, hostOnly],
  "POST /waitlist/:id/seat": [undefined, hostOnly],
  "POST /waitlist/:id/noshow": [undefined, hostOnly],
  "POST /waitlist/:id/restore": [undefined, hostOnly],
  "POST /waitlist/:id/undo-postpone": [undefined, hostOnly],
  "POST /waitlist/:id/table": [{ table: "7" }, hostOnly],
  "GET /stores/:storeId/waitlist/display": [undefined, hostOnly],
  "PATCH /waitlist/:id": [{ partySize: 5 }, hostOnly],
  "GET /stores/:storeId/waitlist": [undefined, hostOnly],
  "PUT /stores/:storeId/waitlist/pause": [{ paused: false }, hostOnly],
  "GET /stores/:storeId/waitlist/pace": [undefined, hostOnly],
  "GET /stores/:storeId/upcoming-picks": [undefined, hostOnly],
};

test("the table names every route of a wait", () => {
  const routes = modules
    .flatMap((module) => module.routes)
    .map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`);
  const ofAWait = routes.filter((name) => /\/waitlist\/|\/:storeId\/waitlist/.test(name));
  expect(Object.keys(table)).toEqual(expect.arrayContaining(ofAWait));
});

test.each(Object.entries(table))("%s", async (route, [body, expected]) => {
  const [line, otherLine] = [await openLine(server), await openLine(server)];
  const [method, pattern] = route.split(" ");
  const locked = await (await server.hire(line)).ok.post("/tablet/lock", { pin: "2468" });
  const linkFor = (kind, id, expiry) =>
    server.clientFor(linkToken(server.scope(), kind, id, expiry));
  const others = {
    host: line.owner,
    otherCustomer: await server.signIn(),
    otherStaff: otherLine.owner,
    otherWaitsLink: holderOf(server, (await line.add()).link),
    doorTablet: server.clientFor(locked.token),
    guest: server.guest,
  };

  /** A wait on which the route would succeed, with everyone who might call it. */
  async function readyWait() {
    const wait = await line.add();
    const customer = await server.signIn(wait.phone);
    const { link } = await customer.ok.get(`/waitlist/${wait.id}/companion-link`);
    const action = pattern.split("/").at(-1);
    if (action.endsWith("postpone")) await line.add();
    const before = { restore: "cancel", table: "seat", "undo-postpone": "postpone" };
    await line.act(before[action] ?? "call", wait);
    if (action === "noshow") server.advance(10 * minuteMs);
    const clients = {
      ...{ ...others, customer },
      waitLink: holderOf(server, wait.link),
      companionLink: holderOf(server, link),
      cardLink: linkFor("cardLink", wait.id, new Date(startOfTest.getTime() + dayMs)),
      expiredLink: linkFor("waitLink", wait.id, startOfTest),
    };
    const look = async () => [
      await line.status(wait),
      await customer.ok.get(`/waitlist/${wait.id}/cart`),
    ];
    const path = pattern.replace(":id", wait.id).replace(":storeId", line.id);
    return { clients, look, path, before: await look() };
  }

  const got = {};
  let ready = await readyWait();
  for (const caller of callers) {
    const { status } = await ready.clients[caller][method.toLowerCase()](ready.path, body);
    got[caller] = status === 204 ? 200 : status;
    if (status >= 400) expect(await ready.look(), caller).toEqual(ready.before);
    else if (method !== "GET") ready = await readyWait();
  }
  expect(got).toEqual(
    Object.fromEntries(callers.map((caller, index) => [caller, expected[index]])),
  );
});

test("staff who wait at another store cannot act as its host", async () => {
  const [line, otherLine] = [await openLine(server), await openLine(server)];
  const wait = await otherLine.owner.ok.post("/waitlist", { storeId: line.id, partySize: 2 });
  expect((await otherLine.attempt("seat", wait)).status).toBe(403);
  expect((await otherLine.act("cancel", wait)).cancelledBy).toBe("party");
});
