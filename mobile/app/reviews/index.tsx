import { useTranslation } from "react-i18next";

import RequireRole from "@/components/navigation/RequireRole";
import OwnReviewList from "@/components/reviews/OwnReviewList";
import BackHeader from "@/components/ui/BackHeader";
import Screen from "@/components/ui/Screen";

export default function OwnReviewsRoute() {
  const { t } = useTranslation();
  return (
    <RequireRole of="customer">
      <Screen scroll={false} header={<BackHeader title={t("reviews.own")} fallback="/settings" />}>
        <OwnReviewList />
      </Screen>
    </RequireRole>
  );
}
