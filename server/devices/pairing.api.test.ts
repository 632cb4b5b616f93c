import { deviceKinds, maxDevices } from "@store-stamp/contract/devices/device";
import { pairingDigits } from "@store-stamp/contract/devices/pairing";
import { dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";

import { counters } from "../auth/tables";
import { refused, tally, times, withKey } from "../testing/client";
import { pairDevice } from "../testing/devices";
import { useServer } from "../testing/useServer";

const server = useServer();
const invalid = refused(401, "pairing_code_invalid");
const signedOut = refused(401, "not_signed_in");

const issue = (store, kind = "staff") =>
  store.owner.post(`/stores/${store.id}/pairing-codes`, { name: "계산대", kind });
const codeFor = async (store) => (await issue(store)).body;
const pair = (code, headers) => server.guest.post("/auth/pair", { code }, headers);
const devicesOf = async (store) => (await store.owner.ok.get(`/stores/${store.id}/devices`)).items;

beforeEach(() => server.scope().db.delete(counters));

test("a code pairs one device, however it is spaced and however many try at once", async () => {
  const store = await server.openStore();
  const { id, code, url } = await codeFor(store);
  expect(url).toBe(`https://shop.example/pair#${code}`);
  expect(await store.owner.ok.get(`/pairing-codes/${id}`)).toEqual({ state: "open" });

  const tries = await times(4, () => pair(code.replace(/(\d{4})(\d{4})/, " $1-$2 ")));
  expect(tally(tries)).toEqual({ 200: 1, 401: 3 });
  const { deviceId } = tries.find(({ status }) => status === 200).body;
  expect(await devicesOf(store)).toMatchObject([{ id: deviceId, name: "계산대", kind: "staff" }]);
  expect(await store.owner.ok.get(`/pairing-codes/${id}`)).toEqual({ state: "used" });
});

test("a lost reply to pairing is given again to the same key", async () => {
  const store = await server.openStore();
  const { code } = await codeFor(store);
  const send = () => pair(code, withKey("a key that is long enough"));
  expect((await send()).body.token).toBe((await send()).body.token);
  expect(await devicesOf(store)).toHaveLength(1);
});

test("a code lasts ten minutes", async () => {
  const store = await server.openStore();
  const [early, late] = [await codeFor(store), await codeFor(store)];
  server.advance(10 * minuteMs - 1);
  expect(await pair(early.code)).toMatchObject({ status: 200 });
  server.advance(1);
  expect(await pair(late.code)).toMatchObject(invalid);
  expect(await store.owner.ok.get(`/pairing-codes/${late.id}`)).toEqual({ state: "expired" });
});

test("an address has ten guesses in a code's lifetime, and then even the right one fails", async () => {
  const store = await server.openStore();
  const { code } = await codeFor(store);
  expect(code).toMatch(/^\d{12}$/);
  let guess = Number(code);
  const wrong = () => String((guess += 1) % 10 ** pairingDigits).padStart(pairingDigits, "0");
  expect(tally(await times(30, () => pair(wrong())))).toEqual({ 401: 10, 429: 20 });
  server.advance(10 * minuteMs - 1);
  expect(await pair(code)).toMatchObject(refused(429, "too_many_pairing_tries"));
  server.advance(1);
  await pairDevice(server, store, "door");
});

test("a code is in no log and no table", async () => {
  const store = await server.openStore();
  const path = `/stores/${store.id}/pairing-codes`;
  const key = withKey("another key that is long enough");
  const { code } = await store.owner.ok.post(path, { name: "입구", kind: "door" }, key);
  await pair(code, key);
  await pair(code);
  const stored = await server.query(
    sql`select p::text from pairing_codes p union all select k::text from idempotency_keys k`,
  );
  expect(stored.length).toBeGreaterThan(2);
  expect(JSON.stringify([server.logged, stored])).not.toContain(code);
});

test("a code ends with its maker's sign-in, or their ownership", async () => {
  const store = await server.openStore();
  const onLostPhone = await codeFor({ ...store, owner: await server.signIn(store.owner.phone) });
  await store.owner.ok.delete("/me/sign-ins");
  expect(await pair(onLostPhone.code)).toMatchObject(invalid);

  const { code } = await codeFor(store);
  await store.owner.ok.post(`/stores/${store.id}/staff/${(await server.hire(store)).id}/hand-over`);
  expect(await pair(code)).toMatchObject(invalid);
});

test.each(deviceKinds)("an ended %s device is refused at its next request", async (kind) => {
  const store = await server.openStore();
  const device = await pairDevice(server, store, kind);
  expect(await device.ok.get("/tablet")).toEqual({ storeId: store.id });
  await store.owner.ok.delete(`/devices/${device.id}`);
  expect(await device.get("/tablet")).toMatchObject(signedOut);
  expect(await devicesOf(store)).toEqual([]);
});

test("a device outlasts the owner who paired it, and shows its last use", async () => {
  const store = await server.openStore();
  const [device, heir] = [await pairDevice(server, store, "door"), await server.hire(store)];
  await store.owner.ok.post(`/stores/${store.id}/staff/${heir.id}/hand-over`);
  await store.owner.ok.delete("/me");
  server.advance(5 * minuteMs);
  await device.ok.get("/tablet");
  server.advance(dayMs);
  expect(await devicesOf({ ...store, owner: heir })).toMatchObject([
    { lastUsedAt: "2027-01-08T03:05:00.000Z" },
  ]);
});

test("a store pairs fifty devices at most", async () => {
  const store = await server.openStore();
  for (let made = 1; made < maxDevices; made += 1) await pairDevice(server, store, "display");
  const codes = [await codeFor(store), await codeFor(store)];
  const tries = await Promise.all(codes.map(({ code }) => pair(code)));
  expect(tally(tries)).toEqual({ 200: 1, 409: 1 });
  expect(await issue(store)).toMatchObject(refused(409, "too_many_devices"));

  await store.owner.ok.delete(`/devices/${(await devicesOf(store))[0].id}`);
  expect(await issue(store)).toMatchObject({ status: 200 });
});

test("a person lists their sign-ins, carries one over, and ends the others", async () => {
  const [person, stranger] = [await server.signIn(), await server.signIn()];
  const { code } = await person.ok.post("/me/pairing-codes");
  const { body } = await pair(code, {
    "user-agent":
      "Mozilla/5.0 (Linux; Android 13; SM-X200) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/120.0.0.0 Safari/537.36",
  });
  expect(body).toMatchObject({ deviceId: null, user: { id: person.id } });
  const carried = server.clientFor(body.token);
  expect((await person.ok.get("/me/sign-ins")).items).toMatchObject([
    { isCurrent: true },
    { isCurrent: false, label: "Chrome · Android" },
  ]);

  await carried.ok.delete("/me/sign-ins");
  expect(await person.get("/me")).toMatchObject(signedOut);
  expect((await carried.ok.get("/me/sign-ins")).items).toHaveLength(1);
  await stranger.ok.get("/me");
});
