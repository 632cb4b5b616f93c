import type { Card as CardData } from "@store-stamp/contract/loyalty/card";
import { canRedeem } from "@store-stamp/contract/loyalty/terms";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import OfferBanner from "@/components/promotions/OfferBanner";
import Badge from "@/components/ui/Badge";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { formatDay, formatPoints } from "@/utils/format";

import CardMark from "./CardMark";
import { cardStatus } from "./cardStatus";
import { cardStyle } from "./cardStyle";
import PointsProgress from "./PointsProgress";
import StampGrid from "./StampGrid";

interface LoyaltyCardProps {
  card: CardData;
}

/** One card in My cards. */
export default function LoyaltyCard({ card }: LoyaltyCardProps) {
  const { t } = useTranslation();
  const { balance, threshold, nextExpiry, redeemable } = card;
  const isStamps = card.type === "stamp";
  const look = cardStyle(card.look, card.storeCategory);
  const pointTerms = [
    redeemable && threshold > 1 && t("cards.usableFrom", { points: formatPoints(threshold) }),
    nextExpiry &&
      t("cards.expiry", {
        points: formatPoints(nextExpiry.points),
        day: formatDay(nextExpiry.validThrough),
      }),
  ].filter(Boolean);

  return (
    <Card onPress={() => router.push(`/cards/${card.id}`)}>
      <View className="flex-row items-center gap-3">
        <CardMark look={look} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {card.storeName}
          </Text>
          <Text variant="caption" numberOfLines={3}>
            {cardStatus(card)}
          </Text>
        </View>
        <View className="items-end gap-0.5">
          {canRedeem(card) && <Badge label={t("cards.ready")} />}
          {isStamps && (
            <Text variant="label" color="muted" aria-hidden>
              <Text variant="section" color={look.color}>
                {balance}
              </Text>
              /{threshold}
            </Text>
          )}
        </View>
      </View>
      {isStamps ? (
        <StampGrid card={card} look={look} />
      ) : (
        <View className="gap-0.5">
          <Text variant="figure" color={look.color}>
            {formatPoints(balance)}
          </Text>
          {!redeemable && <PointsProgress card={card} />}
          {pointTerms.length > 0 && <Text variant="caption">{pointTerms.join("\n")}</Text>}
        </View>
      )}
      <OfferBanner offer={card.promotion} />
    </Card>
  );
}
