import * as api from "@store-stamp/contract/waitlist/endpoints";
import type { BoardParty } from "@store-stamp/contract/waitlist/line";
import { seenOf } from "@store-stamp/contract/waitlist/seen";

import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import { enqueue } from "@/services/writes/queue";

const endpoints = {
  call: api.callParty,
  seat: api.seatParty,
  noshow: api.markNoShow,
  postpone: api.postponeWait,
  undoPostpone: api.undoPostpone,
  cancel: api.cancelWait,
  restore: api.restoreWait,
};

export type HostAction = keyof typeof endpoints;

/** What a host does to the parties. An action is under way until the board shows its result. */
export function useHostActions() {
  const underWay = useWritesUnderWay(...Object.values(endpoints));
  const resizes = useWritesUnderWay(api.resizeParty);

  /** The stepper's last tap shows at once, and the next action builds on it. */
  const sizeOf = ({ id, partySize }: BoardParty): number =>
    resizes.filter(({ input }) => input.params.id === id).pop()?.input.body.partySize ?? partySize;
  const seen = (party: BoardParty) => seenOf({ ...party, partySize: sizeOf(party) });

  return {
    sizeOf,
    run: (action: HostAction, party: BoardParty, label: string) =>
      enqueue(
        endpoints[action],
        { params: { id: party.id }, body: { seen: seen(party) } },
        { label },
      ),
    resize: (party: BoardParty, partySize: number, label: string) =>
      enqueue(
        api.resizeParty,
        { params: { id: party.id }, body: { partySize, seen: seen(party) } },
        { label },
      ),
    giveTable: (party: BoardParty, table: string, label: string) =>
      enqueue(
        party.endedAt ? api.setTable : api.seatParty,
        { params: { id: party.id }, body: { table, seen: seen(party) } },
        { label },
      ),
    isUnderWay: (action: HostAction, id: string) =>
      underWay.some(
        ({ endpoint, input }) => endpoint.path === endpoints[action].path && input.params.id === id,
      ),
  };
}

export type HostActions = ReturnType<typeof useHostActions>;
