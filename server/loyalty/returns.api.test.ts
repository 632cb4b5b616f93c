import { dayMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { cardHolder } from "../testing/cardHolder";
import { refused, withKey } from "../testing/client";
import { newPhone, pointRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

async function purchaseOf(won, rule = pointRule) {
  const held = await cardHolder(server, [won], rule);
  const giveBack = (amount, entryId = held.earns[0].entryId, headers = {}) =>
    held.owner.post(`/ledger/${entryId}/undo`, { amount, reason: "반품" }, headers);
  return { ...held, giveBack };
}

test("10,000 at 5%: return 1,000 → 450, 2,000 more → 350, and an undo takes the rest", async () => {
  const { customer, giveBack, ledger, changeRule } = await purchaseOf(10_000);
  await changeRule({ pointRatePct: 1 });
  for (let attempt = 0; attempt < 2; attempt += 1)
    expect((await giveBack(1_000, undefined, withKey("a"))).body.balance).toBe(450);
  expect((await giveBack(2_000)).body).toMatchObject({ delta: -100, balance: 350 });
  expect(await ledger()).toMatchObject([
    { kind: "return", reason: "adjust", delta: -100, purchaseAmount: 2_000, undoableBy: null },
    { kind: "return", delta: -50 },
    { kind: "earn", undone: false, returnable: { won: 7_000, pointRatePct: 5 } },
  ]);
  expect((await server.messagesTo(customer.phone)).at(-1).body).toContain(
    "For a return of 2,000 won, 100 P was taken back. Balance: 350 P.",
  );
  expect((await giveBack()).body).toMatchObject({ delta: -350, balance: 0 });
  expect(await giveBack(1)).toMatchObject(refused(409, "already_undone"));
});

test("one return entered on two devices counts once", async () => {
  const { owner, earns, card } = await purchaseOf(10_000);
  const giveBack = (seenWon) =>
    owner.post(`/ledger/${earns[0].entryId}/undo`, { amount: 1_000, seenWon });
  await giveBack(10_000);
  expect(await giveBack(10_000)).toMatchObject(refused(409, "purchase_changed"));
  expect((await card()).balance).toBe(450);
  expect((await giveBack(9_000)).body.balance).toBe(400);
});

test("returning all that is left is the undo, and more is refused", async () => {
  const { giveBack, ledger } = await purchaseOf(10_000);
  await giveBack(4_000);
  expect((await giveBack(6_001)).body.message).toBe(
    "At most 6,000 won of this purchase can be returned.",
  );
  for (const amount of [0, -1, 1.5, "1000"]) expect((await giveBack(amount)).status).toBe(400);
  expect((await giveBack(6_000)).body.balance).toBe(0);
  expect((await ledger()).at(-1)).toMatchObject({ undone: true, returnable: null });
});

test("the rest is rounded once, keeps its promotion, and the promotion's part adds up", async () => {
  const { owner, at, earn, giveBack } = await purchaseOf(20);
  const day = "2027-01-08";
  const { id } = await owner.ok.post(`${at}/promotions`, {
    ...{ title: "두 배", multiplier: 2, from: day, to: day },
  });
  const { entryId } = await earn(12_390);
  await owner.ok.delete(`/promotions/${id}`);
  expect((await giveBack(10, entryId)).body.delta).toBe(0);
  expect((await giveBack(1, entryId)).body.delta).toBe(-2);
  expect(
    await server.query(sql`select sum(bonus) from ledger_entries where promotion_id = ${id}`),
  ).toEqual([{ sum: 618 }]);
});

test("points that were spent cannot be returned, and those that expired are not taken again", async () => {
  const { earn, redeem, giveBack } = await purchaseOf(10_000, { ...pointRule, pointExpiryDays: 1 });
  await redeem({ points: 480 });
  expect(await giveBack(1_000)).toMatchObject(refused(409, "balance_too_low"));
  server.advance(2 * dayMs);
  await earn(2_000);
  expect((await giveBack(1_000)).body).toMatchObject({ delta: -30, balance: 70 });
});

test("a moved earn takes the rest of its purchase along", async () => {
  const { owner, cardId, earns, giveBack } = await purchaseOf(10_000);
  await giveBack(1_000);
  const { moved, target } = await owner.ok.post(`/cards/${cardId}/move`, {
    phone: newPhone(),
    entryIds: [earns[0].entryId],
  });
  expect(moved).toBe(450);
  const [arrival] = (await owner.ok.get(`/cards/${target.cardId}/ledger`)).items;
  expect((await giveBack(2_000, arrival.id)).body.balance).toBe(350);
});

test("stamps and redemptions have no purchase, and late returns are the owner's", async () => {
  const stamps = await cardHolder(server, [10]);
  const points = await purchaseOf(10_000);
  const spent = (await points.redeem({ points: 10 })).body;
  for (const reply of [
    await stamps.owner.post(`/ledger/${stamps.earns[0].entryId}/undo`, { amount: 1 }),
    await points.giveBack(5, spent.entryId),
  ])
    expect(reply).toMatchObject(refused(409, "not_a_purchase"));

  const employee = await server.hire(points.store);
  server.advance(dayMs);
  expect(
    await employee.post(`/ledger/${points.earns[0].entryId}/undo`, { amount: 1_000 }),
  ).toMatchObject(refused(403, "undo_too_late"));
  expect((await points.card()).balance).toBe(490);
});
