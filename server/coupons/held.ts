import {
  type UserCoupon,
  couponUndoMinutes,
  discountOn,
} from "@store-stamp/contract/coupons/coupon";
import { couponRefusals } from "@store-stamp/contract/coupons/refusals";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { type SQL, and, desc, eq, gt, sql } from "drizzle-orm";

import { type Staff, creditOf } from "../auth/caller";
import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { readStore } from "../stores/stores";
import { stores } from "../stores/tables";
import { selectCoupons } from "./issue";
import { coupons, userCoupons } from "./tables";
import { couponColumns, isExpired } from "./terms";

/** Those that can still be used come first, by expiry. The rest follow, latest first. */
export function selectHeld({ db, now }: Scope, where: SQL | undefined) {
  const state = sql<UserCoupon["state"]>`case when ${userCoupons.usedAt} is not null then 'used'
    when ${isExpired(now)} then 'expired' else 'owned' end`;
  const { id, userId, couponId, usedAt, discount } = userCoupons;
  const undoable = sql<boolean>`coalesce(${gt(usedAt, after(now, -couponUndoMinutes * minuteMs))}, false)`;
  return db
    .select({ ...couponColumns(now), id, userId, couponId, usedAt, discount, state, undoable })
    .from(userCoupons)
    .innerJoin(coupons, eq(coupons.id, couponId))
    .innerJoin(stores, eq(stores.id, coupons.storeId))
    .where(where)
    .orderBy(sql`case when ${state} = 'owned' then ${coupons.validTo} end`, desc(coupons.serial));
}

export async function claimCoupon(scope: Scope, userId: string, couponId: string) {
  const { db } = scope;
  const isIt = eq(coupons.id, couponId);
  const coupon = found((await selectCoupons(scope, isIt).for("no key update", { of: coupons }))[0]);
  if (coupon.expired) throw couponRefusals.coupon_expired();
  if (!(await readStore(scope, coupon.storeId)).services.coupons)
    throw couponRefusals.coupons_off();

  const [held] = await db
    .insert(userCoupons)
    .values({ userId, couponId })
    .onConflictDoNothing()
    .returning({ id: userCoupons.id });
  if (!held) throw couponRefusals.already_claimed();
  if (coupon.stopped || coupon.claimed >= coupon.quota) throw couponRefusals.coupon_gone();
  await db
    .update(coupons)
    .set({ claimed: coupon.claimed + 1 })
    .where(isIt);
  return only(await selectHeld(scope, eq(userCoupons.id, held.id)));
}

async function lockHeld(scope: Scope, staff: Staff, id: string) {
  const where = and(eq(userCoupons.id, id), eq(coupons.storeId, staff.storeId));
  const [row] = await selectHeld(scope, where).for("no key update", { of: userCoupons });
  return found(row?.userId ? row : null);
}

export async function spendCoupon(scope: Scope, staff: Staff, id: string, purchaseAmount: number) {
  const held = await lockHeld(scope, staff, id);
  if (held.usedAt) throw couponRefusals.coupon_used(held.usedAt);
  if (held.expired) throw couponRefusals.coupon_expired();
  if (!held.started) throw couponRefusals.coupon_not_started(held.validFrom);
  if (purchaseAmount < held.minSpend) throw couponRefusals.below_min_spend(held.minSpend);

  const discount = discountOn(held, purchaseAmount);
  await scope.db
    .update(userCoupons)
    .set({ usedAt: scope.now, usedBy: creditOf(staff), purchaseAmount, discount })
    .where(eq(userCoupons.id, id));
  return { discount, payable: purchaseAmount - discount };
}

export async function unspendCoupon(scope: Scope, staff: Staff, id: string) {
  const held = await lockHeld(scope, staff, id);
  if (!held.usedAt) throw couponRefusals.coupon_not_used();
  if (!held.undoable) throw couponRefusals.coupon_undo_too_late();
  const isIt = eq(userCoupons.id, id);
  await scope.db
    .update(userCoupons)
    .set({ usedAt: null, usedBy: null, purchaseAmount: null, discount: null })
    .where(isIt);
  return only(await selectHeld(scope, isIt));
}
