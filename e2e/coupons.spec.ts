import { addCoupon, claimCoupon } from "../contract/coupons/endpoints";
import { expect, expectAccessible, test } from "./support/fixtures";

test("a coupon goes from the editor, through Nearby, to the counter", async ({
  api,
  openPhone,
  openTablet,
}) => {
  const { owner } = await api.createStore({ lat: 36.1, lng: 128.1 });
  const tablet = await openTablet({ as: owner });
  await tablet.goto("/staff/store");
  await tablet.getByRole("button", { name: /^쿠폰/ }).click();
  await tablet.getByRole("button", { name: "켜기" }).click();
  await expect(tablet.getByRole("button", { name: "켜기" })).toBeHidden();
  await tablet.getByRole("button", { name: "쿠폰 만들기" }).click();
  await tablet.getByRole("textbox", { name: "쿠폰 이름" }).fill("<b>첫 방문</b>");
  await tablet.getByRole("radio", { name: "비율 할인" }).click();
  await tablet.getByRole("textbox", { name: "할인율" }).fill("110");
  await tablet.getByRole("textbox", { name: "종료일" }).fill("20991231");
  await tablet.getByRole("button", { name: "저장" }).click();
  await expect(tablet.getByRole("alert").first()).toHaveText("할인율은 100%까지예요.");
  await expectAccessible(tablet);
  await tablet.getByRole("textbox", { name: "할인율" }).fill("10");
  await tablet.getByRole("button", { name: "저장" }).click();
  const issued = tablet.getByRole("button", { name: /100장 중 0장.*2099년 12월 31일까지/ });
  await expect(issued).toBeVisible();
  await expectAccessible(tablet);
  await issued.click();
  await expect(tablet.getByRole("textbox", { name: "할인율" })).toHaveValue("10");
  await expectAccessible(tablet);

  const customer = await api.signIn();
  const phone = await openPhone({ as: customer });
  await phone.goto("/coupons");
  await phone.getByRole("button", { name: "주변 쿠폰 보기" }).click();
  await expect(phone.getByRole("button", { name: "위치 켜기" })).toBeVisible();
  await phone.context().grantPermissions(["geolocation"]);
  await phone.context().setGeolocation({ latitude: 36.11, longitude: 128.1 });
  await phone.getByRole("button", { name: "위치 켜기" }).click();
  await expect(phone.getByText("모퉁이 커피 · 1.1km")).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole("button", { name: "<b>첫 방문</b> 쿠폰 받기" }).click();
  await expect(phone.getByText("받기 완료")).toBeVisible();
  await phone.getByRole("tab", { name: "내 쿠폰" }).click();
  await expect(phone.getByText("10% 할인")).toBeVisible();
  await expectAccessible(phone);

  await tablet.goto("/staff");
  await tablet.getByRole("button", { name: "쿠폰 사용" }).click();
  await tablet.getByRole("textbox", { name: "손님 휴대폰 번호" }).pressSequentially(customer.phone);
  await tablet.getByRole("button", { name: "<b>첫 방문</b> 쿠폰 사용" }).click();
  await tablet.getByRole("textbox", { name: "할인 전 금액" }).fill("12345");
  await expect(tablet.getByRole("dialog")).toContainText("1,234원");
  await expectAccessible(tablet);
  await tablet.getByRole("button", { name: "사용 처리", exact: true }).click();
  await expect(tablet.getByText("1,234원 할인했어요. 받을 금액은 11,111원이에요.")).toBeVisible();
  await expect(phone.getByText("사용 완료")).toBeVisible();
});

test("This store follows the last visit, and own coupons show offline", async ({
  api,
  openPhone,
}) => {
  const customer = await api.signIn();
  await api.earn((await api.createStore({ name: "준비 중인 가게" })).owner, customer.phone, 1);
  const page = await openPhone({ as: customer, failingRequests: true });
  await page.goto("/coupons");
  await page.getByRole("tab", { name: "이 매장" }).click();
  await expect(page.getByRole("heading", { name: "쿠폰을 준비 중이에요" })).toBeVisible();
  await expectAccessible(page);

  const { id: storeId, owner } = await api.createStore({ services: { coupons: true } });
  const issue = (title) => {
    const body = { title, discountType: "amount", value: 2_000, validTo: "2099-12-31", quota: 1 };
    return api.call(addCoupon, { params: { storeId }, body }, owner);
  };
  const [, contested] = [await issue("단골 감사"), await issue("마지막 한 장")];
  const scanned = page.waitForResponse("**/scan");
  await page.goto(`/store/${storeId}?from=qr`);
  await scanned;
  await page.getByRole("button", { name: "단골 감사 쿠폰 받기" }).click();
  await expect(page.getByText("받기 완료")).toBeVisible();

  await page.goto("/coupons");
  await expect(page.getByText("단골 감사")).toBeVisible();
  await page.getByRole("tab", { name: "이 매장" }).click();
  const claimLast = page.getByRole("button", { name: "마지막 한 장 쿠폰 받기" });
  await expect(claimLast).toBeVisible();
  await api.call(claimCoupon, { params: { id: contested.id } }, owner);
  await claimLast.click();
  await expect(page.getByRole("alert")).toContainText("모두 소진됐어요");
  await expect(claimLast).toBeHidden();

  // After a restart, only the device's copy can supply them.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("단골 감사"));
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("status").filter({ hasText: "오프라인" })).toBeVisible();
  await expect(page.getByText("단골 감사")).toBeVisible();
  await page.getByRole("tab", { name: "홈" }).click();
  await expect(page.getByRole("heading", { name: "추천 쿠폰" })).toBeVisible();
});
