import { seoulDay } from "@store-stamp/contract/time/seoul";
import { getTableColumns, sql } from "drizzle-orm";

import { stores } from "../stores/tables";
import { coupons } from "./tables";

export const isExpired = (now: Date) => sql<boolean>`(${coupons.validTo} < ${seoulDay(now)})`;

/** A coupon as it stands today, for a query that joins `coupons` and `stores`. */
export function couponColumns(now: Date) {
  return {
    ...getTableColumns(coupons),
    storeName: stores.name,
    started: sql<boolean>`${coupons.validFrom} <= ${seoulDay(now)}`,
    expired: isExpired(now),
  };
}

export function isOnOffer(now: Date) {
  return sql`(${coupons.validTo} >= ${seoulDay(now)} and ${coupons.claimed} < ${coupons.quota}
    and not ${coupons.stopped})`;
}
