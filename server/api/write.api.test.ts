import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { refused, times, withKey } from "../testing/client";
import { newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();
const pin = "2580";
const newKey = () => withKey(randomUUID());

const storedKeys = async () => JSON.stringify(await server.query(sql`table idempotency_keys`));
const codeFor = async (phone) =>
  (await server.operator.ok.post("/admin/sign-in-codes", { phone })).code;

test("a lost reply to a sign-in is given again, and is stored unreadable", async () => {
  const phone = newPhone();
  const body = { phone, code: await codeFor(phone) };
  const key = newKey();
  const [first, ...twins] = await times(3, () => server.guest.ok.post("/auth/verify", body, key));
  expect(twins).toEqual([first, first]);
  await server.clientFor(first.token).ok.get("/me");

  const stored = await storedKeys();
  for (const secret of [first.token, first.user.id, phone.slice(-8)])
    expect(stored).not.toContain(secret);
  expect(await server.guest.post("/auth/verify", body, newKey())).toMatchObject({
    body: { code: "wrong_code" },
  });
});

test("a guest's key that could be guessed keeps no token", async () => {
  const phone = newPhone();
  const body = { phone, code: await codeFor(phone) };
  const before = await storedKeys();
  await server.guest.ok.post("/auth/verify", body, withKey("1"));
  expect(await storedKeys()).toBe(before);
});

test("a write that ends its own sign-in can be retried, and that sign-in can do no more", async () => {
  const { owner } = await server.openStore();
  const key = withKey("lock");
  const locked = await owner.ok.post("/tablet/lock", { pin }, key);
  expect(await owner.ok.post("/tablet/lock", { pin }, key)).toEqual(locked);
  expect(await owner.post("/tablet/lock", { pin: "1111" }, key)).toMatchObject(
    refused(422, "key_reused"),
  );
  expect((await owner.post("/tablet/lock", { pin }, newKey())).status).toBe(401);
  expect((await owner.patch("/me", { name: "민지" }, key)).status).toBe(401);
  expect((await server.guest.post("/tablet/lock", { pin }, key)).status).toBe(401);

  const tablet = server.clientFor(locked.token);
  const unlocked = await tablet.ok.post("/tablet/unlock", { pin }, key);
  expect(await tablet.ok.post("/tablet/unlock", { pin }, key)).toEqual(unlocked);
  expect(await storedKeys()).not.toContain(unlocked.token);
});

test("a lost reply to deleting an account is not taken for a failure", async () => {
  const customer = await server.signIn();
  const key = newKey();
  await customer.ok.delete("/me", undefined, key);
  await customer.ok.delete("/me", undefined, key);
  expect((await customer.delete("/me", undefined, newKey())).status).toBe(401);
});

test("a retry sends no second code, unless the first could not be sent", async () => {
  const body = { phone: newPhone() };
  const key = newKey();
  server.relay.accepts = () => false;
  expect((await server.guest.post("/auth/code", body, key)).body.code).toBe("code_not_sent");
  server.relay.accepts = () => true;
  await server.guest.ok.post("/auth/code", body, key);
  await server.guest.ok.post("/auth/code", body, key);
  expect(server.relay.sent).toHaveLength(1);
});

test("a wrong guess counts, and keeps no key", async () => {
  const { owner } = await server.openStore();
  const tablet = server.clientFor((await owner.ok.post("/tablet/lock", { pin })).token);
  const key = newKey();
  const guess = async () => (await tablet.post("/tablet/unlock", { pin: "1111" }, key)).body;
  expect((await guess()).message).toContain("4");
  expect((await guess()).message).toContain("3");
  await tablet.ok.post("/tablet/unlock", { pin }, key);
});

test("a read sent as POST keeps no key, and is never answered from one", async () => {
  const { owner, earn } = await server.openStore();
  const phone = newPhone();
  const key = newKey();
  const before = await owner.ok.post("/counter/look-up", { phone }, key);
  await earn(phone);
  expect(await owner.ok.post("/counter/look-up", { phone }, key)).not.toEqual(before);
});
