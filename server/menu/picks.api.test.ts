import { expect, test } from "vitest";

import { refused } from "../testing/client";
import { cartAt, lineOf, openGrill } from "../testing/grill";
import { useServer } from "../testing/useServer";

const server = useServer();

const large = { name: "양", choices: [{ id: "large", name: "곱빼기", priceDelta: 2_000 }] };

test.each([
  ["sells out", (grill, dish) => grill.editItem(dish, { soldOut: true })],
  ["is repriced and renamed", (grill, dish) => grill.editItem(dish, { price: 1, name: "딴것" })],
  ["is deleted", (grill, dish) => grill.removeItem(dish)],
])("seated at 38,000, then the dish %s: 38,000, also as an order", async (_, change) => {
  const grill = await openGrill(server, { services: { waitlist: true, order: true } });
  const dish = await grill.addItem({ name: "갈비", price: 16_000, options: [large] });
  const customer = await server.signIn();
  const wait = await grill.addParty(customer.phone);
  const cart = cartAt(customer, wait);
  await cart.save([lineOf(dish, 2, "large"), lineOf(grill.neck)]);
  await grill.editItem(dish, { price: 17_000 });
  await grill.editItem(grill.neck, { soldOut: true });
  await grill.act("seat", wait);
  await change(grill, dish);
  await grill.editItem(grill.neck, { soldOut: false });

  const fixed = { name: "갈비", price: 19_000, qty: 2 };
  expect(await cart.read()).toMatchObject({
    total: 38_000,
    items: [{ ...fixed, flag: null }, { flag: "soldOut" }],
  });
  const order = { storeId: grill.id, waitId: wait.id, method: "card", expectedTotal: 38_000 };
  expect(await customer.ok.post("/orders", order)).toMatchObject({ total: 38_000, items: [fixed] });
  expect((await cart.read()).total).toBe(38_000);
});

test("a party put back in line is priced by today's menu again", async () => {
  const grill = await openGrill(server);
  const party = await grill.addParty();
  await party.save([lineOf(grill.neck)]);
  await grill.act("seat", party);
  await grill.editItem(grill.neck, { price: 20_000 });
  await grill.act("restore", party);
  expect(await party.read()).toMatchObject({ total: 20_000, items: [{ flag: "repriced" }] });
});

test("a renamed choice flags its lines until the party chooses again", async () => {
  const grill = await openGrill(server);
  const dish = await grill.addItem({ options: [large] });
  const party = await grill.addParty();
  const line = lineOf(dish, 1, "large");
  await party.save([line]);
  await grill.editItem(dish, {
    options: [{ ...large, choices: [{ ...large.choices[0], name: "아주 맵게" }] }],
  });

  const flagged = { flag: "changed", optionNames: ["곱빼기"] };
  expect((await party.read()).items).toMatchObject([flagged]);
  expect((await party.save([line, lineOf(grill.neck)])).items[0]).toMatchObject(flagged);
  await party.save([]);
  expect((await party.save([{ ...line, seenNames: ["곱빼기"] }])).items).toMatchObject([flagged]);
  expect((await party.save([{ ...line, seenNames: ["아주 맵게"] }])).items).toMatchObject([
    { flag: null, optionNames: ["아주 맵게"] },
  ]);
});

test("two notes may pass the length together, though neither may alone", async () => {
  const party = await (await openGrill(server)).addParty();
  const [first, second] = ["가", "나"].map((letter) => letter.repeat(200));
  await party.save([], { note: first });
  expect((await party.put([], { note: `${first}\n${second}다` })).status).toBe(400);
  expect((await party.save([], { note: `${first}\n${second}` })).note).toHaveLength(401);
});

test("done picking stands until the lines change, and first picks are not `changed`", async () => {
  const grill = await openGrill(server);
  const party = await grill.addParty();
  const row = async () => (await grill.board()).active[0];
  await party.save([lineOf(grill.neck)]);
  await party.save([lineOf(grill.neck, 2)], { done: true, note: "땅콩" });
  expect(await row()).toMatchObject({ picksChanged: false, donePicking: true, note: "땅콩" });
  expect((await party.save([lineOf(grill.neck, 2)])).done).toBe(true);
  await party.save([lineOf(grill.neck, 3)]);
  expect(await row()).toMatchObject({ picksChanged: true, donePicking: false });
});

test("no choice can take a dish's price below zero", async () => {
  const grill = await openGrill(server);
  const less = (...deltas) => [
    {
      name: "빼기",
      max: 2,
      choices: deltas.map((priceDelta, n) => ({ name: `${n}`, priceDelta })),
    },
  ];
  const dish = await grill.addItem({ price: 1_000, options: less(-500, -500, -500) });
  const added = { category: "고기", name: "공짜", price: 999, options: less(-500, -500) };
  for (const reply of [
    await grill.owner.post(`/stores/${grill.id}/menu`, added),
    await grill.owner.patch(`/menu/${dish.id}`, { price: 999 }),
    await grill.owner.patch(`/menu/${dish.id}`, { options: less(-1_001) }),
  ]) {
    expect(reply).toMatchObject(refused(400, "bad_input"));
    expect(reply.body.message).toContain("below zero");
  }
});

test("a dish, a choice and a category may have English names", async () => {
  const grill = await openGrill(server);
  const { version } = await grill.menu();
  const dish = await grill.addItem({
    ...{ name: "갈비", nameEn: "Ribs", categoryEn: "Meat" },
    options: [{ ...large, choices: [{ ...large.choices[0], nameEn: "Large" }] }],
  });
  const categories = async () => (await grill.menu()).items.map(({ categoryEn }) => categoryEn);
  expect(await categories()).toEqual(["Meat", "Meat", "Meat", ""]);
  expect((await grill.menu(version)).items).toHaveLength(4);

  const party = await grill.addParty();
  expect((await party.save([lineOf(dish, 1, "large")])).items).toMatchObject([
    { name: "갈비", nameEn: "Ribs", optionNames: ["곱빼기"], optionNamesEn: ["Large"] },
  ]);

  await grill.editItem(dish, { category: "식사" });
  expect(await categories()).toEqual(["Meat", "Meat", "", ""]);
  const rename = (body) => grill.owner.ok.post(`/stores/${grill.id}/menu/rename-category`, body);
  await rename({ from: "고기", to: "구이" });
  await rename({ from: "식사", to: "식사", toEn: "Meals" });
  expect(await categories()).toEqual(["Meat", "Meat", "Meals", "Meals"]);
  await rename({ from: "식사", to: "구이" });
  expect(await categories()).toEqual(["Meat", "Meat", "Meat", "Meat"]);
});
