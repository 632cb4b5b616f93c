import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { pinsOf } from "@/components/map/mapView";
import StoreMap from "@/components/map/StoreMap";
import StoreRow from "@/components/store/StoreRow";
import MoreButton from "@/components/ui/MoreButton";
import QueryState from "@/components/ui/QueryState";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";
import type { StoreSearch } from "@/hooks/store/useStoreSearch";

import NoStores from "./NoStores";

interface ResultsMapProps {
  search: StoreSearch;
}

export default function ResultsMap({ search }: ResultsMapProps) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const stores = search.results.data ?? [];
  const pins = pinsOf(stores);
  const selected = stores.filter((store) => selectedIds.includes(store.id));

  const map = (
    <View className="flex-1 gap-2 pb-3">
      <View className="flex-1 overflow-hidden rounded-3xl border border-line">
        <StoreMap
          pins={pins}
          here={search.device.position}
          selectedIds={selectedIds}
          onSelect={setSelectedIds}
        />
      </View>
      {selected.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" className="max-h-36 grow-0">
          <RowsCard>
            {selected.map((store) => (
              <StoreRow key={store.id} store={store} />
            ))}
          </RowsCard>
        </ScrollView>
      )}
      <View className="flex-row items-center gap-2 px-1">
        <Text variant="caption" className="flex-1">
          {t("directory.map.shown", { count: pins.length })}
        </Text>
        <MoreButton query={search.results} />
      </View>
    </View>
  );
  return (
    <QueryState query={search.results}>
      {() => (stores.length === 0 ? <NoStores search={search} /> : map)}
    </QueryState>
  );
}
