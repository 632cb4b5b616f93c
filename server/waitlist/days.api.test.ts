import { dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { refused } from "../testing/client";
import { holderOf, openLine } from "../testing/lines";
import { everyDay } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();
const evenings = { hours: everyDay("17:00", "02:00") };

async function stateAt(time, line, wait) {
  server.setTime(time);
  await server.work();
  return (await line.status(wait)).state;
}

describe("numbers", () => {
  test("run on across midnight, stop at closing and restart at the next opening", async () => {
    const line = await openLine(server, evenings);
    server.setTime("2027-01-08 23:58");
    const earlier = await line.add();
    await server.query(sql`update waits set queue_no = 86 where id = ${earlier.id}`);
    expect((await line.add()).queueNo).toBe(87);
    server.setTime("2027-01-09 00:03");
    expect(await line.add()).toMatchObject({ queueNo: 88, partiesAhead: 2 });
    server.setTime("2027-01-09 02:00");
    expect(await line.tryToAdd()).toMatchObject(refused(409, "store_closed"));
    server.setTime("2027-01-09 17:00");
    await server.work();
    expect(await line.add()).toMatchObject({ queueNo: 1, partiesAhead: 0 });
    expect((await line.board()).today.left).toBe(0);
  });

  test("an earlier business day's party is always ahead", async () => {
    const line = await openLine(server);
    server.setTime("2027-01-08 23:58");
    const [first, second] = await line.addMany(2);
    server.setTime("2027-01-09 00:03");
    expect(await line.add()).toMatchObject({ queueNo: 3, partiesAhead: 2 });
    expect((await line.status(second)).partiesAhead).toBe(1);
    expect(await line.act("postpone", first)).toMatchObject({ queueNo: 4, partiesAhead: 2 });
  });

  test("a new day starts at 1 and skips only the numbers still in line", async () => {
    const line = await openLine(server);
    server.setTime("2027-01-08 23:58");
    const [first] = await line.addMany(2);
    await line.act("seat", first);
    server.setTime("2027-01-09 00:03");
    expect((await line.addMany(2)).map(({ queueNo }) => queueNo)).toEqual([1, 3]);
  });

  test("a party removed at 23:59 stays on the board and can be restored for an hour", async () => {
    const line = await openLine(server);
    server.setTime("2027-01-08 23:59");
    const removed = await line.addMany(3);
    for (const wait of removed) await line.act("cancel", wait);
    server.setTime("2027-01-09 00:58");
    const newcomer = await line.add();
    expect(await line.board()).toMatchObject({ ended: { length: 3 }, today: { left: 0 } });
    expect(await line.act("restore", removed[1])).toMatchObject({ queueNo: 2, partiesAhead: 0 });
    // Its own number is the newcomer's by now.
    expect(await line.act("restore", removed[0])).toMatchObject({ queueNo: 4, partiesAhead: 1 });
    expect(await line.status(newcomer)).toMatchObject({ queueNo: 1, partiesAhead: 2 });
    server.setTime("2027-01-09 00:59");
    expect(await line.attempt("restore", removed[2])).toMatchObject(
      refused(409, "too_late_to_restore"),
    );
  });

  test("new hours that turn the business day back let nobody jump the line", async () => {
    const line = await openLine(server);
    server.setTime("2027-01-09 00:30");
    await line.add();
    await line.change(evenings);
    expect(await line.add()).toMatchObject({ queueNo: 2, partiesAhead: 1 });
  });
});

describe("closing", () => {
  test("parties left an hour after it are cancelled with a notice, and stay on view", async () => {
    const line = await openLine(server, evenings);
    server.setTime("2027-01-09 01:50");
    const [called, waiting, removed] = await line.addMany(3);
    await line.act("call", called);
    expect(waiting.cutOffAt).toBeNull();
    await line.act("cancel", removed);
    expect(await stateAt("2027-01-09 02:59", line, waiting)).toBe("waiting");
    expect((await line.status(waiting)).cutOffAt).toBe("2027-01-08T18:00:00.000Z");
    expect((await line.board()).ended).toHaveLength(1);
    await line.act("restore", removed);

    expect(await stateAt("2027-01-09 03:00", line, waiting)).toBe("cancelled");
    server.setTime("2027-01-09 03:01");
    expect(await line.board()).toMatchObject({
      active: [],
      ended: { length: 3 },
      today: { left: 3 },
    });
    expect((await server.messagesTo(called.phone)).at(-1).body).toContain("영업이 끝나");
    await line.act("restore", removed);
    expect(await stateAt("2027-01-09 04:00", line, removed)).toBe("waiting");
    expect(await stateAt("2027-01-09 04:01", line, removed)).toBe("cancelled");

    server.setTime("2027-01-09 05:01");
    expect(await line.board()).toMatchObject({ ended: [], today: { left: 0 } });
    expect(await line.attempt("restore", waiting)).toMatchObject(
      refused(409, "too_late_to_restore"),
    );
  });

  test("a store that never closes keeps its line over the day boundary, for a day", async () => {
    const line = await openLine(server);
    server.setTime("2027-01-08 23:58");
    const wait = await line.add();
    expect(await stateAt("2027-01-09 01:30", line, wait)).toBe("waiting");
    await line.act("cancel", wait);
    expect((await line.act("restore", wait)).state).toBe("waiting");
    expect(await stateAt("2027-01-10 01:30", line, wait)).toBe("cancelled");
  });

  test.each([
    ["later", { hours: everyDay("11:00", "23:30") }, "2027-01-09 00:29", "2027-01-09 00:30"],
    ["earlier", { hours: everyDay("11:00", "15:00") }, "2027-01-08 15:59", "2027-01-08 16:00"],
    ["at once", { datesOff: ["2027-01-08"] }, "2027-01-08 12:59", "2027-01-08 13:00"],
  ])("hours changed to close %s move the cut-off", async (_, change, before, cutOff) => {
    const line = await openLine(server, { hours: everyDay("11:00", "22:00") });
    const wait = await line.add();
    await line.change(change);
    expect(await stateAt(before, line, wait)).toBe("waiting");
    expect(await stateAt(cutOff, line, wait)).toBe("cancelled");
  });
});

describe("forgetting", () => {
  test("an ended wait loses its number after 30 days, and a number with nothing else goes", async () => {
    const line = await openLine(server);
    const [stranger, cardHolder, member, returning] = await line.addMany(4);
    const ended = [stranger, cardHolder, member, returning];
    const cart = { version: 0, items: [], note: "땅콩 알레르기" };
    await holderOf(server, stranger.link).ok.put(`/waitlist/${stranger.id}/cart`, cart);
    await line.earn(cardHolder.phone);
    await server.signIn(member.phone);
    for (const wait of ended) await line.act("seat", wait);

    const attached = () =>
      server.query(sql`select id from waits where store_id = ${line.id} and user_id is not null`);
    server.advance(30 * dayMs - minuteMs);
    const back = await line.add(returning.phone);
    await server.work();
    expect(await attached()).toHaveLength(5);

    server.advance(minuteMs);
    await server.work();
    expect(await attached()).toEqual([{ id: back.id }]);
    const known = (await server.query(sql`select phone from users`)).map(({ phone }) => phone);
    expect(ended.map(({ phone }) => known.includes(phone))).toEqual([false, true, true, true]);
    expect(known).not.toContain(null);
    expect((await line.owner.ok.get(`/waitlist/${stranger.id}/cart`)).note).toBe("");

    server.advance(60 * dayMs);
    await server.work();
    const kept = await server.query(sql`select id from waits where store_id = ${line.id}`);
    expect(kept).toEqual([{ id: back.id }]);
  });

  test("deleting an account cancels its waits, ends their links and moves the line up", async () => {
    const line = await openLine(server);
    const [wait, , , fourth] = await line.addMany(4);
    await server.work();
    await (await server.signIn(wait.phone)).ok.delete("/me");

    expect((await line.board()).ended).toMatchObject([
      { state: "cancelled", maskedPhone: "010-****-****" },
    ]);
    expect((await holderOf(server, wait.link).get(`/waitlist/${wait.id}`)).status).toBe(401);
    expect(await line.attempt("restore", wait)).toMatchObject(refused(409, "party_erased"));
    expect((await server.messagesTo(fourth.phone)).at(-1).template).toBe("wait_nearly");
    expect((await (await server.signIn(wait.phone)).ok.get("/waitlist")).items).toEqual([]);
  });
});
