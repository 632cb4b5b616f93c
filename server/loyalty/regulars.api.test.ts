import { readFileSync } from "node:fs";

import { displayPhone, maskPhone } from "@store-stamp/contract/phone";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { rows } from "../db/query";
import { refused, withKey } from "../testing/client";
import { listOf, listsOf } from "../testing/lists";
import { newPhone, pointRule } from "../testing/people";
import { counterOf } from "../testing/regulars";
import { useServer } from "../testing/useServer";

const server = useServer();
const openStore = async (fields) => counterOf(await server.openStore(fields));

describe("a name and a memo", () => {
  test("any of the staff write them, and only that store sees them", async () => {
    const [store, other] = [await openStore(), await openStore()];
    const [employee, customer] = [await server.hire(store), await server.signIn()];
    for (const { earn } of [store, other]) await earn(customer.phone);
    const path = `/stores/${store.id}/customers/${customer.id}`;
    const noted = { name: "김가온", memo: "오트밀크" };
    expect(await employee.ok.patch(path, { name: " 김가온 " })).toEqual({
      ...noted,
      memo: "",
      customerId: customer.id,
    });
    await store.owner.ok.patch(path, { memo: noted.memo });

    expect(await store.lookUp(customer.phone)).toMatchObject(noted);
    expect((await store.lastFour(customer.phone)).customer).toMatchObject(noted);
    for (const words of ["가온", "오트"])
      expect(await store.list({ words })).toMatchObject([{ id: customer.id, name: noted.name }]);
    expect(await other.lookUp(customer.phone)).toMatchObject({ name: "", memo: "" });
    expect(await other.list({ words: "가온" })).toEqual([]);
    expect((await other.owner.patch(path, { name: "남" })).status).toBe(404);
    expect((await customer.patch(path, { name: "나" })).status).toBe(403);
    expect((await store.owner.patch(path, { name: "가".repeat(41) })).status).toBe(400);
    expect((await store.owner.patch(path.replace(customer.id, employee.id), noted)).status).toBe(
      404,
    );
    expect(await store.owner.ok.patch(path, { memo: "" })).toEqual({
      ...noted,
      memo: "",
      customerId: customer.id,
    });
  });

  test("an edit does not overwrite a colleague's newer one", async () => {
    const [store, phone] = [await openStore(), newPhone()];
    await store.earn(phone);
    await store.note(phone, { memo: "땅콩 알레르기", saw: { memo: "" } });
    expect(await store.note(phone, { memo: "창가 자리", saw: { memo: "" } })).toMatchObject(
      refused(409, "changed_meanwhile"),
    );
    await store.note(phone, { name: "박누리", saw: { name: "" } });
    expect(await store.lookUp(phone)).toMatchObject({ name: "박누리", memo: "땅콩 알레르기" });
  });

  test("an erasure takes them out of the replies kept for retries", async () => {
    const store = await openStore();
    const leaver = await server.signIn();
    await store.earn(leaver.phone);
    const note = () =>
      store.owner.patch(
        `/stores/${store.id}/customers/${leaver.id}`,
        { name: "한새봄" },
        withKey("k"),
      );
    expect((await note()).body.name).toBe("한새봄");
    await leaver.ok.delete("/me");
    expect((await note()).status).toBe(404);
    expect(
      await server.query(sql`select reply from idempotency_keys where reply::text like '%한새봄%'`),
    ).toEqual([]);
  });

  test("they go with an erasure, as does the number from another's memo", async () => {
    const store = await openStore();
    const [leaver, friend] = [await server.signIn(), newPhone()];
    for (const phone of [leaver.phone, friend]) await store.earn(phone);
    await store.note(leaver.phone, { name: "김가온", memo: "오트밀크" });
    await store.note(friend, { memo: `가족 ${displayPhone(leaver.phone)}` });
    await leaver.ok.delete("/me");
    expect(
      await server.query(sql`select name, memo from regulars where store_id = ${store.id}`),
    ).toEqual([{ name: null, memo: "가족 010-****-****" }]);
  });
});

describe("the list", () => {
  test("it sorts by last visit, visits and balance, and finds those who stopped coming", async () => {
    const store = await openStore();
    const [gone, often, rich, imported] = [newPhone(), newPhone(), newPhone(), newPhone()];
    const visit = async (day, phone, stamps) => {
      server.setTime(`${day} 12:00`);
      await store.earn(phone, stamps);
    };
    await visit("2027-01-08", gone, 2);
    await visit("2027-01-09", gone, 2);
    server.setTime("2027-01-10 12:00");
    await listsOf(store).commit(listOf([imported, 1]));
    await visit("2027-02-08", rich, 9);
    for (const day of ["2027-03-08", "2027-03-09", "2027-03-10"]) await visit(day, often, 1);

    const listed = async (body) => (await store.list(body)).map(({ maskedPhone }) => maskedPhone);
    for (const [body, phones] of [
      [{}, [often, rich, imported, gone]],
      [{ sort: "lastVisit" }, [often, rich, gone, imported]],
      [{ sort: "visits" }, [often, gone, rich, imported]],
      [{ sort: "balance" }, [rich, gone, often, imported]],
      [{ awayDays: 30, sort: "visits" }, [gone, rich, imported]],
      [{ awayDays: 60 }, [gone]],
      [{ awayDays: 90 }, []],
    ])
      expect(await listed(body), JSON.stringify(body)).toEqual(phones.map(maskPhone));
    expect((await store.list())[0]).toMatchObject({ visits: 3, lastVisitDay: "2027-03-10" });
  });

  test.each(["newest", "lastVisit", "visits", "balance"])(
    "by %s, its pages hold everyone once",
    async (sort) => {
      const store = await openStore();
      const listed = Array.from({ length: 70 }, (_, index) => [
        `010-0000-${6000 + index}`,
        index % 4,
      ]);
      await listsOf(store).commit(listOf(...listed));
      const ids = [];
      for (let cursor; cursor !== null;) {
        const page = await store.owner.ok.post(`/stores/${store.id}/customers/search`, {
          sort,
          cursor,
        });
        ids.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      }
      expect([ids.length, new Set(ids).size]).toEqual([70, 70]);
    },
  );

  test("a customer with both kinds of card is one, whose visit on the day of the switch is one", async () => {
    const [store, phone] = [await openStore(), newPhone()];
    await store.earn(phone, 10);
    await store.owner.ok.put(`/stores/${store.id}/rule`, pointRule);
    for (const time of ["2027-01-08 13:00", "2027-01-09 13:00"]) {
      server.setTime(time);
      await store.earn(phone, 1_000);
    }
    expect(await store.list({ sort: "balance" })).toMatchObject([{ visits: 2, cards: [{}, {}] }]);
    expect(await store.lookUp(phone)).toMatchObject({ visits: 2, lastVisitDay: "2027-01-09" });
  });
});

describe("a card with no balance and no entry that stands", () => {
  test("an undone slip ties with no regular, and is in no list or export until it earns again", async () => {
    const store = await openStore();
    const [regular, slip] = ["010-0000-5678", "010-0001-5678"];
    await store.earn(regular, 3);
    const { entryId } = await store.earn(slip);
    const { customerId } = await store.lookUp(slip);
    expect((await store.lastFour(slip)).matches).toBe(2);
    await store.owner.ok.post(`/ledger/${entryId}/undo`);

    expect(await store.lastFour(slip)).toMatchObject({
      matches: 1,
      customer: { cards: [{ balance: 3 }] },
    });
    expect(await store.lookUp(slip)).toMatchObject({ customerId: null, cards: [], visits: 0 });
    expect(await store.list()).toHaveLength(1);
    expect(await listsOf(store).lots()).toEqual([`${regular},3`]);
    // The screen from which it was undone stays open.
    expect((await store.owner.ok.post("/counter/look-up", { customerId })).cards).toHaveLength(1);
    await store.earn(slip);
    expect(await store.list()).toHaveLength(2);
  });

  test("an undone import leaves nobody, but someone who has spent all their stamps stays", async () => {
    const [store, spender] = [await openStore(), newPhone()];
    const { cardId } = await store.earn(spender, 10);
    await store.owner.ok.post(`/cards/${cardId}/redeem`);
    const done = await listsOf(store).commit(listOf([newPhone(), 4], [newPhone(), 0]));
    expect(await store.list()).toHaveLength(3);
    await listsOf(store).undo(done);
    expect(await store.list()).toMatchObject([{ maskedPhone: maskPhone(spender) }]);
  });
});

describe("a change of number", () => {
  test("it takes both cards, waiting vouchers, visits, name and memo, and leaves nobody behind", async () => {
    const store = await openStore();
    const [before, after] = [await server.signIn(), await server.signIn()];
    const { cardId } = await store.earn(before.phone, 10);
    await store.earn(before.phone, 10);
    const { voucher } = await before.ok.post(`/cards/${cardId}/redeem`);
    await store.owner.ok.put(`/stores/${store.id}/rule`, pointRule);
    server.setTime("2027-01-09 12:00");
    await store.earn(before.phone, 10_000);
    await store.note(before.phone, { name: "김가온", memo: "오트밀크" });
    server.setTime("2027-01-10 12:00");
    await store.earn(after.phone, 1_000);
    await store.note(after.phone, { memo: "번호 바뀜" });

    expect(
      await store.owner.ok.post(`/cards/${cardId}/move`, { phone: after.phone }),
    ).toMatchObject({
      ...{ moved: 10, balance: 0, target: { balance: 10 } },
      alsoMoved: { cards: [{ type: "point", moved: 500 }], vouchers: 1 },
    });
    const moved = await store.lookUp(after.phone);
    expect(moved).toMatchObject({
      ...{ name: "김가온", memo: "번호 바뀜\n오트밀크", visits: 3 },
      waitingVouchers: [{ id: voucher.id }],
    });
    expect(moved.cards.map(({ balance }) => balance).sort()).toEqual([10, 550]);
    expect(await store.list()).toMatchObject([{ id: after.id }]);
    expect(await store.lookUp(before.phone)).toMatchObject({ customerId: null, name: "" });
    await store.owner.ok.post(`/vouchers/${voucher.id}/use`);
  });

  test("an empty card's visits move too, and back, and the old number starts afresh", async () => {
    const [store, first, second] = [await openStore(), newPhone(), newPhone()];
    const { cardId } = await store.earn(first, 10);
    await store.owner.ok.post(`/cards/${cardId}/redeem`);
    const { target } = await store.owner.ok.post(`/cards/${cardId}/move`, { phone: second });
    server.setTime("2027-01-09 12:00");
    await store.earn(first);
    expect(await store.lookUp(first)).toMatchObject({ visits: 1 });
    await store.owner.ok.post(`/cards/${target.cardId}/move`, { phone: first });
    expect(await store.list()).toMatchObject([{ maskedPhone: maskPhone(first), visits: 2 }]);
  });

  test.each([
    ["by itself", ({ entryId }) => [entryId]],
    ["with its card", () => undefined],
  ])("an earn that moved %s is reviewed once", async (_, chosen) => {
    const store = await openStore();
    const review = (author) =>
      author.post("/reviews", { storeId: store.id, rating: 5, text: "커피가 정말 맛있었어요." });
    const move = (earn, { phone }) =>
      store.owner.ok.post(`/cards/${earn.cardId}/move`, { phone, entryIds: chosen(earn) });
    const [first, second, third] = [
      await server.signIn(),
      await server.signIn(),
      await server.signIn(),
    ];

    const { target } = await move(await store.earn(first.phone), second);
    expect(await review(first)).toMatchObject(refused(409, "no_visit"));
    expect((await review(second)).status).toBe(200);
    const [arrival] = (await second.ok.get(`/cards/${target.cardId}/ledger`)).items;
    await move({ cardId: target.cardId, entryId: arrival.id }, third);
    expect(await review(third)).toMatchObject(refused(409, "already_reviewed"));
  });
});

test("the migration works out visits and the origins of moved earns from an older ledger", async () => {
  const [store, regular] = [await openStore(), newPhone()];
  const earns = [await store.earn(regular, 1), await store.earn(regular, 2)];
  const move = async (cardId, entryIds) =>
    (await store.owner.ok.post(`/cards/${cardId}/move`, { phone: newPhone(), entryIds })).target
      .cardId;
  const movedTo = await move(
    earns[0].cardId,
    earns.map(({ entryId }) => entryId),
  );
  await move(movedTo, [(await store.owner.ok.get(`/cards/${movedTo}/ledger`)).items[0].id]);
  await listsOf(store).commit(listOf([newPhone(), 0]));

  const migration = readFileSync(
    new URL("../db/migrations/0006_regulars.sql", import.meta.url),
    "utf8",
  );
  const read = async (db) =>
    rows(
      db,
      sql`select to_jsonb(c) as card, array(select origin_id from ledger_entries where card_id = c.id order by id)::text
                 from cards c where store_id = ${store.id} order by id`,
    );
  const rolledBack = server.scope().db.transaction(async (db) => {
    const before = await read(db);
    await db.execute(sql`update ledger_entries set origin_id = null`);
    await db.execute(
      sql`update cards set visits = 0, first_visit_day = null, last_visit_day = null, is_imported = false, is_void = false`,
    );
    for (const statement of migration.split("--> statement-breakpoint").slice(-2))
      await db.execute(sql.raw(statement));
    expect(await read(db)).toEqual(before);
    db.rollback();
  });
  await expect(rolledBack).rejects.toThrow("Rollback");
});
