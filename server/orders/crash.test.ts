import { expect, test } from "vitest";

import { startServerProcess } from "../../scripts/serverProcess";
import { httpClient, refused, withKey } from "../testing/client";
import { emptyPostgresUrl, scratchFolder } from "../testing/databases";
import { openCafe } from "../testing/ordering";
import { adminToken, newPhone, people, stampRule } from "../testing/people";
import { StandInGateway } from "../testing/standInGateway";

async function realServers(onTestFinished) {
  const standIn = await new StandInGateway().start();
  onTestFinished(() => standIn.stop());
  const settings = {
    DATA_DIR: scratchFolder(),
    DATABASE_URL: await emptyPostgresUrl(),
    ADMIN_TOKEN: adminToken,
  };
  async function start(payment = standIn.settings) {
    const server = await startServerProcess("serve", { ...settings, ...payment });
    onTestFinished(() => server.stop("SIGKILL"));
    const clientFor = (token) => httpClient(server.url, token);
    return { ...server, clientFor, ...people(clientFor) };
  }
  return { standIn, start };
}

const patiently = { timeout: 60_000, interval: 200 };

test.concurrent("a call that times out is charged once", async ({ onTestFinished, expect }) => {
  const { standIn, start } = await realServers(onTestFinished);
  const server = await start();
  const cafe = await openCafe(server);
  standIn.behave = () => "hang";
  const order = await cafe.order();
  expect(order.state).toBe("pending_payment");
  standIn.recover();

  await expect.poll(() => cafe.read(order), patiently).toMatchObject({ state: "paid" });
  expect(standIn.held()).toBe(9_000);
  expect(server.output()).not.toContain(cafe.customer.phone.slice(-10));
});

test.concurrent("a charge and a refund outlive a kill", async ({ onTestFinished, expect }) => {
  const { standIn, start } = await realServers(onTestFinished);
  const doomed = await start();
  const cafe = await openCafe(doomed);
  const rejected = await cafe.order();
  standIn.behave = () => "hang";
  const cutOff = Promise.allSettled([
    cafe.customer.post("/orders", cafe.request(), withKey("k")),
    cafe.move(rejected, "cancelled"),
  ]);
  await expect.poll(() => standIn.calls, patiently).toHaveLength(3);
  await doomed.stop("SIGKILL");
  await cutOff;
  standIn.recover();

  const { clientFor } = await start();
  const customer = clientFor(cafe.customer.token);
  const states = async () => (await customer.ok.get("/orders")).items.map(({ state }) => state);
  await expect.poll(states, patiently).toEqual(["paid", "refunded"]);
  await customer.ok.post("/orders", cafe.request(), withKey("k"));
  expect([standIn.charges.size, standIn.refunds.size, standIn.held()]).toEqual([2, 1, 9_000]);
  expect(await clientFor(adminToken).ok.get("/admin/audit")).toEqual({ problems: [] });
});

test("a real server takes no order without a gateway", async ({ onTestFinished }) => {
  const { start } = await realServers(onTestFinished);
  const cafe = await openCafe(await start());
  const { clientFor } = await start({});
  const store = {
    name: "가게",
    ownerPhone: newPhone(),
    rule: stampRule,
    services: { order: true },
  };
  expect(await clientFor(adminToken).post("/admin/stores", store)).toMatchObject(
    refused(409, "ordering_unavailable"),
  );
  expect(await clientFor(cafe.customer.token).post("/orders", cafe.request())).toMatchObject(
    refused(409, "ordering_off"),
  );
});
