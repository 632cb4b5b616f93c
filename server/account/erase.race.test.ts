import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { grantRole } from "../auth/users";
import { inTransaction } from "../db/query";
import { lockStore } from "../stores/stores";
import { refused, tally, times, withKey } from "../testing/client";
import { couponFields, reviewOf } from "../testing/couponsAndReviews";
import { untilARequestWaits } from "../testing/locks";
import { openCafe, useServerWithGateway } from "../testing/ordering";
import { uploadPhoto } from "../testing/pictures";
import { waitSeenBy } from "../waitlist/access";
import { call } from "../waitlist/actions";
import { eraseAccount } from "./erase";

const { server } = useServerWithGateway();

const rounds = 12;

/** Deletes the customer amid the other calls, at a place that differs from round to round. */
async function deleteAmid(customer, round, calls) {
  const place = round % (calls.length + 1);
  const all = calls.toSpliced(place, 0, () => customer.ok.delete("/me"));
  return (await Promise.all(all.map((call) => call()))).toSpliced(place, 1);
}

test("an earn or a join at the same moment lands before the deletion or after it, whole", async () => {
  const cafe = await openCafe(server);
  for (let round = 0; round < rounds; round += 1) {
    const customer = await server.signIn();
    const { phone } = customer;
    const join = () => cafe.owner.ok.post("/waitlist", { storeId: cafe.id, partySize: 2, phone });
    const earn = () => cafe.earn(phone);
    const [wait, ...earns] = await deleteAmid(customer, round, [join, earn, earn, earn]);

    const again = await server.signIn(phone);
    const [card] = (await again.ok.get("/cards")).items;
    const [{ erased }] = await server.query(
      sql`select coalesce(-sum(delta), 0) as erased from ledger_entries e join cards c on c.id = e.card_id
          where c.user_id = ${customer.id} and kind = 'erase'`,
    );
    expect(erased + (card?.balance ?? 0)).toBe(earns.length);
    const { state } = await cafe.owner.ok.get(`/waitlist/${wait.id}`);
    const seenAgain = (await again.get(`/waitlist/${wait.id}`)).status;
    expect([state, seenAgain]).toBeOneOf([
      ["cancelled", 404],
      ["waiting", 200],
    ]);
  }
});

test("an earn for a chosen customer who is being deleted does not bring the number back", async () => {
  const store = await server.openStore();
  const { id: customerId, phone } = await server.signIn();
  await store.earn(phone);
  const { earning } = await inTransaction(server.scope(), async (scope) => {
    await eraseAccount(scope, customerId);
    const earning = store.owner.post("/earn", { customerId, amount: 1 });
    await untilARequestWaits(server);
    return { earning };
  });
  expect(await earning).toMatchObject(refused(404, "not_found"));
  expect(await server.query(sql`select from users where phone = ${phone}`)).toEqual([]);
});

test("a deletion gives way to a call that holds the line, and then goes through", async () => {
  const cafe = await openCafe(server);
  const customer = await server.signIn();
  const { id } = await customer.ok.post("/waitlist", { storeId: cafe.id, partySize: 2 });
  const { deleting } = await server.scope().db.transaction(async (db) => {
    const scope = { ...server.scope(), db };
    const store = await lockStore(scope, cafe.id);
    const deleting = customer.delete("/me");
    await untilARequestWaits(server);
    // PostgreSQL looks for a deadlock only after a second.
    await db.execute(sql`set local lock_timeout = 700`);
    const wait = await waitSeenBy(scope, { kind: "member", userId: customer.id }, id);
    await call(scope, { wait, store });
    return { deleting };
  });
  expect((await deleting).status).toBe(204);
  expect(await cafe.owner.ok.get(`/waitlist/${id}`)).toMatchObject({ state: "cancelled" });
});

test("no write at the same moment leaves anything tied to the erased user", async () => {
  const cafe = await openCafe(server, { services: { order: true, waitlist: true, coupons: true } });
  const coupon = await cafe.owner.ok.post(`/stores/${cafe.id}/coupons`, {
    ...couponFields,
    quota: 100,
  });
  for (let round = 0; round < rounds; round += 1) {
    const customer = await server.signIn();
    const { cardId } = await cafe.earn(customer.phone, 10);
    const photos = [await uploadPhoto(customer)];
    await deleteAmid(customer, round, [
      () => customer.post(`/coupons/${coupon.id}/claim`),
      () => customer.post("/reviews", reviewOf(cafe, { photos })),
      () => customer.patch("/me", { name: "단골" }, withKey("name")),
      () => customer.post("/waitlist", { storeId: cafe.id, partySize: 2 }),
      () => customer.post("/orders", cafe.request()),
      () => customer.post(`/cards/${cardId}/redeem`, {}),
      () => cafe.owner.post(`/cards/${cardId}/adjust`, { delta: 3, reason: "선물" }),
    ]);

    for (const table of ["user_coupons", "reviews", "waits", "orders", "notices"]) {
      const left = sql`select from ${sql.identifier(table)} where user_id = ${customer.id}`;
      expect(await server.query(left), table).toEqual([]);
    }
    const replies = sql`select from idempotency_keys where actor_id = ${customer.id}`;
    expect(await server.query(replies)).toEqual([]);
  }
});

test("of a store's two owners who leave at once, one has to stay", async () => {
  await times(5, async () => {
    const store = await server.openStore();
    const partner = await server.signIn();
    await grantRole(server.scope(), partner.id, {
      role: "staff",
      storeId: store.id,
      isOwner: true,
    });
    const replies = await Promise.all([store.owner.delete("/me"), partner.delete("/me")]);
    expect(tally(replies)).toEqual({ 204: 1, 409: 1 });
  });
});
