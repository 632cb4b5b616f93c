import { describe, expect, test } from "vitest";

import { refused, times } from "../testing/client";
import { sampleList, upload, workbookOf } from "../testing/lists";
import { useServer } from "../testing/useServer";

const server = useServer();

async function openStore() {
  const store = await server.openStore();
  const at = `/stores/${store.id}`;
  const send = (content, query, client = store.owner) =>
    client.post(`${at}/menu/imports?${new URLSearchParams(query)}`, upload(content));
  const menu = () => server.guest.ok.get(`${at}/menu`);
  return {
    ...{ ...store, menu, preview: send },
    commit: (content, query, client) => send(content, { commit: true, ...query }, client),
    add: (item) => store.owner.ok.post(`${at}/menu`, item),
    exported: (headers) => store.owner.ok.get(`${at}/exports/menu`, undefined, headers),
    dishes: async () =>
      (await menu()).items.map(({ category, name, price }) => `${category} ${name} ${price}`),
  };
}

test("a preview changes nothing, a commit adds the dishes, and the same file again changes nothing", async () => {
  const [store, file] = [await openStore(), sampleList("menu.csv")];
  const { body } = await store.preview(file);
  expect(body).toMatchObject({ added: 5, changed: 0, problems: [], layout: { unusedColumns: [] } });
  expect(body.dishes[0]).toEqual({ row: 2, category: "구이", name: "숙성 목살", price: 17_000 });
  expect(await store.dishes()).toEqual([]);

  const replies = await times(2, () => store.commit(file));
  expect(replies.map(({ body }) => body.added).sort()).toEqual([0, 5]);
  const menu = await store.menu();
  expect(menu.items.map(({ name }) => name).join()).toBe("숙성 목살,삼겹살,된장찌개,공깃밥,콜라");
  expect(menu.items[0]).toMatchObject({
    ...{ categoryEn: "Grill", nameEn: "Aged pork neck", description: "14일 숙성, 180g", minQty: 2 },
    options: [
      { name: "굽기", nameEn: "Doneness", min: 1, max: 1, choices: [{ nameEn: "Medium" }] },
    ],
  });
  expect((await store.commit(file)).body).toMatchObject({ added: 0, changed: 0, unchanged: 5 });
  expect(await store.menu()).toEqual(menu);
});

test("a later file changes only what it has columns for, and carts keep their dishes and choices", async () => {
  const store = await openStore();
  await store.commit(sampleList("menu.csv"));
  const before = await store.menu();
  const prices = "메뉴,가격\n삼겹살,17500\n콜라,2000";
  expect((await store.preview(prices)).body.dishes).toMatchObject([
    { category: "구이", name: "삼겹살", price: 17_500, priceBefore: 16_000, changes: ["price"] },
  ]);
  await store.commit(prices);
  const since = await server.guest.ok.get(`/stores/${store.id}/menu?since=${before.version}`);
  expect(since.items).toEqual([{ ...before.items[1], price: 17_500 }]);

  await store.commit(
    '분류,메뉴,가격,옵션,영문 분류\n구이,삼겹살,17500,"추가 (0~2): 치즈 +2500",\n구이,항정살,19000,,BBQ',
  );
  await store.add({ category: "구이", name: "갈비", price: 21_000 });
  const { items } = await store.menu();
  expect(items.slice(0, 4).map(({ name, categoryEn }) => `${name} ${categoryEn}`)).toEqual([
    "숙성 목살 BBQ",
    "삼겹살 BBQ",
    "항정살 BBQ",
    "갈비 BBQ",
  ]);
  expect(items[1].options[0].choices).toEqual([
    { ...before.items[1].options[0].choices[0], priceDelta: 2_500 },
  ]);
});

test("a category's English name that comes with a new dish alone goes to the dishes already in it", async () => {
  const store = await openStore();
  await store.add({ category: "구이", name: "갈비", price: 21_000 });
  await store.commit("분류,메뉴,가격,영문 분류\n구이,항정살,19000,Grill");
  expect((await store.menu()).items.map(({ categoryEn }) => categoryEn)).toEqual([
    "Grill",
    "Grill",
  ]);
});

test.each(["ko", "en"])(
  "the export in %s imports to the same menu, options included",
  async (language) => {
    const [store, empty] = [await openStore(), await openStore()];
    await store.commit(sampleList("menu.csv"));
    const choices = [
      { name: "2인분 +1", nameEn: 'The "big" one [XL]', priceDelta: 1_000 },
      { name: "소(200g), 뼈 없음", priceDelta: -50 },
      { name: "500", priceDelta: 0 },
    ];
    const options = [{ name: "=양: (1)", min: 0, max: 3, choices }];
    await store.add({
      category: "+추가",
      name: "=계란 🍳",
      price: 50,
      description: "첫 줄\n-둘째 줄",
      options,
    });
    await store.add({ category: "음료", name: "합계 세트", price: 0, soldOut: true });

    const file = await store.exported({ "accept-language": language });
    expect(file.toString()).toContain("'=계란");
    expect((await empty.commit(file)).body).toMatchObject({ added: 7, problems: [] });
    const withoutIds = async ({ menu }) =>
      JSON.parse(
        JSON.stringify((await menu()).items, (key, value) => (key === "id" ? undefined : value)),
      );
    expect(await withoutIds(empty)).toEqual(await withoutIds(store));
    expect((await store.commit(file)).body).toMatchObject({ added: 0, changed: 0, unchanged: 7 });
  },
);

test("each row that cannot be read is named, and is left out only by choice", async () => {
  const store = await openStore();
  for (const category of ["점심", "저녁"])
    await store.add({ category, name: "정식", price: 9_000 });
  const rows = [
    "모둠회,시가",
    "라떼,4.5",
    "모카,",
    "냉면,9000",
    "냉면,9500",
    "정식,9500",
    "국수,7000,곱빼기",
    "만두,500,할인: 포장 -1000",
    ",3000",
    "콜라,2000",
  ];
  const file = ["메뉴,가격,옵션", ...rows].join("\n");
  const { body } = await store.preview(file);
  expect(body.problems.map(({ code }) => code)).toEqual([
    ...["price_varies", "price_unreadable", "price_missing", "dish_twice", "dish_twice"],
    ...["dish_ambiguous", "options_unreadable", "not_accepted", "not_accepted"],
  ]);
  expect(body.problems[0]).toMatchObject({
    row: 2,
    value: "시가",
    message: expect.stringContaining("시가"),
  });
  expect(await store.commit(file)).toMatchObject(refused(409, "import_has_problems"));
  expect(await store.dishes()).toHaveLength(2);
  expect((await store.commit(file, { skipProblems: true })).body).toMatchObject({
    added: 1,
    problemCount: 9,
  });
});

describe("one menu, however it is laid out", () => {
  const expected = ["커피 아메리카노 4000", "커피 카페 라떼 4500", "디저트 쿠키 2개 3000"];
  test.each([
    [
      "pasted from a spreadsheet",
      "커피\t아메리카노\t4,000\n커피\t카페 라떼\t4,500\n디저트\t쿠키 2개\t3,000",
    ],
    ["typed", "커피\n아메리카노 4,000원\n카페 라떼 ... ₩4,500\n\n디저트\n쿠키 2개 - 3000"],
    [
      "with a title, numbers and a total",
      "1월 메뉴판\n\nNo;구분;상품명;원가;판매가\n1;커피;아메리카노;900;4000\n2;;카페 라떼;1200;4500\n3;디저트;쿠키 2개;700;3000\n합계;;;2800;11500",
    ],
    [
      "under headings",
      "Category,Name,Price (KRW)\n커피,,\n,아메리카노,4000.00\n,카페 라떼,4500\n디저트,,\n,쿠키 2개,3000",
    ],
  ])("%s", async (_, content) => {
    const store = await openStore();
    expect((await store.commit(content)).body).toMatchObject({ problems: [] });
    expect(await store.dishes()).toEqual(expected);
  });

  test("in a workbook, with its columns picked where they are unclear", async () => {
    const store = await openStore();
    const rows = [
      ["분류", "메뉴", "HOT 가격", "ICE 가격"],
      ["커피", "아메리카노", 4_000, 4_500],
    ];
    const file = await workbookOf({ 메뉴: rows });
    expect((await store.preview(file)).body.problems).toMatchObject([
      { code: "price_column_unclear" },
    ]);
    expect(await store.commit(file, { skipProblems: true })).toMatchObject({ status: 409 });
    await store.commit(file, { priceColumn: 3 });
    expect(await store.dishes()).toEqual(expected.slice(0, 1));
  });
});

test("a file that would pass 1,000 dishes is refused whole, and only the store's staff import", async () => {
  const [store, other] = [await openStore(), await openStore()];
  const dishes = (count) =>
    ["메뉴,가격", ...Array.from({ length: count }, (_, index) => `메뉴 ${index}번,1000`)].join(
      "\n",
    );
  await store.add({ category: "커피", name: "라떼", price: 4_500 });
  for (const count of [1_000, 1_001])
    expect(await store.commit(dishes(count))).toMatchObject(refused(409, "menu_full"));
  expect((await store.commit(dishes(1), {}, other.owner)).status).toBe(404);
  expect((await store.commit(dishes(999), {}, await server.hire(store))).body.added).toBe(999);
});
