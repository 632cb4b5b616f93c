import { getCart } from "../contract/menu/cartEndpoints";
import { callParty, getWait } from "../contract/waitlist/endpoints";
import { expect, newPhone } from "./support/fixtures";
import { openGrill } from "./support/grill";
import { test } from "./support/webKit";

test("in WebKit, a wait link picks, is called and outlasts its storage, and a card link opens", async ({
  api,
  webKit,
}) => {
  test.slow();
  const { driver } = webKit;
  const grill = await openGrill(api);
  await grill.addParty();
  const wait = await grill.addParty();
  const party = { params: { id: wait.id } };

  await test.step("the number, and a pick with options", async () => {
    await driver.get(wait.link);
    await webKit.press("한국어");
    await webKit.expectText(/내 대기 번호\s+2\s+내 앞\s+1팀/);
    await webKit.press("메뉴판 보기");
    await webKit.press("된장찌개 담기");
    await webKit.press("맵게");
    await webKit.press("차돌");
    await webKit.press("9,000원 담기");
    await expect.poll(async () => (await api.call(getCart, party, grill.owner)).total).toBe(9_000);
  });

  await test.step("the call comes by the socket", async () => {
    // Polling would bring the call too, so note what the app reads from its socket.
    await driver.executeScript(`
      const { get } = Object.getOwnPropertyDescriptor(MessageEvent.prototype, "data");
      window.heard = "";
      Object.defineProperty(MessageEvent.prototype, "data", {
        get() {
          if (this.target instanceof WebSocket) heard += get.call(this);
          return get.call(this);
        },
      });`);
    await api.call(callParty, party, grill.owner);
    await webKit.expectText(/입장할 차례예요/);
    await expect.poll(() => driver.executeScript("return heard")).toMatch(/"changed":\["/);
    await webKit.press("지금 갈게요");
    await expect.poll(async () => (await api.call(getWait, party, grill.owner)).onMyWay).toBe(true);
  });

  await test.step("a reload, and another after Safari has dropped its storage", async () => {
    await webKit.press("고른 메뉴 1개");
    await webKit.expectText(/합계/);
    await driver.navigate().refresh();
    await webKit.expectText(/맵게 · 차돌.*합계\s+9,000원/s);

    const address = await driver.getCurrentUrl();
    // From a page with no script, which cannot store anything again.
    await driver.get(new URL(`/s/${grill.id}`, address).href);
    await driver.executeScript("localStorage.clear(); sessionStorage.clear()");
    await driver.get(address);
    await webKit.expectText(/맵게 · 차돌.*Total\s+₩9,000/s);
  });

  await test.step("the card link", async () => {
    const phone = newPhone();
    await api.earn(grill.owner, phone, 3);
    await expect.poll(() => api.messagesTo(phone)).toHaveLength(1);
    const [{ body }] = await api.messagesTo(phone);
    await driver.get(/http\S+/.exec(body)[0]);
    await webKit.expectText(/3 \/ 10/);
  });
});
