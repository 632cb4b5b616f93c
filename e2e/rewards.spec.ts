import { redeem } from "../contract/loyalty/cardEndpoints";
import { getCounter, undoEntry } from "../contract/loyalty/counterEndpoints";
import { getRule, setRule } from "../contract/loyalty/ruleEndpoints";
import { hourMs, inSeoul } from "../contract/time/seoul";
import {
  expect,
  expectAccessible,
  expectAccessibleSheet,
  newPhone,
  pointRule,
  stampRule,
  test,
} from "./support/fixtures";
import { button, confirm, customerCard, openKeypad, tapPhone } from "./support/keypad";
import { everyDay } from "./support/line";

const field = (within, name) => within.getByRole("textbox", { name });
const sheet = (page) => page.getByRole("dialog");
const smallPhone = { width: 360, height: 720 };

test("an owner adds a cookie, undoes a mistaken goal, and converts stamps to points", async ({
  api,
  openPhone,
}) => {
  const { id: storeId, owner } = await api.createStore();
  const customer = await api.signIn();
  const { cardId } = await api.earn(owner, customer.phone, 9);
  await api.earn(owner, newPhone(), 3);
  const [page, card] = [
    await openPhone({ as: owner, viewport: smallPhone }),
    await openPhone({ as: customer }),
  ];
  await page.goto("/staff/rule");

  await button(page, "중간 혜택 추가").click();
  const cookie = page.getByRole("group", { name: "중간 혜택 1" });
  await field(cookie, "스탬프").fill("10");
  await field(cookie, "받는 것").fill("쿠키 1개");
  await button(page, "저장").click();
  await expect(cookie).toContainText("마지막 혜택보다 적어야 해요");
  await field(cookie, "스탬프").fill("5");
  await field(page, "혜택까지 필요한 스탬프").fill("12");
  await expectAccessible(page);
  await button(page, "저장").click();
  await expect(sheet(page)).toContainText("카드 2장은 10개에 아메리카노 1잔 혜택이 그대로");
  await expect(sheet(page)).toContainText("즉시 카드 1장에 새로 쓸 수 있는 혜택");
  await confirm(page, "규칙 바꾸기");

  await field(page, "혜택까지 필요한 스탬프").fill("6");
  await button(page, "저장").click();
  await confirm(page, "규칙 바꾸기");
  await api.earn(owner, customer.phone, 1);
  await button(page, "되돌리기").click();
  await expect(sheet(page)).toContainText("스탬프 12개를 모으면");
  await confirm(page, "규칙 되돌리기");
  await expect(field(page, "혜택까지 필요한 스탬프")).toHaveValue("12");
  await expect(page.getByText(/되돌림: /)).toBeVisible();

  await card.goto(`/cards/${cardId}`);
  await expect(card.getByRole("img", { name: "스탬프 10개 중 10개" })).toBeVisible();
  await button(card, "혜택 받기").click();
  await sheet(card)
    .getByRole("radio", { name: /쿠키 1개/ })
    .click();
  await expectAccessibleSheet(card);
  await confirm(card, "교환권 받기");
  await expect(card.getByText("쿠키 1개").last()).toBeVisible();

  await page.getByRole("radio", { name: "포인트" }).click();
  await expect(page.getByText("카드 2장에 혜택을 채우지 못한 스탬프가 모두 8개")).toBeVisible();
  await button(page, "저장").click();
  await expect(page.getByText("남은 스탬프를 몇 포인트로 바꿔 줄지 적어 주세요.")).toBeVisible();
  await field(page, "스탬프 1개당 포인트").fill("300");
  await button(page, "저장").click();
  await expect(sheet(page)).toContainText("스탬프 8개가 모두 2,400P로");
  await confirm(page, "규칙 바꾸기");
  expect(await api.call(getRule, { params: { storeId } })).toMatchObject({ type: "point" });

  await page.reload();
  await page.getByRole("radio", { name: "스탬프" }).click();
  await expect(field(page, "혜택까지 필요한 스탬프")).toHaveValue("12");
  await expect(field(cookie, "받는 것")).toHaveValue("쿠키 1개");
});

test("the rule editor keeps a colleague's newer save, and asks where both changed one field", async ({
  api,
  openPhone,
}) => {
  const { id: storeId, owner } = await api.createStore();
  const params = { storeId };
  const colleagueSaves = (change) =>
    api.call(setRule, { params, body: { ...stampRule, ...change } }, owner);
  const page = await openPhone({ as: owner, live: false });
  await page.goto("/staff/rule");

  await field(page, "혜택까지 필요한 스탬프").fill("12");
  await button(page, "저장").click();
  await expect(button(sheet(page), "규칙 바꾸기")).toBeEnabled();
  await colleagueSaves({ rewardText: "라테 1잔" });
  await confirm(page, "규칙 바꾸기");
  await expect(page.getByText(/그사이 규칙이 바뀌었어요.*라테 1잔/)).toBeVisible();
  await expect(field(page, "혜택 내용")).toHaveValue("라테 1잔");

  await colleagueSaves({ rewardText: "라테 1잔", stampsForReward: 8 });
  await expect(page.getByText(/지금 규칙: 스탬프 8개/)).toBeVisible({ timeout: 15_000 });
  await button(page, "저장").click();
  await expect(sheet(page)).toContainText("스탬프 8개를 모으면 라테 1잔");
  await sheet(page).getByRole("button", { name: "내가 고친 내용으로 저장" }).click();
  await confirm(page, "규칙 바꾸기");
  expect(await api.call(getRule, { params })).toMatchObject({
    stampsForReward: 12,
    rewardText: "라테 1잔",
  });
});

test("Double today takes two touches, moves no key, and is named wherever the earn shows", async ({
  api,
  openPhone,
}) => {
  // Far from now, so that today does not end during the test.
  const dayTurnsAt = inSeoul(Date.now() - 12 * hourMs).format("HH:00");
  const smallerRewards = [{ stamps: 5, rewardText: "쿠키 1개" }];
  const { id: storeId, owner } = await api.createStore({
    rule: { ...stampRule, smallerRewards },
    hours: everyDay(dayTurnsAt, dayTurnsAt),
  });
  const customer = await api.signIn();
  const { cardId } = await api.earn(owner, customer.phone, 3);
  const page = await openPhone({ as: owner, viewport: smallPhone });

  await page.goto("/staff/card-look");
  await page.getByRole("radio", { name: "보라" }).click();
  await page.getByRole("radio", { name: "별", exact: true }).click();
  await button(page, "저장").click();
  await expect(page.getByText("저장했어요.")).toBeVisible();
  await expectAccessible(page);

  await openKeypad(page);
  const keyAt = () => button(page, "5").boundingBox();
  const place = await keyAt();
  await button(page, "오늘 2배").click();
  await confirm(page, "2배 적립 시작");
  await expect(button(page, "2배 적립 중")).toBeVisible();
  await tapPhone(page, customer.phone);
  await expect(customerCard(page)).toContainText(/오늘의 행사 2배.*3 → 5/);
  expect(await keyAt()).toEqual(place);
  await button(page, "스탬프 2개 적립").click();
  await confirm(page, "스탬프 2개 더 적립");
  await expect(customerCard(page)).toContainText("5 / 10 · 오늘의 행사 2배");

  const card = await openPhone({ as: customer, locale: "en-US" });
  await card.goto(`/cards/${cardId}`);
  await expect(card.getByText("오늘의 행사: earn ×2 now")).toBeVisible();
  await expect(card.getByText(/오늘의 행사 ×2/)).toBeVisible();
  await expectAccessible(card);
  await card.goto(`/store/${storeId}`);
  await expect(card.getByText("오늘의 행사: earn ×2 now")).toBeVisible();

  await button(page, "2배 적립 중").click();
  await confirm(page, "행사 끝내기");
  await expect(button(page, "오늘 2배")).toBeVisible();
});

test("a promotion is planned, corrected and ended in its editor", async ({ api, openPhone }) => {
  const { owner } = await api.createStore({ rule: pointRule });
  const page = await openPhone({ as: owner, viewport: smallPhone });
  await page.goto("/staff/promotions");
  await button(page, "새 행사").click();
  await field(page, "행사 이름").fill("불금 야식");
  await button(page, "적립 배수 늘리기").click();
  await expect(page.getByText("500P 적립할 것을 1,500P 적립해요.")).toBeVisible();
  await page.getByRole("checkbox", { name: "금" }).click();
  await field(page, "마지막 날").fill("20200101");
  await page.getByRole("switch", { name: "특정 시간에만" }).click();
  await field(page, "시작").fill("2200");
  await field(page, "종료").fill("2");
  await button(page, "저장").click();
  await expect(page.getByText("마지막 날은 첫날보다 앞설 수 없어요.")).toBeVisible();
  await expectAccessible(page);
  await field(page, "마지막 날").fill("20991231");
  await button(page, "저장").click();

  const row = page.getByRole("button", { name: /불금 야식 3배.*금 · 22:00–02:00/ });
  await row.click();
  await page.getByRole("switch", { name: "특정 시간에만" }).click();
  await button(page, "저장").click();
  await page.getByRole("button", { name: /불금 야식 3배.*금( 진행 중)?$/ }).click();
  await button(page, "행사 끝내기").click();
  await confirm(page, "행사 끝내기");
  await expect(page.getByText("진행할 행사가 없어요")).toBeVisible();
});

test("a stale Redeem sheet spends nothing, and a phone shows the voucher above its keys", async ({
  api,
  openPhone,
}) => {
  const { owner } = await api.createStore();
  const customer = await api.signIn();
  await api.earn(owner, customer.phone, 10);
  const { cardId: id } = await api.earn(owner, customer.phone, 10);
  const page = await openPhone({ as: owner, viewport: smallPhone, live: false });
  await openKeypad(page);
  const place = await button(page, "5").boundingBox();
  await tapPhone(page, customer.phone);
  const cardLoaded = page.waitForResponse(`**/api/cards/${id}`);
  await button(page, "혜택 사용").click();
  await cardLoaded;

  const { voucher } = await api.call(redeem, { params: { id } }, customer);
  await button(sheet(page), "사용 처리").click();
  await expect(sheet(page)).toContainText(/다른 곳에서 방금 이 카드를 사용했어요.*10개/);
  await expectAccessibleSheet(page);
  await confirm(page, "확인");

  await button(page, "지우기").click();
  await expect(customerCard(page)).toContainText(`${voucher.code} · 아메리카노 1잔`);
  expect(await button(page, "5").boundingBox()).toEqual(place);
  await button(customerCard(page), "제공").click();
  await confirm(page, "제공 완료");
  const { recent, waitingVouchers } = await api.call(getCounter, {}, owner);
  expect([recent.map(({ delta }) => delta), waitingVouchers]).toEqual([[-10, 10, 10], []]);
});

test("part of a purchase is returned from Undo, and a large adjustment asks first", async ({
  api,
  openPhone,
}) => {
  const { owner } = await api.createStore({ rule: pointRule });
  const customer = await api.signIn();
  const { entryId } = await api.earn(owner, customer.phone, 10_000);
  const page = await openPhone({ as: owner, viewport: smallPhone });
  await page.goto(`/staff/customer/${customer.user.id}`);
  await page.getByRole("button", { name: /포인트 적립/ }).click();
  await sheet(page).getByRole("radio", { name: "일부 반품" }).click();
  await field(sheet(page), "반품 금액").fill("10001");
  await button(sheet(page), "반품 처리").click();
  await expect(sheet(page)).toContainText("10,000원까지 반품할 수 있어요.");
  await field(sheet(page), "반품 금액").fill("1,000");
  await expect(sheet(page)).toContainText("500P → 450P");
  await expectAccessibleSheet(page);
  await confirm(page, "반품 처리");
  await expect(page.getByText("1,000원 반품")).toBeVisible();

  // A colleague enters the next return first.
  await page.getByRole("button", { name: /포인트 적립/ }).click();
  await sheet(page).getByRole("radio", { name: "일부 반품" }).click();
  await field(sheet(page), "반품 금액").fill("2000");
  await api.call(undoEntry, { params: { id: entryId }, body: { amount: 2_000 } }, owner);
  await expect(page.getByText("350P", { exact: true })).toHaveCount(2);
  await button(sheet(page), "반품 처리").click();
  await expect(sheet(page)).toContainText("7,000원이 남았어요");
  await button(sheet(page), "닫기").click();

  await button(page, "잔액 조정").click();
  await field(sheet(page), "포인트").fill("5000000");
  await field(sheet(page), "사유").fill("이벤트");
  await button(sheet(page), "조정하기").click();
  await expect(sheet(page)).toContainText("5,000,000P를 더할까요?");
  await button(sheet(page), "닫기").click();
  await field(sheet(page), "포인트").fill("5000");
  await confirm(page, "조정하기");
  await expect(page.getByText("5,350P").first()).toBeVisible();
});
