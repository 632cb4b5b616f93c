import { getCompanionLink } from "../contract/waitlist/endpoints";
import { audit } from "../contract/operator/endpoints";
import { newPhone } from "./support/api";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, openLine, row } from "./support/line";

const pointsPerMm = 72 / 25.4;

/** Gives the link that the door's QR code holds. */
async function joinAtDoor(door, size, finish) {
  await door.getByRole("radio", { name: `${size}명` }).click();
  const joined = door.waitForResponse("**/api/waitlist");
  await finish();
  await expect(door.getByRole("img", { name: "웨이팅 링크 QR 코드" })).toBeVisible();
  await button(door, "확인").click();
  return (await joined).json();
}

async function writeNote(phone, note) {
  await button(phone, /^고른 메뉴 \d+개/).click();
  await button(phone, /^알레르기/).click();
  await phone.getByRole("textbox", { name: "메모" }).fill(note);
}

for (const live of [true, false]) {
  test(`a Friday, from a menu file to a printed ticket, ${live ? "live" : "with no socket"}`, async ({
    api,
    openPhone,
    openTablet,
  }) => {
    test.setTimeout(300_000);
    const { owner } = await openLine(api);
    const device = async (kind) => openTablet({ as: await api.pairDevice(owner, kind), live });
    const [board, kitchen] = [await openTablet({ as: owner, live }), await device("staff")];
    const [door, display] = [await device("door"), await device("display")];
    const [host, friend] = [await openPhone({ live }), await openPhone({ live })];
    const tourist = await openPhone({ live, locale: "en-US" });
    const card = (number) => kitchen.getByRole("group", { name: `${number}번` });
    const totals = kitchen.getByRole("list", { name: "준비할 수량" });

    await test.step("the owner imports the menu", async () => {
      await board.goto("/staff/menu/import");
      await board.getByLabel("파일 선택").setInputFiles("server/imports/samples/menu.csv");
      await button(board, "메뉴 5개 넣기").click();
      await button(board.getByRole("dialog"), "가져오기").click();
      await expect(button(board, "메뉴판 보기")).toBeVisible();
      await Promise.all([
        board.goto("/staff/waitlist"),
        kitchen.goto("/staff/waitlist"),
        door.goto("/"),
        display.goto("/"),
      ]);
      await button(kitchen, "주방 화면").click();
    });

    await test.step("two parties join at the door, one with no Korean number", async () => {
      const party = await joinAtDoor(door, 4, async () => {
        await door.keyboard.type(newPhone().replace(/\D/g, "").slice(3));
        await button(door, "동의하고 웨이팅하기").click();
      });
      const visitors = await joinAtDoor(door, 2, async () => {
        await button(door, /No Korean number/).click();
        await door.getByRole("dialog").getByRole("button").last().click();
      });
      const holder = { token: party.link.split("#")[1] };
      const { link } = await api.call(getCompanionLink, { params: { id: party.id } }, holder);
      await Promise.all([host.goto(party.link), friend.goto(link), tourist.goto(visitors.link)]);
      await expect(row(board, 2)).toContainText("번호 없음");
    });

    await test.step("three phones pick, and two write a note at once", async () => {
      for (const phone of [host, friend]) await button(phone, "메뉴판 보기").click();
      await button(host, "삼겹살 담기").click();
      await button(host, "32,000원 담기").click();
      await button(friend, "된장찌개 담기").click();
      for (const phone of [host, friend])
        await expect(button(phone, /^고른 메뉴 3개 40,000원/)).toBeVisible();
      await writeNote(host, "땅콩 알레르기");
      await writeNote(friend, "콩 알레르기");
      await Promise.all([host, friend].map((phone) => button(phone, "저장").click()));
      await button(host, /^다 골랐어요/).click();
      await expect(row(board, 1)).toContainText("다 골랐어요");

      await button(tourist, /menu$/i).click();
      await expect(tourist.getByRole("tab", { name: "Grill" })).toBeVisible();
      await button(tourist, "Add Aged pork neck").click();
      await expect(tourist.getByRole("radio", { name: /Medium/ })).toBeChecked();
      await button(tourist, "Add for ₩34,000").click();
      await expect(card(2)).toContainText(/숙성 목살보통2/);
      for (const note of [/땅콩 알레르기/, /(?<!땅)콩 알레르기/])
        await expect(card(1)).toContainText(note);
      await expect(row(board, 2)).not.toContainText("메뉴 바뀜");
    });

    await test.step("the call reaches the display, the phones and the kitchen", async () => {
      await button(board, "1번 호출").click();
      await expect(display.getByRole("status", { name: "입장해 주세요" })).toContainText("1");
      await expect(display.getByRole("main")).not.toContainText(/010|알레르기/);
      await expect(friend.getByRole("dialog", { name: "입장할 차례예요" })).toBeVisible();
      await button(host.getByRole("dialog"), "지금 갈게요").click();
      await expect(card(1)).toContainText("호출됨");
    });

    await test.step("seating fixes the picks, and the kitchen sells out of one", async () => {
      await button(board, "1번 더 보기").click();
      await button(board, /테이블 정해서 착석/).click();
      await board.getByRole("radio", { name: "7", exact: true }).click();
      await expect(card(1)).toContainText("테이블 7");
      await button(kitchen, "품절 관리").click();
      await kitchen.getByRole("switch", { name: "된장찌개" }).click();
      await button(kitchen, "닫기").click();
      await expect(button(tourist, /Soybean paste stew.*Sold out/)).toBeVisible();
      await expect(button(host, /고른 메뉴 보기 40,000원/)).toBeVisible();
      await expect(totals).toContainText("된장찌개1");
      await expectAccessible(kitchen);
    });

    await test.step("the kitchen prints the ticket and starts", async () => {
      await kitchen.evaluate(() => (window.print = () => void (document.title = "printed")));
      await button(kitchen, "1번 전표 인쇄").click();
      await expect(kitchen).toHaveTitle("printed");
      await kitchen.emulateMedia({ media: "print" });
      expect(await kitchen.locator("body").innerText()).toMatch(
        /^1번\s+테이블 7\s+4명.*알레르기.*삼겹살\s+× 2.*합계\s+40,000원$/s,
      );
      const pdf = (await kitchen.pdf({ preferCSSPageSize: true })).toString("latin1");
      const widths = [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+)/g)];
      expect(widths.map(([, width]) => Math.round(width / pointsPerMm))).toEqual([80]);
      await kitchen.emulateMedia({ media: "screen" });

      await button(kitchen, "1번 조리 시작").click();
      await expect(card(1)).toBeHidden();
      await expect(totals).toHaveText("숙성 목살2");
    });
    expect((await api.call(audit)).problems).toEqual([]);
  });
}
