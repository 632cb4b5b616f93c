import * as waitlist from "../contract/waitlist/endpoints";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, openLine, status } from "./support/line";

test("acceptance 5: a customer joins behind two parties, and moves up without a refresh", async ({
  api,
  openPhone,
  openTablet,
}) => {
  const line = await openLine(api);
  await line.add();
  await line.add();
  const customer = await api.signIn();
  const page = await openPhone({ as: customer });

  await page.goto(`/store/${line.id}`);
  await expect(page.getByText(/^현재 2팀 대기약 12분$/).last()).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("heading", { name: "리뷰" }).scrollIntoViewIfNeeded();
  await expect(button(page, "웨이팅하기")).toBeInViewport({ ratio: 1 });
  await button(page, "웨이팅하기").click();
  await expect(page.getByRole("textbox", { name: "휴대폰 번호" })).toHaveValue(customer.phone);
  await page.getByRole("radio", { name: "4명" }).click();
  await expectAccessible(page);
  await button(page, "4명 웨이팅하기").click();
  await expect(page.getByRole("heading", { name: "3번" })).toBeVisible();
  await expect(status(page, /내 앞2팀예상약 12분인원4명/)).toBeVisible();
  await expectAccessible(page);

  const tablet = await openTablet({ as: line.owner });
  await tablet.goto("/staff/waitlist");
  await button(tablet, "1번 착석").click();
  await expect(status(page, /내 앞1팀예상약 6분/)).toBeVisible();

  await page.goto("/");
  await button(page, /3번 · 내 앞 1팀/).click();
  await button(page, "웨이팅 취소").click();
  await button(page, "취소하기").click();
  await expect(status(page, "웨이팅을 취소했어요.")).toBeVisible();
});

test("acceptance 6: joining again is blocked with “already waiting”", async ({
  api,
  openPhone,
}) => {
  const line = await openLine(api);
  const customer = await api.signIn();
  await line.add(2, customer.phone);
  const page = await openPhone({ as: customer, locale: "en-US", failingRequests: true });

  await page.goto(`/store/${line.id}/join`);
  const join = button(page, "Join as a party of 2");
  await expect(status(page, "You are in this line as No. 1.")).toBeVisible();
  await join.click();
  await expect(page.getByRole("alert")).toContainText("already waiting");

  await page.context().setOffline(true);
  await expect(status(page, /offline/i)).toBeVisible();
  await expect(join).toBeDisabled();
  await page.context().setOffline(false);
  const pause = { params: { storeId: line.id }, body: { paused: true } };
  await api.call(waitlist.pauseLine, pause, line.owner);
  await expect(status(page, "paused its waitlist")).toBeVisible();
  await expect(join).toBeDisabled();

  await button(page, "See my place").click();
  await expect(status(page, "You're next")).toBeVisible();
});

test("a wait link needs no sign-in, survives reloads, and gives way to a call", async ({
  api,
  openPhone,
}) => {
  const line = await openLine(api);
  const wait = await line.add();
  await line.add();
  const page = await openPhone({ failingRequests: true });
  const addresses: string[] = [];
  page.on("request", (request) => addresses.push(request.url().replace(/#.*/, "")));

  await page.goto(wait.link);
  await button(page, "순서 미루기").click();
  await button(page, "맨 뒤로 미루기").click();
  await expect(page.getByRole("heading", { name: "3번" })).toBeVisible();

  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await button(page, /일행과 함께 고르기/).click();
  await button(page, "링크 보내기").click();
  await expect(status(page, "링크를 복사했어요.")).toBeVisible();
  const companion = await openPhone();
  await companion.goto(await page.evaluate<string>("navigator.clipboard.readText()"));
  await expect(companion.getByText(/일행 링크로 보고 있어요/)).toBeVisible();
  await expect(button(companion, "웨이팅 취소")).toHaveCount(0);
  await expectAccessible(companion);
  await expectAccessible(page);

  await page.reload();
  await button(page, "메뉴판 보기").click();
  await expect(page).toHaveURL(`/wait/${wait.id}/menu${new URL(wait.link).hash}`);
  await page.reload();
  await expect(status(page, "3번 · 내 앞 1팀")).toBeVisible();
  await page.context().setOffline(true);
  await expect(status(page, /3번.*기준/)).toBeVisible();
  await page.context().setOffline(false);

  await api.call(waitlist.callParty, { params: { id: wait.id } }, line.owner);
  await expect(page.getByRole("dialog", { name: "입장할 차례예요" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "지금 갈게요").click();
  await expect(status(page, "3번 · 입장 호출")).toBeVisible();
  await button(page, "뒤로").click();
  await expect(status(page, "가는 중이라고 매장에 알렸어요")).toBeVisible();
  await button(page, "뒤로").click();
  await expect(page).toHaveURL("/");
  await button(page, /3번 · 입장 호출 연탄마당/).click();
  await expect(page.getByRole("heading", { name: "3번" })).toBeVisible();
  expect(addresses.join()).not.toContain(new URL(wait.link).hash.slice(-20));

  const lapsed = await openPhone({ as: { ...line.owner, token: "a-sign-in-that-has-lapsed" } });
  await lapsed.goto(wait.link);
  await expect.poll(() => lapsed.evaluate("localStorage.session")).toContain('"token":null');
  await expect(lapsed.getByRole("heading", { name: "3번" })).toBeVisible();

  const stranger = await openPhone();
  await stranger.goto(`/wait/${wait.id}`);
  await expect(stranger.getByRole("heading", { name: "웨이팅 링크로 열어 주세요" })).toBeVisible();
  await stranger.goto(wait.link.slice(0, -1));
  await expect(stranger.getByRole("heading", { name: "열 수 없는 링크예요" })).toBeVisible();
  await expectAccessible(stranger);
  await stranger.goto("/no-such-screen");
  await expect(stranger.getByRole("heading", { name: "페이지를 찾을 수 없어요" })).toBeVisible();
  await expectAccessible(stranger);
});
