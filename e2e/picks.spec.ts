import { getCart, saveCart } from "../contract/menu/cartEndpoints";
import { addPost } from "../contract/menu/menuEndpoints";
import { getCompanionLink, seatParty } from "../contract/waitlist/endpoints";
import { expect, expectAccessible, test } from "./support/fixtures";
import { openGrill } from "./support/grill";

const button = (page, name) => page.getByRole("button", { name });
const tab = (page, name) => page.getByRole("tab", { name, exact: true });
const total = (page) => page.getByRole("group", { name: "합계" });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const cartRequests = "**/api/waitlist/*/cart";

async function openMenu(page, link) {
  await page.goto(link);
  await button(page, "메뉴판 보기").click();
  await expect(button(page, "목살 담기")).toBeVisible();
}

/** Holds each page's next save until all have sent theirs, so that they carry one version. */
async function collideNextSaves(pages) {
  const arrivals = pages.map(
    (page) =>
      new Promise((resolve) => {
        let held = false;
        void page.route(cartRequests, (route) => {
          if (held || route.request().method() !== "PUT") return route.continue();
          held = true;
          resolve(route);
        });
      }),
  );
  return async () => {
    for (const route of await Promise.all(arrivals)) await route.continue();
  };
}

test("a party and a companion pick at once, and the host has the right total at the table", async ({
  api,
  openPhone,
  openTablet,
}) => {
  test.slow();
  const grill = await openGrill(api);
  const wait = await grill.addParty();
  const { link } = await api.call(
    getCompanionLink,
    { params: { id: wait.id } },
    { token: wait.link.split("#")[1] },
  );
  const [party, companion, host] = [
    await openPhone(),
    await openPhone(),
    await openTablet({ as: grill.owner }),
  ];
  await Promise.all([
    openMenu(party, wait.link),
    openMenu(companion, link),
    host.goto("/staff/waitlist"),
  ]);
  await expectAccessible(party);

  const release = await collideNextSaves([party, companion]);
  await button(party, "생삼겹살 담기").click();
  await button(companion, "생삼겹살 담기").click();
  await expect(button(party, /고른 메뉴 2개 34,000원/)).toBeVisible();
  await release();
  await button(party, "목살 담기").click();
  await button(companion, "된장찌개 담기").click();
  await companion.getByRole("radio", { name: "맵게" }).click();
  await companion.getByRole("checkbox", { name: "차돌" }).click();
  await expectAccessible(companion);
  await button(companion, "9,000원 담기").click();
  for (const page of [party, companion]) {
    await expect(button(page, /고른 메뉴 6개 95,000원/)).toBeVisible();
  }

  await button(party, /고른 메뉴 6개/).click();
  await expect(total(party)).toContainText("1인당 (4명)23,750원");
  await button(party, /알레르기/).click();
  await party.getByRole("textbox", { name: "메모" }).fill("땅콩 알레르기");
  await expectAccessible(party);
  await button(party, "저장").click();
  await expect(host.getByRole("main")).toContainText(/메모: 땅콩 알레르기생삼겹살/);
  await expect(host.getByRole("list", { name: "준비할 수량" })).toContainText("생삼겹살4");
  await expect(host.getByText("메뉴 바뀜")).toHaveCount(0);
  await button(host, "확인했어요").click();
  await expect(button(host, "확인했어요")).toBeHidden();
  await button(party, "목살 수량 늘리기").click();
  await expect(host.getByText("메뉴 바뀜")).toBeVisible();

  await button(host, "품절 관리").click();
  await host.getByRole("switch", { name: "목살" }).click();
  await expectAccessible(host);
  await button(host, "닫기").click();
  await grill.editItem(grill.stew, { price: 8_000 });
  await expect(button(companion, /목살.*품절/)).toBeVisible();
  await expect(shown(party, "확인할 메뉴가 2개 있어요.")).toBeVisible();
  await expect(total(party)).toContainText("78,000원");
  await expectAccessible(party);
  await button(party, /새 가격 확인/).click();
  await expect(shown(party, "확인할 메뉴가 1개 있어요.")).toBeVisible();

  // The call comes while the companion has a sheet open.
  await button(companion, "된장찌개 더 담기").click();
  await button(host, "1번 호출").click();
  await companion
    .getByRole("dialog", { name: "입장할 차례예요" })
    .getByRole("button", { name: "확인" })
    .click();
  await button(party, "지금 갈게요").click();
  await expect(button(companion, "8,000원 담기")).toBeVisible();
  await expect(total(party)).toContainText("78,000원");

  await button(host, "1번 착석").click();
  await expect(shown(party, /웨이팅이 끝나서/)).toBeVisible();
  await expect(host.getByRole("list", { name: "준비할 수량" })).toContainText("생삼겹살4");
  await expect(total(host)).toContainText("78,000원");
  await expect(host.getByRole("listitem").filter({ hasText: "목살" })).toContainText("품절");
  await expect(host.getByRole("listitem").filter({ hasText: /된장찌개.*원/ })).toContainText(
    "맵게 · 차돌",
  );
});

test("picks survive a lost reply, a reload, going offline and a server restart", async ({
  startServer,
  openPhone,
}) => {
  test.slow();
  const server = await startServer({ mode: "serve" });
  const grill = await openGrill(server.api);
  const customer = await server.api.signIn();
  const { id } = await grill.addParty(customer.phone);
  const savedCount = async () =>
    (await server.api.call(getCart, { params: { id } }, grill.owner)).items[0]?.qty;
  const page = await openPhone({ server, as: customer, failingRequests: true });
  await openMenu(page, `/wait/${id}`);

  // The first save arrives, and from then on the phone hears nothing about its cart.
  await page.route(cartRequests, async (route) => {
    if (route.request().method() === "PUT" && !(await savedCount())) await route.fetch();
    await route.abort();
  });
  await button(page, "목살 담기").click();
  await expect.poll(savedCount).toBe(1);
  await button(page, "목살 더 담기, 지금 1개").click();
  await expect(button(page, /고른 메뉴 2개/)).toBeVisible();
  await page.reload();
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.reload();
  await expect.poll(savedCount).toBe(2);

  await expect(button(page, "목살 더 담기, 지금 2개")).toBeVisible();
  await page.context().setOffline(true);
  await button(page, "목살 더 담기, 지금 2개").click();
  await expect(shown(page, /연결되면 매장에 전해져요/)).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(savedCount).toBe(3);

  await server.stop();
  await button(page, "목살 더 담기, 지금 3개").click();
  await server.start();
  await expect.poll(savedCount).toBe(4);
  await button(page, /고른 메뉴 4개 72,000원/).click();
  await expect(shown(page, "매장에 공유됨")).toBeVisible();
});

test("a regular starts from last time, edits the cart and takes it onto a new wait", async ({
  api,
  openPhone,
}) => {
  const grill = await openGrill(api);
  const customer = await api.signIn();
  const params = { id: (await grill.addParty(customer.phone)).id };
  const items = [
    { menuItemId: grill.belly.id, qty: 3 },
    { menuItemId: grill.stew.id, qty: 1, options: [grill.stew.options[0].choices[0].id] },
    { menuItemId: grill.neck.id, qty: 1 },
  ];
  await api.call(saveCart, { params, body: { version: 0, items, note: "오이 빼고" } }, customer);
  await api.call(seatParty, { params }, grill.owner);
  await grill.editItem(grill.neck, { soldOut: true });

  const page = await openPhone({ as: customer, viewport: { width: 360, height: 640 } });
  await page.goto(`/store/${grill.id}/cart`);
  await button(page, "지난번처럼 담기").click();
  await expect(total(page)).toContainText("58,000원");
  await expect(button(page, /오이 빼고/)).toBeVisible();
  await button(page, "생삼겹살 수량 줄이기").click();
  await expect(button(page, "생삼겹살 수량 줄이기")).toBeDisabled();
  await expectAccessible(page);
  await button(page, "된장찌개 · 보통 옵션 변경").click();
  await page.getByRole("checkbox", { name: "차돌" }).click();
  await button(page, "9,000원 · 변경하기").click();
  await button(page, "생삼겹살 빼기").click();
  await expect(total(page)).toContainText("9,000원");
  await button(page, "되돌리기").click();
  await expect(total(page)).toContainText("43,000원");
  await expect(button(page, "주문하기")).toHaveCount(0);
  await page.reload();
  await expect(total(page)).toContainText("43,000원");

  const { id } = await grill.addParty(customer.phone);
  await page.goto(`/store/${grill.id}/menu`);
  await expect(page).toHaveURL(`/wait/${id}/menu`);
  await expect
    .poll(async () => (await api.call(getCart, { params: { id } }, grill.owner)).total)
    .toBe(43_000);
});

test("a companion is asked before an old cart joins the party's", async ({ api, openPhone }) => {
  const grill = await openGrill(api);
  const page = await openPhone({ viewport: { width: 360, height: 640 } });
  await page.goto(`/store/${grill.id}/menu`);
  await button(page, "목살 담기").click();
  async function openAsCompanion() {
    const { id, link } = await grill.addParty();
    const params = { id };
    const holder = { token: link.split("#")[1] };
    await page.goto((await api.call(getCompanionLink, { params }, holder)).link);
    return async () => (await api.call(getCart, { params }, grill.owner)).total;
  }

  const firstTotal = await openAsCompanion();
  await button(page, "담지 않기").click();
  await expect(button(page, "함께 담기")).toBeHidden();
  const secondTotal = await openAsCompanion();
  await button(page, "함께 담기").click();
  await expect.poll(secondTotal).toBe(18_000);
  expect(await firstTotal()).toBe(0);
});

test("a long menu keeps its tabs in step, is searched by initials, and has things to read", async ({
  api,
  openPhone,
}) => {
  const grill = await openGrill(api);
  for (let n = 0; n < 60; n++) {
    await grill.addItem({ category: `분류 ${Math.floor(n / 6)}`, name: `메뉴 ${n}`, price: 1_000 });
  }
  const post = { title: "굽는 법", body: "두 번만 뒤집어요." };
  await api.call(addPost, { params: { storeId: grill.id }, body: post }, grill.owner);
  const page = await openPhone();
  await page.goto(`/store/${grill.id}/menu`);
  const selected = page.getByRole("tab", { selected: true });

  await tab(page, "분류 7").click();
  await expect(button(page, "메뉴 42 담기")).toBeInViewport();
  await expect(selected).toHaveText("분류 7");
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -10_000);
    await expect(selected).toHaveText("고기", { timeout: 1_000 });
  }).toPass();
  await expect(selected).toBeInViewport();
  await expect(button(page, "생삼겹살 담기")).toBeInViewport();

  await tab(page, "읽을거리").click();
  await expect(button(page, "굽는 법 담기")).toBeInViewport({ ratio: 1 });
  await button(page, /매장 소식 굽는 법/).click();
  await expect(page.getByRole("dialog")).toContainText(post.body);
  await button(page, "읽을거리 담기").click();
  await expectAccessible(page);
  await button(page, "닫기").click();
  await expect(selected).toHaveText("읽을거리");

  await button(page, "메뉴 검색").click();
  await page.getByRole("textbox", { name: "메뉴 검색" }).fill("ㅅㄱ");
  await expect(button(page, /담기$/)).toHaveCount(1);
  // What a small phone's keyboard leaves.
  await page.setViewportSize({ width: 360, height: 300 });
  await expect(button(page, "생삼겹살 담기")).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 360, height: 640 });
  await page.getByRole("textbox", { name: "메뉴 검색" }).fill("피자");
  await expect(page.getByRole("heading", { name: "찾는 메뉴가 없어요" })).toBeVisible();
  await button(page, "고른 메뉴 보기").click();
  await expect(button(page, /^굽는 법 매장 소식/)).toBeVisible();
});
