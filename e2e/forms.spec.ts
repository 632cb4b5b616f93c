import { createEditorPick, updateEditorPick } from "../contract/editor-picks/endpoints";
import { getMenu } from "../contract/menu/menuEndpoints";
import { getStore, updateStore } from "../contract/stores/endpoints";
import { expect, expectAccessibleSheet, test } from "./support/fixtures";
import { openGrill } from "./support/grill";
import { button } from "./support/line";

const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });

test("a stale form keeps a colleague's changes, and asks about the same field", async ({
  api,
  openPhone,
}) => {
  const grill = await openGrill(api);
  const params = { storeId: grill.id };
  const colleague = (body) => api.call(updateStore, { params, body }, grill.owner);
  const saved = () => api.call(getStore, { params });
  const page = await openPhone({ as: grill.owner, live: false, failingRequests: true });

  await page.goto("/staff/details");
  await field(page, "매장 이름").fill("내가 지은 이름");
  await colleague({ name: "동료가 지은 이름", address: "동료가 적은 주소" });
  await button(page, "저장").click();
  await expect(page.getByRole("dialog")).toContainText(/동료가 지은 이름.*내가 지은 이름/);
  await expectAccessibleSheet(page);
  await button(page, "내가 고친 내용으로 저장").click();
  await expect(page.getByText("저장했어요.")).toBeVisible();
  await expect(field(page, "주소")).toHaveValue("동료가 적은 주소");
  expect(await saved()).toMatchObject({ name: "내가 지은 이름", address: "동료가 적은 주소" });

  await page.goto("/staff/hours");
  await page.getByRole("switch", { name: /월요일/ }).click();
  const tue = { open: "10:00", close: "20:00" };
  const { hours } = await saved();
  await colleague({ hours: { ...hours, tue } });
  await button(page, "저장").click();
  await expect(page).toHaveURL("/staff/store");
  expect((await saved()).hours).toEqual({ ...hours, mon: undefined, tue });

  await page.goto(`/staff/menu/${grill.stew.id}`);
  await field(page, "선택지 2").fill("아주 맵게");
  await field(page, "가격").fill("7500");
  await field(page, "영어 이름 (선택)").fill("Stew");
  await field(page, "선택지 1의 영어 이름").first().fill("Mild");
  await grill.editItem(grill.stew, { options: grill.stew.options.slice(1) });
  await button(page, "저장").click();
  await button(page, "저장된 내용 그대로 두기").click();
  await expect(page).toHaveURL("/staff/menu");
  expect((await api.call(getMenu, { params, query: {} })).items[2]).toMatchObject({
    price: 7_500,
    nameEn: "Stew",
    options: [{ name: "추가" }],
  });
});

test("an editor pick that was unpublished meanwhile stays so", async ({ api, openPhone }) => {
  const editor = await api.signInToDemo("editor");
  const body = { title: "골목 맛집", body: "본문", published: true };
  const params = { id: (await api.call(createEditorPick, { body }, editor)).id };
  const change = (fields) => api.call(updateEditorPick, { params, body: fields }, editor);
  const page = await openPhone({ as: editor, live: false });
  await page.goto(`/editor/${params.id}`);
  await field(page, "제목").fill("골목 맛집 2");
  await change({ published: false });
  await button(page, "저장").click();
  await expect(page).toHaveURL("/editor");
  expect(await change({})).toMatchObject({ title: "골목 맛집 2", published: false });
});
