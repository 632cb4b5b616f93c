import { maskPhone } from "@store-stamp/contract/phone";
import { describe, expect, test } from "vitest";

import { cardHolder } from "../testing/cardHolder";
import { refused } from "../testing/client";
import { listOf, listsOf } from "../testing/lists";
import { newPhone, pointRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();
const expiring = { ...pointRule, pointExpiryDays: 30 };

/** A card's holder, whose `card` and `ledger` follow them through `changeTo`. */
async function mover(amounts, rule) {
  const holder = await cardHolder(server, amounts, rule);
  const { owner } = holder;
  let { cardId } = holder;
  const move = (phone, entryIds) => owner.ok.post(`/cards/${cardId}/move`, { phone, entryIds });
  return {
    ...holder,
    move,
    card: () => owner.ok.get(`/cards/${cardId}`),
    ledger: (query) => owner.ok.get(`/cards/${cardId}/ledger?${new URLSearchParams(query)}`),
    undo: ({ entryId }, amount) =>
      owner.post(`/ledger/${entryId}/undo`, { amount, reason: "정정" }),
    async changeTo(...phones) {
      for (const phone of phones) ({ cardId } = (await move(phone)).target);
      return phones.at(-1);
    },
    async heldBy(phone) {
      const { cards } = await owner.ok.post("/counter/look-up", { phone });
      return Object.fromEntries(cards.map(({ type, balance }) => [type, balance]));
    },
  };
}

describe.each([
  ["a change of number", () => [newPhone()]],
  ["two changes", () => [newPhone(), newPhone()]],
  ["a change and one back", ({ phone }) => [newPhone(), phone]],
])("after %s", (_, numbersOf) => {
  test("an earlier earn and a waiting voucher's redemption are undone, once", async () => {
    const { customer, earns, redeem, changeTo, undo, card } = await mover([10, 3]);
    const redeemed = (await redeem()).body;
    const phone = await changeTo(...numbersOf(customer));
    expect(await card()).toMatchObject({ balance: 3, rewardsEarned: 1 });

    expect(await undo(earns[0])).toMatchObject(refused(409, "balance_too_low"));
    expect((await undo(redeemed)).body.balance).toBe(13);
    expect((await undo(earns[0])).body.balance).toBe(3);
    expect(await card()).toMatchObject({ rewardsEarned: 0, vouchers: [{ state: "void" }] });
    for (const entry of [redeemed, earns[0]])
      expect(await undo(entry)).toMatchObject(refused(409, "already_undone"));
    expect((await server.messagesTo(phone)).slice(-2)).toMatchObject([
      { template: "undo_redeem" },
      { template: "undo_earn" },
    ]);
  });

  test("points are returned, given back and undone by their own last days", async () => {
    const holder = await mover([4_000, 2_000], expiring);
    const { customer, earns, redeem, changeTo, undo, card } = holder;
    server.setTime("2027-01-20 12:00");
    const later = await holder.earn(10_000);
    const redeemed = (await redeem({ points: 250 })).body;
    await redeem({ points: 30 });
    await changeTo(...numbersOf(customer));

    expect((await undo(later, 1_000)).body.balance).toBe(470);
    await undo(redeemed);
    expect(await card()).toMatchObject({
      balance: 720,
      nextExpiry: { points: 270, validThrough: "2027-02-07" },
    });
    // Of the second earn's 100 points, 30 were spent and the rest expire.
    server.setTime("2027-02-08 12:00");
    expect((await undo(earns[0])).body.balance).toBe(450);
    expect((await undo(earns[1])).body.balance).toBe(420);
  });

  test("an earn whose stamps became points is undone, and then the switch", async () => {
    const holder = await mover([1, 8, 10]);
    await holder.owner.ok.put(`${holder.at}/rule`, { ...pointRule, pointsPerStamp: 300 });
    const phone = await holder.changeTo(...numbersOf(holder.customer));
    await holder.undo(holder.earns[0]);
    expect(await holder.heldBy(phone)).toEqual({ stamp: 10, point: 2_400 });
    await holder.undoRule();
    expect(await holder.heldBy(phone)).toEqual({ stamp: 18 });
  });
});

test("the new number's history, Recent and the report lead to the earlier entries", async () => {
  const { owner, at, cardId, earns, changeTo, ledger, undo } = await mover([2, 3]);
  const phone = await changeTo(newPhone());
  const first = await ledger({ limit: 3 });
  const rest = await ledger({ cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toMatchObject([
    { kind: "move_in", delta: 5, atEarlierNumber: false },
    { kind: "move_out", delta: -5, atEarlierNumber: true, atLaterNumber: false },
    { delta: 3, atEarlierNumber: true, undone: false, undoableBy: "staff" },
    { delta: 2, atEarlierNumber: true, undone: false, undoableBy: "staff" },
  ]);
  expect((await owner.ok.get(`/cards/${cardId}/ledger`)).items).toMatchObject(
    Array(3).fill({ atLaterNumber: true, undoableBy: null }),
  );
  const atNewNumber = { id: earns[1].entryId, maskedPhone: maskPhone(phone) };
  expect((await owner.ok.get("/counter")).recent[0]).toMatchObject({
    ...atNewNumber,
    undone: false,
  });
  expect((await owner.ok.get(`${at}/report/marked`)).items).toMatchObject([atNewNumber]);
  await undo(earns[1]);
  expect((await owner.ok.get(`${at}/report`)).total).toMatchObject({
    earned: 2,
    adjusted: 0,
    newCustomers: 1,
  });
});

test("an earlier earn can be moved on by itself, and is still reviewed once", async () => {
  const { store, earns, changeTo, move } = await mover([2, 3]);
  const review = (author) =>
    author.post("/reviews", { storeId: store.id, rating: 5, text: "커피가 정말 맛있었어요." });
  const [between, meant] = [await server.signIn(), await server.signIn()];
  await changeTo(between.phone);
  expect((await review(between)).status).toBe(200);
  await changeTo(newPhone());
  expect(await move(meant.phone, [earns[0].entryId])).toMatchObject({
    balance: 3,
    target: { balance: 2 },
  });
  expect(await review(meant)).toMatchObject(refused(409, "already_reviewed"));
});

test("with only a voucher to move, both numbers are told and the old one lists no card", async () => {
  const { customer, redeem, changeTo, balances } = await mover([10]);
  await redeem();
  expect(await balances()).toEqual({ stamp: 0 });
  const phone = await changeTo(newPhone());
  expect((await server.messagesTo(customer.phone)).at(-1).template).toBe("card_moved_out");
  expect(await server.messagesTo(phone)).toMatchObject([
    { template: "card_moved_in", body: expect.stringContaining("교환권") },
  ]);
  expect(await balances()).toEqual({});
});

test("the day of a switch is still one visit where the points card is the older", async () => {
  const { owner, at, store, earn, changeTo } = await mover([2]);
  await owner.ok.put(`${at}/rule`, { ...pointRule, pointsPerStamp: 300 });
  await earn(1_000);
  server.setTime("2027-01-09 12:00");
  const phone = newPhone();
  await store.earn(phone, 1_000);
  server.setTime("2027-01-09 13:00");
  await changeTo(phone);
  expect((await owner.ok.post("/counter/look-up", { phone })).visits).toBe(2);
});

test("an import's undo waits for one that replaced its holder's balance, and no other", async () => {
  const { store, customer, changeTo, card } = await mover([2]);
  const { commit, undo } = listsOf(store);
  const replace = (phone) => commit(listOf([phone, 1]), { existing: "replace" });
  const first = await commit(listOf([customer.phone, 7]), { existing: "add" });
  const second = await replace(await changeTo(newPhone()));
  await changeTo(newPhone());
  expect(await undo(first, { evenIfSpent: true })).toMatchObject(
    refused(409, "import_replaced_since"),
  );

  await store.earn(customer.phone, 3);
  expect((await replace(customer.phone)).status).toBe(200);
  for (const done of [second, first]) expect((await undo(done)).status).toBe(200);
  expect((await card()).balance).toBe(2);
});
