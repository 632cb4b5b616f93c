import { getCounter } from "../contract/loyalty/counterEndpoints";
import { setRule } from "../contract/loyalty/ruleEndpoints";
import { updateStore } from "../contract/stores/endpoints";
import { expect, expectAccessible, newPhone, pointRule, stampRule, test } from "./support/fixtures";
import {
  button,
  confirm,
  customerCard,
  masked,
  openKeypad,
  tapDigits,
  tapPhone,
} from "./support/keypad";
import { doubleTap } from "./support/touch";

const small = { width: 360, height: 640 };
const number = (page) => page.getByRole("group", { name: "고객 휴대폰 번호" });
const tray = (page) => page.getByRole("region", { name: "확인할 작업" });
const latest = async (api, staff, count) =>
  (await api.call(getCounter, {}, staff)).recent
    .slice(0, count)
    .map(({ maskedPhone, delta }) => `${maskedPhone} ${delta}`);

test("after a redemption the keys are the next customer's, and one tap earns for the last", async ({
  api,
  openTablet,
}) => {
  const { owner } = await api.createStore();
  const [first, second] = [newPhone(), newPhone()];
  for (const phone of [first, first, second]) await api.earn(owner, phone, 10);
  const page = await openTablet({ as: owner, touch: true });
  const card = customerCard(page);
  await openKeypad(page);

  async function redeemFor(phone) {
    await tapDigits(page, phone.slice(-4));
    await expect(card).toContainText(masked(phone));
    await card.getByRole("button", { name: /선택/ }).click();
    await button(page, "적립할 스탬프 늘리기").click();
    await card.getByRole("button", { name: /^혜택 사용/ }).click();
    await doubleTap(button(page.getByRole("dialog"), "사용 처리"), 400);
    await expect(card).toContainText("사용 처리했어요");
    await expect(number(page)).toContainText("010-••••-••••");
  }
  await redeemFor(first);
  await redeemFor(second);
  await expectAccessible(page);
  await button(card, "이 고객에게 스탬프 1개 적립").click();
  await confirm(page, "스탬프 1개 더 적립");
  await expect(card).toContainText("스탬프 1개 적립했어요");
  expect(await latest(api, owner, 3)).toEqual([
    `${masked(second)} 1`,
    `${masked(second)} -10`,
    `${masked(first)} -10`,
  ]);

  await button(page, `${masked(second)} +1 취소`).click();
  await confirm(page, "적립 취소");
  await expect(card).not.toContainText("적립했어요", { timeout: 1_000 });
});

test("points: the next number never goes into the purchase, and a limit is named", async ({
  api,
  openPhone,
}) => {
  const { owner } = await api.createStore({ rule: pointRule });
  const [regular, next] = [newPhone(), newPhone()];
  await api.earn(owner, regular, 40_000);
  const page = await openPhone({ as: owner, viewport: small, touch: true });
  await openKeypad(page);
  await tapPhone(page, regular);
  await button(page, "포인트 사용").click();
  await page.getByRole("textbox", { name: "사용할 포인트" }).fill("1000");
  await confirm(page, "사용 처리");

  await tapPhone(page, next);
  await tapDigits(page, "45000000");
  await expect(page.getByText("최대 10,000,000원이에요.")).toBeVisible();
  await expect(button(page, "포인트 적립")).toBeDisabled();
  for (let digit = 0; digit < 4; digit++) await button(page, "한 자리 지우기").click();
  await doubleTap(button(page, "225P 적립"), 300);
  await expect(page.getByRole("dialog")).toContainText("동의를 거부할 수 있으며");
  expect(await latest(api, owner, 1)).toEqual([`${masked(regular)} -1000`]);
  await confirm(page, "동의받고 225P 적립");
  await expect.poll(() => latest(api, owner, 1)).toEqual([`${masked(next)} 225`]);
});

test("a refused earn stays on view through other tabs and a reload, until it is dealt with", async ({
  api,
  openTablet,
}) => {
  const { id: storeId, owner } = await api.createStore();
  const phone = newPhone();
  const setEarning = (stamps) =>
    api.call(updateStore, { params: { storeId }, body: { services: { stamps } } }, owner);
  const page = await openTablet({ as: owner });
  await openKeypad(page);
  await tapPhone(page, phone);
  const held = new Promise((resolve) => page.route("**/api/earn", resolve, { times: 1 }));
  await button(page, "스탬프 1개 적립").click();
  await page.getByRole("tab", { name: "고객" }).click();
  await setEarning(false);
  await (await held).continue();

  await expect(tray(page)).toContainText(`${masked(phone)} +1: 처리되지 않았어요.`);
  await expectAccessible(page);
  await setEarning(true);
  await openKeypad(page);
  await tray(page)
    .getByRole("button", { name: /다시 입력/ })
    .click();
  await expect(tray(page)).toBeHidden();
  await expect(customerCard(page)).toContainText("0 → 1");
  await page.keyboard.press("Enter");
  await expect.poll(() => latest(api, owner, 2)).toEqual([`${masked(phone)} 1`]);
});

test("on a phone, a failure moves no key and covers no button", async ({ api, openPhone }) => {
  const { id: storeId, owner } = await api.createStore();
  const page = await openPhone({ as: owner, viewport: small });
  await openKeypad(page);
  await tapPhone(page, newPhone());
  await expect(customerCard(page)).toContainText("0 → 1");
  const key = await button(page, "5").boundingBox();
  const held = new Promise((resolve) => page.route("**/api/earn", resolve, { times: 1 }));
  await button(page, "스탬프 1개 적립").click();
  await confirm(page, "동의받고 스탬프 1개 적립");
  await api.call(
    setRule,
    { params: { storeId }, body: { ...stampRule, stampsForReward: 12 } },
    owner,
  );
  await (await held).continue();

  const bar = page.getByRole("button", { name: /처리되지 않았어요/ });
  await expect(bar).toBeInViewport({ ratio: 1 });
  expect(await button(page, "5").boundingBox()).toEqual(key);
  await button(page, "오늘 2배").click({ trial: true });
  await expectAccessible(page);
  await bar.click();
  await page.getByRole("button", { name: /다시 입력/ }).click();
  await expect(customerCard(page)).toContainText("0 → 1");
});
