import type { Board } from "@store-stamp/contract/waitlist/line";
import { useTranslation } from "react-i18next";

import Card from "@/components/ui/Card";
import Figures from "@/components/waitlist/Figures";
import { spellMinutes } from "@/components/waitlist/waitText";

interface TodayCardProps {
  today: Board["today"];
}

export default function TodayCard({ today: { seated, left, averageWaitMinutes } }: TodayCardProps) {
  const { t } = useTranslation();
  return (
    <Card title={t("board.today.title")}>
      <Figures
        figures={[
          { label: t("board.today.seated"), value: t("board.today.count", { count: seated }) },
          { label: t("board.today.left"), value: t("board.today.count", { count: left }) },
          {
            label: t("board.today.average"),
            value: averageWaitMinutes === null ? "–" : spellMinutes(averageWaitMinutes),
          },
        ]}
      />
    </Card>
  );
}
