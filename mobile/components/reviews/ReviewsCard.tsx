import { listReviews } from "@store-stamp/contract/reviews/endpoints";
import type { Store } from "@store-stamp/contract/stores/store";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import QueryState from "@/components/ui/QueryState";
import SeeAllButton from "@/components/ui/SeeAllButton";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";

import ReviewRow from "./ReviewRow";
import WriteReviewButton from "./WriteReviewButton";

const reviewsShown = 3;

interface ReviewsCardProps {
  store: Store;
}

/** Store detail's section. */
export default function ReviewsCard({ store }: ReviewsCardProps) {
  const { t } = useTranslation();
  const storeId = store.id;
  const latest = useApiQuery(listReviews, { params: { storeId }, query: { limit: reviewsShown } });
  const title = t("reviews.title");
  return (
    <Card
      title={title}
      action={
        latest.data?.nextCursor ? (
          <SeeAllButton of={title} onPress={() => router.push(`/store/${storeId}/reviews`)} />
        ) : null
      }
    >
      <QueryState query={latest} compact>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">{t("reviews.none")}</Text>
          ) : (
            <View>
              {items.map((review) => (
                <View key={review.id} className="border-t border-fill">
                  <ReviewRow review={review} />
                </View>
              ))}
            </View>
          )
        }
      </QueryState>
      <WriteReviewButton storeId={storeId} />
    </Card>
  );
}
