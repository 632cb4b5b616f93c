import { defineRefusals } from "../http/refusal";
import { groupDigits } from "../language";
import { calendarDay, inSeoul } from "../time/seoul";
import { couponUndoMinutes, maxLiveCoupons } from "./coupon";

export const couponRefusals = defineRefusals({
  coupons_off: {
    status: 409,
    ko: "이 매장은 지금 쿠폰을 나눠 주지 않아요.",
    en: "This store is not giving out coupons at the moment.",
  },
  already_claimed: {
    status: 409,
    ko: "이미 받은 쿠폰이에요.",
    en: "You have already claimed this coupon.",
  },
  coupon_gone: {
    status: 409,
    ko: "준비된 쿠폰이 모두 소진됐어요.",
    en: "All of these coupons have been claimed.",
  },
  coupon_expired: { status: 409, ko: "기간이 끝난 쿠폰이에요.", en: "This coupon has expired." },
  coupon_not_started: (validFrom: string) => ({
    status: 409,
    ko: `${calendarDay(validFrom).format("M월 D일")}부터 쓸 수 있는 쿠폰이에요.`,
    en: `This coupon can be used from ${calendarDay(validFrom).format("D MMM")}.`,
  }),
  coupon_used: (usedAt: Date) => ({
    status: 409,
    ko: `${inSeoul(usedAt).format("M월 D일 HH:mm")}에 이미 사용한 쿠폰이에요.`,
    en: `This coupon was already used on ${inSeoul(usedAt).format("D MMM [at] HH:mm")}.`,
  }),
  coupon_not_used: {
    status: 409,
    ko: "사용 처리되지 않은 쿠폰이에요.",
    en: "This coupon is not marked as used.",
  },
  coupon_undo_too_late: {
    status: 409,
    ko: `사용 취소는 ${couponUndoMinutes}분 안에만 할 수 있어요.`,
    en: `A coupon can be given back only within ${couponUndoMinutes} minutes.`,
  },
  below_min_spend: (minSpend: number) => ({
    status: 409,
    ko: `${groupDigits(minSpend)}원 이상 결제할 때 쓸 수 있어요.`,
    en: `This coupon needs a purchase of ₩${groupDigits(minSpend)} or more.`,
  }),
  coupon_terms_fixed: {
    status: 409,
    ko: "이미 받은 손님이 있어서 할인 조건을 바꾸거나 기간을 줄일 수 없어요.",
    en: "Customers hold this coupon, so its discount cannot change and its period cannot shrink.",
  },
  quota_below_claimed: (claimed: number) => ({
    status: 409,
    ko: `이미 ${groupDigits(claimed)}장이 나갔어요. 수량을 그보다 줄일 수 없어요.`,
    en: `The quota cannot be below the ${groupDigits(claimed)} already claimed.`,
  }),
  too_many_coupons: {
    status: 409,
    ko: `쿠폰은 한 번에 ${maxLiveCoupons}종까지 발급할 수 있어요.`,
    en: `A store can offer ${maxLiveCoupons} coupons at a time.`,
  },
});
