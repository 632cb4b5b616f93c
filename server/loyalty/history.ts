import { entryReasons } from "@store-stamp/contract/loyalty/card";
import type { Offer } from "@store-stamp/contract/loyalty/promotion";
import { maskPhonesIn } from "@store-stamp/contract/phone";
import { desc, getTableColumns, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { purchaseLeft } from "./returns";
import { isUndone } from "./standing";
import { ledgerEntries } from "./tables";
import { undoableBy } from "./undo";

const isHandedOver = sql<boolean>`exists (
  select from vouchers where vouchers.entry_id = ledger_entries.id and vouchers.state = 'used' offset 0)`;

const rewardRedeemed = sql<string | null>`(
  select reward_text from vouchers where vouchers.entry_id = ledger_entries.id and vouchers.type = 'stamp')`;

const promotionApplied = sql<Offer | null>`app.offer_of(ledger_entries.promotion_id, ledger_entries.multiplier)`;

/** A card's own entries, and those that a change of number brought. */
export async function readLedger(
  { db, now }: Scope,
  cardId: string,
  before: string | undefined,
  limit: number,
) {
  const page = sql`${before ? sql`and id < ${before}` : undefined} order by card_id desc, id desc limit ${limit}`;
  const isOnPage = sql`id = any (array(
    (select id from ledger_entries where card_id = ${cardId} ${page})
    union all
    select id from number_changes n, lateral (
      select id from ledger_entries where card_id = n.from_card_id and id > n.after_id and id <= n.through_id ${page}) brought
    where n.to_card_id = ${cardId} and n.from_card_id <> ${cardId}))`;
  const atLaterNumber = sql<boolean>`app.holder_of(card_id, id) <> ${cardId}`;
  const entries = await db
    .select({
      ...getTableColumns(ledgerEntries),
      undone: sql<boolean>`${isUndone} or ${atLaterNumber}`,
      atLaterNumber,
      handedOver: isHandedOver,
      rewardText: rewardRedeemed,
      promotion: promotionApplied,
      purchase: purchaseLeft,
    })
    .from(ledgerEntries)
    .where(isOnPage)
    .orderBy(desc(ledgerEntries.id))
    .limit(limit);
  return entries.map((entry) => ({
    ...entry,
    // The customer, a link's holder and all staff read it, and it may name someone else.
    note: entry.note && maskPhonesIn(entry.note),
    atEarlierNumber: entry.cardId !== cardId,
    isEarn: entry.visitDay !== null,
    returnable: entry.undone ? null : entry.purchase,
    undoableBy: undoableBy(entry, now),
    reason: entryReasons.find((reason) => reason === entry.kind) ?? ("adjust" as const),
  }));
}
