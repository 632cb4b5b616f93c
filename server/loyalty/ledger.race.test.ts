import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { refused, tally, times, withKey } from "../testing/client";
import { listOf, listsOf } from "../testing/lists";
import { untilARequestWaits } from "../testing/locks";
import { newPhone, pointRule } from "../testing/people";
import { useServer } from "../testing/useServer";
import { expirePoints, remindOfExpiry } from "./expiry";

const server = useServer();

const expiring = { ...pointRule, pointRatePct: 100, pointExpiryDays: 30 };
const ledgerOf = async ({ owner }, cardId) => (await owner.ok.get(`/cards/${cardId}/ledger`)).items;

test.each([
  [[10], 1],
  [[10, 10, 10, 5], 3],
])("twelve redeems at once on %j stamps have %i winners", async (amounts, winners) => {
  const [store, customer] = [await server.openStore(), await server.signIn()];
  const [{ cardId }] = await Promise.all(
    amounts.map((amount) => store.earn(customer.phone, amount)),
  );
  expect(tally(await times(12, () => customer.post(`/cards/${cardId}/redeem`)))).toEqual({
    200: winners,
    409: 12 - winners,
  });
});

test("copies of one redeem at once all get its reply", async () => {
  const [store, customer] = [await server.openStore(), await server.signIn()];
  const { cardId } = await store.earn(customer.phone, 10);
  const replies = await times(12, () =>
    customer.ok.post(`/cards/${cardId}/redeem`, {}, withKey("tap")),
  );
  expect(replies).toEqual(Array(12).fill(replies[0]));
});

test("points that are redeemed as they expire go exactly one way", async () => {
  const store = await server.openStore({ rule: expiring });
  const earns = await times(20, () => store.earn(newPhone(), 100));
  server.setTime("2027-02-07 23:59");
  // Another server's clock has passed midnight already.
  const afterMidnight = { ...server.scope(), now: new Date("2027-02-08T00:00:01+09:00") };
  const outcomes = await Promise.all(
    earns.map(async ({ cardId }, index) => {
      const redeeming = store.owner.post(`/cards/${cardId}/redeem`, { points: 100 });
      if (index % 5 === 4) await expirePoints.run(afterMidnight);
      return (await redeeming).status;
    }),
  );
  for (const [index, { cardId }] of earns.entries()) {
    const kinds = (await ledgerOf(store, cardId)).map(({ kind }) => kind);
    expect([outcomes[index], kinds]).toBeOneOf([
      [200, ["redeem", "earn"]],
      [409, ["expire", "earn"]],
    ]);
  }
});

test("two servers remind once and expire once", async () => {
  const [store, phone] = [await server.openStore({ rule: expiring }), newPhone()];
  const { cardId } = await store.earn(phone, 100);
  server.setTime("2027-02-01 12:00");
  await times(6, () => remindOfExpiry.run(server.scope()));
  expect(
    (await server.messagesTo(phone)).filter(({ template }) => template === "expiry_reminder"),
  ).toHaveLength(1);
  server.setTime("2027-02-08 00:00");
  await times(6, () => expirePoints.run(server.scope()));
  expect(await ledgerOf(store, cardId)).toHaveLength(2);
});

test("of twelve undos at once, one wins", async () => {
  const [store, phone] = [await server.openStore(), newPhone()];
  await store.earn(phone, 10);
  const { entryId } = await store.earn(phone, 1);
  expect(tally(await times(12, () => store.owner.post(`/ledger/${entryId}/undo`)))).toEqual({
    200: 1,
    409: 11,
  });
});

test("an undo and a hand-over of one voucher have one winner", async () => {
  const [store, customer] = [await server.openStore(), await server.signIn()];
  const employee = await server.hire(store);
  for (let round = 0; round < 10; round += 1) {
    const { cardId } = await store.earn(customer.phone, 10);
    const { entryId } = await customer.ok.post(`/cards/${cardId}/redeem`);
    const replies = await Promise.all([
      employee.post(`/ledger/${entryId}/undo`),
      employee.post(`/vouchers/${entryId}/use`),
    ]);
    expect(replies.map(({ status }) => status)).toBeOneOf([
      [200, 409],
      [403, 200],
    ]);
  }
});

test("first earns for a new number at once make one customer and one card", async () => {
  const [store, phone] = [await server.openStore(), newPhone()];
  const replies = await times(12, () => store.earn(phone));
  expect(new Set(replies.map(({ cardId }) => cardId)).size).toBe(1);
  expect(replies.map(({ balance }) => balance).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 12 }, (_, index) => index + 1),
  );
});

test("opposite moves at once lose nothing", async () => {
  const [store, phones] = [await server.openStore(), [newPhone(), newPhone()]];
  const cardIds = [
    (await store.earn(phones[0], 3)).cardId,
    (await store.earn(phones[1], 4)).cardId,
  ];
  await times(10, (index) =>
    store.owner.post(`/cards/${cardIds[index % 2]}/move`, { phone: phones[1 - (index % 2)] }),
  );
  const cards = await Promise.all(cardIds.map((cardId) => store.owner.ok.get(`/cards/${cardId}`)));
  expect(cards.map(({ balance }) => balance).sort()).toEqual([0, 7]);
});

test("a retry that overlaps an import or its undo gets the first reply, once that is done", async () => {
  const store = await server.openStore();
  const lists = listsOf(store);
  const list = listOf([newPhone(), 5]);
  const commit = async () => {
    const { status, body } = await lists.commit(list, {}, withKey("list"));
    return { status, body, history: await lists.history() };
  };
  const twins = await server.scope().db.transaction(async (db) => {
    await db.execute(sql`lock table import_batches`);
    const first = commit();
    await untilARequestWaits(server);
    const retry = commit();
    await lists.preview(list);
    // Files are read in turn, so by this refusal the retry has met the first one too.
    expect(await lists.commit(list)).toMatchObject(refused(409, "import_under_way"));
    return [first, retry];
  });
  const [first, retry] = await Promise.all(twins);
  expect(first).toMatchObject({ status: 200, history: [{ state: "applied" }] });
  expect(retry).toEqual(first);

  const undos = await times(8, () => lists.undo(first, {}, withKey("undo")));
  expect(undos.map(({ body }) => body.state)).toEqual(Array(8).fill("undone"));
});

test("an undo that races a change of number takes the earn from whoever has it", async () => {
  const store = await server.openStore();
  await times(10, async () => {
    const [before, phone] = [newPhone(), newPhone()];
    await store.earn(before, 5);
    const { cardId, entryId } = await store.earn(before, 2);
    const [{ target }] = await Promise.all([
      store.owner.ok.post(`/cards/${cardId}/move`, { phone }),
      store.owner.ok.post(`/ledger/${entryId}/undo`),
    ]);
    expect((await store.owner.ok.get(`/cards/${target.cardId}`)).balance).toBe(5);
  });
});
