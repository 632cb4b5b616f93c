import type { Store } from "@store-stamp/contract/stores/store";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";

interface RatingLabelProps {
  store: Store;
}

export default function RatingLabel({ store: { ratingAvg, reviewCount } }: RatingLabelProps) {
  const { t } = useTranslation();
  if (reviewCount === 0) return null;
  const rating = ratingAvg.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={t("store.rating", { rating, count: reviewCount })}
      className="flex-row items-center gap-0.5"
    >
      <Icon name="star" size={14} color="warn-bright" />
      <Text variant="label">{rating}</Text>
      <Text variant="caption">({reviewCount})</Text>
    </View>
  );
}
