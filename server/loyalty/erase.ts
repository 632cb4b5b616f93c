import { and, eq } from "drizzle-orm";

import type { Scope } from "../context";
import { maskQuotes } from "../db/quotes";
import { postEntry, settleCard } from "./posting";
import { eraseRegular } from "./regulars";
import { cards, ledgerEntries, vouchers } from "./tables";

/** The cards are emptied and stay, so that the store's totals still add up. */
export async function eraseCards(scope: Scope, userId: string, phone: string): Promise<void> {
  const { db } = scope;
  const isTheirs = eq(cards.userId, userId);
  for (const { id } of await db.select().from(cards).where(isTheirs).orderBy(cards.id)) {
    const { balance } = await settleCard(scope, id);
    if (balance > 0) await postEntry(scope, id, { kind: "erase", delta: -balance });
    await db
      .update(vouchers)
      .set({ state: "void" })
      .where(and(eq(vouchers.cardId, id), eq(vouchers.state, "waiting")));
  }
  await db.update(cards).set({ lastFour: null }).where(isTheirs);
  await eraseRegular(scope, userId, phone);
  await maskQuotes(db, ledgerEntries.note, phone);
}
