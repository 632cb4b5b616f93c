import { approvalMinutes } from "@store-stamp/contract/auth/lockedTablet";
import { after, dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq, gt, lt } from "drizzle-orm";

import { isApproval } from "../auth/approvals";
import type { Tablet } from "../auth/caller";
import { linkTo } from "../auth/links";
import { approvals } from "../auth/tables";
import type { Scope } from "../context";
import { cards, ledgerEntries } from "../loyalty/tables";

/** It may be a customer's only way to their card, so it outlasts the gap between most visits. */
const linkMs = 90 * dayMs;

export function linkToCard(scope: Scope, cardId: string): string | null {
  return linkTo(scope, "cardLink", cardId, after(scope.now, linkMs));
}

/** Anyone can type any number on a tablet, so it opens only a card that had no history. */
export async function firstCardLink(scope: Scope, tablet: Tablet, approvalId?: string) {
  const { db, now } = scope;
  const isFresh = gt(ledgerEntries.createdAt, after(now, -approvalMinutes * minuteMs));
  const [earned] = await db
    .select({ entryId: ledgerEntries.id, cardId: cards.id })
    .from(approvals)
    .innerJoin(ledgerEntries, eq(ledgerEntries.id, approvals.entryId))
    .innerJoin(cards, eq(cards.id, ledgerEntries.cardId))
    .where(and(isApproval(tablet.signInId, approvalId), isFresh));
  if (!earned) return null;
  const [earlier] = await db
    .select({ id: ledgerEntries.id })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.cardId, earned.cardId), lt(ledgerEntries.id, earned.entryId)))
    .limit(1);
  return earlier ? null : linkToCard(scope, earned.cardId);
}
