import { getCart, getUpcomingPicks } from "@store-stamp/contract/menu/cartEndpoints";
import * as api from "@store-stamp/contract/waitlist/endpoints";
import { useMutation } from "@tanstack/react-query";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { refresh } from "@/services/api/queryClient";

/**
 * An action puts another button under the finger: Seat where Call was, or the next party's row.
 * Staying pending this long lets the second half of a double tap land on the spinner instead.
 */
const doubleTapMs = 400;

/** What a host does to the parties. An action is pending until the board shows its result. */
export function useHostActions() {
  const writes = {
    call: useApiMutation(api.callParty),
    seat: useApiMutation(api.seatParty),
    noshow: useApiMutation(api.markNoShow),
    postpone: useApiMutation(api.postponeWait),
    cancel: useApiMutation(api.cancelWait),
    restore: useApiMutation(api.restoreWait),
  };
  return useMutation({
    mutationFn: ({ action, id }: { action: keyof typeof writes; id: string }) =>
      Promise.all([
        writes[action].mutateAsync({ params: { id } }),
        new Promise((resolve) => setTimeout(resolve, doubleTapMs)),
      ]),
    onSettled: () => refresh(api.getBoard, getUpcomingPicks, getCart),
  });
}

export type HostActions = ReturnType<typeof useHostActions>;
export type HostAction = NonNullable<HostActions["variables"]>["action"];
