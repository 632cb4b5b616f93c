import { minuteMs } from "@store-stamp/contract/time/seoul";
import { displayPhone } from "@store-stamp/contract/phone";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { refused, times, withKey } from "../testing/client";
import { listOf, listsOf, sampleList } from "../testing/lists";
import { newPhone, pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";
import { advanceImports } from "./steps";
import { imports } from "./tables";

const server = useServer();

async function openStore(rule = pointRule) {
  const store = await server.openStore({ rule });
  return { ...store, ...listsOf(store) };
}

const newNumber = () => displayPhone(newPhone());
const sampleLots = [
  "010-0000-1001,617,2031-03-31",
  "010-0000-1002,3200,2031-04-30",
  "010-0000-1003,12000,",
  "010-0000-1004,10,2031-12-01",
  "010-0000-1005,640,2032-01-15",
];
const manyRows = Array.from({ length: 1_200 }, (_, index) => [`010-0000-${5000 + index}`, 10]);

async function spend(phone, store, points) {
  const customer = await server.signIn(phone);
  const card = (await customer.ok.get("/cards")).items.find(({ storeId }) => storeId === store.id);
  return customer.ok.post(`/cards/${card.id}/redeem`, { points });
}

describe("the sample lists", () => {
  test.each([
    "clean.csv",
    "korean-excel-cp949.csv",
    "semicolons-bom.csv",
    "unicode-text.txt",
    "workbook.xlsx",
  ])("%s gives 5 customers and 16,467 points", async (name) => {
    const store = await openStore();
    const { body } = await store.commit(sampleList(name));
    expect(body).toMatchObject({ customers: 5, total: 16_467, problems: [] });
    expect(await store.lots()).toEqual(sampleLots);
  });

  test("problems.csv has a named problem on every row, in the caller's language", async () => {
    const store = await openStore();
    const { body } = await store.preview(
      sampleList("problems.csv"),
      {},
      { "accept-language": "ko" },
    );
    expect(body).toMatchObject({ customers: 0, total: 0, problemCount: 7 });
    expect(body.problems.map(({ row, code }) => `${row} ${code}`)).toEqual([
      "2 phone_twice",
      "3 phone_not_mobile",
      "4 balance_negative",
      "5 balance_fraction",
      "6 phone_twice",
      "7 rounded_by_excel",
      "8 date_ambiguous",
    ]);
    expect(body.problems[2]).toMatchObject({ message: "잔액이 음수예요.", value: "-5" });
  });
});

describe("preview and commit", () => {
  test("a preview changes nothing, and a file with problems needs the choice to skip them", async () => {
    const store = await openStore();
    const [good, bad] = [newPhone(), newNumber()];
    const list = listOf([good, 100], [bad, -1]);
    expect((await store.preview(list)).body).toMatchObject({
      customers: 1,
      total: 100,
      importId: null,
    });
    const refusal = await store.commit(list);
    expect(refusal).toMatchObject(refused(409, "import_has_problems"));
    expect(refusal.body.message).toContain("Row 3: The balance is negative.");
    expect(await server.query(sql`select id from users where phone = ${good}`)).toEqual([]);
    expect(await store.history()).toEqual([]);

    await store.commit(list, { skipProblems: true });
    expect(await store.lots()).toEqual([`${displayPhone(good)},100,`]);
  });

  test("an unclear column cannot be skipped, and a file that is no list is refused", async () => {
    const store = await openStore();
    const unclear = await store.commit(`${newNumber()},5`, { skipProblems: true });
    expect(unclear).toMatchObject(refused(409, "import_has_problems"));
    const cutShort = sampleList("workbook.xlsx").subarray(0, 3_000);
    expect(await store.commit(cutShort)).toMatchObject(refused(400, "unreadable_file"));
    expect(await store.commit(Buffer.alloc(20 * 2 ** 20 + 1))).toMatchObject(
      refused(413, "too_large"),
    );
  });

  test("it sends no notice and counts as no visit", async () => {
    const store = await openStore();
    const customer = await server.signIn();
    await store.commit(listOf([customer.phone, 100]));
    expect(await server.messagesTo(customer.phone)).toEqual([]);
    const [card] = (await customer.ok.get("/cards")).items;
    const { items } = await customer.ok.get(`/cards/${card.id}/ledger`);
    expect(items).toMatchObject([{ delta: 100, reason: "adjust", kind: "import" }]);
    expect(
      await server.query(
        sql`select id from ledger_entries where card_id = ${card.id} and visit_day is not null`,
      ),
    ).toEqual([]);
  });

  test("the same rows again change nothing, in any spelling and among new ones", async () => {
    const store = await openStore();
    await store.commit(sampleList("clean.csv"));
    const again = await store.commit(sampleList("workbook.xlsx"), { existing: "add" });
    expect(again.body).toMatchObject({ importId: null, problems: [], unchanged: { customers: 5 } });
    await store.commit(`${sampleList("clean.csv").toString().trim()}\n010-0000-1006,1,`);
    expect(await store.lots()).toEqual([...sampleLots, "010-0000-1006,1,"]);
    expect(await store.history()).toMatchObject([{ customers: 1, total: 1 }, { customers: 5 }]);
  });

  test("commits of one file at the same moment import it once", async () => {
    const store = await openStore();
    const replies = await times(3, () => store.commit(listOf(...manyRows), { existing: "add" }));
    expect(replies.filter(({ body }) => body.importId)).toHaveLength(1);
    expect(await store.history()).toMatchObject([{ state: "applied", total: 12_000 }]);
  });

  test("a retry gets the first reply, which is stored without the file's numbers", async () => {
    const store = await openStore();
    const send = (list) => store.commit(list, { skipProblems: true }, withKey("list"));
    const list = listOf([newNumber(), 5], ["02-000-1002", 5]);
    const { body } = await send(list);
    expect((await send(list)).body).toEqual(body);
    expect(JSON.stringify(body)).not.toMatch(/-1002|010-/);
    expect(await send(listOf([newNumber(), 5]))).toMatchObject(refused(422, "key_reused"));
  });

  test("a balance that is already here is a problem until the owner adds or replaces", async () => {
    const store = await openStore();
    const [added, replaced] = [newNumber(), newNumber()];
    for (const phone of [added, replaced]) await store.earn(phone, 10_000);
    const { body } = await store.preview(listOf([added, 70]));
    expect(body).toMatchObject({
      problems: [{ row: 2, code: "has_balance" }],
      existing: { customers: 1, total: 500 },
    });
    expect(await store.commit(listOf([added, 70]))).toMatchObject({ status: 409 });

    await store.commit(listOf([added, 70]), { existing: "add" });
    for (const points of [70, 80, 70])
      await store.commit(listOf([replaced, points]), { existing: "replace" });
    expect(await store.lots()).toEqual([`${added},570,`, `${replaced},70,`]);
  });

  test("a blank date means never, and a list without dates follows the store's rule", async () => {
    const store = await openStore({ ...pointRule, pointExpiryDays: 30 });
    const [blank, undated] = [newNumber(), newNumber()];
    await store.commit(listOf([blank, 5, ""]));
    await store.commit(`phone,points\n${undated},5`);
    expect(await store.lots()).toEqual([`${blank},5,`, `${undated},5,2027-02-07`]);
  });

  test("replaced stamps keep the goal that their card was filling under", async () => {
    const store = await openStore(stampRule);
    const customer = await server.signIn();
    await store.earn(customer.phone, 2);
    await store.owner.ok.put(`/stores/${store.id}/rule`, { ...stampRule, stampsForReward: 12 });
    await store.commit(`전화번호,스탬프\n${customer.phone},10개`, { existing: "replace" });
    expect((await customer.ok.get("/cards")).items).toMatchObject([
      { balance: 10, threshold: 10, redeemable: true },
    ]);
  });

  test("only the owner and the operator reach a store's lists", async () => {
    const [store, other] = [await openStore(), await openStore()];
    const list = listOf([newNumber(), 5]);
    const done = await listsOf(store, server.operator).commit(list);
    expect(done.body.customers).toBe(1);
    for (const [client, status] of [
      [await server.hire(store), 403],
      [other.owner, 404],
      [server.guest, 401],
    ]) {
      expect(await listsOf(store, client).preview(list)).toMatchObject({ status });
      expect(await listsOf(store, client).undo(done)).toMatchObject({ status });
      for (const path of ["imports", "exports/customers", "exports/ledger", "card-types"])
        expect(await client.get(`/stores/${store.id}/${path}`)).toMatchObject({ status });
    }
    expect(await other.undo(done)).toMatchObject({ status: 404 });
  });
});

describe("an import that is cut short", () => {
  test("after its commit it is finished by the due work, and earning goes on meanwhile", async () => {
    const store = await openStore();
    await store.commit(listOf(...manyRows), { background: true });
    await advanceImports.run(server.scope());
    const [{ state, progress }] = await store.history();
    expect([state, progress > 0, progress < 1_200]).toEqual(["applying", true, true]);
    expect(await store.commit(listOf([newNumber(), 5]))).toMatchObject(
      refused(409, "import_under_way"),
    );
    await store.earn(manyRows.at(-1)[0], 1_000);

    await server.work();
    expect(await store.history()).toMatchObject([{ state: "applied", progress: 1_200 }]);
    expect((await store.lots()).slice(-2)).toEqual(["010-0000-6198,10,", "010-0000-6199,60,"]);
    expect(await server.query(sql`select position from import_batches`)).toEqual([]);
  });

  test("before its commit it is dropped, and holds up no later one", async () => {
    const store = await openStore();
    const { db, now } = server.scope();
    await db.insert(imports).values({
      storeId: store.id,
      fileName: "",
      type: "point",
      replaces: false,
      state: "staging",
      createdAt: now,
    });
    server.advance(10 * minuteMs);
    await server.work();
    expect(await store.commit(listOf([newNumber(), 5]))).toMatchObject({ status: 200 });
  });
});

describe("undo", () => {
  test("it takes back what was given, once, and the list can then be imported again", async () => {
    const store = await openStore();
    const done = await store.commit(listOf(...manyRows));
    await store.earn(manyRows[0][0], 1_000);
    for (let attempt = 0; attempt < 2; attempt += 1)
      expect((await store.undo(done, {}, withKey("undo"))).body).toMatchObject({
        state: "undone",
        shortfall: 0,
      });
    expect(await store.lots()).toEqual(["010-0000-5000,50,"]);
    expect(await store.undo(done)).toMatchObject(refused(409, "import_already_undone"));
    expect((await store.commit(listOf(manyRows[1]))).body.importId).not.toBeNull();
  });

  test("it gives replaced points back with their dates, the later import first", async () => {
    const store = await openStore();
    const phone = newNumber();
    const first = await store.commit(
      listOf([phone, 500, "2027-03-31"], [phone, 300, "2027-04-30"]),
    );
    const second = await store.commit(listOf([phone, 9]), { existing: "replace" });
    expect(await store.undo(first, { evenIfSpent: true })).toMatchObject(
      refused(409, "import_replaced_since"),
    );
    await store.undo(second);
    expect(await store.lots()).toEqual([`${phone},300,2027-04-30`, `${phone},500,2027-03-31`]);
    await store.undo(first);
    expect(await store.lots()).toEqual([]);
  });

  test("once points are spent it asks first, and then takes what is left", async () => {
    const store = await openStore();
    const [spender, saver] = [newNumber(), newNumber()];
    const done = await store.commit(listOf([spender, 1_000], [saver, 1_000]));
    await spend(spender, store, 400);
    expect(await store.undo(done)).toMatchObject(refused(409, "import_spent"));
    expect(await store.lots()).toEqual([`${spender},600,`, `${saver},1000,`]);
    expect((await store.undo(done, { evenIfSpent: true })).body.shortfall).toBe(400);
    expect(await store.lots()).toEqual([`${spender},0,`]);
  });

  test("what has expired is not taken a second time", async () => {
    const store = await openStore();
    const phone = newNumber();
    const done = await store.commit(listOf([phone, 500, "2027-01-09"]));
    await store.earn(phone, 2_000);
    server.setTime("2027-01-10 00:00");
    expect((await store.undo(done)).body).toMatchObject({ state: "undone", shortfall: 0 });
    expect(await store.lots()).toEqual([`${phone},100,`]);
  });

  test("a deleted account neither holds it up nor gets anything back", async () => {
    const store = await openStore();
    const customer = await server.signIn();
    await store.earn(customer.phone, 10_000);
    const done = await store.commit(listOf([customer.phone, 900]), { existing: "replace" });
    await customer.ok.delete("/me");
    expect((await store.undo(done)).body).toMatchObject({ state: "undone" });
    expect(await server.query(sql`select balance from cards where store_id = ${store.id}`)).toEqual(
      [{ balance: 0 }],
    );
  });
});
