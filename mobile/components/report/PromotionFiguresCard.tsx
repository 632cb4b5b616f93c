import { groupDigits } from "@store-stamp/contract/language";
import type { Report } from "@store-stamp/contract/report/endpoints";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";
import { formatBalance } from "@/utils/format";

interface PromotionFiguresCardProps {
  report: Report;
}

export default function PromotionFiguresCard({ report }: PromotionFiguresCardProps) {
  const { t } = useTranslation();
  if (report.promotions.length === 0) return null;
  return (
    <RowsCard title={t("report.promotions")}>
      {report.promotions.map(({ id, title, multiplier, earns, bonus }) => (
        <Row
          key={id}
          title={title}
          subtitle={t("report.promoted", { multiplier, amount: groupDigits(earns) })}
          trailing={
            <Text variant="strong" color="brand">{`+${formatBalance(report.type, bonus)}`}</Text>
          }
        />
      ))}
    </RowsCard>
  );
}
