import { closeCodes } from "@store-stamp/contract/live/messages";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";

import { noteChange } from "../../db/changes";
import { assembleServer } from "../../server";
import { openLine } from "../../testing/lines";
import { connect } from "../../testing/sockets";
import { useServer } from "../../testing/useServer";

const server = useServer();

async function secondServer() {
  const { app } = await assembleServer(server.scope());
  onTestFinished(() => app.close());
  return app;
}

test("a change on one server reaches a socket on another, and so does a sign-out", async () => {
  const line = await openLine(server);
  const customer = await server.signIn();
  const wait = await line.add(customer.phone);
  const phone = await connect(await secondServer(), { tokens: [customer.token] });

  await line.act("call", wait);
  await phone.hears("line", "notices");
  await customer.ok.post("/auth/sign-out");
  expect(await phone.closed).toBe(closeCodes.tokenEnded);
});

test("more changes than one notification holds all arrive", async () => {
  const ids = Array.from({ length: 1_000 }, () => crypto.randomUUID());
  const stores = [
    { id: ids[0], topics: ["line"] },
    { id: ids[500], topics: ["menu"] },
    { id: ids[999], topics: ["rule"] },
  ];
  const phone = await connect(await secondServer(), { stores });
  noteChange(server.scope(), { topics: ["line", "menu", "rule"], owners: ids });
  expect(await phone.hears("line", "menu", "rule")).toEqual(new Set(["line", "menu", "rule"]));
});

test("a server that stops hearing the others hangs up, and hears again for the next", async () => {
  const line = await openLine(server);
  const other = await secondServer();
  const interests = { tokens: [line.owner.token] };
  const before = await connect(other, interests);
  await server.query(
    sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and query like 'listen %'`,
  );
  expect(await before.closed).toBe(closeCodes.tryLater);

  const after = await connect(other, interests);
  await line.add();
  await after.hears("line");
});
