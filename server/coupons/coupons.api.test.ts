import { maxLiveCoupons, recommend } from "@store-stamp/contract/coupons/coupon";
import { dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test } from "vitest";

import { refused, withKey } from "../testing/client";
import { couponFields, openCouponStore, seat } from "../testing/couponsAndReviews";
import { openCafe, useServerWithGateway } from "../testing/ordering";

const { server } = useServerWithGateway();

const claim = (customer, coupon) => customer.post(`/coupons/${coupon.id}/claim`);
const itemsAt = async (client, path) => (await client.ok.get(path)).items;

async function heldCoupon(fields) {
  const store = await openCouponStore(server);
  const customer = await server.signIn();
  const coupon = await store.issue(fields);
  const held = (await claim(customer, coupon)).body;
  const spend = (purchaseAmount, by = store.owner, headers) =>
    by.post(`/user-coupons/${held.id}/use`, { purchaseAmount }, headers);
  return { store, customer, coupon, held, spend };
}

describe("claiming", () => {
  test("once for each customer, and never past the quota", async () => {
    const { store, customer, coupon } = await heldCoupon({ quota: 2 });
    const offers = `/stores/${store.id}/coupons`;
    const second = await server.signIn();
    expect(await itemsAt(customer, offers)).toMatchObject([{ id: coupon.id, held: true }]);
    expect(await itemsAt(second, offers)).toMatchObject([{ held: false }]);
    expect(await claim(customer, coupon)).toMatchObject(refused(409, "already_claimed"));

    expect((await claim(second, coupon)).body).toMatchObject({
      couponId: coupon.id,
      state: "owned",
    });
    const third = await server.signIn();
    expect(await claim(third, coupon)).toMatchObject(refused(409, "coupon_gone"));
    expect(await itemsAt(third, offers)).toEqual([]);
    expect(await itemsAt(second, offers)).toMatchObject([{ held: true }]);
    expect(await itemsAt(third, "/me/coupons")).toEqual([]);
    expect((await claim(server.guest, coupon)).status).toBe(401);
  });

  test("validTo includes its whole day in Seoul", async () => {
    const { store, customer, coupon, spend } = await heldCoupon();
    const [inTime, late] = [await server.signIn(), await server.signIn()];
    server.setTime("2027-01-31 23:59");
    const { id } = (await claim(inTime, coupon)).body;
    await store.owner.ok.post(`/user-coupons/${id}/use`, { purchaseAmount: 5_000 });

    server.advance(minuteMs);
    expect(await claim(late, coupon)).toMatchObject(refused(409, "coupon_expired"));
    expect(await spend(5_000)).toMatchObject(refused(409, "coupon_expired"));
    expect(await itemsAt(customer, "/me/coupons")).toMatchObject([{ state: "expired" }]);
    expect(await itemsAt(inTime, "/me/coupons")).toMatchObject([{ state: "used" }]);
    expect(await itemsAt(late, `/stores/${store.id}/coupons`)).toEqual([]);
  });

  test("turning the service off stops claims, and not use", async () => {
    const { store, coupon, spend } = await heldCoupon();
    await store.owner.ok.patch(`/stores/${store.id}`, { services: { coupons: false } });
    const other = await server.signIn();
    expect(await claim(other, coupon)).toMatchObject(refused(409, "coupons_off"));
    expect(await itemsAt(other, `/stores/${store.id}/coupons`)).toEqual([]);
    expect((await spend(5_000)).status).toBe(200);
  });
});

describe("at the counter", () => {
  test.each([
    ["percent", 10, 12_345, 1_234],
    ["percent", 29, 100, 29],
    ["amount", 2_000, 12_345, 2_000],
    ["amount", 2_000, 1_500, 1_500],
  ])("%s %i on %i won takes off %i", async (discountType, value, won, discount) => {
    const { customer, spend } = await heldCoupon({ discountType, value });
    expect((await spend(won)).body).toEqual({ discount, payable: won - discount });
    expect(await itemsAt(customer, "/me/coupons")).toMatchObject([{ state: "used", discount }]);
  });

  test("one use, from its first day, on its minimum spend, by its own store's staff", async () => {
    const { store, customer, coupon, spend } = await heldCoupon({
      minSpend: 10_000,
      validFrom: "2027-01-09",
    });
    expect(await spend(10_000)).toMatchObject(refused(409, "coupon_not_started"));
    server.setTime("2027-01-09 00:00");
    expect(await spend(9_999)).toMatchObject(refused(409, "below_min_spend"));
    expect((await spend(10_000, customer)).status).toBe(403);
    expect((await spend(10_000, (await server.openStore()).owner)).status).toBe(404);

    const first = await spend(10_000, store.owner, withKey("k"));
    expect(await spend(10_000, store.owner, withKey("k"))).toMatchObject({
      status: 200,
      body: first.body,
    });
    expect(await spend(10_000)).toMatchObject(refused(409, "coupon_used"));
    expect(await claim(customer, coupon)).toMatchObject(refused(409, "already_claimed"));
  });

  test("staff find a customer's coupons of their own store only", async () => {
    const { store, customer, held } = await heldCoupon();
    await claim(customer, await (await openCouponStore(server)).issue());
    const find = async (who) => (await store.owner.ok.post("/counter/coupons", who)).items;
    expect(await find({ phone: customer.phone })).toEqual([held]);
    expect(await find({ customerId: customer.id })).toEqual([held]);
    expect(await find({ phone: "010-0000-1999" })).toEqual([]);
  });
});

describe("the editor", () => {
  test.each([
    { value: 101 },
    { value: 0 },
    { value: 1.5 },
    { quota: 0 },
    { validTo: "2026-12-31" },
    { validTo: "2027-02-30" },
    { title: " " },
    { discountType: "free" },
  ])("refuses %o", async (fields) => {
    const store = await openCouponStore(server);
    const reply = await store.owner.post(`/stores/${store.id}/coupons`, {
      ...couponFields,
      ...fields,
    });
    expect(reply).toMatchObject(refused(400, "bad_input"));
  });

  test("what was promised to a holder cannot be taken back", async () => {
    const { store, coupon, spend } = await heldCoupon();
    await claim(await server.signIn(), coupon);
    const path = `/coupons/${coupon.id}`;
    const change = (fields) => store.owner.put(path, { ...couponFields, ...fields });
    for (const fields of [
      { value: 5 },
      { minSpend: 1 },
      { discountType: "amount" },
      { validTo: "2027-01-30" },
      { validFrom: "2027-01-20" },
    ]) {
      expect(await change(fields)).toMatchObject(refused(409, "coupon_terms_fixed"));
    }
    expect(await change({ quota: 1 })).toMatchObject(refused(409, "quota_below_claimed"));
    const grown = { title: "연장", validTo: "2027-02-28", quota: 20 };
    expect((await change(grown)).body).toMatchObject({ ...grown, claimed: 2 });

    await store.owner.ok.delete(path);
    expect(await claim(await server.signIn(), coupon)).toMatchObject(refused(409, "coupon_gone"));
    expect((await spend(5_000)).status).toBe(200);
  });

  test("an unclaimed coupon can be changed or deleted, by its own store only", async () => {
    const store = await openCouponStore(server);
    const coupon = await store.issue({ validFrom: undefined, minSpend: undefined });
    expect(coupon).toMatchObject({ validFrom: "2027-01-08", minSpend: 0, claimed: 0 });
    const path = `/coupons/${coupon.id}`;
    const { owner: stranger } = await server.openStore();
    for (const reply of [
      await stranger.get(path),
      await stranger.put(path, couponFields),
      await stranger.delete(path),
      await stranger.post(`/stores/${store.id}/coupons`, couponFields),
      await stranger.get(`/stores/${store.id}/issued-coupons`),
    ]) {
      expect(reply.status).toBe(404);
    }
    expect(await store.owner.ok.put(path, { ...couponFields, value: 5 })).toMatchObject({
      value: 5,
    });
    await store.owner.ok.delete(path);
    expect(await itemsAt(store.owner, `/stores/${store.id}/issued-coupons`)).toEqual([]);
  });

  test("a store offers a limited number at a time, which page without gaps", async () => {
    const store = await openCouponStore(server);
    const issued = [];
    while (issued.length < maxLiveCoupons) issued.push((await store.issue()).id);
    const path = `/stores/${store.id}/coupons`;
    expect(await store.owner.post(path, couponFields)).toMatchObject(
      refused(409, "too_many_coupons"),
    );
    const first = await store.owner.ok.get(path);
    const second = await store.owner.ok.get(`${path}?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(issued);
    expect(second.nextCursor).toBeNull();
  });
});

test("Nearby reaches 3 km. Own coupons are recommended by expiry, then nearby ones by distance", async () => {
  const customer = await server.signIn();
  const metersPerDegree = 111_195;
  const issueAt = async (meters, title, validTo = "2027-01-31") => {
    const position = meters === null ? {} : { lat: 37.5 + meters / metersPerDegree, lng: 127 };
    return (await openCouponStore(server, position)).issue({ title, validTo });
  };
  await issueAt(2_990, "edge", "2027-01-09");
  await issueAt(3_010, "too far");
  await issueAt(500, "near");
  await claim(customer, await issueAt(null, "own, sooner", "2027-01-10"));
  await claim(customer, await issueAt(100, "own, later"));
  await claim(customer, await issueAt(200, "own, expired", "2027-01-08"));
  server.advance(dayMs);

  const own = await itemsAt(customer, "/me/coupons");
  const nearby = await itemsAt(customer, "/coupons/nearby?lat=37.5&lng=127");
  expect(nearby.map(({ distanceMeters }) => distanceMeters)).toEqual([100, 500, 2_990]);
  expect(own.at(-1).title).toBe("own, expired");
  expect(recommend(own, nearby).map(({ title }) => title)).toEqual([
    "own, sooner",
    "own, later",
    "near",
    "edge",
  ]);
  for (const query of ["lat=37.5", "lat=&lng=", "lat=91&lng=127"]) {
    expect((await customer.get(`/coupons/nearby?${query}`)).status).toBe(400);
  }
});

test("This store is the last one scanned, earned at, seated at or picked up from", async () => {
  const cafe = await openCafe(server);
  const other = await openCouponStore(server);
  const { customer } = cafe;
  async function lastAfter(event) {
    server.advance(minuteMs);
    await event();
    return (await customer.ok.get("/me/last-store")).store;
  }
  const [atCafe, atOther] = [
    { id: cafe.id, couponsOn: false },
    { id: other.id, couponsOn: true },
  ];

  expect(await lastAfter(() => cafe.order())).toBeNull();
  expect(await lastAfter(() => other.earn(customer.phone))).toMatchObject(atOther);
  expect(await lastAfter(() => seat(cafe, customer))).toMatchObject(atCafe);
  expect(await lastAfter(() => customer.ok.post(`/stores/${other.id}/scan`))).toMatchObject(
    atOther,
  );
  expect(await lastAfter(async () => cafe.move(await cafe.order(), "picked_up"))).toMatchObject(
    atCafe,
  );
  const undoneEarn = async () =>
    other.owner.ok.post(`/ledger/${(await other.earn(customer.phone)).entryId}/undo`, {});
  expect(await lastAfter(undoneEarn)).toMatchObject(atCafe);
});

test("a coupon is forgotten 90 days after its last day", async () => {
  const { customer } = await heldCoupon({ validTo: "2027-01-08" });
  const mineOn = async (day) => {
    server.setTime(`${day} 12:00`);
    await server.work();
    return itemsAt(await server.signIn(customer.phone), "/me/coupons");
  };
  expect(await mineOn("2027-04-08")).toHaveLength(1);
  expect(await mineOn("2027-04-09")).toEqual([]);
});

describe("second thoughts", () => {
  test("a use can be undone once, for ten minutes", async () => {
    const { store, customer, held, spend } = await heldCoupon();
    const undo = () => store.owner.post(`/user-coupons/${held.id}/undo`);
    await spend(5_000);
    expect(await itemsAt(customer, `/stores/${store.id}/coupons`)).toMatchObject([{ used: true }]);
    await server.advance(10 * minuteMs - 1);
    expect((await undo()).body).toMatchObject({ state: "owned", discount: null, usedAt: null });
    expect(await undo()).toMatchObject(refused(409, "coupon_not_used"));

    expect((await spend(7_000)).body.discount).toBe(700);
    await server.advance(10 * minuteMs);
    expect(await undo()).toMatchObject(refused(409, "coupon_undo_too_late"));
  });

  test("stopping keeps the quota, and the coupon can be offered again", async () => {
    const { store, coupon } = await heldCoupon({ quota: 100, validTo: "2027-12-31" });
    const [path, other] = [`/coupons/${coupon.id}`, await server.signIn()];
    await store.owner.ok.delete(path);
    expect(await store.owner.ok.get(path)).toMatchObject({ claimed: 1, quota: 100, stopped: true });
    expect(await claim(other, coupon)).toMatchObject(refused(409, "coupon_gone"));
    expect(await itemsAt(server.guest, `/stores/${store.id}/coupons`)).toEqual([]);

    await store.owner.ok.post(`${path}/resume`);
    expect(await itemsAt(server.guest, `/stores/${store.id}/coupons`)).toMatchObject([
      { id: coupon.id, held: false, used: false },
    ]);
    expect((await claim(other, coupon)).status).toBe(200);
  });
});
