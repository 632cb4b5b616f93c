import { useLocalSearchParams } from "expo-router";

import RequireRole from "@/components/navigation/RequireRole";
import ReviewForm from "@/components/reviews/ReviewForm";

export default function WriteReviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireRole of="customer">
      <ReviewForm storeId={id} />
    </RequireRole>
  );
}
