// Retakes the README's pictures from the demo: npm run build && npx tsx scripts/takeScreenshots.ts
import { mkdir } from "node:fs/promises";

import { type Page, chromium } from "@playwright/test";
import type { DemoRole } from "@store-stamp/contract/demo/endpoints";
import sharp from "sharp";

import { findBrowser } from "../e2e/support/browser";
import { startServerProcess } from "./serverProcess";

const phone = { width: 390, height: 780 };
const tablet = { width: 1180, height: 780 };
const gap = 24;

const server = await startServerProcess("demo", {});
const browser = await chromium.launch({ executablePath: findBrowser() });

async function call<Reply>(path: string, token = "", body?: object): Promise<Reply> {
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
  const reply = await fetch(`${server.url}/api${path}`, {
    method: body ? "POST" : "GET",
    headers,
    body: JSON.stringify(body),
  });
  return (await reply.json()) as Reply;
}

async function open(role: DemoRole, store: string, viewport: typeof phone) {
  const signedIn = await call<{ token: string; user: { storeId: string } }>("/demo/sign-in", "", {
    role,
    store,
  });
  const localStorage = [
    { name: "session", value: JSON.stringify({ state: signedIn, version: 0 }) },
  ];
  const page = await browser.newPage({
    ...{ baseURL: server.url, locale: "ko-KR", viewport, reducedMotion: "reduce" },
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
  });
  return { page, ...signedIn };
}

async function shoot(page: Page, showing: string | RegExp): Promise<Buffer> {
  await page.getByText(showing).locator("visible=true").first().waitFor();
  // Pictures load and colours settle.
  await page.waitForTimeout(1_500);
  return page.screenshot();
}

/** Lays screens side by side. */
async function save(name: string, screens: [Buffer, typeof phone][]): Promise<void> {
  let width = gap;
  const placed = screens.map(([input, size]) => ({
    input,
    top: gap,
    left: (width += size.width + gap) - size.width - gap,
  }));
  await sharp({
    create: { width, height: tablet.height + 2 * gap, channels: 3, background: "#d4d4d8" },
  })
    .composite(placed)
    .png({ palette: true })
    .toFile(`docs/images/${name}.png`);
}

try {
  await mkdir("docs/images", { recursive: true });
  const [cashier, host] = [
    await open("staff", "cafe", tablet),
    await open("owner", "grill", tablet),
  ];
  const customer = await open("customer", "cafe", phone);
  const wait = await call<{ id: string }>("/waitlist", customer.token, {
    storeId: host.user.storeId,
    partySize: 4,
  });

  await cashier.page.goto("/staff");
  await shoot(cashier.page, "고객 휴대폰 번호");
  await cashier.page.keyboard.type("00009001");
  await customer.page.goto("/cards");
  await save("counter", [
    [await shoot(cashier.page, "→"), tablet],
    [await shoot(customer.page, "연탄마당"), phone],
  ]);

  await customer.page.goto(`/wait/${wait.id}/menu`);
  await customer.page.getByRole("button", { name: /^숙성 목살.* 담기$/ }).click();
  await host.page.goto("/staff/waitlist");
  await host.page.getByRole("button", { name: /땅콩/ }).click();
  await save("door", [
    [await shoot(host.page, "합계"), tablet],
    [await shoot(customer.page, "생삼겹살"), phone],
  ]);
} finally {
  await browser.close();
  await server.stop();
}
