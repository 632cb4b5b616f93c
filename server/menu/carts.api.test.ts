import { randomUUID } from "node:crypto";

import { maxCartEditors } from "@store-stamp/contract/menu/cart";
import { dayMs, hourMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { localGateway } from "../orders/localGateway";
import { refused, times } from "../testing/client";
import { cartAt, lineOf, openGrill, stewOptions } from "../testing/grill";
import { useServer } from "../testing/useServer";

const server = useServer({ gateway: localGateway({ now: () => server.clock.now() }) });

async function waitingParty() {
  const grill = await openGrill(server);
  return { ...grill, grill, party: await grill.addParty() };
}

test("a cart starts empty at version 0, and takes a bare line", async () => {
  const { party, neck } = await waitingParty();
  expect(await party.read()).toMatchObject({ version: 0, items: [], total: 0, editable: true });
  const items = [{ menuItemId: neck.id, qty: 2 }];
  const saved = await party.client.ok.put(party.path, { version: 0, items });
  expect(saved).toMatchObject({ version: 1, items, total: 36_000 });
  expect(await party.read()).toEqual(saved);
});

test("the server prices everything: (17,000 + 2,000) × 2 is 38,000", async () => {
  const { party, addItem } = await waitingParty();
  const item = await addItem({ price: 17_000, options: stewOptions.slice(1) });
  const claimed = { ...lineOf(item, 2, "brisket"), price: 1, seenPrice: 1, lineTotal: 1 };
  expect(await party.save([claimed], { total: 1 })).toMatchObject({
    total: 38_000,
    items: [{ price: 19_000, lineTotal: 38_000, optionNames: ["brisket"] }],
  });
});

test("the same item with the same options is one line", async () => {
  const { party, stew } = await waitingParty();
  const { items } = await party.save([
    lineOf(stew, 1, "hot", "tofu"),
    lineOf(stew, 1, "mild"),
    lineOf(stew, 2, "tofu", "hot"),
  ]);
  expect(items).toMatchObject([lineOf(stew, 3, "hot", "tofu"), lineOf(stew, 1, "mild")]);
});

test("a bad cart gets a clear message and leaves the saved picks unchanged", async () => {
  const { party, belly, neck, stew } = await waitingParty();
  const other = await openGrill(server);
  const saved = await party.save([lineOf(belly, 3)], { note: "땅콩" });
  const cases = [
    [[lineOf(stew, 1, "hot", "gold")], "unknown_option", "된장찌개 has no such option"],
    [[lineOf(stew, 1, "hot", "tofu", "tofu")], "unknown_option", "no such option"],
    [[lineOf(neck, 1, "hot")], "unknown_option", "목살"],
    [[lineOf(stew)], "choice_required", "at least 1 under “맵기”"],
    [[lineOf(stew, 1, "hot", "mild")], "too_many_choices", "at most 1 under “맵기”"],
    [[lineOf(stew, 1, "hot", "egg", "tofu", "brisket")], "too_many_choices", "at most 2"],
    [[lineOf(other.neck)], "unknown_item", "not on this store's menu"],
    [[lineOf({ id: randomUUID() })], "unknown_item", "not on this store's menu"],
    [[lineOf(belly, 1)], "below_min_qty", "minimum quantity is 2"],
    [[lineOf(neck, 50), lineOf(neck, 50)], "above_max_qty", "at most 99"],
    ...[0, -1, 1.5, 100, "2"].map((qty) => [[lineOf(neck, qty)], "bad_input", "from 1 to 99"]),
    [Array(101).fill(lineOf(neck)), "bad_input", "at most 100 lines"],
  ];
  for (const [items, code, message] of cases) {
    expect(await party.put(items, { note: "" })).toMatchObject({
      status: 400,
      body: { code, message: expect.stringContaining(message) },
    });
  }
  expect((await party.put([], { note: "가".repeat(201) })).body.message).toContain("200");
  expect(await party.read()).toEqual(saved);
});

test("100 lines of 99 at the highest price add up exactly", async () => {
  const { party, addItem } = await waitingParty();
  const group = (name) => ({
    name,
    choices: Array.from({ length: 10 }, (_, n) => ({ id: name + n, name: `${n}` })),
  });
  const item = await addItem({ price: 10_000_000, options: [group("a"), group("b")] });
  const items = await times(100, (n) => lineOf(item, 99, `a${n % 10}`, `b${Math.floor(n / 10)}`));
  expect((await party.save(items)).total).toBe(99_000_000_000);
});

describe("when the menu changes", () => {
  test.each([
    ["soldOut", ({ editItem, stew }) => editItem(stew, { soldOut: true })],
    ["removed", ({ removeItem, stew }) => removeItem(stew)],
    ["changed", ({ editItem, stew }) => editItem(stew, { options: stewOptions.slice(0, 1) })],
    ["changed", ({ editItem, stew }) => editItem(stew, { minQty: 2 })],
  ])(
    "a line that is %s stays visible, outside the total, until it is taken out",
    async (flag, change) => {
      const { grill, party, stew, neck } = await waitingParty();
      const flagged = lineOf(stew, 1, "hot", "tofu");
      await party.save([flagged, lineOf(neck)]);
      await change(grill);

      const shown = {
        ...flagged,
        name: "된장찌개",
        optionNames: ["hot", "tofu"],
        flag,
        lineTotal: 0,
      };
      expect(await party.read()).toMatchObject({ items: [shown, { flag: null }], total: 18_000 });
      expect(await party.save([flagged, lineOf(neck, 2)])).toMatchObject({
        items: [shown, { qty: 2 }],
        total: 36_000,
      });
      expect((await party.save([lineOf(neck)])).items).toHaveLength(1);
    },
  );

  test("a repriced line counts at its new price, and is flagged until that is accepted", async () => {
    const { party, neck, belly, editItem } = await waitingParty();
    const { items } = await party.save([lineOf(neck, 2)]);
    await editItem(neck, { price: 19_000 });

    const flagged = { flag: "repriced", seenPrice: 18_000, price: 19_000 };
    expect(await party.read()).toMatchObject({ items: [flagged], total: 38_000 });
    expect((await party.save([...items, lineOf(belly, 2)])).items[0]).toMatchObject(flagged);
    expect((await party.save([{ ...items[0], seenPrice: 19_000 }])).items[0].flag).toBeNull();
  });

  test("a pick made just as it sold out is kept, and counts again once it is back", async () => {
    const { party, neck, editItem } = await waitingParty();
    await editItem(neck, { soldOut: true });
    expect(await party.save([lineOf(neck)])).toMatchObject({
      items: [{ flag: "soldOut" }],
      total: 0,
    });
    await editItem(neck, { soldOut: false });
    expect(await party.read()).toMatchObject({ items: [{ flag: null }], total: 18_000 });
  });
});

test("ordered picks stay as they were paid for", async () => {
  const grill = await openGrill(server, { services: { waitlist: true, order: true } });
  const customer = await server.signIn();
  const party = await grill.addParty(customer.phone);
  const { items } = await party.save([lineOf(grill.neck)]);
  await customer.ok.post("/orders", { storeId: grill.id, waitId: party.id, items, method: "card" });
  await grill.editItem(grill.neck, { soldOut: true, price: 1 });
  expect(await party.read()).toMatchObject({ state: "ordered", items, total: 18_000 });
  expect(await party.put([])).toMatchObject(refused(409, "cart_ordered"));
});

test("a companion edits the same picks, and a write on a stale version is refused", async () => {
  const { grill, party, neck, belly } = await waitingParty();
  const companion = await grill.companionOf(party);
  await party.save([lineOf(neck)], { note: "땅콩" });
  for (const version of [0, 2]) {
    const stale = await companion.client.put(party.path, { version, items: [lineOf(belly, 2)] });
    expect(stale).toMatchObject(refused(409, "cart_stale"));
  }
  await companion.save([lineOf(neck), lineOf(belly, 2)]);
  expect(await party.read()).toMatchObject({ version: 2, total: 52_000, note: "땅콩" });
});

test("a cart remembers the highest change of its latest editors", async () => {
  const { party } = await waitingParty();
  const mark = (editor, lastChange) => ({ editor, lastChange });
  await party.save([], { marks: [mark("a", 5), mark("b", 1)] });
  const { marks } = await party.save([], { marks: [mark("a", 3)] });
  expect(marks).toEqual([mark("b", 1), mark("a", 5)]);

  const crowd = await times(maxCartEditors - 1, (n) => mark(`e${n}`, 1));
  expect((await party.save([], { marks: crowd })).marks).toEqual([mark("a", 5), ...crowd]);
});

test("picks follow the wait: kept on postponing, seating and restoring, and fixed once it ends", async () => {
  const { grill, party, neck } = await waitingParty();
  await party.save([lineOf(neck)], { note: "땅콩" });
  const kept = { version: 1, total: 18_000, note: "땅콩" };
  const host = cartAt(grill.owner, party);

  await grill.addParty();
  await grill.act("postpone", party);
  for (const ending of ["cancel", "seat"]) {
    expect(await party.read()).toMatchObject({ ...kept, state: "open", editable: true });
    await grill.act(ending, party);
    expect(await host.read()).toMatchObject({ ...kept, state: "waitEnded", editable: false });
    expect(await party.put([])).toMatchObject(refused(409, "cart_closed"));
    await grill.act("restore", party);
  }
});

test("the board marks picks that changed since the version that the host read", async () => {
  const { grill, party, neck } = await waitingParty();
  const onBoard = async () => (await grill.board()).active[0];
  const see = (version) => grill.owner.ok.post(`${party.path}/seen`, { version });

  await party.save([lineOf(neck, 2)]);
  expect(await onBoard()).toMatchObject({ pickCount: 2, picksChanged: false });
  await see(1);
  await party.save([lineOf(neck, 3)]);
  await see(1);
  expect(await onBoard()).toMatchObject({ pickCount: 3, picksChanged: true });
  await see(2);
  await party.save([lineOf(neck, 3)]);
  expect(await onBoard()).toMatchObject({ picksChanged: false });
  await party.save([lineOf(neck, 3)], { note: "갑각류 알레르기" });
  expect(await onBoard()).toMatchObject({ picksChanged: true });
});

test("same as last time is the caller's last seating here, and no link shows it", async () => {
  const grill = await openGrill(server);
  const customer = await server.signIn();
  const path = `/stores/${grill.id}/last-picks`;
  async function visit(items, ending, note) {
    server.advance(hourMs);
    const party = await grill.addParty(customer.phone);
    await party.save(items, { note });
    if (ending) await grill.act(ending, party);
    return party;
  }
  await visit([lineOf(grill.belly, 2)], "seat");
  await visit([lineOf(grill.neck, 3)], "seat", "땅콩 알레르기");
  await visit([], "seat");
  await visit([lineOf(grill.belly, 5)], "cancel");
  const today = await visit([]);
  await grill.editItem(grill.neck, { price: 20_000 });

  expect(await customer.ok.get(path)).toMatchObject({
    items: [{ name: "목살", qty: 3, price: 20_000 }],
    note: "땅콩 알레르기",
  });
  expect(await (await server.signIn()).ok.get(path)).toEqual({
    items: [],
    note: "",
    visitedAt: null,
  });
  for (const link of [today, await grill.companionOf(today)]) {
    expect((await link.client.get(path)).status).toBe(403);
  }
  expect((await server.guest.get(path)).status).toBe(401);
});

test.each([
  ["deleting the account", (customer) => customer.ok.delete("/me")],
  ["30 days", () => server.advance(31 * dayMs)],
])("%s erases the picks and the note", async (_, forget) => {
  const grill = await openGrill(server);
  const customer = await server.signIn();
  const party = await grill.addParty(customer.phone);
  await party.save([lineOf(grill.neck)], { note: "땅콩 알레르기" });
  await grill.act("seat", party);
  await forget(customer);
  await server.work();
  expect(await server.query(sql`select from carts where wait_id = ${party.id}`)).toEqual([]);
});
