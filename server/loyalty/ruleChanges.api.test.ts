import { dayMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test } from "vitest";

import { cardHolder } from "../testing/cardHolder";
import { refused, times } from "../testing/client";
import { newPhone, pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";
import { cardsPerStep } from "./conversion";

const server = useServer();
const holding = (...setUp) => cardHolder(server, ...setUp);
const goal = (stampsForReward, rewardText = stampRule.rewardText) => ({
  stampsForReward,
  rewardText,
});

describe("a higher goal", () => {
  test("a card at 9 redeems at 10 with its old reward, then needs 12", async () => {
    const { card, earn, redeem, changeRule } = await holding([9]);
    await changeRule(goal(12, "쿠키"));
    expect(await earn(1)).toMatchObject({ balance: 10, threshold: 10 });
    expect((await redeem()).body).toMatchObject({
      balance: 0,
      voucher: { rewardText: "아메리카노 1잔" },
    });
    await earn(10);
    expect(await card()).toMatchObject({ threshold: 12, rewardText: "쿠키", redeemable: false });
  });

  test.each([
    [
      [10, 10],
      [10, 10, 15],
    ],
    [
      [10, 10, 3],
      [10, 10, 10, 15],
    ],
  ])("after earning %j, 10 → 15 and 25 more stamps, rewards take %j", async (amounts, taken) => {
    const held = await holding(amounts);
    await held.changeRule(goal(15));
    for (const amount of [10, 10, 5]) await held.earn(amount);
    expect(await held.redeemAll()).toEqual(taken);
  });

  test("after two raises, each reward keeps the goal that it was begun under", async () => {
    const held = await holding([9]);
    await held.changeRule(goal(12));
    await held.earn(3);
    await held.store.earn(newPhone(), 1);
    const { kept } = await held.owner.ok.post(`${held.at}/rule/preview`, {
      ...stampRule,
      ...goal(15),
    });
    expect(kept.map(({ stamps, cards }) => [stamps, cards]).sort()).toEqual([
      [10, 1],
      [12, 1],
    ]);
    await held.changeRule(goal(15));
    for (const amount of [10, 10, 5]) await held.earn(amount);
    expect(await held.redeemAll()).toEqual([10, 12, 15]);
  });

  test("an undone redemption gets its old goal back", async () => {
    const { owner, card, redeem, changeRule } = await holding([10]);
    await changeRule(goal(15));
    await owner.ok.post(`/ledger/${(await redeem()).body.entryId}/undo`);
    expect(await card()).toMatchObject({ balance: 10, threshold: 10, redeemable: true });
  });

  test.each(["an earn", "a whole card"])("moving %s takes its terms along", async (what) => {
    const source = await holding([9]);
    await source.changeRule(goal(15));
    const phone = newPhone();
    const { cardId } = await source.store.earn(phone, 7);
    const entryIds = what === "an earn" ? [source.earns[0].entryId] : undefined;
    await source.owner.ok.post(`/cards/${source.cardId}/move`, { phone, entryIds });
    expect((await source.owner.ok.post(`/cards/${cardId}/redeem`)).voucher.amount).toBe(10);
    expect(await source.owner.ok.get(`/cards/${cardId}`)).toMatchObject({
      balance: 6,
      threshold: 15,
    });
    expect(await source.earn(1)).toMatchObject({ threshold: 15 });
  });
});

describe("a lower goal", () => {
  test("it applies for as long as it stands: 10 → 2 → 10 changes no card", async () => {
    const { card, changeRule } = await holding([9]);
    await changeRule(goal(2));
    expect(await card()).toMatchObject({ threshold: 2, redeemable: true });
    await changeRule(goal(10));
    expect(await card()).toMatchObject({ balance: 9, threshold: 10, redeemable: false });
  });

  test("a card that earned under it keeps it, unless that earn is undone", async () => {
    const { owner, card, earn, changeRule } = await holding([7]);
    await changeRule(goal(8));
    const { entryId } = await earn(1);
    await changeRule(goal(12));
    expect(await card()).toMatchObject({ threshold: 8, redeemable: true });
    await owner.ok.post(`/ledger/${entryId}/undo`);
    expect(await card()).toMatchObject({ balance: 7, threshold: 10 });
  });

  test("with another reward, a card that holds stamps may choose either", async () => {
    const { store, earn, redeem, changeRule } = await holding([9]);
    await changeRule(goal(5, "쿠키"));
    await earn(6);
    expect((await redeem({ stamps: 10 })).body.voucher.rewardText).toBe("아메리카노 1잔");
    expect(await redeem({ stamps: 10 })).toMatchObject(refused(409, "no_such_reward"));
    expect((await redeem()).body).toMatchObject({ balance: 0, voucher: { rewardText: "쿠키" } });
    expect((await store.earn(newPhone(), 10)).goals.map(({ stamps }) => stamps)).toEqual([5, 5]);
  });

  test("two rewards at one goal are told apart by their text", async () => {
    const { redeem, changeRule } = await holding([10, 10]);
    await changeRule(goal(10, "차"));
    expect((await redeem({ rewardText: "차" })).body.voucher.rewardText).toBe("차");
    expect((await redeem()).body.voucher.rewardText).toBe("아메리카노 1잔");
  });

  test("the preview counts the cards that gain at once, and changes nothing", async () => {
    const { store, owner, at, card } = await holding([9]);
    for (const amount of [4, 5, 10]) await store.earn(newPhone(), amount);
    const gaining = async (change) =>
      (await owner.ok.post(`${at}/rule/preview`, { ...stampRule, ...change })).cardsGaining;
    expect(await gaining(goal(5))).toBe(3);
    expect(await gaining(goal(9))).toBe(1);
    expect(await gaining(goal(12))).toBe(0);
    expect(await gaining({ smallerRewards: [{ stamps: 4, rewardText: "쿠키" }] })).toBe(4);
    expect((await card()).threshold).toBe(10);
  });
});

describe("undoing a change", () => {
  test("cards that earned meanwhile go back too, and what was redeemed stays", async () => {
    const { store, owner, card, earn, redeem, changeRule, undoRule } = await holding([8]);
    await changeRule(goal(2, "쿠키"));
    await earn(1);
    const newcomer = await store.earn(newPhone(), 3);
    await redeem();
    expect(await undoRule()).toMatchObject(stampRule);
    expect(await card()).toMatchObject({
      ...{ balance: 7, threshold: 10, rewardText: stampRule.rewardText, rewardsEarned: 1 },
      vouchers: [{ state: "waiting", rewardText: "쿠키" }],
    });
    await changeRule(goal(15));
    expect((await owner.ok.get(`/cards/${newcomer.cardId}`)).threshold).toBe(10);
  });

  test("its author or an owner can, once, for a day; the history says who did what", async () => {
    const { store, owner, at } = await holding([]);
    const [author, other] = [await server.hire(store), await server.hire(store)];
    const undo = (who) => who.post(`${at}/rule/undo`);
    expect(await undo(owner)).toMatchObject(refused(409, "no_change_to_undo"));

    await author.ok.put(`${at}/rule`, { ...stampRule, ...goal(11) });
    await author.ok.put(`${at}/rule`, { ...stampRule, ...goal(12) });
    await other.ok.put(`${at}/rule`, { ...stampRule, ...goal(12) });
    expect(await undo(other)).toMatchObject(refused(403, "rule_undo_forbidden"));
    server.advance(dayMs - 1);
    expect((await undo(author)).body.stampsForReward).toBe(11);
    expect(await undo(owner)).toMatchObject(refused(409, "no_change_to_undo"));

    await other.ok.put(`${at}/rule`, { ...stampRule, ...goal(13) });
    const named = ({ phone }) => ({ maskedPhone: `010-****-${phone.slice(-4)}` });
    expect((await owner.ok.get(`${at}/rule/history`)).items).toMatchObject([
      { rule: goal(13), author: named(other), undoable: true },
      { rule: goal(12), author: named(author), undoneBy: named(author), undoable: false },
      { rule: goal(11), author: named(author), undoneAt: null, undoable: false },
      { rule: goal(10), author: null, undoable: false },
    ]);
    server.advance(dayMs);
    expect(await undo(owner)).toMatchObject(refused(409, "rule_undo_too_late"));
  });

  test("a save or an undo that saw an older rule is refused", async () => {
    const { owner, at, changeRule } = await holding([]);
    const { version: seenVersion } = await changeRule(goal(11));
    await changeRule(goal(12));
    for (const reply of [
      await owner.put(`${at}/rule`, { ...stampRule, seenVersion }),
      await owner.post(`${at}/rule/undo`, { seenVersion }),
    ])
      expect(reply).toMatchObject(refused(409, "rule_edited"));
    expect((await owner.ok.get(`${at}/rule`)).stampsForReward).toBe(12);
  });
});

describe("switching between stamps and points", () => {
  const at300 = { ...pointRule, pointsPerStamp: 300 };

  test("19 of 10 at 300 a stamp is one reward and 2,700 points; with no value it is refused", async () => {
    const held = await holding([10, 9]);
    const { owner, at } = held;
    expect((await owner.ok.post(`${at}/rule/preview`, pointRule)).loose).toEqual({
      cards: 1,
      stamps: 9,
    });
    expect(await owner.put(`${at}/rule`, pointRule)).toMatchObject(
      refused(409, "stamps_to_convert"),
    );
    expect(await held.card()).toMatchObject({ balance: 19, stillEarning: true });
    await held.changeRule(at300);
    expect(await held.balances()).toEqual({ stamp: 10, point: 2_700 });
    expect(await held.card()).toMatchObject({ redeemable: true, stillEarning: false });
    expect(await held.redeemAll()).toEqual([10]);
  });

  test("whole rewards need no value, and the dearer of two rewards stays within reach", async () => {
    const whole = await holding([10]);
    await whole.changeRule(pointRule);
    expect(await whole.balances()).toEqual({ stamp: 10 });

    const either = await holding([10, 1]);
    await either.changeRule(goal(8, "쿠키"));
    await either.changeRule(at300);
    expect(await either.balances()).toEqual({ stamp: 10, point: 300 });
  });

  test("a store that has already switched converts later", async () => {
    const { owner, cardId, balances, changeRule } = await holding([10]);
    await changeRule(pointRule);
    await owner.ok.post(`/cards/${cardId}/adjust`, { delta: 4, reason: "종이 쿠폰" });
    await changeRule({ ...pointRule, pointRatePct: 3 });
    expect(await balances()).toEqual({ stamp: 14 });
    await changeRule(at300);
    expect(await balances()).toEqual({ stamp: 10, point: 1_200 });
  });

  test("its undo gives back the stamps whose points were not spent", async () => {
    const { owner, customer, card, balances, changeRule, undoRule } = await holding([9]);
    await changeRule({ ...at300, minRedeemPoints: 0 });
    const points = (await customer.ok.get("/cards")).items.find(({ type }) => type === "point");
    await customer.ok.post(`/cards/${points.id}/redeem`, { points: 500 });
    await undoRule();
    expect(await balances()).toEqual({ stamp: 7, point: 100 });
    expect(await card()).toMatchObject({ threshold: 10, stillEarning: true });
    const moved = await owner.ok.post(`/cards/${points.id}/move`, { phone: newPhone() });
    expect(moved.target.balance).toBe(100);
  });

  test("its undo follows a change of number", async () => {
    const { owner, cardId, changeRule, undoRule } = await holding([10, 9]);
    const heir = await server.signIn();
    await changeRule(at300);
    await owner.ok.post(`/cards/${cardId}/move`, { phone: heir.phone });
    await undoRule();
    const { items } = await heir.ok.get("/cards");
    expect(items.filter(({ balance }) => balance > 0)).toMatchObject([
      { type: "stamp", balance: 19, threshold: 10 },
    ]);
  });

  test.each([
    { amounts: [10, 8, 1], left: { stamp: 10, point: 2_400 } },
    { amounts: [9, 10], left: { stamp: 0, point: 2_700 } },
    { amounts: [9, 3], left: { stamp: 0, point: 2_700 } },
    { amounts: [10, 3], left: { stamp: 10, point: 0 } },
  ])("the last of $amounts, undone or moved after it, leaves $left", async ({ amounts, left }) => {
    for (const isMoved of [false, true]) {
      const { owner, cardId, earns, balances, changeRule, undoRule } = await holding(amounts);
      const { entryId, balance, delta } = earns.at(-1);
      await changeRule(at300);
      const reply = await (isMoved
        ? owner.ok.post(`/cards/${cardId}/move`, { phone: newPhone(), entryIds: [entryId] })
        : owner.ok.post(`/ledger/${entryId}/undo`));
      expect(reply.balance).toBe(left.stamp);
      expect({ stamp: 0, point: 0, ...(await balances()) }).toEqual(left);
      await undoRule();
      expect({ point: 0, ...(await balances()) }).toEqual({ stamp: balance - delta, point: 0 });
    }
  });

  test("a large store is converted in steps, which an undo may interrupt", async () => {
    const { store, owner, at, changeRule, undoRule } = await holding([]);
    const customers = cardsPerStep + 20;
    await times(customers, () => store.earn(newPhone(), 3));
    const loose = async () => (await owner.ok.post(`${at}/rule/preview`, pointRule)).loose.cards;

    await changeRule(at300);
    expect(await loose()).toBe(20);
    expect(await owner.put(`${at}/rule`, stampRule)).toMatchObject(
      refused(409, "still_converting"),
    );
    await undoRule();
    await server.work();
    expect(await loose()).toBe(customers);

    await changeRule(at300);
    await server.work();
    expect((await owner.ok.post(`${at}/rule/preview`, stampRule)).leftPoints).toEqual({
      cards: customers,
      points: customers * 900,
    });
  });

  test("after a switch to stamps, points are spent down to the last", async () => {
    const rule = { ...pointRule, minRedeemPoints: 1_000 };
    const { owner, at, card, redeem, changeRule } = await holding([6_000], rule);
    expect(await redeem({ points: 299 })).toMatchObject(refused(409, "below_minimum"));
    await changeRule(stampRule);
    expect(await card()).toMatchObject({ redeemable: true, stillEarning: false });
    await redeem({ points: 299 });
    expect((await redeem({ points: 1 })).body.balance).toBe(0);
    expect(await owner.ok.get(`${at}/rule/last`)).toMatchObject({
      current: stampRule,
      other: rule,
    });
  });

  test("the minimum to use follows the rule at once, and the preview counts whom it frees", async () => {
    const rule = { ...pointRule, minRedeemPoints: 1_000 };
    const { owner, at, card, changeRule } = await holding([6_000], rule);
    const lower = { ...rule, minRedeemPoints: 300 };
    expect((await owner.ok.post(`${at}/rule/preview`, lower)).cardsGaining).toBe(1);
    await changeRule(lower);
    expect(await card()).toMatchObject({ threshold: 300, redeemable: true });
  });

  test("switching back to a lower goal says who gains a reward", async () => {
    const { owner, at, changeRule } = await holding([10, 5], { ...stampRule, ...goal(15) });
    await changeRule(pointRule);
    expect((await owner.ok.get(`${at}/rule/last`)).other).toMatchObject(goal(15));
    const preview = await owner.ok.post(`${at}/rule/preview`, { ...stampRule, ...goal(5) });
    expect(preview.cardsGaining).toBe(1);
  });
});

test("turning the service off stops earning only", async () => {
  const { owner, at, customer, redeem } = await holding([10]);
  await owner.ok.patch(at, { services: { stamps: false } });
  expect(await owner.post("/earn", { phone: customer.phone, amount: 1 })).toMatchObject(
    refused(409, "earning_off"),
  );
  expect((await redeem()).status).toBe(200);
});

test("the owner chooses the card's look, which every card and the rule then carry", async () => {
  const { store, owner, at, card } = await holding([1]);
  expect((await card()).look).toEqual({ color: "green", icon: null });
  expect((await (await server.hire(store)).patch(`${at}/card-look`, {})).status).toBe(403);
  expect((await owner.patch(`${at}/card-look`, { color: "#fff" })).body.message).toMatch(/one of/);
  await owner.ok.patch(`${at}/card-look`, { color: "rose" });
  await owner.ok.patch(`${at}/card-look`, { icon: "paw" });
  for (const { look } of [await card(), await server.guest.ok.get(`${at}/rule`)])
    expect(look).toEqual({ color: "rose", icon: "paw" });
});
