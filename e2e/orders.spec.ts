import { getCart, saveCart } from "../contract/menu/cartEndpoints";
import { addMenuItem, changeMenuItem } from "../contract/menu/menuEndpoints";
import { getOrder, listMyOrders, placeOrder } from "../contract/orders/endpoints";
import { updateStore } from "../contract/stores/endpoints";
import { weekdays } from "../contract/stores/hours";
import { joinWaitlist } from "../contract/waitlist/endpoints";
import { StandInGateway } from "../server/testing/standInGateway";
import { expect, expectAccessible, test } from "./support/fixtures";

const hours = Object.fromEntries(weekdays.map((day) => [day, { open: "00:00", close: "00:00" }]));

async function openCafe(api, order = true) {
  const store = await api.createStore({ hours, services: { order, waitlist: true } });
  const body = { category: "커피", name: "라테", price: 4_500 };
  const latte = await api.call(addMenuItem, { params: { storeId: store.id }, body }, store.owner);
  const customer = await api.signIn();
  const items = [{ menuItemId: latte.id, qty: 2 }];
  return {
    ...{ ...store, latte, customer, items },
    order: (method) =>
      api.call(placeOrder, { body: { storeId: store.id, items, method } }, customer),
    orders: async () => (await api.call(listMyOrders, {}, customer)).items,
  };
}

const button = (page, name) => page.getByRole("button", { name });
const heading = (page, name) => page.getByRole("heading", { name, exact: true });

async function checkOutALatte(page, cafe) {
  await page.goto(`/store/${cafe.id}`);
  await button(page, "주문하기").click();
  await button(page, "라테 담기").click();
  await button(page, /고른 메뉴 1개/).click();
  await button(page, /주문하기 4,500원/).click();
  await expect(heading(page, "주문 확인")).toBeVisible();
}

async function pay(page, confirmation) {
  await button(page, /결제하기/).click();
  await expect(page.getByRole("dialog")).toContainText(/휴대폰 번호.*결제대행사에 전달/);
  await button(page, confirmation).click();
}

test("acceptance 7: a store with ordering off shows no Order button", async ({
  api,
  openPhone,
}) => {
  const [on, off] = [await openCafe(api), await openCafe(api, false)];
  const page = await openPhone({ as: off.customer });
  await page.goto(`/store/${on.id}`);
  await expect(button(page, "주문하기")).toBeVisible();

  await page.goto(`/store/${off.id}`);
  await expect(heading(page, off.name).first()).toBeVisible();
  await expect(button(page, "주문하기")).toHaveCount(0);
  await page.goto(`/store/${off.id}/checkout`);
  await expect(heading(page, "이 매장은 지금 주문을 받지 않아요")).toBeVisible();
});

test("acceptance 8: a cart paid by card shows ready, with a push, once staff mark it", async ({
  api,
  openPhone,
  openTablet,
}) => {
  const cafe = await openCafe(api);
  const page = await openPhone({ as: cafe.customer });
  await checkOutALatte(page, cafe);
  await expect(page.getByRole("radio", { name: /카드/ })).toBeChecked();
  await expectAccessible(page);
  await button(page, /결제하기/).click();
  await expectAccessible(page);
  await button(page, "닫기").click();
  await pay(page, "4,500원 결제");
  await expect(heading(page, "결제 완료")).toBeVisible();

  const tablet = await openTablet({ as: cafe.owner });
  await tablet.goto("/staff/orders");
  await expect(tablet.getByText("라테 × 1")).toBeVisible();
  await expectAccessible(tablet);
  await button(tablet, "1번 준비 완료").click();

  const push = page.getByRole("region").getByRole("button", { name: /주문 1번: 준비됐어요/ });
  await expect(push).toBeVisible();
  await expect(heading(page, "준비 완료")).toBeVisible();
  await expect(button(page, "주문 취소")).toBeHidden();
  await expectAccessible(page);
  expect((await api.messagesTo(cafe.customer.phone))[0]).toMatchObject({
    channel: "push",
    kind: "order",
  });

  await page.goto("/");
  await expect(button(page, /준비 완료 모퉁이 커피 · 1번/)).toBeVisible();
  await button(tablet, "1번 픽업 완료").click();
  await expect(heading(tablet, "들어온 주문이 없어요")).toBeVisible();
  await page.goto("/inbox");
  await button(page, /4,500원이 결제됐어요/).click();
  await expect(heading(page, "픽업 완료")).toBeVisible();
});

test("acceptance 9: a virtual account order is cancelled once its deadline passes", async ({
  startServer,
  openPhone,
}) => {
  const server = await startServer();
  await server.api.setClock("2099-01-08T12:00:00+09:00");
  const cafe = await openCafe(server.api);
  const page = await openPhone({ as: cafe.customer, server });
  await checkOutALatte(page, cafe);
  await page.getByRole("radio", { name: /가상계좌/ }).click();
  await pay(page, "입금 계좌 받기");
  await expect(heading(page, "입금 대기")).toBeVisible();
  for (const detail of ["테스트은행", "000-000000-00-000", "오늘 12:30"]) {
    await expect(page.getByText(detail, { exact: true })).toBeVisible();
  }
  await expectAccessible(page);

  await server.api.setClock("2099-01-08T12:30:00+09:00");
  await expect(heading(page, "취소됨")).toBeVisible();
  await expect(heading(page, "입금 계좌")).toBeHidden();
});

test("a payment window, a late decline that gives the cart back, and a refund's account", async ({
  startServer,
  openPhone,
}) => {
  const gateway = await new StandInGateway().start();
  try {
    const server = await startServer({
      mode: "serve",
      env: { ...gateway.settings, PAYMENT_METHODS: "card,vaccount" },
    });
    const cafe = await openCafe(server.api);
    const page = await openPhone({ as: cafe.customer, server });
    async function callBack(kind, { body, headers }) {
      const sent = { data: body, headers: { ...headers, "content-type": "application/json" } };
      await expect(await page.request.post(`${server.url}/api/payments/${kind}`, sent)).toBeOK();
    }
    const url = `${server.url}/window`;
    await page.context().route(url, (route) => route.fulfill({ body: "window" }));
    gateway.behave = () => ({ status: "awaiting_payer", url });

    await page.goto(`/store/${cafe.id}/menu`);
    await button(page, "라테 담기").click();
    await button(page, /고른 메뉴 1개/).click();
    await button(page, /메모/).click();
    await page.getByRole("textbox").fill("땅콩 알레르기");
    await button(page, "저장").click();
    await button(page, /주문하기 4,500원/).click();
    await expect(page.getByRole("radio")).toHaveCount(2);
    await pay(page, "4,500원 결제");
    const opened = page.context().waitForEvent("page");
    await button(page, "결제창 열기").click();
    await expect(await opened).toHaveURL(url);
    await (await opened).close();
    await expectAccessible(page);

    await page.goto("about:blank");
    gateway.behave = () => "decline";
    const [{ orderId }] = gateway.calls;
    await callBack("changes", gateway.sign({ orderId }));
    await page.goto(`/orders/${orderId}`);
    await button(page, "담은 메뉴로 돌아가기").click();
    await expect(button(page, /땅콩 알레르기/)).toBeVisible();

    gateway.behave = (call) =>
      call.type === "refund" && call.refundAccount?.holder !== "김하나"
        ? { status: "needs_account" }
        : "answer";
    await button(page, /주문하기 4,500원/).click();
    await page.getByRole("radio", { name: /가상계좌/ }).click();
    await pay(page, "입금 계좌 받기");
    await expect(heading(page, "입금 대기")).toBeVisible();
    await callBack("deposits", gateway.deposit(gateway.calls.at(-1).orderId, 4_500));
    await expect(heading(page, "결제 완료")).toBeVisible();
    await button(page, "주문 취소").click();
    await button(page, "취소하기").click();
    await page.getByRole("textbox", { name: "은행" }).fill("국민은행");
    await page.getByRole("textbox", { name: "계좌번호" }).fill("123-45-6789");
    await page.getByRole("textbox", { name: "예금주" }).fill("김두나");
    await button(page, "이 계좌로 환불받기").click();
    await expect(page.getByText("이 계좌로는 환불하지 못했어요")).toBeVisible();
    await expectAccessible(page);
    await page.getByRole("textbox", { name: "예금주" }).fill("김하나");
    await button(page, "이 계좌로 환불받기").click();
    await expect(heading(page, "환불 완료")).toBeVisible();
    await page.goto(`/store/${cafe.id}/checkout`);
    await expect(heading(page, "담은 메뉴가 없어요")).toBeVisible();
  } finally {
    await gateway.stop();
  }
});

test("a closed store's checkout says so, and cannot be paid", async ({ api, openPhone }) => {
  const cafe = await openCafe(api);
  await api.call(updateStore, { params: { storeId: cafe.id }, body: { hours: {} } }, cafe.owner);
  const page = await openPhone({ as: cafe.customer });
  await checkOutALatte(page, cafe);
  await expect(page.getByText("영업시간이 아니어서 주문할 수 없어요")).toBeVisible();
  await expect(button(page, /결제하기/)).toBeDisabled();
});

test("a customer cancels a deposited order, and staff reject another", async ({
  api,
  openPhone,
}) => {
  const cafe = await openCafe(api);
  const [deposited] = [await cafe.order("vaccount"), await cafe.order("mobile")];
  const page = await openPhone({ as: cafe.customer });
  await page.goto(`/orders/${deposited.id}`);
  await button(page, "테스트 입금하기").click();
  await expect(heading(page, "결제 완료")).toBeVisible();
  await button(page, "주문 취소").click();
  await button(page, "취소하기").click();
  await expect(heading(page, "환불 완료")).toBeVisible();

  const staff = await openPhone({ as: cafe.owner });
  await staff.goto("/staff/orders");
  await button(staff, "2번 접수하기").click();
  await expect(button(staff, "2번 준비 시작")).toBeEnabled();
  await button(staff, "2번 거절").click();
  await button(staff, "거절하고 환불").click();
  await expect(heading(staff, "들어온 주문이 없어요")).toBeVisible();

  await page.goto("/settings");
  await button(page, "주문 내역").click();
  await expect(button(page, /환불 완료/)).toHaveCount(2);
  await expectAccessible(page);
});

test("a link holder signs in and turns the wait's picks into an order", async ({
  api,
  openPhone,
}) => {
  const cafe = await openCafe(api);
  const { customer } = cafe;
  const body = { storeId: cafe.id, partySize: 2, phone: customer.phone };
  const { id, link } = await api.call(joinWaitlist, { body }, cafe.owner);
  await api.call(saveCart, { params: { id }, body: { version: 0, items: cafe.items } }, customer);
  const page = await openPhone();
  await page.goto(link);
  await page.waitForURL(`**/wait/${id}#*`);
  const store = new Promise((hold) => page.route(`**/api/stores/${cafe.id}`, hold, { times: 1 }));
  await page.goto(`/wait/${id}/cart`);
  const placeOfDone = async () => (await button(page, /^다 골랐어요/).boundingBox()).y;
  const beforeOrderShows = await placeOfDone();
  await (await store).continue();
  await expect(button(page, /주문하기 9,000원/)).toBeVisible();
  expect(await placeOfDone()).toBe(beforeOrderShows);
  await button(page, /주문하기 9,000원/).click();

  await button(page, "로그인").click();
  await page.getByRole("textbox", { name: "휴대폰 번호" }).fill(customer.phone);
  await button(page, "인증번호가 이미 있어요").click();
  await page.getByRole("textbox", { name: "인증번호" }).fill(await api.issueCode(customer.phone));
  await pay(page, "9,000원 결제");
  await expect(heading(page, "결제 완료")).toBeVisible();

  const { orderId } = await api.call(getCart, { params: { id } }, customer);
  expect(await api.call(getOrder, { params: { id: orderId } }, customer)).toMatchObject({
    state: "paid",
    total: 9_000,
  });

  await page.goto(`/wait/${id}`);
  await button(page, "웨이팅 취소").click();
  await expect(page.getByRole("dialog")).toContainText("주문은 취소되지 않아요");
  await expectAccessible(page);
  await page.goto(`/store/${cafe.id}/checkout?waitId=${id}`);
  await expect(heading(page, "이미 주문한 메뉴예요")).toBeVisible();
});

test("with ordering switched off, a party keeps the way to its order", async ({
  api,
  openPhone,
}) => {
  const { id: storeId, owner, customer, items } = await openCafe(api);
  const { id } = await api.call(joinWaitlist, { body: { storeId, partySize: 2 } }, customer);
  await api.call(placeOrder, { body: { storeId, waitId: id, items, method: "card" } }, customer);
  const services = { order: false, waitlist: true };
  await api.call(updateStore, { params: { storeId }, body: { services } }, owner);
  const page = await openPhone({ as: customer });
  await page.goto(`/wait/${id}/cart`);
  await button(page, "주문 보기").click();
  await expect(heading(page, "결제 완료")).toBeVisible();
});

test("nothing is charged offline, or at a price that changed under the sheet", async ({
  api,
  openPhone,
}) => {
  const cafe = await openCafe(api);
  const page = await openPhone({ as: cafe.customer, failingRequests: true });
  await checkOutALatte(page, cafe);
  await page.waitForFunction(() => performance.getEntriesByName("screens-preloaded").length > 0);
  await page.context().setOffline(true);
  await expect(button(page, /결제하기/)).toBeDisabled();
  await page.context().setOffline(false);

  await button(page, /결제하기/).click();
  const change = { params: { id: cafe.latte.id }, body: { price: 5_000 } };
  await api.call(changeMenuItem, change, cafe.owner);
  await button(page, "4,500원 결제").click();
  await expect(button(page, "메뉴 확인")).toBeVisible();
  await expect(button(page, /결제하기/)).toBeDisabled();
  expect(await cafe.orders()).toEqual([]);
});

test("a refused payment that outlasts a reload does not stand beside the paid order", async ({
  api,
  openPhone,
}) => {
  const cafe = await openCafe(api);
  const page = await openPhone({ as: cafe.customer });
  const json = { code: "picks_differ", message: "다시 결제해 주세요." };
  await checkOutALatte(page, cafe);
  await page.route("**/api/orders", (route) => route.fulfill({ status: 409, json }), { times: 1 });
  await pay(page, "4,500원 결제");
  await expect(page.getByText(json.message)).toBeVisible();
  await page.reload();
  await expect(page.getByText(json.message)).toBeVisible();
  await pay(page, "4,500원 결제");
  await expect(heading(page, "결제 완료")).toBeVisible();
  await expect(page.getByText(json.message)).toBeHidden();
});

test("an order whose reply was lost is placed once, and its cart emptied, after a restart", async ({
  api,
  openPhone,
}) => {
  const cafe = await openCafe(api);
  const page = await openPhone({ as: cafe.customer, failingRequests: true });
  await page.route("**/api/orders", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await checkOutALatte(page, cafe);
  await pay(page, "4,500원 결제");
  await expect(page.getByRole("status").filter({ hasText: "결과를 확인하고" })).toBeVisible();
  await expect(button(page, /결제하기/)).toBeDisabled();

  await page.goto("about:blank");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.goto("/");
  await expect(page.getByText("모퉁이 커피 주문: 처리됐어요.")).toBeVisible();
  await page.goto(`/store/${cafe.id}/checkout`);
  await expect(heading(page, "담은 메뉴가 없어요")).toBeVisible();
  expect(await cafe.orders()).toMatchObject([{ state: "paid" }]);
});
