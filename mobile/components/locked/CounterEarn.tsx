import { approvalMinutes } from "@store-stamp/contract/auth/lockedTablet";
import { getOpenAsk } from "@store-stamp/contract/devices/asks";
import { earn } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { useEffect, useState } from "react";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import { askPollMs } from "@/hooks/devices/useCounterTablet";
import { refresh } from "@/services/api/queryClient";

import CustomerTurn from "./CustomerTurn";

interface CounterEarnProps {
  rule: RuleNow;
}

/** The counter tablet asks for a number whenever staff send it an amount. */
export default function CounterEarn({ rule }: CounterEarnProps) {
  const ask = useApiQuery(getOpenAsk, {}, { poll: askPollMs }).data?.ask;
  const askId = ask?.id;
  const [overId, setOverId] = useState<string>();
  // After a restart the server still offers an ask whose number is waiting in the queue.
  const isAnswered = useWritesUnderWay(earn).some(({ input }) => input.body.approvalId === askId);

  useEffect(() => {
    if (!askId) return;
    // What the customer is promised must be what staff just saw.
    void refresh(["rule"]);
    // With no network, nothing else would end it.
    const timer = setTimeout(() => setOverId(askId), approvalMinutes * minuteMs);
    return () => clearTimeout(timer);
  }, [askId]);

  const isOpen = ask && ask.type === rule.type && askId !== overId && !isAnswered;
  return (
    <CustomerTurn rule={rule} approval={isOpen ? ask : null} onOver={() => setOverId(askId)} />
  );
}
