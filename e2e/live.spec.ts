import { signOut } from "../contract/auth/endpoints";
import { livePath } from "../contract/live/messages";
import { expect, test } from "./support/fixtures";
import { openGrill } from "./support/grill";
import { button, status } from "./support/line";

/** Opens an address, and gives what the page's sockets have been told so far. */
async function listenAt(page, address) {
  const told = [];
  page.on("websocket", (socket) => {
    expect(new URL(socket.url()).pathname).toBe(`/api${livePath}`);
    socket.on("framereceived", ({ payload }) => told.push(...[JSON.parse(payload).changed].flat()));
  });
  await page.goto(address);
  return told;
}

for (const live of [true, false]) {
  test(`screens follow one another ${live ? "over the socket" : "by polling"}`, async ({
    api,
    openPhone,
    openTablet,
  }) => {
    const grill = await openGrill(api);
    const customer = await api.signIn();
    await api.earn(grill.owner, customer.phone, 1);
    await grill.addParty();
    const wait = await grill.addParty();
    const host = await openTablet({ as: grill.owner, live });
    const guest = await openPhone({ live });
    const regular = await openPhone({ as: customer, live });
    const told = {
      host: await listenAt(host, "/staff/waitlist"),
      guest: await listenAt(guest, wait.link),
      regular: await listenAt(regular, "/cards"),
    };
    await expect(status(guest, /내 앞1팀/)).toBeVisible();
    await expect(regular.getByRole("img", { name: "스탬프 10개 중 1개" })).toBeVisible();
    if (live)
      for (const each of Object.values(told)) await expect.poll(() => each).toContain("all");

    await button(host, "1번 착석").click();
    await expect(status(guest, /내 앞0팀/)).toBeVisible();
    await grill.addParty();
    await expect(button(host, "3번 호출")).toBeVisible();
    await api.earn(grill.owner, customer.phone, 2);
    await expect(regular.getByRole("img", { name: "스탬프 10개 중 3개" })).toBeVisible();

    await button(guest, "메뉴판 보기").click();
    await expect(button(guest, "목살 담기")).toBeVisible();
    await grill.editItem(grill.neck, { name: "숙성 목살" });
    await expect(button(guest, "숙성 목살 담기")).toBeVisible();

    await api.call(signOut, {}, grill.owner);
    await expect(button(host, "3번 호출")).toBeHidden();

    if (!live) return expect(told).toEqual({ host: [], guest: [], regular: [] });
    expect(told.guest).toContain("line");
    expect(told.guest).not.toContain("cards");
    expect(told.regular).toContain("cards");
    expect(told.regular).not.toContain("line");
  });
}
