import { type CustomerOrder, customerOrders } from "@store-stamp/contract/loyalty/regular";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import PillSelector from "@/components/ui/PillSelector";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";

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
  const [open, setOpen] = useState(false);
  function choose(change: Partial<Filters>): void {
    onChange({ ...value, ...change });
    setOpen(false);
  }

  return (
    <>
      <Button
        variant={value.awayDays ? "dark" : "secondary"}
        size="small"
        icon="options-outline"
        className="min-h-[52px]"
        label={t("customers.order")}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t("customers.order")} onClose={() => setOpen(false)}>
        <PillSelector
          role="radio"
          layout="wrap"
          label={t("customers.order")}
          options={customerOrders.map((sort) => ({
            value: sort,
            label: t(`customers.orders.${sort}`),
          }))}
          value={value.sort}
          onChange={(sort) => choose({ sort })}
        />
        <Text variant="section">{t("customers.absence")}</Text>
        <PillSelector
          role="radio"
          layout="wrap"
          label={t("customers.absence")}
          options={absences.map((count) => ({
            value: count,
            label: count ? t("customers.awayFor", { count }) : t("customers.everyone"),
          }))}
          value={value.awayDays ?? 0}
          onChange={(days) => choose({ awayDays: days || undefined })}
        />
      </Sheet>
    </>
  );
}
