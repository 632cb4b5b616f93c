import { pathOf } from "@store-stamp/contract/http/endpoint";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { eq, sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { modules } from "../modules";
import { refused, tally, times, withKey } from "../testing/client";
import { newPhone, pointRule } from "../testing/people";
import { useServer } from "../testing/useServer";
import { users } from "./tables";

const server = useServer();
const pin = "2580";

async function lock(staff) {
  const { token } = await staff.ok.post("/tablet/lock", { pin });
  const tablet = server.clientFor(token);
  return {
    ...tablet,
    approve: (amount, given = pin) => tablet.put("/tablet/approval", { pin: given, amount }),
    unlock: (given = pin) => tablet.post("/tablet/unlock", { pin: given }),
    earn: (amount, phone = newPhone(), headers) => tablet.post("/earn", { phone, amount }, headers),
  };
}

const lockedTablet = async (fields) => lock((await server.openStore(fields)).owner);

test("locking and unlocking each end the sign-in before", async () => {
  const { owner } = await server.openStore();
  const tablet = await lock(owner);
  expect(await owner.get("/counter")).toMatchObject(refused(401, "not_signed_in"));

  const { body } = await tablet.unlock();
  expect(body.user).toMatchObject({ id: owner.id, isOwner: true });
  await server.clientFor(body.token).ok.get("/counter");
  expect(await tablet.unlock()).toMatchObject(refused(401, "not_signed_in"));
});

test("two locks or two unlocks at once give one new sign-in", async () => {
  const { owner } = await server.openStore();
  const locks = await times(4, () => owner.post("/tablet/lock", { pin }));
  expect(tally(locks)).toEqual({ 200: 1, 401: 3 });
  const tablet = server.clientFor(locks.find(({ status }) => status === 200).body.token);
  expect(tally(await times(4, () => tablet.post("/tablet/unlock", { pin })))).toEqual({
    200: 1,
    401: 3,
  });
});

test("a locked tablet can only earn, join and leave, even when the owner locked it", async () => {
  const store = await server.openStore();
  const tablet = await lock(store.owner);
  const anyId = new Proxy({}, { get: () => store.id });
  const admitted = [];
  for (const { endpoint } of modules.flatMap(({ routes }) => routes)) {
    if (endpoint.access.includes("guest") || endpoint.path === "/auth/sign-out") continue;
    const { status } = await tablet[endpoint.method.toLowerCase()](pathOf(endpoint, anyId));
    if (status !== 403) admitted.push(`${endpoint.method} ${endpoint.path}`);
  }
  expect(admitted.sort()).toEqual([
    "DELETE /tablet/approval",
    "GET /tablet",
    "GET /tablet/card-link",
    "POST /earn",
    "POST /tablet/unlock",
    "POST /waitlist",
    "PUT /tablet/approval",
  ]);
});

test("an approval gives one earn of exactly its amount", async () => {
  const tablet = await lockedTablet({ rule: pointRule });
  expect(await tablet.earn(12_345)).toMatchObject(refused(409, "not_approved"));

  await tablet.approve(12_345);
  expect(await tablet.earn(123_450)).toMatchObject(refused(409, "not_approved"));
  expect(await tablet.earn(12_345, "02-123-4567")).toMatchObject(refused(400, "bad_input"));
  const earns = await times(5, () => tablet.earn(12_345));
  expect(tally(earns)).toEqual({ 200: 1, 409: 4 });
  expect(earns.find(({ status }) => status === 200).body).toMatchObject({ delta: 617 });
});

test("an approval ends after two minutes, when withdrawn, and is for its own tablet", async () => {
  const store = await server.openStore();
  const [tablet, other] = [await lock(await server.hire(store)), await lock(store.owner)];
  await tablet.approve(1);
  expect(await other.earn(1)).toMatchObject(refused(409, "not_approved"));
  server.advance(2 * minuteMs);
  expect(await tablet.earn(1)).toMatchObject(refused(409, "not_approved"));

  await tablet.approve(1);
  await tablet.ok.delete("/tablet/approval");
  expect(await tablet.earn(1)).toMatchObject(refused(409, "not_approved"));
});

test("a retry gets its first reply, and leaves the next customer's approval alone", async () => {
  const tablet = await lockedTablet();
  const phone = newPhone();
  const send = () => tablet.earn(1, phone, withKey("lost reply"));
  await tablet.approve(1);
  const twins = await times(3, send);
  await tablet.approve(1);
  for (const { body } of [...twins, await send()]) expect(body).toEqual(twins[0].body);
  expect(twins[0].body).toMatchObject({ balance: 1 });
  expect(await tablet.earn(1)).toMatchObject({ status: 200 });
});

test("five wrong PINs, to approve or to leave, stop even the right one for ten minutes", async () => {
  const tablet = await lockedTablet();
  expect(tally(await times(2, () => tablet.approve(1, "0000")))).toEqual({ 403: 2 });
  expect(await tablet.earn(1)).toMatchObject(refused(409, "not_approved"));
  expect(tally(await times(20, () => tablet.unlock("0000")))).toEqual({ 403: 2, 423: 18 });

  server.advance(10 * minuteMs - 1);
  expect(await tablet.unlock()).toMatchObject(refused(423, "pin_locked"));
  server.advance(1);
  expect(await tablet.unlock()).toMatchObject({ status: 200 });
});

test("guesses spread between sales sign the tablet out at thirty in a day", async () => {
  const tablet = await lockedTablet();
  for (let guess = 1; guess < 30; guess += 1) {
    expect(await tablet.unlock("0000")).toMatchObject(refused(403, "wrong_pin"));
    if (guess % 4 === 0) expect(await tablet.approve(1)).toMatchObject({ status: 204 });
  }
  expect(await tablet.unlock("0000")).toMatchObject(refused(401, "not_signed_in"));
  expect(await tablet.unlock()).toMatchObject(refused(401, "not_signed_in"));
});

test("with the PIN forgotten, the tablet can still sign out", async () => {
  const tablet = await lockedTablet();
  await tablet.ok.post("/auth/sign-out");
  expect(await tablet.unlock()).toMatchObject(refused(401, "not_signed_in"));
});

test("a removed employee's tablet neither earns nor unlocks", async () => {
  const employee = await server.hire(await server.openStore());
  const tablet = await lock(employee);
  await tablet.approve(1);
  await server
    .scope()
    .db.update(users)
    .set({ role: "customer", storeId: null })
    .where(eq(users.id, employee.id));
  expect(await tablet.earn(1)).toMatchObject(refused(401, "not_signed_in"));
  expect(await tablet.unlock()).toMatchObject(refused(401, "not_signed_in"));
});

test("only staff lock, with four digits, and one PIN is never stored the same way twice", async () => {
  const store = await server.openStore();
  const customer = await server.signIn();
  expect(await customer.post("/tablet/lock", { pin })).toMatchObject(refused(403, "forbidden"));
  for (const bad of ["123", "12345", "12a4", 1234]) {
    expect(await store.owner.post("/tablet/lock", { pin: bad })).toMatchObject({ status: 400 });
  }

  await lock(await server.signIn(store.owner.phone));
  await lock(store.owner);
  const stored = await server.query(
    sql`select distinct pin_hash from sign_ins where user_id = ${store.owner.id}`,
  );
  const saltedHash = { pin_hash: expect.stringMatching(/^[\w-]{43}\.[\w-]{43}$/) };
  expect(stored).toEqual([saltedHash, saltedHash]);
});
