import { useStore } from "zustand";

import type { EarnDraft } from "@/store/earnDraft";

/** The draft's stamps or won, for the few parts that show it. */
export function useDraftAmount(draft: EarnDraft): number {
  const stamps = useStore(draft.store, draft.amount);
  const won = useStore(draft.won.store, draft.amount);
  return draft.type === "stamp" ? stamps : won;
}
