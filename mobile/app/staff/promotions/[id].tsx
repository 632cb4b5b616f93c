import { listPromotions } from "@store-stamp/contract/loyalty/promotionEndpoints";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import FormLoader from "@/components/form/FormLoader";
import PromotionForm from "@/components/promotions/PromotionForm";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

/** `id` is a promotion's, or `new`. */
export default function PromotionRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(listPromotions, { params: { storeId: useOwnStoreId() } });
  const title = t(id === "new" ? "promotions.add" : "promotions.edit");
  const listed = query.data?.items.find((one) => one.id === id);
  // One that is ended leaves the list, while its form has yet to close.
  const [promotion, setPromotion] = useState(listed);
  if (listed && listed !== promotion) setPromotion(listed);

  return (
    <FormLoader query={query} title={title} fallback="/staff/promotions">
      {({ today }) =>
        promotion || id === "new" ? (
          <PromotionForm {...{ title, today, promotion }} />
        ) : (
          <Redirect href="/staff/promotions" />
        )
      }
    </FormLoader>
  );
}
