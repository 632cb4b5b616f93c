import type { Offer, Promotion } from "@store-stamp/contract/loyalty/promotion";
import type { Rule } from "@store-stamp/contract/loyalty/rule";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { weekdayWords } from "@store-stamp/contract/stores/wording";

import { namedAmount } from "@/components/keypad/keypadText";
import { currentLanguage, i18n } from "@/services/i18n";
import { formatDay } from "@/utils/format";

/** `비 오는 날 2배`. */
export function offerName({ title, multiplier }: Omit<Offer, "id">): string {
  return i18n.t("promotions.named", { title, multiplier });
}

export function weekdaysInWords(days: Promotion["days"]): string | undefined {
  return days?.map((day) => weekdayWords[day][currentLanguage()]).join(", ");
}

const sampleAmount = { stamp: 1, point: 10_000 };

/** What a small purchase earns with the multiplier, beside what it earns without. */
export function promotedExample(rule: Rule, multiplier: number): string {
  const [plain, promoted] = [null, { multiplier }].map((promotion) =>
    namedAmount(rule.type, earnedBy({ ...rule, promotion }, sampleAmount[rule.type])),
  );
  return i18n.t("promotions.form.example", { plain, promoted });
}

/** `1월 8일–1월 31일 · 금, 토 · 22:00–02:00`. */
export function promotionPeriod({ from, to, days, start, end }: Promotion): string {
  return [
    from === to ? formatDay(from) : `${formatDay(from)}–${formatDay(to)}`,
    weekdaysInWords(days),
    start && `${start}–${end}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
