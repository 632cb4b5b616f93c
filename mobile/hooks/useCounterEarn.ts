import { earn, getCounter, getRule } from "@store-stamp/contract/loyalty/counterEndpoints";
import { earnedBy, type VersionedRule } from "@store-stamp/contract/loyalty/rule";
import { privacyVersion } from "@store-stamp/contract/privacy";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { useState } from "react";

import { toApiError } from "@/services/api/apiError";
import { type OutputOf, readReply } from "@/services/api/client";
import { acknowledgeWrites, sendDurably } from "@/services/api/durableWrites";
import { refresh } from "@/services/api/queryClient";
import type { EarnDraft } from "@/store/earnDraft";
import { formatChange } from "@/utils/format";

import { isFirstEarn, type Lookup } from "./useCustomerLookup";

export type Earned = OutputOf<typeof earn>;
export type FoundCustomer = Extract<Lookup, { state: "found" }>;

/**
 * Sends the draft and empties it at once, so that the next customer need not wait for the reply.
 * Several earns may therefore be under way, which one mutation could not keep apart.
 */
export function useCounterEarn(
  draft: EarnDraft,
  rule: VersionedRule,
  onEarned: (earned: Earned, maskedPhone: string) => void,
) {
  const [underWay, setUnderWay] = useState(0);
  const [refusal, setRefusal] = useState<{ label: string; message: string } | null>(null);

  async function send({ customer, who }: FoundCustomer) {
    const amount = draft.amount();
    const label = `${customer.maskedPhone} ${formatChange(earnedBy(rule, amount))}`;
    const body = {
      ...{ ...who, amount, ruleVersion: rule.version },
      ...(isFirstEarn(customer) && { privacyVersion }),
    };
    // Staff have confirmed a second earn, so it must not pass for a retry of the first.
    if (customer.justEarned) acknowledgeWrites();

    const putBack = draft.handOff();
    setRefusal(null);
    setUnderWay((count) => count + 1);
    try {
      onEarned(readReply(earn, await sendDurably(earn, { body }, label)), customer.maskedPhone);
      void refresh(getCounter);
    } catch (cause) {
      const { code, message } = toApiError(cause);
      // It is stored and will be settled. Putting it back would invite a second tap.
      if (code === "unsettled") return;
      putBack();
      setRefusal({ label, message });
      void refresh(getRule, getStore);
    } finally {
      setUnderWay((count) => count - 1);
    }
  }

  return { send, isSending: underWay > 0, refusal, dismissRefusal: () => setRefusal(null) };
}
