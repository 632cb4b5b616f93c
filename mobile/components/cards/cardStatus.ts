import type { Card } from "@store-stamp/contract/loyalty/card";

import { i18n } from "@/services/i18n";

/** The line under a card's store name: what it earns, or what it is earning toward. */
export function cardStatus(card: Card): string {
  const { rewardText: reward, pointRatePct: rate } = card;
  if (card.type === "stamp" && card.redeemable) return reward;
  if (!card.stillEarning) return i18n.t("cards.earningEnded");
  if (card.type === "point") return i18n.t("cards.rate", { rate });
  return i18n.t("cards.stampsToGo", { count: card.threshold - card.balance, reward });
}
