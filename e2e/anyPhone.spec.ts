import { readFile } from "node:fs/promises";

import { transform } from "esbuild";
import { glob } from "tinyglobby";

import { getCart } from "../contract/menu/cartEndpoints";
import { oldestBrowsers } from "../scripts/buildBoot";
import { expect, test } from "./support/fixtures";
import { openGrill } from "./support/grill";
import { button } from "./support/keypad";

/** What Chrome 87 or Safari 15 lacks, and the bundle may therefore call only behind a check. */
const newerThanOldest = [
  ...["at", "findLast", "findLastIndex", "toSorted", "toReversed", "toSpliced", "with"].map(
    (name) => `Array.prototype.${name}`,
  ),
  ...["String.prototype.at", "Object.hasOwn", "Object.groupBy", "Promise.withResolvers"],
  ...["AbortSignal.timeout", "AbortSignal.any", "URL.canParse", "Crypto.prototype.randomUUID"],
  ...["window.structuredClone", "window.reportError", "window.requestIdleCallback"],
  ...["window.BroadcastChannel", "Navigator.prototype.permissions", "Navigator.prototype.wakeLock"],
];

/** The oldest have these. esbuild would rewrite them for rare bugs, or for a later Unicode. */
const supported = {
  destructuring: true,
  "optional-chain": true,
  "regexp-unicode-property-escapes": true,
  "function-or-class-property-access": true,
};

test("the bundle holds no syntax, pattern or method that the oldest browsers lack", async () => {
  const paths = await glob("dist/web/**/*.js");
  expect(paths.length).toBeGreaterThan(10);
  for (const path of paths) {
    const code = await readFile(path, "utf8");
    const [asItIs, lowered] = await Promise.all(
      ["esnext", oldestBrowsers].map((target) => transform(code, { target, supported })),
    );
    expect(lowered.code === asItIs.code, `newer syntax in ${path}`).toBe(true);
    const missing =
      /\(\?<[!=]|[^.]\.(at|toSorted|toReversed|toSpliced)\(|Object\.(hasOwn|groupBy)\(|\bstructuredClone\(|withResolvers\(|AbortSignal\.(any|timeout)\(/g;
    expect(code.match(missing), path).toBeNull();
  }
});

test("an old browser with no storage picks from a link, which opens in another from any screen", async ({
  api,
  openPhone,
}) => {
  const grill = await openGrill(api);
  const wait = await grill.addParty();
  const page = await openPhone();
  await page.addInitScript(`
    ${newerThanOldest.map((name) => `delete ${name};`).join("")}
    Object.defineProperty(window, "localStorage", {
      configurable: true,
      get() { throw new DOMException("Blocked", "SecurityError"); },
    });`);
  await page.goto(wait.link);
  await button(page, "메뉴판 보기").click();
  await button(page, "목살 담기").click();
  const total = async () =>
    (await api.call(getCart, { params: { id: wait.id } }, grill.owner)).total;
  await expect.poll(total).toBe(18_000);
  await page.getByRole("button", { name: /^고른 메뉴 1개/ }).click();
  await expect(page).toHaveURL(/\/cart#/);
  await page.reload();
  await expect(button(page, "목살 빼기")).toBeVisible();

  const another = await openPhone();
  await another.goto(page.url());
  await expect(button(another, "목살 빼기")).toBeVisible();

  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude: 37.5663, longitude: 126.9779 });
  await page.goto("/stores");
  const searched = page.waitForRequest(/\/api\/stores\?.*lat=37\.5663/);
  await page.getByRole("radio", { name: "내 주변" }).click();
  await searched;
});

test("a link shows its number or balance before the app has loaded, and hands over in place", async ({
  api,
  openPhone,
}) => {
  const grill = await openGrill(api, { name: "<b>숯불</b> $& 마당" });
  const wait = await grill.addParty();
  const customer = await api.signIn();
  await api.earn(grill.owner, customer.phone, 3);
  await expect.poll(() => api.messagesTo(customer.phone)).toHaveLength(1);
  const [{ body }] = await api.messagesTo(customer.phone);

  for (const [link, figure] of [
    [wait.link, "1"],
    [/http\S+/.exec(body)[0], "3 / 10"],
  ]) {
    const page = await openPhone();
    const app = new Promise((resolve) => page.route("**/web/start4-*.js", resolve, { times: 1 }));
    await page.goto(link, { waitUntil: "commit" });
    const preview = page.locator("#preview");
    await expect(preview).toContainText("<b>숯불</b> $& 마당");
    const early = await preview.getByText(figure, { exact: true }).boundingBox();

    await (await app).continue();
    await expect(preview).toHaveCount(0);
    const shown = page.getByRole("main").getByText(figure, { exact: true }).first();
    await expect.poll(async () => (await shown.boundingBox()).y).toBeCloseTo(early.y, -1);
  }
});

for (const [when, isBeforeApp] of [
  ["before the app starts", true],
  ["as its last script runs", false],
]) {
  test(`a tap on the menu button ${when} opens the menu, and Back the wait`, async ({
    api,
    openPhone,
  }) => {
    const wait = await (await openGrill(api)).addParty();
    const page = await openPhone();
    const app = new Promise((resolve) => page.route("**/web/start4-*.js", resolve, { times: 1 }));
    await page.goto(wait.link, { waitUntil: "commit" });
    const early = button(page, "메뉴판 보기");
    if (isBeforeApp) await early.click();
    else await early.evaluate((element) => addEventListener("stage", () => element.click()));

    await (await app).continue();
    await button(page, "목살 담기").click();
    await expect(page.getByRole("button", { name: /^고른 메뉴 1개/ })).toBeVisible();
    await page.goBack();
    await expect(button(page, "메뉴판 보기")).toBeVisible();
  });
}

test("a browser that cannot run the app says so, in place of a blank page", async ({
  devices,
  openPhone,
}) => {
  const page = await openPhone();
  await page.route("**/web/start1-*.js", (route) =>
    route.fulfill({ contentType: "text/javascript", body: "not JavaScript at all" }),
  );
  await page.goto("/");
  await expect(page.getByText("이 브라우저에서는 열 수 없어요")).toBeVisible();
  expect(devices.problems.splice(0)[0]).toContain("Page error");
});

test("a guest keeps their number if the network drops mid-load, and gets the app when it is back", async ({
  api,
  devices,
  openPhone,
}) => {
  const wait = await (await openGrill(api)).addParty();
  const page = await openPhone({ failingRequests: true });
  const preview = page.locator("#preview");
  async function dropNetwork(route) {
    await preview.waitFor();
    await page.context().setOffline(true);
    await route.abort();
  }
  await page.route("**/web/start2-*.js", dropNetwork, { times: 1 });
  await page.goto(wait.link);
  await expect(preview).toContainText(/내 대기 번호1.*오프라인/);
  expect(await page.locator("#too-old").isVisible()).toBe(false);
  await page.context().setOffline(false);
  await expect(button(page, "웨이팅 취소")).toBeVisible();
  for (const problem of devices.problems.splice(0)) expect(problem).toContain("unknown module");
});

test("a page that got no script says to reload, after a while", async ({ openPhone }) => {
  const page = await openPhone({ failingRequests: true });
  await page.route("**/web/boot-*.js", (route) => route.abort());
  await page.goto("/");
  const advice = page.getByText("새로고침해 주세요");
  await expect(advice).toBeHidden();
  await advice.evaluate((element) => element.getAnimations()[0].finish());
  await expect(advice).toBeVisible();
});
