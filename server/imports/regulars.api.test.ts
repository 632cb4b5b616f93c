import { displayPhone } from "@store-stamp/contract/phone";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { cardIdFor } from "../loyalty/posting";
import { refused } from "../testing/client";
import { listOf, listsOf } from "../testing/lists";
import { newPhone, pointRule, stampRule } from "../testing/people";
import { counterOf } from "../testing/regulars";
import { useServer } from "../testing/useServer";

const server = useServer();
const newNumber = () => displayPhone(newPhone());
const named = (...rows) =>
  ["연락처,잔액,이름,메모,방문 횟수,생일", ...rows.map((row) => row.join())].join("\n");

async function openStore(rule = stampRule) {
  const store = await server.openStore({ rule });
  const redeem = async (phone, points) => {
    const [card] = (await counterOf(store).lookUp(phone)).cards;
    return store.owner.ok.post(`/cards/${card.id}/redeem`, { points });
  };
  const changeNumber = async (from, phone) => {
    const [card] = (await counterOf(store).lookUp(from)).cards;
    return store.owner.ok.post(`/cards/${card.id}/move`, { phone });
  };
  return { ...counterOf(store), ...listsOf(store), redeem, changeNumber };
}

describe("names, memos and visits", () => {
  test("they come along, the preview lists what does not, and nobody imported is new", async () => {
    const [store, regular, empty] = [await openStore(), newNumber(), newNumber()];
    const file = named([regular, 7, "김가온", "오트밀크", 31, "0301"], [empty, 0, "", "", "", ""]);
    expect((await store.preview(file)).body).toMatchObject({
      layout: { nameColumn: 3, memoColumn: 4, visitsColumn: 5, unusedColumns: [6] },
      firstRows: [{ name: "김가온" }, {}],
    });
    await store.commit(file);
    for (const phone of [regular, empty]) await store.earn(phone);

    expect(await store.lookUp(regular)).toMatchObject({
      name: "김가온",
      memo: "오트밀크",
      visits: 32,
    });
    expect(await store.lookUp(empty)).toMatchObject({ imported: true, visits: 1 });
    expect((await store.owner.ok.get(`/stores/${store.id}/report`)).total).toMatchObject({
      newCustomers: 0,
      returningCustomers: 2,
    });
  });

  test("the export brings them to an empty store as they were typed, and back without doubling", async () => {
    const [store, empty, phone] = [await openStore(), await openStore(), newNumber()];
    await store.commit(named([phone, 7, "", "", 4]));
    await store.earn(phone);
    const details = { name: "=김가온", memo: '-얼음 "적게",\n@창가 👍' };
    await store.note(phone, details);
    const file = await store.exported("customers");
    expect(file).toContain("'=김가온");
    await empty.commit(file);
    await store.commit(file, { existing: "replace" });
    for (const { lookUp } of [store, empty])
      expect(await lookUp(phone)).toMatchObject({ ...details, visits: 5, cards: [{ balance: 8 }] });
  });

  test("the same balances again fill in what is missing, once, and never what staff wrote", async () => {
    const [store, phone] = [await openStore(), newNumber()];
    await store.commit(listOf([phone, 7]));
    await store.note(phone, { memo: "땅콩 알레르기" });
    const file = named([phone, 7, "김가온", "오트밀크", 31]);
    const filled = await store.commit(file, { existing: "replace" });
    expect(filled.body).toMatchObject({ unchanged: { customers: 1 }, gainingDetails: 1 });
    const kept = { memo: "땅콩 알레르기", cards: [{ balance: 7 }] };
    expect(await store.lookUp(phone)).toMatchObject({ ...kept, name: "김가온", visits: 31 });
    expect((await store.commit(file)).body).toMatchObject({ importId: null, problems: [] });

    await store.undo(filled);
    expect(await store.lookUp(phone)).toMatchObject({
      ...kept,
      name: "",
      visits: 0,
      imported: true,
    });
  });

  test("an undo takes the names that the import brought, unless staff have changed them", async () => {
    const [store, phone] = [await openStore(), newNumber()];
    await store.earn(phone);
    const done = await store.commit(named([phone, 7, "김가온", "오트밀크", 31]), {
      existing: "add",
    });
    await store.note(phone, { name: "김가은" });
    await store.undo(done);
    expect(await store.lookUp(phone)).toMatchObject({
      name: "김가은",
      memo: "",
      visits: 1,
      imported: false,
    });
  });

  test("a customer who is erased before their row is applied leaves no name", async () => {
    const [store, leaver] = [await openStore(), await server.signIn()];
    await store.commit(named([leaver.phone, 7, "김가온", "오트밀크", 31]), { background: true });
    await leaver.ok.delete("/me");
    expect(JSON.stringify(await server.query(sql`select * from import_batches`))).not.toMatch(
      /가온|오트/,
    );
    await server.work();
    expect(await server.query(sql`select name from regulars where store_id = ${store.id}`)).toEqual(
      [],
    );
    expect(await store.list()).toEqual([]);
  });
});

describe("an undo takes only what is left of the import", () => {
  test.each([
    [stampRule, 5],
    [pointRule, 100],
  ])("import 12, redeem 10, earn 5, undo → 5 (%j)", async (rule, earning) => {
    const [store, phone] = [await openStore(rule), newNumber()];
    const done = await store.commit(listOf([phone, 12]));
    await store.redeem(phone, 10);
    await store.earn(phone, earning);
    expect(await store.undo(done)).toMatchObject(refused(409, "import_spent"));
    expect((await store.undo(done, { evenIfSpent: true })).body.shortfall).toBe(10);
    expect((await store.lookUp(phone)).cards).toMatchObject([{ balance: 5 }]);
  });

  test("a redemption or an earn that was itself undone makes no difference", async () => {
    const [store, phone] = [await openStore(), newNumber()];
    const earlier = await store.earn(phone, 2);
    const done = await store.commit(listOf([phone, 12]), { existing: "add" });
    await store.earn(phone, 3);
    for (const { entryId } of [earlier, await store.earn(phone, 4), await store.redeem(phone)])
      await store.owner.ok.post(`/ledger/${entryId}/undo`);
    expect((await store.undo(done)).body.shortfall).toBe(0);
    expect(await store.lots()).toEqual([`${phone},3`]);
  });

  test.each([
    [stampRule, 5],
    [pointRule, 100],
  ])("it follows the balance through two changes of number (%j)", async (rule, earning) => {
    const store = await openStore(rule);
    const [first, second, third] = [newNumber(), newNumber(), newNumber()];
    const file = named([first, 12, "김가온", "", 31]);
    const done = await store.commit(file);
    await store.redeem(first, 10);
    await store.earn(first, earning);
    await store.earn(third, earning);
    await store.changeNumber(first, second);
    await store.changeNumber(second, third);
    expect(await store.lookUp(third)).toMatchObject({ name: "김가온", visits: 32, imported: true });
    expect((await store.commit(file)).body.importId).toBeNull();

    expect((await store.undo(done, { evenIfSpent: true })).body.shortfall).toBe(10);
    expect(await store.list()).toMatchObject([{ name: "", visits: 1, cards: [{ balance: 10 }] }]);
  });

  test.each([
    [stampRule, 5],
    [pointRule, 100],
  ])("it counts what was undone at the new number (%j)", async (rule, earning) => {
    const [store, before, after] = [await openStore(rule), newNumber(), newNumber()];
    const done = await store.commit(listOf([before, 12]));
    const entries = [await store.redeem(before, 10), await store.earn(before, earning)];
    await store.changeNumber(before, after);
    for (const { entryId } of entries) await store.owner.ok.post(`/ledger/${entryId}/undo`);
    expect((await store.undo(done)).body.shortfall).toBe(0);
    expect(await store.list()).toEqual([]);
  });

  test("what it replaced comes back at the new number", async () => {
    const [store, before, after] = [await openStore(pointRule), newNumber(), newNumber()];
    await store.earn(before, 10_000);
    const done = await store.commit(listOf([before, 70, "2027-03-31"]), { existing: "replace" });
    await store.changeNumber(before, after);
    await store.undo(done);
    expect(await store.lots()).toEqual([`${after},500,`]);
  });
});

describe("an undo of stamps that became points", () => {
  const switchTo = (store, rule) => store.owner.ok.put(`/stores/${store.id}/rule`, rule);
  const convert = (store, pointsPerStamp = 300) =>
    switchTo(store, { ...pointRule, pointsPerStamp });
  const heldBy = async (store, phone) =>
    Object.fromEntries((await store.lookUp(phone)).cards.map((card) => [card.type, card.balance]));

  test("each card ends as if it had been converted without them", async () => {
    const store = await openStore();
    const people = [
      { earned: 0, imported: 19, left: {} },
      { earned: 5, imported: 7, left: { stamp: 0, point: 1_500 } },
      { earned: 10, imported: 4, left: { stamp: 10 } },
      { earned: 2, imported: 3, left: { stamp: 0, point: 600 }, changesTo: newNumber() },
      { earned: 6, imported: 4, left: { stamp: 0, point: 1_800 } },
    ].map((one) => ({ ...one, phone: newNumber() }));
    const done = await store.commit(listOf(...people.map((one) => [one.phone, one.imported])));
    for (const { phone, earned } of people) if (earned) await store.earn(phone, earned);
    await convert(store);
    await store.changeNumber(people[3].phone, people[3].changesTo);

    expect((await store.undo(done)).body).toMatchObject({ state: "undone", shortfall: 0 });
    for (const { phone, changesTo = phone, left } of people)
      expect(await heldBy(store, changesTo)).toEqual(left);
  });

  test("spent points count as spent stamps, and points earned since stay", async () => {
    const [store, phone] = [await openStore(), newNumber()];
    const done = await store.commit(listOf([phone, 7]));
    await convert(store);
    const { cardId } = await store.earn(phone, 1_000);
    await store.owner.ok.post(`/cards/${cardId}/redeem`, { points: 600 });
    expect(await store.undo(done)).toMatchObject(refused(409, "import_spent"));
    expect((await store.undo(done, { evenIfSpent: true })).body.shortfall).toBe(2);
    expect(await heldBy(store, phone)).toEqual({ point: 50 });
  });

  test.each([
    [false, { stamp: 4, point: 600 }],
    [true, { stamp: 0, point: 1_000 }],
  ])("it finds them after a switch back to stamps (and on to points: %s)", async (again, left) => {
    const [store, phone] = [await openStore(), newNumber()];
    const done = await store.commit(listOf([phone, 7]));
    await store.earn(phone, 2);
    await convert(store);
    await switchTo(store, stampRule);
    await store.earn(phone, 4);
    if (again) await convert(store, 100);
    expect((await store.undo(done)).body.shortfall).toBe(0);
    expect(await heldBy(store, phone)).toEqual(left);
  });
});

test("a commit is refused if the rule's type changed since the preview", async () => {
  const [store, phone] = [await openStore(pointRule), newNumber()];
  const file = listOf([phone, 500]);
  await store.preview(file);
  await store.owner.ok.put(`/stores/${store.id}/rule`, stampRule);
  for (const query of [{}, { type: "point" }])
    expect(await store.commit(file, query)).toMatchObject(refused(409, "import_type_changed"));
  expect(await store.lots()).toEqual([]);
  await store.preview(file);
  expect((await store.commit(file)).body).toMatchObject({ type: "stamp", total: 500 });
});

test("a past import keeps the rows that it skipped and why, without their cells", async () => {
  const store = await openStore();
  await store.commit(listOf([newNumber(), 5], ["02-000-1002", 5]), { skipProblems: true });
  const [{ id, skippedCount }] = await store.history();
  expect(skippedCount).toBe(1);
  expect(await store.owner.ok.get(`/stores/${store.id}/imports/${id}/skipped`)).toEqual({
    problemCount: 1,
    problems: [{ row: 3, code: "phone_not_mobile", message: expect.stringContaining("010") }],
  });
});

test.each([stampRule, pointRule])(
  "new cards, which are filled and emptied in bulk, get what the posting routine gives (%j)",
  async (rule) => {
    const store = await openStore(rule);
    const [inBulk, byRoutine] = [newPhone(), newPhone()];
    const routineCard = await cardIdFor(server.scope(), store.id, byRoutine, rule.type);
    const lots =
      rule.type === "stamp"
        ? [[7]]
        : [
            [7, "2027-03-31"],
            [5, ""],
          ];
    const done = await store.commit(
      listOf(...[inBulk, byRoutine].flatMap((phone) => lots.map((lot) => [phone, ...lot]))),
    );
    const rowsOf = (phone) =>
      server.query(
        sql`select to_jsonb(c) - '{id, user_id, last_four}'::text[] as card,
                   to_jsonb(e) - '{id, card_id, undoes_id}'::text[] as entry,
                   (select to_jsonb(l) - '{id, card_id, entry_id}'::text[] from lots l where entry_id = e.id) as lot,
                   (select array_agg(points) from lot_debits where entry_id = e.id) as debits
            from cards c join ledger_entries e on e.card_id = c.id
            where user_id = (select id from users where phone = ${phone}) and kind like '%import' order by e.id`,
      );
    expect(await rowsOf(inBulk)).toHaveLength(lots.length);
    expect(await rowsOf(inBulk)).toEqual(await rowsOf(byRoutine));

    const slip = await store.earn(byRoutine, rule.type === "stamp" ? 1 : 100);
    expect(slip.cardId).toBe(routineCard);
    await store.owner.ok.post(`/ledger/${slip.entryId}/undo`);
    await store.undo(done);
    expect(await rowsOf(inBulk)).toHaveLength(lots.length * 2);
    expect(await rowsOf(inBulk)).toEqual(await rowsOf(byRoutine));
  },
);
