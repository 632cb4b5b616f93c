import { listOwnReviews } from "@store-stamp/contract/reviews/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import Row from "@/components/ui/Row";
import { useApiPages } from "@/hooks/api/useApiPages";

import ReviewRow from "./ReviewRow";

export default function OwnReviewList() {
  const { t } = useTranslation();
  return (
    <PagedList
      inCard
      query={useApiPages(listOwnReviews, {})}
      renderItem={(review) => (
        <View>
          <View className="-mb-3">
            <Row title={review.storeName} onPress={() => router.push(`/store/${review.storeId}`)} />
          </View>
          <ReviewRow review={review} />
        </View>
      )}
      empty={
        <EmptyState icon="star-outline" title={t("reviews.none")} message={t("reviews.noneHelp")} />
      }
    />
  );
}
