import { entryReasons } from "@store-stamp/contract/loyalty/card";
import type { Offer } from "@store-stamp/contract/loyalty/promotion";
import { maskPhonesIn } from "@store-stamp/contract/phone";
import { and, desc, eq, getTableColumns, lt, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { purchaseLeft } from "./returns";
import { isUndoneOrMoved } from "./standing";
import { ledgerEntries } from "./tables";
import { undoableBy } from "./undo";

const isHandedOver = sql<boolean>`exists (
  select from vouchers where vouchers.entry_id = ledger_entries.id and vouchers.state = 'used' offset 0)`;

const rewardRedeemed = sql<string | null>`(
  select reward_text from vouchers where vouchers.entry_id = ledger_entries.id and vouchers.type = 'stamp')`;

const promotionApplied = sql<Offer | null>`app.offer_of(ledger_entries.promotion_id, ledger_entries.multiplier)`;

export async function readLedger(
  { db, now }: Scope,
  cardId: string,
  before: string | undefined,
  limit: number,
) {
  const entries = await db
    .select({
      ...getTableColumns(ledgerEntries),
      undone: isUndoneOrMoved,
      handedOver: isHandedOver,
      rewardText: rewardRedeemed,
      promotion: promotionApplied,
      purchase: purchaseLeft,
    })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.cardId, cardId),
        before ? lt(ledgerEntries.id, Number(before)) : undefined,
      ),
    )
    .orderBy(desc(ledgerEntries.id))
    .limit(limit);
  return entries.map((entry) => ({
    ...entry,
    // The customer, a link's holder and all staff read it, and it may name someone else.
    note: entry.note && maskPhonesIn(entry.note),
    isEarn: entry.visitDay !== null,
    returnable: entry.undone ? null : entry.purchase,
    undoableBy: undoableBy(entry, now),
    reason: entryReasons.find((reason) => reason === entry.kind) ?? ("adjust" as const),
  }));
}
