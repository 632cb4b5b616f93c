import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";

import { Api, PrivateApi } from "./api";
import { type DeviceOptions, Devices } from "./devices";
import { type ServerOptions, TestServer } from "./server";

export { expect };
export { newPhone, pointRule, stampRule } from "./api";

type OpenDevice = (options?: DeviceOptions) => Promise<Page>;

interface Fixtures {
  /** The API of the shared demo server. Make your own store and customers on it. */
  api: Api;
  /** A server for this test alone: to move its clock, restart it or start it empty. */
  startServer: (options?: ServerOptions) => Promise<TestServer<PrivateApi>>;
  openPhone: OpenDevice;
  openTablet: OpenDevice;
  devices: Devices;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await TestServer.create(Api);
      try {
        await server.start();
        await use(server);
      } finally {
        await server.dispose();
      }
    },
    { scope: "worker", timeout: 90_000 },
  ],

  api: ({ server }, use) => use(server.api),

  startServer: async ({}, use) => {
    const servers: TestServer[] = [];
    await use(async (options) => {
      const server = await TestServer.create(PrivateApi, options);
      servers.push(server);
      await server.start();
      return server;
    });
    await Promise.all(servers.map((server) => server.dispose()));
    expect(
      servers.flatMap((server) => server.takeLeaks()),
      "leaks in the log",
    ).toEqual([]);
  },

  // It names `startServer` so that pages close before their servers stop.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  devices: async ({ browser, server, startServer: _outlivesPages }, use) => {
    const devices = new Devices(browser);
    await use(devices);
    const problems = [...devices.problems];
    await devices.closeAll();
    expect(problems, "problems in the browser").toEqual([]);
    expect(server.takeLeaks(), "leaks in the log").toEqual([]);
  },

  openPhone: ({ devices, server }, use) =>
    use((options) => devices.open({ server, viewport: { width: 390, height: 844 }, ...options })),

  openTablet: ({ devices, server }, use) =>
    use((options) => devices.open({ server, viewport: { width: 1180, height: 780 }, ...options })),
});

/** Fails on any violation of WCAG 2.2 AA that axe finds in what the page shows now. */
export async function expectAccessible(page: Page): Promise<void> {
  const tags = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
  const { violations } = await new AxeBuilder({ page }).withTags(tags).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect(found, "accessibility violations").toEqual([]);
}

export async function expectAccessibleSheet(page: Page): Promise<void> {
  await expect(page.getByRole("dialog")).toBeVisible();
  await expectAccessible(page);
}
