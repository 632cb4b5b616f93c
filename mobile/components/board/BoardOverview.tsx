import type { Board } from "@store-stamp/contract/waitlist/line";

import UpcomingPicksCard from "@/components/cart/UpcomingPicksCard";
import RowsCard from "@/components/ui/RowsCard";

import DoorModeRow from "./DoorModeRow";
import TodayCard from "./TodayCard";

interface BoardOverviewProps {
  board: Board;
}

/** What concerns the whole line: beside it on a tablet, and in a sheet on a phone. */
export default function BoardOverview({ board }: BoardOverviewProps) {
  return (
    <>
      <UpcomingPicksCard />
      <TodayCard today={board.today} />
      <RowsCard>
        <DoorModeRow />
      </RowsCard>
    </>
  );
}
