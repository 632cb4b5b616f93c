import { maxRating } from "@store-stamp/contract/reviews/review";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";

export const ratings = Array.from({ length: maxRating }, (_, index) => index + 1);

interface StarsProps {
  rating: number;
}

export default function Stars({ rating }: StarsProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("reviews.stars", { count: rating })}
      className="flex-row gap-0.5"
    >
      {ratings.map((star) => (
        <Icon key={star} name="star" size={16} color={star <= rating ? "warn-bright" : "line"} />
      ))}
    </View>
  );
}
