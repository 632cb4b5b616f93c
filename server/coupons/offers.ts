import { nearbyCouponMeters } from "@store-stamp/contract/coupons/coupon";
import type { Position } from "@store-stamp/contract/stores/store";
import { type SQL, and, eq, isNotNull, not, or, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { isWithin, metersFrom } from "../stores/distance";
import { stores } from "../stores/tables";
import { coupons, userCoupons } from "./tables";
import { couponColumns, isExpired, isOnOffer } from "./terms";

function selectOffers(
  { db, now }: Scope,
  userId: string | null,
  where: SQL,
  meters: SQL<number | null>,
) {
  const hasClaim = (condition: SQL) => sql<boolean>`exists (select from ${userCoupons}
    where ${userCoupons.userId} = ${userId} and ${userCoupons.couponId} = ${coupons.id} and ${condition})`;
  const [held, used] = [hasClaim(sql`true`), hasClaim(isNotNull(userCoupons.usedAt))];
  // Whoever takes the last one should see it marked as theirs, not vanish.
  const isListed = or(isOnOffer(now), and(not(isExpired(now)), held));
  return db
    .select({ ...couponColumns(now), held, used, distanceMeters: meters })
    .from(coupons)
    .innerJoin(stores, eq(stores.id, coupons.storeId))
    .where(and(where, isListed, sql`(${stores.services} -> 'coupons')::boolean`))
    .orderBy(meters, coupons.validTo, coupons.serial);
}

export function offersOfStore(scope: Scope, userId: string | null, storeId: string) {
  return selectOffers(scope, userId, eq(coupons.storeId, storeId), sql`null::int`);
}

export function offersNear(scope: Scope, userId: string, origin: Position) {
  return selectOffers(scope, userId, isWithin(origin, nearbyCouponMeters), metersFrom(origin));
}
