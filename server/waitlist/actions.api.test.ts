import { minuteMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test } from "vitest";

import { refused } from "../testing/client";
import { holderOf, openLine } from "../testing/lines";
import { useServer } from "../testing/useServer";

const server = useServer();

async function pickTwo(line, wait) {
  const dish = { category: "고기", name: "생삼겹살", price: 17_000 };
  const { id: menuItemId } = await line.owner.ok.post(`/stores/${line.id}/menu`, dish);
  const items = [{ menuItemId, qty: 2 }];
  await holderOf(server, wait.link).ok.put(`/waitlist/${wait.id}/cart`, { version: 0, items });
}

const totalOf = async (line, wait) => (await line.owner.ok.get(`/waitlist/${wait.id}/cart`)).total;

describe("the host", () => {
  test("may call out of order and seat without calling; only waiting parties count as ahead", async () => {
    const line = await openLine(server);
    const [first, second, third] = await line.addMany(3);
    expect(await line.act("call", second)).toMatchObject({ state: "called", partiesAhead: 0 });
    expect((await line.status(third)).partiesAhead).toBe(1);
    expect((await line.act("seat", first)).state).toBe("seated");
    expect(await line.status(third)).toMatchObject({
      partiesAhead: 0,
      estimatedMinutes: 0,
      partiesCalled: 1,
    });
  });

  test("may mark a no-show at 10:00 after the first call, not at 9:59", async () => {
    const line = await openLine(server);
    const wait = await line.add();
    expect(await line.attempt("noshow", wait)).toMatchObject(refused(409, "not_called"));
    await line.act("call", wait);
    server.advance(10 * minuteMs - 1_000);
    await line.act("call", wait);
    expect(await line.attempt("noshow", wait)).toMatchObject(refused(409, "too_early_for_no_show"));
    server.advance(1_000);
    expect((await line.act("noshow", wait)).state).toBe("noshow");
  });

  test("can do nothing but restore to a wait that has ended", async () => {
    const line = await openLine(server);
    const wait = await line.add();
    expect(await line.attempt("restore", wait)).toMatchObject(refused(409, "still_in_line"));
    await line.act("seat", wait);
    for (const action of ["call", "seat", "noshow", "cancel", "postpone", "on-my-way"])
      expect(await line.attempt(action, wait), action).toMatchObject(refused(409, "wait_ended"));
  });

  test.each(["cancel", "seat", "noshow"])(
    "restores after %s, with number and picks",
    async (ending) => {
      const line = await openLine(server);
      const [wait, behind] = await line.addMany(2);
      await pickTwo(line, wait);
      await line.act("call", wait);
      server.advance(10 * minuteMs);
      await line.act(ending, wait);
      expect(await line.act("restore", wait)).toMatchObject({
        state: "waiting",
        queueNo: 1,
        calledAt: null,
      });
      expect((await line.status(behind)).partiesAhead).toBe(1);
      expect(await totalOf(line, wait)).toBe(34_000);
    },
  );

  test("cannot restore a party that has joined anew, or yesterday's", async () => {
    const line = await openLine(server);
    const [rejoined, yesterdays] = await line.addMany(2);
    for (const wait of [rejoined, yesterdays]) await line.act("cancel", wait);
    await line.add(rejoined.phone);
    expect(await line.attempt("restore", rejoined)).toMatchObject(refused(409, "already_waiting"));
    server.setTime("2027-01-09 00:00");
    expect(await line.attempt("restore", yesterdays)).toMatchObject(
      refused(409, "too_late_to_restore"),
    );
  });

  test("names a table at seating or afterwards, and a restore takes it away", async () => {
    const line = await openLine(server);
    const wait = await line.add();
    const post = (action, body) => line.owner.post(`/waitlist/${wait.id}/${action}`, body);
    expect(await post("table", { table: "7" })).toMatchObject(refused(409, "not_seated"));
    expect((await post("seat", { table: "01000005678" })).status).toBe(400);
    expect((await post("seat", { table: " 창가 2 " })).body.table).toBe("창가 2");
    expect(await post("table", { table: "7", seen: { table: null } })).toMatchObject(
      refused(409, "party_changed"),
    );
    await post("table", { table: "7" });
    expect((await line.board()).ended).toMatchObject([{ table: "7" }]);
    expect((await line.act("restore", wait)).table).toBeNull();
  });

  test("changes a party's size within 1 to 20", async () => {
    const line = await openLine(server);
    const wait = await line.add();
    const resize = (partySize) => line.owner.patch(`/waitlist/${wait.id}`, { partySize });
    expect((await resize(20)).body.partySize).toBe(20);
    expect((await resize(21)).status).toBe(400);
  });
});

describe("a party", () => {
  test("postpones twice at most, to the next number at the back, and keeps its picks", async () => {
    const line = await openLine(server);
    const [wait] = await line.addMany(3);
    await pickTwo(line, wait);
    await line.act("call", wait);
    const postpone = () => holderOf(server, wait.link).post(`/waitlist/${wait.id}/postpone`);
    expect((await postpone()).body).toMatchObject({
      state: "waiting",
      queueNo: 4,
      partiesAhead: 2,
    });
    expect((await line.add()).queueNo).toBe(5);
    expect((await postpone()).body).toMatchObject({ queueNo: 6, postponesLeft: 0 });
    expect(await postpone()).toMatchObject(refused(409, "no_postpones_left"));
    expect(await totalOf(line, wait)).toBe(34_000);
  });

  test("says it is on its way once called, and is asked again by another call", async () => {
    const line = await openLine(server);
    const wait = await line.add();
    const answer = () => holderOf(server, wait.link).post(`/waitlist/${wait.id}/on-my-way`);
    expect(await answer()).toMatchObject(refused(409, "not_called"));
    await line.act("call", wait);
    await answer();
    expect((await line.board()).active).toMatchObject([{ onMyWay: true }]);
    expect(await line.act("call", wait)).toMatchObject({ onMyWay: false, calls: 2 });
  });
});

describe("the board", () => {
  test("shows masked numbers, picks and the day's figures", async () => {
    const line = await openLine(server);
    const [first, second, third] = await line.addMany(3);
    const picker = await line.add("010-0000-5678", 4);
    await pickTwo(line, picker);
    server.advance(10 * minuteMs);
    await line.act("seat", first);
    server.advance(10 * minuteMs);
    await line.act("seat", second);
    server.advance(minuteMs);
    await line.act("cancel", third);

    const board = await line.board();
    expect(board.active).toMatchObject([
      { queueNo: 4, partySize: 4, maskedPhone: "010-****-5678", pickCount: 2, picksChanged: false },
    ]);
    expect(board.ended.map(({ queueNo }) => queueNo)).toEqual([3, 2, 1]);
    expect(board.today).toEqual({ seated: 2, left: 1, averageWaitMinutes: 15 });
    expect(JSON.stringify(board)).not.toContain("+82");

    server.setTime("2027-01-09 00:00");
    expect(await line.board()).toMatchObject({
      ended: [],
      today: { seated: 0, left: 0, averageWaitMinutes: null },
    });
  });

  test("measures minutes between seatings only while somebody waits", async () => {
    const line = await openLine(server);
    const pace = () => line.owner.ok.get(`/stores/${line.id}/waitlist/pace`);
    expect(await pace()).toEqual({ measuredMinutes: null, seatings: 0, groups: [] });
    for (const [index, wait] of (await line.addMany(3)).entries()) {
      server.advance([1, 4, 8][index] * minuteMs);
      await line.act("seat", wait);
    }
    server.advance(120 * minuteMs);
    await line.act("seat", await line.add());
    expect(await pace()).toEqual({ measuredMinutes: 6, seatings: 2, groups: [] });
  });
});
