import { saveCart } from "../contract/menu/cartEndpoints";
import { expect, newPhone, pointRule, stampRule, test } from "./support/fixtures";
import { openGrill } from "./support/grill";
import { button, customerCard, openKeypad, tapDigits, tapPhone } from "./support/keypad";

const smallPhone = { width: 360, height: 640 };
const rewardText = "아메리카노 또는 오늘의 핸드드립 커피 1잔과 쿠키";

for (const [rule, earlier, amount, result] of [
  [{ ...stampRule, rewardText }, 10, "", "10 → 11"],
  [pointRule, 10_000_000, "10000000", "500,000 → 1,000,000P"],
] as const) {
  test(`a phone's keys stay put while a ${rule.type} customer is found`, async ({
    api,
    openPhone,
  }) => {
    const { owner } = await api.createStore({ rule });
    const phone = newPhone();
    await api.earn(owner, phone, earlier);
    const page = await openPhone({ as: owner, viewport: smallPhone });
    await openKeypad(page);
    const cardHeight = async () => (await customerCard(page).boundingBox())?.height;
    const atFirst = await cardHeight();

    await tapDigits(page, phone.slice(-4));
    await expect(customerCard(page)).toContainText("선택");
    expect(await cardHeight()).toBe(atFirst);
    await customerCard(page).getByRole("button").click();
    await tapDigits(page, amount);
    await expect(customerCard(page)).toContainText(result);
    expect(await cardHeight()).toBe(atFirst);
  });
}

for (const [held, viewport] of [
  ["upright", { width: 768, height: 1024 }],
  ["on its side", { width: 1024, height: 768 }],
] as const) {
  test(`a tablet ${held} keeps the stepper still as a full card comes up`, async ({
    api,
    openTablet,
  }) => {
    const { owner } = await api.createStore({ rule: { ...stampRule, rewardText } });
    const phone = newPhone();
    await api.earn(owner, phone, 10);
    const page = await openTablet({ as: owner, viewport });
    await openKeypad(page);
    const plus = button(page, "적립할 스탬프 늘리기");
    const atFirst = await plus.boundingBox();
    await tapPhone(page, phone);
    await expect(button(page, `혜택 사용 · ${rewardText}`)).toBeInViewport({ ratio: 1 });
    await expect(plus).toBeInViewport({ ratio: 1 });
    expect(await plus.boundingBox()).toEqual(atFirst);
  });
}

test("a narrow board keeps its tabs on one line, and a name with no spaces in its sheet", async ({
  api,
  openPhone,
}) => {
  const grill = await openGrill(api);
  const name = "W".repeat(60);
  await grill.editItem(grill.neck, { name });
  const { id, link } = await grill.addParty();
  const body = { version: 0, items: [{ menuItemId: grill.neck.id, qty: 1 }] };
  await api.call(saveCart, { params: { id }, body }, { token: link.split("#")[1] });
  // As much room as a small phone has with text at 1.3 times its size.
  const viewport = { width: 280, height: 640 };
  const page = await openPhone({ as: grill.owner, locale: "en-US", viewport });
  await page.goto("/staff/waitlist");
  const topOf = async (tab) => (await page.getByRole("tab", { name: tab }).boundingBox())?.y;
  expect(await topOf("Store")).toBe(await topOf("Earn"));

  await button(page, /4 people/).click();
  await expect(page.getByRole("dialog").getByText(name)).toBeInViewport({ ratio: 1 });
});
