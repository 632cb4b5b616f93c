import {
  type CouponInput,
  couponInput,
  maxLiveCoupons,
} from "@store-stamp/contract/coupons/coupon";
import { couponRefusals } from "@store-stamp/contract/coupons/refusals";
import { acceptEdit, type Edit } from "@store-stamp/contract/http/edits";
import { explainInput } from "@store-stamp/contract/http/inputProblems";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { type SQL, and, desc, eq } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { lockStore } from "../stores/stores";
import { stores } from "../stores/tables";
import { type CouponRow, coupons } from "./tables";
import { couponColumns, isOnOffer } from "./terms";

export function selectCoupons({ db, now }: Scope, where: SQL) {
  return db
    .select(couponColumns(now))
    .from(coupons)
    .innerJoin(stores, eq(stores.id, coupons.storeId))
    .where(where)
    .orderBy(desc(coupons.serial));
}

/** A coupon with no first day starts today, or on its last day if that is past. */
function firstDayOf({ validFrom, validTo }: CouponInput, usual: string): string {
  return validFrom ?? (usual < validTo ? usual : validTo);
}

/** Call it after the write, with the store locked. */
async function readWithinLimit(scope: Scope, storeId: string, couponId: string) {
  const offered = and(eq(coupons.storeId, storeId), isOnOffer(scope.now));
  if ((await scope.db.$count(coupons, offered)) > maxLiveCoupons) {
    throw couponRefusals.too_many_coupons();
  }
  return only(await selectCoupons(scope, eq(coupons.id, couponId)));
}

export async function addCoupon(scope: Scope, storeId: string, input: CouponInput) {
  await lockStore(scope, storeId);
  const validFrom = firstDayOf(input, seoulDay(scope.now));
  const { id } = only(
    await scope.db
      .insert(coupons)
      .values({ ...input, storeId, validFrom })
      .returning({ id: coupons.id }),
  );
  return readWithinLimit(scope, storeId, id);
}

async function lockOwnCoupon({ db }: Scope, storeId: string, couponId: string): Promise<CouponRow> {
  const [coupon] = await db
    .select()
    .from(coupons)
    .where(and(eq(coupons.id, couponId), eq(coupons.storeId, storeId)))
    .for("no key update");
  return found(coupon);
}

export async function changeCoupon(
  scope: Scope,
  storeId: string,
  couponId: string,
  edit: Edit<CouponInput>,
) {
  await lockStore(scope, storeId);
  const before = await lockOwnCoupon(scope, storeId, couponId);
  const input = { ...before, validFrom: undefined, ...acceptEdit(before, edit) };
  const merged = { ...input, validFrom: firstDayOf(input, before.validFrom) };
  // Fields that are each in range may not fit together, as 3,000 won turned into a percentage.
  const checked = couponInput.safeParse(merged).data;
  if (!checked) throw commonRefusals.bad_input(explainInput(couponInput, merged));
  const after = { ...checked, validFrom: merged.validFrom };
  const keepsPromise =
    (["discountType", "value", "minSpend"] as const).every(
      (term) => after[term] === before[term],
    ) &&
    after.validFrom <= before.validFrom &&
    after.validTo >= before.validTo;
  if (before.claimed > 0 && !keepsPromise) throw couponRefusals.coupon_terms_fixed();
  if (after.quota < before.claimed) throw couponRefusals.quota_below_claimed(before.claimed);
  await scope.db.update(coupons).set(after).where(eq(coupons.id, couponId));
  return readWithinLimit(scope, storeId, couponId);
}

export async function withdrawCoupon(scope: Scope, storeId: string, couponId: string) {
  const { claimed } = await lockOwnCoupon(scope, storeId, couponId);
  const isIt = eq(coupons.id, couponId);
  if (claimed === 0) await scope.db.delete(coupons).where(isIt);
  else await scope.db.update(coupons).set({ stopped: true }).where(isIt);
}

export async function resumeCoupon(scope: Scope, storeId: string, couponId: string) {
  await lockStore(scope, storeId);
  await lockOwnCoupon(scope, storeId, couponId);
  await scope.db.update(coupons).set({ stopped: false }).where(eq(coupons.id, couponId));
  return readWithinLimit(scope, storeId, couponId);
}
