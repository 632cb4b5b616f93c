import type { Promotion } from "@store-stamp/contract/loyalty/promotion";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import EmptyState from "@/components/ui/EmptyState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";

import { offerName, promotionPeriod } from "./promotionText";

interface PromotionListProps {
  promotions: (Promotion & { running: boolean })[];
}

export default function PromotionList({ promotions }: PromotionListProps) {
  const { t } = useTranslation();
  if (promotions.length === 0) {
    return (
      <EmptyState
        icon="flash-outline"
        title={t("promotions.none")}
        message={t("promotions.noneHelp")}
      />
    );
  }
  return (
    <>
      <RowsCard>
        {promotions.map((promotion) => (
          <Row
            key={promotion.id}
            icon="flash-outline"
            tone={promotion.running ? "brand" : "neutral"}
            title={offerName(promotion)}
            subtitle={promotionPeriod(promotion)}
            trailing={promotion.running && <Badge label={t("promotions.now")} />}
            onPress={() => router.push(`/staff/promotions/${promotion.id}`)}
          />
        ))}
      </RowsCard>
      <Text variant="caption">{t("promotions.bestOnly")}</Text>
    </>
  );
}
