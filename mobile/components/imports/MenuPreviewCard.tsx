import type {
  ListedDishSummary,
  MenuImportResult,
} from "@store-stamp/contract/imports/menuEndpoints";
import { groupDigits } from "@store-stamp/contract/language";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import MoreButton from "@/components/ui/MoreButton";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";
import { useFirstFew } from "@/hooks/ui/useFirstFew";
import { formatWon } from "@/utils/format";

interface MenuPreviewCardProps {
  preview: MenuImportResult;
}

export default function MenuPreviewCard({ preview }: MenuPreviewCardProps) {
  const { t } = useTranslation();
  const { added, changed, unchanged, dishes = [] } = preview;
  const shown = useFirstFew(dishes, 10);

  function rowOf({ row, category, name, price, priceBefore = price, changes }: ListedDishSummary) {
    const fields = changes?.map((field) => t(`imports.menu.fields.${field}`)).join(", ");
    const what = fields ? t("imports.menu.changes", { fields }) : t("imports.menu.isNew");
    const before = priceBefore === price ? "" : `${groupDigits(priceBefore)} → `;
    return (
      <Row
        key={row}
        title={name}
        subtitle={`${category} · ${what}`}
        trailing={
          <Text variant="strong" color={fields ? "warn" : "ink"}>
            {before + formatWon(price)}
          </Text>
        }
      />
    );
  }

  return (
    <>
      <RowsCard
        title={t("imports.preview")}
        action={<Badge tone="neutral" label={t("imports.notYet")} />}
      >
        <View role="status" className="py-3">
          <Text variant="figure">{t("imports.menu.added", { amount: groupDigits(added) })}</Text>
          <Text color="muted">
            {t("imports.menu.others", {
              changed: groupDigits(changed),
              unchanged: groupDigits(unchanged),
            })}
          </Text>
        </View>
        {shown.items.map(rowOf)}
      </RowsCard>
      <MoreButton query={shown} />
    </>
  );
}
