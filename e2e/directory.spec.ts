import type { Page } from "@playwright/test";
import sharp from "sharp";

import { addPost } from "../contract/menu/menuEndpoints";
import { writeReview } from "../contract/reviews/endpoints";
import { storeQrPath } from "../contract/stores/directoryEndpoints";
import { getStore } from "../contract/stores/endpoints";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

async function standAt(page: Page, latitude: number, longitude: number) {
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude, longitude });
}

async function chooseFiles(page: Page, ...files: [mimeType: string, buffer: Buffer][]) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "앨범에서 고르기").click();
  await (
    await chooser
  ).setFiles(files.map(([mimeType, buffer]) => ({ name: "file", mimeType, buffer })));
}

const picture = await sharp({ create: { width: 64, height: 48, channels: 3, background: "teal" } })
  .png()
  .toBuffer();

test("acceptance 1: a guest who denies location gets the nationwide list and a prompt", async ({
  openPhone,
}) => {
  const page = await openPhone();
  // Granting none denies them all.
  await page.context().grantPermissions([]);
  await page.goto("/");
  await expect(button(page, /마포에서 보내는 느린 하루/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("tab", { name: "매장 찾기" }).click();

  await expect(page.getByRole("radio", { name: "전국" })).toBeChecked();
  for (const store of [/느린오후 커피.*서울/, /골목 국수.*부산/, /돌담 제과.*제주/]) {
    await expect(button(page, store)).toBeVisible();
  }
  await expect(
    page.getByRole("status").filter({ hasText: "전국 매장을 보여 드려요" }),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, "위치 켜기").click();
  await expect(page.getByRole("status").filter({ hasText: "사이트 설정에서 허용" })).toBeVisible();
  await standAt(page, 35.1, 129.03);
  await button(page, "위치 켜기").click();
  await expect(page.getByRole("radio", { name: "내 주변" })).toBeChecked();
  await expect(button(page, /골목 국수.*140m/)).toBeVisible();
});

test("search, filters and the map lead to a store", async ({ openPhone }) => {
  const page = await openPhone();
  await page.goto("/stores");
  await field(page, "이름, 업종, 주소 검색").fill("돌");
  await expect(button(page, /골목 국수/)).toBeHidden();
  await expect(button(page, /돌담 제과/)).toBeVisible();

  await button(page, "필터").click();
  await page.getByRole("radio", { name: "부산" }).click();
  await page.getByRole("checkbox", { name: "웨이팅" }).click();
  await expectAccessible(page);
  await button(page, "매장 보기").click();
  await expect(page.getByRole("heading", { name: "조건에 맞는 매장이 없어요" })).toBeVisible();
  await field(page, "이름, 업종, 주소 검색").fill("국수");

  await button(page, "지도").click();
  await button(page, /^골목 국수$/).click();
  await expectAccessible(page);
  await button(page, /골목 국수.*부산/).click();
  await expect(page.getByText("부산 중구 골목길 3")).toBeVisible();
  await expect(page.getByText("10:30–21:00", { exact: true })).toHaveCount(7);
  await expect(page.getByText("오늘 10:30–21:00")).toBeVisible();
  await expectAccessible(page);
});

test("markup in a name, a post or a review shows as text, on the public page and in the app", async ({
  api,
  openPhone,
}) => {
  const [name, post, review] = [
    "<b>굵은</b> 식당",
    "<i>기운</i> 소식 &amp;",
    "<u>밑줄</u> 친 리뷰예요",
  ];
  const store = await api.createStore({ name });
  const customer = await api.signIn();
  await api.earn(store.owner, customer.phone, 1);
  await api.call(writeReview, { body: { storeId: store.id, rating: 5, text: review } }, customer);
  await api.call(
    addPost,
    { params: { storeId: store.id }, body: { title: post, body: "새 소식" } },
    store.owner,
  );

  const page = await openPhone();
  const expectPlainText = async () => {
    await expect(page.getByRole("heading", { name })).toBeVisible();
    for (const text of [post, review]) await expect(page.getByText(text)).toBeVisible();
    await expectAccessible(page);
  };
  await page.goto(`/s/${store.id}`);
  await expectPlainText();
  await page.getByRole("link", { name: "앱에서 보기" }).click();
  await expect(page).toHaveURL(`/store/${store.id}`);
  await expectPlainText();
});

test("staff edit the store's details, and a refused photo keeps the draft", async ({
  api,
  openPhone,
}) => {
  const store = await api.createStore();
  const page = await openPhone({ as: store.owner });
  await standAt(page, 36.35, 127.38);
  await page.goto("/staff/store");
  await button(page, /매장 정보/).click();
  await field(page, "주소").fill("대전 중구 모퉁이길 1");

  await chooseFiles(page, ...Array(11).fill(["image/png", picture]));
  await expect(page.getByRole("alert")).toContainText("10장까지");
  await expect(page.getByText("10/10")).toBeVisible();
  await button(page, "사진 10 삭제").click();
  for (const [mimeType, buffer, message] of [
    ["image/png", Buffer.from("사진이 아닌 글"), "읽을 수 없는 파일"],
    ["image/png", Buffer.alloc(16 * 2 ** 20), "15 MB"],
    ["text/plain", Buffer.from("메모"), "읽을 수 없는 파일"],
  ] as const) {
    await chooseFiles(page, [mimeType, buffer]);
    await expect(page.getByRole("alert")).toContainText(message);
  }

  await button(page, "이 기기의 위치 가져오기").click();
  await expect(field(page, "위도")).toHaveValue("36.35");
  await expectAccessible(page);
  await button(page, "저장").click();
  await expect(page.getByText("저장했어요.")).toBeVisible();
  const saved = await api.call(getStore, { params: { storeId: store.id } });
  expect(saved).toMatchObject({ address: "대전 중구 모퉁이길 1", lat: 36.35, lng: 127.38 });
  expect(saved.photos).toHaveLength(9);
});

test("the QR code prints, and its link is recorded as a scan", async ({ api, openPhone }) => {
  const store = await api.createStore();
  const page = await openPhone({ as: store.owner });
  await page.goto("/staff/qr");
  await expect(page.getByRole("img", { name: "매장 화면을 여는 QR 코드" })).toBeVisible();
  await expectAccessible(page);
  const opening = page.context().waitForEvent("page");
  await button(page, "인쇄용 페이지 열기").click();
  await expect((await opening).getByRole("img", { name: "QR" })).toBeVisible();

  const scan = page.waitForResponse(`**/api/stores/${store.id}/scan`);
  await page.goto(storeQrPath(store.id));
  expect((await scan).status()).toBe(204);
  await expect(page).toHaveURL(`/store/${store.id}`);
});

test("an editor writes a draft, publishes it and takes it down", async ({ api, openPhone }) => {
  const title = "국수 한 그릇의 오후";
  const editor = await openPhone({ as: await api.signInToDemo("editor") });
  await editor.goto("/");
  await button(editor, /에디터 콘솔/).click();
  await button(editor, "새 글 쓰기").click();
  await field(editor, "제목").fill(title);
  await field(editor, "본문").fill("맑은 국물이 생각나는 날에 가요.");
  await chooseFiles(editor, ["image/png", picture]);
  await expect(editor.getByRole("img", { name: "사진 1" })).toBeVisible();
  await button(editor, "매장 연결").click();
  await field(editor, "이름, 업종, 주소 검색").fill("국수");
  await button(editor, /골목 국수/).click();
  await expectAccessible(editor);
  await button(editor, "초안 저장").click();

  await button(editor, new RegExp(`초안.*${title}`)).click();
  await button(editor, /^발행$/).click();
  const published = button(editor, new RegExp(`발행됨.*${title}`));
  await expect(published).toBeVisible();
  await expectAccessible(editor);

  const guest = await openPhone();
  await guest.goto("/picks");
  await expect(button(guest, title)).toBeVisible();
  await expectAccessible(guest);
  await button(guest, title).click();
  await expect(button(guest, /골목 국수/)).toBeVisible();
  await expectAccessible(guest);

  await published.click();
  await expect(field(editor, "제목")).toHaveValue(title);
  await expectAccessible(editor);
  await button(editor, "발행 취소").click();
  await expect(button(editor, new RegExp(`초안.*${title}`))).toBeVisible();
  await guest.reload();
  await expect(guest.getByText("찾을 수 없어요.")).toBeVisible();

  await button(editor, title).click();
  await button(editor, "글 삭제").click();
  await button(editor, /^삭제$/).click();
  await expect(button(editor, "새 글 쓰기")).toBeVisible();
  await expect(button(editor, title)).toBeHidden();
});

test("a new search starts at the top of the list", async ({ api, openPhone }) => {
  for (let n = 10; n < 30; n++) await api.createStore({ name: `첫머리 국숫집 ${n}` });
  const page = await openPhone({ viewport: { width: 360, height: 640 } });
  await page.goto("/stores");
  await field(page, "이름, 업종, 주소 검색").fill("첫머리");
  const top = button(page, /첫머리 국숫집 10/);
  await top.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(top).not.toBeInViewport({ timeout: 500 });
  }).toPass();
  await field(page, "이름, 업종, 주소 검색").fill("첫머리 국숫집");
  await expect(top).toBeInViewport();
});
