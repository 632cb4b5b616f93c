import { explainInput } from "@store-stamp/contract/http/inputProblems";
import { type CartLine, cartWrite, type WaitCart } from "@store-stamp/contract/menu/cart";
import { getCart } from "@store-stamp/contract/menu/cartEndpoints";
import { countOf, indexMenu, priceCart, totalOf } from "@store-stamp/contract/menu/pricing";
import { use, useEffect, useEffectEvent, useMemo } from "react";

import { useApiQuery, useSetApiData } from "@/hooks/api/useApiQuery";
import { LinkTokenContext } from "@/services/api/linkToken";
import {
  applyChanges,
  type CartChange,
  type CartContents,
  emptyContents,
  toWrite,
  withPending,
} from "@/services/cart/changes";
import { sendChanges } from "@/services/cart/sendChanges";
import { currentLanguage } from "@/services/i18n";
import { changeDraft, moveDraftOnto, queueChanges, reportProblem, useCarts } from "@/store/carts";

import { useMenu } from "./useMenu";

/** A wait's picks if `waitId` is given, and otherwise the store's cart on this device. */
export interface CartSource {
  waitId?: string;
  storeId?: string;
}

export interface Cart extends CartContents {
  /** The wait's id, or the store's. */
  id: string;
  storeId: string;
  /** The server's copy. Null for a cart that is on no wait. */
  saved: WaitCart | null;
  total: number;
  count: number;
  editable: boolean;
  /** Some of what it shows has yet to reach the server. */
  saving: boolean;
  /** The lines that must be settled before checkout. None, once they can no longer be changed. */
  flagged: CartLine[];
  /** Shows at once. False, with a reported problem, if it would pass a limit. */
  change: (...changes: CartChange[]) => boolean;
}

function describe(
  contents: CartContents,
  facts: Pick<Cart, "id" | "storeId" | "saved" | "editable" | "saving">,
  keep: (changes: CartChange[]) => void,
): Cart {
  return {
    ...contents,
    ...facts,
    flagged: facts.editable ? contents.items.filter(({ flag }) => flag) : [],
    total: totalOf(contents.items),
    count: countOf(contents.items),
    change(...changes) {
      const write = toWrite(0, applyChanges(contents, changes));
      const fits = cartWrite.safeParse(write).success;
      if (fits) keep(changes);
      else reportProblem(facts.id, explainInput(cartWrite, write)[currentLanguage()]);
      return fits;
    },
  };
}

function useWaitCart(waitId: string | undefined) {
  const linkToken = use(LinkTokenContext);
  const params = { id: waitId ?? "" };
  const query = useApiQuery(getCart, waitId ? { params } : null, { poll: true, offlineCopy: true });
  const show = useSetApiData(getCart, { params });
  const saved = query.data;
  const pending = useCarts((carts) => carts.pending[params.id]);
  const hasDraft = useCarts((carts) => Boolean(saved && carts.drafts[saved.storeId]));

  // A copy from before may show as open a wait that has since ended. A companion is asked first.
  const isOwn = query.isFetchedAfterMount && saved?.editable && saved.viewer === "party";
  const storeToMoveFrom = hasDraft && isOwn && saved.storeId;
  useEffect(() => {
    if (waitId && storeToMoveFrom) moveDraftOnto(waitId, storeToMoveFrom);
  }, [waitId, storeToMoveFrom]);

  const send = useEffectEvent((known: WaitCart) => {
    void sendChanges({ waitId: params.id, linkToken, show }, known);
  });
  useEffect(() => {
    if (saved && pending?.length) send(saved);
  }, [saved, pending, query.dataUpdatedAt]);

  const data = useMemo(() => {
    if (!waitId || !saved) return undefined;
    const { storeId, editable } = saved;
    const facts = { id: waitId, storeId, saved, editable, saving: Boolean(pending?.length) };
    return describe(withPending(saved, pending ?? []), facts, (changes) =>
      queueChanges(waitId, changes),
    );
  }, [waitId, saved, pending]);
  return { query, data };
}

function useDraftCart(storeId: string | undefined) {
  const query = useMenu(storeId);
  const menu = query.data;
  const draft = useCarts((carts) => carts.drafts[storeId ?? ""]) ?? emptyContents;

  const data = useMemo(() => {
    if (!storeId || !menu) return undefined;
    const index = indexMenu(menu.items);
    const { items } = priceCart(draft.items, index);
    const facts = { id: storeId, storeId, saved: null, editable: true, saving: false };
    return describe({ ...draft, items }, facts, (changes) => changeDraft(storeId, index, changes));
  }, [storeId, menu, draft]);
  return { query, data };
}

/** The current cart at today's prices, in the shape that `QueryState` takes. */
export function useCart({ waitId, storeId }: CartSource) {
  const onWait = useWaitCart(waitId);
  const onDevice = useDraftCart(waitId ? undefined : storeId);
  const { query, data } = waitId ? onWait : onDevice;
  return { data, error: query.error, dataUpdatedAt: query.dataUpdatedAt, refetch: query.refetch };
}
