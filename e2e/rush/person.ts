import { expect, type Locator, type Page } from "@playwright/test";

import { aimedTap, doubleTap } from "../support/touch";
import type { Dice } from "./dice";
import { Wifi } from "./wifi";

/** Someone in a hurry, with a touch screen on a bad network. */
export class Person {
  readonly wifi: Wifi;
  /** The text of each failure that the screen showed them, and that they dealt with. */
  readonly failuresSeen: string[] = [];
  doubleTaps = 0;

  constructor(
    readonly name: string,
    readonly page: Page,
    readonly dice: Dice,
    wifiDice: Dice,
  ) {
    this.wifi = new Wifi(wifiDice);
  }

  button(name: string | RegExp, within: Page | Locator = this.page): Locator {
    return within.getByRole("button", { name, exact: true });
  }

  get sheet(): Locator {
    return this.page.getByRole("dialog");
  }

  get tray(): Locator {
    return this.page.getByRole("main").getByRole("region", { name: "확인할 작업" });
  }

  /** One meant tap, which a hurried finger usually makes twice. */
  async tap(control: Locator): Promise<void> {
    const gapMs = this.dice.between(120, 650);
    if (this.dice.chance(0.25)) await aimedTap(control);
    else if (await doubleTap(control, gapMs)) this.doubleTaps += 1;
  }

  async type(digits: string): Promise<void> {
    const pad = this.page.getByRole("group", { name: "숫자 키패드" });
    for (const digit of digits) await this.button(digit, pad).tap();
  }

  async goTo(section: string): Promise<void> {
    const tab = this.page.getByRole("tab", { name: new RegExp(`^${section}`) }).first();
    if ((await tab.getAttribute("aria-selected")) !== "true") await this.tap(tab);
    await expect(tab).toHaveAttribute("aria-selected", "true");
  }

  /** Waits for the open sheet's write. A refusal is read, and the sheet closed. */
  async awaitSheet(about: string): Promise<void> {
    const refusal = this.sheet.getByRole("alert").filter({ hasNotText: "연결되면" });
    let texts: string[] = [];
    await expect(async () => {
      texts = await refusal.allInnerTexts();
      expect(texts.length > 0 || (await this.sheet.count()) === 0).toBe(true);
    }).toPass({ timeout: 30_000, intervals: [100] });
    if (texts.length === 0) return;
    this.failuresSeen.push(`${about}: ${texts[0]}`);
    await this.tap(this.button("닫기", this.sheet).first());
  }

  /** Reads and dismisses everything in the tray, once each write there has its answer. */
  async clearTray(): Promise<void> {
    await expect(this.tray.getByText("결과를 확인하고 있어요")).toHaveCount(0, { timeout: 30_000 });
    const refusals = this.tray.getByRole("alert");
    for (let left = await refusals.count(); left > 0; left = await refusals.count()) {
      const text = (await refusals.last().getByText("처리되지 않았어요").innerText()).trim();
      this.failuresSeen.push(text);
      await this.tap(this.button("닫기", refusals.last()));
    }
  }

  /** The device has nothing left to send. */
  async hasSentAll(): Promise<boolean> {
    return this.page.evaluate(() =>
      Object.entries(localStorage).every(
        ([name, json]) => !name.startsWith("user:write:") || "refusal" in JSON.parse(json),
      ),
    );
  }
}
