import { mkdirSync } from "node:fs";

import { joinWaitlist } from "../contract/waitlist/endpoints";
import { movableClock } from "../server/testing/movableClock";
import { everyDay } from "../server/testing/people";
import { expect, expectAccessible, newPhone, test } from "./support/fixtures";
import { button, confirm, openKeypad, tapDigits } from "./support/keypad";

const hours = everyDay("00:00", "00:00");

/** Counts the notes that the page plays and the wake locks that it holds. */
const listen = (page) =>
  page.addInitScript(() => {
    const heard = (window.heard = { notes: 0, locks: 0 });
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (at) {
      heard.notes += 1;
      start.call(this, at);
    };
    // A browser with no screen grants none.
    navigator.wakeLock.request = async () => {
      heard.locks += 1;
      return { released: false, release: async () => (heard.locks -= 1) };
    };
  });

test("a tablet stays lit, and counts and announces a new party on any staff screen", async ({
  api,
  openTablet,
}) => {
  const { id: storeId, owner } = await api.createStore({ hours, services: { waitlist: true } });
  const join = () =>
    api.call(joinWaitlist, { body: { storeId, partySize: 2, phone: newPhone() } }, owner);
  await join();
  const page = await openTablet({ as: owner });
  const heard = () => page.evaluate(() => window.heard);
  await listen(page);
  await openKeypad(page);
  await expect(page.getByRole("tab", { name: "웨이팅, 1팀 대기" })).toBeVisible();
  await tapDigits(page, "1");
  expect(await heard()).toEqual({ notes: 0, locks: 1 });

  await join();
  await expect(page.getByRole("tab", { name: "웨이팅, 2팀 대기" })).toBeVisible();
  await expect.poll(heard).toEqual({ notes: 2, locks: 1 });
  await expectAccessible(page);

  await page.getByRole("tab", { name: "매장" }).click();
  await page.getByRole("button", { name: /^영업시간/ }).click();
  await join();
  await expect.poll(heard).toEqual({ notes: 4, locks: 0 });
});

test("the app can be installed, and a reload with no network shows it", async ({
  startServer,
  openTablet,
}) => {
  const server = await startServer();
  const { owner } = await server.api.createStore();
  const page = await openTablet({ server, as: owner, keepsApp: true, failingRequests: true });
  await openKeypad(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");
  // Every test runs in a private window, from which nothing is installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

  await server.stop();
  await devtools.send("Network.clearBrowserCache");
  await page.reload();
  await expect(page.getByText("오프라인").first()).toBeVisible();
  await page.getByRole("tab", { name: "웨이팅" }).click();
  await expect(page).toHaveURL("/staff/waitlist");
  await expect(page.getByText("오프라인").first()).toBeVisible();
});

test("a new release waits for the sale to end, and then loads by itself", async ({
  api,
  devices,
  openTablet,
}) => {
  const page = await openTablet({ as: (await api.createStore()).owner, failingRequests: true });
  let [loads, checks] = [0, 0];
  page.on("load", () => (loads += 1));
  page.on(
    "requestfinished",
    (request) => (checks += Number(request.url().endsWith("/index.html"))),
  );
  const leaveAlone = () => page.clock.fastForward("02:00");
  await page.clock.install();
  await openKeypad(page);
  await expect.poll(() => leaveAlone().then(() => checks)).toBeGreaterThan(1);
  expect(loads).toBe(1);

  await tapDigits(page, "00001");
  await page.route("**/index.html", (route) =>
    route.fulfill({ body: '<script src="/next.js"></script>' }),
  );
  const checksBefore = checks;
  await leaveAlone();
  await tapDigits(page, "2");
  expect([loads, checks]).toEqual([1, checksBefore]);

  await page.keyboard.press("Delete");
  await expect
    .poll(() =>
      leaveAlone().then(
        () => loads,
        () => loads,
      ),
    )
    .toBeGreaterThan(1);

  // Skipping time while the icon font loads trips its loader's own limit.
  const problems = devices.problems.splice(0);
  expect(problems.filter((problem) => !problem.includes("12000ms timeout"))).toEqual([]);
});

test("trouble shows on the counter's tablet and the owner's phone, and the owner can accept a new date", async ({
  startServer,
  openPhone,
  openTablet,
}) => {
  mkdirSync(test.info().outputDir, { recursive: true });
  const { shift, settings: env } = movableClock(test.info().outputDir);
  const server = await startServer({ mode: "serve", env });
  const { owner } = await server.api.createStore();
  shift(-30);

  const tablet = await openTablet({ server, as: owner, failingRequests: true });
  await openKeypad(tablet);
  await expect(button(tablet, "서버 날짜 오류")).toBeVisible();
  await expectAccessible(tablet);

  const phone = await openPhone({ server, as: owner, failingRequests: true });
  await phone.goto("/");
  await expect(phone.getByRole("alert")).toContainText("저장을 멈췄어요");
  await button(phone, "자세히").click();
  await expect(phone.getByText(/보내지 않아요/)).toBeVisible();
  await expectAccessible(phone);
  await button(phone, "이 날짜가 맞아요").click();
  await confirm(phone, "이 날짜가 맞아요");
  await expect(phone.getByRole("alert")).toBeHidden();
  await server.api.earn(owner, newPhone(), 1);
});
