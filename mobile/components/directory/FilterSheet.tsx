import { maxPageSize } from "@store-stamp/contract/http/fields";
import { listRegions } from "@store-stamp/contract/stores/directoryEndpoints";
import { serviceWords } from "@store-stamp/contract/stores/wording";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import MoreButton from "@/components/ui/MoreButton";
import Pill from "@/components/ui/Pill";
import PillSelector from "@/components/ui/PillSelector";
import QueryState from "@/components/ui/QueryState";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useApiPages } from "@/hooks/api/useApiPages";
import { noFilters, type StoreFilters } from "@/hooks/store/useStoreSearch";
import { useLanguage } from "@/hooks/ui/useLanguage";

const serviceChips = ["stamps", "waitlist", "order", "coupons"] as const;

interface FilterSheetProps {
  open: boolean;
  onClose: () => void;
  filters: StoreFilters;
  onChange: (filters: StoreFilters) => void;
}

export default function FilterSheet({ open, onClose, filters, onChange }: FilterSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const regions = useApiPages(listRegions, open ? { query: { limit: maxPageSize } } : null);

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        className="grow"
        label={t("directory.reset")}
        onPress={() => onChange(noFilters)}
      />
      <Button className="grow-[3]" label={t("directory.showStores")} onPress={onClose} />
    </View>
  );
  return (
    <Sheet open={open} onClose={onClose} title={t("directory.filters")} footer={footer}>
      <Text variant="strong">{t("store.services")}</Text>
      <View className="flex-row flex-wrap gap-2">
        {serviceChips.map((name) => {
          const others = filters.services.filter((other) => other !== name);
          const selected = filters.services.includes(name);
          return (
            <Pill
              key={name}
              label={serviceWords[name][language]}
              selected={selected}
              onPress={() =>
                onChange({ ...filters, services: selected ? others : [...others, name] })
              }
            />
          );
        })}
      </View>
      <Text variant="strong">{t("store.region")}</Text>
      <QueryState query={regions} compact>
        {(names) => (
          <PillSelector
            role="radio"
            layout="wrap"
            label={t("store.region")}
            options={["", ...names].map((value) => ({
              value,
              label: value || t("directory.anyRegion"),
            }))}
            value={filters.region}
            onChange={(region) => onChange({ ...filters, region })}
          />
        )}
      </QueryState>
      <MoreButton query={regions} />
    </Sheet>
  );
}
