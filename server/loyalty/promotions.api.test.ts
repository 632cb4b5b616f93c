import { minuteMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test } from "vitest";

import { cardHolder } from "../testing/cardHolder";
import { refused } from "../testing/client";
import { everyDay, pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

const friday = "2027-01-08";
const rainyDay = { title: "비 오는 날", multiplier: 2, from: friday, to: friday };
const january = { ...rainyDay, from: "2027-01-01", to: "2027-01-31" };

async function storeRunning(promotion, rule = stampRule, hours = everyDay("00:00", "00:00")) {
  const held = await cardHolder(server, [], rule, { hours });
  const promote = (fields) => held.owner.ok.post(`${held.at}/promotions`, fields);
  return { ...held, promote, id: (await promote(promotion)).id };
}

describe("a promoted earn", () => {
  test("12,390 at 5%, doubled, is 1,238; everything names it, and an undo takes all of it", async () => {
    const { id, owner, at, customer, earn, ledger } = await storeRunning(rainyDay, pointRule);
    const promotion = { id, title: "비 오는 날", multiplier: 2 };
    expect(await server.guest.ok.get(`${at}/rule`)).toMatchObject({ promotion, today: friday });
    const earned = await earn(12_390);
    expect(earned).toMatchObject({ delta: 1_238, balance: 1_238, promotion });
    expect(await ledger(earned.cardId)).toMatchObject([{ delta: 1_238, promotion }]);
    expect((await customer.ok.get("/cards")).items).toMatchObject([{ promotion }]);
    expect((await owner.ok.get("/counter")).recent).toMatchObject([{ promotion }]);
    expect((await server.messagesTo(customer.phone))[0].body).toContain("비 오는 날 (x2). +1,238P");
    expect((await owner.ok.post(`/ledger/${earned.entryId}/undo`)).balance).toBe(0);
  });

  test("of several, the best applies alone", async () => {
    const { promote, earn } = await storeRunning(rainyDay);
    await promote({ ...january, title: "개업", multiplier: 3 });
    await promote({ ...january, title: "주말", multiplier: 10, days: ["sat", "sun"] });
    expect(await earn(2)).toMatchObject({ delta: 6, promotion: { title: "개업" } });
  });

  test.each([
    ["17:00", "03:00"],
    ["00:00", "00:00"],
  ])("open %s–%s, Friday 22:00–02:00 runs past midnight", async (open, close) => {
    const late = { ...january, days: ["fri"], start: "22:00", end: "02:00" };
    const { earn } = await storeRunning(late, stampRule, everyDay(open, close));
    for (const [time, delta] of [
      ["2027-01-08 21:59", 1],
      ["2027-01-08 22:00", 2],
      ["2027-01-09 01:00", 2],
      ["2027-01-09 02:00", 1],
      ["2027-01-09 23:00", 1],
      ["2027-01-15 01:00", 1],
    ]) {
      server.setTime(time);
      expect((await earn(1)).delta, time).toBe(delta);
    }
  });

  test("its days are business days", async () => {
    const { owner, at, earn } = await storeRunning(rainyDay, stampRule, everyDay("17:00", "02:00"));
    server.setTime("2027-01-09 01:59");
    expect((await earn(1)).delta).toBe(2);
    expect((await owner.ok.get(`${at}/promotions`)).items).toMatchObject([{ running: true }]);
    server.setTime("2027-01-09 17:00");
    expect(await earn(1)).toMatchObject({ delta: 1, promotion: null });
    expect((await owner.ok.get(`${at}/promotions`)).items).toEqual([]);
  });

  test("what the preview promised holds for a while after the end, then is refused", async () => {
    const { id, owner, customer, earn } = await storeRunning(rainyDay);
    const promised = () =>
      owner.post("/earn", { phone: customer.phone, amount: 1, promotionId: id });
    await owner.ok.delete(`/promotions/${id}`);
    expect((await earn(1)).delta).toBe(1);
    server.advance(15 * minuteMs);
    expect((await promised()).body.delta).toBe(2);
    server.advance(minuteMs);
    expect(await promised()).toMatchObject(refused(409, "promotion_over"));
  });

  test("another store's promotion gives nothing", async () => {
    const { id } = await storeRunning(rainyDay);
    const { owner, customer } = await cardHolder(server, []);
    expect(
      await owner.post("/earn", { phone: customer.phone, amount: 1, promotionId: id }),
    ).toMatchObject(refused(409, "promotion_over"));
  });
});

describe("editing promotions", () => {
  test("a change applies from now on, and entries keep their multiplier", async () => {
    const { id, owner, earn, ledger } = await storeRunning(rainyDay);
    await earn(1);
    await owner.ok.patch(`/promotions/${id}`, { multiplier: 3 });
    expect((await owner.patch(`/promotions/${id}`, { start: "10:00" })).status).toBe(400);
    expect(await ledger((await earn(1)).cardId)).toMatchObject([
      { delta: 3, promotion: { multiplier: 3 } },
      { delta: 2, promotion: { multiplier: 2 } },
    ]);
  });

  test("the same promotion twice is one, and a store has 50 at most", async () => {
    const { id, owner, at, promote } = await storeRunning(rainyDay);
    expect((await promote(rainyDay)).id).toBe(id);
    for (let count = 1; count < 50; count += 1) await promote({ ...january, title: `${count}` });
    expect(await owner.post(`${at}/promotions`, january)).toMatchObject(
      refused(409, "too_many_promotions"),
    );
    await owner.ok.delete(`/promotions/${id}`);
    await promote(january);
  });

  test.each([
    [{ multiplier: 1 }, /from 2 to 10/],
    [{ multiplier: 11 }, /from 2 to 10/],
    [{ multiplier: 2.5 }, /whole number/],
    [{ title: " " }, /1 to 30 characters/],
    [{ title: "문의 010-0000-5678" }, /mobile number/],
    [{ to: "2027-01-07" }, /before the first/],
    [{ from: "2027-01-01", to: "2027-01-07" }, /already passed/],
    [{ to: "2027-02-30" }, /Write the date/],
    [{ days: [] }, /at least one weekday/],
    [{ days: ["friday"] }, /mon to sun/],
    [{ days: ["mon"] }, /None of those weekdays/],
    [{ start: "14:00" }, /both a start and an end/],
    [{ start: "25:00", end: "26:00" }, /Write the time/],
  ])("%j is refused with the reason", async (change, reason) => {
    const { owner, at } = await cardHolder(server, []);
    const { status, body } = await owner.post(`${at}/promotions`, { ...rainyDay, ...change });
    expect([status, body.message]).toEqual([400, expect.stringMatching(reason)]);
    expect((await owner.ok.get(`${at}/promotions`)).items).toEqual([]);
  });
});
