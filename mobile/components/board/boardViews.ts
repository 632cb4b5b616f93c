import { holds } from "@store-stamp/contract/waitlist/groups";
import type { Board, BoardParty } from "@store-stamp/contract/waitlist/line";
import { type SizeRange, maxPartySize } from "@store-stamp/contract/waitlist/wait";

import { spellSizes } from "@/components/waitlist/waitText";
import { i18n } from "@/services/i18n";

/** A store with no seating groups can still look for a party that fits a table. */
const usualSizes: SizeRange[] = [
  { minSize: 1, maxSize: 2 },
  { minSize: 3, maxSize: 4 },
  { minSize: 5, maxSize: maxPartySize },
];

export interface BoardView {
  value: "all" | "ended" | `sizes ${number}`;
  label: string;
  parties: BoardParty[];
}

/** The board's tabs. Called parties are on top, the longest called first. */
export function viewsOf({ active, ended, groups }: Board): [BoardView, ...BoardView[]] {
  const called = active
    .filter(({ calledAt }) => calledAt)
    .sort((one, other) => Date.parse(one.calledAt ?? "") - Date.parse(other.calledAt ?? ""));
  const inLine = [...called, ...active.filter(({ calledAt }) => !calledAt)];
  const bySize = (groups.length > 1 ? groups : usualSizes).map((sizes): BoardView => {
    const parties = inLine.filter(({ partySize }) => holds(sizes, partySize));
    const label = `${spellSizes(sizes)} (${parties.length})`;
    return { value: `sizes ${sizes.maxSize}`, label, parties };
  });
  return [
    { value: "all", label: i18n.t("board.views.all", { count: inLine.length }), parties: inLine },
    ...bySize,
    { value: "ended", label: i18n.t("board.views.ended"), parties: ended },
  ];
}

export function findParty(board: Board, id: string | null): BoardParty | undefined {
  return [...board.active, ...board.ended].find((party) => party.id === id);
}

/** Why a called party may not know of it, unless it has answered from an open screen. */
export function whyCallIsUnheard({ state, noPhone, callDelivery, onMyWay }: BoardParty) {
  if (state !== "called" || onMyWay) return null;
  if (noPhone) return "noPhone";
  if (callDelivery?.state === "failed") return "failed";
  return callDelivery?.late ? "late" : null;
}
