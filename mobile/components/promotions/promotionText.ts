import type { Offer, Promotion } from "@store-stamp/contract/loyalty/promotion";
import { weekdayWords } from "@store-stamp/contract/stores/wording";

import { currentLanguage, i18n } from "@/services/i18n";
import { formatDay } from "@/utils/format";

/** `비 오는 날 2배`. */
export function offerName({ title, multiplier }: Omit<Offer, "id">): string {
  return i18n.t("promotions.named", { title, multiplier });
}

/** `1월 8일–1월 31일 · 금, 토 · 22:00–02:00`. */
export function promotionPeriod({ from, to, days, start, end }: Promotion): string {
  return [
    from === to ? formatDay(from) : `${formatDay(from)}–${formatDay(to)}`,
    days?.map((day) => weekdayWords[day][currentLanguage()]).join(", "),
    start && `${start}–${end}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
