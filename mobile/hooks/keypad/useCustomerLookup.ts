import {
  type CounterCustomer,
  lookUpCustomer,
  matchLastFour,
} from "@store-stamp/contract/loyalty/counterEndpoints";
import { startTransition, useEffect, useState } from "react";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { usableDigits } from "@/store/digitEntry";
import type { FoundCustomer, Sale } from "@/store/sale";
import { wholePhone } from "@/utils/digitFormats";

import type { Till } from "./useSale";

export type Lookup =
  | { state: "typing" | "loading" | "noMatch" }
  | { state: "failed"; message: string; retry: () => void }
  | { state: "tie"; matches: number }
  | { state: "offered"; customer: CounterCustomer; customerId: string }
  | ({ state: "found" } & FoundCustomer);

/** What the customer's card shows, and what the sale held when that was looked up. */
export interface Preview {
  lookup: Lookup;
  digits: string;
  chosenId: string | null;
}

/** It calls for the privacy text, even if the customer has a card that came from an import. */
export function isFirstEarn({ lastEarnAt }: CounterCustomer): boolean {
  return lastEarnAt === null;
}

export function searchableDigits({ phone }: Sale): string {
  const digits = usableDigits(phone);
  return digits.length === 4 || wholePhone(digits) ? digits : "";
}

const afterNextFrame = (work: () => void) => requestAnimationFrame(() => setTimeout(work));

/** Follows the sale a frame behind, so that a digit is drawn before what it sets off. */
export function useSearchedDigits({ store }: Till): string {
  const [searched, setSearched] = useState(() => searchableDigits(store.getState()));
  useEffect(
    () =>
      store.subscribe((sale, before) => {
        const digits = searchableDigits(sale);
        if (digits === searchableDigits(before)) return;
        afterNextFrame(() => startTransition(() => setSearched(digits)));
      }),
    [store],
  );
  return searched;
}

/** Who the last four digits, or all eight, name. With none, the regular whom the sale has chosen. */
export function useCustomerLookup(digits: string, chosenId: string | null): Lookup {
  const phone = wholePhone(digits);
  const lastFour = phone ? "" : digits;
  const who = phone ? { phone } : chosenId && !lastFour ? { customerId: chosenId } : null;
  const named = useApiQuery(lookUpCustomer, who && { body: who });
  const byLastFour = useApiQuery(matchLastFour, lastFour ? { body: { lastFour } } : null);

  if (!who && !lastFour) return { state: "typing" };
  const { error, isFetchedAfterMount, refetch } = who ? named : byLastFour;
  // A reply kept from this customer's last turn would show an old balance, and miss a repeat.
  if (!isFetchedAfterMount) return { state: "loading" };
  if (error) return { state: "failed", message: error.message, retry: () => void refetch() };
  if (who && named.data) return { state: "found", customer: named.data, who };

  const { matches = 0, customer } = byLastFour.data ?? {};
  const customerId = customer?.customerId;
  if (!customerId) return matches > 1 ? { state: "tie", matches } : { state: "noMatch" };
  return customerId === chosenId
    ? { state: "found", customer, who: { customerId } }
    : { state: "offered", customer, customerId };
}
