import { approvalMinutes } from "@store-stamp/contract/auth/lockedTablet";
import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { minuteMs } from "@store-stamp/contract/time/seoul";

import OfflineBanner from "@/components/ui/OfflineBanner";
import { useFleeting } from "@/hooks/ui/useFleeting";

import ApprovalStep from "./ApprovalStep";
import CustomerTurn, { type Approval } from "./CustomerTurn";

interface LockedEarnProps {
  rule: RuleNow;
}

/** Staff and the customer take turns at one screen. Each step ends by itself, with what was typed. */
export default function LockedEarn({ rule }: LockedEarnProps) {
  const [turn, setTurn] = useFleeting<Approval | "staff">(approvalMinutes * minuteMs);
  const end = () => setTurn(null);

  if (turn !== "staff")
    return (
      <CustomerTurn rule={rule} approval={turn} onOver={end} onStart={() => setTurn("staff")} />
    );
  return (
    <>
      <OfflineBanner />
      <ApprovalStep rule={rule} onApproved={setTurn} onCancel={end} />
    </>
  );
}
