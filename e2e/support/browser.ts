import { execSync } from "node:child_process";
import { existsSync } from "node:fs";

import { chromium } from "@playwright/test";
import which from "which";

import { installDebianPackages } from "../../scripts/debian";

/** A made-up name for the shop's computer, which the tests' browser resolves to loopback. */
export const lanHost = "counter.test";

const commands = [
  "chromium",
  "google-chrome",
  "google-chrome-stable",
  "chrome",
  "chromium-browser",
];
const headlessShell = "chromium-headless-shell";
const macChrome = "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome";

function installedBrowser(): string | undefined {
  const onPath = commands.map((command) => which.sync(command, { nothrow: true }) ?? "");
  return [...onPath, macChrome, chromium.executablePath()].find(existsSync);
}

/**
 * The path of a Chromium or Chrome, which is installed first if there is none. `light` prefers the
 * headless shell, which has no windows to draw, and so takes a quarter less of the machine.
 */
export function findBrowser({ light = false } = {}): string {
  if (process.env.CHROME_PATH) return process.env.CHROME_PATH;
  if (!installedBrowser() && !installDebianPackages("chromium", headlessShell, "fonts-noto-cjk")) {
    execSync("npx playwright install chromium --no-shell", { stdio: "inherit" });
  }
  const browser = (light && which.sync(headlessShell, { nothrow: true })) || installedBrowser();
  if (!browser) throw new Error("No Chromium or Chrome was found. Set CHROME_PATH to one.");
  return browser;
}
