import { maskPhone } from "@store-stamp/contract/phone";
import { hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test } from "vitest";

import { refused, tally, times, withKey } from "../testing/client";
import { newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

const invite = async (store, owner = store.owner) =>
  (await owner.ok.post(`/stores/${store.id}/invitations`)).code;
const join = (client, code, headers) => client.post("/me/store", { code }, headers);
const memberPath = (store, member) => `/stores/${store.id}/staff/${member.id}`;
const tryEarning = (client) => client.post("/earn", { phone: newPhone(), amount: 1 });
const invalid = refused(409, "invitation_invalid");

describe("invitations", () => {
  test("an employee joins with the code, and the owner sees a masked number", async () => {
    const store = await server.openStore();
    const employee = await server.signIn();
    const code = await invite(store);
    const body = { code: `${code.slice(0, 4)} ${code.slice(4)}`, name: "오전 근무" };
    for (let attempt = 0; attempt < 2; attempt += 1) {
      const joined = await employee.ok.post("/me/store", body, withKey("join"));
      expect(joined).toMatchObject({ role: "staff", storeId: store.id, isOwner: false });
    }
    expect((await tryEarning(employee)).status).toBe(200);
    const { items } = await store.owner.ok.get(`/stores/${store.id}/staff`);
    expect(items).toHaveLength(2);
    expect(items).toContainEqual({
      id: employee.id,
      name: "오전 근무",
      maskedPhone: maskPhone(employee.phone),
      isOwner: false,
    });
  });

  test("a code works once, for ten minutes, until its maker makes another or steps down", async () => {
    const store = await server.openStore();
    const hopefuls = await times(3, () => server.signIn());
    const code = await invite(store);
    server.advance(10 * minuteMs - 1);
    const replies = await times(3, (index) => join(hopefuls[index], code));
    expect(tally(replies)).toEqual({ 200: 1, 409: 2 });

    const late = await server.signIn();
    const [replaced, lapsed] = [await invite(store), await invite(store)];
    expect(await join(late, replaced)).toMatchObject(invalid);
    server.advance(10 * minuteMs);
    expect(await join(late, lapsed)).toMatchObject(invalid);

    const orphaned = await invite(store);
    await store.owner.ok.post(
      `${memberPath(store, replies.find(({ status }) => status === 200).body)}/hand-over`,
    );
    expect(await join(late, orphaned)).toMatchObject(invalid);
  });

  test("someone with a role elsewhere is refused, and the code stays good", async () => {
    const [store, other] = [await server.openStore(), await server.openStore()];
    const code = await invite(store);
    expect(await join(other.owner, code)).toMatchObject(refused(409, "has_role_elsewhere"));
    expect((await join(await server.signIn(), code)).status).toBe(200);
  });

  test("five wrong codes stop even the right one for an hour", async () => {
    const store = await server.openStore();
    const guesser = await server.signIn();
    const code = await invite(store);
    const wrong = `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
    expect(tally(await times(7, () => join(guesser, wrong)))).toEqual({ 409: 5, 429: 2 });
    expect(await join(guesser, code)).toMatchObject(refused(429, "too_many_invitation_tries"));
    server.advance(hourMs);
    expect((await join(guesser, await invite(store))).status).toBe(200);
  });
});

describe("changing the team", () => {
  test("a removed employee is refused at once, keeps their cards, and their tablet ends for good", async () => {
    const [store, nextJob] = [await server.openStore(), await server.openStore()];
    const employee = await server.hire(store);
    await store.earn(employee.phone, 2);
    const { token } = await (
      await server.signIn(employee.phone)
    ).ok.post("/tablet/lock", { pin: "2580" });

    await store.owner.ok.delete(memberPath(store, employee));
    expect((await tryEarning(employee)).status).toBe(403);
    expect((await employee.ok.get("/cards")).items).toMatchObject([{ balance: 2 }]);
    expect((await join(employee, await invite(nextJob))).status).toBe(200);
    expect((await tryEarning(server.clientFor(token))).status).toBe(401);
  });

  test("the only owner can neither leave nor step down before handing over", async () => {
    const store = await server.openStore();
    const { owner } = store;
    const heir = await server.hire(store);
    const needsOwner = refused(409, "store_needs_owner");
    expect(await owner.delete(memberPath(store, owner))).toMatchObject(needsOwner);
    expect(await owner.patch(memberPath(store, owner), { isOwner: false })).toMatchObject(
      needsOwner,
    );
    expect(await owner.post(`${memberPath(store, owner)}/hand-over`)).toMatchObject(needsOwner);

    await owner.ok.post(`${memberPath(store, heir)}/hand-over`);
    expect(await owner.ok.get("/me")).toMatchObject({ role: "staff", isOwner: false });
    expect(await heir.ok.get("/me")).toMatchObject({ isOwner: true });
  });

  test("of two owners who remove each other at once, one stays", async () => {
    const store = await server.openStore();
    const owners = [store.owner, await server.hire(store)];
    await store.owner.ok.patch(memberPath(store, owners[1]), { isOwner: true });
    const replies = await times(2, (index) =>
      owners[index].delete(memberPath(store, owners[1 - index])),
    );
    expect(tally(replies)).toEqual({ 204: 1, 403: 1 });
  });

  test("an employee changes nobody, and an owner nobody of another store", async () => {
    const [store, other] = [await server.openStore(), await server.openStore()];
    const employee = await server.hire(store);
    expect((await employee.post(`/stores/${store.id}/invitations`)).status).toBe(403);
    expect((await employee.patch(memberPath(store, employee), { isOwner: true })).status).toBe(403);
    expect((await other.owner.get(`/stores/${store.id}/staff`)).status).toBe(404);
    expect((await other.owner.delete(memberPath(other, employee))).status).toBe(404);
  });
});
