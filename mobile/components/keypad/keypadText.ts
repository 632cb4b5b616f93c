import type { CounterCustomer } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { CardType, Rule } from "@store-stamp/contract/loyalty/rule";

import { i18n } from "@/services/i18n";
import { formatBalance, formatDay, formatPoints, formatTime } from "@/utils/format";

/** `스탬프 2개` or `617P`, where a bare `2개` would not say of what. */
export function namedAmount(type: CardType, amount: number): string {
  return type === "point" ? formatPoints(amount) : i18n.t("keypad.stamps", { count: amount });
}

/** `7 / 10` or `1,200P`. */
export function cardProgress(card: { type: CardType; balance: number; threshold: number }): string {
  const { type, balance, threshold } = card;
  return type === "stamp" ? `${balance} / ${threshold}` : formatBalance(type, balance);
}

export function ruleSummary(rule: Rule): string {
  return rule.type === "stamp"
    ? i18n.t("keypad.stampRule", { count: rule.stampsForReward, reward: rule.rewardText })
    : i18n.t("cards.rate", { rate: rule.pointRatePct });
}

export function lastVisit({
  lastEarnAt,
  lastVisitDay,
  visitedToday,
}: CounterCustomer): string | null {
  if (lastEarnAt && visitedToday)
    return i18n.t("keypad.earnedAt", { time: formatTime(lastEarnAt) });
  return lastVisitDay && i18n.t("keypad.lastVisit", { day: formatDay(lastVisitDay) });
}

/** Counts the visit that is happening now. */
export function visitLine(customer: CounterCustomer): string {
  if (customer.customerId === null) return i18n.t("keypad.firstVisit");
  const visit = customer.visits + (customer.visitedToday ? 0 : 1);
  const uncounted = customer.imported ? "keypad.visitImported" : "keypad.visitOne";
  return [i18n.t(visit > 1 ? "keypad.visit" : uncounted, { visit }), lastVisit(customer)]
    .filter(Boolean)
    .join(" · ");
}
