import { addDays, seoulMoment } from "../contract/time/seoul";
import * as waitlist from "../contract/waitlist/endpoints";
import { expect, expectAccessible, newPhone, test } from "./support/fixtures";
import { button, everyDay, openLine, row, someDay, status } from "./support/line";

test("a line runs across midnight, and closes an hour after the store", async ({
  startServer,
  openPhone,
  openTablet,
}) => {
  const server = await startServer();
  const { api } = server;
  const nextDay = addDays(someDay, 1);
  const line = await openLine(api, everyDay("17:00", "02:00"));
  await api.setClock(seoulMoment(someDay, "23:58"));
  await line.add();
  await api.setClock(seoulMoment(nextDay, "00:03"));
  const late = await line.add();

  const [page, tablet] = [
    await openPhone({ server }),
    await openTablet({ server, as: line.owner }),
  ];
  await page.goto(late.link);
  await tablet.goto("/staff/waitlist");
  await expect(page.getByRole("heading", { name: "2번" })).toBeVisible();
  await expect(status(page, "내 앞1팀")).toBeVisible();
  await expect(row(tablet, 1)).toContainText("5분째");

  await api.setClock(seoulMoment(nextDay, "02:00"));
  await expect(button(tablet, "대기 등록")).toBeDisabled();
  await button(tablet, "1번 착석").click();
  await expect(row(tablet, 1)).toHaveCount(0);
  await expect(status(page, /영업시간이 끝났어요.*03:00까지/)).toBeVisible();
  await api.setClock(seoulMoment(nextDay, "03:00"));
  await expect(status(page, "영업이 끝나 웨이팅이 취소됐어요.")).toBeVisible();

  await api.setClock(seoulMoment(nextDay, "17:00"));
  await line.add(5);
  await expect(row(tablet, 1)).toContainText("5명");
});

test("the door tablet ends on a number and a QR code, and forgets each party", async ({
  api,
  openTablet,
}) => {
  const line = await openLine(api);
  const tablet = await openTablet({ as: await api.signIn(line.owner.phone) });
  await tablet.clock.install();
  await tablet.goto("/staff/waitlist");
  await button(tablet, /입구 태블릿으로 쓰기/).click();
  await expect(tablet.getByRole("group", { name: "숫자 키패드" })).toBeVisible();
  await tablet.keyboard.type("24682468", { delay: 50 });
  await expect(tablet.getByText("대기 없음")).toBeVisible();
  await expect(tablet.getByText(/수집 항목/)).toBeVisible();
  await expectAccessible(tablet);

  const phone = newPhone();
  const readout = tablet.getByRole("group", { name: "휴대폰 번호" });
  async function enter() {
    for (const digit of phone.slice(4).replace("-", "")) await button(tablet, digit).click();
    await button(tablet, "동의하고 웨이팅하기").click();
  }
  await tablet.getByRole("radio", { name: "3명" }).click();
  await enter();
  await expect(status(tablet, "1번3명 · 다음 차례예요")).toBeVisible();
  await expect(tablet.getByRole("img", { name: "웨이팅 링크 QR 코드" })).toBeVisible();
  await expectAccessible(tablet);
  await expect.poll(async () => (await api.messagesTo(phone))[0]?.body).toContain("/w#");

  await tablet.clock.fastForward(31_000);
  await expect(readout).toContainText(/010-\D+$/);
  await expect(tablet.getByRole("radio", { name: "2명" })).toBeChecked();
  const keys = tablet.getByRole("group", { name: "숫자 키패드" });
  const atFirst = await keys.boundingBox();
  await enter();
  await expect(tablet.getByRole("alert")).toContainText("이미 대기 중");
  expect(await keys.boundingBox()).toEqual(atFirst);
  await expect(tablet.getByRole("img", { name: "웨이팅 링크 QR 코드" })).toHaveCount(0);
  await tablet.clock.fastForward(10_000);
  await expect(readout).toContainText(/010-\D+$/);

  await tablet.setViewportSize({ width: 600, height: 900 });
  await expect(button(tablet, "동의하고 웨이팅하기")).toBeInViewport({ ratio: 1 });

  await tablet.goto("/staff/waitlist");
  await expect(tablet).toHaveURL("/locked/door");
});

test("a host's night, from a new store to the day's figures", async ({
  startServer,
  openPhone,
  openTablet,
}) => {
  const server = await startServer();
  const { api } = server;
  const store = await api.createStore();
  const tablet = await openTablet({
    server,
    as: store.owner,
    viewport: { width: 1024, height: 768 },
  });
  const setTime = (time: string) => api.setClock(seoulMoment(someDay, time));
  await setTime("18:00");

  await tablet.goto("/staff/waitlist");
  await button(tablet, "영업시간 정하기").click();
  await tablet.getByRole("switch", { name: /월요일/ }).click();
  await tablet.getByRole("textbox", { name: "월요일 여는 시각" }).fill("17");
  await tablet.getByRole("textbox", { name: "월요일 닫는 시각" }).fill("2500");
  await button(tablet, "저장").click();
  await expect(tablet.getByText("시각은 17:00처럼 적어 주세요.")).toBeVisible();
  await tablet.getByRole("textbox", { name: "월요일 닫는 시각" }).fill("200");
  await button(tablet, "월요일 모든 요일에 적용").click();
  await expect(tablet.getByRole("switch", { name: "일요일 17:00–다음 날 02:00" })).toBeChecked();
  await tablet.getByRole("textbox", { name: "날짜" }).fill(addDays(someDay, 1).replaceAll("-", ""));
  await expectAccessible(tablet);
  await button(tablet, "저장").click();
  await button(tablet, "웨이팅 켜기").click();

  for (const partySize of [2, 4, 5]) {
    await button(tablet, "대기 등록").click();
    await tablet.getByRole("textbox", { name: "휴대폰 번호" }).fill(newPhone());
    await tablet.getByRole("radio", { name: `${partySize}명` }).click();
    // Turning the tablet keeps what was typed.
    const { width, height } = tablet.viewportSize();
    if (partySize > 2) await tablet.setViewportSize({ width: height, height: width });
    await button(tablet, "등록하기").click();
    await expect(tablet.getByRole("img", { name: "웨이팅 링크 QR 코드" })).toBeVisible();
    await button(tablet, "확인").click();
  }
  await expect(tablet.getByRole("tab", { name: "지난 팀" })).toBeInViewport({ ratio: 1 });
  await tablet.getByRole("tab", { name: "3–4명 (1)" }).click();
  await expect(button(tablet, /^\d번 호출$/)).toHaveText(["호출"]);
  await tablet.getByRole("tab", { name: "전체 3" }).click();
  await button(tablet, "접수 멈춤").click();
  await expect(button(tablet, "대기 등록")).toBeDisabled();
  await button(tablet, "접수 재개").click();

  await tablet.setViewportSize({ width: 1024, height: 480 });
  await button(tablet, /입구 태블릿으로 쓰기/).scrollIntoViewIfNeeded();
  await row(tablet, 2).click();
  await expect(tablet.getByRole("heading", { name: "2번이 고른 메뉴" })).toBeInViewport();
  await tablet.setViewportSize({ width: 1024, height: 768 });

  await button(tablet, "1번 호출").click();
  await expect(row(tablet, 1)).toContainText(/호출 0:0\d 전/);
  await expectAccessible(tablet);
  await button(tablet, "1번 더 보기").click();
  await expect(button(tablet, /뒤 노쇼 처리 가능/)).toBeDisabled();
  await expectAccessible(tablet);
  await setTime("18:10");
  await button(tablet, "1번 노쇼 처리").click();

  const phone = await openPhone({ server, as: store.owner });
  await phone.goto("/staff/waitlist");
  await row(phone, 2).click();
  await button(phone, "인원 늘리기").click();
  await expect(row(tablet, 2)).toContainText("5명");
  await phone.getByRole("dialog").getByRole("button", { name: "2번 착석" }).click();
  await expect(row(tablet, 2)).toHaveCount(0);
  await expectAccessible(phone);

  await tablet.getByRole("tab", { name: "지난 팀" }).click();
  await button(tablet, "1번 되돌리기").click();
  await tablet.getByRole("tab", { name: "전체 2" }).click();
  await setTime("18:14");
  await button(tablet, "1번 착석").click();
  await button(tablet, "3번 더 보기").click();
  await button(tablet, "3번 대기에서 빼기").click();
  await expect(tablet.getByText("착석2팀이탈1팀평균 대기12분")).toBeVisible();

  await tablet.goto("/staff/services");
  await button(tablet, "4분으로 바꾸기").click();
  await expect(tablet.getByRole("textbox", { name: "입장 간격" })).toHaveValue("4");
  await expectAccessible(tablet);

  await tablet.getByRole("switch", { name: /인원별로 줄 나누기/ }).click();
  await button(tablet, "이 줄의 최대 인원 늘리기").last().click();
  await tablet.getByRole("textbox", { name: "6명+ · 입장 간격" }).fill("12");
  await button(tablet, "저장").click();
  await expect(tablet.getByText("6명+ · 12분으로 안내 중")).toBeVisible();
  await expectAccessible(tablet);

  const body = { storeId: store.id, partySize: 6, noPhone: true };
  await api.call(waitlist.joinWaitlist, { body }, store.owner);
  let letLineLoad;
  const saved = new Promise((resolve) => (letLineLoad = resolve));
  await tablet.route("**/api/**/waitlist", (route) => saved.then(() => route.continue()));
  await tablet.goto("/staff/hours");
  await tablet.getByRole("textbox", { name: "날짜" }).fill(someDay);
  await button(tablet, "저장").click();
  letLineLoad();
  await expect(tablet.getByRole("dialog")).toContainText(
    /지금 바로 접수가 마감돼요.*1팀.*19:14까지/,
  );
  await button(tablet, "닫기").click();
  const readLine = () => api.call(waitlist.getLine, { params: { storeId: store.id } });
  expect((await readLine()).state).toBe("open");
  await api.setClock(seoulMoment(addDays(someDay, 1), "18:00"));
  expect((await readLine()).state).toBe("closed");
});

test("a server with no relay, address or gateway tells the host what is missing", async ({
  startServer,
  openTablet,
}) => {
  const server = await startServer({ mode: "serve" });
  const line = await openLine(server.api);
  const tablet = await openTablet({ server, as: line.owner });

  await tablet.goto("/staff/waitlist");
  await button(tablet, "대기 등록").click();
  await tablet.getByRole("textbox", { name: "휴대폰 번호" }).fill("02-000-0000");
  await button(tablet, "등록하기").click();
  await expect(tablet.getByRole("alert")).toContainText("010으로 시작하는");
  await expectAccessible(tablet);
  await tablet.getByRole("textbox", { name: "휴대폰 번호" }).fill(newPhone());
  await button(tablet, "등록하기").click();
  await expect(status(tablet, "웨이팅 QR을 줄 수 없어요")).toBeVisible();
  await expect(tablet.getByRole("img", { name: "웨이팅 링크 QR 코드" })).toHaveCount(0);
  await button(tablet, "확인").click();
  await button(tablet, "1번 호출").click();
  await expect(row(tablet, 1)).toContainText("알림 전달 안 됨");

  await tablet.goto("/staff/services");
  await expect(tablet.getByRole("switch", { name: /주문 준비 중/ })).toBeDisabled();
});
