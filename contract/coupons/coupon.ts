import { z } from "zod";

import { day, id, instant, text, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { maxPurchaseWon } from "../loyalty/rule";

export const discountTypes = ["amount", "percent"] as const;

export const nearbyCouponMeters = 3_000;
export const maxLiveCoupons = 50;
export const couponUndoMinutes = 10;

export const couponFields = z.object({
  title: text({ ko: "쿠폰 이름", en: "The coupon's title" }, 60),
  discountType: z.enum(
    discountTypes,
    problem({
      ko: "할인 방식은 amount 또는 percent예요.",
      en: "The discount type is amount or percent.",
    }),
  ),
  /** Won, or percent. */
  value: wholeNumber({ ko: "할인", en: "The discount" }, 1, maxPurchaseWon),
  minSpend: wholeNumber({ ko: "최소 결제 금액", en: "The minimum spend" }, 0, maxPurchaseWon),
  /** Today, if left out. */
  validFrom: day.optional(),
  /** Its whole day is included. */
  validTo: day,
  quota: wholeNumber({ ko: "발급 수량", en: "The quota" }, 1, 100_000),
});

export const couponInput = couponFields
  .extend({ minSpend: couponFields.shape.minSpend.default(0) })
  .refine(({ discountType, value }) => discountType !== "percent" || value <= 100, {
    path: ["value"],
    error: problem({ ko: "할인율은 100%까지예요.", en: "A percentage is at most 100." }),
  })
  .refine(({ validFrom, validTo }) => validFrom === undefined || validFrom <= validTo, {
    path: ["validTo"],
    error: problem({
      ko: "종료일은 시작일보다 빠를 수 없어요.",
      en: "The last day cannot be before the first.",
    }),
  });
export type CouponInput = z.output<typeof couponInput>;

const terms = z.object({
  storeId: id,
  storeName: z.string(),
  title: z.string(),
  discountType: z.enum(discountTypes),
  value: z.int(),
  minSpend: z.int(),
  validFrom: z.string(),
  validTo: z.string(),
  /** Its first day has come. It can be claimed before that, but not used. */
  started: z.boolean(),
});
export type CouponTerms = z.infer<typeof terms>;

export const coupon = terms.extend({
  id,
  quota: z.int(),
  claimed: z.int(),
  expired: z.boolean(),
  /** The store has stopped offering it. */
  stopped: z.boolean(),
});
export type Coupon = z.infer<typeof coupon>;

/** A coupon as it is offered to the caller, who may already have claimed it. */
export const offer = terms.extend({
  id,
  held: z.boolean(),
  used: z.boolean(),
  distanceMeters: z.int().nullable(),
});
export type Offer = z.infer<typeof offer>;

export const userCoupon = terms.extend({
  id,
  couponId: id,
  state: z.enum(["owned", "used", "expired"]),
  usedAt: instant.nullable(),
  /** Won taken off, once it is used. */
  discount: z.int().nullable(),
  /** It was used so lately that staff can still give it back. */
  undoable: z.boolean(),
});
export type UserCoupon = z.infer<typeof userCoupon>;

/** Whole won, rounded down, and never more than the purchase. The preview and the server both use it. */
export function discountOn(
  { discountType, value }: Pick<CouponTerms, "discountType" | "value">,
  purchaseWon: number,
): number {
  return discountType === "percent"
    ? Math.floor((purchaseWon * value) / 100)
    : Math.min(value, purchaseWon);
}

/** Own coupons by expiry, then nearby ones by distance. Both lists come in that order. */
export function recommend(own: UserCoupon[], nearby: Offer[]): (UserCoupon | Offer)[] {
  return [...own.filter(({ state }) => state === "owned"), ...nearby.filter(({ held }) => !held)];
}
