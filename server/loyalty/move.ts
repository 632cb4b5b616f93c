import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import type { moveCard as moveEndpoint } from "@store-stamp/contract/loyalty/correctionEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { and, eq, ne, not } from "drizzle-orm";

import type { Staff } from "../auth/caller";
import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { cardOfStore } from "./cards";
import { takeBackEarn } from "./conversion";
import { passCardOn } from "./numberChange";
import { type Author, announceEntry, cardIdFor, postEntry, settleCard } from "./posting";
import { passRegularOn } from "./regulars";
import { type CardRow, cards } from "./tables";
import { entryOfStore, refuseIfUndone, standingPartOf } from "./undo";

type Pair = [sourceId: string, targetId: string];

/** What went from one card to another, with the last entry that it made on each, if any. */
interface Move {
  source: CardRow;
  target: CardRow;
  moved: number;
  vouchers: number;
  outId: number | null;
  inId: number | null;
}

async function chosenEarns(scope: Scope, source: CardRow, entryIds: string[]) {
  const earns = [];
  for (const earnId of new Set(entryIds.map(Number))) {
    const entry = await entryOfStore(scope, source.storeId, earnId);
    const { id, originId, visitDay } = found(entry.holderId === source.id ? entry : null);
    if (!visitDay) throw loyaltyRefusals.only_earns_move();
    await refuseIfUndone(scope, entry);
    earns.push({ id, originId: originId ?? id, visitDay, ...(await standingPartOf(scope, entry)) });
  }
  return earns;
}

/** Each earn is a pair of entries, so that it can be undone or moved again where it arrives. */
async function moveEarns(
  scope: Scope,
  source: CardRow,
  target: CardRow,
  by: Author,
  entryIds: string[],
) {
  const earns = await chosenEarns(scope, source, entryIds);
  const moved = earns.reduce((sum, { amount }) => sum + amount, 0);
  if (moved === 0) throw loyaltyRefusals.nothing_to_move();
  let [outId, inId] = [0, 0];
  for (const { id, amount, ...arrival } of earns) {
    const debit = { ...by, kind: "move_out", delta: -amount, undoesId: id } as const;
    outId = await takeBackEarn(scope, source, id, debit);
    const credit = { ...by, ...arrival, kind: "move_in", delta: amount, termsFrom: outId } as const;
    inId = await postEntry(scope, target.id, credit);
  }
  return { moved, outId, inId, vouchers: 0 };
}

/** Tells both numbers of each card that held anything, or else once. */
async function announceMoves(scope: Scope, moves: Move[]): Promise<void> {
  const ofValue = moves.filter(({ moved, vouchers }) => moved + vouchers > 0);
  for (const { source, target, moved, outId, inId } of ofValue[0] ? ofValue : moves.slice(-1)) {
    await announceEntry(scope, source.id, outId, { kind: "move_out", delta: -moved });
    // Points may arrive with a date that has passed, and the notice must not count those.
    await settleCard(scope, target.id);
    await announceEntry(scope, target.id, inId, { kind: "move_in", delta: moved });
  }
}

/** Gives each card its like at the number, and locks them all. */
async function pairUp(scope: Scope, sources: CardRow[], phone: string): Promise<Pair[]> {
  const pairs: Pair[] = [];
  for (const { id, storeId, type } of sources)
    pairs.push([id, await cardIdFor(scope, storeId, phone, type)]);
  // Always in one order, so that two opposite moves cannot wait for each other.
  for (const id of pairs.flat().sort()) await settleCard(scope, id);
  return pairs;
}

/** Without `entryIds` it is a change of number, which takes all that the customer has at the store. */
export async function moveCard(
  scope: Scope,
  owner: Staff,
  cardId: string,
  { phone, entryIds, reason }: ValidRequestOf<typeof moveEndpoint>["body"],
) {
  const card = await cardOfStore(scope, owner, cardId);
  const { storeId, userId } = card;
  if (phone === card.phone) throw loyaltyRefusals.same_number();
  const isSecondCard = and(
    eq(cards.userId, userId),
    eq(cards.storeId, storeId),
    ne(cards.id, cardId),
    not(cards.isVoid),
  );
  const others = entryIds ? [] : await scope.db.select().from(cards).where(isSecondCard);

  const by = { staffId: owner.userId, note: reason };
  const moves: Move[] = [];
  for (const pair of await pairUp(scope, [card, ...others], phone)) {
    const [source, target] = [await settleCard(scope, pair[0]), await settleCard(scope, pair[1])];
    const move = await (entryIds
      ? moveEarns(scope, source, target, by, entryIds)
      : passCardOn(scope, source, target, by));
    moves.push({ source, target, ...move });
  }
  if (moves.every(({ source }) => source.isVoid)) throw loyaltyRefusals.nothing_to_move();
  await announceMoves(scope, moves);

  const { source, target, moved } = only(moves);
  if (!entryIds) await passRegularOn(scope, storeId, userId, target.userId);
  return {
    moved,
    balance: (await settleCard(scope, source.id)).balance,
    target: {
      customerId: target.userId,
      cardId: target.id,
      balance: (await settleCard(scope, target.id)).balance,
    },
    alsoMoved: {
      cards: moves.slice(1).map((move) => ({ type: move.source.type, moved: move.moved })),
      vouchers: moves.reduce((sum, move) => sum + move.vouchers, 0),
    },
  };
}
