import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import { listLedger } from "@store-stamp/contract/loyalty/cardEndpoints";
import {
  getCounter,
  lookUpCustomer,
  matchLastFour,
  searchCustomers,
} from "@store-stamp/contract/loyalty/counterEndpoints";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import type { OutputOf } from "@/services/api/client";

const staffViewsOfCards = [getCounter, lookUpCustomer, matchLastFour, searchCustomers, listLedger];

/** A change that staff make to a customer's card. It is durable, and `onDone` may come late. */
export function useCounterWrite<E extends Endpoint>(
  endpoint: E,
  label: string,
  onDone: (reply: OutputOf<E>) => void,
) {
  return useApiMutation(endpoint, {
    refreshes: staffViewsOfCards,
    onSuccess: onDone,
    durable: { label: () => label, onSettledLater: onDone },
  });
}
