import { getMenu } from "../contract/menu/menuEndpoints";
import { listMyOrders, placeOrder, setOrderState } from "../contract/orders/endpoints";
import { expect, test } from "./support/fixtures";
import { openGrill } from "./support/grill";
import { button } from "./support/line";
import { doubleTap } from "./support/touch";

for (const gapMs of [120, 350, 620]) {
  test(`a double tap ${gapMs} ms apart takes one step, from the cart to the pickup`, async ({
    api,
    openPhone,
  }) => {
    const grill = await openGrill(api, { services: { order: true } });
    const rice = await grill.addItem({ category: "식사", name: "공기밥", price: 1_000 });
    const customer = await api.signIn();
    const states = async () =>
      (await api.call(listMyOrders, {}, customer)).items.map(({ state }) => state).reverse();
    const page = await openPhone({ as: customer, touch: true });
    const total = page.getByRole("group", { name: "합계" });

    await page.goto(`/store/${grill.id}/menu`);
    for (const name of ["생삼겹살", "목살", "공기밥"]) await button(page, `${name} 담기`).tap();
    await button(page, /^고른 메뉴 4개/).tap();
    await doubleTap(button(page, "생삼겹살 빼기"), gapMs);
    await expect(total).toContainText("19,000원");
    await button(page, "목살 빼기").tap();
    await button(page, "되돌리기").tap();
    await expect(total).toContainText("53,000원");

    await button(page, /^주문하기/).tap();
    await doubleTap(button(page, /^결제하기/), gapMs);
    await expect(button(page, "53,000원 결제")).toBeEnabled();
    expect(await states()).toEqual([]);
    await doubleTap(button(page, "53,000원 결제"), gapMs);
    await expect(page.getByRole("heading", { name: "결제 완료", exact: true })).toBeVisible();
    await expect(page.getByRole("dialog")).toBeHidden();

    await doubleTap(button(page, "주문 취소"), gapMs);
    await page.getByRole("dialog").getByRole("button", { name: "닫기" }).tap();
    expect(await states()).toEqual(["paid"]);

    const body = { storeId: grill.id, method: "card", items: [{ menuItemId: rice.id, qty: 1 }] };
    for (const state of ["preparing", "ready"]) {
      const { id } = await api.call(placeOrder, { body }, customer);
      await api.call(setOrderState, { params: { id }, body: { state } }, grill.owner);
    }
    const [, , first] = (await api.call(listMyOrders, {}, customer)).items;
    const cancel = { params: { id: first.id }, body: { state: "cancelled" } };
    await api.call(setOrderState, cancel, customer);

    const staff = await openPhone({ as: grill.owner, touch: true });
    await staff.goto("/staff/orders");
    await doubleTap(button(staff, "2번 준비 완료"), gapMs);
    await expect(button(staff, "2번 픽업 완료")).toBeEnabled();
    expect(await states()).toEqual(["refunded", "ready", "ready"]);
    await doubleTap(button(staff, "2번 픽업 완료"), gapMs);
    await expect(button(staff, "2번 픽업 완료")).toBeHidden();
    await expect(button(staff, "3번 픽업 완료")).toBeEnabled();
    expect(await states()).toEqual(["refunded", "picked_up", "ready"]);
  });
}

test("rejecting an order that a colleague has started is refused, and says so", async ({
  api,
  openPhone,
}) => {
  const grill = await openGrill(api, { services: { order: true } });
  const items = [{ menuItemId: grill.neck.id, qty: 1 }];
  const body = { storeId: grill.id, method: "card", items };
  const { id } = await api.call(placeOrder, { body }, await api.signIn());
  const page = await openPhone({ as: grill.owner, failingRequests: true });
  await page.goto("/staff/orders");
  await button(page, /^1번 .*거절/).click();
  await api.call(setOrderState, { params: { id }, body: { state: "preparing" } }, grill.owner);
  await page.getByRole("dialog").getByRole("button", { name: /환불/ }).click();
  await expect(page.getByText(/그사이 주문이 ‘준비 중’/)).toBeVisible();
  await expect(button(page, "1번 준비 완료")).toBeEnabled();
});

test("two quick taps in Reorder move two places", async ({ api, openPhone }) => {
  const grill = await openGrill(api);
  await grill.addItem({ category: "고기", name: "갈비", price: 1_000 });
  const names = async () =>
    (await api.call(getMenu, { params: { storeId: grill.id } })).items.map(({ name }) => name);
  const page = await openPhone({ as: grill.owner, touch: true });
  await page.goto("/staff/menu");
  await button(page, "순서 바꾸기").tap();
  if (!(await doubleTap(button(page, "갈비 위로"), 120))) await button(page, "갈비 위로").tap();
  await expect.poll(names).toEqual(["갈비", "생삼겹살", "목살", "된장찌개"]);
  const topOf = async (name) => (await button(page, `${name} 아래로`).boundingBox()).y;
  await expect(async () =>
    expect(await topOf("갈비")).toBeLessThan(await topOf("생삼겹살")),
  ).toPass();
});
