import { listPromotions } from "@store-stamp/contract/loyalty/promotionEndpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import PromotionList from "@/components/promotions/PromotionList";
import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

export default function PromotionsRoute() {
  const { t } = useTranslation();
  const list = useApiQuery(
    listPromotions,
    { params: { storeId: useOwnStoreId() } },
    { poll: true },
  );
  return (
    <Screen
      header={<BackHeader title={t("promotions.title")} fallback="/staff/store" />}
      footer={
        <Button
          icon="add"
          label={t("promotions.add")}
          onPress={() => router.push("/staff/promotions/new")}
        />
      }
    >
      <QueryState query={list}>{({ items }) => <PromotionList promotions={items} />}</QueryState>
    </Screen>
  );
}
