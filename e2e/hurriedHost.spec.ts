import * as waitlist from "../contract/waitlist/endpoints";
import { expect, expectAccessible, newPhone, test } from "./support/fixtures";
import { button, openLine, row, status, threeGroups } from "./support/line";
import { doubleTap } from "./support/touch";

const tray = (page) => page.getByRole("alert");
const ticket = (page) => page.getByRole("img", { name: /웨이팅 링크 QR 코드|QR code of the wait/ });

async function busyLine(api, count, more = {}) {
  const line = await openLine(api, undefined, more);
  const parties = [];
  while (parties.length < count) parties.push(await line.add([2, 4, 6][parties.length % 3]));
  const board = () => api.call(waitlist.getBoard, { params: { storeId: line.id } }, line.owner);
  const act = (endpoint, { id }, body = {}) =>
    api.call(endpoint, { params: { id }, body }, line.owner);
  return { ...line, parties, board, act };
}

test("a tablet shows twelve rows, takes each double tap once, and stays where it was", async ({
  api,
  openTablet,
}) => {
  const line = await busyLine(api, 40, { seatingGroups: threeGroups });
  const viewport = { width: 1024, height: 768 };
  const tablet = await openTablet({ as: line.owner, touch: true, viewport });
  await tablet.goto("/staff/waitlist");
  await expect(row(tablet, 12)).toBeInViewport({ ratio: 1 });
  await expect(tablet.getByRole("tab", { name: "1–2명 (14)" })).toBeVisible();
  await expect(tablet.getByRole("tab", { name: "지난 팀" })).toBeInViewport({ ratio: 1 });
  const top = async (queueNo) => (await row(tablet, queueNo).boundingBox()).y;

  await doubleTap(button(tablet, "1번 호출"), 120);
  await expect(row(tablet, 1)).toContainText(/호출 0:\d\d 전/);
  const left = async (name) => (await button(tablet, name).boundingBox()).x;
  expect(await left("1번 착석")).toBeCloseTo(await left("2번 착석"), -1);
  expect(await left("1번 다시 호출")).toBeLessThan(await left("1번 착석"));
  await doubleTap(button(tablet, "5번 호출"), 650);
  await expect.poll(async () => (await top(5)) < (await top(2))).toBe(true);
  await doubleTap(button(tablet, "1번 착석"), 400);
  await button(tablet, "테이블 지정").tap();
  await expectAccessible(tablet);
  await tablet.getByRole("radio", { name: "7", exact: true }).tap();
  await expect(button(tablet, "테이블 7")).toBeVisible();
  await expect(row(tablet, 13)).toBeInViewport({ ratio: 1 });
  await expectAccessible(tablet);
  const { active, ended } = await line.board();
  expect(ended).toMatchObject([{ queueNo: 1, table: "7" }]);
  expect(active.filter(({ calls }) => calls > 0)).toMatchObject([{ queueNo: 5, calls: 1 }]);

  await row(tablet, 6).hover();
  await tablet.mouse.wheel(0, 800);
  await expect(row(tablet, 20)).toBeInViewport({ ratio: 1 });
  const before = await top(20);
  for (const [queueNo, action] of [
    [22, "대기에서 빼기"],
    [23, "맨 뒤로 미루기"],
  ]) {
    await doubleTap(button(tablet, `${queueNo}번 더 보기`), 300);
    await doubleTap(button(tablet, `${queueNo}번 ${action}`), 300);
    await expect(row(tablet, queueNo)).toHaveCount(0);
    expect(await top(20)).toBe(before);
  }
  await expect(status(tablet, "23번을 41번으로 미뤘어요")).toBeVisible();
  await doubleTap(button(tablet, "41번 실행 취소"), 250);
  await expect(row(tablet, 23)).toBeVisible();
  expect((await line.board()).ended.map(({ queueNo }) => queueNo)).toEqual([22, 1]);

  await button(tablet, "대기 등록").tap();
  await tablet.getByRole("switch", { name: /한국 번호가 없는 손님/ }).tap();
  await doubleTap(button(tablet, "등록하기"), 500);
  await expect(ticket(tablet)).toBeVisible();
  expect((await line.board()).active.slice(-2)).toMatchObject([{ queueNo: 40 }, { noPhone: true }]);
});

test("a stale board is refused by name, and its stepper takes every tap", async ({
  api,
  openPhone,
}) => {
  const line = await busyLine(api, 4);
  const [first, second] = line.parties;
  const phone = await openPhone({ as: line.owner, touch: true, live: false });
  await phone.goto("/staff/waitlist");
  await row(phone, 4).tap();
  for (let taps = 0; taps < 3; taps++) await button(phone, "인원 늘리기").tap();
  await phone.getByRole("dialog").getByRole("button", { name: "4번 호출" }).tap();
  await expect(row(phone, 4)).toContainText(/5명.*호출/);

  const held = await line.board();
  await phone.route("**/api/stores/*/waitlist", (route) => route.fulfill({ json: held }));
  await line.act(waitlist.postponeWait, first);
  await line.act(waitlist.resizeParty, second, { partySize: 8 });
  await button(phone, "1번 호출").tap();
  await row(phone, 2).tap();
  await button(phone, "인원 줄이기").tap();
  await phone.getByRole("dialog").getByRole("button", { name: "닫기" }).first().tap();
  await expect(tray(phone)).toContainText([/2번 3명.*8명으로/, /1번 호출.*5번으로/]);
  expect((await line.board()).active).toMatchObject([{ partySize: 8 }, {}, {}, { calls: 0 }]);
});

test("a tourist joins at a phone by the door, and cannot miss the call that the display shows", async ({
  api,
  openPhone,
  openTablet,
}) => {
  const line = await busyLine(api, 4, { seatingGroups: threeGroups });
  const viewport = { width: 360, height: 640 };
  const door = await openPhone({
    as: await api.pairDevice(line.owner, "door"),
    touch: true,
    viewport,
  });
  await door.goto("/locked/door");
  const expectNoScrolling = async () => {
    const overflowOf = (all) => Math.max(...all.map((one) => one.scrollHeight - one.clientHeight));
    const scrollers = door.getByRole("main").locator('> [tabindex="0"]');
    expect(await scrollers.evaluateAll(overflowOf)).toBe(0);
  };

  await expect(status(door, "1–2명 자리 대기2팀약 10분")).toBeVisible();
  await expectNoScrolling();
  await button(door, "2명 웨이팅하기").tap();
  await expect(door.getByText(/수집 항목/)).toBeVisible();
  await expectNoScrolling();
  await door.keyboard.type(newPhone().slice(4).replace("-", ""));
  await doubleTap(button(door, "동의하고 웨이팅하기"), 600);
  await expect(ticket(door)).toBeVisible();
  await expectNoScrolling();
  await button(door, "확인").tap();

  await button(door, "English").tap();
  await door.getByRole("radio", { name: "6" }).tap();
  await expect(status(door, "parties of 5+1 party~15 min")).toBeVisible();
  await expectNoScrolling();
  await expectAccessible(door);
  await button(door, "I have no Korean number").tap();
  const joined = door.waitForResponse("**/api/waitlist");
  await doubleTap(door.getByRole("dialog").getByRole("button", { name: /^Join as/ }), 200);
  await expect(door.getByText(/This QR code is your ticket/)).toBeInViewport({ ratio: 1 });
  const wait = await (await joined).json();
  await door.getByRole("main").getByRole("button").last().tap();
  await expect(button(door, "English")).toBeVisible();

  const [guest, display] = [await openPhone(), await openTablet({ as: line.owner })];
  for (const page of [guest, display])
    await page.addInitScript(() => {
      const { start } = OscillatorNode.prototype;
      OscillatorNode.prototype.start = function (when) {
        window["hasChimed"] = true;
        start.call(this, when);
      };
    });
  await display.goto("/staff/waitlist");
  await button(display, /호출 화면 보기/).click();
  await expect(display.getByRole("region", { name: /다음 순서/ })).toContainText(
    "5명+현재 2팀 대기 · 약 30분36",
  );
  await guest.goto(wait.link);
  await button(guest, "English").click();
  await expect(status(guest, "Keep this page open")).toBeVisible();
  await guest.goto("/stores");
  await guest.getByRole("heading").first().click();

  await line.act(waitlist.callParty, wait);
  await expect(display.getByRole("status", { name: "입장해 주세요" })).toContainText("6");
  await expect(guest.getByRole("dialog", { name: "It's your turn" })).toBeVisible();
  for (const page of [guest, display])
    await expect.poll(() => page.evaluate("window.hasChimed")).toBe(true);
  await expectAccessible(display);
  await button(display, "닫기").click();
  await expect(row(display, 6)).toContainText("직접 불러 주세요");
  await guest.reload();
  await button(guest, "On my way").click();
  await expect(row(display, 6)).toContainText("가는 중");
});

test("a signed-in customer's call stays on any screen, and names no time that has passed", async ({
  startServer,
  openPhone,
  openTablet,
}) => {
  const server = await startServer();
  const { api } = server;
  const start = Date.now() + 60_000;
  await api.setClock(new Date(start));
  const [line, customer] = [await busyLine(api, 0), await api.signIn()];
  const wait = await line.add(2, customer.phone);
  const page = await openPhone({ server, as: customer });
  const tablet = await openTablet({ server, as: line.owner });
  await Promise.all([page.waitForResponse("**/notices/collect"), page.goto("/cards")]);
  await tablet.goto("/staff/waitlist");
  await button(tablet, "1번 호출").click();
  await expect(row(tablet, 1)).toContainText(/호출 .* 전/);
  await api.setClock(new Date(start + 7_000));
  await expect(row(tablet, 1)).toContainText("아직 전달 안 됨");
  const call = page.getByRole("dialog", { name: "입장할 차례예요" });
  await expect(call).toContainText("까지 와 주세요");
  await button(page, "지금 갈게요").click();
  await expect(row(tablet, 1)).toContainText(/\d가는 중호출/);

  await api.setClock(new Date(start + 11 * 60_000));
  await line.act(waitlist.callParty, wait);
  await expect(call).toBeVisible();
  await expect(call).not.toContainText("까지");
  await button(page, "미루거나 취소할래요").click();
  await expect(status(page, /^입장할 차례예요. 늦으시면 취소될 수 있어요.$/)).toBeVisible();
});
