import { getOwnReview } from "@store-stamp/contract/reviews/endpoints";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import FormLoader from "@/components/form/FormLoader";
import RequireRole from "@/components/navigation/RequireRole";
import ReviewForm from "@/components/reviews/ReviewForm";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useUser } from "@/store/session";

export default function EditReviewRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getOwnReview, useUser() && { params: { id } });
  return (
    <RequireRole of="customer">
      <FormLoader query={query} title={t("reviews.edit")}>
        {(review) => <ReviewForm storeId={review.storeId} review={review} />}
      </FormLoader>
    </RequireRole>
  );
}
