import type { CouponTerms } from "@store-stamp/contract/coupons/coupon";

import { i18n } from "@/services/i18n";
import { formatDay, formatWon } from "@/utils/format";

/** `10% 할인`. */
export function discountText({ discountType, value }: CouponTerms): string {
  const discount = discountType === "percent" ? `${value}%` : formatWon(value);
  return i18n.t("coupons.off", { discount });
}

/** `10,000원 이상 · 1월 31일까지`, with the first day too while that is still to come. */
export function conditionsText({ minSpend, started, validFrom, validTo }: CouponTerms): string {
  const period = started
    ? i18n.t("coupons.until", { day: formatDay(validTo) })
    : i18n.t("coupons.period", { from: formatDay(validFrom), to: formatDay(validTo) });
  if (minSpend === 0) return period;
  return `${i18n.t("coupons.minSpend", { amount: formatWon(minSpend) })} · ${period}`;
}
