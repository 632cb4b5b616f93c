import * as api from "@store-stamp/contract/coupons/endpoints";
import { maxPageSize } from "@store-stamp/contract/http/fields";
import { addDays, seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, lt, sql } from "drizzle-orm";

import { found } from "../http/found";
import { toPage } from "../http/paging";
import { route } from "../http/route";
import type { Module } from "../module";
import { sweep } from "../work/chore";
import { claimCoupon, selectHeld, spendCoupon, unspendCoupon } from "./held";
import { addCoupon, changeCoupon, resumeCoupon, selectCoupons, withdrawCoupon } from "./issue";
import { lastStoreOf } from "./lastStore";
import { offersNear, offersOfStore } from "./offers";
import { coupons, userCoupons } from "./tables";

const keptDaysAfterExpiry = 90;

/** These lists are short and sorted by what changes, so a page is found by counting. */
async function pageOf<Item>(
  list: { limit(count: number): { offset(count: number): PromiseLike<Item[]> } },
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const before = Number(cursor ?? 0);
  return toPage(await list.limit(limit + 1).offset(before), limit, () => before + limit);
}

const customerRoutes = [
  route(api.listMyCoupons, (call) =>
    pageOf(selectHeld(call, eq(userCoupons.userId, call.caller.userId)), call.query),
  ),
  route(api.getLastStore, async (call) => ({ store: await lastStoreOf(call, call.caller.userId) })),
  route(api.listStoreOffers, (call) => {
    const userId = call.caller.kind === "member" ? call.caller.userId : null;
    return pageOf(offersOfStore(call, userId, call.params.storeId), call.query);
  }),
  route(api.listNearbyOffers, (call) =>
    pageOf(offersNear(call, call.caller.userId, call.query), call.query),
  ),
  route(api.claimCoupon, (call) => claimCoupon(call, call.caller.userId, call.params.id)),
];

const staffRoutes = [
  route(api.listIssuedCoupons, (call) =>
    pageOf(selectCoupons(call, eq(coupons.storeId, call.caller.storeId)), call.query),
  ),
  route(api.getIssuedCoupon, async (call) => {
    const [coupon] = await selectCoupons(call, eq(coupons.id, call.params.id));
    return found(coupon?.storeId === call.caller.storeId ? coupon : null);
  }),
  route(api.addCoupon, (call) => addCoupon(call, call.caller.storeId, call.body)),
  ...[api.changeCoupon, api.rewriteCoupon].map((endpoint) =>
    route(endpoint, (call) => changeCoupon(call, call.caller.storeId, call.params.id, call.body)),
  ),
  route(api.withdrawCoupon, (call) => withdrawCoupon(call, call.caller.storeId, call.params.id)),
  route(api.resumeCoupon, (call) => resumeCoupon(call, call.caller.storeId, call.params.id)),
  route(api.unspendCoupon, (call) => unspendCoupon(call, call.caller, call.params.id)),
  route(api.listCounterCoupons, (call) => {
    const { phone, customerId } = call.body;
    const holder = customerId ?? sql`(select id from users where phone = ${phone})`;
    const where = and(eq(coupons.storeId, call.caller.storeId), eq(userCoupons.userId, holder));
    return pageOf(selectHeld(call, where), { limit: maxPageSize });
  }),
  route(api.spendCoupon, (call) =>
    spendCoupon(call, call.caller, call.params.id, call.body.purchaseAmount),
  ),
];

export const couponsModule: Module = {
  routes: [...customerRoutes, ...staffRoutes],
  chores: [
    sweep("old coupons", coupons, (now) =>
      lt(coupons.validTo, addDays(seoulDay(now), -keptDaysAfterExpiry)),
    ),
  ],
  invariants: {
    "a coupon's claims are counted": sql`
      select c.id from coupons c
      left join (select coupon_id, count(*) from user_coupons group by coupon_id) held on held.coupon_id = c.id
      where c.claimed <> coalesce(held.count, 0)`,
  },
  async erase({ db }, userId) {
    await db.update(userCoupons).set({ userId: null }).where(eq(userCoupons.userId, userId));
  },
};
