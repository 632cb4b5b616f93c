import { spendCoupon } from "@store-stamp/contract/coupons/endpoints";
import { redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { handOverVoucher, undoEntry } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { useCallback, useEffect, useMemo } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import { useHoldRelease } from "@/hooks/duty/useDuty";
import { endpointName } from "@/services/api/client";
import { useWrites } from "@/services/writes/write";
import type { DigitTarget } from "@/store/digitEntry";
import {
  advance,
  type FoundCustomer,
  hasBegun,
  newSale,
  type Sale,
  type SaleEvent,
} from "@/store/sale";

import type { Preview } from "./useCustomerLookup";

/** How long a confirmation stays before it makes way for the next customer. */
export const receiptMs = 6_000;
/** Time to hand over the reward, and then to earn for the same customer. */
const spentReceiptMs = 60_000;

/** The sale under way, kept outside React so that a key press redraws only what shows it. */
export interface Till extends DigitTarget {
  store: StoreApi<Sale>;
  preview: StoreApi<Preview>;
  dispatch: (event: SaleEvent) => void;
}

function createTill(type: CardType): Till {
  const store = createStore(() => newSale(type));
  const dispatch = (event: SaleEvent) => store.setState((sale) => advance(sale, event), true);
  return {
    ...{ store, dispatch },
    preview: createStore<Preview>(() => ({
      lookup: { state: "typing" },
      digits: "",
      chosenId: null,
    })),
    press: (key) => dispatch({ type: "key", key }),
    paste: (text) => dispatch({ type: "paste", text }),
  };
}

const spends = [redeem, handOverVoucher, spendCoupon].map(endpointName);

/** The queue tells of what ends a sale or takes back its receipt, whichever screen did it. */
function followWrites({ dispatch }: Till): () => void {
  return useWrites.subscribe(({ writes }, before) => {
    for (const { key, endpoint, state, input } of writes) {
      if (state === before.writes.find((write) => write.key === key)?.state) continue;
      const name = endpointName(endpoint);
      if (state === "sending" && spends.includes(name)) dispatch({ type: "spending" });
      if (state === "settled" && name === endpointName(undoEntry))
        dispatch({ type: "undone", entryId: String(input.params?.id) });
    }
  });
}

function expireReceipts({ store, dispatch }: Till): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = store.subscribe(({ receipt }, before) => {
    if (receipt === before.receipt) return;
    clearTimeout(timer);
    if (!receipt) return;
    const lastsMs = receipt.kind === "spent" && receipt.mayEarn ? spentReceiptMs : receiptMs;
    timer = setTimeout(() => dispatch({ type: "receiptOver" }), lastsMs);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

/** A sale is for stamps or for points, so another `type` begins anew. It never redraws its caller. */
export function useTill(type: CardType): Till {
  const till = useMemo(() => createTill(type), [type]);
  useEffect(() => followWrites(till), [till]);
  useEffect(() => expireReceipts(till), [till]);
  useHoldRelease(useCallback(() => hasBegun(till.store.getState()), [till]));
  return till;
}

/** The customer whose card is on screen. */
export function useFound(till: Till): FoundCustomer | null {
  return useStore(till.preview, ({ lookup }) => (lookup.state === "found" ? lookup : null));
}

export function useSale<Part>(till: Till, pick: (sale: Sale) => Part): Part {
  return useStore(till.store, pick);
}
