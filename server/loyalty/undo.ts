import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import {
  staffUndoMinutes,
  type undoEntry as undoEndpoint,
} from "@store-stamp/contract/loyalty/counterEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { pointsKeptAfter } from "@store-stamp/contract/loyalty/terms";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import { type Staff, creditOf } from "../auth/caller";
import type { Scope } from "../context";
import { firstRow } from "../db/query";
import { found } from "../http/found";
import { cardOfStore } from "./cards";
import { takeBackEarn } from "./conversion";
import { type Author, announceEntry, postEntry, settleCard } from "./posting";
import { purchaseOf, returnedFrom } from "./returns";
import { type EntryRow, ledgerEntries, vouchers } from "./tables";
import { lockVoucher } from "./vouchers";

/** An entry, and the card that has it now: another than its own after a change of number. */
export type HeldEntry = EntryRow & { holderId: string };

type Undoing = ValidRequestOf<typeof undoEndpoint>["body"];

export function undoableUntil(createdAt: Date): Date {
  return after(createdAt, staffUndoMinutes * minuteMs);
}

function isUndoableKind({ kind, visitDay }: EntryRow): boolean {
  return kind === "redeem" || visitDay !== null;
}

/** Whom `undoEntry` would let through, so that a screen offers it to nobody else. */
export function undoableBy(entry: EntryRow & { undone: boolean; handedOver: boolean }, now: Date) {
  if (entry.undone || !isUndoableKind(entry)) return null;
  return entry.handedOver || now >= undoableUntil(entry.createdAt)
    ? ("owner" as const)
    : ("staff" as const);
}

export async function entryOfStore(
  { db }: Scope,
  storeId: string,
  entryId: number,
): Promise<HeldEntry> {
  const [entry] = await db
    .select({
      ...getTableColumns(ledgerEntries),
      holderId: sql<string>`app.holder_of(card_id, id)`,
    })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.id, entryId), eq(ledgerEntries.storeId, storeId)));
  return found(entry);
}

/** The number may change while this waits for the lock, so it looks again once it has it. */
async function lockEntry(scope: Scope, storeId: string, entryId: number) {
  for (let card; ;) {
    const entry = await entryOfStore(scope, storeId, entryId);
    if (card?.id === entry.holderId) return { entry, card };
    card = await settleCard(scope, entry.holderId);
  }
}

/** Call it with the card settled, whose lock makes the answer hold. */
export async function refuseIfUndone({ db }: Scope, entry: EntryRow): Promise<void> {
  const undoesIt = eq(ledgerEntries.undoesId, entry.id);
  if ((await db.$count(ledgerEntries, undoesIt)) > 0) throw loyaltyRefusals.already_undone();
}

/** What an earn gave, less what of it was returned or has expired, and the last day of its points. */
export async function standingPartOf(scope: Scope, earn: HeldEntry) {
  const lot = await firstRow<{ expired: number; validThrough: string | null }>(
    scope.db,
    sql`select expired, valid_through as "validThrough" from app.lot_of(${earn.holderId}, ${earn.id})`,
  );
  const returned = await returnedFrom(scope, earn);
  return {
    amount: Math.max(earn.delta - returned.points - (lot?.expired ?? 0), 0),
    validThrough: lot?.validThrough ?? null,
    purchaseAmount: earn.purchaseAmount === null ? null : earn.purchaseAmount - returned.won,
  };
}

async function undoRedemption(scope: Scope, staff: Staff, entry: HeldEntry, by: Author) {
  const { state, amount } = await lockVoucher(scope, staff.storeId, entry.id);
  if (state === "used" && !staff.isOwner) throw loyaltyRefusals.undo_handed_over();
  await scope.db.update(vouchers).set({ state: "void" }).where(eq(vouchers.entryId, entry.id));

  const before = await settleCard(scope, entry.holderId);
  const posting = { ...by, kind: "undo_redeem", delta: amount, undoesId: entry.id } as const;
  const undoId = await postEntry(scope, entry.holderId, posting);
  const lapsed = before.balance + amount - (await settleCard(scope, entry.holderId)).balance;
  return announceEntry(scope, entry.holderId, undoId, posting, { lapsed });
}

/** Returning all that is left of a purchase is the earn's undo. */
async function debitFor(scope: Scope, earn: HeldEntry, { amount: returnedWon, seenWon }: Undoing) {
  const { amount } = await standingPartOf(scope, earn);
  const undo = { kind: "undo_earn", delta: -amount, undoesId: earn.id } as const;
  if (returnedWon === undefined) return undo;

  const purchase = await purchaseOf(scope, earn);
  if (seenWon !== undefined && seenWon !== purchase.won)
    throw loyaltyRefusals.purchase_changed(purchase.won);
  if (returnedWon > purchase.won) throw loyaltyRefusals.return_too_large(purchase.won);
  if (returnedWon === purchase.won) return undo;
  return {
    kind: "return",
    delta: Math.min(pointsKeptAfter(purchase, returnedWon) - amount, 0),
    returnsId: earn.id,
    purchaseAmount: returnedWon,
  } as const;
}

export async function undoEntry(scope: Scope, staff: Staff, entryId: number, undoing: Undoing) {
  const { reason, amount: returnedWon } = undoing;
  const { entry, card } = await lockEntry(scope, staff.storeId, entryId);
  await cardOfStore(scope, staff, card.id);
  if (!isUndoableKind(entry)) throw loyaltyRefusals.not_undoable();
  await refuseIfUndone(scope, entry);
  if (scope.now >= undoableUntil(entry.createdAt)) {
    if (!staff.isOwner) throw loyaltyRefusals.undo_too_late();
    if (!reason) throw loyaltyRefusals.reason_required();
  }

  const by = { staffId: creditOf(staff), note: reason };
  if (entry.kind === "redeem") {
    if (returnedWon !== undefined) throw loyaltyRefusals.not_a_purchase();
    return undoRedemption(scope, staff, entry, by);
  }
  const posting = { ...by, ...(await debitFor(scope, entry, undoing)) };
  const undoId = await takeBackEarn(scope, card, entry.id, posting);
  return announceEntry(scope, card.id, undoId, posting, { returnedWon });
}
