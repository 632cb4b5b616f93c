import type { Report } from "@store-stamp/contract/report/endpoints";
import { calendarDay } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";

import MoreButton from "@/components/ui/MoreButton";
import RowsCard from "@/components/ui/RowsCard";
import { useFirstFew } from "@/hooks/ui/useFirstFew";
import { formatDay } from "@/utils/format";

import FiguresRow from "./FiguresRow";

interface DaysCardProps {
  report: Report;
}

export default function DaysCard({ report }: DaysCardProps) {
  const { t } = useTranslation();
  const busyDays = report.days.filter(
    ({ earned, redeemed, expired, adjusted }) => earned || redeemed || expired || adjusted,
  );
  const days = useFirstFew(busyDays.reverse(), 10);
  const weekdays = t("report.weekdays").split(",");
  if (busyDays.length === 0) return null;
  return (
    <>
      <RowsCard title={t("report.byDay")}>
        {days.items.map((figures) => (
          <FiguresRow
            key={figures.day}
            title={`${formatDay(figures.day)} (${weekdays[calendarDay(figures.day).day()]})`}
            figures={figures}
            amounts={[
              "earned",
              "redeemed",
              ...(report.type === "point" ? (["expired"] as const) : []),
              "outstanding",
              ...(figures.adjusted ? (["adjusted"] as const) : []),
            ]}
          />
        ))}
      </RowsCard>
      <MoreButton query={days} />
    </>
  );
}
