import { rearranged } from "@store-stamp/contract/menu/arranging";
import type { MenuItem } from "@store-stamp/contract/menu/item";
import { arrangeMenu } from "@store-stamp/contract/menu/menuEndpoints";
import { indexMenu } from "@store-stamp/contract/menu/pricing";
import { useEffect, useState } from "react";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import { doubleTapMs, noteChange } from "@/services/tapGuard";
import { useOwnStoreId } from "@/store/session";

interface Move {
  categories?: string[];
  itemIds?: string[];
}

function afterMove(items: MenuItem[], { categories = [], itemIds = [] }: Move = {}): MenuItem[] {
  const index = indexMenu(items);
  const moved = rearranged([...index.keys()], itemIds).flatMap((id) => index.get(id) ?? []);
  const order = rearranged([...new Set(items.map(({ category }) => category))], categories);
  return order.flatMap((name) => moved.filter(({ category }) => category === name));
}

/**
 * Each tap moves from where the last one left off, saved or not. The rows keep their places until
 * the taps pause, so that a quick second tap finds the same row under the finger.
 */
export function useArranging(items: MenuItem[]) {
  const params = { storeId: useOwnStoreId() };
  const arrange = useApiMutation(arrangeMenu);
  const underWay = useWritesUnderWay(arrangeMenu);
  const wanted = underWay.reduce((now, { input }) => afterMove(now, input.body), items);
  const [held, setHeld] = useState<{ items: MenuItem[] }>();
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => {
      setHeld(undefined);
      noteChange();
    }, doubleTapMs);
    return () => clearTimeout(timer);
  }, [held]);

  const shown = held?.items ?? wanted;
  function move(body: Move, label: string) {
    setHeld({ items: shown });
    arrange.mutate({ params, body }, { label });
  }
  return { shown, wanted, move };
}
