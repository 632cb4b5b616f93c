import type { ImportResult } from "@store-stamp/contract/imports/endpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { formatBalance, formatDay } from "@/utils/format";

import { countCustomers } from "./countCustomers";

interface PreviewCardProps {
  preview: ImportResult;
}

export default function PreviewCard({ preview }: PreviewCardProps) {
  const { t } = useTranslation();
  const { type, unchanged, gainingDetails, defaultValidThrough, firstRows = [] } = preview;
  const lasting = (day: string | null) =>
    day ? t("imports.lastsThrough", { day: formatDay(day) }) : t("imports.lastsForEver");

  return (
    <Card
      title={t("imports.preview")}
      action={<Badge tone="neutral" label={t("imports.notYet")} />}
    >
      <View role="status">
        <Text variant="figure">{countCustomers(preview.customers)}</Text>
        <Text variant="large">{formatBalance(type, preview.total)}</Text>
      </View>
      {unchanged.customers > 0 && (
        <Banner
          tone="neutral"
          message={t("imports.unchanged", { customers: countCustomers(unchanged.customers) })}
        />
      )}
      {gainingDetails > 0 && (
        <Banner
          message={t("imports.gainingDetails", { customers: countCustomers(gainingDetails) })}
        />
      )}
      {defaultValidThrough && (
        <Banner
          tone="warn"
          message={t("imports.rulesDate", { day: formatDay(defaultValidThrough) })}
        />
      )}
      {firstRows.length > 0 && (
        <View>
          {firstRows.map(({ row, maskedPhone, name, amount, validThrough }) => (
            <View
              key={row}
              accessible
              className="flex-row items-center gap-3 border-t border-fill py-2"
            >
              <View className="flex-1">
                <Text>{[name, maskedPhone].filter(Boolean).join(" · ")}</Text>
                {type === "point" && (
                  <Text variant="caption">{lasting(validThrough ?? defaultValidThrough)}</Text>
                )}
              </View>
              <Text variant="strong">{formatBalance(type, amount)}</Text>
            </View>
          ))}
        </View>
      )}
      {preview.customers > firstRows.length && (
        <Text variant="caption">{t("imports.andMore", { count: firstRows.length })}</Text>
      )}
    </Card>
  );
}
