import { dayMs, hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";

import { countBy, useSendingServer } from "../testing/backlog";
import { openLine } from "../testing/lines";
import { newPhone } from "../testing/people";
import { claimDue } from "./claim";
import { lanesDue } from "./due";
import { sendDueNotices } from "./outbox";
import { Pace } from "./pace";
import { messageStatus } from "./status";

const server = useSendingServer();
const { relay } = server;

const statusOf = (store) => messageStatus(server.scope(), store.id);
const tick = () => sendDueNotices.run(server.scope());
const callsTo = ({ phone }, messages) =>
  messages.filter(({ to, template }) => to === phone && template === "wait_called");

/** A provider that answers nothing until told to. */
function hang() {
  const open = [];
  relay.accepts = () => new Promise((answer) => open.push(answer));
  async function answerAll(accepted) {
    for (const answer of open.splice(0)) answer(accepted);
    await sendDueNotices.drain(server.scope());
  }
  onTestFinished(() => answerAll(true));
  return { open, answerAll };
}

async function takeDown(store) {
  relay.accepts = () => false;
  await server.backlog(store, "earn", 10);
  await server.work();
}

describe("a slow provider", () => {
  test("gets a call at the next tick, behind 5,000 reminders of this store and another", async () => {
    const [line, other] = [await openLine(server), await server.openStore()];
    const wait = await line.add();
    await server.work();
    await server.backlog(line, "reminder", 2_500);
    await server.backlog(other, "reminder", 2_500);
    const provider = hang();
    while ((await tick()) === "more");
    const underWay = provider.open.length;

    await line.act("call", wait);
    await other.earn(newPhone());
    await tick();
    expect(relay.attempts.slice(1 + underWay)).toMatchObject([
      { template: "wait_called" },
      { template: "earn" },
    ]);
  });

  test("gets wait and order notices before earns, and those before reminders", async () => {
    const store = await server.openStore();
    for (const kind of ["reminder", "earn", "status"]) await server.backlog(store, kind, 300);
    await server.work();
    const places = relay.attempts.map(({ id }) => Number(id.split("_")[2]));
    const groups = places.map((place) => Math.floor((place - Math.min(...places)) / 300));
    expect(groups).toHaveLength(900);
    expect(groups).toEqual(groups.toSorted((a, b) => b - a));
  });

  test("serves the stores in turn, even with room for one at a time", async () => {
    for (const [name, count] of [
      ["Big", 400],
      ["Small", 3],
      ["Tiny", 2],
    ])
      await server.backlog(await server.openStore({ name }), "earn", count);
    const narrow = Object.assign(new Pace(), { roomFor: () => 1 });
    const served = [];
    while (served.length < 9) {
      const scope = server.scope();
      const { claims } = await claimDue(scope, await lanesDue(scope), { messenger: narrow });
      served.push(...claims.map(({ sender }) => sender));
    }
    expect(countBy(served, "name")).toEqual({ Big: 4, Small: 3, Tiny: 2 });
  });
});

describe("a rationed provider", () => {
  test("that takes 30 a second gets every reminder, on its first channel and at nearly its pace", async () => {
    const taken = {};
    relay.accepts = () => {
      const second = server.clock.now().getTime();
      return (taken[second] = (taken[second] ?? 0) + 1) <= 30 || { outcome: "later" };
    };
    await server.backlog(await server.openStore(), "reminder", 750);
    await server.pass(25_000);
    expect(countBy(relay.sent, "channel")).toEqual({ messenger: 750 });
    expect(new Set(relay.sent.map(({ to }) => to)).size).toBe(750);
    expect(relay.attempts.length - 750).toBeLessThan(750);
  });

  test("is left alone for as long as it asks, however often, while calls go another way", async () => {
    const line = await openLine(server);
    relay.accepts = ({ channel }) =>
      channel === "sms" || { outcome: "later", retryAfterMs: 20_000 };
    const wait = await line.add();
    await server.pass(19_000, 19_000);
    expect(relay.attempts).toHaveLength(1);
    await server.pass(81_000, 3_000);
    expect(countBy(relay.attempts, "channel")).toEqual({ messenger: 5 });
    expect((await statusOf(line)).state).toBe("down");

    await line.act("call", wait);
    await server.pass(3_000);
    expect(callsTo(wait, relay.sent)).toMatchObject([{ channel: "sms" }]);
    relay.accepts = () => true;
    await server.pass(20_000, 20_000);
    expect(relay.sent.at(-1)).toMatchObject({ template: "wait_joined_next", channel: "messenger" });
  });
});

describe("a provider that is down", () => {
  test("for ten minutes loses none of 200 earn notices and 500 reminders", async () => {
    const store = await server.openStore();
    relay.accepts = () => false;
    await server.backlog(store, "reminder", 500);
    for (let minute = 0; minute < 10; minute += 1) {
      await server.backlog(store, "earn", 20);
      await server.pass(minuteMs, 5_000);
    }
    expect(await statusOf(store)).toMatchObject({ state: "down", sentToday: 0 });
    const probes = new Set(relay.attempts.map(({ to }) => to));

    relay.accepts = () => true;
    await server.pass(15_000, 5_000);
    const late = await server.query(
      sql`select phone from notices n join users u on u.id = user_id where state <> 'sent'`,
    );
    expect(late.length).toBeLessThan(5);
    expect(late.filter(({ phone }) => !probes.has(phone))).toEqual([]);
    expect(countBy(relay.sent, "channel").messenger).toBeGreaterThan(690);
    expect((await statusOf(store)).state).toBe("ok");

    await server.pass(dayMs, dayMs);
    expect(new Set(relay.sent.map(({ to }) => to)).size).toBe(700);
    expect(relay.sent).toHaveLength(700);
  });

  test("and hangs gets one probe at a time", async () => {
    const store = await server.openStore();
    await takeDown(store);
    await server.backlog(store, "earn", 50);
    const provider = hang();
    for (let round = 0; round < 2; round += 1) {
      for (let second = 0; second < 10; second += 1) {
        server.advance(1_000);
        await tick();
      }
      expect(provider.open).toHaveLength(1);
      await provider.answerAll(false);
    }
  });

  test("on one channel alone holds nothing back once the next is seen to work", async () => {
    const line = await openLine(server);
    const wait = await line.add();
    await server.work();
    relay.accepts = ({ channel }) => channel === "sms";
    await server.backlog(line, "earn", 10);
    await server.work();
    await server.backlog(line, "earn", 40);
    await line.act("call", wait);
    await server.work();
    expect(callsTo(wait, relay.attempts)).toMatchObject([{ channel: "sms" }]);

    await server.pass(30_000, 5_000);
    expect(countBy(relay.sent, "channel").sms).toBe(51);
    expect((await statusOf(line)).state).toBe("partial");
  });

  test("is found to be down on one channel alone by the probes, with no call to show it", async () => {
    const store = await server.openStore();
    relay.accepts = ({ channel }) => channel === "sms";
    await server.backlog(store, "earn", 400);
    await server.pass(75_000, 5_000);
    expect(countBy(relay.sent, "channel")).toEqual({ sms: 400 });
  });

  test("still gets each call at once, and its retry waits for the provider", async () => {
    relay.channels = ["sms"];
    const line = await openLine(server);
    const wait = await line.add();
    await takeDown(line);
    await server.backlog(line, "earn", 50);
    await line.act("call", wait);
    await server.pass(2 * minuteMs, 10_000);
    expect(callsTo(wait, relay.attempts)).toHaveLength(1);
    relay.accepts = () => true;
    await server.pass(15_000, 15_000);
    expect(callsTo(wait, relay.sent)).toHaveLength(1);
  });

  test("is probed as usual after the clock has been put back an hour", async () => {
    const store = await server.openStore();
    await takeDown(store);
    server.advance(-hourMs);
    relay.accepts = () => true;
    const phone = newPhone();
    await store.earn(phone);
    expect(await server.messagesTo(phone)).toHaveLength(1);
  });
});

describe("an earn notice that was held", () => {
  test.each([
    ["2027-01-08 21:30", "2027-01-08 22:30", 1],
    ["2027-01-08 21:30", "2027-01-08 22:31", 0],
    ["2027-01-08 12:00", "2027-01-08 20:59", 1],
    ["2027-01-08 12:00", "2027-01-08 21:00", 0],
    ["2027-01-08 12:00", "2027-01-09 07:59", 0],
  ])("from %s to %s goes out %i times then, and once by the morning", async (from, until, sent) => {
    const [store, phone] = [await server.openStore(), newPhone()];
    server.setTime(from);
    await store.earn(phone);
    server.setTime(until);
    expect(await server.messagesTo(phone)).toHaveLength(sent);
    server.setTime("2027-01-09 08:00");
    expect(await server.messagesTo(phone)).toHaveLength(1);
  });

  test("for over a day is dropped", async () => {
    const [store, phone] = [await server.openStore(), newPhone()];
    await store.earn(phone);
    server.advance(dayMs + 1);
    expect(await server.messagesTo(phone)).toEqual([]);
    expect((await store.owner.ok.get("/counter")).recent[0].delivery.state).toBe("dropped");
  });
});

test("a send whose server died goes again under the same id, and counts once", async () => {
  const [store, phone] = [await server.openStore(), newPhone()];
  relay.dailyLimit = 1;
  await store.earn(phone);
  const scope = server.scope();
  const { claims } = await claimDue(scope, await lanesDue(scope), { messenger: new Pace() });
  await server.pass(29_000, 29_000);
  expect(relay.attempts).toEqual([]);
  await server.pass(1_000);
  expect(relay.sent).toMatchObject([
    { id: expect.stringContaining(`_${claims[0].notice.id}_messenger`) },
  ]);
  expect((await statusOf(store)).sentToday).toBe(1);
});
