import { getStatus } from "@store-stamp/contract/owner/endpoints";
import { type Trouble, troublesOf } from "@store-stamp/contract/owner/status";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

const everyMs = 30_000;

/** How the server is doing for the user's store. A customer asks nothing. */
export function useStatus() {
  const storeId = useOwnStoreId();
  return useApiQuery(getStatus, storeId ? { params: { storeId } } : null, {
    poll: everyMs,
    staleMs: everyMs / 2,
  });
}

export function useGravestTrouble(): Trouble | undefined {
  const status = useStatus().data;
  return status && troublesOf(status)[0];
}
