import { request } from "node:http";
import { text } from "node:stream/consumers";

import { closeCodes } from "@store-stamp/contract/live/messages";
import { dayMs, hourMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import { committedChanges, noteChange } from "../../db/changes";
import { inTransaction } from "../../db/query";
import { times } from "../../testing/client";
import { pairDevice } from "../../testing/devices";
import { lineOf, openGrill } from "../../testing/grill";
import { openLine } from "../../testing/lines";
import { everyDay, newPhone, pointRule } from "../../testing/people";
import { connect } from "../../testing/sockets";
import { linkIn, useServer } from "../../testing/useServer";
import { mostSockets } from "./places";
import { maxMessageBytes } from "./serveLive";

const server = useServer();

/** News of the set-up may still be on its way, so this waits until a later change has arrived. */
async function open(client, stores = []) {
  const marker = { id: crypto.randomUUID(), topics: ["posts"] };
  const tokens = client ? [client.token] : [];
  const device = await connect(server.app, { tokens, stores: [...stores, marker] });
  /** All that it has been told since the last call. */
  device.heard = async () => {
    noteChange(server.scope(), { topics: ["posts"], owners: [marker.id] });
    return [...(await device.hears("posts"))].filter((topic) => topic !== "posts").sort();
  };
  await device.heard();
  return device;
}

const heardBy = (...devices) => Promise.all(devices.map((device) => device.heard()));

describe("who hears", () => {
  test("of an earn: the store, the customer and the card's link, and nobody else", async () => {
    const [store, other] = [await server.openStore(), await server.openStore()];
    const [customer, stranger] = [await server.signIn(), await server.signIn()];
    await store.earn(customer.phone);
    await store.earn(stranger.phone);
    const link = linkIn(server, (await server.messagesTo(customer.phone)).at(-1));
    const watching = [{ id: store.id, topics: ["line", "menu", "rule", "store"] }];
    const told = await Promise.all([store.owner, customer, link].map((client) => open(client)));
    const untold = await Promise.all(
      [other.owner, stranger, null].map((each) => open(each, watching)),
    );

    await store.earn(customer.phone);
    expect(await heardBy(...told)).toEqual([["cards"], ["cards", "notices"], ["cards"]]);
    expect(await heardBy(...untold)).toEqual([[], [], []]);
  });

  test("of picks: the party and the staff. Of the line and the menu: all who watch", async () => {
    const grill = await openGrill(server);
    const [party, next] = [await grill.addParty(), await grill.addParty()];
    const watching = [{ id: grill.id, topics: ["line", "menu"] }];
    const companion = await grill.companionOf(party);
    const devices = await Promise.all([
      open(grill.owner),
      open(companion.client, watching),
      open(next.client, watching),
      open(null, [{ id: grill.id, topics: ["menu"] }]),
    ]);

    await party.save([lineOf(grill.neck)]);
    expect(await heardBy(...devices)).toEqual([["cart"], ["cart"], [], []]);
    await grill.act("call", party);
    expect(await heardBy(...devices)).toEqual([["line"], ["line"], ["line"], []]);
    await grill.editItem(grill.neck, { soldOut: true });
    expect(await heardBy(...devices)).toEqual([["menu"], ["menu"], ["menu"], ["menu"]]);
  });

  test("of a tablet's pairing, and of its lock as that takes effect: the store", async () => {
    const store = await server.openStore();
    const owner = await open(store.owner);
    const tablet = await pairDevice(server, store, "staff");
    expect(await owner.heard()).toContain("devices");

    const { token } = await tablet.ok.post("/tablet/lock", { pin: "2580", onFirstUse: true });
    expect(await owner.heard()).not.toContain("devices");
    await server.clientFor(token).ok.get("/tablet");
    expect(await owner.heard()).toEqual(["devices"]);
  });

  test("an employee's own doings elsewhere are nothing to their store", async () => {
    const [home, line] = [await server.openStore(), await openLine(server)];
    const employee = await server.hire(home);
    const devices = await Promise.all([home.owner, line.owner, employee].map((each) => open(each)));
    await employee.ok.post("/waitlist", { storeId: line.id, partySize: 2 });
    expect(await heardBy(...devices)).toEqual([[], ["line"], ["line", "notices"]]);
  });

  test("nobody hears of a refused write, or of one that is rolled back", async () => {
    const { id, owner } = await server.openStore();
    const device = await open(owner);
    expect((await owner.post("/earn", { phone: newPhone(), amount: 0 })).status).toBe(400);
    const failing = inTransaction(server.scope(), async (scope) => {
      noteChange(scope, { topics: ["cards"], owners: [id] });
      throw new Error("Rolled back");
    });
    await expect(failing).rejects.toThrow("Rolled back");
    expect(await device.heard()).toEqual([]);
  });

  test("a change waits for its commit", async () => {
    const committed = vi.fn();
    committedChanges(server.scope()).once("change", committed);
    await inTransaction(server.scope(), async (scope) => {
      noteChange(scope, { topics: ["cards"], owners: [] });
      expect(committed).not.toHaveBeenCalled();
    });
    expect(committed).toHaveBeenCalledOnce();
  });

  test("a burst of writes is told in few messages", async () => {
    const store = await server.openStore();
    const device = await open(store.owner);
    await times(30, () => store.earn(newPhone()));
    await expect.poll(device.topics).toContain("cards");
    expect(device.messages.length).toBeLessThan(15);
  });

  test("new interests are answered with what they may have missed", async () => {
    const { id, owner } = await server.openStore();
    const device = await connect(server.app, { stores: [{ id, topics: ["line"] }] });
    const stores = [{ id, topics: ["line", "menu"] }];
    expect(await device.say({ stores })).toEqual({ changed: ["menu"] });
    expect(await device.say({ stores, tokens: [owner.token] })).toEqual({ changed: "all" });
  });
});

describe("due work is told too", () => {
  test("a line that closes", async () => {
    const line = await openLine(server, { hours: everyDay("11:00", "13:00") });
    const customer = await server.signIn();
    await line.add(customer.phone);
    await server.work();
    const devices = await Promise.all([open(line.owner), open(customer)]);
    server.advance(2 * hourMs);
    await server.work();
    expect(await heardBy(...devices)).toEqual([["line"], ["line", "notices"]]);
  });

  test("points that lapse, and the notice of an earn once it has been sent", async () => {
    const store = await server.openStore({ rule: { ...pointRule, pointExpiryDays: 1 } });
    const customer = await server.signIn();
    await store.earn(customer.phone, 10_000);
    const [staff, phone] = await Promise.all([open(store.owner), open(customer)]);
    await server.work();
    expect(await heardBy(staff, phone)).toEqual([["cards"], []]);
    server.advance(3 * dayMs);
    await server.work();
    expect(await phone.heard()).toContain("cards");
  });

  test("an order that is not paid in time", async () => {
    const grill = await openGrill(server, { services: { order: true } });
    const customer = await server.signIn();
    const order = { storeId: grill.id, items: [lineOf(grill.neck)], method: "vaccount" };
    await customer.ok.post("/orders", order);
    const devices = await Promise.all([open(grill.owner), open(customer)]);
    server.advance(2 * dayMs);
    await server.work();
    expect(await heardBy(...devices)).toEqual([["orders"], ["notices", "orders"]]);
  });
});

describe("a socket ends", () => {
  test("with its sign-in, at a sign-out or a lock", async () => {
    const [customer, { owner }] = [await server.signIn(), await server.openStore()];
    const [phone, tablet] = await Promise.all([open(customer), open(owner)]);
    await customer.ok.post("/auth/sign-out");
    await owner.ok.post("/tablet/lock", { pin: "2580" });
    expect(await phone.closed).toBe(closeCodes.tokenEnded);
    expect(await tablet.closed).toBe(closeCodes.tokenEnded);
    const again = await connect(server.app);
    expect(await again.say({ tokens: [customer.token] })).toBe(closeCodes.tokenEnded);
  });

  test("with its link, when the account is deleted", async () => {
    const grill = await openGrill(server);
    const customer = await server.signIn();
    await grill.earn(customer.phone);
    const card = linkIn(server, (await server.messagesTo(customer.phone)).at(-1));
    const party = await grill.addParty(customer.phone);
    const devices = await Promise.all([card, party.client, customer].map((each) => open(each)));
    await customer.ok.delete("/me");
    for (const { closed } of devices) expect(await closed).toBe(closeCodes.tokenEnded);
  });

  test("at the next heartbeat, if its link has expired or it has said nothing", async () => {
    const party = await (await openGrill(server)).addParty();
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    onTestFinished(() => vi.useRealTimers());
    const [phone, silent, guest] = [
      await open(party.client),
      await connect(server.app),
      await open(),
    ];
    server.advance(2 * dayMs);
    vi.advanceTimersByTime(10_000);
    expect(await phone.closed).toBe(closeCodes.tokenEnded);
    expect(await silent.closed).toBe(1006);
    await expect.poll(() => guest.messages).toEqual([{ changed: [] }]);
  });

  test("an employee who is removed hears no more of the store", async () => {
    const store = await server.openStore();
    const employee = await server.hire(store);
    const device = await open(employee);
    await store.owner.ok.delete(`/stores/${store.id}/staff/${employee.id}`);
    await device.hears("account");
    await store.earn(newPhone());
    expect(await device.heard()).toEqual([]);
  });
});

describe("bounds", () => {
  const id = crypto.randomUUID();

  test.each([
    ["what is not JSON", "hello", closeCodes.badMessage],
    ["a topic that is not public", { stores: [{ id, topics: ["cards"] }] }, closeCodes.badMessage],
    ["too many stores", { stores: Array(21).fill({ id, topics: [] }) }, closeCodes.badMessage],
    ["a token that is none", { tokens: ["none"] }, closeCodes.tokenEnded],
    ["a message that is too large", " ".repeat(maxMessageBytes + 1), 1009],
  ])("%s ends the socket", async (_, message, code) => {
    expect(await (await connect(server.app)).say(message)).toBe(code);
  });

  test("so does a flood of messages", async () => {
    const { socket, closed } = await connect(server.app);
    for (let sent = 0; sent < 60; sent += 1) socket.send("{}");
    expect(await closed).toBe(closeCodes.badMessage);
  });

  test("one token has so many sockets, and a closed one makes room", async () => {
    const interests = { tokens: [(await server.signIn()).token] };
    const [first] = await times(mostSockets.perToken, () => connect(server.app, interests));
    const tryAnother = async () => (await connect(server.app)).say(interests);
    expect(await tryAnother()).toBe(closeCodes.tryLater);
    first.socket.close();
    await expect.poll(tryAnother).toEqual({ changed: "all" });
  });

  test("guests leave room for those with a token, and the server has a limit in all", async () => {
    const limits = { ...mostSockets };
    onTestFinished(() => void Object.assign(mostSockets, limits));
    const { token } = await server.signIn();
    Object.assign(mostSockets, { withoutToken: 1 });
    await connect(server.app, {});
    expect(await (await connect(server.app)).say({})).toBe(closeCodes.tryLater);
    await connect(server.app, { tokens: [token] });
    Object.assign(mostSockets, { inAll: 2 });
    expect(await (await connect(server.app)).closed).toBe(closeCodes.tryLater);
  });
});

test("an ordinary call that offers to upgrade is served as usual", async () => {
  const { owner } = await server.openStore();
  await connect(server.app, {});
  const headers = {
    ...{ connection: "Upgrade, HTTP2-Settings", upgrade: "h2c", "http2-settings": "" },
    ...{ authorization: `Bearer ${owner.token}`, "content-type": "application/json" },
  };
  const reply = await new Promise((resolve) =>
    request(`${server.app.listeningOrigin}/api/earn`, { method: "POST", headers }, resolve).end(
      JSON.stringify({ phone: newPhone(), amount: 2 }),
    ),
  );
  expect(JSON.parse(await text(reply))).toMatchObject({ balance: 2 });
});
