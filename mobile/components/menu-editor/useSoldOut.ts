import { getCart, getUpcomingPicks } from "@store-stamp/contract/menu/cartEndpoints";
import type { MenuItem } from "@store-stamp/contract/menu/item";
import { changeMenuItem, getMenu } from "@store-stamp/contract/menu/menuEndpoints";
import { useState } from "react";

import { toApiError } from "@/services/api/apiError";
import { callApi } from "@/services/api/client";
import { refresh } from "@/services/api/queryClient";

/** Sold-out switches that move at once, several at a time, and move back if the server fails. */
export function useSoldOut() {
  const [sending, setSending] = useState<Record<string, boolean | undefined>>({});
  const [error, setError] = useState<string>();

  async function mark({ id, name }: MenuItem, soldOut: boolean) {
    setError(undefined);
    setSending((others) => ({ ...others, [id]: soldOut }));
    try {
      await callApi(changeMenuItem, { params: { id }, body: { soldOut } });
      await refresh(getMenu, getCart, getUpcomingPicks);
    } catch (thrown) {
      setError(`${name}: ${toApiError(thrown).message}`);
    }
    setSending((others) => ({ ...others, [id]: undefined }));
  }

  const switchFor = (item: MenuItem) => ({
    value: sending[item.id] ?? item.soldOut,
    onChange: (soldOut: boolean) => {
      if (sending[item.id] === undefined) void mark(item, soldOut);
    },
  });
  return { switchFor, error };
}
