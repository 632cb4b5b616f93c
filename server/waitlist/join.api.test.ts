import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { refused, withKey } from "../testing/client";
import { holderOf, openLine } from "../testing/lines";
import { everyDay, newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

describe("joining", () => {
  test("a customer joins behind two parties, and moves up when one is seated", async () => {
    const line = await openLine(server, { avgSeatMinutes: 6 });
    const [first] = await line.addMany(2);
    const customer = await server.signIn();
    expect(await server.guest.ok.get(`/stores/${line.id}/line`)).toMatchObject({
      state: "open",
      partiesWaiting: 2,
      estimatedMinutes: 12,
    });

    const wait = await customer.ok.post("/waitlist", { storeId: line.id, partySize: 4 });
    expect(wait).toMatchObject({
      state: "waiting",
      queueNo: 3,
      partiesAhead: 2,
      estimatedMinutes: 12,
    });
    await line.act("seat", first);
    const moved = { id: wait.id, partiesAhead: 1, estimatedMinutes: 6, viewer: "party" };
    expect(await customer.ok.get(`/waitlist/${wait.id}`)).toMatchObject(moved);
    expect((await customer.ok.get("/waitlist")).items).toMatchObject([moved]);
  });

  test("a customer may give only their own number, however it is spelled", async () => {
    const line = await openLine(server);
    const customer = await server.signIn("010-0000-5678");
    const join = (phone) => customer.post("/waitlist", { storeId: line.id, partySize: 2, phone });
    expect(await join(newPhone())).toMatchObject(refused(403, "not_own_number"));
    expect((await join("+82 10-0000-5678")).status).toBe(200);
  });

  test("staff and the door tablet add any number, at their own store only", async () => {
    const [line, other] = [await openLine(server), await openLine(server)];
    const { token } = await (await server.hire(line)).ok.post("/tablet/lock", { pin: "2468" });
    const tablet = server.clientFor(token);
    const join = (who, storeId, phone?) => who.post("/waitlist", { storeId, partySize: 2, phone });

    const { body: wait } = await join(tablet, line.id, newPhone());
    expect((await holderOf(server, wait.link).ok.get(`/waitlist/${wait.id}`)).queueNo).toBe(1);
    expect(await join(tablet, line.id)).toMatchObject(refused(400, "phone_needed"));
    expect((await join(tablet, other.id, newPhone())).status).toBe(404);
    expect((await join(line.owner, other.id, newPhone())).status).toBe(404);
    expect((await join(line.owner, other.id)).body.viewer).toBe("party");
  });

  test("signing in later attaches the wait", async () => {
    const wait = await (await openLine(server)).add();
    const customer = await server.signIn(wait.phone);
    expect((await customer.ok.get("/waitlist")).items).toMatchObject([{ id: wait.id }]);
  });

  test("joining again while waiting or called is refused, and reveals nothing", async () => {
    const line = await openLine(server);
    const wait = await line.add();
    const refusal = {
      code: "already_waiting",
      message: expect.stringContaining("already waiting"),
    };
    expect(await line.tryToAdd(wait.phone)).toMatchObject({ status: 409 });
    await line.act("call", wait);
    expect((await line.tryToAdd(wait.phone)).body).toEqual(refusal);
    await line.act("seat", wait);
    expect((await line.add(wait.phone)).queueNo).toBe(2);
  });

  test("a retried join gives the first wait and link, and the link is not stored", async () => {
    const line = await openLine(server);
    const body = { storeId: line.id, partySize: 2, phone: newPhone(), privacyVersion: 1 };
    const first = await line.owner.ok.post("/waitlist", body, withKey("join"));
    server.advance(5_000);
    expect(await line.owner.ok.post("/waitlist", body, withKey("join"))).toEqual(first);
    expect(await server.messagesTo(body.phone)).toHaveLength(1);
    const stored = await server.query(sql`select reply from idempotency_keys`);
    expect(JSON.stringify(stored)).not.toContain("/w#");
    expect(
      await server.query(sql`select privacy_version from waits where id = ${first.id}`),
    ).toEqual([{ privacy_version: 1 }]);
  });

  test.each([0, 21, 1.5, "2", null])(
    "a party of %s is refused with the range",
    async (partySize) => {
      const line = await openLine(server);
      const { status, body } = await line.tryToAdd(newPhone(), partySize);
      expect([status, body.message]).toEqual([400, expect.stringContaining("from 1 to 20")]);
      expect((await line.board()).active).toEqual([]);
    },
  );
});

describe("a line that cannot be joined says why", () => {
  const lunchBreak = {
    fri: { open: "09:00", close: "21:00", break: { start: "12:00", end: "13:00" } },
  };

  async function expectShut(line, state, code) {
    expect(await line.tryToAdd()).toMatchObject(refused(409, code));
    expect((await server.guest.ok.get(`/stores/${line.id}/line`)).state).toBe(state);
  }

  test.each([
    ["off", "waitlist_off", { services: { waitlist: false } }],
    ["closed", "store_closed", { hours: {} }],
    ["closed", "store_closed", { datesOff: ["2027-01-08"] }],
    ["break", "store_on_break", { hours: lunchBreak }],
  ])("%s", async (state, code, fields) => {
    await expectShut(await openLine(server, fields), state, code);
  });

  test("paused, until staff resume or the store closes", async () => {
    const line = await openLine(server, { hours: everyDay("11:00", "22:00") });
    await line.pause(true);
    await expectShut(line, "paused", "waitlist_paused");
    await line.pause(false);
    await line.add();

    await line.pause(true);
    await line.change({ hours: everyDay("11:00", "23:00") });
    server.setTime("2027-01-08 22:30");
    await expectShut(line, "paused", "waitlist_paused");
    server.setTime("2027-01-09 11:00");
    await line.add();
  });

  test("full at 500 parties, for a restore too", async () => {
    const line = await openLine(server);
    const gone = await line.add();
    await line.act("cancel", gone);
    await server.query(sql`
      with made as (insert into users (phone, created_at)
                    select '+821000007' || n, ${server.clock.now()} from generate_series(100, 598) n returning *)
      insert into waits (store_id, user_id, business_day, queue_no, party_size, state, told_nearly, closes_at, created_at)
      select ${line.id}, id, '2027-01-08', 1 + row_number() over (), 2, 'waiting', true, '2028-01-01', created_at from made`);
    expect((await line.add()).partiesAhead).toBe(499);
    await expectShut(line, "full", "waitlist_full");
    expect(await line.attempt("restore", gone)).toMatchObject(refused(409, "waitlist_full"));
    expect((await line.board()).active).toHaveLength(500);
  });

  test("one number waits at five stores at most", async () => {
    const phone = newPhone();
    for (let stores = 0; stores < 5; stores += 1) await (await openLine(server)).add(phone);
    const sixth = await openLine(server);
    expect(await sixth.tryToAdd(phone)).toMatchObject(refused(409, "too_many_waits"));
  });
});
