import type { Rule } from "@store-stamp/contract/loyalty/rule";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";

import { i18n } from "@/services/i18n";
import { formatPoints, formatWon } from "@/utils/format";

const samplePurchaseWon = 12_345;

/** The rule at work, in a sentence or three. */
export function ruleExample(rule: Rule): string[] {
  if (rule.type === "stamp") {
    return [i18n.t("keypad.stampRule", { count: rule.stampsForReward, reward: rule.rewardText })];
  }
  return [
    i18n.t("ruleEditor.pointExample", {
      won: formatWon(samplePurchaseWon),
      points: formatPoints(earnedBy(rule, samplePurchaseWon)),
    }),
    i18n.t("cards.usableFrom", { points: formatPoints(Math.max(rule.minRedeemPoints, 1)) }),
    rule.pointExpiryDays === 0
      ? i18n.t("ruleEditor.neverExpires")
      : i18n.t("ruleEditor.expires", { count: rule.pointExpiryDays }),
  ];
}

function changesBetween(old: Rule, next: Rule) {
  if (old.type === "stamp" && next.type === "stamp") {
    const lowers = next.stampsForReward < old.stampsForReward;
    return [
      lowers && "goalLowered",
      next.stampsForReward > old.stampsForReward && "goalRaised",
      next.rewardText !== old.rewardText && (lowers ? "rewardAtOnce" : "rewardLater"),
    ] as const;
  }
  if (old.type === "point" && next.type === "point") {
    return [
      next.pointRatePct !== old.pointRatePct && "rate",
      next.minRedeemPoints !== old.minRedeemPoints && "minimum",
      next.pointExpiryDays !== old.pointExpiryDays && "expiry",
    ] as const;
  }
  return [next.type === "point" ? "toPoints" : "toStamps"] as const;
}

/** What saving would do to the cards that customers hold. Empty when nothing would change. */
export function effectsOnCards(old: Rule, next: Rule): string[] {
  const [oldGoal, goal] = [old, next].map((rule) =>
    rule.type === "stamp" ? rule.stampsForReward : 0,
  );
  return [...changesBetween(old, next)].flatMap((change) =>
    change ? [i18n.t(`ruleEditor.effect.${change}`, { oldGoal, goal })] : [],
  );
}
