import { privacyVersion } from "@store-stamp/contract/privacy";
import { getLine, joinWaitlist } from "@store-stamp/contract/waitlist/endpoints";
import { useEffect, useState } from "react";

import { usualPartySize } from "@/components/waitlist/PartySizeSelector";
import { spellJoining } from "@/components/waitlist/waitText";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { usePhoneEntry } from "@/hooks/pad/useDigitEntry";
import { usePreferences } from "@/store/preferences";
import { useOwnStoreId } from "@/store/session";

import { useWalkAway } from "./useWalkAway";

/** One party at the door tablet, from its first touch to its number. */
export function useDoorVisit(onOver: () => void) {
  const online = useOnline();
  const storeId = useOwnStoreId();
  const line = useApiQuery(getLine, { params: { storeId } }, { poll: true });
  const { entry, phone } = usePhoneEntry();
  const [partySize, setPartySize] = useState(usualPartySize);
  /** A tablet shows the size and the keys together. */
  const [step, setStep] = useState<"size" | "number" | "noPhone">("size");
  const guestLanguage = usePreferences((preferences) => preferences.guestLanguage);
  useEffect(() => () => void usePreferences.setState({ guestLanguage: null }), []);
  const join = useApiMutation(joinWaitlist, { label: spellJoining });

  const noPhone = step === "noPhone";
  const sent = join.variables?.body;
  const isSameGuest = noPhone ? sent?.noPhone === true : sent?.phone === phone;
  // Read at every render, so that a refusal shows here and goes with the visit, not to the tray.
  const { error } = join;
  const failure = isSameGuest ? error : null;

  useWalkAway({
    entry,
    isRefused: failure !== null && failure.code !== "unsettled",
    choices: [partySize, step, guestLanguage, join.status].join(),
    onGone() {
      const isFresh =
        entry.digits() === "" && partySize === usualPartySize && step === "size" && !guestLanguage;
      if (!(isFresh && join.isIdle) && !join.isPending && !join.isSuccess) onOver();
    },
  });

  const isOpen = online && line.data?.state === "open";
  const who = noPhone ? { noPhone } : phone && { phone };
  function submit() {
    if (!who || !isOpen || join.isPending) return;
    // This may be the next guest, who must not be handed the ticket of a join that had no answer.
    const isAnother = !isSameGuest && (noPhone || !join.isIdle);
    join.mutate({ body: { storeId, partySize, privacyVersion, ...who } }, { isAnother });
  }

  return {
    ...{ line, entry, partySize, setPartySize, step, setStep, isOpen, submit },
    canSubmit: isOpen && Boolean(who),
    isSending: join.isPending,
    failure: failure?.message,
    ticket: join.data,
  };
}

export type Visit = ReturnType<typeof useDoorVisit>;
