import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import {
  staffUndoMinutes,
  type undoEntry as undoEndpoint,
} from "@store-stamp/contract/loyalty/counterEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { pointsKeptAfter } from "@store-stamp/contract/loyalty/terms";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq } from "drizzle-orm";

import { type Staff, creditOf } from "../auth/caller";
import type { Scope } from "../context";
import { found } from "../http/found";
import { cardOfStore } from "./cards";
import { beforeConversion } from "./conversion";
import { type Posting, announceEntry, postEntry, settleCard } from "./posting";
import { purchaseOf, returnedFrom } from "./returns";
import { isUndoneOrMoved } from "./standing";
import { type EntryRow, ledgerEntries, lots, vouchers } from "./tables";
import { lockVoucher } from "./vouchers";

type Author = Pick<Posting, "staffId" | "note">;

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
): Promise<EntryRow> {
  const [entry] = await db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.id, entryId), eq(ledgerEntries.storeId, storeId)));
  return found(entry);
}

/** Call it with the card settled, whose lock makes the answer hold. */
export async function refuseIfUndone({ db }: Scope, entry: EntryRow): Promise<void> {
  const isGone = and(eq(ledgerEntries.id, entry.id), isUndoneOrMoved);
  if ((await db.$count(ledgerEntries, isGone)) > 0) throw loyaltyRefusals.already_undone();
}

/** What an earn gave, less what of it was returned or has expired, and the last day of its points. */
export async function standingPartOf(scope: Scope, earn: EntryRow) {
  const [lot] = await scope.db
    .select()
    .from(lots)
    .where(and(eq(lots.cardId, earn.cardId), eq(lots.entryId, earn.id)));
  const returned = await returnedFrom(scope, earn);
  return {
    amount: Math.max(earn.delta - returned.points - (lot?.expired ?? 0), 0),
    validThrough: lot?.validThrough ?? null,
    purchaseAmount: earn.purchaseAmount === null ? null : earn.purchaseAmount - returned.won,
  };
}

async function undoRedemption(scope: Scope, staff: Staff, entry: EntryRow, by: Author) {
  const { state, amount } = await lockVoucher(scope, staff.storeId, entry.id);
  if (state === "used" && !staff.isOwner) throw loyaltyRefusals.undo_handed_over();
  await scope.db.update(vouchers).set({ state: "void" }).where(eq(vouchers.entryId, entry.id));

  const before = await settleCard(scope, entry.cardId);
  const posting = { ...by, kind: "undo_redeem", delta: amount, undoesId: entry.id } as const;
  const undoId = await postEntry(scope, entry.cardId, posting);
  const lapsed = before.balance + amount - (await settleCard(scope, entry.cardId)).balance;
  return announceEntry(scope, entry.cardId, undoId, posting, { lapsed });
}

/** Returning all that is left of a purchase is the earn's undo. */
async function takeBack(scope: Scope, earn: EntryRow, returnedWon: number | undefined) {
  const { amount } = await standingPartOf(scope, earn);
  const undo = { kind: "undo_earn", delta: -amount, undoesId: earn.id } as const;
  if (returnedWon === undefined) return undo;

  const purchase = await purchaseOf(scope, earn);
  if (returnedWon > purchase.won) throw loyaltyRefusals.return_too_large(purchase.won);
  if (returnedWon === purchase.won) return undo;
  return {
    kind: "return",
    delta: Math.min(pointsKeptAfter(purchase, returnedWon) - amount, 0),
    returnsId: earn.id,
    purchaseAmount: returnedWon,
  } as const;
}

export async function undoEntry(
  scope: Scope,
  staff: Staff,
  entryId: number,
  { reason, amount: returnedWon }: ValidRequestOf<typeof undoEndpoint>["body"],
) {
  const entry = await entryOfStore(scope, staff.storeId, entryId);
  const { id: cardId } = await cardOfStore(scope, staff, entry.cardId);
  if (!isUndoableKind(entry)) throw loyaltyRefusals.not_undoable();
  await settleCard(scope, cardId);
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
  const posting = { ...by, ...(await takeBack(scope, entry, returnedWon)) };
  const undoId = await beforeConversion(scope, entry, () => postEntry(scope, cardId, posting));
  return announceEntry(scope, cardId, undoId, posting, { returnedWon });
}
