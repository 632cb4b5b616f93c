// No phone runs here, so this runs its own sheet, touchable, animations, photo and shapes in a
// browser, in place of their twins. `scripts/buildPhoneFiles.ts` makes the build.
import { extname, join } from "node:path";

import { listCards } from "../contract/loyalty/cardEndpoints";
import { phoneFilesFolder } from "../scripts/buildWebApp";
import { blankPicture, fileForm } from "../server/testing/pictures";
import { expect, test } from "./support/fixtures";
import { openGrill } from "./support/grill";
import { button, customerCard, openKeypad, tapPhone } from "./support/keypad";
import { doubleTap } from "./support/touch";

async function withPhoneFiles(opening) {
  const page = await opening;
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await page.route(
    ({ pathname }) => !pathname.startsWith("/api/"),
    (route) => {
      const { pathname } = new URL(route.request().url());
      const file = extname(pathname) ? decodeURIComponent(pathname) : "index.html";
      return route.fulfill({ path: join(phoneFilesFolder, file) });
    },
  );
  return page;
}

const sheetOf = (page) => page.getByRole("dialog");
const twins = (page) => page.locator("button.touchable, .motion-safe\\:animate-rise");

test("earn, then redeem through a sheet that a double tap does not pass", async ({
  api,
  openPhone,
}) => {
  const { owner } = await api.createStore();
  const customer = await api.signIn();
  await api.earn(owner, customer.phone, 9);
  const balance = async () => (await api.call(listCards, {}, customer)).items[0].balance;
  const phone = await withPhoneFiles(openPhone({ as: customer, touch: true }));
  await phone.goto("/cards");

  const counter = await withPhoneFiles(openPhone({ as: owner, touch: true }));
  await openKeypad(counter);
  await tapPhone(counter, customer.phone);
  await expect(customerCard(counter)).toContainText("9 → 10");
  await button(counter, "스탬프 1개 적립").tap();
  await button(sheetOf(counter), /적립/).tap();
  await expect(phone.getByRole("img", { name: "스탬프 10개 중 10개" })).toBeVisible();

  await tapPhone(counter, customer.phone);
  await doubleTap(customerCard(counter).getByRole("button", { name: /^혜택 사용/ }), 400);
  const confirm = button(sheetOf(counter), "사용 처리");
  await expect(confirm).toBeInViewport({ ratio: 1 });
  await expect(twins(counter)).toHaveCount(0);
  expect(await balance()).toBe(10);
  await doubleTap(confirm);
  await expect(sheetOf(counter)).toBeHidden();
  await expect.poll(balance).toBe(0);
});

test("join, pick, call and seat", async ({ api, server, openPhone, openTablet }) => {
  const grill = await openGrill(api);
  const uploaded = await fetch(`${server.url}/api/photos`, {
    method: "POST",
    headers: { authorization: `Bearer ${grill.owner.token}` },
    body: fileForm(await blankPicture().jpeg().toBuffer()),
  });
  await grill.editItem(grill.stew, { photo: (await uploaded.json()).id });
  const host = await withPhoneFiles(openTablet({ as: grill.owner, touch: true }));
  await host.goto("/staff/waitlist");

  const guest = await withPhoneFiles(openPhone({ as: await api.signIn(), touch: true }));
  await guest.goto(`/store/${grill.id}/join`);
  await doubleTap(button(guest, "2명 웨이팅하기"));
  await expect(guest.getByRole("heading", { name: "1번" })).toBeVisible();
  await guest.getByRole("button", { name: "메뉴판 보기" }).tap();
  const photo = guest.locator("[data-expoimage] img").first();
  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);

  const opener = guest.getByRole("button", { name: "된장찌개 담기" });
  async function pullHandle() {
    const close = button(sheetOf(guest), "닫기");
    await close.hover();
    const handleY = (await close.boundingBox()).y - 12;
    await guest.mouse.move(180, handleY);
    await guest.mouse.down();
    await guest.mouse.move(180, 840, { steps: 8 });
    await guest.mouse.up();
  }
  for (const dismiss of [pullHandle, () => guest.touchscreen.tap(180, 10)]) {
    await opener.tap();
    await expect(button(sheetOf(guest), "7,000원 담기")).toBeInViewport({ ratio: 1 });
    await dismiss();
    await expect(sheetOf(guest)).toBeHidden();
  }
  await opener.tap();
  await sheetOf(guest).getByRole("checkbox", { name: "차돌" }).tap();
  await expect(sheetOf(guest).getByRole("checkbox", { name: "차돌" })).toBeChecked();
  await doubleTap(button(sheetOf(guest), "9,000원 담기"));
  await expect(guest.getByRole("button", { name: /고른 메뉴 1개 9,000원/ })).toBeVisible();

  await doubleTap(button(host, "1번 호출"), 400);
  await button(guest, "지금 갈게요").tap();
  await button(host, "1번 착석").tap();
  await expect(host.getByRole("group", { name: "합계" })).toContainText("9,000원");

  await host.goto("/staff/qr");
  await expect(host.getByRole("img", { name: /QR/ }).locator("path").first()).toBeVisible();
});
