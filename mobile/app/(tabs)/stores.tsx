import { useState } from "react";
import { useTranslation } from "react-i18next";

import NoStores from "@/components/directory/NoStores";
import ResultsMap from "@/components/directory/ResultsMap";
import SearchControls from "@/components/directory/SearchControls";
import LocationPrompt from "@/components/store/LocationPrompt";
import StoreRow from "@/components/store/StoreRow";
import Button from "@/components/ui/Button";
import PagedList from "@/components/ui/PagedList";
import Screen from "@/components/ui/Screen";
import TitleHeader from "@/components/ui/TitleHeader";
import { useStoreSearch } from "@/hooks/store/useStoreSearch";

export default function StoresRoute() {
  const { t } = useTranslation();
  const search = useStoreSearch();
  const [onMap, setOnMap] = useState(false);

  const toggle = (
    <Button
      variant="secondary"
      size="small"
      icon={onMap ? "list-outline" : "map-outline"}
      label={t(onMap ? "directory.showList" : "directory.showMap")}
      onPress={() => setOnMap(!onMap)}
    />
  );
  const prompt = <LocationPrompt device={search.device} message={t("directory.locationOff")} />;
  return (
    <Screen scroll={false} header={<TitleHeader title={t("tabs.stores")} action={toggle} />}>
      <SearchControls search={search} />
      {onMap && search.device.asked && prompt}
      {onMap ? (
        <ResultsMap search={search} />
      ) : (
        <PagedList
          inCard
          header={search.device.position ? undefined : prompt}
          query={search.results}
          renderItem={(store) => <StoreRow store={store} />}
          empty={<NoStores search={search} />}
        />
      )}
    </Screen>
  );
}
