import { staffUndoMinutes } from "@store-stamp/contract/loyalty/counterEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq } from "drizzle-orm";

import type { Staff } from "../auth/caller";
import type { Scope } from "../context";
import { found } from "../http/found";
import { cardOfStore } from "./cards";
import { announceEntry, holdRuleVersion, postEntry, settleCard } from "./posting";
import { type EntryRow, ledgerEntries, lots, vouchers } from "./tables";
import { lockVoucher } from "./vouchers";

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
  if ((await db.$count(ledgerEntries, eq(ledgerEntries.undoesId, entry.id))) > 0) {
    throw loyaltyRefusals.already_undone();
  }
}

/** What an earn gave, less what of it has expired, and the last day of its points. */
export async function standingPartOf({ db }: Scope, earn: EntryRow) {
  const [lot] = await db
    .select()
    .from(lots)
    .where(and(eq(lots.cardId, earn.cardId), eq(lots.entryId, earn.id)));
  return { amount: earn.delta - (lot?.expired ?? 0), validThrough: lot?.validThrough ?? null };
}

async function voidVoucher(scope: Scope, staff: Staff, entryId: number) {
  const voucher = await lockVoucher(scope, staff.storeId, entryId);
  if (voucher.state === "used" && !staff.isOwner) throw loyaltyRefusals.undo_handed_over();
  await scope.db.update(vouchers).set({ state: "void" }).where(eq(vouchers.entryId, entryId));
  return voucher;
}

export async function undoEntry(
  scope: Scope,
  staff: Staff,
  entryId: number,
  note: string | undefined,
) {
  const entry = await entryOfStore(scope, staff.storeId, entryId);
  const { id: cardId } = await cardOfStore(scope, staff, entry.cardId);
  if (!isUndoableKind(entry)) throw loyaltyRefusals.not_undoable();
  await settleCard(scope, cardId);
  await refuseIfUndone(scope, entry);
  if (scope.now >= undoableUntil(entry.createdAt)) {
    if (!staff.isOwner) throw loyaltyRefusals.undo_too_late();
    if (!note) throw loyaltyRefusals.reason_required();
  }

  const voucher = entry.kind === "redeem" ? await voidVoucher(scope, staff, entryId) : null;
  const change = voucher
    ? ({ kind: "undo_redeem", delta: voucher.amount } as const)
    : ({ kind: "undo_earn", delta: -(await standingPartOf(scope, entry)).amount } as const);
  const undoId = await postEntry(scope, cardId, {
    ...change,
    undoesId: entryId,
    staffId: staff.userId,
    note,
  });
  if (voucher) await holdRuleVersion(scope, cardId, voucher.heldRuleVersion);
  return announceEntry(scope, cardId, undoId, change);
}
