import { getBoard } from "@store-stamp/contract/waitlist/endpoints";
import { useState } from "react";

import AddPartySheet from "@/components/board/AddPartySheet";
import { HostContext } from "@/components/board/hostContext";
import LineBoard from "@/components/board/LineBoard";
import LineControls from "@/components/board/LineControls";
import StaffScreen from "@/components/staff/StaffScreen";
import QueryState, { usableData } from "@/components/ui/QueryState";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useIsRoomy } from "@/hooks/ui/useIsWide";
import { useDeliveryWatch } from "@/hooks/waitlist/useDeliveryWatch";
import { useHostActions } from "@/hooks/waitlist/useHostActions";
import { useOwnStoreId } from "@/store/session";

export default function StaffWaitlistRoute() {
  const query = useApiQuery(getBoard, { params: { storeId: useOwnStoreId() } }, { poll: true });
  const actions = useHostActions();
  const isRoomy = useIsRoomy();
  const loaded = usableData(query);
  useDeliveryWatch(loaded, query.refetch);
  // Held here, since the controls move when a tablet is turned.
  const [isAdding, setAdding] = useState(false);
  const controls = loaded && (
    <LineControls board={loaded} fill={!isRoomy} onAdd={() => setAdding(true)} />
  );

  return (
    <StaffScreen section="waitlist" scroll={false} footer={!isRoomy && controls}>
      <QueryState query={query}>
        {(board) => (
          <HostContext
            value={{
              actions,
              now: board.now,
              clockOffsetMs: Date.parse(board.now) - query.dataUpdatedAt,
            }}
          >
            <LineBoard board={board} controls={isRoomy && controls} />
          </HostContext>
        )}
      </QueryState>
      {isAdding && <AddPartySheet onClose={() => setAdding(false)} />}
    </StaffScreen>
  );
}
