import { expect, test } from "vitest";

import { tally, times } from "../testing/client";
import { openCouponStore } from "../testing/couponsAndReviews";
import { useServer } from "../testing/useServer";

const server = useServer();

test.each([1, 3])("quota %i, claimed by many at once, has that many winners", async (quota) => {
  const coupon = await (await openCouponStore(server)).issue({ quota });
  const customers = await times(10, () => server.signIn());
  const replies = await Promise.all(
    customers.map((one) => one.post(`/coupons/${coupon.id}/claim`)),
  );
  expect(tally(replies)).toEqual({ 200: quota, 409: 10 - quota });
});

test("one customer's claims at once, and then its uses at once, each have one winner", async () => {
  const store = await openCouponStore(server);
  const coupon = await store.issue();
  const customer = await server.signIn();
  const claims = await times(8, () => customer.post(`/coupons/${coupon.id}/claim`));
  expect(tally(claims)).toEqual({ 200: 1, 409: 7 });

  const { id } = claims.find(({ status }) => status === 200).body;
  const uses = await times(8, () =>
    store.owner.post(`/user-coupons/${id}/use`, { purchaseAmount: 5_000 }),
  );
  expect(tally(uses)).toEqual({ 200: 1, 409: 7 });
});
