import type { Store } from "@store-stamp/contract/stores/store";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { pinsOf } from "@/components/map/mapView";
import StoreMap from "@/components/map/StoreMap";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";

interface StorePlaceCardProps {
  store: Store;
}

export default function StorePlaceCard({ store }: StorePlaceCardProps) {
  const { t } = useTranslation();
  const pins = pinsOf([store]);
  if (!store.address && pins.length === 0) return null;
  return (
    <Card title={t("store.place")}>
      {store.address ? <Text selectable>{store.address}</Text> : null}
      {pins.length > 0 && (
        <View className="h-48 overflow-hidden rounded-2xl">
          <StoreMap pins={pins} />
        </View>
      )}
    </Card>
  );
}
