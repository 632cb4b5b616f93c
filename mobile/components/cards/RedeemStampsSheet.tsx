import { rewardsInReach, rewardsOf } from "@store-stamp/contract/loyalty/terms";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ChoiceTile from "@/components/ui/ChoiceTile";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Summary, { type SummaryLine } from "@/components/ui/Summary";
import { formatBalance } from "@/utils/format";

import type { SpendSheetProps } from "./RedeemSheet";

export default function RedeemStampsSheet({
  card,
  wording,
  isFixed,
  onSpend,
  ...sheet
}: SpendSheetProps) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(rewardsInReach(card)[0]);
  const rewards = rewardsOf(card).sort((a, b) => a.stamps - b.stamps);
  // If the rule changes meanwhile, nothing is chosen in the place of what has gone.
  const found = rewards.find(
    ({ stamps, rewardText }) => stamps === wanted?.stamps && rewardText === wanted.rewardText,
  );
  const chosen = isFixed ? wanted : found;
  const hasChoice = rewards.length > 1 || !chosen;
  const lines: SummaryLine[] = [
    [t("cards.redeem.reward"), chosen?.rewardText ?? ""],
    [t("cards.redeem.spent"), formatBalance("stamp", chosen?.stamps ?? 0)],
    [
      t("cards.redeem.left.stamp"),
      formatBalance("stamp", Math.max(card.balance - (chosen?.stamps ?? 0), 0)),
    ],
  ];

  return (
    <ConfirmSheet
      {...sheet}
      open
      title={t("cards.redeem.stampTitle")}
      message={t("cards.redeem.stampHelp")}
      confirmLabel={t("cards.redeem.confirm")}
      {...wording}
      disabled={!chosen}
      onConfirm={() => chosen && onSpend({ stamps: chosen.stamps, rewardText: chosen.rewardText })}
    >
      {hasChoice && (
        <View role="radiogroup" aria-label={t("cards.rewards")} className="gap-2">
          {rewards.map((reward) => {
            const missing = reward.stamps - card.balance;
            return (
              <ChoiceTile
                key={`${reward.stamps} ${reward.rewardText}`}
                label={reward.rewardText}
                subtitle={missing > 0 ? t("cards.redeem.missing", { count: missing }) : undefined}
                detail={formatBalance("stamp", reward.stamps)}
                selected={reward === found}
                disabled={isFixed || missing > 0}
                onPress={() => setWanted(reward)}
              />
            );
          })}
        </View>
      )}
      <Summary lines={hasChoice ? lines.slice(2) : lines} />
    </ConfirmSheet>
  );
}
