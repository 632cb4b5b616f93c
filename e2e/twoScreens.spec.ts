import { listCards } from "../contract/loyalty/cardEndpoints";
import { expect, expectAccessible, newPhone, pointRule, test } from "./support/fixtures";
import { button, customerCard, masked, openKeypad, tapDigits, tapPhone } from "./support/keypad";
import { doubleTap } from "./support/touch";

const welcome = (page) => page.getByRole("heading", { name: "휴대폰 번호만으로 적립돼요" });
const cardCode = (page) => page.getByRole("img", { name: "내 카드를 여는 QR 코드" });
const oneStamp = "손님 태블릿에 스탬프 1개";

async function openBoth(api, open, fields = {}, options = {}) {
  const { owner } = await api.createStore(fields);
  const counter = await open({ as: await api.pairDevice(owner, "counter"), ...options });
  const staff = await open({ as: await api.pairDevice(owner, "staff"), ...options });
  await counter.goto("/");
  await expect(welcome(counter)).toBeVisible();
  await openKeypad(staff);
  return { owner, staff, counter };
}

test("one touch asks for the number, and only a first earn shows the card's QR code", async ({
  api,
  openTablet,
}) => {
  const { owner, staff, counter } = await openBoth(api, openTablet, {}, { touch: true });
  const colleague = await openTablet({ as: owner });
  await openKeypad(colleague);
  const phone = newPhone();
  await expect(counter.getByRole("button")).toHaveCount(0);

  await doubleTap(button(staff, oneStamp));
  await expect(customerCard(staff)).toContainText("손님이 번호를 입력하고 있어요");
  await expect(button(colleague, oneStamp)).toBeDisabled();
  await colleague.close();
  await tapPhone(counter, phone);
  await doubleTap(button(counter, "동의하고 적립"));
  await expect(counter.getByText(`${masked(phone)} · 1 / 10`)).toBeVisible();
  await expect(cardCode(counter)).toBeVisible();
  await expect(customerCard(staff)).toContainText(masked(phone));
  await Promise.all([expectAccessible(counter), expectAccessible(staff)]);

  await button(staff, "적립할 스탬프 늘리기").click();
  await button(staff, "손님 태블릿에 스탬프 2개").click();
  await tapPhone(counter, phone);
  const link = counter.waitForResponse(/card-link/);
  await button(counter, "동의하고 적립").click();
  await expect(counter.getByText(`${masked(phone)} · 3 / 10`)).toBeVisible();
  expect(await (await link).json()).toEqual({ url: null });
  await expect(cardCode(counter)).toBeHidden();

  await button(staff, oneStamp).click();
  await button(counter, "동의 안 함").click();
  await expect(customerCard(staff)).toContainText("손님이 적립하지 않았어요");
  await button(staff, oneStamp).click();
  await tapDigits(counter, "0000");
  await customerCard(staff).getByRole("button", { name: "취소" }).click();
  await expect(welcome(counter)).toBeVisible();

  await staff
    .getByRole("link", { name: masked(phone) })
    .first()
    .click();
  await button(staff, "카드 QR 코드").click();
  await expect(cardCode(staff)).toBeVisible();
});

test("a failure of the last customer's earn does not move the keys under the next", async ({
  api,
  openTablet,
}) => {
  const { staff, counter } = await openBoth(api, openTablet, {}, { failingRequests: true });
  const keys = counter.getByRole("group", { name: "숫자 키패드" });
  const held = new Promise((resolve) => counter.route("**/api/earn", resolve, { times: 1 }));
  await button(staff, oneStamp).click();
  await tapPhone(counter, newPhone());
  await button(counter, "동의하고 적립").click();
  const earn = await held;
  await earn.fetch();

  await expect(customerCard(staff)).toContainText("적립했어요");
  await button(staff, oneStamp).click();
  await tapDigits(counter, "0000");
  const atFirst = await keys.boundingBox();
  await earn.abort();
  await expect(button(counter, /스탬프 1개: /)).toBeVisible();
  expect(await keys.boundingBox()).toEqual(atFirst);
  await expectAccessible(counter);
});

test("a number typed with no network earns ten minutes later, and not under the next ask", async ({
  startServer,
  openPhone,
}) => {
  const server = await startServer();
  const { api } = server;
  const options = { server, failingRequests: true, viewport: { width: 360, height: 640 } };
  const { staff, counter } = await openBoth(api, openPhone, { rule: pointRule }, options);
  const [first, next] = [await api.signIn(), await api.signIn()];
  async function send(won, points) {
    await button(staff, "금액 입력하고 보내기").click();
    await tapDigits(staff, won);
    await button(staff, `손님 태블릿에 ${points}`).click();
  }

  await send("12345", "617P");
  await expect(counter.getByText("12,345원 결제")).toBeVisible();
  await counter.context().setOffline(true);
  await tapPhone(counter, first.phone);
  await button(counter, "동의하고 적립").click();
  await expect(counter.getByText(`${masked(first.phone)} 617P: 결과를 확인하고`)).toBeVisible();

  await api.setClock(new Date(Date.now() + 10 * 60_000));
  await expect(customerCard(staff)).toContainText("번호가 아직 들어오지 않았어요");
  await send("9000", "450P");
  await expect(customerCard(staff)).toContainText("9,000원");
  await counter.context().setOffline(false);
  await expect(counter.getByText(`${masked(first.phone)} 617P: 처리됐어요.`)).toBeVisible();
  await expect(counter.getByText("9,000원 결제")).toBeVisible();
  await tapPhone(counter, next.phone);
  await button(counter, "동의하고 적립").click();
  await expect(counter.getByText(`${masked(next.phone)} · 450P`)).toBeVisible();
  expect((await api.call(listCards, {}, first)).items).toMatchObject([{ balance: 617 }]);
});
