import { dayMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test } from "vitest";

import { cardHolder } from "../testing/cardHolder";
import { refused, withKey } from "../testing/client";
import { newPhone, pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

const customerWith = (...setUp) => cardHolder(server, ...setUp);

describe("redeeming", () => {
  test("9 stamps + 3, redeemed, leave 2 and one reward", async () => {
    const { store, customer, card, redeem } = await customerWith([9]);
    expect(await redeem()).toMatchObject(refused(409, "not_enough_stamps"));
    await store.earn(customer.phone, 3);
    expect(await card()).toMatchObject({ balance: 12, redeemable: true, rewardsEarned: 0 });
    const { body } = await redeem({}, withKey("tap"));
    expect(body).toMatchObject({
      balance: 2,
      rewardsEarned: 1,
      voucher: { state: "waiting", rewardText: "아메리카노 1잔" },
    });
    expect((await redeem({}, withKey("tap"))).body).toEqual(body);
    expect(await card()).toMatchObject({ balance: 2, redeemable: false, rewardsEarned: 1 });
  });

  test("with a minimum of 1,000, using 2,500 of 3,200 leaves 700, which cannot be used", async () => {
    const { redeem } = await customerWith([64_000], { ...pointRule, minRedeemPoints: 1_000 });
    expect(await redeem()).toMatchObject(refused(400, "points_required"));
    expect(await redeem({ points: 3_201 })).toMatchObject(refused(409, "balance_too_low"));
    expect((await redeem({ points: 2_500 })).body).toMatchObject({
      balance: 700,
      voucher: { amount: 2_500 },
    });
    for (const points of [2_500, 700])
      expect(await redeem({ points })).toMatchObject(refused(409, "below_minimum"));
  });

  test("staff see a voucher waiting and hand it over once; it then shows when", async () => {
    const { store, card, redeem } = await customerWith([10]);
    const { voucher } = (await redeem()).body;
    expect((await store.owner.ok.get("/counter")).waitingVouchers).toMatchObject([
      { id: voucher.id, code: voucher.code },
    ]);
    expect(
      (await (await server.openStore()).owner.post(`/vouchers/${voucher.id}/use`)).status,
    ).toBe(404);

    server.setTime("2027-01-08 14:02");
    await store.owner.ok.post(`/vouchers/${voucher.id}/use`);
    expect((await store.owner.post(`/vouchers/${voucher.id}/use`)).body.message).toBe(
      "This voucher was already used on 8 Jan at 14:02.",
    );
    expect((await card()).vouchers).toMatchObject([
      { state: "used", usedAt: "2027-01-08T05:02:00.000Z" },
    ]);
    expect((await store.owner.ok.get("/counter")).waitingVouchers).toEqual([]);
  });

  test("staff redeem for a number on the spot, with a notice; nobody else can", async () => {
    const [store, phone] = [await server.openStore(), newPhone()];
    const { cardId } = await store.earn(phone, 10);
    for (const stranger of [await server.signIn(), (await server.openStore()).owner]) {
      expect((await stranger.post(`/cards/${cardId}/redeem`)).status).toBe(404);
      expect((await stranger.get(`/cards/${cardId}/ledger`)).status).toBe(404);
    }
    expect(
      (await (await server.hire(store)).ok.post(`/cards/${cardId}/redeem`)).voucher.state,
    ).toBe("used");
    expect((await server.messagesTo(phone)).map(({ template }) => template).sort()).toEqual([
      "redeem",
      "reward_ready",
    ]);
  });
});

describe("smaller rewards", () => {
  const cookie = { stamps: 5, rewardText: "쿠키" };
  const withCookie = { ...stampRule, smallerRewards: [cookie] };

  test("at 7, the cookie leaves 2 and the coffee is refused; naming none means the coffee", async () => {
    const { customer, card, ledger, redeem } = await customerWith([7], withCookie);
    expect(await card()).toMatchObject({ threshold: 10, smallerRewards: [cookie] });
    for (const body of [{}, { stamps: 10 }])
      expect(await redeem(body)).toMatchObject(refused(409, "not_enough_stamps"));
    expect(await redeem({ stamps: 6 })).toMatchObject(refused(409, "no_such_reward"));
    expect((await redeem({ stamps: 5 })).body).toMatchObject({
      balance: 2,
      rewardsEarned: 1,
      voucher: { amount: 5, rewardText: "쿠키" },
    });
    expect((await ledger())[0].rewardText).toBe("쿠키");
    expect((await server.messagesTo(customer.phone)).map(({ body }) => body)).toEqual([
      expect.stringContaining("(7/10). Your reward is ready: 쿠키."),
      expect.stringContaining("Stamps used for 쿠키: 5 (2/10)"),
    ]);
  });

  test("they follow the rule at once, and taking one keeps the goal that the card began under", async () => {
    const { card, redeem, changeRule } = await customerWith([9]);
    await changeRule({ stampsForReward: 12, smallerRewards: [cookie] });
    await redeem({ stamps: 5 });
    await changeRule({ stampsForReward: 12 });
    expect(await card()).toMatchObject({ balance: 4, threshold: 10, smallerRewards: [] });
  });

  test.each([
    [[{ ...cookie, stamps: 10 }], /fewer stamps than the goal/],
    [[{ ...cookie, stamps: 0 }], /whole number from 1/],
    [[{ ...cookie, rewardText: "" }], /1 to 60 characters/],
    [[cookie, cookie], /same number of stamps/],
    [[1, 2, 3, 4, 5, 6].map((stamps) => ({ ...cookie, stamps })), /at most 5/],
  ])("%j is refused with the reason", async (smallerRewards, reason) => {
    const { owner, at } = await customerWith([], withCookie);
    const { status, body } = await owner.put(`${at}/rule`, { ...stampRule, smallerRewards });
    expect([status, body.message]).toEqual([400, expect.stringMatching(reason)]);
    expect(await owner.ok.get(`${at}/rule`)).toMatchObject({ ...withCookie, version: 1 });
  });

  test("a notice calls a reward ready only when it is, under a kept goal too", async () => {
    const { customer, earn, changeRule } = await customerWith([9]);
    await changeRule({ stampsForReward: 15, rewardText: "케이크" });
    for (const amount of [1, 4, 1, 5, 5]) await earn(amount);
    const ready = (await server.messagesTo(customer.phone)).map(
      ({ body }) => /(\d+)\/10\)\. Your reward is ready: (.*)\./.exec(body)?.slice(1) ?? [],
    );
    expect(ready.flat()).toEqual(["10", "아메리카노 1잔", "15", "케이크", "25", "케이크"]);
  });
});

describe("a redemption says what it saw", () => {
  test("another redemption since refuses it, and an earn does not", async () => {
    const { owner, cardId, card, earn, redeem } = await customerWith([10, 10]);
    const atCounter = (seenRewardsEarned) =>
      owner.post(`/cards/${cardId}/redeem`, { seenRewardsEarned });
    await earn(1);
    expect((await redeem({ seenRewardsEarned: 0 })).status).toBe(200);
    expect(await atCounter(0)).toMatchObject(refused(409, "card_changed"));
    expect((await card()).balance).toBe(11);
    expect((await atCounter(1)).body.balance).toBe(1);
  });

  test("a reward that has been replaced since is refused", async () => {
    const smaller = (rewardText) => ({ smallerRewards: [{ stamps: 5, rewardText }] });
    const { redeem, changeRule } = await customerWith([7], { ...stampRule, ...smaller("쿠키") });
    await changeRule(smaller("사탕"));
    expect(await redeem({ stamps: 5, rewardText: "쿠키" })).toMatchObject(
      refused(409, "no_such_reward"),
    );
  });
});

test("staff who spend their own points at their counter leave no voucher waiting", async () => {
  const { store, owner, redeem } = await customerWith([10_000], pointRule);
  const { cardId } = await store.earn(owner.phone, 10_000);
  const spend = { points: 100, atCounter: true };
  expect((await owner.ok.post(`/cards/${cardId}/redeem`, spend)).voucher.state).toBe("used");
  expect((await owner.ok.post(`/cards/${cardId}/redeem`, { points: 1 })).voucher.state).toBe(
    "waiting",
  );
  expect((await redeem(spend)).body.voucher.state).toBe("waiting");
});

test("undoing a redemption after its points' last day says that they expired", async () => {
  const rule = { ...pointRule, pointExpiryDays: 1 };
  const { owner, customer, redeem } = await customerWith([10_000], rule);
  const { entryId } = (await redeem({ points: 300 })).body;
  server.advance(2 * dayMs);
  expect(await owner.ok.post(`/ledger/${entryId}/undo`, { reason: "정정" })).toMatchObject({
    balance: 0,
    lapsed: 300,
  });
  expect((await server.messagesTo(customer.phone)).at(-1).body).toContain(
    "but 300 P of it had expired. Balance: 0 P.",
  );
});

test("an adjustment adds at most 1,000 stamps, and Recent marks a deleted customer", async () => {
  const { owner, customer, cardId } = await customerWith([1]);
  const adjust = (delta) => owner.post(`/cards/${cardId}/adjust`, { delta, reason: "정정" });
  expect(await adjust(10_000_000)).toMatchObject(refused(400, "too_many_stamps"));
  expect((await adjust(1_000)).body.balance).toBe(1_001);
  await customer.ok.delete("/me");
  expect((await owner.ok.get("/counter")).recent).toMatchObject([{ erased: true }]);
});
