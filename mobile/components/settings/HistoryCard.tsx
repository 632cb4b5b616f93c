import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";

export default function HistoryCard() {
  const { t } = useTranslation();
  return (
    <RowsCard>
      <Row
        icon="receipt-outline"
        title={t("orders.list.title")}
        onPress={() => router.push("/orders")}
      />
      <Row icon="star-outline" title={t("reviews.own")} onPress={() => router.push("/reviews")} />
    </RowsCard>
  );
}
