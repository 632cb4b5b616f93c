import { type CardTerms, rewardsOf } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Text from "@/components/ui/Text";
import { colors } from "@/constants/colors";

import type { CardStyle } from "./cardStyle";

interface RewardListProps {
  card: CardTerms;
  look: CardStyle;
}

/** Each reward of a stamp card beside the stamps that it takes, smallest first. */
export default function RewardList({ card, look }: RewardListProps) {
  const { t } = useTranslation();
  const rewards = rewardsOf(card).sort((a, b) => a.stamps - b.stamps);
  return (
    <View role="list" aria-label={t("cards.rewards")} className="gap-2">
      {rewards.map(({ stamps, rewardText }) => (
        <View
          key={`${stamps} ${rewardText}`}
          role="listitem"
          className="flex-row items-center gap-2.5"
        >
          <View
            className="min-w-12 items-center rounded-full px-2 py-1"
            style={{ backgroundColor: colors[look.tint] }}
          >
            <Text variant="label" color={look.color}>
              {t("common.stamps", { count: stamps, amount: stamps })}
            </Text>
          </View>
          <Text className="flex-1">{rewardText}</Text>
          {stamps <= card.balance && <Badge label={t("cards.ready")} />}
        </View>
      ))}
    </View>
  );
}
