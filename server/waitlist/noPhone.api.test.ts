import { dayMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { refused } from "../testing/client";
import { pairDevice } from "../testing/devices";
import { holderOf, openLine } from "../testing/lines";
import { newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

async function doorOf(line) {
  const { token } = await (await server.hire(line)).ok.post("/tablet/lock", { pin: "2468" });
  return server.clientFor(token);
}

test("a guest with no number joins at the door, and the link is their ticket", async () => {
  const line = await openLine(server);
  const door = await doorOf(line);
  const join = () => door.ok.post("/waitlist", { storeId: line.id, partySize: 3, noPhone: true });
  const [wait] = [await join(), await join()];
  const guest = holderOf(server, wait.link);
  await guest.ok.put(`/waitlist/${wait.id}/cart`, { version: 0, items: [], note: "No peanuts" });
  expect(await guest.ok.post(`/waitlist/${wait.id}/postpone`)).toMatchObject({ queueNo: 3 });
  await line.act("cancel", wait);
  await line.act("restore", wait);
  await line.act("call", wait);
  expect(await guest.ok.get(`/waitlist/${wait.id}`)).toMatchObject({
    state: "called",
    noPhone: true,
  });
  expect((await line.board()).active[1]).toMatchObject({
    ...{ noPhone: true, maskedPhone: "", callDelivery: null, note: "No peanuts" },
  });
  expect(await server.query(sql`select from notices where store_id = ${line.id}`)).toEqual([]);
});

test("only the store's own people add one, and never with a number as well", async () => {
  const [line, other] = [await openLine(server), await openLine(server)];
  const body = { storeId: line.id, partySize: 2, noPhone: true };
  expect((await (await server.signIn()).post("/waitlist", body)).status).toBe(403);
  expect((await other.owner.post("/waitlist", body)).status).toBe(404);
  expect(await line.owner.post("/waitlist", { ...body, phone: newPhone() })).toMatchObject(
    refused(400, "bad_input"),
  );
  expect(await line.owner.ok.post("/waitlist", body)).toMatchObject({ viewer: "staff" });
  expect((await line.owner.ok.get("/waitlist")).items).toEqual([]);
});

test("their note goes 30 days after the wait, like anyone's", async () => {
  const line = await openLine(server);
  const wait = await line.add(null);
  const cart = `/waitlist/${wait.id}/cart`;
  await holderOf(server, wait.link).ok.put(cart, { version: 0, items: [], note: "No peanuts" });
  await line.act("seat", wait);
  server.advance(30 * dayMs);
  await server.work();
  expect((await line.owner.ok.get(cart)).note).toBe("");
});

test("a guest with no account is written to in the language that they chose at the door", async () => {
  const line = await openLine(server);
  const [door, phone] = [await doorOf(line), newPhone()];
  const english = { "accept-language": "en" };
  await door.ok.post("/waitlist", { storeId: line.id, partySize: 2, phone }, english);
  expect((await server.messagesTo(phone))[0].body).toContain("You're No. 1");
});

test("a staff device, which has no number either, is not taken for the guest", async () => {
  const line = await openLine(server);
  const tablet = await pairDevice(server, line, "staff");
  const joining = { storeId: line.id, partySize: 2, noPhone: true };
  expect(await tablet.ok.post("/waitlist", joining)).toMatchObject({ viewer: "staff" });
});
