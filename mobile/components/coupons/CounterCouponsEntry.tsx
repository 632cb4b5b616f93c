import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useOwnStore } from "@/hooks/store/useOwnStore";

/** The keypad's way to a customer's coupons, at a store that offers them. */
export default function CounterCouponsEntry() {
  const { t } = useTranslation();
  if (!useOwnStore().data?.services.coupons) return null;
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
