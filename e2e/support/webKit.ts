import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import getPort from "get-port";
import { Builder, By, type WebDriver } from "selenium-webdriver";
import { DriverService } from "selenium-webdriver/remote/index.js";
import which from "which";

import { installDebianPackages } from "../../scripts/debian";
import { test as base, expect } from "./fixtures";

const timeout = 30_000;

/** A page in WebKitGTK. Playwright drives only a WebKit of its own, which Debian does not have. */
class WebKitPage {
  constructor(readonly driver: WebDriver) {}

  /** Clicks the control whose label or text holds `name`, once it can be clicked. */
  async press(name: string): Promise<void> {
    const named = `contains(@aria-label, "${name}") or contains(., "${name}")`;
    const usable = `not(@disabled or ancestor::*[@aria-hidden="true"])`;
    await expect(async () => {
      const control = await this.driver.findElement(By.xpath(`//button[${named}][${usable}]`));
      // Sooner, a control in the last one's place takes it for a double tap.
      await this.driver.sleep(800);
      await control.click();
    }).toPass({ timeout });
  }

  /** Waits for the app itself: the preview shows a link's figure even if the app never starts. */
  async expectText(text: RegExp): Promise<void> {
    const shown = "return document.getElementById('preview') ? '' : document.body.innerText";
    await expect.poll(() => this.driver.executeScript(shown), { timeout }).toMatch(text);
  }
}

function hasWebKit(): boolean {
  return (
    ["WebKitWebDriver", "Xvfb"].every((program) => which.sync(program, { nothrow: true })) ||
    installDebianPackages("webkit2gtk-driver", "xvfb", "fonts-noto-cjk")
  );
}

export const test = base.extend<{ webKit: WebKitPage }>({
  webKit: [
    async ({}, use, testInfo) => {
      if (!hasWebKit()) {
        const reason = "The WebKit test needs WebKitGTK's WebKitWebDriver and Xvfb on the PATH.";
        if (process.env.REQUIRE_WEBKIT) throw new Error(reason);
        console.warn(`Skipped: ${reason}`);
        testInfo.skip(true, reason);
      }
      const home = await mkdtemp(join(tmpdir(), "store-stamp-webkit-"));
      const display = spawn("Xvfb", ["-displayfd", "1", "-nolisten", "tcp"]);
      const [displayNumber] = await once(display.stdout, "data");
      const port = await getPort({ host: "127.0.0.1" });
      const service = new DriverService("WebKitWebDriver", {
        port,
        loopback: true,
        args: [`--port=${port}`],
        // With no LANG, the browser is in English.
        env: { PATH: process.env.PATH, HOME: home, DISPLAY: `:${Number(displayNumber)}` },
      });
      let driver;
      try {
        driver = await new Builder()
          .usingServer(await service.start())
          .forBrowser("MiniBrowser")
          .build();
        await driver.manage().window().setRect({ width: 390, height: 844 });
        await use(new WebKitPage(driver));
        await writeFile(testInfo.outputPath("last.png"), await driver.takeScreenshot(), "base64");
      } finally {
        await Promise.allSettled([driver?.quit()]);
        await service.kill();
        display.kill();
        await rm(home, { recursive: true, force: true, maxRetries: 5 });
      }
    },
    // Time to install it.
    { timeout: 600_000 },
  ],
});
