import { sameValue } from "@store-stamp/contract/http/edits";
import { groupDigits } from "@store-stamp/contract/language";
import type { Rule } from "@store-stamp/contract/loyalty/rule";
import type { RuleEffects } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";

import { ruleSummary } from "@/components/keypad/keypadText";
import { i18n } from "@/services/i18n";
import { formatPoints, formatWon } from "@/utils/format";

const samplePurchaseWon = 12_345;

/** What a rule says beyond its summary. */
export function ruleDetails(rule: Rule): string[] {
  if (rule.type === "stamp") {
    return rule.smallerRewards.map(({ stamps: count, rewardText: reward }) =>
      i18n.t("ruleEditor.smallerAt", { count, reward }),
    );
  }
  return [
    i18n.t("cards.usableFrom", { points: formatPoints(Math.max(rule.minRedeemPoints, 1)) }),
    rule.pointExpiryDays === 0
      ? i18n.t("ruleEditor.neverExpires")
      : i18n.t("ruleEditor.expires", { count: rule.pointExpiryDays }),
  ];
}

export function ruleInFull(rule: Rule): string {
  return [ruleSummary(rule), ...ruleDetails(rule)].join(" · ");
}

export function ruleExample(rule: Rule): string {
  if (rule.type === "stamp") return ruleSummary(rule);
  return i18n.t("ruleEditor.pointExample", {
    won: formatWon(samplePurchaseWon),
    points: formatPoints(earnedBy(rule, samplePurchaseWon)),
  });
}

function changesBetween(old: Rule, next: Rule) {
  if (old.type === "stamp" && next.type === "stamp") {
    const inOrder = [...next.smallerRewards].sort((a, b) => a.stamps - b.stamps);
    return [
      next.stampsForReward < old.stampsForReward && "goalLowered",
      next.stampsForReward > old.stampsForReward && "goalRaised",
      next.rewardText !== old.rewardText && "reward",
      !sameValue(inOrder, old.smallerRewards) && "smaller",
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

/** How each difference between two rules reaches existing cards. Empty when there is none. */
export function changesInWords(old: Rule, next: Rule): string[] {
  const goal = next.type === "stamp" ? next.stampsForReward : 0;
  return [...changesBetween(old, next)].flatMap((change) =>
    change ? [i18n.t(`ruleEditor.effect.${change}`, { goal })] : [],
  );
}

export function cardCount(count: number): string {
  return i18n.t("ruleEditor.cards", { count, amount: groupDigits(count) });
}

/** The store's own figures for a change. */
export function effectsInNumbers(effects: RuleEffects, pointsPerStamp: number | null): string[] {
  const { kept, loose, leftPoints } = effects;
  const lines = kept.map(({ cards, stamps, rewardText: reward }) =>
    i18n.t("ruleEditor.count.kept", { cards: cardCount(cards), stamps, reward }),
  );
  if (loose.cards > 0 && pointsPerStamp) {
    lines.push(
      i18n.t("ruleEditor.count.converted", {
        cards: cardCount(loose.cards),
        stamps: groupDigits(loose.stamps),
        points: formatPoints(loose.stamps * pointsPerStamp),
      }),
    );
  }
  if (leftPoints.cards > 0) {
    lines.push(
      i18n.t("ruleEditor.count.leftPoints", {
        cards: cardCount(leftPoints.cards),
        points: formatPoints(leftPoints.points),
      }),
    );
  }
  return lines;
}
