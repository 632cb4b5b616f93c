import { listStores } from "@store-stamp/contract/stores/directoryEndpoints";
import type { Store } from "@store-stamp/contract/stores/store";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SearchField from "@/components/directory/SearchField";
import MoreButton from "@/components/ui/MoreButton";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useSettled } from "@/hooks/form/useSettled";
import { categoryIcon } from "@/utils/categoryIcon";

interface StoreSelectorProps {
  onChoose: (store: Store) => void;
}

export default function StoreSelector({ onChoose }: StoreSelectorProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const query = { q: useSettled(typed), limit: 10 };
  const results = useApiPages(listStores, { query }, { keepPrevious: true });
  return (
    <>
      <SearchField value={typed} onChange={setTyped} />
      <View className="min-h-72">
        <QueryState query={results} compact>
          {(stores) =>
            stores.length === 0 ? (
              <Row icon="search-outline" tone="neutral" title={t("directory.noMatch")} />
            ) : (
              stores.map((store) => (
                <Row
                  key={store.id}
                  icon={categoryIcon(store.category)}
                  title={store.name}
                  subtitle={store.address || store.region}
                  onPress={() => onChoose(store)}
                />
              ))
            )
          }
        </QueryState>
        <MoreButton query={results} />
      </View>
    </>
  );
}
