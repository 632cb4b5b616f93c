import { listCounterTablets } from "@store-stamp/contract/devices/asks";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { usePreferences } from "@/store/preferences";

/** A customer is standing there, and waits for each of the two screens in turn. */
export const askPollMs = 700;

/** The store's counter tablets, and the one that this keypad sends to. */
export function useCounterTablet(poll: number | true = true, staleMs?: number) {
  const tablets = useApiQuery(listCounterTablets, {}, { poll, staleMs }).data?.items ?? [];
  const chosenId = usePreferences((preferences) => preferences.counterTabletId);
  return { tablets, tablet: tablets.find(({ id }) => id === chosenId) ?? tablets[0] };
}
