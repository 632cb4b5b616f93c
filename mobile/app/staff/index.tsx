import Keypad from "@/components/keypad/Keypad";
import LockButton from "@/components/locked/LockButton";
import DoubleTodayButton from "@/components/promotions/DoubleTodayButton";
import StaffScreen from "@/components/staff/StaffScreen";
import QueryState, { usableData } from "@/components/ui/QueryState";
import { useOwnRule } from "@/hooks/keypad/useOwnRule";

export default function StaffEarnRoute() {
  const rule = useOwnRule();
  return (
    <StaffScreen
      section="earn"
      scroll={false}
      ownTray={usableData(rule) !== undefined}
      action={
        <>
          {rule.data && <DoubleTodayButton rule={rule.data} />}
          <LockButton />
        </>
      }
    >
      <QueryState compact={rule.data !== undefined} query={rule}>
        {(loaded) => <Keypad key={loaded.type} rule={loaded} />}
      </QueryState>
    </StaffScreen>
  );
}
