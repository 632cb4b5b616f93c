import { expect, type Locator, type Page } from "@playwright/test";

/** Taps digits on the pad that is on screen, or on the one in a sheet. */
export async function tapDigits(within: Page | Locator, digits: string): Promise<void> {
  const pad = within.getByRole("group", { name: "숫자 키패드" });
  for (const digit of digits) await pad.getByRole("button", { name: digit, exact: true }).click();
}

/** Taps the eight digits that follow the 010 in `010-0000-5678`. */
export function tapPhone(page: Page, phone: string): Promise<void> {
  return tapDigits(page, phone.replace(/^010|-/g, ""));
}

export function masked(phone: string): string {
  return `010-****-${phone.slice(-4)}`;
}

export function button(within: Page | Locator, name: string): Locator {
  return within.getByRole("button", { name, exact: true });
}

/** The keypad's card for whoever the digits name, and for the confirmation. */
export function customerCard(page: Page): Locator {
  return page.getByRole("region", { name: "고객" });
}

export async function openKeypad(page: Page): Promise<void> {
  await page.goto("/staff");
  await expect(customerCard(page)).toBeVisible();
}

/** Presses a sheet's button, and waits for the sheet to close. */
export async function confirm(page: Page, name: string): Promise<void> {
  await button(page.getByRole("dialog"), name).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
