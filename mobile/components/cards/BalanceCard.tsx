import type { Card as CardData } from "@store-stamp/contract/loyalty/card";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Appear from "@/components/ui/Appear";
import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useBalanceChange } from "@/hooks/useBalanceChange";
import { formatDay, formatPoints } from "@/utils/format";

import { cardStatus } from "./cardStatus";
import PointsProgress from "./PointsProgress";
import StampGrid from "./StampGrid";

interface BalanceCardProps {
  card: CardData;
}

/** The top of an open card: its balance, and what can be done with it. */
export default function BalanceCard({ card }: BalanceCardProps) {
  const { t } = useTranslation();
  const { type, balance, threshold, redeemable, nextExpiry, rewardsEarned, stillEarning } = card;
  const balanceBefore = useBalanceChange(card);
  const isStamps = type === "stamp";

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View>
          <Text variant="caption">{t(`cards.collected.${type}`)}</Text>
          <Appear key={balance}>
            <Text variant="figure">
              {isStamps ? `${balance} / ${threshold}` : formatPoints(balance)}
            </Text>
          </Appear>
        </View>
        {rewardsEarned > 0 && <Badge label={t("cards.rewardsEarned", { count: rewardsEarned })} />}
      </View>
      {isStamps && (
        <StampGrid
          filled={balance}
          goal={threshold}
          category={card.storeCategory}
          landingAfter={balanceBefore}
        />
      )}
      {!isStamps && !redeemable && <PointsProgress card={card} />}
      {stillEarning && !(isStamps && redeemable) && <Text color="muted">{cardStatus(card)}</Text>}
      {redeemable && (
        <Banner
          message={
            isStamps ? t("cards.rewardReady", { reward: card.rewardText }) : t("cards.pointsReady")
          }
        />
      )}
      {nextExpiry && (
        <Banner
          tone="warn"
          icon="hourglass-outline"
          message={t("cards.nextExpiry", {
            points: formatPoints(nextExpiry.points),
            day: formatDay(nextExpiry.validThrough),
          })}
        />
      )}
      {!stillEarning && <Banner tone="neutral" message={t("cards.earningEndedHelp")} />}
    </Card>
  );
}
