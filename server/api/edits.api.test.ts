import { expect, test } from "vitest";

import { everyRoute, storeWithEverything } from "../testing/everyRoute";
import { openCafe } from "../testing/ordering";
import { useServer } from "../testing/useServer";

const server = useServer();

const edits = everyRoute.filter(([, { method, body }]) => method === "PATCH" && body?.shape?.saw);

test("every edit that takes `saw` refuses one that is out of date", async () => {
  expect(edits.length).toBeGreaterThanOrEqual(6);
  const { callers, requestFor } = await storeWithEverything(server);
  for (const [name, endpoint] of edits) {
    const { path } = await requestFor(endpoint);
    const saw = Object.fromEntries(Object.keys(endpoint.body.shape).map((field) => [field, "old"]));
    const reply = await callers[endpoint.access[0]].patch(path, { saw });
    expect([name, reply.status, reply.body.code]).toEqual([name, 409, "changed_meanwhile"]);
  }
});

test("two people edit one store: other fields both stand, and the same field is refused", async () => {
  const { id, owner } = await openCafe(server);
  const path = `/stores/${id}`;
  const { name, address, hours } = await owner.ok.get(path);
  await owner.ok.patch(path, { address: "새 주소", saw: { address } });
  await owner.ok.patch(path, { name: "새 이름", saw: { name } });

  expect((await owner.patch(path, { address: "딴 주소", saw: { address } })).status).toBe(409);
  await owner.ok.patch(path, { address: "새 주소", saw: { address } });
  const backwards = Object.fromEntries(Object.entries(hours).reverse());
  expect(await owner.ok.patch(path, { hours: {}, saw: { hours: backwards } })).toMatchObject({
    name: "새 이름",
    address: "새 주소",
  });
});

test("a stopped coupon stays stopped, and an edit is checked with the fields that it leaves", async () => {
  const { id, owner, customer } = await openCafe(server, { services: { coupons: true } });
  const terms = { discountType: "amount", value: 3_000, minSpend: 10_000, validTo: "2027-12-31" };
  const coupon = await owner.ok.post(`/stores/${id}/coupons`, { ...terms, title: "A", quota: 9 });
  const path = `/coupons/${coupon.id}`;
  expect((await owner.patch(path, { discountType: "percent" })).status).toBe(400);
  expect((await owner.patch(path, { validFrom: "2028-01-01" })).status).toBe(400);
  await customer.ok.post(`${path}/claim`);
  await owner.ok.delete(path);

  const renamed = await owner.ok.patch(path, { title: "B", saw: { title: "A" } });
  expect(renamed).toMatchObject({ ...terms, title: "B", quota: 9, stopped: true });
  expect(await owner.ok.patch(path, { quota: 20, saw: { quota: 9 } })).toMatchObject({
    stopped: true,
  });
});
