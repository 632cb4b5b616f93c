import { getStore } from "@store-stamp/contract/stores/endpoints";
import { useLocalSearchParams } from "expo-router";

import StoreCouponsCard from "@/components/coupons/StoreCouponsCard";
import MenuPreviewCard from "@/components/menu/MenuPreviewCard";
import PostsCard from "@/components/menu/PostsCard";
import PhotoStrip from "@/components/photos/PhotoStrip";
import ReviewsCard from "@/components/reviews/ReviewsCard";
import StoreFooter from "@/components/store/StoreFooter";
import StoreHoursCard from "@/components/store/StoreHoursCard";
import StorePlaceCard from "@/components/store/StorePlaceCard";
import StoreRewardsCard from "@/components/store/StoreRewardsCard";
import StoreSummaryCard from "@/components/store/StoreSummaryCard";
import BackHeader from "@/components/ui/BackHeader";
import QueryState, { usableData } from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import LineCard from "@/components/waitlist/LineCard";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useTakesOrders } from "@/hooks/orders/useTakesOrders";
import { useStoreScan } from "@/hooks/store/useStoreScan";

export default function StoreRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getStore, { params: { storeId: id } });
  useStoreScan(query.data?.id);
  const loaded = usableData(query);
  const offers = {
    takesWaits: Boolean(loaded?.services.waitlist),
    takesOrders: useTakesOrders(loaded),
  };
  return (
    <Screen
      header={<BackHeader title={loaded?.name} fallback="/stores" />}
      footer={(offers.takesWaits || offers.takesOrders) && <StoreFooter storeId={id} {...offers} />}
    >
      <QueryState query={query}>
        {(store) => (
          <>
            <PhotoStrip photoIds={store.photos} large />
            <StoreSummaryCard store={store} />
            <LineCard storeId={id} />
            <StoreRewardsCard store={store} />
            <StoreCouponsCard store={store} />
            <MenuPreviewCard storeId={store.id} />
            <PostsCard storeId={store.id} />
            <StoreHoursCard store={store} />
            <StorePlaceCard store={store} />
            <ReviewsCard store={store} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
