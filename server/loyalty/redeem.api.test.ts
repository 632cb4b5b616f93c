import { describe, expect, test } from "vitest";

import { refused, withKey } from "../testing/client";
import { newPhone, pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

async function customerWith(amounts, rule = stampRule) {
  const [store, customer] = [await server.openStore({ rule }), await server.signIn()];
  let cardId;
  for (const amount of amounts) ({ cardId } = await store.earn(customer.phone, amount));
  return {
    ...{ store, customer, cardId },
    card: () => customer.ok.get(`/cards/${cardId}`),
    redeem: (body, headers) => customer.post(`/cards/${cardId}/redeem`, body, headers),
    changeRule: (change) => store.owner.ok.put(`/stores/${store.id}/rule`, { ...rule, ...change }),
  };
}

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

describe("rules that change", () => {
  test("a card at 9 redeems at 10 with its old reward after the goal rises, then needs 12", async () => {
    const { store, customer, card, redeem, changeRule } = await customerWith([9]);
    await changeRule({ stampsForReward: 12, rewardText: "쿠키" });
    expect(await store.earn(customer.phone)).toMatchObject({ balance: 10, threshold: 10 });
    expect((await redeem()).body).toMatchObject({
      balance: 0,
      voucher: { rewardText: "아메리카노 1잔" },
    });
    await store.earn(customer.phone, 10);
    expect(await card()).toMatchObject({ threshold: 12, rewardText: "쿠키", redeemable: false });
  });

  test("a lower goal applies at once, and is kept if the goal rises again", async () => {
    const { card, changeRule } = await customerWith([8]);
    await changeRule({ stampsForReward: 8 });
    expect(await card()).toMatchObject({ threshold: 8, redeemable: true });
    await changeRule({ stampsForReward: 12 });
    expect(await card()).toMatchObject({ threshold: 8, redeemable: true });
  });

  test("after a switch to points, the stamp card stays redeemable beside the new one", async () => {
    const { store, customer, redeem, changeRule } = await customerWith([10]);
    await changeRule(pointRule);
    await store.earn(customer.phone, 10_000);
    expect(
      (await customer.ok.get("/cards")).items.toSorted((a, b) => a.balance - b.balance),
    ).toMatchObject([
      { type: "stamp", balance: 10, redeemable: true, stillEarning: false },
      { type: "point", balance: 500, pointRatePct: 5, stillEarning: true },
    ]);
    expect((await redeem()).body.balance).toBe(0);
  });

  test("turning the service off stops earning only", async () => {
    const { store, customer, redeem } = await customerWith([10]);
    await store.owner.ok.patch(`/stores/${store.id}`, { services: { stamps: false } });
    expect(await store.owner.post("/earn", { phone: customer.phone, amount: 1 })).toMatchObject(
      refused(409, "earning_off"),
    );
    expect((await redeem()).status).toBe(200);
  });
});
