import { maxStampsAdded } from "@store-stamp/contract/loyalty/correctionEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { seoulDay } from "@store-stamp/contract/time/seoul";

import type { Staff } from "../auth/caller";
import type { Scope } from "../context";
import { found } from "../http/found";
import { cardOfStore } from "./cards";
import { announceEntry, postEntry, settleCard } from "./posting";
import { ruleInForce, validThrough } from "./rules";

/** Added points last as long as an earn under the store's latest points rule would. */
export async function adjustCard(
  scope: Scope,
  owner: Staff,
  cardId: string,
  { delta, reason: note, seenBalance }: { delta: number; reason: string; seenBalance?: number },
) {
  const card = await cardOfStore(scope, owner, cardId);
  if (card.type === "stamp" && delta > maxStampsAdded) throw loyaltyRefusals.too_many_stamps();
  const { balance } = await settleCard(scope, card.id);
  if (balance !== (seenBalance ?? balance)) throw loyaltyRefusals.balance_changed(balance);
  const { expiryDays } = found(await ruleInForce(scope, card.storeId, card.type));
  const posting = {
    ...({ kind: "adjust", delta, note, staffId: owner.userId } as const),
    validThrough: validThrough(expiryDays, seoulDay(scope.now)),
  };
  return announceEntry(scope, card.id, await postEntry(scope, card.id, posting), posting);
}
