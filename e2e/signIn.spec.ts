import { getMe, signOut } from "../contract/auth/endpoints";
import { expect, expectAccessible, newPhone, test } from "./support/fixtures";

async function askForCode(page, phone) {
  await page.getByRole("textbox", { name: "휴대폰 번호" }).fill(phone);
  await page.getByRole("button", { name: "인증번호 받기" }).click();
  return page.getByRole("textbox", { name: "인증번호" });
}

test("a number that earned before it registered signs in by text and finds its card", async ({
  api,
  openPhone,
}) => {
  const phone = newPhone();
  await api.earn((await api.createStore()).owner, phone, 1);
  const page = await openPhone();
  await page.goto("/cards");
  await expect(page.getByRole("button", { name: "로그인" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "로그인" }).click();

  await askForCode(page, "02-123-4567");
  await expect(page.getByRole("alert")).toHaveText(/010으로 시작하는 11자리/);
  await expectAccessible(page);

  const codeField = await askForCode(page, phone.replace("010", "+82 10"));
  await expect(codeField).toHaveAttribute("autocomplete", "one-time-code");
  await expect(page.getByRole("button", { name: /초 뒤에 다시 받을 수 있어요/ })).toBeDisabled();
  await expectAccessible(page);
  const { body: wholeText } = (await api.messagesTo(phone)).find(({ kind }) => kind === "code");
  api.secrets.add(/\d{6}/.exec(wholeText)[0]);
  await codeField.fill(wholeText);

  await expect(page).toHaveURL("/cards");
  await expect(page.getByRole("img", { name: "스탬프 10개 중 1개" })).toBeVisible();
  await expectAccessible(page);
});

test("five wrong codes lock the number, even for the right one", async ({ api, openPhone }) => {
  const phone = newPhone();
  const code = await api.issueCode(phone);
  const page = await openPhone();
  await page.goto("/sign-in");
  await page.getByRole("textbox", { name: "휴대폰 번호" }).fill(phone);
  await page.getByRole("button", { name: "인증번호가 이미 있어요" }).click();

  const wrongCodes = [1, 2, 3, 4, 5].map((step) =>
    String((Number(code) + step) % 1e6).padStart(6, "0"),
  );
  for (const attempt of [...wrongCodes, code]) {
    const answered = page.waitForResponse("**/api/auth/verify");
    await page.getByRole("textbox", { name: "인증번호" }).fill(attempt);
    await answered;
    await expect(page.getByRole("alert")).toBeVisible();
  }
  await expect(page.getByRole("alert")).toHaveText(/10분 뒤에 다시 시도/);
});

test("the set-up link makes a store, whose owner signs in again with no relay", async ({
  startServer,
  openPhone,
}) => {
  const server = await startServer({ mode: "serve" });
  const phone = newPhone();
  const page = await openPhone({ server });
  await page.goto(await server.setupUrl());
  await page.getByRole("textbox", { name: "매장 이름" }).fill("첫날 커피");
  await page.getByRole("textbox", { name: "휴대폰 번호", exact: true }).fill(phone);
  await page.getByRole("textbox", { name: "휴대폰 번호 확인" }).fill(newPhone());
  await page.getByRole("textbox", { name: "혜택 내용" }).fill("라테 1잔");
  await page.getByRole("button", { name: "매장 만들고 시작하기" }).click();
  await expect(page.getByRole("alert")).toHaveText("두 번호가 서로 달라요.");
  await expectAccessible(page);

  await page.getByRole("textbox", { name: "휴대폰 번호 확인" }).fill(phone);
  await page.getByRole("button", { name: "매장 만들고 시작하기" }).click();
  await expect(page).toHaveURL("/staff/recovery");
  await page.goto("/staff");
  await expect(page.getByRole("heading", { name: "첫날 커피" })).toBeVisible();

  const another = await openPhone({ server });
  await another.goto("/staff/store");
  await expect(another.getByText(/인증 문자를 보내지 않아요/)).toBeVisible();
  await another.getByRole("textbox", { name: "휴대폰 번호" }).fill(phone);
  await another.getByRole("button", { name: "인증번호가 이미 있어요" }).click();
  const codeField = another.getByRole("textbox", { name: "인증번호" });
  await expect(another.getByRole("heading", { name: "테스트 폰" })).toBeHidden();
  await codeField.fill(await server.api.issueCode(phone));
  await expect(another).toHaveURL("/staff/store");
  await expect(another.getByRole("heading", { name: "첫날 커피" })).toBeVisible();
  await expectAccessible(another);
});

test("the demo opens staff mode in one tap, and has a test phone", async ({ api, openTablet }) => {
  const phone = newPhone();
  await api.earn((await api.createStore()).owner, phone, 1);
  const page = await openTablet();
  await page.goto("/");
  await page.getByRole("button", { name: "테스트 폰" }).click();
  await expect(page.getByText(phone)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "뒤로" }).click();
  await page.getByRole("button", { name: "직원으로 보기" }).click();
  await expect(page.getByRole("tab", { name: "적립" })).toHaveAttribute("aria-selected", "true");
  await page.getByRole("button", { name: "직원 모드 나가기" }).click();
  await expect(page.getByRole("button", { name: "직원 모드" })).toBeVisible();
  await expectAccessible(page);
});

test("settings reach the server, and signing out leaves nothing behind", async ({
  api,
  openPhone,
}) => {
  const customer = await api.signIn();
  await api.earn((await api.createStore({ name: "기억 커피" })).owner, customer.phone, 1);
  const page = await openPhone({ as: customer });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto("/");
  await expect.poll(stored).toContain("기억 커피");

  await page.getByRole("button", { name: "설정" }).click();
  await page.getByRole("switch", { name: "문자" }).press("Space");
  await page.getByRole("radio", { name: "English" }).click();
  await expect
    .poll(() => api.call(getMe, {}, customer))
    .toMatchObject({ notifySms: false, notifyPush: true, language: "en" });
  await expectAccessible(page);

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect
    .poll(stored)
    .not.toMatch(new RegExp(`기억 커피|${customer.token}|${customer.user.id}`));
  await expect(api.call(getMe, {}, customer)).rejects.toThrow("401");
});

test("a sign-in that was ended elsewhere ends here", async ({ api, openPhone }) => {
  const customer = await api.signIn();
  const page = await openPhone({ as: customer });
  await page.goto("/cards");
  await expect(page.getByRole("heading", { name: "아직 카드가 없어요" })).toBeVisible();

  await api.call(signOut, {}, customer);
  await expect(page.getByRole("button", { name: "로그인" })).toBeVisible();
});
