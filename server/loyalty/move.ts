import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import type { moveCard as moveEndpoint } from "@store-stamp/contract/loyalty/correctionEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { and, eq, ne, not } from "drizzle-orm";

import type { Staff } from "../auth/caller";
import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { cardOfStore } from "./cards";
import { beforeConversion } from "./conversion";
import { convertedPartsOf, importedPartsOf, passCardOn } from "./numberChange";
import { type Posting, announceEntry, cardIdFor, postEntry, settleCard } from "./posting";
import { passRegularOn } from "./regulars";
import { type CardRow, cards } from "./tables";
import { entryOfStore, refuseIfUndone, standingPartOf } from "./undo";

/** One pair of entries. `arrival` is what the receiving entry takes over from an earn. */
interface Transfer {
  amount: number;
  /** The earn or the credit that it takes away, and the entry that first gave that. */
  of?: { id: number; originId: number | null };
  arrival?: Pick<Posting, "validThrough" | "visitDay" | "purchaseAmount">;
}

type Pair = [sourceId: string, targetId: string];
type Author = Pick<Posting, "staffId" | "note">;

const totalOf = (transfers: Transfer[]) => transfers.reduce((sum, { amount }) => sum + amount, 0);

async function transfersOfEarns(
  scope: Scope,
  source: CardRow,
  entryIds: string[],
): Promise<Transfer[]> {
  const transfers = [];
  for (const earnId of new Set(entryIds.map(Number))) {
    const entry = await entryOfStore(scope, source.storeId, earnId);
    const { visitDay } = found(entry.cardId === source.id ? entry : null);
    if (!visitDay) throw loyaltyRefusals.only_earns_move();
    await refuseIfUndone(scope, entry);
    const { amount, validThrough, purchaseAmount } = await standingPartOf(scope, entry);
    transfers.push({ amount, of: entry, arrival: { validThrough, visitDay, purchaseAmount } });
  }
  if (totalOf(transfers) === 0) throw loyaltyRefusals.nothing_to_move();
  return transfers;
}

async function transfersOfBalance(scope: Scope, source: CardRow): Promise<Transfer[]> {
  const credits = [
    ...(await importedPartsOf(scope, source.id)),
    ...(await convertedPartsOf(scope, source)),
  ];
  const parts = credits.map((credit) => ({ amount: credit.remaining, of: credit }));
  const rest = source.balance - totalOf(parts);
  return rest > 0 ? [...parts, { amount: rest }] : parts;
}

/** Posts the pairs, tells both numbers, and gives how much moved. */
async function transfer(
  scope: Scope,
  storeId: string,
  [sourceId, targetId]: Pair,
  transfers: Transfer[],
  by: Author,
) {
  const moved = totalOf(transfers);
  if (moved === 0) return 0;
  let [outId, inId] = [0, 0];
  for (const { amount, of, arrival } of transfers) {
    const takeOut = () =>
      postEntry(scope, sourceId, { ...by, kind: "move_out", delta: -amount, undoesId: of?.id });
    outId = await (of && arrival
      ? beforeConversion(scope, { storeId, cardId: sourceId, id: of.id }, takeOut)
      : takeOut());
    inId = await postEntry(scope, targetId, {
      ...by,
      kind: "move_in",
      delta: amount,
      termsFrom: outId,
      originId: of?.originId ?? of?.id,
      ...(arrival ?? { datesFrom: outId }),
    });
  }
  await announceEntry(scope, sourceId, outId, { kind: "move_out", delta: -moved });
  // Points may arrive with a date that has passed, and the notice must not count those.
  await settleCard(scope, targetId);
  await announceEntry(scope, targetId, inId, { kind: "move_in", delta: moved });
  return moved;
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
  const moves = [];
  for (const pair of await pairUp(scope, [card, ...others], phone)) {
    const source = await settleCard(scope, pair[0]);
    const transfers = await (entryIds
      ? transfersOfEarns(scope, source, entryIds)
      : transfersOfBalance(scope, source));
    const moved = await transfer(scope, storeId, pair, transfers, by);
    const vouchers = entryIds ? 0 : await passCardOn(scope, ...pair);
    moves.push({ source, target: await settleCard(scope, pair[1]), moved, vouchers });
  }
  if (moves.every(({ source }) => source.isVoid)) throw loyaltyRefusals.nothing_to_move();

  const { source, target, moved } = only(moves);
  if (!entryIds) await passRegularOn(scope, storeId, userId, target.userId);
  return {
    moved,
    balance: (await settleCard(scope, source.id)).balance,
    target: { customerId: target.userId, cardId: target.id, balance: target.balance },
    alsoMoved: {
      cards: moves.slice(1).map((move) => ({ type: move.source.type, moved: move.moved })),
      vouchers: moves.reduce((sum, move) => sum + move.vouchers, 0),
    },
  };
}
