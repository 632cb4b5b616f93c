import { listCards } from "../contract/loyalty/cardEndpoints";
import { inviteEmployee, joinStore } from "../contract/team/endpoints";
import { expect, expectAccessible, newPhone, test } from "./support/fixtures";
import { button, confirm, masked } from "./support/keypad";

test("the owner moves a mistyped earn, undoes an old one with a reason, and adjusts", async ({
  startServer,
  openPhone,
}) => {
  const server = await startServer();
  const { api } = server;
  const { owner } = await api.createStore();
  const [mistyped, real] = [newPhone(), await api.signIn()];
  await api.earn(owner, real.phone, 7);
  await api.earn(owner, mistyped, 3);
  await api.earn(owner, mistyped, 2);
  await api.setClock(new Date(Date.now() + 3_600_000));
  const page = await openPhone({ server, as: owner });
  const field = (name) => page.getByRole("textbox", { name });

  await page.goto("/staff/customers");
  await expect(page.getByRole("button", { name: masked(real.phone) })).toBeVisible();
  await field("고객 찾기").fill(mistyped.slice(-4));
  await expect(page.getByRole("button", { name: masked(real.phone) })).toBeHidden();
  await expectAccessible(page);
  await page.getByRole("button", { name: masked(mistyped) }).click();

  await button(page, "다른 번호로 옮기기").click();
  await field("받을 번호").fill(real.phone);
  await expect(page.getByText("이 매장 고객이에요. 지금 스탬프 7개 있어요.")).toBeVisible();
  await page.getByRole("checkbox", { name: "+2" }).click();
  await expectAccessible(page);
  await confirm(page, "옮기기");
  await expect(page.getByText(/받은 번호는 이제 스탬프 9개예요/)).toBeVisible();
  await expect(page.getByText("3 / 10", { exact: true })).toBeVisible();
  expect((await api.call(listCards, {}, real)).items).toMatchObject([{ balance: 9 }]);
  await expectAccessible(page);

  await page.getByRole("button", { name: /스탬프 적립.*\+3/ }).click();
  await button(page, "적립 취소").click();
  await expect(page.getByRole("alert")).toContainText("사유를 적어 주세요");
  await field("사유").fill("환불");
  await expectAccessible(page);
  await confirm(page, "적립 취소");
  await expect(page.getByText("0 / 10", { exact: true })).toBeVisible();

  await button(page, "잔액 조정").click();
  await field("스탬프").fill("10");
  await field("사유").fill("종이 쿠폰 전환");
  await page.getByRole("radio", { name: "빼기" }).click();
  await button(page, "조정하기").click();
  await expect(page.getByRole("alert")).toHaveText("0개까지 뺄 수 있어요.");
  await expectAccessible(page);
  await page.getByRole("radio", { name: "더하기" }).click();
  await api.earn(owner, mistyped, 1);
  await button(page, "조정하기").click();
  await expect(page.getByRole("dialog")).toContainText(/11개.*다른 곳에서 바뀌었어요\(지금 1\)/);
  await confirm(page, "조정하기");
  await button(page, "혜택 사용 · 아메리카노 1잔").click();
  await confirm(page, "사용 처리");
  await expect(page.getByText("받은 혜택 1회")).toBeVisible();
});

test("an employee is offered only what they may undo, and none of the owner's tools", async ({
  startServer,
  openPhone,
}) => {
  const server = await startServer();
  const { api } = server;
  const { id: storeId, owner } = await api.createStore();
  const [employee, phone] = [await api.signIn(), newPhone()];
  const { code } = await api.call(inviteEmployee, { params: { storeId } }, owner);
  const user = await api.call(joinStore, { body: { code } }, employee);
  await api.earn(owner, phone, 3);
  await api.setClock(new Date(Date.now() + 3_600_000));
  await api.earn(owner, phone, 2);
  const page = await openPhone({ server, as: { ...employee, user } });

  await page.goto("/staff/store");
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "적립과 혜택",
    "매장 운영",
    "매장 페이지",
    "점검과 보안",
  ]);
  await expect(page.getByRole("button", { name: /리포트|직원 관리/ })).toHaveCount(0);
  await page.getByRole("tab", { name: "고객" }).click();
  const customer = page.getByRole("button", { name: masked(phone) });
  await expect(customer).toBeVisible();
  await expect(button(page, "가져오기")).toBeHidden();
  await customer.click();
  await expect(page.getByText("+3", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /스탬프 적립/ })).toHaveText([/\+2/]);
});
