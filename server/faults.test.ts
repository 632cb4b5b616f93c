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
import { openCafe } from "./testing/ordering";
import { adminToken, people } from "./testing/people";
import { serve } from "./testing/processes";
import { StandInGateway } from "./testing/standInGateway";
import { startRelay } from "./testing/standInRelay";
import { runDueWork } from "./work/worker";

// A long run: FAULT_ROUNDS=100 FAULT_SEED=7 npx vitest run server/faults
const rounds = Number(process.env.FAULT_ROUNDS ?? 6);
const seed = Number(process.env.FAULT_SEED ?? 1);

function dice(stream) {
  const draws = fc.sample(fc.noBias(fc.nat(1e6)), { seed: seed * 100 + stream, numRuns: 10_000 });
  let drawn = 0;
  return (items) => items[draws[(drawn += 1) % draws.length] % items.length];
}

/** One customer's day. It retries each write under one key until some server gives an answer. */
function shopper({ servers, cafe, customer, anyOf }) {
  const done = { entries: [], balance: 0, waits: [], orders: [], cart: null, retries: 0 };
  let keys = 0;

  async function write(client, method, path, body) {
    const headers = withKey(`${customer.id}-${(keys += 1)}`);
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
    expect(reply.balance).toBe((done.balance += delta));
    done.cardId ??= reply.cardId;
  }

  const earn = () => post(cafe.owner, "/earn", { phone: customer.phone, amount: 4 }, 4);
  const redeem = () =>
    done.balance < 10 ? earn() : post(customer, `/cards/${done.cardId}/redeem`, {}, -10);
  const order = async () =>
    done.orders.push((await write(customer, "post", "/orders", cafe.request())).id);

  async function join() {
    if (done.cart) await write(cafe.owner, "post", `/waitlist/${done.waits.at(-1)}/seat`);
    done.waits.push(
      (await write(customer, "post", "/waitlist", { storeId: cafe.id, partySize: 2 })).id,
    );
    done.cart = { version: 0 };
  }

  async function pick() {
    if (!done.cart) return join();
    const { version } = done.cart;
    const items = [{ menuItemId: cafe.latte.id, qty: 1 + (version % 99) }];
    done.cart = await write(customer, "put", `/waitlist/${done.waits.at(-1)}/cart`, {
      version,
      items,
    });
    expect(done.cart.version).toBe(version + 1);
  }

  return { done, step: () => anyOf([earn, earn, redeem, join, pick, pick, order])() };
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
    const [postgres, relay, gateway] = await Promise.all([
      startPostgres({ fsync: "off" }),
      startRelay(),
      new StandInGateway().start(),
    ]);
    onTestFinished(() => Promise.all([postgres.stop(), relay.stop(), gateway.stop()]));
    const settings = {
      DATABASE_URL: postgres.url,
      ADMIN_TOKEN: adminToken,
      ...relay.settings,
      ...gateway.settings,
    };
    // Started together, on a database that has no tables yet.
    const servers = await times(2, () => serve(settings));

    const setUp = people(servers[0].clientFor);
    const cafe = await openCafe(setUp);
    const shoppers = await times(6, async (index) =>
      shopper({ servers, cafe, customer: await setUp.signIn(), anyOf: dice(index) }),
    );

    const [anyAnswer, anyBehaviour, offered] = [dice(10), dice(11), new Set()];
    // Only first tries go wrong, so that every notice can get through.
    relay.answer = ({ id }) =>
      offered.has(id) ? 200 : offered.add(id) && anyAnswer([200, 200, 200, 200, 500, 500, null]);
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
        await pause(anyOf([300, 600, 900]));
        if (round % 3 === 2) await postgres.crashAndRestart();
        else {
          await servers[round % 2].stop("SIGKILL");
          servers[round % 2] = await serve(settings);
        }
      }
      gateway.recover();
      relay.answer = () => 200;
      await pause(500);
      isOver = true;
    }
    await Promise.all([
      wreck(),
      ...shoppers.map(async ({ step }) => {
        while (!isOver) await step();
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

    const announced = new Set(
      relay.taken
        .filter(({ kind }) => kind === "earn")
        .map(({ variables }) => String(variables.entryId)),
    );
    expect([...announced].sort()).toEqual(acknowledged("entries"));
    expect(await stored("select id from notices where state in ('queued', 'failed')")).toEqual([]);
  },
);
