import { setTimeout as sleep } from "node:timers/promises";

import type { Page, Route } from "@playwright/test";

import type { Dice } from "./dice";

const fates = ["fine", "fine", "fine", "slowRequest", "slowReply", "lostRequest", "lostReply"];

/** One device's bad network. It delays and drops writes and their replies. */
export class Wifi {
  readonly mishaps = { delayed: 0, dropped: 0 };
  private isBad = true;
  private gate: { path: RegExp; arrive: (pass: () => Promise<void>) => void } | null = null;

  constructor(private readonly dice: Dice) {}

  async serve(page: Page): Promise<void> {
    // A reload ends the requests that are being held.
    await page.route("**/api/**", (route) => this.carry(route).catch(() => {}));
  }

  mend(): void {
    this.isBad = false;
  }

  /** Stops the next new write to this path. Calling the result lets it reach the server. */
  holdNext(path: RegExp): Promise<() => Promise<void>> {
    return new Promise((arrive) => (this.gate = { path, arrive }));
  }

  private readonly keysSeen = new Set<string>();

  private async carry(route: Route): Promise<void> {
    const key = route.request().headers()["idempotency-key"];
    if (!key) return route.continue();
    const isRetry = this.keysSeen.has(key);
    this.keysSeen.add(key);
    if (!isRetry && this.gate?.path.test(route.request().url())) {
      const { arrive } = this.gate;
      this.gate = null;
      return arrive(async () => route.fulfill({ response: await route.fetch() }));
    }
    const fate = this.isBad && !isRetry ? this.dice.oneOf(fates) : "fine";
    const delayMs = this.dice.between(300, 2_500);
    if (fate.startsWith("slow")) this.mishaps.delayed += 1;
    if (fate.startsWith("lost")) this.mishaps.dropped += 1;
    if (fate === "lostRequest") return route.abort();
    if (fate === "slowRequest") await sleep(delayMs);
    const response = await route.fetch();
    if (fate === "lostReply") return route.abort();
    if (fate === "slowReply") await sleep(delayMs);
    await route.fulfill({ response });
  }
}
