import * as api from "@store-stamp/contract/waitlist/endpoints";

import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import { enqueue } from "@/services/writes/queue";

const endpoints = {
  call: api.callParty,
  seat: api.seatParty,
  noshow: api.markNoShow,
  postpone: api.postponeWait,
  cancel: api.cancelWait,
  restore: api.restoreWait,
};

export type HostAction = keyof typeof endpoints;

/** What a host does to the parties. An action is under way until the board shows its result. */
export function useHostActions() {
  const underWay = useWritesUnderWay(...Object.values(endpoints));
  return {
    run: (action: HostAction, id: string, label: string) =>
      enqueue(endpoints[action], { params: { id } }, { label }),
    isUnderWay: (action: HostAction, id: string) =>
      underWay.some(
        ({ endpoint, input }) => endpoint.path === endpoints[action].path && input.params.id === id,
      ),
  };
}

export type HostActions = ReturnType<typeof useHostActions>;
