import { listCards, listLedger, redeem } from "../contract/loyalty/cardEndpoints";
import { getCounter } from "../contract/loyalty/counterEndpoints";
import { setRule } from "../contract/loyalty/ruleEndpoints";
import {
  expect,
  expectAccessible,
  expectAccessibleSheet,
  newPhone,
  pointRule,
  test,
} from "./support/fixtures";
import {
  button,
  confirm,
  customerCard,
  masked,
  openKeypad,
  tapDigits,
  tapPhone,
} from "./support/keypad";

async function signInOn(page, api, phone) {
  await page.goto("/cards");
  await button(page, "로그인").click();
  await page.getByRole("textbox", { name: "휴대폰 번호" }).fill(phone);
  await button(page, "인증번호가 이미 있어요").click();
  await page.getByRole("textbox", { name: "인증번호" }).fill(await api.issueCode(phone));
}

const recentDeltas = async (api, staff) =>
  (await api.call(getCounter, {}, staff)).recent.map(({ delta }) => delta);

test("the main job: set up, earn, restart, sign in, see the card, redeem", async ({
  startServer,
  openTablet,
  openPhone,
}) => {
  const server = await startServer({ mode: "serve" });
  const [ownerPhone, phone] = [newPhone(), newPhone()];
  const counter = await openTablet({ server, failingRequests: true });
  await counter.goto(await server.setupUrl());
  const field = (name) => counter.getByRole("textbox", { name, exact: true });
  await field("매장 이름").fill("첫날 커피");
  await field("휴대폰 번호").fill(ownerPhone);
  await field("휴대폰 번호 확인").fill(ownerPhone);
  await field("혜택까지 필요한 스탬프").fill("2");
  await field("혜택 내용").fill("라테 1잔");
  await button(counter, "매장 만들고 시작하기").click();

  await expect(counter).not.toHaveURL(/setup/);
  await openKeypad(counter);
  await tapPhone(counter, phone);
  await button(counter, "적립할 스탬프 늘리기").click();
  await button(counter, "스탬프 2개 적립").click();
  await expect(counter.getByText("알림 못 보냄")).toBeVisible();

  await server.restart();
  const page = await openPhone({ server });
  await signInOn(page, server.api, phone);
  await page.getByRole("button", { name: /첫날 커피/ }).click();
  await button(page, "혜택 받기").click();
  await button(page, "교환권 받기").click();
  await expect(page.getByText("직원에게 이 화면을 보여 주세요.")).toBeVisible();

  await counter.getByRole("button", { name: /교환권 \d{4} 제공/ }).click();
  await confirm(counter, "제공 완료");
  await expect(page.getByRole("status").filter({ hasText: /에 사용했어요/ })).toBeVisible();
});

test("acceptance 2: a new number gets a stamp and a notice, and finds the card on signing in", async ({
  api,
  openPhone,
}) => {
  const { owner } = await api.createStore();
  const phone = newPhone();
  const counter = await openPhone({ as: owner, viewport: { width: 360, height: 640 } });
  await openKeypad(counter);
  await tapPhone(counter, phone);
  await expect(customerCard(counter)).toContainText("0 → 1");
  for (const name of ["1", "0", "스탬프 1개 적립"]) {
    await expect(button(counter, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(customerCard(counter)).toBeInViewport({ ratio: 1 });
  await expectAccessible(counter);

  await button(counter, "스탬프 1개 적립").click();
  await expect(counter.getByRole("dialog")).toContainText("동의를 거부할 수 있으며");
  expect(await recentDeltas(api, owner)).toEqual([]);
  await confirm(counter, "동의받고 스탬프 1개 적립");
  await expect(customerCard(counter)).toContainText("스탬프 1개 적립했어요");
  await expect.poll(() => api.messagesTo(phone)).toMatchObject([{ kind: "earn" }]);

  const page = await openPhone();
  await signInOn(page, api, phone);
  await expect(page.getByRole("img", { name: "스탬프 10개 중 1개" })).toBeVisible();
});

test("acceptance 3: a tenth stamp brings Redeem, which leaves 0 and one reward earned", async ({
  api,
  openTablet,
  openPhone,
}) => {
  const { owner } = await api.createStore();
  const customer = await api.signIn();
  const { cardId } = await api.earn(owner, customer.phone, 9);
  const page = await openPhone({ as: customer });
  await page.goto(`/cards/${cardId}`);
  await expect(page.getByText("9 / 10")).toBeVisible();
  await expect(button(page, "혜택 받기")).toBeHidden();

  const counter = await openTablet({ as: owner });
  await openKeypad(counter);
  await tapPhone(counter, customer.phone);
  await expect(customerCard(counter)).toContainText("9 → 10");
  await button(counter, "스탬프 1개 적립").click();
  await confirm(counter, "스탬프 1개 더 적립");

  await button(page, "혜택 받기").click();
  await button(page, "교환권 받기").click();
  await button(page, "카드로 돌아가기").click();
  await expect(page.getByText("0 / 10", { exact: true })).toBeVisible();
  expect((await api.call(listCards, {}, customer)).items).toMatchObject([
    { balance: 0, rewardsEarned: 1 },
  ]);
});

test("acceptance 4: at 5%, 12,345 won earns 617 points, which staff can later redeem", async ({
  api,
  openTablet,
}) => {
  const { owner } = await api.createStore({ rule: pointRule });
  const customer = await api.signIn();
  const page = await openTablet({ as: owner });
  await openKeypad(page);
  await tapPhone(page, customer.phone);
  await tapDigits(page, "12");
  await expect(button(page, "금액이 너무 적어요")).toBeDisabled();
  await tapDigits(page, "345");
  await expect(customerCard(page)).toContainText("0 → 617P");
  await expectAccessible(page);
  await page.setViewportSize({ width: 780, height: 1180 });
  await expect(async () =>
    expect((await customerCard(page).boundingBox()).x).toBeLessThan(100),
  ).toPass();
  await button(page, "617P 적립").click();
  await expect(page.getByText("동의를 거부할 수 있으며").last()).toBeInViewport({ ratio: 1 });
  await confirm(page, "동의받고 617P 적립");
  await expect(customerCard(page)).toContainText("617P 적립했어요");
  expect((await api.call(listCards, {}, customer)).items).toMatchObject([{ balance: 617 }]);

  await tapPhone(page, customer.phone);
  await tapDigits(page, "50");
  await button(page, "000").click();
  await button(page, "2,500P 적립").click();
  await confirm(page, "2,500P 더 적립");
  await button(page, "포인트 사용").click();
  await page.getByRole("textbox", { name: "사용할 포인트" }).pressSequentially("3000");
  await confirm(page, "사용 처리");
  await expect(customerCard(page)).toContainText("3,000P 사용 처리했어요");
  expect((await api.call(listCards, {}, customer)).items).toMatchObject([{ balance: 117 }]);
});

test("the lunch rush: regulars, a tie, a keyboard, a paste, a voucher and a slip", async ({
  startServer,
  openTablet,
}) => {
  const server = await startServer();
  const { api } = server;
  const { owner } = await api.createStore();
  const [regular, twin, typed, pasted] = [newPhone(), newPhone(), newPhone(), newPhone()];
  const holder = await api.signIn();
  await api.earn(owner, regular, 9);
  await api.earn(owner, twin, 2);
  await api.earn(owner, twin.replace("-0000-", "-0001-"), 5);
  const { cardId } = await api.earn(owner, holder.phone, 10);
  const { voucher } = await api.call(redeem, { params: { id: cardId } }, holder);
  await api.setClock(new Date(Date.now() + 3_600_000));
  const page = await openTablet({ server, as: owner });
  await openKeypad(page);
  const [card, give] = [customerCard(page), button(page, "스탬프 1개 적립")];
  await expect(page.getByRole("button", { name: /취소$/ })).toHaveCount(0);

  await tapDigits(page, regular.slice(-4));
  await expect(card).toContainText(masked(regular));
  await expect(give).toBeDisabled();
  await expectAccessible(page);
  await card.getByRole("button").click();
  await expect(card).toContainText(/9 → 10.*이번에 혜택 달성/);
  await give.dblclick();
  await button(card, "혜택 사용 · 아메리카노 1잔").click();
  await expectAccessibleSheet(page);
  await confirm(page, "사용 처리");

  await tapDigits(page, twin.slice(-4));
  await expect(card).toContainText("뒷자리가 같은 고객이 2명이에요");
  await button(page, "지우기").click();
  await tapPhone(page, twin);
  await expect(card).toContainText("2 → 3");
  await give.click();

  await page.keyboard.type(typed);
  await expect(page.getByRole("group", { name: "고객 휴대폰 번호" })).toContainText(typed);
  await expect(card).toContainText("개인정보 수집·이용 안내");
  await page.keyboard.press("Enter");
  await expect(card).toContainText(`${masked(typed)} · 1 / 10`);

  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate((text) => navigator.clipboard.writeText(text), `+82 ${pasted.slice(1)}`);
  await page.keyboard.press("ControlOrMeta+V");
  await button(page, "적립할 스탬프 늘리기").click();
  await button(page, "스탬프 2개 적립").click();
  await button(page, `${masked(pasted)} +2 취소`).click();
  await confirm(page, "적립 취소");
  await expect(page.getByRole("link", { name: masked(pasted) })).toContainText("취소됨");
  await expect(page.getByRole("link", { name: masked(typed) })).toContainText("알림톡 보냄");

  await button(page, `교환권 ${voucher.code} 제공`).click();
  await expectAccessibleSheet(page);
  await confirm(page, "제공 완료");
  await expect(page.getByRole("heading", { name: "제공할 교환권" })).toBeHidden();
  await expect(card).toContainText("단골은 뒷자리 4개면 돼요");
  expect((await recentDeltas(api, owner)).slice(0, 6)).toEqual([2, 1, 1, -10, 1, -10]);
});

test("a tap types once, overlapping thumbs type both digits, and a swipe types none", async ({
  api,
  openPhone,
}) => {
  const page = await openPhone({ as: (await api.createStore()).owner });
  await openKeypad(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setTouchEmulationEnabled", { enabled: true, maxTouchPoints: 2 });
  const touch = (type, ...touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const [one, three, five, nine] = await Promise.all(
    [1, 3, 5, 9].map(async (id) => {
      const { x, y } = await button(page, String(id)).boundingBox();
      return { id, x: x + 20, y: y + 20 };
    }),
  );

  await touch("touchStart", five);
  await touch("touchEnd");
  await touch("touchStart", one);
  await touch("touchStart", one, three);
  await touch("touchEnd", one);
  await touch("touchEnd");
  await touch("touchStart", nine);
  for (const up of [30, 60, 90]) await touch("touchMove", { ...nine, y: nine.y - up });
  await touch("touchEnd");
  await button(page, "2").press("Space");
  await expect(page.getByRole("group", { name: "고객 휴대폰 번호" })).toContainText("010-5132-•");
});

test("offline the keypad is off, and an earn whose reply was lost is settled once", async ({
  api,
  openTablet,
}) => {
  const { owner } = await api.createStore();
  const customer = await api.signIn();
  const page = await openTablet({ as: owner, failingRequests: true });
  await openKeypad(page);
  await tapPhone(page, customer.phone);
  const give = button(page, "스탬프 1개 적립");
  await expect(give).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByText("오프라인이에요. 연결되면 다시 적립할 수 있어요.")).toBeVisible();
  await expect(give).toBeDisabled();
  await page.context().setOffline(false);

  await page.route("**/api/earn", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await give.click();
  await expect(
    page.getByText(`${masked(customer.phone)} +1: 결과를 확인하고 있어요`),
  ).toBeVisible();
  await button(page, "손님용 화면").click();
  await expect(button(page.getByRole("dialog"), "1")).toBeDisabled();

  await page.goto("about:blank");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await openKeypad(page);
  await expect(page.getByText(`${masked(customer.phone)} +1: 처리됐어요.`)).toBeVisible();
  const [{ id }] = (await api.call(listCards, {}, customer)).items;
  expect((await api.call(listLedger, { params: { id } }, customer)).items).toHaveLength(1);
});

test("a rule is edited with a live example, and a stale preview is never written", async ({
  api,
  openPhone,
}) => {
  const { id: storeId, owner } = await api.createStore();
  const page = await openPhone({ as: owner, live: false });
  await page.goto("/staff/store");
  await page.getByRole("button", { name: /적립 규칙/ }).click();
  await page.getByRole("textbox", { name: "혜택까지 필요한 스탬프" }).fill("12");
  await expect(page.getByText(/모으던 혜택은 그때 기준 그대로/)).toBeVisible();
  await page.getByRole("radio", { name: "포인트" }).click();
  await expect(page.getByText("12,345원을 결제하면 617P 적립")).toBeVisible();
  await expect(page.getByText(/앞으로는 포인트가 쌓여요/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "저장").click();
  await expectAccessibleSheet(page);
  await confirm(page, "규칙 바꾸기");
  await expect(page.getByText("저장했어요. 다음 적립부터 새 규칙이에요.")).toBeVisible();

  await button(page, "뒤로").click();
  await page.getByRole("tab", { name: "적립" }).click();
  await tapPhone(page, newPhone());
  await tapDigits(page, "3000");
  await button(page, "150P 적립").click();
  await api.call(
    setRule,
    { params: { storeId }, body: { ...pointRule, pointRatePct: 2.3 } },
    owner,
  );
  await confirm(page, "동의받고 150P 적립");
  await expect(page.getByRole("alert")).toContainText("적립 규칙이 방금 바뀌었어요");
  await page.getByRole("alert").getByRole("button").click();
  await page.getByRole("button", { name: /다시 입력$/ }).click();
  await button(page, "69P 적립").click();
  await expectAccessibleSheet(page);
  await confirm(page, "동의받고 69P 적립");
  await expect.poll(() => recentDeltas(api, owner)).toEqual([69]);
});
