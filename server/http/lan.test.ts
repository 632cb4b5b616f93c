import { get } from "node:http";
import { json } from "node:stream/consumers";

import { expect, test } from "vitest";

import { emptyPostgresUrl } from "../testing/databases";
import { adminToken } from "../testing/people";
import { serve } from "../testing/processes";
import { lanHost } from "./lan";

const card = (address, family = "IPv4", internal = false) => [{ address, family, internal }];
const loopback = { lo: card("127.0.0.1", "IPv4", true) };

test.each([
  [
    { docker0: card("172.17.0.1"), tun0: card("10.8.0.2"), wlan0: card("172.30.1.7") },
    "172.30.1.7",
  ],
  [{ "vEthernet (WSL)": card("192.168.80.1"), "Wi-Fi": card("10.0.0.7") }, "10.0.0.7"],
  [{ eth0: card("203.0.113.9"), wlan0: card("192.168.0.7") }, "192.168.0.7"],
  [{ eth0: card("169.254.3.4"), wlan0: card("fe80::1", "IPv6") }, null],
])("among %j the shop's address is %s", (interfaces, host) =>
  expect(lanHost({ ...loopback, ...interfaces })).toBe(host),
);

/** What the server says to a device that reached it under this name. */
const askAs = (server, host) =>
  new Promise((resolve) => get(`${server.url}/api/server`, { headers: { host } }, resolve)).then(
    json,
  );

test("links point to the shop's network only when the server is open to it and has no public address", async () => {
  const settings = { DATABASE_URL: await emptyPostgresUrl(), ADMIN_TOKEN: adminToken };
  const closed = await serve(settings);
  expect(closed.output()).toContain("npm start -- --lan");
  expect(await askAs(closed, "counter.test:4000")).toMatchObject({
    publicUrl: null,
    linksNeedWifi: false,
  });

  const open = await serve(settings, "serve --lan");
  expect(await askAs(open, "counter.test:4000")).toMatchObject({
    publicUrl: "http://counter.test:4000",
    linksNeedWifi: true,
  });
  const own = lanHost() && `http://${lanHost()}:${new URL(open.url).port}`;
  for (const host of ["localhost:4000", "127.0.0.1:4000", '"><script>']) {
    expect((await askAs(open, host)).publicUrl).toBe(own);
  }
  expect(open.output()).toMatch(own ? new RegExp(`${own}/setup#[^]*▄`) : /on no network/);

  const published = await serve({ ...settings, PUBLIC_URL: "https://shop.example" }, "serve --lan");
  expect(await askAs(published, "counter.test:4000")).toMatchObject({
    publicUrl: "https://shop.example",
    linksNeedWifi: false,
  });
});
