import { listReviews } from "@store-stamp/contract/reviews/endpoints";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import ReviewRow from "@/components/reviews/ReviewRow";
import BackHeader from "@/components/ui/BackHeader";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import Screen from "@/components/ui/Screen";
import { useApiPages } from "@/hooks/api/useApiPages";

export default function ReviewsRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const reviews = useApiPages(listReviews, { params: { storeId: id } });
  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t("reviews.title")} fallback={`/store/${id}`} />}
    >
      <PagedList
        inCard
        query={reviews}
        renderItem={(review) => <ReviewRow review={review} />}
        empty={
          <EmptyState
            icon="star-outline"
            title={t("reviews.none")}
            message={t("reviews.noneHelp")}
          />
        }
      />
    </Screen>
  );
}
