import { listSignIns } from "../contract/devices/endpoints";
import { getReport } from "../contract/report/endpoints";
import {
  expect,
  expectAccessible,
  expectAccessibleSheet,
  newPhone,
  test,
} from "./support/fixtures";
import { button, confirm, customerCard, masked, openKeypad, tapDigits } from "./support/keypad";

const sheet = (page) => page.getByRole("dialog");
const row = (page, name) => page.getByRole("button", { name });

function shownCode(page) {
  return sheet(page)
    .getByText(/^(\d{4} ){2}\d{4}$/)
    .innerText();
}

test("a staff tablet is paired by a code, credits who is serving, has its PIN reset and is ended", async ({
  api,
  openPhone,
  openTablet,
}) => {
  const { id: storeId, owner } = await api.createStore();
  const [phone, tablet] = [await openPhone({ as: owner }), await openTablet()];
  const customer = newPhone();
  await api.earn(owner, customer, 1);

  await phone.goto("/staff/team");
  await phone.getByRole("textbox", { name: "직원 이름" }).fill("민지");
  await button(phone, "추가하기").click();
  await expect(row(phone, "민지")).toBeVisible();
  await expectAccessible(phone);

  await phone.goto("/staff/devices");
  await button(phone, "기기 연결하기").click();
  await expectAccessibleSheet(phone);
  await button(phone, "연결 코드 만들기").click();
  const code = await shownCode(phone);
  api.secrets.add(code.replaceAll(" ", ""));
  await expectAccessibleSheet(phone);

  await tablet.goto("/sign-in");
  await button(tablet, "연결 코드 입력").click();
  await tablet.getByRole("textbox", { name: "연결 코드" }).fill(code);
  await expectAccessible(tablet);
  await button(tablet, "연결하기").click();
  await expect(customerCard(tablet)).toBeVisible();
  await expect(sheet(phone).getByText("연결됐어요.")).toBeVisible();
  await expect(phone.getByText(code)).toBeHidden();
  await confirm(phone, "완료");

  for (const address of ["/cards", "/settings", "/locked/counter"]) {
    await tablet.goto(address);
    await expect(tablet).toHaveURL("/staff");
  }
  await tablet.goto("/staff/export");
  await expect(tablet.getByText("사장님만")).toBeVisible();

  await openKeypad(tablet);
  await tablet.getByRole("radio", { name: "민지" }).click();
  await tapDigits(tablet, newPhone().replace(/^010|-/g, ""));
  await button(tablet, "스탬프 1개 적립").click();
  await expect(customerCard(tablet)).toContainText("적립했어요");
  const { staff } = await api.call(getReport, { params: { storeId } }, owner);
  expect(staff).toContainEqual(
    expect.objectContaining({ earned: 1, employee: expect.objectContaining({ name: "민지" }) }),
  );

  await button(tablet, "손님용 화면").click();
  await tapDigits(sheet(tablet), "25802580");
  await button(tablet, "잠금 풀기").click();
  await button(tablet, "PIN을 잊었어요").click();
  await expect(sheet(tablet)).toContainText("사장님이");
  await row(phone, /직원 태블릿.*잠김/).click();
  await button(phone, "PIN 새로 정하기").click();
  await tapDigits(sheet(phone), "13571357");
  await expect(phone.getByText("이제 새 PIN으로")).toBeVisible();
  await tablet.reload();
  await button(tablet, "잠금 풀기").click();
  await tapDigits(sheet(tablet), "1357");
  await expect(tablet.getByRole("link", { name: masked(customer) })).toBeVisible();

  await confirm(phone, "연결 끊기");
  await expect(tablet.getByText("이 기기의 연결이 끊어졌어요.")).toBeVisible();
  expect(await tablet.content()).not.toContain(masked(customer));
  await expect(phone.getByText("연결된 기기가 없어요")).toBeVisible();
});

test("a sign-in is carried to another device, which ends the first", async ({ api, openPhone }) => {
  const [person, earlierUser] = [await api.signIn(), await api.signIn()];
  const [first, second] = [await openPhone({ as: person }), await openPhone({ as: earlierUser })];
  await first.goto("/settings");
  await row(first, "로그인한 기기").click();
  await button(first, "다른 기기에서 로그인").click();

  await second.goto(`/pair#${(await shownCode(first)).replaceAll(" ", "")}`);
  await expect(second.getByText("지금 로그인한 계정은")).toBeVisible();
  await button(second, "연결하기").click();
  await expect(second).toHaveURL("/");
  await expect(api.call(listSignIns, {}, earlierUser)).rejects.toThrow("401");

  await second.goto("/sign-ins");
  await expect(second.getByText(/Chrom.* · Linux/)).toBeVisible();
  await expectAccessible(second);
  await button(second, "다른 기기 모두 로그아웃").click();
  await confirm(second, "로그아웃");
  await expect(button(first, "인증번호 받기")).toBeVisible();
  await expect(button(second, "다른 기기 모두 로그아웃")).toBeHidden();
});
