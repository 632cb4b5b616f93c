import { getRule } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { blankCard } from "@store-stamp/contract/loyalty/terms";
import type { Store } from "@store-stamp/contract/stores/store";
import { View } from "react-native";

import CardMark from "@/components/cards/CardMark";
import { cardStyle } from "@/components/cards/cardStyle";
import RewardList from "@/components/cards/RewardList";
import { ruleSummary } from "@/components/keypad/keypadText";
import OfferBanner from "@/components/promotions/OfferBanner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";

interface StoreRewardsCardProps {
  store: Store;
}

/** What a visit earns here, and the promotion that is running. */
export default function StoreRewardsCard({ store }: StoreRewardsCardProps) {
  const input = store.services.stamps ? { params: { storeId: store.id } } : null;
  const rule = useApiQuery(getRule, input).data;
  if (!input || !rule) return null;
  const [look, card] = [cardStyle(rule.look, store.category), blankCard(rule)];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <CardMark look={look} />
        <Text variant="strong" className="flex-1">
          {ruleSummary(rule)}
        </Text>
      </View>
      {card.smallerRewards.length > 0 && <RewardList card={card} look={look} />}
      <OfferBanner offer={rule.promotion} />
    </Card>
  );
}
