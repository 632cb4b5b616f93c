import type { Card } from "@store-stamp/contract/loyalty/card";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ProgressBar from "@/components/ui/ProgressBar";
import Text from "@/components/ui/Text";
import { formatPoints } from "@/utils/format";

import { cardPalette } from "./cardStyle";

interface PointsProgressProps {
  card: Card;
}

/** How far a points card is from being usable. */
export default function PointsProgress({ card }: PointsProgressProps) {
  const { t } = useTranslation();
  const goal = Math.max(card.threshold, 1);
  const toGo = t("cards.pointsToGo", { points: formatPoints(goal - card.balance) });
  return (
    <View className="gap-1.5">
      <ProgressBar
        color={cardPalette(card.look.color).color}
        fraction={card.balance / goal}
        label={t("cards.usableFrom", { points: formatPoints(goal) })}
      />
      <Text variant="caption">{toGo}</Text>
    </View>
  );
}
