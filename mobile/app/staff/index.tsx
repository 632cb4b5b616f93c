import Keypad from "@/components/keypad/Keypad";
import LockButton from "@/components/locked/LockButton";
import StaffScreen from "@/components/staff/StaffScreen";
import QueryState from "@/components/ui/QueryState";
import { useOwnRule } from "@/hooks/keypad/useOwnRule";

export default function StaffEarnRoute() {
  return (
    <StaffScreen section="earn" scroll={false} action={<LockButton />}>
      <QueryState compact query={useOwnRule()}>
        {(rule) => <Keypad key={rule.type} rule={rule} />}
      </QueryState>
    </StaffScreen>
  );
}
