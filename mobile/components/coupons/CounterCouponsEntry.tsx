import { listIssuedCoupons } from "@store-stamp/contract/coupons/endpoints";
import { maxPageSize } from "@store-stamp/contract/http/fields";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStore } from "@/hooks/store/useOwnStore";

/** The keypad's way to a customer's coupons, while the store offers any or customers may hold one. */
export default function CounterCouponsEntry() {
  const { t } = useTranslation();
  const store = useOwnStore().data;
  const issued = useApiQuery(
    listIssuedCoupons,
    store && !store.services.coupons
      ? { params: { storeId: store.id }, query: { limit: maxPageSize } }
      : null,
  );
  const areHeld = issued.data?.items.some(({ claimed, expired }) => claimed > 0 && !expired);
  if (!store?.services.coupons && !areHeld) return null;
  return (
    <RowsCard>
      <Row
        icon="ticket-outline"
        title={t("coupons.counter.title")}
        onPress={() => router.push("/staff/coupons/use")}
      />
    </RowsCard>
  );
}
