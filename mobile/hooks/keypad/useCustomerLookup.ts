import {
  type CounterCustomer,
  lookUpCustomer,
  matchLastFour,
} from "@store-stamp/contract/loyalty/counterEndpoints";
import { startTransition, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import type { EarnDraft } from "@/store/earnDraft";
import { wholePhone } from "@/utils/digitFormats";

export type Lookup =
  | { state: "typing" | "loading" | "noMatch" }
  | { state: "failed"; message: string; retry: () => void }
  | { state: "tie"; matches: number }
  | { state: "offered"; customer: CounterCustomer; customerId: string }
  | { state: "found"; customer: CounterCustomer; who: { phone: string } | { customerId: string } };

/** It calls for the privacy text, even if the customer has a card that came from an import. */
export function isFirstEarn({ lastEarnAt }: CounterCustomer): boolean {
  return lastEarnAt === null;
}

export function searchableDigits({ phone }: EarnDraft): string {
  const digits = phone.digits();
  return digits.length === 4 || wholePhone(digits) ? digits : "";
}

/** Follows the draft in a transition, so that a digit is drawn before what it sets off. */
export function useSearchedDigits(draft: EarnDraft): string {
  const [searched, setSearched] = useState("");
  useEffect(() => {
    let last = "";
    return draft.phone.store.subscribe(() => {
      const digits = searchableDigits(draft);
      if (digits !== last) startTransition(() => setSearched(digits));
      last = digits;
    });
  }, [draft]);
  return searched;
}

/** Who the last four digits, or all eight, name. */
export function useCustomerLookup(draft: EarnDraft, digits: string): Lookup {
  const phone = wholePhone(digits);
  const lastFour = phone ? "" : digits;
  const chosenId = useStore(draft.store, (choices) => choices.chosenId);
  const byPhone = useApiQuery(lookUpCustomer, phone ? { body: { phone } } : null);
  const byLastFour = useApiQuery(matchLastFour, lastFour ? { body: { lastFour } } : null);

  if (!phone && !lastFour) return { state: "typing" };
  const { error, isFetchedAfterMount, refetch } = phone ? byPhone : byLastFour;
  // A reply kept from this customer's last turn would show an old balance, and miss a repeat.
  if (!isFetchedAfterMount) return { state: "loading" };
  if (error) return { state: "failed", message: error.message, retry: () => void refetch() };
  if (phone && byPhone.data) return { state: "found", customer: byPhone.data, who: { phone } };

  const { matches = 0, customer } = byLastFour.data ?? {};
  const customerId = customer?.customerId;
  if (!customerId) return matches > 1 ? { state: "tie", matches } : { state: "noMatch" };
  return customerId === chosenId
    ? { state: "found", customer, who: { customerId } }
    : { state: "offered", customer, customerId };
}
