import { earn, getCounter, getRule } from "@store-stamp/contract/loyalty/counterEndpoints";
import { earnedBy, type VersionedRule } from "@store-stamp/contract/loyalty/rule";
import { privacyVersion } from "@store-stamp/contract/privacy";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { useState } from "react";

import { toApiError } from "@/services/api/apiError";
import { type OutputOf, readReply } from "@/services/api/client";
import { openInputsTo, sendDurably } from "@/services/api/durableWrites";
import { refresh } from "@/services/api/queryClient";
import type { EarnDraft } from "@/store/earnDraft";
import { formatChange } from "@/utils/format";

import { isFirstEarn, type Lookup } from "./useCustomerLookup";

export type Earned = OutputOf<typeof earn>;
export type FoundCustomer = Extract<Lookup, { state: "found" }>;

/** What staff are asked before an earn. An `open` one has had no answer, or had it only just. */
export type EarnCheck = "open" | "repeat" | "consent";

/** The look-up cannot know of an earn that is still on its way, so the device is asked too. */
export function repeatCheckFor({ customer, who }: FoundCustomer): EarnCheck | null {
  const hasOpenEarn = openInputsTo(earn).some(({ body }) => {
    if (body.phone === undefined) return body.customerId === customer.customerId;
    // Of a customer who was chosen, the device knows only the last four digits.
    return body.phone.endsWith("phone" in who ? who.phone : customer.maskedPhone.slice(-4));
  });
  if (hasOpenEarn) return "open";
  return customer.justEarned ? "repeat" : null;
}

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

  async function send({ customer, who }: FoundCustomer, confirmed?: EarnCheck) {
    const amount = draft.amount();
    const label = `${customer.maskedPhone} ${formatChange(earnedBy(rule, amount))}`;
    const body = {
      ...{ ...who, amount, ruleVersion: rule.version },
      ...(isFirstEarn(customer) && { privacyVersion }),
    };
    // Staff have confirmed a second earn, so it must not pass for a retry of the first.
    const isAnother = confirmed === "open" || confirmed === "repeat";

    const putBack = draft.handOff();
    setRefusal(null);
    setUnderWay((count) => count + 1);
    try {
      const reply = await sendDurably(earn, { body }, label, { isAnother });
      onEarned(readReply(earn, reply), customer.maskedPhone);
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
