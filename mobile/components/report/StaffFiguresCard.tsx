import type { Report } from "@store-stamp/contract/report/endpoints";
import { useTranslation } from "react-i18next";

import { employeeName } from "@/components/team/employeeName";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";

import FiguresRow from "./FiguresRow";

interface StaffFiguresCardProps {
  report: Report;
}

export default function StaffFiguresCard({ report: { staff } }: StaffFiguresCardProps) {
  const { t } = useTranslation();
  return (
    <RowsCard title={t("report.byStaff")}>
      {staff.length === 0 && (
        <Text color="muted" className="py-3">
          {t("report.noStaff")}
        </Text>
      )}
      {staff.map(({ employee, ...figures }) => (
        <FiguresRow
          key={employee?.id ?? ""}
          title={employee ? employeeName(employee) : t("report.withoutStaff")}
          figures={figures}
          amounts={[employee ? "earned" : "expired", "redeemed", "adjusted"]}
        />
      ))}
    </RowsCard>
  );
}
