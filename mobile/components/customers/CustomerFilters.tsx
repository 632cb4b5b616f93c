import { type CustomerOrder, customerOrders } from "@store-stamp/contract/loyalty/regular";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import PillSelector from "@/components/ui/PillSelector";
import { useIsWide } from "@/hooks/ui/useIsWide";

const absences = [0, 30, 60, 90];

export interface Filters {
  sort: CustomerOrder;
  awayDays?: number;
}

interface CustomerFiltersProps {
  value: Filters;
  onChange: (filters: Filters) => void;
}

export default function CustomerFilters({ value, onChange }: CustomerFiltersProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const layout = isWide ? "wrap" : "fill";
  return (
    <View className={isWide ? "flex-row flex-wrap justify-between gap-2" : "gap-2"}>
      <PillSelector
        label={t("customers.order")}
        layout={layout}
        options={customerOrders.map((sort) => ({
          value: sort,
          label: t(`customers.orders.${sort}`),
        }))}
        value={value.sort}
        onChange={(sort) => onChange({ ...value, sort })}
      />
      <PillSelector
        label={t("customers.absence")}
        layout={layout}
        options={absences.map((count) => ({
          value: count,
          label: count ? t("customers.awayFor", { count }) : t("customers.everyone"),
        }))}
        value={value.awayDays ?? 0}
        onChange={(days) => onChange({ ...value, awayDays: days || undefined })}
      />
    </View>
  );
}
