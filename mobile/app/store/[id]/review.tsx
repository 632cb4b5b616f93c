import { useLocalSearchParams } from "expo-router";

import RequireRole from "@/components/navigation/RequireRole";
import ReviewForm from "@/components/reviews/ReviewForm";
import ReviewGate from "@/components/reviews/ReviewGate";

export default function WriteReviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireRole of="customer">
      <ReviewGate storeId={id}>
        <ReviewForm storeId={id} />
      </ReviewGate>
    </RequireRole>
  );
}
