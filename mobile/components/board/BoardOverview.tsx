import type { Board } from "@store-stamp/contract/waitlist/line";

import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import UpcomingPicksCard from "@/components/cart/UpcomingPicksCard";
import MeasuredPace from "@/components/services/MeasuredPace";
import Card from "@/components/ui/Card";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useOwnStore } from "@/hooks/store/useOwnStore";

import DoorModeRow from "./DoorModeRow";
import TodayCard from "./TodayCard";

interface BoardOverviewProps {
  board: Board;
}

/** What concerns the whole line: beside it on a tablet, and in a sheet on a phone. */
export default function BoardOverview({ board }: BoardOverviewProps) {
  const { t } = useTranslation();
  const store = useOwnStore().data;
  return (
    <>
      <UpcomingPicksCard />
      <TodayCard today={board.today} />
      {store && (
        <Card title={t("running.pace.title")}>
          <MeasuredPace store={store} />
        </Card>
      )}
      <RowsCard>
        <DoorModeRow />
        <Row
          icon="tv-outline"
          title={t("board.display.action")}
          subtitle={t("board.display.help")}
          onPress={() => router.push("/staff/display")}
        />
      </RowsCard>
    </>
  );
}
