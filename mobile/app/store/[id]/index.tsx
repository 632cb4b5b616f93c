import { getStore } from "@store-stamp/contract/stores/endpoints";
import { useLocalSearchParams } from "expo-router";

import OrderButton from "@/components/orders/OrderButton";
import PhotoStrip from "@/components/photos/PhotoStrip";
import BackHeader from "@/components/ui/BackHeader";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiQuery } from "@/hooks/useApiQuery";

export default function StoreRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getStore, { params: { storeId: id } });
  return (
    <Screen header={<BackHeader title={query.data?.name} fallback="/stores" />}>
      <QueryState query={query}>
        {(store) => (
          <>
            <PhotoStrip photoIds={store.photos} large />
            <OrderButton store={store} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
