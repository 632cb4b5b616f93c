import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import type { moveCard as moveEndpoint } from "@store-stamp/contract/loyalty/correctionEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";

import type { Staff } from "../auth/caller";
import type { Scope } from "../context";
import { found } from "../http/found";
import { cardOfStore } from "./cards";
import { type Posting, announceEntry, cardIdFor, postEntry, settleCard } from "./posting";
import type { CardRow } from "./tables";
import { entryOfStore, refuseIfUndone, standingPartOf } from "./undo";

/** One pair of entries. `arrival` is what the receiving entry takes over from the earn. */
interface Transfer {
  amount: number;
  earnId?: number;
  arrival?: Pick<Posting, "validThrough" | "visitDay" | "purchaseAmount">;
}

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
    transfers.push({ amount, earnId, arrival: { validThrough, visitDay, purchaseAmount } });
  }
  return transfers;
}

export async function moveCard(
  scope: Scope,
  owner: Staff,
  cardId: string,
  { phone, entryIds, reason }: ValidRequestOf<typeof moveEndpoint>["body"],
) {
  const { id: sourceId, type, phone: oldPhone } = await cardOfStore(scope, owner, cardId);
  if (phone === oldPhone) throw loyaltyRefusals.same_number();
  const targetId = await cardIdFor(scope, owner.storeId, phone, type);
  // Always in one order, so that two opposite moves cannot wait for each other.
  for (const id of [sourceId, targetId].sort()) await settleCard(scope, id);
  const source = await settleCard(scope, sourceId);

  const transfers: Transfer[] = entryIds
    ? await transfersOfEarns(scope, source, entryIds)
    : [{ amount: source.balance }];
  const moved = transfers.reduce((sum, { amount }) => sum + amount, 0);
  if (moved === 0) throw loyaltyRefusals.nothing_to_move();

  const by = { staffId: owner.userId, note: reason };
  let outId = 0;
  let inId = 0;
  for (const { amount, earnId, arrival } of transfers) {
    outId = await postEntry(scope, sourceId, {
      ...by,
      kind: "move_out",
      delta: -amount,
      undoesId: earnId,
    });
    inId = await postEntry(scope, targetId, {
      ...by,
      kind: "move_in",
      delta: amount,
      termsFrom: outId,
      ...(arrival ?? { datesFrom: outId }),
    });
  }

  const { balance } = await announceEntry(scope, sourceId, outId, {
    kind: "move_out",
    delta: -moved,
  });
  // Points may arrive with a date that has passed, and the notice must not count those.
  const target = await settleCard(scope, targetId);
  await announceEntry(scope, targetId, inId, { kind: "move_in", delta: moved });
  return {
    moved,
    balance,
    target: { customerId: target.userId, cardId: targetId, balance: target.balance },
  };
}
