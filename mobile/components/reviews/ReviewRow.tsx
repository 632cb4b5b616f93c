import type { Review } from "@store-stamp/contract/reviews/review";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import PhotoStrip from "@/components/photos/PhotoStrip";
import Badge from "@/components/ui/Badge";
import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";
import { formatDay } from "@/utils/format";

import Stars from "./Stars";

interface ReviewRowProps {
  review: Review;
}

export default function ReviewRow({ review }: ReviewRowProps) {
  const { t } = useTranslation();
  const day = formatDay(seoulDay(review.createdAt));
  return (
    <View role="article" className="gap-2 py-3.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Stars rating={review.rating} />
          <Text variant="caption">{review.editedAt ? t("reviews.edited", { day }) : day}</Text>
        </View>
        {review.mine && (
          <View className="-my-2 -mr-2 flex-row items-center">
            <Badge label={t("reviews.mine")} />
            <IconButton
              icon="create-outline"
              variant="ghost"
              label={t("reviews.edit")}
              onPress={() => router.push(`/reviews/${review.id}`)}
            />
          </View>
        )}
      </View>
      <Text>{review.text}</Text>
      <PhotoStrip photoIds={review.photos} />
    </View>
  );
}
