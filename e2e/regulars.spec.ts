import { readFileSync } from "node:fs";

import { listCards, redeem } from "../contract/loyalty/cardEndpoints";
import { setRule } from "../contract/loyalty/ruleEndpoints";
import { expect, expectAccessible, newPhone, pointRule, test } from "./support/fixtures";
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

const field = (page, name) => page.getByRole("textbox", { name });

test("staff name a regular, find them, and move them to a new number", async ({
  startServer,
  openPhone,
  openTablet,
}) => {
  const server = await startServer();
  const { api } = server;
  const { owner } = await api.createStore();
  const [regular, gone, renewed] = [newPhone(), newPhone(), newPhone()];
  await api.earn(owner, gone, 9);
  await api.earn(owner, regular, 3);
  await api.setClock(new Date(Date.now() + 40 * 86_400_000));
  await api.earn(owner, regular, 2);
  const phone = await openPhone({
    server,
    as: owner,
    viewport: { width: 360, height: 640 },
    live: false,
  });
  const tablet = await openTablet({ server, as: owner });

  await openKeypad(phone);
  const keys = phone.getByRole("group", { name: "숫자 키패드" });
  const keysAtFirst = await keys.boundingBox();
  await openKeypad(tablet);
  for (const page of [phone, tablet]) {
    await tapPhone(page, regular);
    await button(page, "이름·메모 적기").click();
  }
  await field(tablet, "이름").pressSequentially("김가온 2");
  await field(tablet, "메모").fill("땅콩 알레르기");
  await expectAccessible(tablet);
  await confirm(tablet, "저장");
  await expect(customerCard(tablet)).toContainText("김가온 2땅콩 알레르기");
  await expect(customerCard(tablet)).toContainText("5 → 6");

  // The phone's sheet was open all the while.
  const memo = "오트밀크로 바꿔 드리고 얼음은 적게, 창가 자리를 좋아하세요";
  await field(phone, "메모").fill(memo);
  await button(phone, "저장").click();
  await expect(phone.getByText("땅콩 알레르기", { exact: true }).last()).toBeVisible();
  await phone.getByRole("button", { name: "내가 고친 내용으로 저장" }).click();
  await expect(phone.getByRole("dialog")).toHaveCount(0);
  await expect(customerCard(phone)).toContainText(`김가온 2 ${memo}`);
  await customerCard(phone).scrollIntoViewIfNeeded();
  expect(await keys.boundingBox()).toEqual(keysAtFirst);
  await expectAccessible(phone);

  await phone.goto("/staff/customers");
  const rows = phone.getByRole("button", { name: /방문 \d+회/ });
  await button(phone, "정렬").click();
  await phone.getByRole("radio", { name: "잔액순" }).click();
  await expect(rows).toHaveText([/9 \/ 10/, /김가온/]);
  await expectAccessible(phone);
  await button(phone, "정렬").click();
  await phone.getByRole("radio", { name: "30일 미방문" }).click();
  await expect(rows).toHaveCount(1);
  await expect(rows).toContainText(masked(gone));
  await field(phone, "고객 찾기").fill("가온");
  await phone.getByRole("button", { name: /김가온/ }).click();

  await button(phone, "다른 번호로 옮기기").click();
  await field(phone, "받을 번호").fill(renewed);
  await phone.getByRole("checkbox", { name: "스탬프 5개 · 방문 2회 · 이름·메모" }).click();
  await confirm(phone, "옮기기");
  await expect(phone.getByText(/모두 새 번호로 옮겼어요/)).toBeVisible();
  await expect(phone.getByText("0 / 10", { exact: true })).toBeVisible();
  await openKeypad(tablet);
  await tapDigits(tablet, renewed.slice(-4));
  await expect(customerCard(tablet)).toContainText(`김가온 2 · ${renewed.slice(-4)}`);
});

test("what came before a change of number is undone at the new one", async ({ api, openPhone }) => {
  const { id: storeId, owner } = await api.createStore();
  const [before, after] = [await api.signIn(), await api.signIn()];
  const [page, customer] = [
    await openPhone({ as: owner, touch: true }),
    await openPhone({ as: after }),
  ];
  async function confirmTwice(name) {
    await doubleTap(button(page.getByRole("dialog"), name));
    await expect(page.getByRole("dialog")).toBeHidden();
  }

  await page.goto("/staff/import");
  const buffer = Buffer.from(`phone,stamps\n${before.phone},7`);
  await page
    .getByLabel("파일 선택")
    .setInputFiles({ name: "단골.csv", mimeType: "text/csv", buffer });
  await page.getByRole("button", { name: /1명.*가져오기/ }).click();
  await confirmTwice("가져오기");
  await expect(page.getByText("고객을 가져왔어요")).toBeVisible();
  await api.earn(owner, before.phone, 2);
  const { cardId } = await api.earn(owner, before.phone, 1);
  await api.call(redeem, { params: { id: cardId } }, before);

  await page.goto("/staff/customers");
  await page.getByRole("button", { name: masked(before.phone) }).click();
  await button(page, "다른 번호로 옮기기").click();
  await field(page, "받을 번호").fill(after.phone);
  await page.getByRole("checkbox", { name: "교환권 1장" }).click();
  await confirmTwice("옮기기");
  await expect(page.getByText("제공할 교환권")).toBeHidden();
  for (const { phone } of [before, after])
    await expect.poll(async () => (await api.messagesTo(phone))[0]?.body).toMatch(/교환권을.*옮/);

  await customer.goto("/cards");
  await customer.getByRole("button", { name: /모퉁이 커피/ }).click();
  await page.goto("/staff/customers");
  await page.getByRole("button", { name: masked(after.phone) }).click();
  await doubleTap(page.getByRole("button", { name: /혜택 받음.*이전 번호/ }));
  await confirmTwice("사용 취소");
  await expect(customer.getByText("10 / 10", { exact: true }).last()).toBeVisible();
  await page.getByRole("button", { name: /스탬프 적립.*이전 번호.*\+1/ }).click();
  await confirmTwice("적립 취소");
  await expect(customer.getByText("9 / 10", { exact: true }).last()).toBeVisible();

  await api.call(
    setRule,
    { params: { storeId }, body: { ...pointRule, pointsPerStamp: 300 } },
    owner,
  );
  await customer.goto("/cards");
  await expect(customer.getByRole("button", { name: /2,700P/ })).toBeVisible();
  await page.goto("/staff/import");
  await button(page, "단골.csv 되돌리기").click();
  await confirmTwice("되돌리기");
  await expect(page.getByText("되돌리기 완료").first()).toBeVisible();
  await customer.reload();
  await expect(customer.getByRole("button", { name: /600P/ })).toBeVisible();
  expect((await api.call(listCards, {}, before)).items).toEqual([]);
});

test("a menu is pasted in, exported, and changed by a file", async ({ api, openPhone }) => {
  const { owner } = await api.createStore();
  const page = await openPhone({ as: owner });
  await page.goto("/staff/menu");
  await button(page, "엑셀·붙여넣기").click();
  await field(page, "메뉴 붙여넣기").fill("구이\n삼겹살 15,000원\n모둠회 시가\n음료\n사이다 2000");
  await button(page, "미리 보기").click();
  await expect(page.getByText("3행 · 시가")).toBeVisible();
  await expect(button(page, "메뉴 2개 넣기")).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole("checkbox", { name: /빼고 가져오기/ }).click();
  await button(page, "메뉴 2개 넣기").click();
  await confirm(page, "가져오기");
  await button(page, "메뉴판 보기").click();
  await expect(page.getByText("사이다")).toBeVisible();

  await button(page, "엑셀·붙여넣기").click();
  const saving = page.waitForEvent("download");
  await button(page, "지금 메뉴판 받기").click();
  expect(readFileSync(await (await saving).path(), "utf8")).toContain("구이,삼겹살,15000");
  await page.getByLabel("파일 선택").setInputFiles("server/imports/samples/menu.csv");
  await expect(page.getByText("15,000 → 16,000원")).toBeVisible();
  await button(page, "메뉴 5개 넣기").click();
  await confirm(page, "가져오기");
  await expect(page.getByText("새 메뉴 4개 · 바뀐 메뉴 1개")).toBeVisible();
});
