import type { Browser, BrowserContext, Page } from "@playwright/test";

import { storedSession } from "./api";
import type { TestServer } from "./server";
import { prepareTouchScreen } from "./touch";

export interface DeviceOptions {
  /** Starts signed in as this user, or as this paired device. */
  as?: Parameters<typeof storedSession>[0];
  /** By default the worker's shared demo server. */
  server?: TestServer;
  locale?: "ko-KR" | "en-US";
  viewport?: { width: number; height: number };
  /** The test cuts the network or provokes a 5xx, which the browser logs as errors. */
  failingRequests?: boolean;
  /** False lets no socket through, as behind a proxy that passes none, so screens only poll. */
  live?: boolean;
  /** A touch screen, for `tap` and `doubleTap`. */
  touch?: boolean;
  /** Lets the service worker store the app, as it does on a real tablet. */
  keepsApp?: boolean;
}

/** Opens pages as separate devices, and notes whatever goes wrong on any of them. */
export class Devices {
  readonly problems: string[] = [];
  private readonly contexts: BrowserContext[] = [];

  constructor(private readonly browser: Browser) {}

  async open(options: DeviceOptions & { server: TestServer }): Promise<Page> {
    const { as, server, locale = "ko-KR", viewport, failingRequests, touch } = options;
    const localStorage = as ? [{ name: "session", value: storedSession(as) }] : [];
    const context = await this.browser.newContext({
      baseURL: server.url,
      locale,
      viewport,
      hasTouch: touch,
      // Far from Seoul, so that a time shown in the device's own zone fails a test.
      timezoneId: "America/Los_Angeles",
      reducedMotion: "reduce",
      // Playwright cannot route what passes through a service worker.
      serviceWorkers: options.keepsApp ? "allow" : "block",
      storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    });
    this.contexts.push(context);
    if (options.live === false)
      await context.routeWebSocket("**/api/live", (socket) => socket.close());

    context.on("weberror", (failure) => this.problems.push(`Page error: ${failure.error().stack}`));
    context.on("console", (message) => {
      if (message.type() !== "error") return;
      const [text, { url }] = [message.text(), message.location()];
      // The browser logs every failed request. A refusal by the API is an ordinary reply.
      const isRefusal = url.startsWith(`${server.url}/api/`) && /status of 4\d\d/.test(text);
      if (text.startsWith("Failed to load resource") && (isRefusal || failingRequests)) return;
      // The app polls while it has no socket.
      if (text.startsWith("WebSocket connection to")) return;
      this.problems.push(`Console error: ${text} (${url})`);
    });
    context.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== server.url && !["data:", "blob:"].includes(protocol)) {
        this.problems.push(`Request to another host: ${request.url()}`);
      }
      const token = request.headers().authorization?.replace("Bearer ", "");
      if (token) server.api.secrets.add(token);
    });
    const page = await context.newPage();
    if (touch) await prepareTouchScreen(page);
    return page;
  }

  async closeAll(): Promise<void> {
    await Promise.all(this.contexts.map((context) => context.close()));
  }
}
