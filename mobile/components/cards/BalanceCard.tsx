import type { Card as CardData } from "@store-stamp/contract/loyalty/card";
import { addDays, hourMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Appear from "@/components/ui/Appear";
import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useBalanceChange } from "@/hooks/cards/useBalanceChange";
import { useNow } from "@/hooks/ui/useNow";
import { formatDay, formatPoints } from "@/utils/format";

import { cardStatus } from "./cardStatus";
import PointsProgress from "./PointsProgress";
import StampGrid from "./StampGrid";

const expiresSoonDays = 30;

interface BalanceCardProps {
  card: CardData;
}

/** The top of an open card: its balance, and what can be done with it. */
export default function BalanceCard({ card }: BalanceCardProps) {
  const { t } = useTranslation();
  const { type, balance, threshold, redeemable, nextExpiry, rewardsEarned, stillEarning } = card;
  const balanceBefore = useBalanceChange(card);
  const today = seoulDay(useNow(hourMs));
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
      {isStamps && redeemable ? (
        <Banner message={t("cards.rewardReady", { reward: card.rewardText })} />
      ) : (
        stillEarning && (
          <Text color="muted">
            {cardStatus(card)}
            {!isStamps && ` · ${t("cards.pointValue")}`}
          </Text>
        )
      )}
      {nextExpiry && (
        <Banner
          tone={nextExpiry.validThrough <= addDays(today, expiresSoonDays) ? "warn" : "neutral"}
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
