import LockedEarn from "@/components/locked/LockedEarn";
import LockedScreen from "@/components/locked/LockedScreen";
import QueryState from "@/components/ui/QueryState";
import { useOwnRule } from "@/hooks/keypad/useOwnRule";

export default function LockedEarnRoute() {
  return (
    <LockedScreen>
      <QueryState compact query={useOwnRule()}>
        {(rule) => <LockedEarn key={rule.type} rule={rule} />}
      </QueryState>
    </LockedScreen>
  );
}
