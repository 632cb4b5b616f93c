import { getMe } from "../contract/auth/endpoints";
import { endOtherSignIns } from "../contract/devices/endpoints";
import { listCards } from "../contract/loyalty/cardEndpoints";
import { updateStore } from "../contract/stores/endpoints";
import {
  expect,
  expectAccessible,
  expectAccessibleSheet,
  newPhone,
  pointRule,
  test,
} from "./support/fixtures";
import { button, masked, openKeypad, tapDigits, tapPhone } from "./support/keypad";
import { doubleTap } from "./support/touch";

const pin = "2580";
const welcome = (page) => page.getByRole("heading", { name: "휴대폰 번호만으로 적립돼요" });

async function lock(page) {
  await button(page, "손님용 화면").click();
  await expectAccessibleSheet(page);
  await tapDigits(page.getByRole("dialog"), pin + pin);
  await expect(welcome(page)).toBeVisible();
}

test("a locked tablet earns what staff approve, shows nobody else, and takes the PIN to leave", async ({
  api,
  openTablet,
}) => {
  const { owner } = await api.createStore();
  const [earlier, customer] = [newPhone(), await api.signIn()];
  await api.earn(owner, earlier, 1);
  const page = await openTablet({ as: owner });
  await openKeypad(page);
  const openedBefore = await page.context().newPage();
  await openedBefore.goto("/staff/customers");
  await expect(openedBefore.getByText(masked(earlier))).toBeVisible();

  await lock(page);
  await expectAccessible(page);
  await expect(welcome(openedBefore)).toBeVisible();
  await expect(api.call(getMe, {}, owner)).rejects.toThrow("401");
  for (const tab of [page, openedBefore]) {
    expect(await tab.content()).not.toContain(masked(earlier));
  }
  const newTab = await page.context().newPage();
  for (const address of ["/staff/customers", "/cards"]) {
    await newTab.goto(address);
    await expect(newTab).toHaveURL("/locked");
  }
  await Promise.all([newTab.close(), openedBefore.close()]);

  await button(page, "직원용 · 적립 시작").click();
  await button(page, "적립할 스탬프 늘리기").click();
  await tapDigits(page, "0000");
  await expect(page.getByText("PIN이 맞지 않아요. 4번 더 입력할 수 있어요.")).toBeVisible();
  await expectAccessible(page);
  await tapDigits(page, pin);
  await expect(page.getByText("개인정보 수집·이용 안내")).toBeVisible();
  await expect(button(page, "적립할 스탬프 늘리기")).toBeHidden();
  await tapPhone(page, customer.phone);
  await expectAccessible(page);
  await button(page, "동의하고 적립").click();
  await expect(page.getByText(`${masked(customer.phone)} · 2 / 10`)).toBeVisible();
  await button(page, "완료").click();
  await expect(welcome(page)).toBeVisible();
  const kept = (await page.content()) + (await page.evaluate(() => JSON.stringify(localStorage)));
  expect(kept).not.toMatch(new RegExp(`(\\*-|0000-?)${customer.phone.slice(-4)}`));

  await page.reload();
  await button(page, "잠금 풀기").click();
  await tapDigits(page.getByRole("dialog"), pin);
  await expect(page).toHaveURL("/staff");
  await expect(page.getByRole("link", { name: masked(customer.phone) })).toContainText("+2");

  await button(page, "손님용 화면").click();
  await button(page, "같은 PIN으로 다시 잠그기").click();
  await expect(welcome(page)).toBeVisible();
});

test("a small locked phone gives points without scrolling, and a forgotten PIN signs it out", async ({
  api,
  openPhone,
}) => {
  const { owner } = await api.createStore({
    name: "느린오후 로스터리 앤 베이커리 2호점",
    rule: pointRule,
  });
  const customer = await api.signIn();
  const page = await openPhone({ as: owner, viewport: { width: 360, height: 640 } });
  await openKeypad(page);
  await lock(page);

  await button(page, "직원용 · 적립 시작").click();
  await tapDigits(page, "12345");
  await button(page, "617P 적립").click();
  await tapDigits(page, pin);
  await expect(page.getByText("12,345원 결제")).toBeVisible();
  for (const part of [page.getByText("개인정보 수집·이용 안내"), button(page, "동의하고 적립")]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await tapPhone(page, customer.phone);
  await button(page, "동의하고 적립").click();
  await expect(page.getByText(`${masked(customer.phone)} · 617P`)).toBeVisible();
  expect((await api.call(listCards, {}, customer)).items).toMatchObject([{ balance: 617 }]);

  await button(page, "잠금 풀기").click();
  await expectAccessibleSheet(page);
  await button(page, "PIN을 잊었어요").click();
  await button(page, "로그아웃").click();
  await expect(button(page, "인증번호 받기")).toBeVisible();
});

test("a locked tablet keeps its promises through a bad connection, and notices what changes", async ({
  startServer,
  openTablet,
}) => {
  const server = await startServer();
  const { api } = server;
  const { id: storeId, owner } = await api.createStore();
  const [ownersPhone, customer] = [await api.signIn(owner.phone), await api.signIn()];
  const page = await openTablet({ as: owner, server, failingRequests: true, touch: true });
  const start = button(page, "직원용 · 적립 시작");
  const setEarning = (stamps) =>
    api.call(updateStore, { params: { storeId }, body: { services: { stamps } } }, ownersPhone);
  async function typeWithLostReply(path, digits) {
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await page.route(`**/api/tablet/${path}`, loseReply, { times: 1 });
    const lost = page.waitForEvent("requestfailed", (request) => request.url().endsWith(path));
    await tapDigits(page.getByRole("dialog"), digits);
    await lost;
    await page.reload();
  }
  await setEarning(false);
  await openKeypad(page);

  await button(page, "손님용 화면").click();
  await typeWithLostReply("lock", pin + pin);
  await lock(page);
  await button(page, "잠금 풀기").click();
  await typeWithLostReply("unlock", pin);
  await expect(page.getByText("지금은 적립을 받지 않아요.")).toBeVisible();

  await setEarning(true);
  await start.click();
  await tapDigits(page, pin);
  await tapPhone(page, customer.phone);
  await doubleTap(button(page, "동의하고 적립"), 500);
  await expect(page.getByText(`${masked(customer.phone)} · 1 / 10`)).toBeVisible();

  await start.click();
  await tapDigits(page, pin);
  await expect(page.getByText("개인정보 수집·이용 안내")).toBeVisible();
  await page.context().setOffline(true);
  await tapPhone(page, customer.phone);
  await button(page, "동의하고 적립").click();
  await expect(page.getByText(`${masked(customer.phone)} 스탬프 1개: 결과를`)).toBeVisible();
  await api.setClock(new Date(Date.now() + 10 * 60_000));
  await page.context().setOffline(false);
  await expect(page.getByText(`${masked(customer.phone)} 스탬프 1개: 처리됐어요.`)).toBeVisible();
  expect((await api.call(listCards, {}, customer)).items).toMatchObject([{ balance: 2 }]);

  await start.click();
  await tapDigits(page, pin);
  await tapPhone(page, customer.phone);
  await setEarning(false);
  await button(page, "동의하고 적립").click();
  await expect(page.getByText(`${masked(customer.phone)} 스탬프 1개: 처리되지`)).toBeVisible();
  await expect(page.getByText(customer.phone)).toBeHidden();

  await api.call(endOtherSignIns, {}, ownersPhone);
  await expect(button(page, "인증번호 받기")).toBeVisible();
});
