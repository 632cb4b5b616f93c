import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { runSql, startPostgres } from "../scripts/postgres";
import { SettableClock } from "./clock";
import { openScope } from "./context";
import { openServer } from "./openServer";
import { findProblems } from "./operator/module";
import { readSettings } from "./settings";
import { times, withKey } from "./testing/client";
import { moods, startMoodyRelay } from "./testing/moodyRelay";
import { openCafe } from "./testing/ordering";
import { adminToken, people } from "./testing/people";
import { serve } from "./testing/processes";
import { StandInGateway } from "./testing/standInGateway";
import { runDueWork } from "./work/worker";

// A long run: FAULT_ROUNDS=100 FAULT_SEED=7 npx vitest run server/faults
const rounds = Number(process.env.FAULT_ROUNDS ?? 6);
const seed = Number(process.env.FAULT_SEED ?? 1);

function dice(stream) {
  const draws = fc.sample(fc.noBias(fc.nat(1e6)), { seed: seed * 100 + stream, numRuns: 10_000 });
  let drawn = 0;
  return (items) => items[draws[(drawn += 1) % draws.length] % items.length];
}

let numbersGiven = 0;

/** Customers, one after another. It retries each write under one key until some server answers. */
function shopper({ servers, cafe, anyOf }) {
  const done = { entries: [], waits: [], orders: [], retries: 0 };
  let customer;

  async function write(client, method, path, body) {
    const headers = withKey(randomUUID());
    for (;;) {
      const reply = await anyOf(servers)
        .clientFor(client.token)
        [method](path, body, headers)
        .catch(() => null);
      if (reply && reply.status !== 503) {
        expect(reply.status, `${path}: ${JSON.stringify(reply.body)}`).toBe(200);
        return reply.body;
      }
      done.retries += 1;
      await pause(50);
    }
  }

  async function post(client, path, body, delta) {
    const reply = await write(client, "post", path, body);
    done.entries.push(reply.entryId);
    expect(reply.balance).toBe((customer.balance += delta));
    customer.cardId ??= reply.cardId;
  }

  const earn = () => post(cafe.owner, "/earn", { phone: customer.phone, amount: 6 }, 6);
  const redeem = () =>
    customer.balance < 10 ? earn() : post(customer, `/cards/${customer.cardId}/redeem`, {}, -10);
  const order = async () =>
    done.orders.push((await write(customer, "post", "/orders", cafe.request())).id);

  const seat = () =>
    customer.cart && write(cafe.owner, "post", `/waitlist/${done.waits.at(-1)}/seat`);

  async function join() {
    await seat();
    done.waits.push(
      (await write(customer, "post", "/waitlist", { storeId: cafe.id, partySize: 2 })).id,
    );
    customer.cart = { version: 0 };
  }

  async function pick() {
    if (!customer.cart) return join();
    const { version } = customer.cart;
    const items = [{ menuItemId: cafe.latte.id, qty: 1 + (version % 99) }];
    customer.cart = await write(customer, "put", `/waitlist/${done.waits.at(-1)}/cart`, {
      version,
      items,
    });
    expect(customer.cart.version).toBe(version + 1);
  }

  /** Short enough to stay within one customer's joins and messages for a day. */
  async function visit() {
    const phone = `+8210${80_000_000 + (numbersGiven += 1)}`;
    const { code } = await write({ token: adminToken }, "post", "/admin/sign-in-codes", { phone });
    const { token } = await write({}, "post", "/auth/verify", { phone, code });
    customer = { phone, token, balance: 0, cart: null };
    for (let step = 0; step < 5; step += 1)
      await anyOf([earn, earn, redeem, join, pick, pick, order])();
    await seat();
  }

  return { done, visit };
}

/** Stands in for the minutes in which the servers would retry what was left half done. */
async function finishDueWork(settings) {
  const server = await openServer(readSettings(settings));
  const clock = (server.context.clock = new SettableClock());
  for (let minute = 0; minute < 3; minute += 1) {
    clock.set(after(clock.now(), minuteMs));
    await runDueWork(server.context);
  }
  return findProblems(openScope(server.context)).finally(() => server.close());
}

test(
  "through kills, database crashes and a failing relay and gateway, each write happens once",
  { timeout: 120_000 + rounds * 30_000 },
  async () => {
    const anyServer = dice(13);
    const [postgres, relay, gateway] = await Promise.all([
      startPostgres({ fsync: "off" }),
      startMoodyRelay(() => anyServer(servers).url),
      new StandInGateway().start(),
    ]);
    onTestFinished(() => Promise.all([postgres.stop(), relay.stop(), gateway.stop()]));
    const settings = {
      DATABASE_URL: postgres.url,
      ADMIN_TOKEN: adminToken,
      DAILY_MESSAGES: "1000000",
      ...relay.settings,
      ...gateway.settings,
    };
    // Started together, on a database that has no tables yet.
    const servers = await times(2, () => serve(settings));

    const cafe = await openCafe(people(servers[0].clientFor));
    const shoppers = await times(6, (index) => shopper({ servers, cafe, anyOf: dice(index) }));

    const anyBehaviour = dice(11);
    gateway.behave = () =>
      anyBehaviour([
        ...Array(30).fill("answer"),
        "fail",
        "fail",
        "fail",
        "drop",
        "drop",
        "drop",
        "hang",
      ]);

    let isOver = false;
    async function wreck() {
      const anyOf = dice(12);
      for (let round = 0; round < rounds; round += 1) {
        relay.mood = moods[(seed + round) % moods.length];
        await pause(anyOf([300, 600, 900]));
        while (!relay.met.has(relay.mood)) await pause(50);
        if (round % 3 === 2) await postgres.crashAndRestart();
        else {
          await servers[round % 2].stop("SIGKILL");
          servers[round % 2] = await serve(settings);
        }
      }
      gateway.recover();
      await relay.recover();
      await pause(500);
      isOver = true;
    }
    await Promise.all([
      wreck(),
      ...shoppers.map(async ({ visit }) => {
        while (!isOver) await visit();
      }),
    ]);
    for (const server of servers) {
      expect((await server.clientFor().get("/ready")).status).toBe(204);
      await server.stop("SIGKILL");
    }

    expect(await finishDueWork(settings)).toEqual([]);
    const acknowledged = (kind) => shoppers.flatMap(({ done }) => done[kind]).sort();
    const stored = async (query) =>
      (await runSql(postgres.url, query)).rows.map(({ id }) => String(id)).sort();
    expect(Math.max(...acknowledged("retries"))).toBeGreaterThan(0);
    expect(await stored("select id from ledger_entries")).toEqual(acknowledged("entries"));
    expect(await stored("select id from waits")).toEqual(acknowledged("waits"));
    expect(await stored("select id from orders where state = 'paid'")).toEqual(
      acknowledged("orders"),
    );
    expect(gateway.held()).toBe(9_000 * acknowledged("orders").length);

    // One entry for each id, so a notice that reached its phone under two would be listed twice.
    const arrived = [...relay.arrived.values()];
    const announced = arrived
      .filter(({ kind }) => kind === "earn")
      .map(({ variables }) => String(variables.entryId));
    expect(announced.sort()).toEqual(acknowledged("entries"));
    const noticeIds = arrived.map(({ id }) => id.split("_")[2]);
    expect(new Set(noticeIds).size).toBe(noticeIds.length);
    expect(noticeIds).toEqual(
      expect.arrayContaining(await stored("select id from notices where state = 'sent'")),
    );
    if (rounds >= moods.length) expect(arrived.map(({ channel }) => channel)).toContain("sms");
    expect(await stored("select id from notices where state in ('queued', 'failed')")).toEqual([]);
  },
);
