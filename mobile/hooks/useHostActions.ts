import { getCart, getUpcomingPicks } from "@store-stamp/contract/menu/cartEndpoints";
import * as api from "@store-stamp/contract/waitlist/endpoints";
import { useMutation } from "@tanstack/react-query";

import { refresh } from "@/services/api/queryClient";

import { useApiMutation } from "./useApiMutation";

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
      writes[action].mutateAsync({ params: { id } }),
    onSettled: () => refresh(api.getBoard, getUpcomingPicks, getCart),
  });
}

export type HostActions = ReturnType<typeof useHostActions>;
export type HostAction = NonNullable<HostActions["variables"]>["action"];
