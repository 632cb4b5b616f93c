import { readFile } from "node:fs/promises";

import { glob } from "tinyglobby";

import { expect, expectAccessible, test } from "./support/fixtures";
import { openGrill } from "./support/grill";
import { weighWaitLink } from "./support/scriptWeight";

const button = (page, name) => page.getByRole("button", { name });

test("a wait link stays light, and its cart then opens offline", async ({ api, openPhone }) => {
  const wait = await (await openGrill(api)).addParty();
  const page = await openPhone({ failingRequests: true });

  const { gzip } = await weighWaitLink(page, wait.link, "된장찌개");
  expect(gzip, "kilobytes of script").toBeLessThan(535);

  await page.context().setOffline(true);
  await button(page, "7,000원 담기").click();
  await button(page, /고른 메뉴 1개/).click();
  await expect(page.getByRole("group", { name: "합계" })).toContainText("7,000원");
});

test("the scripts of a link use no text that loads on demand", async () => {
  const lists = await Promise.all(["ko", "en"].map((one) => readFile(`mobile/locales/${one}.ts`)));
  const onDemand = Array.from(lists.join().matchAll(/default as (\w+)/g), ([, area]) => area);
  const paths = await glob("dist/web/**/start[0-9]-*.js");
  expect(onDemand).toContain("orders");
  expect(paths).toHaveLength(4);
  const key = new RegExp(`["\`](${onDemand.join("|")})\\.[\\w$]+`, "g");
  for (const path of paths) expect((await readFile(path, "utf8")).match(key), path).toBeNull();
});

test("a sheet fits the screen, holds the focus, and closes in every way", async ({
  api,
  openPhone,
}) => {
  const wait = await (await openGrill(api)).addParty();
  const page = await openPhone({ viewport: { width: 360, height: 420 } });
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await page.goto(wait.link);
  await button(page, "메뉴판 보기").click();
  const opener = button(page, "된장찌개 담기");
  const sheet = page.getByRole("dialog", { name: "된장찌개" });

  async function pullHandle(distance) {
    await button(sheet, "닫기").hover();
    const handleY = (await button(sheet, "닫기").boundingBox())!.y - 12;
    await page.mouse.move(180, handleY);
    await page.mouse.down();
    await page.mouse.move(180, handleY + distance, { steps: 3 });
    await page.mouse.up();
  }

  await opener.click();
  await sheet.getByRole("checkbox", { name: "차돌" }).click();
  await expect(sheet.getByRole("heading", { name: "된장찌개" })).toBeInViewport({ ratio: 1 });
  await expect(button(sheet, "9,000원 담기")).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(sheet, "9,000원 담기").press("Tab");
  await expect(sheet.locator(":focus")).toHaveCount(1);
  await pullHandle(30);
  await expect(sheet).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(opener).toBeFocused();

  for (const dismiss of [() => pullHandle(150), () => page.mouse.click(180, 10)]) {
    await opener.click();
    await expect(sheet).toBeVisible();
    await dismiss();
    await expect(sheet).toBeHidden();
  }
});
