import type { Schedule } from "@store-stamp/contract/stores/hours";
import type { Store } from "@store-stamp/contract/stores/store";
import { after } from "@store-stamp/contract/time/seoul";
import { graceMs, nextClosing } from "@store-stamp/contract/waitlist/closing";
import { getBoard } from "@store-stamp/contract/waitlist/endpoints";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { formatTime } from "@/utils/format";

/** Gives the warning for new hours that would close sooner on the parties now in line, or null. */
export function useEarlierClosing(store: Store): (next: Schedule) => Promise<string | null> {
  const { t } = useTranslation();
  const { data, refetch } = useApiQuery(
    getBoard,
    { params: { storeId: store.id } },
    { poll: true },
  );
  return async (next) => {
    // A quick save may come before the line has loaded.
    const board = data ?? (await refetch()).data;
    if (!board?.active.length) return null;
    const now = new Date(board.now);
    const closing = nextClosing(next, now);
    if (closing >= nextClosing(store, now)) return null;
    return t(closing <= now ? "board.closing.now" : "board.closing.sooner", {
      parties: t("wait.parties", { count: board.active.length }),
      closing: formatTime(closing),
      cutOff: formatTime(after(closing, graceMs)),
    });
  };
}
