import { getMenu, listPosts } from "../contract/menu/menuEndpoints";
import { blankPicture } from "../server/testing/pictures";
import { expect, expectAccessible, test } from "./support/fixtures";
import { openGrill } from "./support/grill";

const button = (scope, name) => scope.getByRole("button", { name });
const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });

test("staff add, edit, reorder and delete items", async ({ api, openTablet }) => {
  const grill = await openGrill(api);
  const items = async () => (await api.call(getMenu, { params: { storeId: grill.id } })).items;
  const names = async () => (await items()).map(({ category, name }) => `${category}/${name}`);
  const page = await openTablet({ as: grill.owner });
  await page.goto("/staff/store");
  await button(page, "메뉴 관리").click();
  await button(page, "메뉴 추가").click();

  await field(page, "메뉴 이름").fill("냉면");
  await button(page, "저장").click();
  await expect(page.getByText(/가격: 0~10,000,000/)).toBeVisible();
  await field(page, "가격").fill("8000");
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("group", { name: "사진 (선택)" }).getByRole("button").last().click();
  const buffer = await blankPicture().jpeg().toBuffer();
  await (await chooser).setFiles({ name: "dish.jpg", mimeType: "image/jpeg", buffer });
  await expect(page.getByRole("img", { name: /사진 1/ })).toBeVisible();
  await button(page, "옵션 추가").click();
  await field(page, "옵션 이름").fill("양");
  await field(page, "선택지 1").fill("보통");
  await button(page, "선택지 추가").click();
  await field(page, "선택지 2").fill("곱빼기");
  await field(page, "추가 금액").last().fill("1500");
  await expectAccessible(page);
  await button(page, "저장").click();

  await button(page, /냉면 8,000원/).click();
  const noodles = (await items()).at(-1);
  const [regular, large] = noodles.options[0].choices;
  expect(noodles).toMatchObject({ category: "식사", photo: expect.any(String) });
  expect([regular, large]).toMatchObject([
    { priceDelta: 0 },
    { name: "곱빼기", priceDelta: 1_500 },
  ]);
  await field(page, "선택지 2").fill("많이");
  await button(page, "선택지 1 삭제").click();
  await grill.editItem(noodles, { soldOut: true });
  await button(page, "저장").click();
  await expect(page.getByRole("checkbox", { name: "냉면 품절" })).toBeChecked();
  expect((await items()).at(-1).options[0].choices).toEqual([{ ...large, name: "많이" }]);
  await expectAccessible(page);

  await button(page, "된장찌개 7,000원").click();
  await button(page, "옵션 2 삭제").click();
  await button(page, "저장").click();
  await expect.poll(async () => (await items())[2].options).toEqual(grill.stew.options.slice(0, 1));

  await button(page, "고기 이름 바꾸기").click();
  await field(page, "분류").fill("구이");
  await button(page, "저장").click();
  await button(page, "순서 바꾸기").click();
  await button(page, "목살 위로").click();
  await expect(button(page, "목살 위로")).toBeDisabled();
  await button(page, "구이 아래로").click();
  await expect.poll(names).toEqual(["식사/된장찌개", "식사/냉면", "구이/목살", "구이/생삼겹살"]);

  await button(page, "목살 18,000원").click();
  await button(page, "메뉴 삭제").click();
  await page.getByRole("dialog").getByRole("button", { name: "삭제" }).click();
  await expect(button(page, "메뉴 추가")).toBeVisible();
  expect(await names()).not.toContain("구이/목살");
});

test("a post corrected after a lost reply is added once, and shows on the store's screen", async ({
  api,
  openPhone,
}) => {
  const { id, owner } = await api.createStore();
  const page = await openPhone({ as: owner, locale: "en-US", failingRequests: true });
  await page.goto("/staff/posts");
  await button(page, "Write a post").click();
  await field(page, "Title").fill("New baens");
  await field(page, "Text").fill("<b>Dark</b> and nutty");

  await page.route("**/api/stores/*/posts", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("No answer yet");
  await expectAccessible(page);
  await field(page, "Title").fill("New beans");
  await button(page, "Save").click();
  await page.unrouteAll({ behavior: "wait" });
  await expect(button(page, /New beans/)).toBeVisible();
  await expectAccessible(page);
  expect((await api.call(listPosts, { params: { storeId: id } })).items).toHaveLength(1);

  await page.goto(`/store/${id}`);
  await button(page, /New beans/).click();
  await expect(page.getByRole("dialog")).toContainText("<b>Dark</b> and nutty");
});
