import { getLastStore, listStoreOffers } from "@store-stamp/contract/coupons/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import EmptyState from "@/components/ui/EmptyState";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useApiQuery } from "@/hooks/api/useApiQuery";

import OfferList from "./OfferList";

export default function LastStoreCoupons() {
  const { t } = useTranslation();
  const last = useApiQuery(getLastStore, {});
  const store = last.data?.store;
  const offers = useApiPages(
    listStoreOffers,
    store?.couponsOn ? { params: { storeId: store.id } } : null,
  );

  const storeCard = store && (
    <RowsCard>
      <Row
        icon="storefront-outline"
        title={store.name}
        subtitle={t("coupons.lastStore")}
        onPress={() => router.push(`/store/${store.id}`)}
      />
    </RowsCard>
  );
  if (store?.couponsOn) {
    return (
      <OfferList offers={offers} header={storeCard} emptyMessage={t("coupons.noOffersHelp")} />
    );
  }
  const reason = store ? "comingSoon" : "noStore";
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-3">
      <QueryState query={last}>
        {() => (
          <>
            {storeCard}
            <EmptyState
              icon={store ? "time-outline" : "qr-code-outline"}
              title={t(`coupons.${reason}`)}
              message={t(`coupons.${reason}Help`)}
            />
          </>
        )}
      </QueryState>
    </ScrollView>
  );
}
