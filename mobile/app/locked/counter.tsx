import CounterEarn from "@/components/locked/CounterEarn";
import LockedScreen from "@/components/locked/LockedScreen";
import QueryState from "@/components/ui/QueryState";
import { useOwnRule } from "@/hooks/keypad/useOwnRule";

export default function CounterRoute() {
  return (
    <LockedScreen>
      <QueryState compact query={useOwnRule()}>
        {(rule) => <CounterEarn rule={rule} />}
      </QueryState>
    </LockedScreen>
  );
}
