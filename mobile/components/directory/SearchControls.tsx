import { serviceWords } from "@store-stamp/contract/stores/wording";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import PillSelector from "@/components/ui/PillSelector";
import type { StoreSearch } from "@/hooks/store/useStoreSearch";
import { useLanguage } from "@/hooks/ui/useLanguage";

import FilterSheet from "./FilterSheet";
import SearchField from "./SearchField";

interface SearchControlsProps {
  search: StoreSearch;
}

export default function SearchControls({ search }: SearchControlsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [filtering, setFiltering] = useState(false);
  const { region, services } = search.filters;
  const chosen = [region, ...services.map((name) => serviceWords[name][language])].filter(Boolean);

  return (
    <>
      <SearchField value={search.typed} onChange={search.setTyped} />
      <View className="flex-row flex-wrap justify-between gap-2">
        <PillSelector
          role="radio"
          layout="wrap"
          label={t("directory.scope")}
          options={(["near", "nationwide"] as const).map((value) => ({
            value,
            label: t(`directory.${value}`),
          }))}
          value={search.scope}
          onChange={search.setScope}
        />
        <Button
          variant={chosen.length > 0 ? "dark" : "secondary"}
          size="small"
          icon="options-outline"
          className="shrink"
          label={chosen.join(" · ") || t("directory.filters")}
          aria-label={[t("directory.filters"), ...chosen].join(", ")}
          onPress={() => setFiltering(true)}
        />
      </View>
      <FilterSheet
        open={filtering}
        onClose={() => setFiltering(false)}
        filters={search.filters}
        onChange={search.setFilters}
      />
    </>
  );
}
