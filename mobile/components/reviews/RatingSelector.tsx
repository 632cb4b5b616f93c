import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

import { ratings } from "./Stars";

interface RatingSelectorProps {
  value: number;
  onChange: (rating: number) => void;
  /** The form was sent without one. */
  missing: boolean;
}

export default function RatingSelector({ value, onChange, missing }: RatingSelectorProps) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1">
      <View role="radiogroup" aria-label={t("reviews.rating")} className="flex-row gap-1">
        {ratings.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === value}
            aria-label={t("reviews.stars", { count: star })}
            className="p-1.5"
            onPress={() => onChange(star)}
          >
            <Icon
              name={star <= value ? "star" : "star-outline"}
              size={36}
              color={star <= value ? "warn-bright" : "faint"}
            />
          </Touchable>
        ))}
      </View>
      <Text variant="caption" {...(missing && { color: "danger", role: "alert" })}>
        {value > 0 ? t("reviews.stars", { count: value }) : t("reviews.chooseRating")}
      </Text>
    </View>
  );
}
