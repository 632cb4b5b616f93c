import { maxMenuItems } from "@store-stamp/contract/menu/item";
import { dayMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { refused } from "../testing/client";
import { lineOf, openGrill } from "../testing/grill";
import { uploadPhoto } from "../testing/pictures";
import { useServer } from "../testing/useServer";

const server = useServer();

const namesIn = async (grill) =>
  (await grill.menu()).items.map(({ category, name }) => `${category}/${name}`);

test("a bare item gets defaults, and anyone can read it", async () => {
  const store = await server.openStore();
  const path = `/stores/${store.id}/menu`;
  expect(await server.guest.ok.get(path)).toEqual({ version: 0, whole: true, items: [] });

  const fields = { category: "커피", name: "라테", price: 4_500 };
  const { id } = await store.owner.ok.post(path, fields);
  expect((await server.guest.ok.get(path)).items).toEqual([
    {
      id,
      ...fields,
      nameEn: "",
      categoryEn: "",
      description: "",
      photo: null,
      soldOut: false,
      minQty: 1,
      options: [],
    },
  ]);
});

test("a change touches only the fields that it names", async () => {
  const grill = await openGrill(server);
  expect(await grill.editItem(grill.stew, { soldOut: true })).toEqual({
    ...grill.stew,
    soldOut: true,
  });
  expect(await grill.editItem(grill.belly, {})).toEqual(grill.belly);
});

test("a poll carries nothing, then the changed item, and all only once the shape changes", async () => {
  const grill = await openGrill(server);
  const { version } = await grill.menu();
  expect(await grill.menu(version)).toEqual({ version, whole: false, items: [] });

  const soldOut = await grill.editItem(grill.neck, { soldOut: true });
  expect(await grill.menu(version)).toEqual({
    version: version + 1,
    whole: false,
    items: [soldOut],
  });

  await grill.removeItem(grill.belly);
  const whole = { version: version + 2, whole: true, items: [soldOut, grill.stew] };
  expect(await grill.menu(version + 1)).toEqual(whole);
  // A copy from the future was read before a backup was restored.
  expect(await grill.menu(version + 50)).toEqual(whole);
});

test("categories and items keep their order through moves, renames and removals", async () => {
  const grill = await openGrill(server);
  const arrange = (body) => grill.owner.ok.put(`/stores/${grill.id}/menu/order`, body);
  const rename = (from, to) =>
    grill.owner.post(`/stores/${grill.id}/menu/rename-category`, { from, to });
  const rind = await grill.addItem({ name: "껍데기" });
  const other = await openGrill(server);

  await arrange({ itemIds: [rind.id, other.neck.id, grill.belly.id, rind.id] });
  expect(await namesIn(grill)).toEqual([
    "고기/껍데기",
    "고기/목살",
    "고기/생삼겹살",
    "식사/된장찌개",
  ]);
  expect(await namesIn(other)).toEqual(["고기/생삼겹살", "고기/목살", "식사/된장찌개"]);

  await arrange({ categories: ["식사", "없는 분류", "고기"] });
  await rename("고기", '구이, "특선"');
  await grill.editItem(rind, { category: "식사" });
  expect(await namesIn(grill)).toEqual([
    "식사/된장찌개",
    "식사/껍데기",
    '구이, "특선"/목살',
    '구이, "특선"/생삼겹살',
  ]);

  await rename("식사", '구이, "특선"');
  await grill.addItem({ category: "식사", name: "냉면" });
  expect((await namesIn(grill)).at(-1)).toBe("식사/냉면");
  expect(await rename("고기", "밥")).toMatchObject(refused(404, "not_found"));
  const preview = await server.guest.ok.get(`/stores/${grill.id}/menu/preview`);
  expect(preview).toEqual({ itemCount: 5, items: (await grill.menu()).items.slice(0, 4) });
});

test("a choice keeps its id through a rewrite, so carts keep the choice", async () => {
  const grill = await openGrill(server);
  const size = (...names) => ({
    options: [{ name: "크기", min: 1, choices: names.map((name) => ({ name })) }],
  });
  const item = await grill.addItem(size("소", "대"));
  const large = item.options[0].choices[1];
  const party = await grill.addParty();
  await party.save([lineOf(item, 1, large.id)]);

  await grill.editItem(item, size("중", "대"));
  await grill.editItem(item, {
    options: [{ name: "양", choices: [{ id: large.id, name: "대" }] }],
  });
  expect((await party.read()).items).toMatchObject([{ optionNames: ["대"], flag: null }]);
});

const one = [{ name: "a" }];
test.each([
  [{ name: " " }, "name must be 1 to 60"],
  [{ price: -1 }, "price must be a whole number"],
  [{ price: 10.5 }, "price must be a whole number"],
  [{ minQty: 100 }, "minimum quantity"],
  [{ options: [{ name: "g", choices: [] }] }, "1 to 20 choices"],
  [{ options: [{ name: "g", min: 2, max: 2, choices: one }] }, "fewest choices"],
  [{ options: [{ name: "g", choices: [...one, ...one] }] }, "same name"],
  [{ options: Array(2).fill({ name: "g", choices: [{ id: "x", name: "a" }] }) }, "same id"],
  [{ options: Array(11).fill({ name: "g", choices: one }) }, "at most 10"],
  [{ photo: "https://example.com/a.jpg" }, "POST /photos"],
])("%j is refused with the reason", async (fields, reason) => {
  const grill = await openGrill(server);
  const before = await grill.menu();
  const { status, body } = await grill.owner.patch(`/menu/${grill.neck.id}`, fields);
  expect([status, body.message]).toEqual([400, expect.stringContaining(reason)]);
  expect(await grill.menu()).toEqual(before);
});

test("the 1,001st item is refused", async () => {
  const grill = await openGrill(server);
  await server.query(sql`
    insert into menu_items (store_id, category, position, name, price, changed_in)
    select ${grill.id}, '고기', -n, 'n' || n, 1000, 1 from generate_series(5, ${maxMenuItems}::int) n`);
  await grill.addItem({});
  const reply = await grill.owner.post(`/stores/${grill.id}/menu`, {
    category: "a",
    name: "b",
    price: 1,
  });
  expect(reply).toMatchObject(refused(409, "menu_full"));
  expect(reply.body.message).toContain("1,000");
});

test("only the store's own staff change its menu and posts", async () => {
  const [grill, other] = [await openGrill(server), await server.openStore()];
  const text = { title: "소식", body: "내용" };
  const post = await grill.owner.ok.post(`/stores/${grill.id}/posts`, text);
  const writes = [
    ["post", `/stores/${grill.id}/menu`, { category: "a", name: "b", price: 1 }],
    ["put", `/stores/${grill.id}/menu/order`, {}],
    ["post", `/stores/${grill.id}/menu/rename-category`, { from: "고기", to: "구이" }],
    ["patch", `/menu/${grill.neck.id}`, { soldOut: true }],
    ["delete", `/menu/${grill.neck.id}`],
    ["post", `/stores/${grill.id}/posts`, text],
    ["put", `/posts/${post.id}`, text],
    ["delete", `/posts/${post.id}`],
  ];
  const callers = [server.guest, await server.signIn(), other.owner, await server.hire(grill)];
  for (const [method, path, body] of writes) {
    const statuses = [];
    for (const caller of callers) statuses.push((await caller[method](path, body)).status);
    expect(statuses, path).toEqual([401, 403, 404, expect.toBeOneOf([200, 204])]);
  }
});

test("a photo lasts while its item or post shows it, and nobody else's can be used", async () => {
  const grill = await openGrill(server);
  const [kept, replaced, orphaned] = await Promise.all(
    [1, 2, 3].map(() => uploadPhoto(grill.owner)),
  );
  await grill.editItem(grill.neck, { photo: replaced });
  await grill.editItem(grill.neck, { photo: kept });
  await grill.editItem(grill.neck, { price: 1 });
  const post = await grill.owner.ok.post(`/stores/${grill.id}/posts`, {
    title: "a",
    body: "b",
    photo: orphaned,
  });
  await grill.owner.ok.delete(`/posts/${post.id}`);
  const strangers = await uploadPhoto(await server.signIn());
  expect((await grill.owner.patch(`/menu/${grill.neck.id}`, { photo: strangers })).body.code).toBe(
    "photo_unknown",
  );

  server.advance(2 * dayMs);
  await server.work();
  expect(await server.query(sql`select id from photos`)).toEqual([{ id: kept }]);
});
