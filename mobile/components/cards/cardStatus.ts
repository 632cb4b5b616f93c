import type { Card } from "@store-stamp/contract/loyalty/card";
import { rewardsInReach, rewardsOf } from "@store-stamp/contract/loyalty/terms";

import { i18n } from "@/services/i18n";

/** The line under a card's store name: what it earns, or what it is earning toward. */
export function cardStatus(card: Card): string {
  const inReach = rewardsInReach(card).map(({ rewardText }) => rewardText);
  if (inReach.length > 0) return inReach.join(" · ");
  if (!card.stillEarning) return i18n.t("cards.earningEnded");
  const [next] = rewardsOf(card).sort((a, b) => a.stamps - b.stamps);
  return next
    ? i18n.t("cards.stampsToGo", { count: next.stamps - card.balance, reward: next.rewardText })
    : i18n.t("cards.rate", { rate: card.pointRatePct });
}
