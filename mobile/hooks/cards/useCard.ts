import { getCard, listLedger } from "@store-stamp/contract/loyalty/cardEndpoints";
import { useEffect, useRef } from "react";

import { useApiPages } from "@/hooks/api/useApiPages";
import { useApiQuery } from "@/hooks/api/useApiQuery";

/** A card, kept live, and its history, which loads again whenever the card has changed. */
export function useCard(id: string, { offlineCopy = false } = {}) {
  const card = useApiQuery(getCard, { params: { id } }, { poll: true, offlineCopy });
  const ledger = useApiPages(listLedger, { params: { id } }, { offlineCopy });

  const { refetch } = ledger;
  const version = card.data && `${card.data.updatedAt} ${card.data.balance}`;
  const seenVersion = useRef(version);
  useEffect(() => {
    if (seenVersion.current && seenVersion.current !== version) void refetch();
    seenVersion.current = version;
  }, [version, refetch]);

  return { card, ledger };
}
