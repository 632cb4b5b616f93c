import type { Page } from "@playwright/test";

async function sentBytes(url: string, encoding: string): Promise<number> {
  const reply = await fetch(url, { method: "HEAD", headers: { "accept-encoding": encoding } });
  if (reply.headers.get("content-encoding") !== encoding) throw new Error(`No ${encoding}: ${url}`);
  return Number(reply.headers.get("content-length"));
}

/**
 * Opens a wait link, its menu board and the sheet of an item with options. Returns the kilobytes
 * of every script that the page asked for.
 */
export async function weighWaitLink(page: Page, link: string, itemName: string) {
  const scripts = new Set<string>();
  page.on("request", (request) => {
    if (new URL(request.url()).pathname.endsWith(".js")) scripts.add(request.url());
  });
  await page.goto(link);
  await page.getByRole("button", { name: "메뉴판 보기" }).click();
  await page.getByRole("button", { name: `${itemName} 담기` }).click();
  await page.getByRole("dialog", { name: itemName }).waitFor();

  async function kilobytes(encoding: string) {
    const sizes = await Promise.all([...scripts].map((url) => sentBytes(url, encoding)));
    return sizes.reduce((sum, size) => sum + size) / 1_000;
  }
  return { gzip: await kilobytes("gzip"), brotli: await kilobytes("br") };
}
