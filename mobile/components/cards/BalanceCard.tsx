import type { Card as CardData } from "@store-stamp/contract/loyalty/card";
import { rewardsOf } from "@store-stamp/contract/loyalty/terms";
import { addDays, hourMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import OfferBanner from "@/components/promotions/OfferBanner";
import Appear from "@/components/ui/Appear";
import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useBalanceChange } from "@/hooks/cards/useBalanceChange";
import { useNow } from "@/hooks/ui/useNow";
import { formatDay, formatPoints } from "@/utils/format";

import { cardStatus } from "./cardStatus";
import { cardStyle } from "./cardStyle";
import PointsProgress from "./PointsProgress";
import RewardList from "./RewardList";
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
  const look = cardStyle(card.look, card.storeCategory);
  const hasChoice = rewardsOf(card).length > 1;
  const laterGoal = card.goals.find(({ heldStamps }) => heldStamps === null)?.stamps ?? 0;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View>
          <Text variant="caption">{t(`cards.collected.${type}`)}</Text>
          <Appear key={balance}>
            <Text variant="figure" color={look.color}>
              {isStamps ? `${balance} / ${threshold}` : formatPoints(balance)}
            </Text>
          </Appear>
        </View>
        {isStamps && rewardsEarned > 0 && (
          <Badge tone="neutral" label={t("cards.rewardsEarned", { count: rewardsEarned })} />
        )}
      </View>
      {isStamps && <StampGrid card={card} look={look} landingAfter={balanceBefore} />}
      {!isStamps && !redeemable && <PointsProgress card={card} />}
      {hasChoice ? (
        <RewardList card={card} look={look} />
      ) : isStamps && redeemable ? (
        <Banner message={t("cards.rewardReady", { reward: card.rewardText })} />
      ) : (
        stillEarning && (
          <Text color="muted">
            {cardStatus(card)}
            {!isStamps && ` · ${t("cards.pointValue")}`}
          </Text>
        )
      )}
      {stillEarning && laterGoal > threshold && (
        <Text variant="caption">{t("cards.keptGoal", { goal: threshold, laterGoal })}</Text>
      )}
      <OfferBanner offer={card.promotion} />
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
