import { readFileSync } from "node:fs";

import { listCards, redeem } from "../contract/loyalty/cardEndpoints";
import { expect, expectAccessible, newPhone, pointRule, test } from "./support/fixtures";

const samples = "server/imports/samples";

function csv(name: string, lines: string[]) {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

test("a store moves from another service, exports its list and undoes the move", async ({
  api,
  openTablet,
}) => {
  const store = await api.createStore({ rule: pointRule });
  const page = await openTablet({ as: store.owner });
  await page.goto("/staff/customers");
  await expect(page.getByText("아직 고객이 없어요")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "가져오기" }).click();
  const file = page.getByLabel("파일 선택");

  await file.setInputFiles(`${samples}/problems.csv`);
  await expect(page.getByRole("heading", { name: "확인할 행 7개" })).toBeVisible();
  await expect(page.getByText("4행 · -5")).toBeVisible();
  await expect(page.getByRole("button", { name: "새로 가져올 내용이 없어요" })).toBeDisabled();
  await expectAccessible(page);

  await file.setInputFiles(`${samples}/korean-excel-cp949.csv`);
  await expect(page.getByText("16,467P")).toBeVisible();
  await page.getByRole("button", { name: "고객 5명 가져오기" }).click();
  await page.getByRole("button", { name: "가져오기", exact: true }).click();
  await expect(page.getByText("고객을 가져왔어요")).toBeVisible();
  await expectAccessible(page);

  await page.goto("/staff/export");
  const saving = page.waitForEvent("download");
  await page.getByRole("button", { name: "고객 목록 (포인트) 받기" }).click();
  const saved = readFileSync(await (await saving).path(), "utf8");
  expect(saved).toContain("\uFEFF휴대폰 번호,포인트,유효기간,이름,메모,방문 횟수,최근 방문일\r\n");
  expect(saved).toContain("010-0000-1002,3200,2031-04-30");
  await expectAccessible(page);

  const customer = await api.signIn("010-0000-1002");
  const cardOf = async () =>
    (await api.call(listCards, {}, customer)).items.find(({ storeId }) => storeId === store.id);
  await api.call(redeem, { params: { id: (await cardOf()).id }, body: { points: 1200 } }, customer);
  await page.goto("/staff/import");
  await page.getByRole("button", { name: "korean-excel-cp949.csv 되돌리기" }).click();
  await page.getByRole("button", { name: "되돌리기", exact: true }).click();
  await expect(page.getByText(/고객 1명이 가져온 잔액을 이미 써서/)).toBeVisible();
  await page.getByRole("button", { name: "남은 만큼 되돌리기" }).click();
  await expect(page.getByText("이미 쓴 1,200P는 되돌리지 못했어요.")).toBeVisible();
  expect((await cardOf()).balance).toBe(0);
});

test("the owner picks an unclear column, adds to a balance and skips a bad row", async ({
  api,
  openPhone,
}) => {
  const store = await api.createStore();
  const regular = await api.signIn();
  await api.earn(store.owner, regular.phone, 2);
  const page = await openPhone({ as: store.owner, locale: "en-US" });
  await page.goto("/staff/import");
  const lines = [
    "Mobile,Visits,Count",
    `${regular.phone},31,4`,
    `${newPhone()},5,1`,
    "02-000-1002,1,1",
  ];
  await page.getByLabel("Choose a file").setInputFiles(csv("regulars.csv", lines));

  await page.getByRole("button", { name: /Balance.*Pick one/ }).click();
  await page.getByRole("radio", { name: /Count/ }).click();
  await page.getByRole("radio", { name: /^Add/ }).click();
  const commit = page.getByRole("button", { name: "Import 2 customers" });
  await expect(commit).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole("checkbox", { name: "Skip the rows with a problem (1)" }).click();
  await commit.click();
  await page.getByRole("button", { name: "Import", exact: true }).click();
  await expect(page.getByText("Your customers are in")).toBeVisible();
  expect((await api.call(listCards, {}, regular)).items[0].balance).toBe(6);
  await page.getByRole("button", { name: "Skipped rows: 1" }).click();
  await expect(page.getByText("A mobile number is 010 followed by eight digits.")).toBeVisible();
});

test("an invited employee works, shows in the report and is removed", async ({
  api,
  openPhone,
  openTablet,
}) => {
  const store = await api.createStore();
  const owner = await openTablet({ as: store.owner });
  await owner.goto("/staff/team");
  await owner.getByRole("button", { name: "초대 코드 만들기" }).click();
  const code = await owner.getByText(/^\d{4} \d{4}$/).innerText();
  await expectAccessible(owner);

  const employee = await api.signIn();
  const phone = await openPhone({ as: employee });
  await phone.goto("/settings");
  await phone.getByRole("button", { name: /매장에 직원으로 합류/ }).click();
  await phone.getByRole("textbox", { name: "초대 코드" }).fill(code);
  await phone.getByRole("textbox", { name: "이름 (선택)" }).fill("주말 근무");
  await expectAccessible(phone);
  await phone.getByRole("button", { name: "합류하기" }).click();
  await expect(phone.getByRole("heading", { name: store.name })).toBeVisible();
  await expect(owner.getByText("새 직원이 합류했어요: 주말 근무")).toBeVisible({ timeout: 15_000 });
  await expect(owner.getByText(code)).toBeHidden();

  const regular = newPhone();
  for (const number of [regular, regular, employee.phone]) await api.earn(employee, number, 2);
  await owner.goto("/staff/store");
  await owner.getByRole("button", { name: /적립 리포트/ }).click();
  await expect(owner.getByRole("img", { name: /적립 6개, 사용 0개/ })).toBeVisible();
  await expect(owner.getByText("주말 근무", { exact: true })).toBeVisible();
  await expect(owner.getByText(/일 \([일월화수목금토]\)$/)).toHaveCount(1);
  await expect(owner.getByText("연속 적립", { exact: true })).toHaveCount(1);
  await expect(owner.getByText("본인 번호", { exact: true })).toHaveCount(1);
  await expectAccessible(owner);
  await owner.getByRole("tab", { name: "월별" }).click();
  await expect(owner.getByRole("button", { name: "다음 달" })).toBeDisabled();
  await owner.getByRole("button", { name: "이전 달" }).click();
  await expect(owner.getByText("이 기간에는 적립도 사용도 없었어요.")).toBeVisible();
  await owner.getByRole("tab", { name: "오늘" }).click();
  await owner.getByRole("button", { name: /연속 적립/ }).click();
  await expect(owner.getByText("4 / 10", { exact: true })).toBeVisible();

  await owner.goto("/staff/team");
  await owner.getByRole("button", { name: /주말 근무/ }).click();
  await owner.getByRole("radio", { name: /내보내기/ }).click();
  await expectAccessible(owner);
  await owner.getByRole("button", { name: "내보내기", exact: true }).click();
  await expect(owner.getByRole("button", { name: /주말 근무/ })).toHaveCount(0);
  await phone.reload();
  await expect(phone.getByText("매장 직원만 쓸 수 있어요.")).toBeVisible();
});
