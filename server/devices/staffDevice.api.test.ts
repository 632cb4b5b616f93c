import { minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { refused, withKey } from "../testing/client";
import { pairDevice } from "../testing/devices";
import { newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();
const pin = "2580";

async function shop() {
  const store = await server.openStore();
  const device = await pairDevice(server, store, "staff", "계산대");
  const team = `/stores/${store.id}/staff`;
  return {
    ...{ ...store, device, team },
    add: (name) => store.owner.ok.post(team, { name }),
    serve: (employeeId) => device.ok.put("/tablet/serving", { employeeId }),
    stamp: (amount, headers) => device.ok.post("/earn", { phone: newPhone(), amount }, headers),
    async credits() {
      const { staff } = await store.owner.ok.get(`/stores/${store.id}/report`);
      return Object.fromEntries(staff.map(({ employee, earned }) => [employee.name, earned]));
    },
  };
}

async function lock(device) {
  return server.clientFor((await device.ok.post("/tablet/lock", { pin })).token);
}

test("the report credits whoever was serving, and otherwise the device", async () => {
  const { add, serve, stamp, credits, owner, team, device } = await shop();
  const [minji, junho] = [await add("민지"), await add("준호")];
  await stamp(1);
  await serve(minji.id);
  await stamp(2);
  await serve(junho.id);
  await stamp(3);

  await owner.ok.delete(`${team}/${junho.id}`);
  expect(await device.ok.get("/tablet/serving")).toMatchObject({ employeeId: null });
  await stamp(4);
  await owner.ok.delete(`/devices/${device.id}`);
  expect(await credits()).toEqual({ 계산대: 5, 민지: 2, 준호: 3 });
});

test("a retry after a change of shift adds nothing", async () => {
  const { add, serve, device } = await shop();
  const body = { phone: newPhone(), amount: 1 };
  const first = await device.ok.post("/earn", body, withKey("lost"));
  await serve((await add("민지")).id);
  expect(await device.ok.post("/earn", body, withKey("lost"))).toEqual(first);
});

test("serving gives a device nothing of the employee's own, nor an owner's power", async () => {
  const { id, owner, serve, device } = await shop();
  const elsewhere = await server.openStore();
  const { cardId } = await elsewhere.earn(owner.phone, 10);
  await serve(owner.id);

  expect(await device.get(`/cards/${cardId}`)).toMatchObject({ status: 404 });
  expect(await device.post(`/cards/${cardId}/redeem`)).toMatchObject({ status: 404 });
  for (const path of ["/cards", "/me", `/stores/${id}/report`, `/stores/${id}/devices`])
    expect(await device.get(path), path).toMatchObject({ status: 403 });
  expect(await device.put("/tablet/serving", { employeeId: elsewhere.owner.id })).toMatchObject({
    status: 404,
  });
});

test("a staff device redeems and runs the line", async () => {
  const { id, owner, device, stamp } = await shop();
  const { cardId } = await stamp(10);
  expect(await device.ok.post(`/cards/${cardId}/redeem`)).toMatchObject({
    voucher: { state: "used" },
  });
  await owner.ok.patch(`/stores/${id}`, { services: { waitlist: true } });
  const party = { storeId: id, partySize: 2 };
  const [first, second] = [
    await device.ok.post("/waitlist", { ...party, phone: newPhone() }),
    await device.ok.post("/waitlist", { ...party, phone: newPhone() }),
  ];
  await device.ok.get(`/waitlist/${first.id}/cart`);
  for (const action of ["postpone", "call", "seat"])
    await device.ok.post(`/waitlist/${first.id}/${action}`);
  await device.ok.post(`/waitlist/${second.id}/cancel`);
});

test("an employee added by name is told apart, and cannot be an owner", async () => {
  const { add, owner, team } = await shop();
  const { id } = await add("민지");
  expect(await owner.post(team, { name: " 민지 " })).toMatchObject(refused(409, "name_taken"));
  const noNumber = refused(409, "owner_needs_number");
  expect(await owner.patch(`${team}/${id}`, { isOwner: true })).toMatchObject(noNumber);
  expect(await owner.post(`${team}/${id}/hand-over`)).toMatchObject(noNumber);
  expect((await owner.ok.get(team)).items).toContainEqual(
    expect.objectContaining({ name: "민지", maskedPhone: null }),
  );
});

test("a number in a device's or an employee's name goes with its account", async () => {
  const store = await shop();
  const person = await server.signIn("010-0000-1357");
  await store.add("민지 010-0000-1357");
  await pairDevice(server, store, "door", "01000001357의 폰");
  await person.ok.delete("/me");
  const names = await server.query(
    sql`select name from users union select name from pairing_codes`,
  );
  expect(names).toContainEqual({ name: "민지 010-****-****" });
  expect(JSON.stringify(names)).not.toContain("1357");
});

test("an employee can leave, but not the last owner", async () => {
  const store = await shop();
  const employee = await server.hire(store);
  await store.serve(employee.id);
  expect(await employee.ok.delete("/me/store")).toMatchObject({ role: "customer", storeId: null });
  expect(await employee.get("/counter")).toMatchObject({ status: 403 });
  expect(await store.device.ok.get("/tablet/serving")).toMatchObject({ employeeId: null });
  expect(await store.owner.delete("/me/store")).toMatchObject(refused(409, "store_needs_owner"));
});

test("the owner sees that an invitation has been used", async () => {
  const { id, owner } = await shop();
  const { code } = await owner.ok.post(`/stores/${id}/invitations`);
  expect(await owner.ok.get(`/stores/${id}/invitation`)).toEqual({ isOpen: true });
  await (await server.signIn()).ok.post("/me/store", { code });
  expect(await owner.ok.get(`/stores/${id}/invitation`)).toEqual({ isOpen: false });
});

test("a locked device stays the same device, and credits who was serving", async () => {
  const { id, owner, device, add, serve, credits } = await shop();
  await serve((await add("민지")).id);
  const locked = await lock(device);
  expect((await owner.ok.get(`/stores/${id}/devices`)).items).toMatchObject([
    { id: device.id, isLocked: true },
  ]);
  expect(await locked.post("/auth/sign-out")).toMatchObject(refused(409, "unlock_first"));
  await locked.ok.put("/tablet/approval", { pin, amount: 2 });
  await locked.ok.post("/earn", { phone: newPhone(), amount: 2 });
  expect(await credits()).toEqual({ 민지: 2 });

  const { token, user } = await locked.ok.post("/tablet/unlock", { pin });
  expect(user).toBeNull();
  expect(await server.clientFor(token).get("/me")).toMatchObject({ status: 403 });
});

test("guessing never unpairs a device: it stays locked until the owner sets a new PIN", async () => {
  const { owner, device } = await shop();
  const reset = () => owner.put(`/devices/${device.id}/pin`, { pin: "1357" });
  expect(await reset()).toMatchObject(refused(409, "device_not_locked"));
  const locked = await lock(device);
  const unlock = (given) => locked.post("/tablet/unlock", { pin: given });
  for (let guess = 0; guess < 30; guess += 1) {
    if (guess % 5 === 0) server.advance(10 * minuteMs);
    await unlock("0000");
  }
  expect(await unlock(pin)).toMatchObject(refused(423, "pin_blocked"));

  await reset();
  expect(await unlock(pin)).toMatchObject(refused(403, "wrong_pin"));
  expect(await unlock("1357")).toMatchObject({ status: 200 });
});

test("with `onFirstUse`, a lock or an unlock whose reply is lost changes nothing", async () => {
  const { device } = await shop();
  const swap = async (client, action) =>
    server.clientFor((await client.ok.post(`/tablet/${action}`, { pin, onFirstUse: true })).token);

  const lostLock = await swap(device, "lock");
  await device.ok.get("/counter");
  const locked = await swap(device, "lock");
  expect(await locked.get("/counter")).toMatchObject({ status: 403 });
  for (const ended of [device, lostLock])
    expect(await ended.get("/tablet")).toMatchObject({ status: 401 });

  await swap(locked, "unlock");
  await locked.ok.get("/tablet");
  await (await swap(locked, "unlock")).ok.get("/counter");
  expect(await locked.get("/tablet")).toMatchObject({ status: 401 });
});
