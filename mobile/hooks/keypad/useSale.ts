import { spendCoupon } from "@store-stamp/contract/coupons/endpoints";
import { redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { handOverVoucher, undoEntry } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { useCallback, useEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import { useHoldRelease } from "@/hooks/duty/useDuty";
import { endpointName } from "@/services/api/client";
import { useWrites } from "@/services/writes/write";
import type { DigitTarget } from "@/store/digitEntry";
import { advance, hasBegun, newSale, type Sale, type SaleEvent } from "@/store/sale";

/** How long a confirmation stays before it makes way for the next customer. */
export const receiptMs = 6_000;
/** Time to hand over the reward, and then to earn for the same customer. */
const spentReceiptMs = 60_000;

/** The sale under way, kept outside React so that a key press redraws only what shows it. */
export interface Till extends DigitTarget {
  store: StoreApi<Sale>;
  dispatch: (event: SaleEvent) => void;
}

function createTill(type: CardType): Till {
  const store = createStore(() => newSale(type));
  const dispatch = (event: SaleEvent) => store.setState((sale) => advance(sale, event), true);
  return {
    ...{ store, dispatch },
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

export function useTill(type: CardType): Till {
  const [till] = useState(() => createTill(type));
  const receipt = useSale(till, (sale) => sale.receipt);
  useEffect(() => followWrites(till), [till]);
  useHoldRelease(useCallback(() => hasBegun(till.store.getState()), [till]));
  useEffect(() => {
    if (!receipt) return;
    const lastsMs = receipt.kind === "spent" && receipt.mayEarn ? spentReceiptMs : receiptMs;
    const timer = setTimeout(() => till.dispatch({ type: "receiptOver" }), lastsMs);
    return () => clearTimeout(timer);
  }, [till, receipt]);
  return till;
}

export function useSale<Part>(till: Till, pick: (sale: Sale) => Part): Part {
  return useStore(till.store, pick);
}
