import { listCards } from "../contract/loyalty/cardEndpoints";
import { expect, expectAccessible, newPhone, test } from "./support/fixtures";

async function deleteFromSettings(page) {
  await page.getByRole("button", { name: "설정" }).click();
  await page.getByRole("button", { name: "계정 삭제" }).click();
  await expect(page.getByRole("button", { name: "모두 삭제하기" })).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole("button", { name: "모두 삭제하기" }).click();
}

test("acceptance 12: after deleting the account, the same number starts empty", async ({
  api,
  openPhone,
}) => {
  const { owner } = await api.createStore();
  const customer = await api.signIn();
  await api.earn(owner, customer.phone, 3);
  const page = await openPhone({ as: customer });
  await page.goto("/");
  await expect(page.getByRole("button", { name: /모퉁이 커피.*3\/10/ })).toBeVisible();
  await deleteFromSettings(page);

  await expect(page.getByRole("heading", { name: "삭제했어요" })).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${customer.user.phone.slice(1)}|모퉁이`));

  await page.getByRole("button", { name: "홈으로" }).click();
  await page.getByRole("tab", { name: "내 카드" }).click();
  await page.getByRole("button", { name: "로그인", exact: true }).click();
  await page.getByRole("textbox", { name: "휴대폰 번호" }).fill(customer.phone);
  await page.getByRole("button", { name: "인증번호가 이미 있어요" }).click();
  await page.getByRole("textbox", { name: "인증번호" }).fill(await api.issueCode(customer.phone));
  await expect(page.getByRole("heading", { name: /아직 카드가 없어요/ })).toBeVisible();
  await page.getByRole("tab", { name: "쿠폰", exact: true }).click();
  await expect(page.getByRole("heading", { name: "아직 받은 쿠폰이 없어요" })).toBeVisible();

  const ownersPhone = await openPhone({ as: owner });
  await ownersPhone.goto("/");
  await deleteFromSettings(ownersPhone);
  await expect(ownersPhone.getByRole("alert")).toContainText("유일한 사장님");
});

test("the card link deletes a number after a code check", async ({ api, openPhone }) => {
  const phone = newPhone();
  await api.earn((await api.createStore()).owner, phone, 3);
  const textOf = async (wanted) =>
    (await api.messagesTo(phone)).find(({ kind }) => kind === wanted)?.body;
  await expect.poll(() => textOf("earn")).toContain("/c#");
  const [link] = /\/c#\S+/.exec(await textOf("earn"));

  const page = await openPhone();
  await page.goto(link);
  await page.getByRole("button", { name: "내 정보 삭제" }).click();
  await page.getByRole("button", { name: "인증번호 받기" }).click();
  const codeField = page.getByRole("textbox", { name: "인증번호" });
  await expect(codeField).toBeVisible();
  const [code] = /\d{6}/.exec(await textOf("code"));
  api.secrets.add(code);

  await codeField.fill(code === "000000" ? "000001" : "000000");
  await page.getByRole("button", { name: "모두 삭제하기" }).click();
  await expect(page.getByRole("alert")).toContainText("인증번호가 맞지 않거나");
  await expectAccessible(page);
  await codeField.fill(code);
  await page.getByRole("button", { name: "모두 삭제하기" }).click();
  await expect(page.getByRole("heading", { name: "삭제했어요" })).toBeVisible();

  await page.goto(link);
  await expect(page.getByRole("heading", { name: /링크/ })).toBeVisible();
  expect((await api.call(listCards, {}, await api.signIn(phone))).items).toEqual([]);
});
