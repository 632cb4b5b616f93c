import { seoulDay } from "@store-stamp/contract/time/seoul";
import { and, desc, eq } from "drizzle-orm";

import type { Staff } from "../auth/caller";
import type { Scope } from "../context";
import { only } from "../db/query";
import { cardOfStore } from "./cards";
import { announceEntry, postEntry } from "./posting";
import { validThrough } from "./rules";
import { loyaltyRules } from "./tables";

/** Added points last as long as an earn under the store's latest points rule would. */
export async function adjustCard(
  scope: Scope,
  owner: Staff,
  cardId: string,
  delta: number,
  note: string,
) {
  const card = await cardOfStore(scope, owner, cardId);
  const { expiryDays } = only(
    await scope.db
      .select()
      .from(loyaltyRules)
      .where(and(eq(loyaltyRules.storeId, card.storeId), eq(loyaltyRules.type, card.type)))
      .orderBy(desc(loyaltyRules.version))
      .limit(1),
  );
  const posting = {
    ...({ kind: "adjust", delta, note, staffId: owner.userId } as const),
    validThrough: validThrough(expiryDays, seoulDay(scope.now)),
  };
  return announceEntry(scope, card.id, await postEntry(scope, card.id, posting), posting);
}
