import { listStores } from "@store-stamp/contract/stores/directoryEndpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import LocationPrompt from "@/components/store/LocationPrompt";
import StoreRow from "@/components/store/StoreRow";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import SeeAllButton from "@/components/ui/SeeAllButton";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { usePosition } from "@/hooks/store/usePosition";

const storesShown = 3;

export default function NearbyStores() {
  const { t } = useTranslation();
  const device = usePosition();
  const query = { ...device.position, limit: storesShown };
  const stores = useApiQuery(listStores, { query }, { keepPrevious: true });
  const title = t(device.position ? "home.nearby" : "home.stores");

  return (
    <RowsCard
      title={title}
      action={<SeeAllButton of={title} onPress={() => router.navigate("/stores")} />}
    >
      <View className="pb-1">
        <QueryState query={stores} compact>
          {({ items }) =>
            items.length === 0 ? (
              <Row icon="storefront-outline" title={t("directory.noStores")} />
            ) : (
              items.map((store) => <StoreRow key={store.id} store={store} />)
            )
          }
        </QueryState>
        <View className="pb-2">
          <LocationPrompt device={device} message={t("home.locationOff")} />
        </View>
      </View>
    </RowsCard>
  );
}
