import { maxMenuItems } from "@store-stamp/contract/menu/item";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { tally, times } from "../testing/client";
import { lineOf, openGrill } from "../testing/grill";
import { useServer } from "../testing/useServer";

const server = useServer();

test("of writes on one version, one wins, whether or not the cart exists yet", async () => {
  const grill = await openGrill(server);
  const party = await grill.addParty();
  for (const version of [0, 1]) {
    const replies = await times(10, (n) =>
      party.client.put(party.path, { version, items: [lineOf(grill.neck, n + 1)] }),
    );
    expect(tally(replies)).toEqual({ 200: 1, 409: 9 });
    expect(await party.read()).toEqual(replies.find(({ status }) => status === 200).body);
  }
});

test("ten phones that add at once, and again after a 409, lose nothing", async () => {
  const grill = await openGrill(server);
  const party = await grill.addParty();
  await times(10, async () => {
    for (let status = 409; status === 409;) {
      const { version, items } = await party.read();
      const body = { version, items: [...items, lineOf(grill.neck)] };
      ({ status } = await party.client.put(party.path, body));
    }
  });
  expect(await party.read()).toMatchObject({ version: 10, items: [{ qty: 10 }], total: 180_000 });
});

test("a change that races the host's 'seen' stays marked", async () => {
  const grill = await openGrill(server);
  await times(10, async () => {
    const party = await grill.addParty();
    await party.save([lineOf(grill.neck)]);
    await Promise.all([
      party.client.ok.put(party.path, { version: 1, items: [lineOf(grill.neck, 2)] }),
      grill.owner.ok.post(`${party.path}/seen`, { version: 1 }),
    ]);
    expect((await party.read()).unseen).toBe(true);
  });
});

test("a pick that races the account's deletion is not left behind", async () => {
  const grill = await openGrill(server);
  await times(8, async () => {
    const customer = await server.signIn();
    const party = await grill.addParty(customer.phone);
    await Promise.all([
      customer.ok.delete("/me"),
      party.client.put(party.path, { version: 0, items: [], note: "땅콩" }),
    ]);
    expect(await server.query(sql`select from carts where wait_id = ${party.id}`)).toEqual([]);
  });
});

test("items added at once fill the menu exactly, and keep every category", async () => {
  const store = await server.openStore();
  const add = (category) =>
    store.owner.post(`/stores/${store.id}/menu`, { category, name: "메뉴", price: 1 });
  expect(tally(await times(5, (n) => add(`첫 ${n}`)))).toEqual({ 200: 5 });
  await server.query(sql`
    insert into menu_items (store_id, category, position, name, price, changed_in)
    select ${store.id}, '첫 0', -n, 'n', 1, 1 from generate_series(9, ${maxMenuItems}::int) n`);
  expect(tally(await times(10, (n) => add(`끝 ${n}`)))).toEqual({ 200: 3, 409: 7 });
});
