import { listCards, listLedger } from "../contract/loyalty/cardEndpoints";
import { handOverVoucher } from "../contract/loyalty/counterEndpoints";
import { expect, expectAccessible, newPhone, pointRule, test } from "./support/fixtures";

async function customerWith(api, amount, storeFields = {}) {
  const { owner } = await api.createStore(storeFields);
  const customer = await api.signIn();
  const { cardId } = await api.earn(owner, customer.phone, amount);
  const ledger = async () =>
    (await api.call(listLedger, { params: { id: cardId } }, customer)).items;
  return { owner, customer, cardId, ledger };
}

test("a tenth stamp lands on the open card, and is redeemed for a voucher", async ({
  api,
  openPhone,
}) => {
  const { owner, customer, ledger } = await customerWith(api, 9);
  const page = await openPhone({ as: customer });
  await page.goto("/cards");
  await page.getByRole("button", { name: /모퉁이 커피.*1개 더 모으면/ }).click();
  await expect(page.getByText("9 / 10")).toBeVisible();
  await expect(page.getByRole("button", { name: "혜택 받기" })).toBeHidden();

  await api.earn(owner, customer.phone, 1);
  await expect(page.locator("#announcements")).toContainText("지금 10개");
  await expect(page.getByText("스탬프 적립", { exact: true })).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole("button", { name: "혜택 받기" }).press("Enter");
  await expect(page.getByRole("dialog", { name: "혜택을 받을까요?" })).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("button", { name: "혜택 받기" })).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(page.getByRole("button", { name: "교환권 받기" })).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole("button", { name: "교환권 받기" }).click();

  await expect(page.getByText("직원에게 이 화면을 보여 주세요.")).toBeVisible();
  await expectAccessible(page);
  expect((await api.call(listCards, {}, customer)).items).toMatchObject([
    { balance: 0, rewardsEarned: 1 },
  ]);
  await api.call(handOverVoucher, { params: { id: (await ledger())[0].id } }, owner);
  await expect(
    page.getByRole("status").filter({ hasText: /\d\d:\d\d에 사용했어요/ }),
  ).toBeVisible();

  await page.getByRole("button", { name: "카드로 돌아가기" }).click();
  await expect(page.getByText("0 / 10", { exact: true })).toBeVisible();
  await expect(page.getByText("받은 혜택 1회")).toBeVisible();
});

test("a customer chooses how many points to use", async ({ api, openPhone }) => {
  const { customer, cardId } = await customerWith(api, 64_000, { rule: pointRule });
  const page = await openPhone({ as: customer });
  await page.goto(`/cards/${cardId}`);
  await expect(page.getByText(/3,200P는 .*까지 쓸 수 있어요/)).toBeVisible();
  await page.getByRole("button", { name: "포인트 사용하기" }).click();

  const amount = page.getByRole("textbox", { name: "사용할 포인트" });
  await amount.fill("3,201");
  await page.getByRole("button", { name: "교환권 받기" }).click();
  await expect(page.getByRole("alert")).toHaveText("3,200P까지 쓸 수 있어요.");
  await expectAccessible(page);
  await amount.fill("2,500");
  await page.getByRole("button", { name: "교환권 받기" }).click();

  await page.getByRole("button", { name: "카드로 돌아가기" }).click();
  await expect(page.getByText("300P 더 모으면 쓸 수 있어요")).toBeVisible();
  await expect(page.getByRole("button", { name: /2,500P.*확인 번호 \d{4}/ })).toBeVisible();
  await expect(page.getByRole("button", { name: "포인트 사용하기" })).toBeHidden();
});

test("a redemption whose reply was lost is settled once, after a restart", async ({
  api,
  openPhone,
}) => {
  const { owner, customer, cardId, ledger } = await customerWith(api, 10);
  await api.earn(owner, customer.phone, 10);
  const page = await openPhone({ as: customer, failingRequests: true });
  await page.route("**/redeem", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.goto(`/cards/${cardId}`);
  await page.getByRole("button", { name: "혜택 받기" }).click();
  await page.getByRole("button", { name: "교환권 받기" }).click();
  await expect(page.getByRole("alert")).toHaveText(/결과를 아직 확인하지 못했어요/);

  await page.goto("about:blank");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.goto(`/cards/${cardId}`);

  await expect(page.getByText("모퉁이 커피 교환권: 처리됐어요.")).toBeVisible();
  expect((await ledger()).map(({ balanceAfter }) => balanceAfter)).toEqual([10, 20, 10]);
});

test("a long history loads as it scrolls", async ({ api, openPhone }) => {
  const { owner, customer, cardId } = await customerWith(api, 7);
  for (let earn = 0; earn < 35; earn++) await api.earn(owner, customer.phone, 1);
  const page = await openPhone({ as: customer });
  await page.goto(`/cards/${cardId}`);
  await page.getByRole("heading", { name: "적립 내역" }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    await expect(page.getByText("+7", { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("a push shows as a banner, and stays in the inbox", async ({ api, openPhone }) => {
  const { owner } = await api.createStore({ name: "소식 커피" });
  const customer = await api.signIn();
  const page = await openPhone({ as: customer });
  const listening = page.waitForResponse("**/api/notices/collect");
  await page.goto("/");
  await listening;

  await api.earn(owner, customer.phone, 2);
  const banner = page.getByRole("region", { name: "새 알림" });
  await expect(banner).toContainText("소식 커피");
  await banner.getByRole("button", { name: "닫기" }).click();
  await expect(page.getByRole("button", { name: /소식 커피.*2\/10/ })).toBeVisible();

  await page.getByRole("button", { name: "안 읽은 알림 1개" }).click();
  await expect(page.getByRole("button", { name: /새 알림.*소식 커피/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "뒤로" }).click();
  await expect(page.getByRole("button", { name: "알림", exact: true })).toBeVisible();
});

test("a card link shows that one card, with no sign-in and no whole number", async ({
  api,
  openPhone,
}) => {
  const phone = newPhone();
  await api.earn((await api.createStore()).owner, phone, 10);
  await expect.poll(() => api.messagesTo(phone)).not.toEqual([]);
  const [link] = /http\S+/.exec((await api.messagesTo(phone))[0].body);
  const page = await openPhone();
  await page.goto(link);

  await expect(page.getByText("10 / 10")).toBeVisible();
  await expect(page.getByText(`010-****-${phone.slice(-4)}`)).toBeVisible();
  await expect(page.getByRole("button", { name: "혜택 받기" })).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("모퉁이 커피");
  await expectAccessible(page);

  const signedIn = await openPhone({ as: await api.signIn() });
  await signedIn.goto(`${link.slice(0, -6)}broken`);
  await expect(signedIn.getByRole("heading", { name: "열 수 없는 링크예요" })).toBeVisible();
  await expectAccessible(signedIn);
  await signedIn.getByRole("button", { name: "홈으로" }).click();
  await expect(signedIn.getByRole("heading", { name: "내 카드" })).toBeVisible();
});

test("acceptance 11: in airplane mode My cards shows the stored cards, labelled offline", async ({
  api,
  openPhone,
}) => {
  const { customer } = await customerWith(api, 10);
  const page = await openPhone({ as: customer, failingRequests: true });
  // As in a browser that does not tell of its network's return.
  await page.addInitScript(() => (navigator["connection"].addEventListener = () => {}));
  await page.goto("/");
  await expect(page.getByRole("button", { name: /모퉁이 커피/ })).toBeVisible();
  await page.waitForFunction(() => performance.getEntriesByName("screens-preloaded").length > 0);

  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "내 카드" }).click();
  const label = page.getByRole("status").filter({ hasText: "오프라인" });
  await expect(label).toBeVisible();
  await expect(page.getByRole("img", { name: "스탬프 10개 중 10개" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: /모퉁이 커피/ }).click();
  await expect(page.getByRole("button", { name: "혜택 받기" })).toBeDisabled();

  await page.context().setOffline(false);
  await expect(page.getByRole("button", { name: "혜택 받기" })).toBeEnabled();
  await expect(label).toBeHidden();

  // A phone starts the app with no server at all. A browser needs the page, so only the API is cut.
  await page.route("**/api/**", (route) => route.abort());
  await page.goto("/cards");
  await expect(label).toBeVisible();
  await expect(page.getByRole("img", { name: "스탬프 10개 중 10개" })).toBeVisible();
});

test("a slow call shows a spinner, then a retry prompt after 15 s", async ({ api, openPhone }) => {
  const { customer } = await customerWith(api, 3);
  const page = await openPhone({ as: customer, live: false });
  await page.clock.install();
  await page.route("**/api/cards", () => {});
  const asked = page.waitForRequest("**/api/cards");
  await page.goto("/cards");
  await asked;
  await expect(page.getByRole("progressbar", { name: "불러오는 중" })).toBeVisible();

  await page.clock.fastForward(15_000);
  await expect(page.getByText("응답이 늦어지고 있어요. 다시 시도해 주세요.")).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.getByRole("button", { name: "다시 시도" }).click();
  await expect(page.getByRole("img", { name: "스탬프 10개 중 3개" })).toBeVisible();
});
