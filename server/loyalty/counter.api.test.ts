import { minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { everyDay, newPhone, pointRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

async function everyPage(fetchPage) {
  const pages = [await fetchPage()];
  while (pages.at(-1).nextCursor) pages.push(await fetchPage(pages.at(-1).nextCursor));
  return pages.flatMap(({ items }) => items);
}

test("a look-up writes nothing, and shows this store's data only", async () => {
  const [store, other, phone] = [await server.openStore(), await server.openStore(), newPhone()];
  await other.earn(phone);
  expect(await store.owner.ok.post("/counter/look-up", { phone })).toMatchObject({
    customerId: null,
    cards: [],
    visits: 0,
    lastEarnAt: null,
  });
  expect((await store.owner.ok.post(`/stores/${store.id}/customers/search`)).items).toEqual([]);
  const { customerId } = await other.owner.ok.post("/counter/look-up", { phone });
  expect((await store.owner.post("/earn", { customerId, amount: 1 })).status).toBe(404);
});

test("visits count business days with an earn that stands, and a repeat is flagged for two minutes", async () => {
  const [store, phone] = [
    await server.openStore({ hours: everyDay("17:00", "02:00") }),
    newPhone(),
  ];
  const lookUp = () => store.owner.ok.post("/counter/look-up", { phone });
  for (const time of ["2027-01-08 23:00", "2027-01-09 01:00"]) {
    server.setTime(time);
    await store.earn(phone);
  }
  server.advance(2 * minuteMs - 1);
  expect(await lookUp()).toMatchObject({ visits: 1, visitedToday: true, justEarned: true });
  server.advance(1);
  expect((await lookUp()).justEarned).toBe(false);

  server.setTime("2027-01-09 18:00");
  const { entryId } = await store.earn(phone);
  expect((await lookUp()).visits).toBe(2);
  await store.owner.ok.post(`/ledger/${entryId}/undo`);
  expect(await lookUp()).toMatchObject({ visits: 1, visitedToday: false, justEarned: false });
});

test("four digits find a regular without showing the number, and a tie names nobody", async () => {
  const store = await server.openStore();
  const match = () => store.owner.ok.post("/counter/last-four", { lastFour: "5678" });
  await store.earn("010-0000-5678", 10);
  await store.owner.ok.put(`/stores/${store.id}/rule`, pointRule);
  const { customer } = await match();
  expect(customer.maskedPhone).toBe("010-****-5678");
  expect(
    (await store.owner.ok.post("/earn", { customerId: customer.customerId, amount: 1_000 }))
      .balance,
  ).toBe(50);
  const replies = [
    await match(),
    await store.owner.ok.get("/counter"),
    await store.owner.ok.post(`/stores/${store.id}/customers/search`),
  ];
  expect(replies[0].matches).toBe(1);
  expect(JSON.stringify(replies)).not.toMatch(/0000-?5678/);

  await store.earn("010-0001-5678", 1_000);
  expect(await match()).toEqual({ matches: 2, customer: null });
  const search = async (digits) =>
    (await store.owner.ok.post(`/stores/${store.id}/customers/search`, { digits })).items;
  expect(await search("5678")).toHaveLength(2);
  expect(await search("010 0000 5678")).toMatchObject([
    { id: customer.customerId, cards: [{}, {}] },
  ]);
});

test("an earn records the privacy text that was shown", async () => {
  const { owner } = await server.openStore();
  const { entryId } = await owner.ok.post("/earn", {
    phone: newPhone(),
    amount: 1,
    privacyVersion: 1,
  });
  expect(
    await server.query(sql`select privacy_version from ledger_entries where id = ${entryId}`),
  ).toEqual([{ privacy_version: 1 }]);
});

test("pages of a ledger, of cards and of customers miss and repeat nothing", async () => {
  const [store, customer] = [await server.openStore(), await server.signIn()];
  const after = (cursor) => (cursor ? `&cursor=${cursor}` : "");
  let cardId;
  for (let count = 0; count < 5; count += 1) ({ cardId } = await store.earn(customer.phone));
  const ledger = await everyPage((cursor) =>
    customer.ok.get(`/cards/${cardId}/ledger?limit=2${after(cursor)}`),
  );
  expect(ledger.map(({ balanceAfter }) => balanceAfter)).toEqual([5, 4, 3, 2, 1]);
  expect((await customer.get(`/cards/${cardId}/ledger?limit=101`)).body.message).toContain(
    "1 to 100",
  );

  for (let count = 0; count < 2; count += 1) await (await server.openStore()).earn(customer.phone);
  const cards = await everyPage((cursor) => customer.ok.get(`/cards?limit=1${after(cursor)}`));
  expect([cards.length, new Set(cards.map(({ id }) => id)).size]).toEqual([3, 3]);

  for (let count = 0; count < 34; count += 1) await store.earn(newPhone());
  const customers = await everyPage((cursor) =>
    store.owner.ok.post(`/stores/${store.id}/customers/search`, { cursor }),
  );
  expect([customers.length, new Set(customers.map(({ id }) => id)).size]).toEqual([35, 35]);
});

test("the audit finds a balance that was corrupted", async () => {
  const { cardId } = await (await server.openStore()).earn(newPhone(), 3);
  await server.query(sql`update cards set balance = 4 where id = ${cardId}`);
  expect((await server.operator.ok.get("/admin/audit")).problems).toEqual([
    { rule: "a balance is the sum of its entries", id: cardId },
    { rule: "a stamp card's balance is the sum of its held terms", id: cardId },
  ]);
  await server.query(sql`update cards set balance = 3 where id = ${cardId}`);
});
