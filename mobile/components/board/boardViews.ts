import type { Board, BoardParty } from "@store-stamp/contract/waitlist/line";

export const boardViews = ["all", "small", "medium", "large", "ended"] as const;
export type BoardView = (typeof boardViews)[number];

function sizeOf({ partySize }: BoardParty): BoardView {
  return partySize <= 2 ? "small" : partySize <= 4 ? "medium" : "large";
}

export function partiesIn(board: Board, view: BoardView): BoardParty[] {
  if (view === "ended") return board.ended;
  return board.active.filter((party) => view === "all" || sizeOf(party) === view);
}

export function findParty(board: Board, id: string | null): BoardParty | undefined {
  return [...board.active, ...board.ended].find((party) => party.id === id);
}

/** No notice of the call went out, and the party has not answered it from an open screen. */
export function isCallUnheard({ callDelivery, onMyWay }: BoardParty): boolean {
  return callDelivery?.state === "failed" && !onMyWay;
}
