import { addCoupon, claimCoupon, listMyCoupons } from "../contract/coupons/endpoints";
import { writeReview } from "../contract/reviews/endpoints";
import { getStore, updateStore } from "../contract/stores/endpoints";
import { blankPicture } from "../server/testing/pictures";
import { expect, expectAccessible, expectAccessibleSheet, test } from "./support/fixtures";
import { button, confirm, openKeypad } from "./support/keypad";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });

test("a guest sees a store's coupon, and one used by mistake is given back", async ({
  api,
  openPhone,
}) => {
  const { id: storeId, name, owner } = await api.createStore({ services: { coupons: true } });
  const terms = { discountType: "amount", value: 2_000, validTo: "2099-12-31", quota: 100 };
  const params = { storeId };
  const { id } = await api.call(addCoupon, { params, body: { ...terms, title: "환영" } }, owner);
  const guest = await openPhone();
  await guest.goto(`/store/${storeId}`);
  await button(guest, "환영 쿠폰 받기").click();
  await expect(field(guest, "휴대폰 번호")).toBeVisible();

  const customer = await api.signIn();
  await api.call(claimCoupon, { params: { id } }, customer);
  await api.call(updateStore, { params, body: { services: { coupons: false } } }, owner);
  const staff = await openPhone({ as: owner });
  await openKeypad(staff);
  await button(staff, "쿠폰 사용").click();
  await field(staff, "손님 휴대폰 번호").fill(customer.phone);
  await button(staff, "환영 쿠폰 사용").click();
  await field(staff, "할인 전 금액").fill("9000");
  await confirm(staff, "사용 처리");
  await expect(field(staff, "손님 휴대폰 번호")).toHaveValue("");
  await expectAccessible(staff);
  await button(staff, "환영 쿠폰 사용 취소").click();
  await confirm(staff, "사용 취소");
  expect((await api.call(listMyCoupons, {}, customer)).items).toMatchObject([{ state: "owned" }]);

  await staff.goto(`/staff/coupons/${id}`);
  await field(staff, "종료일").fill("20200101");
  await expect(staff.getByText("종료일이 이미 지났어요")).toBeVisible();

  const holder = await openPhone({ as: customer });
  await holder.goto("/coupons");
  await holder.getByRole("link", { name: /환영/ }).click();
  await expect(holder.getByRole("heading", { name })).toBeVisible();
});

test("a review needs a visit, and is found again under Settings", async ({ api, openPhone }) => {
  const { id: storeId, name, owner } = await api.createStore();
  const customer = await api.signIn();
  const page = await openPhone({ as: customer });
  await page.goto(`/store/${storeId}/review`);
  await expect(page.getByRole("heading", { name: "지금은 리뷰를 쓸 수 없어요" })).toBeVisible();

  await api.earn(owner, customer.phone, 1);
  const body = { storeId, rating: 4, text: "조용하고 커피가 맛있어요." };
  await api.call(writeReview, { body }, customer);
  await page.goto("/settings");
  await button(page, "내가 쓴 리뷰").click();
  await expect(page.getByRole("article")).toContainText(body.text);
  await expect(button(page, name)).toBeVisible();
  await expectAccessible(page);
});

test("a store's photos are kept through Back, put in order and enlarged", async ({
  api,
  openPhone,
}) => {
  const name = "할머니가 매일 새벽부터 끓이는 아주 오래된 골목 끝 순대국밥집 본점";
  const { id: storeId, owner } = await api.createStore({ name });
  const page = await openPhone({ as: owner });
  await page.goto("/staff/store");
  await page.getByRole("button", { name: /매장 정보/ }).click();
  const held = new Promise((resolve) => page.route("**/api/photos", resolve, { times: 1 }));
  const chooser = page.waitForEvent("filechooser");
  await button(page, "앨범에서 고르기").click();
  const buffer = await blankPicture(300, 200).jpeg().toBuffer();
  const files = ["a", "b"].map((file) => ({ name: file, mimeType: "image/jpeg", buffer }));
  await (await chooser).setFiles(files);
  const upload = await held;
  await button(page, "뒤로").click();
  await button(page.getByRole("dialog", { name: "저장하지 않고 나갈까요?" }), "닫기").click();
  await upload.continue();

  await expect(page.getByText("2/10")).toBeVisible();
  const photos = () => page.locator("img").evaluateAll((all) => all.map(({ src }) => src));
  const [first, second] = await photos();
  await button(page, "사진 2 앞으로").click();
  await field(page, "위도").fill("48.86");
  await field(page, "경도").fill("2.35");
  await expect(page.getByText("한국 밖의 위치예요")).toBeVisible();
  await button(page, "저장").click();
  await expect(page.getByText("저장했어요.")).toBeVisible();
  const saved = (await api.call(getStore, { params: { storeId } })).photos;
  expect([second, first]).toEqual(saved.map((id) => expect.stringContaining(id)));

  await page.goto(`/store/${storeId}`);
  await expect(page.getByText(name)).toHaveCount(2);
  await button(page, "사진 2").click();
  await expectAccessibleSheet(page);
});

test("a card's link tells another number that the card is not theirs, and a lost reply to Delete account is confirmed", async ({
  api,
  openPhone,
}) => {
  const { owner } = await api.createStore();
  const [holder, other] = [await api.signIn(), await api.signIn()];
  await api.earn(owner, holder.phone, 1);
  await expect.poll(() => api.messagesTo(holder.phone)).toHaveLength(1);
  const [{ body }] = await api.messagesTo(holder.phone);
  const page = await openPhone({ as: other, failingRequests: true });
  await page.goto(/http\S+/.exec(body)[0]);
  await expect(page.getByText("지금 로그인한 번호의 카드가 아니라서")).toBeVisible();

  await page.goto("/settings");
  await page.route("**/api/me", async (route) => {
    if (route.request().method() !== "DELETE") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, "계정 삭제").click();
  await button(page, "모두 삭제하기").click();
  await expect(page.getByRole("heading", { name: "삭제했어요" })).toBeVisible({ timeout: 30_000 });
});
