import { updateStore } from "../contract/stores/endpoints";
import { joinWaitlist } from "../contract/waitlist/endpoints";
import { everyDay } from "../server/testing/people";
import { scan } from "./support/camera";
import { expect, expectAccessible, newPhone, test } from "./support/fixtures";
import { button, confirm, customerCard, masked, tapPhone } from "./support/keypad";

const row = (page, name) => page.getByRole("button", { name });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

/** Tallies what the people do on all their devices. Typing into a field takes a touch first. */
function countEffort() {
  const effort = { touches: 0, characters: 0, scans: 0 };
  return {
    effort,
    async watch(page) {
      await page.exposeFunction("noteTouch", () => (effort.touches += 1));
      await page.addInitScript(() =>
        addEventListener("pointerdown", () => window.noteTouch(), true),
      );
      return page;
    },
    async type(page, name, text) {
      await field(page, name).click();
      await field(page, name).fill(text);
      effort.characters += text.length;
    },
    async open(page, link) {
      await page.goto(link);
      effort.scans += 1;
    },
  };
}

test("a shop opens on its own Wi-Fi from one command, with no texts", async ({
  startServer,
  openPhone,
  openTablet,
}) => {
  test.slow();
  const server = await startServer({ lan: true });
  const { effort, watch, type, open } = countEffort();
  const owner = await watch(await openPhone({ server }));
  const [staff, counter] = [
    await watch(await openTablet({ server })),
    await watch(await openTablet({ server })),
  ];
  const customer = await watch(await openPhone({ server }));
  const [ownerPhone, phone] = [newPhone().replaceAll("-", ""), newPhone()];
  const setupLink = await server.setupUrl();

  await open(owner, setupLink);
  expect(await owner.evaluate(() => isSecureContext)).toBe(false);
  await type(owner, "매장 이름", "첫날 커피");
  await type(owner, "휴대폰 번호", ownerPhone);
  await type(owner, "휴대폰 번호 확인", ownerPhone);
  await type(owner, "혜택 내용", "라테 1잔");
  await button(owner, "매장 만들고 시작하기").click();
  await button(owner, "복구 키 만들기").click();
  const recoveryKey = await owner.getByText(/^(\w{4}-){4}\w{4}$/).innerText();
  server.api.secrets.add(recoveryKey);
  await expectAccessible(owner);
  await button(owner, "적어 뒀어요").click();
  await expect(row(owner, /복구 키 적어 두기.*완료/)).toBeVisible();
  await expectAccessible(owner);

  await row(owner, "태블릿 연결하기").click();
  for (const [tablet, kind] of [[staff], [counter, "손님 태블릿"]]) {
    await button(owner, "기기 연결하기").click();
    if (kind) await owner.getByRole("radio", { name: kind }).click();
    await button(owner, "연결 코드 만들기").click();
    await open(tablet, await scan(owner.getByRole("img", { name: "기기 연결 QR 코드" })));
    await button(tablet, "연결하기").click();
    await expect(owner.getByText("연결됐어요.")).toBeVisible();
    await confirm(owner, "완료");
  }
  await button(owner, "뒤로").click();
  await row(owner, "직원 추가하기").click();
  await type(owner, "직원 이름", "민지");
  await button(owner, "추가하기").click();

  await staff.getByRole("radio", { name: "민지" }).click();
  await button(staff, "손님 태블릿에 스탬프 1개").click();
  await tapPhone(counter, phone);
  await button(counter, "동의하고 적립").click();
  await expect(counter.getByText("매장 와이파이에 연결해야 열려요.")).toBeVisible();
  await open(customer, await scan(counter.getByRole("img", { name: "내 카드를 여는 QR 코드" })));
  await expect(customer.getByRole("img", { name: "스탬프 10개 중 1개" })).toBeVisible();
  await expect(customer.getByText("직원에게 휴대폰 번호를 알려 주면")).toBeVisible();
  // The README gives these figures.
  expect(effort).toEqual({ touches: 32, characters: 34, scans: 4 });

  await expect(staff.getByRole("link", { name: masked(phone) }).first()).toBeVisible();
  await button(owner, "뒤로").click();
  await expect(owner.getByRole("progressbar", { name: "7개 중 4개 완료" })).toBeVisible();
  await row(owner, "태블릿 연결하기").click();
  await row(owner, /^직원 태블릿/).click();
  await confirm(owner, "연결 끊기");
  await expect(staff.getByText("이 기기의 연결이 끊어졌어요.")).toBeVisible();
  await expect(customerCard(staff)).toBeHidden();
  expect(await staff.content()).not.toContain(masked(phone));

  // Months later the owner has a new phone, and only that piece of paper.
  await customer.goto(setupLink);
  await expect(customer.getByRole("heading", { name: "이미 사용한 링크예요" })).toBeVisible();
  await customer.goto("/sign-in");
  await expect(button(customer, "인증번호가 이미 있어요")).toBeVisible();
  await button(customer, "사장님 복구 키로 로그인").click();
  await field(customer, "복구 키").fill(recoveryKey.toLowerCase());
  await button(customer, "로그인").click();
  await row(customer, "직원 모드").click();
  await expect(customer.getByRole("heading", { name: "첫날 커피" })).toBeVisible();
});

test("a waitlist is set up with no stamp rule, and plain HTTP still keeps a tablet lit and shares a link", async ({
  startServer,
  openTablet,
}) => {
  const server = await startServer({ lan: true });
  const page = await openTablet({ server });
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.video = this;
      return play.call(this);
    };
  });
  const phone = newPhone();
  await page.goto(await server.setupUrl());
  await field(page, "매장 이름").fill("연탄마당");
  await field(page, "휴대폰 번호").fill(phone);
  await field(page, "휴대폰 번호 확인").fill(phone);
  await page.getByRole("checkbox", { checked: true }).click();
  await expect(button(page, "매장 만들고 시작하기")).toBeDisabled();
  await page.getByRole("checkbox", { name: "웨이팅" }).click();
  await expect(field(page, "혜택 내용")).toBeHidden();
  await button(page, "매장 만들고 시작하기").click();
  await button(page, "복구 키 만들기").click();
  await button(page, "적어 뒀어요").click();
  await expect(page.getByRole("progressbar", { name: "6개 중 1개 완료" })).toBeVisible();

  await button(page, "영업 시작하기").click();
  await expect(page).toHaveURL("/staff/waitlist");
  const isPlaying = async () => {
    await page.getByRole("heading", { name: "연탄마당" }).click();
    return page.evaluate(() => window.video?.paused === false && window.video.currentTime > 0);
  };
  await expect.poll(isPlaying).toBe(true);

  const asksForHours = page.getByRole("heading", { name: "영업시간부터 정해 주세요" });
  await expect(asksForHours).toBeVisible();
  const owner = await server.api.signIn(phone);
  const { storeId } = owner.user;
  await server.api.call(
    updateStore,
    { params: { storeId }, body: { hours: everyDay("00:00", "00:00") } },
    owner,
  );
  await expect(asksForHours).toBeHidden();
  const wait = await server.api.call(
    joinWaitlist,
    { body: { storeId, partySize: 2, phone } },
    owner,
  );
  await page.goto(`/wait/${wait.id}`);
  await row(page, "일행과 함께 고르기").click();
  await button(page, "링크 보내기").click();
  await expect(page.getByText("링크를 복사했어요.")).toBeVisible();
  const link = await scan(page.getByRole("img", { name: "일행 링크 QR 코드" }));
  await page.goto("/stores");
  await expect(page.getByText("현재 위치를 쓸 수 없어요")).toBeVisible();
  await page.goto("/recover");
  await field(page, "복구 키").press("ControlOrMeta+V");
  await expect(field(page, "복구 키")).toHaveValue(link);
});
