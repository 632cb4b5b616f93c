import { groupDigits } from "@store-stamp/contract/language";
import type { Report } from "@store-stamp/contract/report/endpoints";
import { useTranslation } from "react-i18next";

import Card from "@/components/ui/Card";

import FigureTiles from "./FigureTiles";

const units = {
  parties: "report.line.partyCount",
  seated: "report.line.partyCount",
  cancelled: "report.line.partyCount",
  noShows: "report.line.partyCount",
  guestsSeated: "report.people",
  averageWaitMinutes: "report.line.minutes",
} as const;
const figures = Object.keys(units) as (keyof typeof units)[];

interface LineFiguresCardProps {
  report: Report;
}

export default function LineFiguresCard({ report: { line } }: LineFiguresCardProps) {
  const { t } = useTranslation();
  if (!line) return null;
  return (
    <Card title={t("report.line.title")}>
      <FigureTiles
        tiles={figures.map((figure) => {
          const amount = line[figure];
          const value = amount === null ? "–" : t(units[figure], { amount: groupDigits(amount) });
          return [t(`report.line.${figure}`), value];
        })}
      />
    </Card>
  );
}
