import { startRelay } from "../server/testing/standInRelay";
import { expect, expectAccessible, newPhone, test } from "./support/fixtures";
import { button, openLine, row } from "./support/line";

test("texts open their card and wait, the host sees a call that hangs, and the report counts", async ({
  startServer,
  openPhone,
  openTablet,
}) => {
  let release;
  const released = new Promise((resolve) => (release = () => resolve(200)));
  const relay = await startRelay(({ template }) => (template === "wait_called" ? released : 200));
  const server = await startServer({
    mode: "serve",
    env: { ...relay.settings, RELAY_CHANNELS: "sms" },
  });
  const [line, phone] = [await openLine(server.api), newPhone()];
  async function textOf(name) {
    const find = () => relay.taken.find(({ template }) => template === name);
    await expect.poll(find).toBeDefined();
    return find().body;
  }
  const linkIn = async (name) => /\/[cw]#\S+/.exec(await textOf(name))[0];

  await server.api.earn(line.owner, phone, 3);
  await line.add(2, phone);
  const page = await openPhone({ server, failingRequests: true });
  const cardLink = await linkIn("earn");
  await page.route("**/api/link", (request) => request.abort());
  await page.goto(cardLink);
  await expect(button(page, "다시 시도")).toBeVisible();
  await page.unroute("**/api/link");
  await button(page, "다시 시도").click();
  await expect(page.getByRole("img", { name: "스탬프 10개 중 3개" })).toBeVisible();
  await page.goto(cardLink.slice(0, -1));
  await expect(page.getByText("열 수 없는 링크예요")).toBeVisible();
  await page.goto(await linkIn("wait_joined_next"));
  await expect(page.getByRole("heading", { name: "1번" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading", { name: "1번" })).toBeVisible();

  const tablet = await openTablet({ server, as: line.owner });
  await tablet.goto("/staff/waitlist");
  await button(tablet, "1번 호출").click();
  await expect(row(tablet, 1)).toContainText("아직 전달 안 됨");
  release();
  await expect(row(tablet, 1)).not.toContainText("전달 안 됨", { timeout: 60_000 });

  await button(tablet, "1번 착석").click();
  await textOf("wait_seated");
  await tablet.goto("/staff/report");
  await expect(tablet.getByText("단문 문자4건")).toBeVisible();
  await expectAccessible(tablet);

  const other = await openPhone({ server });
  await other.goto("/sign-in");
  await other.getByRole("textbox", { name: "휴대폰 번호" }).fill(phone);
  await button(other, "인증번호 받기").click();
  await other
    .getByRole("textbox", { name: "인증번호" })
    .fill(`[Web발신] ${await textOf("sign_in_code")}`);
  await expect(other).not.toHaveURL(/sign-in/);
  relay.stop();
});
