import { expect, test } from "vitest";

import { cardHolder } from "../testing/cardHolder";
import { tally, times } from "../testing/client";
import { pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

test("of redemptions that saw the same card, one wins, though it holds three rewards", async () => {
  const { card, redeem } = await cardHolder(server, [10, 10, 10]);
  expect(tally(await times(8, () => redeem({ seenRewardsEarned: 0 })))).toEqual({ 200: 1, 409: 7 });
  expect((await card()).balance).toBe(20);
});

test("returns at once never pass the purchase", async () => {
  const { owner, earns, card } = await cardHolder(server, [10_000, 10_000], pointRule);
  const giveBack = () => owner.post(`/ledger/${earns[0].entryId}/undo`, { amount: 3_000 });
  expect(tally(await times(8, giveBack))).toEqual({ 200: 3, 409: 5 });
  expect((await card()).balance).toBe(550);
});

test("of saves that saw the same rule one wins, and so does one of its undos", async () => {
  const { owner, at } = await cardHolder(server, []);
  const save = (index) =>
    owner.put(`${at}/rule`, { ...stampRule, stampsForReward: 11 + index, seenVersion: 1 });
  expect(tally(await times(6, save))).toEqual({ 200: 1, 409: 5 });
  expect(tally(await times(6, () => owner.post(`${at}/rule/undo`)))).toEqual({ 200: 1, 409: 5 });
  expect(await owner.ok.get(`${at}/rule`)).toMatchObject(stampRule);
});

test("earns and redemptions during a conversion lose no stamp", async () => {
  const held = await cardHolder(server, [10, 9]);
  const { owner, customer } = held;
  const convert = () => held.changeRule({ ...pointRule, pointsPerStamp: 100 });
  const earn = () => owner.post("/earn", { phone: customer.phone, amount: 1, ruleVersion: 1 });
  const [, , earns] = await Promise.all([convert(), held.redeem(), times(6, earn)]);
  const { stamp, point = 0 } = await held.balances();
  expect(stamp + point / 100).toBe(9 + (tally(earns)[200] ?? 0));
});
