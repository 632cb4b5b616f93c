import Keypad from "@/components/keypad/Keypad";
import KeypadTray from "@/components/keypad/KeypadTray";
import LockButton from "@/components/locked/LockButton";
import DoubleTodayButton from "@/components/promotions/DoubleTodayButton";
import StaffScreen from "@/components/staff/StaffScreen";
import QueryState, { usableData } from "@/components/ui/QueryState";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";
import { useOwnRule } from "@/hooks/keypad/useOwnRule";
import { useTill } from "@/hooks/keypad/useSale";

export default function StaffEarnRoute() {
  const rule = useOwnRule();
  const till = useTill(rule.data?.type ?? "stamp");
  const isPhone = useCounterLayout() === "phone";
  const hasKeys = usableData(rule) !== undefined;
  return (
    <StaffScreen
      section="earn"
      scroll={false}
      ownTray={hasKeys}
      overName={hasKeys && isPhone && <KeypadTray compact till={till} />}
      action={
        <>
          {rule.data && <DoubleTodayButton rule={rule.data} />}
          <LockButton />
        </>
      }
    >
      <QueryState compact={rule.data !== undefined} query={rule}>
        {(loaded) => <Keypad key={loaded.type} till={till} rule={loaded} />}
      </QueryState>
    </StaffScreen>
  );
}
