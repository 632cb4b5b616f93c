import { getOwnReview } from "@store-stamp/contract/reviews/endpoints";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import RequireRole from "@/components/navigation/RequireRole";
import ReviewForm from "@/components/reviews/ReviewForm";
import BackHeader from "@/components/ui/BackHeader";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useUser } from "@/store/session";

export default function EditReviewRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const review = useApiQuery(getOwnReview, useUser() && { params: { id } });
  return (
    <RequireRole of="customer">
      {review.data && review.isFetchedAfterMount ? (
        <ReviewForm storeId={review.data.storeId} review={review.data} />
      ) : (
        <Screen header={<BackHeader title={t("reviews.edit")} />}>
          <QueryState query={{ ...review, data: undefined }} />
        </Screen>
      )}
    </RequireRole>
  );
}
